import { z } from 'zod';

import { ROTATION_MAX } from '@/constants/limits';

import {
  coordinateSchema,
  lengthSchema,
  millisecondsSchema,
  optional,
  referenceSchema,
} from '../model/fields';
import { isKindName, KIND_NAMES, kindOf, type CanvasObject } from './registry';

/** An ISO 8601 time, read as milliseconds. */
export const timeSchema = z.iso
  .datetime({ offset: true, local: true })
  .transform((text) => Date.parse(text))
  .pipe(millisecondsSchema);

const boxSchema = z.object({ x: coordinateSchema, y: coordinateSchema, w: lengthSchema, h: lengthSchema });

const envelopeSchema = z.object({
  id: referenceSchema,
  pageId: referenceSchema,
  kind: z.enum(KIND_NAMES).refine(isKindName),
  ...boxSchema.shape,
  rotation: z.number().min(-ROTATION_MAX).max(ROTATION_MAX).default(0),
  z: z.number().default(0),
  locked: z.boolean().default(false),
  payload: z.unknown(),
  updatedAt: timeSchema,
  authorId: optional(referenceSchema),
});

export const payloadToJson = (object: CanvasObject): unknown =>
  kindOf(object).toJson?.(object.payload) ?? object.payload;

/** An object as the notebook file and shared sessions carry it. */
export const objectToJson = (object: CanvasObject): Record<string, unknown> => ({
  ...object,
  payload: payloadToJson(object),
  updatedAt: new Date(object.updatedAt).toISOString(),
});

/** Throws a `ZodError` for anything that is not a whole object. */
export function objectFromJson(json: unknown): CanvasObject {
  const envelope = envelopeSchema.parse(json);
  const kind = kindOf(envelope as CanvasObject);
  const object = { ...envelope, payload: kind.schema.parse(envelope.payload) } as CanvasObject;
  const normal = kind.normalize?.(object) ?? object;
  // Points can carry the box past its limits, and then no other device would read what this one writes.
  boxSchema.parse(normal);
  return normal;
}
