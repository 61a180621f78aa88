import type { Point } from '../geometry/point';

/** A stroke's points lie in one Float32Array, `STRIDE` numbers each, at these offsets. */
export const X = 0;
export const Y = 1;
export const PRESSURE = 2;
/** Milliseconds since the stroke began. */
export const TIME = 3;
/** Degrees from upright. */
export const TILT = 4;
export const STRIDE = 5;

/** The steps in one unit of each channel. Points lie on this grid, so storing them loses nothing. */
export const STEPS_PER_UNIT: readonly number[] = [100, 100, 100, 1, 1];

export const onGrid = (value: number, channel: number): number =>
  Math.round(value * STEPS_PER_UNIT[channel]) / STEPS_PER_UNIT[channel] + 0;

interface PlacedPoints {
  readonly x: number;
  readonly y: number;
  readonly w: number;
  readonly h: number;
  readonly points: Float32Array;
}

/** Turns points on the page into a box and points relative to it, all on the grid. */
export function placePoints(onPage: ArrayLike<number>): PlacedPoints {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < onPage.length; at += STRIDE) {
    minX = Math.min(minX, onPage[at + X]);
    maxX = Math.max(maxX, onPage[at + X]);
    minY = Math.min(minY, onPage[at + Y]);
    maxY = Math.max(maxY, onPage[at + Y]);
  }
  const origin = [onGrid(minX, X), onGrid(minY, Y), 0, onGrid(onPage[TIME], TIME), 0];
  const points = new Float32Array(onPage.length);
  for (let at = 0; at < points.length; at++) {
    const channel = at % STRIDE;
    points[at] = onGrid(onGrid(onPage[at], channel) - origin[channel], channel);
  }
  const [x, y] = origin;
  return { x, y, w: onGrid(onGrid(maxX, X) - x, X), h: onGrid(onGrid(maxY, Y) - y, Y), points };
}

/** The positions alone, moved by `origin`. */
export function positionsOf(points: ArrayLike<number>, origin: Point = { x: 0, y: 0 }): Point[] {
  const positions: Point[] = [];
  for (let at = 0; at < points.length; at += STRIDE)
    positions.push({ x: origin.x + points[at + X], y: origin.y + points[at + Y] });
  return positions;
}
