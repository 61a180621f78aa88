import { chain, invert, mapPoint, mapRect, rotation, translation, type Matrix } from '../geometry/matrix';
import { distance, distanceBetweenSegments } from '../geometry/point';
import { contains, cornersOf, rectAt, type Rect } from '../geometry/rect';
import type { Frame } from '../model/object';
import type { Sweep } from './kind';

/** From the frame's own coordinates, which start at its top left, to the page's. */
export const frameMatrix = ({ x, y, w, h, rotation: degrees }: Frame): Matrix =>
  chain(rotation(degrees, { x: w / 2, y: h / 2 }), translation(x, y));

export const frameRect = ({ w, h }: Frame): Rect => rectAt(0, 0, w, h);

export const frameBounds = (frame: Frame): Rect => mapRect(frameMatrix(frame), frameRect(frame));

export function frameTouches(frame: Frame, sweep: Sweep): boolean {
  const toFrame = invert(frameMatrix(frame));
  const from = mapPoint(toFrame, sweep.from);
  const to = mapPoint(toFrame, sweep.to);
  const corners = cornersOf(frameRect(frame));
  return (
    contains(frameRect(frame), from) ||
    corners.some(
      (corner, at) => distanceBetweenSegments(from, to, corner, corners[(at + 1) % 4]) <= sweep.radius,
    )
  );
}

/** A frame cannot shear or mirror: it follows the matrix with its centre, its side lengths and its upright side. */
export function transformFrame<Item extends Frame>(frame: Item, matrix: Matrix): Item {
  const toPage = chain(frameMatrix(frame), matrix);
  const [origin, right, down] = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ].map((point) => mapPoint(toPage, point));
  const center = mapPoint(toPage, { x: frame.w / 2, y: frame.h / 2 });
  const w = frame.w * distance(origin, right);
  const h = frame.h * distance(origin, down);
  const degrees = (Math.atan2(origin.x - down.x, down.y - origin.y) * 180) / Math.PI;
  return { ...frame, x: center.x - w / 2, y: center.y - h / 2, w, h, rotation: degrees };
}

/** The geometry of every kind that is simply its frame. */
export const framed = { bounds: frameBounds, touches: frameTouches, transform: transformFrame };
