import { z } from 'zod';

import { coordinateSchema, lengthSchema, optional, referenceSchema } from '../model/fields';
import { isKindName, KIND_NAMES, kindOf, type CanvasObject } from './registry';

/** An ISO 8601 time, read as milliseconds. */
export const timeSchema = z.iso.datetime({ offset: true, local: true }).transform((text) => Date.parse(text));

const envelopeSchema = z.object({
  id: referenceSchema,
  pageId: referenceSchema,
  kind: z.enum(KIND_NAMES).refine(isKindName),
  x: coordinateSchema,
  y: coordinateSchema,
  w: lengthSchema,
  h: lengthSchema,
  rotation: z.number().default(0),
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
  return kind.normalize?.(object) ?? object;
}
