import { boundsOfPoints, type Rect } from '../geometry/rect';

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

export interface PlacedPoints {
  readonly x: number;
  readonly y: number;
  readonly w: number;
  readonly h: number;
  readonly points: Float32Array;
}

function extentOf(points: ArrayLike<number>): Rect {
  return boundsOfPoints(
    Array.from({ length: points.length / STRIDE }, (_, at) => ({
      x: onGrid(points[at * STRIDE + X], X),
      y: onGrid(points[at * STRIDE + Y], Y),
    })),
  );
}

/** Turns points on the page into a box and points relative to it, all on the grid. */
export function placePoints(onPage: ArrayLike<number>): PlacedPoints {
  const { minX, minY, maxX, maxY } = extentOf(onPage);
  const origin = [minX, minY, 0, 0, 0];
  const points = Float32Array.from(onPage, (value, at) =>
    onGrid(onGrid(value, at % STRIDE) - origin[at % STRIDE], at % STRIDE),
  );
  return { x: minX, y: minY, w: onGrid(maxX - minX, X), h: onGrid(maxY - minY, Y), points };
}
