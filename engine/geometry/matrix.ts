import type { Point } from './point';
import { boundsOfPoints, cornersOf, type Rect } from './rect';

/** `[a, b, c, d, e, f]` as in PDF and CSS: x' = ax + cy + e, y' = bx + dy + f. */
export type Matrix = readonly [number, number, number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

const ORIGIN: Point = { x: 0, y: 0 };

export const translation = (dx: number, dy: number): Matrix => [1, 0, 0, 1, dx, dy];

export const scaling = (sx: number, sy: number, about: Point = ORIGIN): Matrix => [
  sx,
  0,
  0,
  sy,
  about.x * (1 - sx),
  about.y * (1 - sy),
];

/** Turns clockwise as seen on the page. */
export function rotation(degrees: number, { x, y }: Point = ORIGIN): Matrix {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [cos, sin, -sin, cos, x - x * cos + y * sin, y - x * sin - y * cos];
}

/** The matrix that applies the given ones from first to last. */
export const chain = (...steps: Matrix[]): Matrix =>
  steps.reduce((m, [a, b, c, d, e, f]) => [
    a * m[0] + c * m[1],
    b * m[0] + d * m[1],
    a * m[2] + c * m[3],
    b * m[2] + d * m[3],
    a * m[4] + c * m[5] + e,
    b * m[4] + d * m[5] + f,
  ]);

export const determinant = ([a, b, c, d]: Matrix): number => a * d - b * c;

export function invert(matrix: Matrix): Matrix {
  const [a, b, c, d, e, f] = matrix;
  const det = determinant(matrix);
  return [d / det, -b / det, -c / det, a / det, (c * f - d * e) / det, (b * e - a * f) / det];
}

/** How much the matrix grows lengths, averaged over directions. */
export const scaleOf = (matrix: Matrix): number => Math.sqrt(Math.abs(determinant(matrix)));

export const mapPoint = (m: Matrix, { x, y }: Point): Point => ({
  x: m[0] * x + m[2] * y + m[4],
  y: m[1] * x + m[3] * y + m[5],
});

export const mapRect = (matrix: Matrix, rect: Rect): Rect =>
  boundsOfPoints(cornersOf(rect).map((corner) => mapPoint(matrix, corner)));
