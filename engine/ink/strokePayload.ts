import { z } from 'zod';

import { COORDINATE_MAX, STROKE_POINTS_MAX } from '@/constants/limits';

import { clamp } from '../geometry/point';
import { colorSchema, lengthSchema } from '../model/fields';
import type { Frame } from '../model/object';
import { BALLPOINT, DASHES, HIGHLIGHT_OPACITY, PEN_STYLES, TIPS, type InkStyle } from './inkStyle';
import { onGrid, placePoints, PRESSURE, STRIDE, X } from './points';

export interface StrokePayload extends InkStyle {
  readonly points: Float32Array;
  /** How far into its dash pattern the stroke begins, which an erased piece inherits. */
  readonly dashOffset: number;
}

const WIDTH = { min: 0.05, max: 1000 };
const LONGEST_MS = 2 ** 24;

const isCoordinate = (value: unknown): boolean =>
  typeof value === 'number' && Math.abs(value) <= COORDINATE_MAX;
const isReading = (value: unknown): boolean =>
  value === undefined || value === null || Number.isFinite(value);

// Checked by hand, since a schema for each of a page's 300,000 points would take seconds.
const isPoint = (row: unknown): boolean =>
  Array.isArray(row) &&
  isCoordinate(row[0]) &&
  isCoordinate(row[1]) &&
  isReading(row[2]) &&
  isReading(row[3]) &&
  isReading(row[4]);

function pointsFrom(rows: (number | null | undefined)[][]): Float32Array {
  const points = new Float32Array(rows.length * STRIDE);
  // A pen without a sensor reports 0 or 1 throughout, and still meant a line of normal width.
  const unsensed = [0, 1].some((end) =>
    rows.every((row) => onGrid(clamp(row[PRESSURE] ?? 0, 0, 1), PRESSURE) === end),
  );
  const start = rows[0][3] ?? 0;
  rows.forEach(([x, y, pressure, time, tilt], at) => {
    const force = unsensed ? 0.5 : clamp(pressure ?? 0.5, 0, 1);
    points.set(
      [x ?? 0, y ?? 0, force, clamp((time ?? start) - start, 0, LONGEST_MS), clamp(tilt ?? 0, 0, 90)],
      at * STRIDE,
    );
  });
  return points;
}

export const strokeSchema: z.ZodType<StrokePayload> = z
  .object({
    points: z
      .custom<number[][]>(
        (rows) =>
          Array.isArray(rows) && rows.length > 0 && rows.length <= STROKE_POINTS_MAX && rows.every(isPoint),
        `Expected 1 to ${STROKE_POINTS_MAX} points of [x, y, pressure]`,
      )
      .transform(pointsFrom),
    color: colorSchema,
    width: z.number().positive().max(WIDTH.max),
    style: z.enum(PEN_STYLES).default(BALLPOINT.style),
    isHighlighter: z.boolean().default(false),
    opacity: z.number().min(0).max(1).optional(),
    dash: z.enum(DASHES).default(BALLPOINT.dash),
    tip: z.enum(TIPS).default(BALLPOINT.tip),
    nibAngle: z.number().min(0).max(180).default(BALLPOINT.nibAngle),
    flex: z.number().min(0).max(1).default(BALLPOINT.flex),
    dashOffset: lengthSchema.default(0),
  })
  .transform((payload) => ({
    ...payload,
    opacity: payload.opacity ?? (payload.isHighlighter ? HIGHLIGHT_OPACITY : 1),
  }));

/** A stroke through points on the page, with every number on the grid that storage keeps. */
export function strokeBody(
  onPage: ArrayLike<number>,
  style: InkStyle,
  dashOffset = 0,
): Frame & { payload: StrokePayload } {
  const { points, x, y, w, h } = placePoints(onPage);
  const payload = {
    points,
    color: style.color,
    width: onGrid(clamp(style.width, WIDTH.min, WIDTH.max), X),
    style: style.style,
    isHighlighter: style.isHighlighter,
    opacity: onGrid(style.opacity, X),
    dash: style.dash,
    tip: style.tip,
    nibAngle: Math.round(style.nibAngle) % 180,
    flex: onGrid(style.flex, X),
    dashOffset: style.dash === 'solid' ? 0 : onGrid(Math.min(dashOffset, COORDINATE_MAX), X),
  };
  return { x, y, w, h, rotation: 0, payload };
}
