import { distance, type Point } from './point';

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Degrees clockwise from the x axis, from -180 to 180. */
export const directionOf = (from: Point, to: Point): number =>
  (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

export const pointToward = (from: Point, degrees: number, length: number): Point => ({
  x: from.x + length * Math.cos(toRadians(degrees)),
  y: from.y + length * Math.sin(toRadians(degrees)),
});

/** The nearest multiple of `step`, if that is within `tolerance`. */
export function snapAngle(degrees: number, step: number, tolerance: number = step): number {
  const nearest = Math.round(degrees / step) * step;
  return Math.abs(nearest - degrees) <= tolerance ? nearest : degrees;
}

/** `to`, turned about `from` as `snapAngle` says. */
export const snapDirection = (from: Point, to: Point, step: number, tolerance?: number): Point =>
  pointToward(from, snapAngle(directionOf(from, to), step, tolerance), distance(from, to));

/** Lines within this many degrees of level or upright were meant to be so. */
export const LEVEL_TOLERANCE = 5;
