import { LETTER_SIZE } from '@/constants/shapes';

import { distance } from '../../geometry/point';
import { resample, type Trace } from '../../geometry/trace';
import { arrowOf } from './arrow';
import { closedShapeOf } from './closedShapes';
import type { Match } from './match';
import { spanOf } from './measures';
import { openShapeOf } from './openShapes';

const POINTS = 129;
/** Steps shorter than this share of the span are the tremor of a slow or resting hand, and would count as length. */
const TREMOR = 0.015;

function steadied(stroke: Trace, leastStep: number): Trace {
  const kept = [stroke[0]];
  for (const point of stroke) if (distance(kept[kept.length - 1], point) >= leastStep) kept.push(point);
  return [...kept, stroke[stroke.length - 1]];
}

/**
 * The shape that a stroke was meant to be, if any. Letter-sized strokes are never one.
 * `zoom` is screen pixels a point: on a page that is shown small, people write larger.
 */
export function recognize(stroke: Trace, zoom = 1): Match | undefined {
  if (stroke.length < 2) return undefined;
  const span = spanOf(stroke);
  const size = span * Math.min(1, zoom);
  if (size < LETTER_SIZE.closed) return undefined;
  const points = resample(steadied(stroke, TREMOR * span), POINTS);
  return (
    closedShapeOf(points) ?? arrowOf(points) ?? (size < LETTER_SIZE.open ? undefined : openShapeOf(points))
  );
}
