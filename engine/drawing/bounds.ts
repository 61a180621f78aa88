import { mapRect } from '../geometry/matrix';
import { inflate, union, type Rect } from '../geometry/rect';
import type { DrawOp } from './ops';
import { pathBounds } from './path';

function opBounds(op: DrawOp): Rect | undefined {
  switch (op.type) {
    case 'fill':
      return op.path.length ? pathBounds(op.path) : undefined;
    case 'line':
      return op.path.length ? inflate(pathBounds(op.path), op.width / 2) : undefined;
    case 'group': {
      const inner = drawingBounds(op.ops);
      return inner && mapRect(op.matrix, inner);
    }
    default:
      return op.rect;
  }
}

/** A box that holds all that the ops draw, or nothing if they draw nothing. */
export function drawingBounds(ops: readonly DrawOp[]): Rect | undefined {
  let bounds: Rect | undefined;
  for (const op of ops) {
    const next = opBounds(op);
    if (next) bounds = union(bounds, next);
  }
  return bounds;
}
