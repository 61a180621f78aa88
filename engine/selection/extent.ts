import { mapPoint } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import { boundsOfPoints, cornersOf, type Rect } from '../geometry/rect';
import { resample } from '../geometry/trace';
import type { Frame } from '../model/object';
import { frameMatrix } from '../objects/frame';
import { kindOf, type CanvasObject } from '../objects/registry';

const GRID = [0, 0.25, 0.5, 0.75, 1];
const EVEN_POINTS = 21;

function gridOver(frame: Frame): Point[] {
  const toPage = frameMatrix(frame);
  return GRID.flatMap((down) =>
    GRID.map((across) => mapPoint(toPage, { x: across * frame.w, y: down * frame.h })),
  );
}

/** Points that lie on the object. */
export const landmarksOf = (object: CanvasObject): Point[] =>
  kindOf(object).landmarks?.(object) ?? gridOver(object);

/** Points that each stand for an equal share of the object, however slowly a part of it was written. */
export function evenPointsOf(object: CanvasObject): Point[] {
  const line = kindOf(object).landmarks?.(object);
  if (!line) return gridOver(object);
  return line.length > 1 ? resample(line, EVEN_POINTS) : line;
}

const extents = new WeakMap<CanvasObject, Rect>();

/** The upright box that the object's geometry fills. Unlike its bounds, it has no allowance for painting. */
export function extentOf(object: CanvasObject): Rect {
  const extent = extents.get(object) ?? boundsOfPoints(landmarksOf(object));
  extents.set(object, extent);
  return extent;
}

export const extentOfAll = (objects: readonly CanvasObject[]): Rect =>
  boundsOfPoints(objects.flatMap((object) => cornersOf(extentOf(object))));
