import { RESIZE_LIMITS, TURN } from '@/constants/lasso';

import { directionOf, snapAngle } from '../geometry/angle';
import { chain, mapPoint, rotation, scaling, translation, type Matrix } from '../geometry/matrix';
import { clamp, type Point } from '../geometry/point';
import { minus } from '../geometry/vector';
import type { Frame } from '../model/object';
import type { Page } from '../model/page';
import { pointOnSide } from './grips';

/** What a drag has done to the selection when its pointer is at `to`. */
export type DragMatrix = (to: Point, constrained: boolean) => Matrix;

/** Constrained, it keeps to the axis that it has gone further along. */
export const moving =
  (start: Point): DragMatrix =>
  (to, constrained) => {
    const { x, y } = minus(to, start);
    if (!constrained) return translation(x, y);
    return Math.abs(x) > Math.abs(y) ? translation(x, 0) : translation(0, y);
  };

/** A corner keeps the proportions and a side stretches. The opposite one stays put, and nothing turns inside out. */
export function resizing(start: Point, box: Frame, side: Point, page: Page): DragMatrix {
  const fixed = pointOnSide(box, { x: -side.x, y: -side.y });
  const span = { x: side.x * box.w, y: side.y * box.h };
  const length = Math.hypot(span.x, span.y);
  const least = Math.min(1, RESIZE_LIMITS.points / length);
  const most = Math.max(1, (RESIZE_LIMITS.pages * Math.max(page.width, page.height)) / length);
  return (to) => {
    const { x, y } = mapPoint(rotation(-box.rotation), minus(to, start));
    const scale = clamp(1 + (x * span.x + y * span.y) / length ** 2, least, most);
    return chain(
      rotation(-box.rotation, fixed),
      scaling(side.x ? scale : 1, side.y ? scale : 1, fixed),
      rotation(box.rotation, fixed),
    );
  };
}

/** It settles on right angles, and when constrained on every step. */
export function turning(start: Point, box: Frame): DragMatrix {
  const center = pointOnSide(box, { x: 0, y: 0 });
  return (to, constrained) => {
    const angle = box.rotation + directionOf(center, to) - directionOf(center, start);
    const snapped = constrained ? snapAngle(angle, TURN.step) : snapAngle(angle, 90, TURN.squareWithin);
    return rotation(snapped - box.rotation, center);
  };
}
