import { directionOf, pointToward } from '../geometry/angle';
import { distance, type Point } from '../geometry/point';
import { traceLength } from '../geometry/trace';
import { isClosed, type Figure } from './figure';

const BARB_DEGREES = 28;
/** A head takes at most this share of a short arrow. */
const LARGEST_SHARE = 0.4;

/** A barb, the tip and the other barb, for each end of `trace` that the figure gives a head. */
export function arrowheadsOf(figure: Figure, trace: readonly Point[], width: number): Point[][] {
  if (figure.heads === 'none' || isClosed(figure)) return [];
  const size = Math.min(7 + 3 * width, traceLength(trace) * LARGEST_SHARE);
  const headAt = (fromTip: readonly Point[]): Point[] => {
    const [tip] = fromTip;
    // Aimed along the stretch that it covers, so that it sits evenly on a bend.
    const behind = fromTip.find((point) => distance(point, tip) >= size) ?? fromTip[1];
    const back = directionOf(tip, behind);
    return [pointToward(tip, back - BARB_DEGREES, size), tip, pointToward(tip, back + BARB_DEGREES, size)];
  };
  return [
    ...(figure.heads === 'end' ? [] : [headAt(trace)]),
    ...(figure.heads === 'start' ? [] : [headAt([...trace].reverse())]),
  ];
}
