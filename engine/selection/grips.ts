import { LASSO_PIXELS } from '@/constants/lasso';

import { invert, mapPoint } from '../geometry/matrix';
import { distance, type Point } from '../geometry/point';
import { contains, heightOf, inflate, widthOf } from '../geometry/rect';
import type { Frame } from '../model/object';
import { frameMatrix, frameRect } from '../objects/frame';
import type { ShapeObject } from '../objects/shape';
import { isClosed } from '../shapes/figure';
import { handlesOf } from '../shapes/handles';
import { extentOfAll } from './extent';
import type { Selected } from './Selection';

/** Something to drag. `side` is -1, 0 or 1 each way, so a corner has no 0. `point` and `setting` are a shape's own. */
export type Grip =
  | { readonly role: 'resize'; readonly at: Point; readonly side: Point }
  | { readonly role: 'turn' | 'point' | 'setting'; readonly at: Point };

/** A selection as it shows at one zoom, in its page's coordinates. */
export interface Grips {
  /** Tight around the objects. A lone turned object's is turned with it. */
  readonly box: Frame;
  /** The box with room around it. */
  readonly frame: Frame;
  readonly handles: readonly Grip[];
}

const SIDES: readonly Point[] = [-1, 0, 1]
  .flatMap((y) => [-1, 0, 1].map((x) => ({ x, y })))
  .filter(({ x, y }) => x || y);

export const loneShapeOf = ({ objects }: Selected): ShapeObject | undefined =>
  objects.length === 1 && objects[0].kind === 'shape' ? objects[0] : undefined;

export const pointOnSide = (frame: Frame, side: Point, beyond = 0): Point =>
  mapPoint(frameMatrix(frame), {
    x: ((side.x + 1) * frame.w) / 2,
    y: ((side.y + 1) * frame.h) / 2 + beyond,
  });

function boxOf({ objects }: Selected): Frame {
  if (objects.length === 1 && objects[0].rotation) return objects[0];
  const extent = extentOfAll(objects);
  return { x: extent.minX, y: extent.minY, w: widthOf(extent), h: heightOf(extent), rotation: 0 };
}

export function gripsOf(selected: Selected, zoom: number): Grips {
  const { padding, shapePadding, smallestFrame, shortestStretched, turnHandleGap } = LASSO_PIXELS;
  const box = boxOf(selected);
  const shape = loneShapeOf(selected);
  const padded = (length: number): number =>
    Math.max(length + (2 * (shape ? shapePadding : padding)) / zoom, smallestFrame / zoom);
  const [w, h] = [padded(box.w), padded(box.h)];
  const frame = { x: box.x - (w - box.w) / 2, y: box.y - (h - box.h) / 2, w, h, rotation: box.rotation };
  if (!selected.free.length) return { box, frame, handles: [] };

  const stretches = (length: number): boolean =>
    length * zoom >= shortestStretched && (!shape || isClosed(shape.payload));
  const sides = SIDES.filter(({ x, y }) => (x && y ? box.w + box.h > 0 : stretches(x ? box.w : box.h)));
  const handles: Grip[] = [
    ...sides.map((side) => ({ role: 'resize' as const, side, at: pointOnSide(frame, side) })),
    { role: 'turn', at: pointOnSide(frame, { x: 0, y: 1 }, turnHandleGap / zoom) },
    ...(shape ? handlesOf(shape, zoom) : []),
  ];
  return { box, frame, handles };
}

/** The handle under a point, or `inside` for the rest of the frame. */
export function gripAt({ frame, handles }: Grips, point: Point, zoom: number): Grip | 'inside' | undefined {
  const { handleReach, innerHandleReach, padding } = LASSO_PIXELS;
  const local = mapPoint(invert(frameMatrix(frame)), point);
  const isInside = contains(frameRect(frame), local);
  const reachOf = ({ role }: Grip): number =>
    role === 'resize' && isInside ? innerHandleReach : handleReach;
  const [nearest] = handles
    .filter((handle) => distance(handle.at, point) * zoom <= reachOf(handle))
    .sort((a, b) => distance(a.at, point) - distance(b.at, point));
  return nearest ?? (contains(inflate(frameRect(frame), padding / zoom), local) ? 'inside' : undefined);
}
