import type { Point } from './point';

export const plus = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });

export const times = ({ x, y }: Point, factor: number): Point => ({ x: x * factor, y: y * factor });

export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;

/** Positive when `b` points clockwise of `a`, as seen on the page. */
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;

export const lengthOf = ({ x, y }: Point): number => Math.sqrt(x * x + y * y);

/** A vector of no length stays so. */
export const unit = (vector: Point): Point => times(vector, 1 / (lengthOf(vector) || 1));

/** A quarter turn clockwise. */
export const perpendicular = ({ x, y }: Point): Point => ({ x: -y, y: x });

export const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Degrees clockwise from `a` to `b`, from -180 to 180. */
export const angleBetween = (a: Point, b: Point): number =>
  (Math.atan2(cross(a, b), dot(a, b)) * 180) / Math.PI;

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]): number => sum(values) / values.length;

export const centroid = (points: readonly Point[]): Point => times(points.reduce(plus), 1 / points.length);
