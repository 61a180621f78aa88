import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Stage } from '@/canvas/Stage';
import { kindOfFigure } from '@/engine/shapes/dragOut';
import type { ShapePayload } from '@/engine/shapes/shapePayload';
import { ShapeTool, type ShapeSettings } from '@/engine/tools/ShapeTool';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { selectShapes, shapesChanged, type ShapePreferences } from './shapesSlice';

// The controller, the quick row and the sheet are mounted apart, and share one tool.
const tools = new WeakMap<Stage, ShapeTool>();

function toolFor(stage: Stage, settings: () => ShapeSettings): ShapeTool {
  const tool = tools.get(stage) ?? new ShapeTool(stage, settings);
  tools.set(stage, tool);
  return tool;
}

export function useShapeTool(): ShapeTool {
  const store = useStore<{ shapes: ShapePreferences }>();
  return toolFor(useEditor().stage, () => selectShapes(store.getState()));
}

function settingsOf(shape: ShapePayload, remembered: ShapeSettings): ShapeSettings {
  const { color, width, dash, fill, fillOpacity, radius, heads, corners } = shape;
  const kind = kindOfFigure(shape);
  return {
    ...remembered,
    ...{ kind, color, width, dash, fill, fillOpacity },
    ...(kind === 'rectangle' && { radius }),
    ...(heads !== 'none' && { heads }),
    ...(shape.form === 'regular' && { sides: corners }),
    ...(shape.form === 'star' && { tips: corners }),
  };
}

type StyleChange = Partial<Omit<ShapeSettings, 'kind' | 'snaps'>>;

interface Styling {
  /** Those of the selected shape, or else those that the next one gets. */
  readonly settings: ShapeSettings;
  /** Is remembered, and changes the selected shape too. */
  readonly change: (change: StyleChange) => void;
  readonly chooseKind: (kind: ShapeSettings['kind']) => void;
}

export function useShapeStyling(): Styling {
  const dispatch = useDispatch();
  const tool = useShapeTool();
  const remembered = useSelector(selectShapes);
  const selected = useWatched(tool.selected);
  return {
    settings: selected ? settingsOf(selected.payload, remembered) : remembered,
    change(change) {
      dispatch(shapesChanged(change));
      const { sides, tips, ...rest } = change;
      const corners = sides ?? tips;
      tool.restyle(corners ? { ...rest, corners } : rest);
    },
    chooseKind(kind) {
      tool.select();
      dispatch(shapesChanged({ kind }));
    },
  };
}
