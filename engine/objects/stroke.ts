import { z } from 'zod';

import { chain, IDENTITY, mapPoint, scaleOf, type Matrix } from '../geometry/matrix';
import { distanceBetweenSegments, type Point } from '../geometry/point';
import { inflate, rectAt } from '../geometry/rect';
import { radiusAt, strokeOutline } from '../ink/outline';
import { onGrid, placePoints, PRESSURE, STRIDE, X, Y } from '../ink/points';
import { colorSchema, coordinateSchema } from '../model/fields';
import type { PlacedObject } from '../model/object';
import { frameMatrix } from './frame';
import type { ObjectKind } from './kind';

const HIGHLIGHT_OPACITY = 0.5;

const schema = z.object({
  points: z
    .array(z.tuple([coordinateSchema, coordinateSchema, z.number()], z.number().nullable()))
    .min(1)
    .transform((rows): Float32Array =>
      Float32Array.from(
        rows.flatMap(([x, y, pressure, time, tilt]) => [x, y, pressure, time ?? 0, tilt ?? 0]),
      ),
    ),
  color: colorSchema,
  width: z.number().positive(),
  style: z.enum(['ballpoint', 'fountain', 'brush']),
  isHighlighter: z.boolean().default(false),
});

export type StrokeObject = PlacedObject<'stroke', z.infer<typeof schema>>;

/** A stroke keeps no rotation of its own: its points are turned instead. */
function transform(stroke: StrokeObject, matrix: Matrix): StrokeObject {
  const toPage = chain(frameMatrix(stroke), matrix);
  const moved = Array.from(stroke.payload.points);
  for (let at = 0; at < moved.length; at += STRIDE) {
    ({ x: moved[at + X], y: moved[at + Y] } = mapPoint(toPage, { x: moved[at + X], y: moved[at + Y] }));
  }
  const { points, ...box } = placePoints(moved);
  const width = stroke.payload.width * scaleOf(matrix);
  return { ...stroke, ...box, rotation: 0, payload: { ...stroke.payload, points, width } };
}

export const strokeKind: ObjectKind<StrokeObject> = {
  schema,
  toJson: ({ points, ...style }) => ({
    ...style,
    points: Array.from({ length: points.length / STRIDE }, (_, at) =>
      Array.from(points.subarray(at * STRIDE, (at + 1) * STRIDE), onGrid),
    ),
  }),
  normalize: (stroke) => transform(stroke, IDENTITY),
  band: ({ payload }) => (payload.isHighlighter ? 'highlight' : 'ink'),
  bounds: ({ x, y, w, h, payload }) => inflate(rectAt(x, y, w, h), radiusAt(payload.width, 1)),
  touches({ x, y, payload: { points, width } }, sweep) {
    const pointAt = (at: number): Point => ({ x: x + points[at + X], y: y + points[at + Y] });
    for (let at = 0; at < points.length; at += STRIDE) {
      const gap = distanceBetweenSegments(
        pointAt(Math.max(0, at - STRIDE)),
        pointAt(at),
        sweep.from,
        sweep.to,
      );
      if (gap <= sweep.radius + radiusAt(width, points[at + PRESSURE])) return true;
    }
    return false;
  },
  transform,
  draw: ({ x, y, payload: { points, width, color, isHighlighter } }) => [
    {
      type: 'fill',
      path: strokeOutline(points, x, y, width),
      color,
      ...(isHighlighter && { opacity: HIGHLIGHT_OPACITY, blend: 'multiply' }),
    },
  ],
};
