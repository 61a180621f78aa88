import { distanceBetweenSegments, distanceToSegment, type Point } from '../geometry/point';
import type { Body, Sweep } from '../objects/kind';
import { CenterLine } from './CenterLine';
import { halfWidth, nibOf } from './nib';
import { PRESSURE, STRIDE, X, Y } from './points';
import { strokeBody, type StrokePayload } from './strokePayload';

/** How finely a cut is placed, and the shortest piece worth keeping, in points. */
const CUT_STEP = 0.2;
const SHORTEST_PIECE = 0.4;
const MOST_STEPS = 4000;

const relativeTo = ({ x, y }: Point, { from, to, radius }: Sweep): Sweep => ({
  from: { x: from.x - x, y: from.y - y },
  to: { x: to.x - x, y: to.y - y },
  radius,
});

/** The segments whose inked width the sweep reaches. A lone dot is a segment with no length. */
function* segmentsReached({ payload }: Body<StrokePayload>, { from, to, radius }: Sweep): Iterable<number> {
  const { points } = payload;
  const nib = nibOf(payload);
  const margin = radius + nib.radius(1);
  const [left, right] = [Math.min(from.x, to.x) - margin, Math.max(from.x, to.x) + margin];
  const [top, bottom] = [Math.min(from.y, to.y) - margin, Math.max(from.y, to.y) + margin];
  const last = points.length - STRIDE;
  for (let at = 0; at < Math.max(last, 1); at += STRIDE) {
    const next = Math.min(at + STRIDE, last);
    const [x0, y0, x1, y1] = [points[at + X], points[at + Y], points[next + X], points[next + Y]];
    if (
      (x0 < left && x1 < left) ||
      (x0 > right && x1 > right) ||
      (y0 < top && y1 < top) ||
      (y0 > bottom && y1 > bottom)
    )
      continue;
    const inked = halfWidth(nib, Math.max(points[at + PRESSURE], points[next + PRESSURE]), x1 - x0, y1 - y0);
    if (distanceBetweenSegments({ x: x0, y: y0 }, { x: x1, y: y1 }, from, to) <= radius + inked)
      yield at / STRIDE;
  }
}

export function strokeTouches(stroke: Body<StrokePayload>, sweep: Sweep): boolean {
  return !segmentsReached(stroke, relativeTo(stroke, sweep))[Symbol.iterator]().next().done;
}

function piece(stroke: Body<StrokePayload>, line: CenterLine, from: number, to: number): Body<StrokePayload> {
  const indexes = [from];
  for (let index = Math.floor(from) + 1; index < to; index++) indexes.push(index);
  const origin = [stroke.x, stroke.y, 0, 0, 0];
  const points = [...indexes, to].flatMap((index) =>
    origin.map((offset, channel) => offset + line.valueAt(index, channel)),
  );
  return strokeBody(points, stroke.payload, stroke.payload.dashOffset + line.distance(0, from));
}

/** What is left of a stroke outside the sweep, or nothing if the sweep takes none of it. */
export function cutStroke(stroke: Body<StrokePayload>, onPage: Sweep): Body<StrokePayload>[] | undefined {
  const sweep = relativeTo(stroke, onPage);
  const line = new CenterLine(stroke.payload.points);
  const nib = nibOf(stroke.payload);
  const kept: [number, number][] = [];
  let start: number | undefined = 0;
  let wasCut = false;

  for (const segment of segmentsReached(stroke, sweep)) {
    if (line.count === 1) return [];
    const steps = Math.min(MOST_STEPS, Math.ceil(line.lengths[segment] / CUT_STEP) || 1);
    const pressure = line.valueAt(segment + 0.5, PRESSURE);
    // A flat nib reaches further to some sides, so the cut stays clear both of the stroke's edge and of its new end.
    const inked = Math.max(
      halfWidth(nib, pressure, line.slopeAt(segment, 0.5, X), line.slopeAt(segment, 0.5, Y)),
      halfWidth(nib, pressure, sweep.to.x - sweep.from.x, sweep.to.y - sweep.from.y),
    );
    for (let step = 0; step <= steps; step++) {
      const index = segment + step / steps;
      const point = { x: line.valueAt(index, X), y: line.valueAt(index, Y) };
      if (distanceToSegment(point, sweep.from, sweep.to) >= sweep.radius + inked) continue;
      if (start !== undefined && index - 1 / steps > start) kept.push([start, index - 1 / steps]);
      const next = segment + (step + 1) / steps;
      start = next < line.count - 1 ? next : undefined;
      wasCut = true;
    }
  }
  if (!wasCut) return undefined;
  if (start !== undefined) kept.push([start, line.count - 1]);
  return kept
    .filter(([from, to]) => line.distance(from, to) >= SHORTEST_PIECE)
    .map(([from, to]) => piece(stroke, line, from, to));
}
