import type { Point } from '../geometry/point';
import { cornersOf, type Rect } from '../geometry/rect';

/** Skia's verb numbers. */
export const MOVE = 0;
export const LINE = 1;
export const QUAD = 2;
export const CUBIC = 4;
export const CLOSE = 5;

/** How many numbers follow each verb. */
export const OPERAND_COUNT: readonly number[] = [2, 2, 4, 5, 6, 0];

/** Verbs and their coordinates in one flat list, such as `[MOVE, 0, 0, LINE, 10, 0, CLOSE]`. Fills are non-zero. */
export type Path = readonly number[];

export function polylinePath(points: readonly Point[]): number[] {
  const path: number[] = [];
  for (const { x, y } of points) path.push(path.length ? LINE : MOVE, x, y);
  return path;
}

export const polygonPath = (points: readonly Point[]): number[] => [...polylinePath(points), CLOSE];

export const linePath = (x1: number, y1: number, x2: number, y2: number): number[] => [
  MOVE,
  x1,
  y1,
  LINE,
  x2,
  y2,
];

export const rectPath = (rect: Rect): number[] => polygonPath(cornersOf(rect));

/** Where a cubic's control points lie so that it follows a quarter circle. */
export const KAPPA = 0.5522847498;

export function ellipsePath({ x, y }: Point, rx: number, ry: number = rx): number[] {
  const kx = rx * KAPPA;
  const ky = ry * KAPPA;
  return [
    [MOVE, x + rx, y],
    [CUBIC, x + rx, y + ky, x + kx, y + ry, x, y + ry],
    [CUBIC, x - kx, y + ry, x - rx, y + ky, x - rx, y],
    [CUBIC, x - rx, y - ky, x - kx, y - ry, x, y - ry],
    [CUBIC, x + kx, y - ry, x + rx, y - ky, x + rx, y],
    [CLOSE],
  ].flat();
}

/** A box that holds the path, found from its control points. */
export function pathBounds(path: Path): Rect {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let at = 0; at < path.length;) {
    const end = at + 1 + OPERAND_COUNT[path[at]];
    for (at++; at < end; at += 2) {
      if (path[at] < minX) minX = path[at];
      if (path[at] > maxX) maxX = path[at];
      if (path[at + 1] < minY) minY = path[at + 1];
      if (path[at + 1] > maxY) maxY = path[at + 1];
    }
  }
  return { minX, minY, maxX, maxY };
}
