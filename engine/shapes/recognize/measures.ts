import { distance, type Point } from '../../geometry/point';
import { nearestOnTrace, type Trace } from '../../geometry/trace';
import { angleBetween, centroid, mean, minus } from '../../geometry/vector';

interface Misfit {
  /** The root mean square. */
  readonly typical: number;
  readonly worst: number;
}

/** How far the points lie from an outline. */
export function misfitOf(points: Trace, outline: Trace): Misfit {
  const gaps = points.map((point) => distance(point, nearestOnTrace(outline, point)));
  return { typical: Math.sqrt(mean(gaps.map((gap) => gap * gap))), worst: Math.max(...gaps) };
}

export const indexOfMost = <Item>(items: readonly Item[], score: (item: Item) => number): number => {
  const scores = items.map(score);
  return scores.reduce((best, value, at) => (value > scores[best] ? at : best), 0);
};

export const farthestFrom = (points: Trace, from: Point): Point =>
  points[indexOfMost(points, (point) => distance(point, from))];

/** Close to the greatest distance between two of the points, however they are turned. */
export function spanOf(points: Trace): number {
  const edge = farthestFrom(points, centroid(points));
  return distance(edge, farthestFrom(points, edge));
}

export const closedUp = (corners: Trace): Point[] => [...corners, corners[0]];

/** Degrees clockwise that a trace turns at each inner point, looking `reach` points back and ahead. */
export const turnsAlong = (trace: Trace, reach = 1): number[] =>
  trace
    .slice(reach, -reach)
    .map((point, at) => angleBetween(minus(point, trace[at]), minus(trace[at + 2 * reach], point)));

/** The turn at each corner of a polygon. */
export const turnsAround = (corners: Trace, reach = 1): number[] =>
  turnsAlong([...corners.slice(-reach), ...corners, ...corners.slice(0, reach)], reach);

export interface Spread {
  readonly center: Point;
  /** The direction in which the points spread most. */
  readonly axis: Point;
  /** Standard deviations along and across that axis. */
  readonly along: number;
  readonly across: number;
}

export function spreadOf(points: Trace): Spread {
  const center = centroid(points);
  let [xx, xy, yy] = [0, 0, 0];
  for (const { x, y } of points) {
    xx += (x - center.x) ** 2;
    xy += (x - center.x) * (y - center.y);
    yy += (y - center.y) ** 2;
  }
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  const excess = Math.hypot(xx - yy, 2 * xy);
  const deviation = (twiceTotal: number): number => Math.sqrt(Math.max(0, twiceTotal) / (2 * points.length));
  return {
    center,
    axis: { x: Math.cos(angle), y: Math.sin(angle) },
    along: deviation(xx + yy + excess),
    across: deviation(xx + yy - excess),
  };
}

/** The weights that best give each row's last number from its others, by least squares. */
export function leastSquares(rows: readonly (readonly number[])[]): number[] {
  const count = rows[0].length - 1;
  const system = Array.from({ length: count }, (_, i) =>
    rows[0].map((__, j) => rows.reduce((total, row) => total + row[i] * row[j], 0)),
  );
  // The normal equations are positive definite, so elimination needs no pivoting.
  for (let pivot = 0; pivot < count; pivot++) {
    for (let row = 0; row < count; row++) {
      if (row === pivot) continue;
      const factor = system[row][pivot] / system[pivot][pivot];
      for (let column = pivot; column <= count; column++)
        system[row][column] -= factor * system[pivot][column];
    }
  }
  return system.map((row, at) => row[count] / row[at]);
}
