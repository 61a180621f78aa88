import { z } from 'zod';

import { COORDINATE_MAX } from '@/constants/limits';
import {
  SHAPE_CORNERS_RANGE,
  SHAPE_POINTS_MAX,
  SHAPE_WIDTH_RANGE,
  STAR_DEPTH_RANGE,
} from '@/constants/shapes';

import { translation } from '../geometry/matrix';
import { clamp } from '../geometry/point';
import { boundsOfPoints } from '../geometry/rect';
import { BALLPOINT, DASHES, type InkStyle } from '../ink/inkStyle';
import { onGrid, X } from '../ink/points';
import { colorSchema, coordinateSchema, lengthSchema } from '../model/fields';
import type { Body } from '../objects/kind';
import { traceOf } from './contour';
import { FIGURE_DEFAULTS, HEADS, mapFigure, POINT_COUNTS, type Figure, type Form } from './figure';

export interface ShapeStyle extends Pick<InkStyle, 'color' | 'width' | 'dash' | 'opacity' | 'isHighlighter'> {
  /** Shows only in a closed figure. */
  readonly fill: string | null;
  readonly fillOpacity: number;
}

/** In an object, its points are relative to the object's `x` and `y`. */
export type ShapePayload = Figure & ShapeStyle;

export const PLAIN_STYLE: ShapeStyle = {
  color: BALLPOINT.color,
  width: 2,
  dash: 'solid',
  opacity: 1,
  isHighlighter: false,
  fill: null,
  fillOpacity: 0.35,
};

const share = z.number().min(0).max(1);

export const shapeSchema: z.ZodType<ShapePayload> = z
  .object({
    form: z.enum(Object.keys(POINT_COUNTS) as Form[]).default('rectangle'),
    points: z
      .array(z.tuple([coordinateSchema, coordinateSchema]).transform(([x, y]) => ({ x, y })))
      .max(SHAPE_POINTS_MAX)
      .default([]),
    heads: z.enum(HEADS).default(FIGURE_DEFAULTS.heads),
    radius: lengthSchema.default(FIGURE_DEFAULTS.radius),
    corners: z
      .int()
      .min(SHAPE_CORNERS_RANGE.min)
      .max(SHAPE_CORNERS_RANGE.max)
      .default(FIGURE_DEFAULTS.corners),
    depth: z.number().min(STAR_DEPTH_RANGE.min).max(STAR_DEPTH_RANGE.max).default(FIGURE_DEFAULTS.depth),
    color: colorSchema.default(PLAIN_STYLE.color),
    width: z.number().positive().max(SHAPE_WIDTH_RANGE.max).default(PLAIN_STYLE.width),
    dash: z.enum(DASHES).default(PLAIN_STYLE.dash),
    opacity: share.default(PLAIN_STYLE.opacity),
    isHighlighter: z.boolean().default(PLAIN_STYLE.isHighlighter),
    fill: colorSchema.nullable().default(PLAIN_STYLE.fill),
    fillOpacity: share.default(PLAIN_STYLE.fillOpacity),
  })
  .refine(
    ({ form, points: { length } }) =>
      !length || (length >= POINT_COUNTS[form][0] && length <= POINT_COUNTS[form][1]),
    { path: ['points'], error: 'Wrong number of points for this form' },
  );

// Keeps every width and relative point within what the file format allows.
const FARTHEST = COORDINATE_MAX / 2;

const rounded = (value: number): number => onGrid(value, X);
const coordinate = (value: number): number => rounded(clamp(value, -FARTHEST, FARTHEST));

/** The body of a shape whose points are given on the page. Its frame is the upright box around its outline. */
export function shapeBody(shape: ShapePayload): Body<ShapePayload> {
  const onPage = shape.points.map(({ x, y }) => ({ x: coordinate(x), y: coordinate(y) }));
  const radius = coordinate(shape.radius);
  const { minX, minY, maxX, maxY } = boundsOfPoints(traceOf({ ...shape, points: onPage, radius }));
  const [x, y] = [coordinate(minX), coordinate(minY)];
  const payload = {
    ...shape,
    points: onPage.map((point) => ({ x: rounded(point.x - x), y: rounded(point.y - y) })),
    width: rounded(clamp(shape.width, SHAPE_WIDTH_RANGE.min, SHAPE_WIDTH_RANGE.max)),
    radius,
  };
  return { x, y, w: rounded(coordinate(maxX) - x), h: rounded(coordinate(maxY) - y), rotation: 0, payload };
}

/** The reverse of `shapeBody`. */
export const placedShape = ({ x, y, payload }: Body<ShapePayload>): ShapePayload =>
  mapFigure(payload, translation(x, y));
