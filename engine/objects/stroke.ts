import type { DrawOp } from '../drawing/ops';
import { LINE, MOVE } from '../drawing/path';
import { chain, IDENTITY, scaleOf, type Matrix } from '../geometry/matrix';
import { inflate, rectAt } from '../geometry/rect';
import { CenterLine } from '../ink/CenterLine';
import { strokeTouches } from '../ink/erase';
import { colorOn, tintOn } from '../ink/inkStyle';
import { nibOf } from '../ink/nib';
import { outlineOf } from '../ink/outline';
import { packStroke, unpackStroke } from '../ink/packedStroke';
import { onGrid, positionsOf, STRIDE, X, Y } from '../ink/points';
import { strokeBody, strokeSchema, type StrokePayload } from '../ink/strokePayload';
import type { PlacedObject } from '../model/object';
import type { Page } from '../model/page';
import { frameMatrix } from './frame';
import type { Body, ObjectKind } from './kind';

export type StrokeObject = PlacedObject<'stroke', StrokePayload>;

/** How far the curve can bulge past its points, as a share of the step between them. */
const BULGE = 0.3;
/** In pixels: points that lie closer than this add nothing to a small picture. */
const SMALL_STEP = 1.5;

/** A stroke keeps no rotation of its own: its points, and its nib with them, are turned instead. */
function transform(stroke: StrokeObject, matrix: Matrix): StrokeObject {
  const { payload } = stroke;
  const [a, b, c, d, e, f] = chain(frameMatrix(stroke), matrix);
  const moved = Float64Array.from(payload.points);
  for (let at = 0; at < moved.length; at += STRIDE) {
    const x = moved[at + X];
    const y = moved[at + Y];
    moved[at + X] = a * x + c * y + e;
    moved[at + Y] = b * x + d * y + f;
  }
  const [cos, sin] = [
    Math.cos((payload.nibAngle * Math.PI) / 180),
    -Math.sin((payload.nibAngle * Math.PI) / 180),
  ];
  const nibAngle = 360 - (Math.atan2(b * cos + d * sin, a * cos + c * sin) * 180) / Math.PI;
  const scale = scaleOf(matrix);
  return {
    ...stroke,
    ...strokeBody(moved, { ...payload, nibAngle, width: payload.width * scale }, payload.dashOffset * scale),
  };
}

function longestStep(points: Float32Array): number {
  let longest = 0;
  for (let at = STRIDE; at < points.length; at += STRIDE) {
    const step =
      Math.abs(points[at + X] - points[at - STRIDE + X]) + Math.abs(points[at + Y] - points[at - STRIDE + Y]);
    if (step > longest) longest = step;
  }
  return longest;
}

/** Straight lines through points that lie at least `step` apart, and on to the last. */
function coarsePath({ x, y, payload: { points } }: StrokeObject, step: number): number[] {
  const last = points.length - STRIDE;
  const path = [MOVE, x + points[X], y + points[Y]];
  for (let at = STRIDE, kept = 0; at < last; at += STRIDE) {
    const [dx, dy] = [points[at + X] - points[kept + X], points[at + Y] - points[kept + Y]];
    if (dx * dx + dy * dy < step * step) continue;
    path.push(LINE, x + points[at + X], y + points[at + Y]);
    kept = at;
  }
  path.push(LINE, x + points[last + X], y + points[last + Y]);
  return path;
}

export function strokeDrawing(stroke: Body<StrokePayload>, page: Pick<Page, 'paperColor'>): DrawOp[] {
  const { payload } = stroke;
  const line = new CenterLine(payload.points);
  const path = outlineOf(line, payload, stroke, {
    from: 0,
    to: line.count - 1,
    travelled: payload.dashOffset,
  });
  return [{ type: 'fill', path, color: colorOn(page, payload.color), ...tintOn(page, payload) }];
}

export const strokeKind: ObjectKind<StrokeObject> = {
  schema: strokeSchema,
  toJson: ({ points, ...style }) => ({
    ...style,
    points: Array.from({ length: points.length / STRIDE }, (_, at) =>
      Array.from(points.subarray(at * STRIDE, (at + 1) * STRIDE), onGrid),
    ),
  }),
  normalize: (stroke) => transform(stroke, IDENTITY),
  packing: { pack: packStroke, unpack: unpackStroke },
  band: ({ payload }) => (payload.isHighlighter ? 'highlight' : 'ink'),
  bounds({ x, y, w, h, payload }) {
    const bulge = payload.points.length > 2 * STRIDE ? longestStep(payload.points) * BULGE : 0;
    return inflate(rectAt(x, y, w, h), nibOf(payload).radius(1) + bulge);
  },
  touches: strokeTouches,
  transform,
  restyle(stroke, { color, width, style, dash }) {
    const { payload } = stroke;
    const line = payload.isHighlighter ? {} : { style: style ?? payload.style, dash: dash ?? payload.dash };
    return {
      ...stroke,
      payload: { ...payload, ...line, color: color ?? payload.color, width: width ?? payload.width },
    };
  },
  asStrokes: (stroke) => [stroke],
  landmarks: (stroke) => positionsOf(stroke.payload.points, stroke),
  draw: strokeDrawing,
  drawSmall(stroke, page, scale) {
    const { payload } = stroke;
    if (payload.width * scale > 1 || payload.dash !== 'solid') return undefined;
    return [
      {
        type: 'line',
        path: coarsePath(stroke, SMALL_STEP / scale),
        width: payload.width,
        color: colorOn(page, payload.color),
        ...tintOn(page, payload),
      },
    ];
  },
};
