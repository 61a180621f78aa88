import type { DrawOp } from '../drawing/ops';
import { polylinePath } from '../drawing/path';
import { chain, IDENTITY, scaleOf, type Matrix } from '../geometry/matrix';
import { distanceBetweenSegments, type Point } from '../geometry/point';
import { boundsOfPoints, inflate } from '../geometry/rect';
import { encloses, resample, subdivide } from '../geometry/trace';
import { BALLPOINT, colorOn, dashPattern, tintOn } from '../ink/inkStyle';
import { strokeBody, type StrokePayload } from '../ink/strokePayload';
import type { PlacedObject } from '../model/object';
import type { Page } from '../model/page';
import { arrowheadsOf } from '../shapes/arrowheads';
import { pathOf, traceOf } from '../shapes/contour';
import { pointsAcross } from '../shapes/dragOut';
import { isClosed, mapFigure, ORIGIN } from '../shapes/figure';
import { placedShape, shapeBody, shapeSchema, type ShapePayload } from '../shapes/shapePayload';
import { frameMatrix } from './frame';
import type { Body, ObjectKind } from './kind';

export type ShapeObject = PlacedObject<'shape', ShapePayload>;

const LANDMARKS = 32;
/** Points this close keep a stroke's own smoothing from rounding a corner or bending a side. */
const STROKE_STEP = 2;
/** How far a curve can bulge past its trace, as a share of the shape's size. */
const BULGE = 0.005;

/** A shape keeps no rotation of its own: its points are turned instead. */
function transform(shape: ShapeObject, matrix: Matrix): ShapeObject {
  const moved = mapFigure(shape.payload, chain(frameMatrix(shape), matrix));
  const scale = scaleOf(matrix);
  return { ...shape, ...shapeBody({ ...moved, width: moved.width * scale, radius: moved.radius * scale }) };
}

/** The outline, then each arrowhead. */
function linesOf(shape: ShapePayload): Point[][] {
  const trace = traceOf(shape);
  return [trace, ...arrowheadsOf(shape, trace, shape.width)];
}

const isFilled = (shape: ShapePayload): boolean => shape.fill !== null && isClosed(shape);

/** An outline can be erased in part, as ink. A fill cannot, so a filled shape goes whole. */
function asStrokes(object: ShapeObject): Body<StrokePayload>[] {
  const shape = placedShape(object);
  if (isFilled(shape)) return [];
  return linesOf(shape).map((line, at) =>
    strokeBody(
      subdivide(line, STROKE_STEP).flatMap(({ x, y }) => [x, y, 0.5, 0, 0]),
      { ...BALLPOINT, ...shape, dash: at ? 'solid' : shape.dash },
    ),
  );
}

/** For a shape whose points are given on the page. */
export function drawShape(shape: ShapePayload, page: Pick<Page, 'paperColor'>): DrawOp[] {
  const { width, fill } = shape;
  const path = pathOf(shape);
  const heads = linesOf(shape).slice(1).flatMap(polylinePath);
  const dash = dashPattern(shape.dash, width);
  const tint = tintOn(page, shape);
  const line = { type: 'line', color: colorOn(page, shape.color), width, ...tint } as const;
  const ops: DrawOp[] = [];
  if (fill && isClosed(shape)) {
    ops.push({
      type: 'fill',
      path,
      color: colorOn(page, fill),
      opacity: shape.fillOpacity,
      blend: tint.blend,
    });
  }
  // One path where possible, so that translucent ink is not darker where a head meets its shaft.
  ops.push(dash ? { ...line, path, dash } : { ...line, path: [...path, ...heads] });
  if (dash && heads.length) ops.push({ ...line, path: heads });
  return ops;
}

export const shapeKind: ObjectKind<ShapeObject> = {
  schema: shapeSchema,
  toJson: (payload) => ({ ...payload, points: payload.points.map(({ x, y }) => [x, y]) }),
  normalize(shape) {
    const { payload, w, h } = shape;
    const points = payload.points.length
      ? payload.points
      : pointsAcross(payload.form, ORIGIN, { x: w, y: h });
    return transform({ ...shape, payload: { ...payload, points } }, IDENTITY);
  },
  band: ({ payload }) => (payload.isHighlighter ? 'highlight' : 'ink'),
  bounds: (shape) =>
    inflate(
      boundsOfPoints(linesOf(placedShape(shape)).flat()),
      shape.payload.width / 2 + (shape.w + shape.h) * BULGE,
    ),
  touches(shape, { from, to, radius }) {
    const { width } = shape.payload;
    const lines = linesOf(placedShape(shape));
    if (isFilled(shape.payload) && encloses(lines[0], from)) return true;
    return lines.some((line) =>
      line.some(
        (point, at) => at > 0 && distanceBetweenSegments(line[at - 1], point, from, to) <= radius + width / 2,
      ),
    );
  },
  transform,
  asStrokes,
  restyle(shape, change) {
    const { payload } = shape;
    const { color = payload.color, width = payload.width, dash = payload.dash, fill = payload.fill } = change;
    return { ...shape, payload: { ...payload, color, width, dash, fill } };
  },
  landmarks: (shape) => resample(traceOf(placedShape(shape)), LANDMARKS),
  draw: (shape, page) => drawShape(placedShape(shape), page),
};
