import type { Point } from './point';

/** The field names are rbush's, so that a rectangle can be indexed as it is. */
export interface Rect {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

export const rectAt = (x: number, y: number, width: number, height: number): Rect => ({
  minX: x,
  minY: y,
  maxX: x + width,
  maxY: y + height,
});

export const widthOf = (rect: Rect): number => rect.maxX - rect.minX;

export const heightOf = (rect: Rect): number => rect.maxY - rect.minY;

export const centerOf = (rect: Rect): Point => ({
  x: (rect.minX + rect.maxX) / 2,
  y: (rect.minY + rect.maxY) / 2,
});

export const cornersOf = ({ minX, minY, maxX, maxY }: Rect): Point[] => [
  { x: minX, y: minY },
  { x: maxX, y: minY },
  { x: maxX, y: maxY },
  { x: minX, y: maxY },
];

export const inflate = (rect: Rect, by: number): Rect => ({
  minX: rect.minX - by,
  minY: rect.minY - by,
  maxX: rect.maxX + by,
  maxY: rect.maxY + by,
});

export const union = (a: Rect | undefined, b: Rect): Rect =>
  a
    ? {
        minX: Math.min(a.minX, b.minX),
        minY: Math.min(a.minY, b.minY),
        maxX: Math.max(a.maxX, b.maxX),
        maxY: Math.max(a.maxY, b.maxY),
      }
    : b;

export const overlaps = (a: Rect, b: Rect): boolean =>
  a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;

export const intersection = (a: Rect, b: Rect): Rect | undefined =>
  overlaps(a, b)
    ? {
        minX: Math.max(a.minX, b.minX),
        minY: Math.max(a.minY, b.minY),
        maxX: Math.min(a.maxX, b.maxX),
        maxY: Math.min(a.maxY, b.maxY),
      }
    : undefined;

export const contains = (rect: Rect, { x, y }: Point): boolean =>
  x >= rect.minX && x <= rect.maxX && y >= rect.minY && y <= rect.maxY;

export function boundsOfPoints(points: Iterable<Point>): Rect {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}
