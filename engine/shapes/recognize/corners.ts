import { distance, type Point } from '../../geometry/point';
import type { Trace } from '../../geometry/trace';
import { cross, minus, plus, times } from '../../geometry/vector';
import { spreadOf, turnsAlong, type Spread } from './measures';

/** For each pair of points, the summed squared distance of those between them from the straight side that joins them. */
function sideCosts(points: Trace): Float64Array {
  const count = points.length;
  const xs = Float64Array.from(points, ({ x }) => x);
  const ys = Float64Array.from(points, ({ y }) => y);
  const costs = new Float64Array(count * count);
  for (let from = 0; from < count; from++) {
    for (let to = from + 2; to < count; to++) {
      const dx = xs[to] - xs[from];
      const dy = ys[to] - ys[from];
      const inverse = 1 / (dx * dx + dy * dy || 1);
      // A long side is judged as well by some of its points.
      const stride = 1 + ((to - from) >> 3);
      let cost = 0;
      for (let at = from + stride; at < to; at += stride) {
        const x = xs[at] - xs[from];
        const y = ys[at] - ys[from];
        const along = (x * dx + y * dy) * inverse;
        const share = along < 0 ? 0 : along > 1 ? 1 : along;
        cost += (x - share * dx) * (x - share * dx) + (y - share * dy) * (y - share * dy);
      }
      costs[to * count + from] = cost * stride;
    }
  }
  return costs;
}

/** The best way to cut the points into 1, 2, ... `mostSides` straight sides: the indexes of the cuts, ends included. */
function closestCuts(points: Trace, mostSides: number): number[][] {
  const count = points.length;
  const costs = sideCosts(points);
  // Row `sides` holds, for each point, the least cost of reaching it with that many sides, and the cut before it.
  const totals = new Float64Array((mostSides + 1) * count).fill(Infinity, 1);
  const cutBefore = new Uint16Array(totals.length);
  const results: number[][] = [];
  for (let sides = 1; sides <= mostSides; sides++) {
    const row = sides * count;
    for (let to = sides; to < count; to++) {
      let least = Infinity;
      for (let from = sides - 1; from < to; from++) {
        const total = totals[row - count + from] + costs[to * count + from];
        if (total >= least) continue;
        least = total;
        cutBefore[row + to] = from;
      }
      totals[row + to] = least;
    }
    const cuts = [count - 1];
    for (let back = row; back > 0; back -= count) cuts.unshift(cutBefore[back + cuts[0]]);
    results.push(cuts);
  }
  return results;
}

/** How many points away from a cut its corner is looked for. */
const CORNER_SEARCH = 4;

/** As `closestCuts`, with each cut then moved to the sharpest turn nearby: bowed sides pull the closest fit off it. */
export function bestCuts(points: Trace, mostSides: number): number[][] {
  const turns = turnsAlong(points, 2);
  const sharpness = (at: number): number => Math.abs(turns[at - 2] ?? 0);
  return closestCuts(points, mostSides).map((cuts) =>
    cuts.map((cut, at) => {
      if (at === 0 || at === cuts.length - 1) return cut;
      const reach = Math.min(CORNER_SEARCH, Math.floor(Math.min(cut - cuts[at - 1], cuts[at + 1] - cut) / 3));
      let best = cut;
      for (let near = cut - reach; near <= cut + reach; near++)
        if (sharpness(near) > sharpness(best)) best = near;
      return best;
    }),
  );
}

/** The share of a side, at each end, where the hand is still rounding the corner. */
const ROUNDING = 0.12;
/** How far a corner may move off the ink, as a share of its shorter side. */
const CORNER_REACH = 0.3;

function sideLine(points: Trace, from: number, to: number): Spread {
  const margin = Math.floor((to - from) * ROUNDING);
  return spreadOf(points.slice(from + margin, to - margin + 1));
}

/** The corner at each cut: where the lines that best fit its two sides meet, which a hand that rounds it never reaches. */
export function cornersAt(points: Trace, cuts: readonly number[], isLoop: boolean): Point[] {
  const sides = cuts.slice(1).map((to, at) => ({
    ...sideLine(points, cuts[at], to),
    length: distance(points[cuts[at]], points[to]),
  }));
  return (isLoop ? cuts.slice(0, -1) : cuts).map((cut, at) => {
    const before = isLoop ? sides.at(at - 1) : sides[at - 1];
    const after = sides[at];
    if (!before || !after) return points[cut];
    const along = cross(minus(after.center, before.center), after.axis) / cross(before.axis, after.axis);
    const meeting = plus(before.center, times(before.axis, along));
    const isNear = distance(meeting, points[cut]) < CORNER_REACH * Math.min(before.length, after.length);
    return isNear ? meeting : points[cut];
  });
}
