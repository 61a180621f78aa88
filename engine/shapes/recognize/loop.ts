import { chain, invert, mapPoint, scaling, type Matrix } from '../../geometry/matrix';
import { distance } from '../../geometry/point';
import { resample, traceLength, type Trace } from '../../geometry/trace';
import { closedUp, indexOfMost, spreadOf } from './measures';

/** A stroke that comes back to where it began, in a frame where it is about as wide as long and has a radius near 1. */
export interface Loop {
  /** Evenly spaced, from its outermost point (a corner, if it has any) round to that point again. */
  readonly ring: Trace;
  /** The ink between the two places where it closes. */
  readonly drawn: Trace;
  /** The ink before and after them: hooks and overshoot. These alone are on the page, unstretched. */
  readonly tails: Trace;
  /** How far apart those two places are. */
  readonly gap: number;
  /** Its longer radius on the page. */
  readonly radius: number;
  readonly toPage: Matrix;
}

const RING_POINTS = 65;
/** The share of a stroke, at each end, that may be a tail. */
const LONGEST_TAIL = 0.22;
/** As a share of the loop's length. A circle left 60° open has 0.19. */
const WIDEST_GAP = 0.24;
/** Thinner than this, a loop is a line that was drawn there and back. */
const THINNEST = 0.025;
/** Stretching a thin loop magnifies the hand's wobble too, so it is left this much longer than wide. */
const SLIMMEST = 0.6;

/** Where to look for the place that a stroke closes. */
interface Closing {
  /** What leaving ink out costs, beside leaving a gap of that length. */
  readonly tailCost: number;
  /** How many points at each end are left out in any case. */
  readonly skipped: number;
}

/** A stroke is first closed at its ends, and only then further in, where a star crosses itself too. */
export const CLOSINGS: readonly Closing[] = [
  { tailCost: 0.6, skipped: 0 },
  { tailCost: 0.2, skipped: 3 },
];

function closure(points: Trace, { tailCost, skipped }: Closing): [from: number, to: number] {
  const last = points.length - 1;
  const reach = Math.floor(last * LONGEST_TAIL);
  const spacing = traceLength(points) / last;
  let best: [number, number] = [0, last];
  let least = Infinity;
  for (let from = skipped; from <= reach; from++) {
    for (let to = last - reach; to <= last - skipped; to++) {
      const cost = distance(points[from], points[to]) + tailCost * spacing * (from + last - to);
      if (cost < least) [least, best] = [cost, [from, to]];
    }
  }
  return best;
}

/** `points` are evenly spaced. */
export function loopOf(points: Trace, closing: Closing): Loop | undefined {
  const [from, to] = closure(points, closing);
  const onPage = points.slice(from, to + 1);
  if (distance(points[from], points[to]) > WIDEST_GAP * traceLength(onPage)) return undefined;

  const { center, axis, along, across } = spreadOf(resample(closedUp(onPage), RING_POINTS).slice(1));
  if (across < THINNEST * along) return undefined;
  const frame: Matrix = [axis.x, axis.y, -axis.y, axis.x, center.x, center.y];
  const radius = Math.SQRT2 * along;
  const toPage = chain(scaling(radius, radius * Math.min(1, across / along / SLIMMEST)), frame);
  const toLoop = invert(toPage);
  const all = points.map((point) => mapPoint(toLoop, point));
  const drawn = all.slice(from, to + 1);
  const outermost = indexOfMost(drawn, ({ x, y }) => x * x + y * y);
  return {
    ring: resample([...drawn.slice(outermost), ...drawn.slice(0, outermost + 1)], RING_POINTS),
    drawn,
    tails: [...points.slice(0, from), ...points.slice(to + 1)],
    gap: distance(all[from], all[to]),
    radius,
    toPage,
  };
}
