import { useEffect } from 'react';

import { useShortcuts } from '@/hooks/useShortcuts';
import { useSignal, useWatched } from '@/hooks/useWatched';
import { useActiveTool, useEditor } from '@/modules/notebook';

import { useShapeTool } from './useShapeTool';

export function ShapeController(): null {
  const { stage, document } = useEditor();
  const tool = useShapeTool();
  const selected = useWatched(tool.selected);
  useActiveTool(tool);
  useEffect(() => () => tool.select(), [tool]);
  useSignal(document.changes, () => tool.refresh());
  useSignal(stage.settled, () => tool.refresh());
  const remove = selected && (() => void document.edit({ delete: [selected] }));
  useShortcuts({ escape: selected && (() => tool.select()), delete: remove, backspace: remove });
  return null;
}
