import { z } from 'zod';

import { COORDINATE_MAX, TITLE_MAX_LENGTH } from '@/constants/limits';

export const colorSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i)
  .toUpperCase();

export const coordinateSchema = z.number().min(-COORDINATE_MAX).max(COORDINATE_MAX);

export const lengthSchema = z.number().min(0).max(COORDINATE_MAX);

/** A time in the years that ISO 8601 writes with four digits. */
export const millisecondsSchema = z
  .number()
  .min(Date.parse('0000-01-01T00:00:00Z'))
  .max(Date.parse('9999-12-31T23:59:59.999Z'));

/** Names another record. A file may use any short text; opening it gives its records UUIDs. */
export const referenceSchema = z.string().min(1).max(128);

export const titleSchema = z.string().trim().min(1).max(TITLE_MAX_LENGTH);

/** A field that may be left out or written as `null`. */
export const optional = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> =>
  schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
