import { generateKeyBetween } from 'fractional-indexing';
import { z } from 'zod';

import { COORDINATE_MAX } from '@/constants/limits';
import { PAPER_TONES, RULING_SPACING } from '@/constants/paper';

import type { Edit } from '../document/change';
import { millisecondsSchema } from '../model/fields';
import { PAPERS, type PaperColor } from '../model/page';
import { objectFromJson, objectToJson } from '../objects/json';
import { templateFields } from '../planner/templateFields';
import { idSchema } from './fields';

function isOrderKey(key: string): boolean {
  try {
    return generateKeyBetween(key, null) > key;
  } catch {
    return false;
  }
}

const sizeSchema = z.number().min(1).max(COORDINATE_MAX);

const pageSchema = z.object({
  id: idSchema,
  order: z
    .string()
    .regex(/^[0-9a-z]{1,1000}$/i)
    .refine(isOrderKey, 'Must be a fractional index'),
  width: sizeSchema,
  height: sizeSchema,
  paper: z.enum(PAPERS),
  paperColor: z.enum(Object.keys(PAPER_TONES) as PaperColor[]),
  spacing: z.number().min(RULING_SPACING.min).max(RULING_SPACING.max),
  ...templateFields,
  pdfPageNo: z.int().positive().optional(),
  updatedAt: millisecondsSchema,
});

const refSchema = z.object({ id: idSchema, pageId: idSchema });

const objectSchema = refSchema.loose().transform((json, context) => {
  try {
    return objectFromJson(json);
  } catch {
    context.addIssue('Must be a whole object');
    return z.NEVER;
  }
});

/** Reads what `editToJson` wrote. */
export const editSchema = z.object({
  put: z.array(objectSchema).default([]),
  delete: z.array(refSchema).default([]),
  putPages: z.array(pageSchema).default([]),
  deletePages: z.array(idSchema).default([]),
});

export const editToJson = (edit: Edit): Record<keyof Edit, unknown> => ({
  put: edit.put?.map(objectToJson),
  delete: edit.delete?.map(({ id, pageId }) => ({ id, pageId })),
  putPages: edit.putPages,
  deletePages: edit.deletePages,
});
