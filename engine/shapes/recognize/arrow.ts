import { distance, distanceToSegment, type Point } from '../../geometry/point';
import { traceLength, type Trace } from '../../geometry/trace';
import { angleBetween, cross, minus, unit } from '../../geometry/vector';
import { figureOf } from '../figure';
import type { Match } from './match';
import { farthestFrom, indexOfMost, misfitOf } from './measures';
import { tidyEnds } from './tidy';

/** Degrees between a barb and the shaft. */
const BARB_ANGLE = { min: 6, max: 100 };
const HEAD_ANGLE = { min: 25, max: 165 };
/** As shares of the shaft's length. */
const BARB_LENGTH = { min: 0.025, max: 0.95 };
const STRAIGHT_SHAFT = 0.11;

/** Where the stroke, having gone nearly as far from its start as it ever does, first turns back. */
function tipIndex(points: Trace): number {
  const reach = points.map((point) => distance(points[0], point));
  const farthest = Math.max(...reach);
  let tip = 0;
  for (let at = 1; at < points.length; at++) {
    if (reach[at] > reach[tip]) tip = at;
    else if (reach[tip] > 0.75 * farthest && reach[at] < 0.985 * reach[tip]) break;
  }
  return tip;
}

/** Two barbs, one to each side of the shaft, that the pen either joins at the tip or closes into a triangle. */
function isHead(head: Trace, back: Point, shaftLength: number): boolean {
  const [tip] = head;
  const aside = (point: Point): number => cross(back, minus(point, tip));
  const barbs = [1, -1].map((side) => head.filter((point) => side * aside(point) > 0));
  if (barbs.some((points) => !points.length)) return false;
  const ends = barbs.map((points) => farthestFrom(points, tip));
  const lengths = ends.map((end) => distance(tip, end));
  const angles = ends.map((end) => Math.abs(angleBetween(back, minus(end, tip))));
  const [shorter, longer] = [Math.min(...lengths), Math.max(...lengths)];
  const within = ({ min, max }: typeof BARB_ANGLE, value: number): boolean => value >= min && value <= max;
  if (!angles.every((angle) => within(BARB_ANGLE, angle)) || !within(HEAD_ANGLE, angles[0] + angles[1]))
    return false;
  if (!lengths.every((length) => within(BARB_LENGTH, length / shaftLength)) || shorter < 0.2 * longer)
    return false;

  const [first, second] = ends.map((end) => head.indexOf(end)).sort((a, b) => a - b);
  const nearestReturn = Math.min(...head.slice(first, second).map((point) => distance(point, tip)));
  const isJoined = nearestReturn <= Math.min(0.7 * shorter, 0.4 * longer);
  const isClosed = distance(head[head.length - 1], tip) <= 0.4 * shorter && longer <= 0.6 * shaftLength;
  if (!isJoined && !isClosed) return false;
  const outline = isJoined ? [ends[0], tip, ends[1]] : [tip, ...ends, tip];
  return misfitOf(head, outline).typical <= 0.16 * longer && traceLength(head) <= 2.4 * (shorter + longer);
}

function arrowFromTail(points: Trace): Match | undefined {
  const tipAt = tipIndex(points);
  const shaft = points.slice(0, tipAt + 1);
  const [tail, tip] = [points[0], points[tipAt]];
  const length = distance(tail, tip);
  const back = unit(minus(shaft[Math.floor(tipAt * 0.65)], tip));
  if (traceLength(shaft) > 1.35 * length || !isHead(points.slice(tipAt), back, length)) return undefined;
  const bend = shaft[indexOfMost(shaft, (point) => distanceToSegment(point, tail, tip))];
  const figure =
    distanceToSegment(bend, tail, tip) <= STRAIGHT_SHAFT * length
      ? figureOf('line', tidyEnds(tail, tip), { heads: 'end' })
      : figureOf('curve', [tail, bend, tip], { heads: 'end' });
  return { label: 'arrow', figure };
}

/** A shaft and a head in one stroke, drawn from either end. */
export const arrowOf = (points: Trace): Match | undefined =>
  arrowFromTail(points) ?? arrowFromTail([...points].reverse());
