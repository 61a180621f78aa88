import type { StepKey } from '../document/History';
import type { Restyle } from '../objects/kind';
import { kindOf, type CanvasObject } from '../objects/registry';
import { isClosed } from '../shapes/figure';
import { revise } from './edits';
import type { Selection } from './Selection';

/** The parts of a style that the object has. Text can hold many colours, so it reports none. */
function styleOf(object: CanvasObject): Restyle {
  if (object.kind === 'stroke') {
    const { color, width, style, dash, isHighlighter } = object.payload;
    return isHighlighter ? { color, width } : { color, width, style, dash };
  }
  if (object.kind === 'shape') {
    const { color, width, dash, fill } = object.payload;
    return isClosed(object.payload) ? { color, width, dash, fill } : { color, width, dash };
  }
  return kindOf(object).restyle ? { color: undefined } : {};
}

/** Has a key for each part that any of the objects has. Its value is `undefined` where they differ. */
export function sharedStyleOf(objects: readonly CanvasObject[]): Restyle {
  const shared: Record<string, unknown> = {};
  for (const object of objects) {
    for (const [part, value] of Object.entries(styleOf(object))) {
      shared[part] = part in shared && shared[part] !== value ? undefined : value;
    }
  }
  return shared;
}

export const restyleSelection = (selection: Selection, change: Restyle, step?: StepKey): void =>
  revise(
    selection,
    ({ free }) =>
      free
        .filter((object) => Object.keys(change).some((part) => part in styleOf(object)))
        .flatMap((object) => kindOf(object).restyle?.(object, change) ?? []),
    step,
  );
