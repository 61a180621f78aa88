import { z } from 'zod';

import { COORDINATE_MAX, FILE_LIMITS } from '@/constants/limits';
import { COVER_COLORS, PAPER_COLORS, RULING_SPACING } from '@/constants/paper';

import { ASSET_KINDS } from '../model/asset';
import { colorSchema, optional, referenceSchema, titleSchema } from '../model/fields';
import { PAGE_SIZES } from '../model/notebook';
import { PAPERS } from '../model/page';
import { timeSchema } from '../objects/json';
import { templateFields } from '../planner/templateFields';

export const SCHEMA_VERSION = { major: 1, minor: 0 } as const;
export const NOTEBOOK_FILE = { extension: '.hnp', mime: 'application/zip' } as const;

export const objectsEntry = (pageId: string): string => `objects/${pageId}.json`;

export const manifestSchema = z.object({ schemaVersion: z.string().regex(/^\d+(\.\d+)*$/) });

export const notebookSchema = z.object({
  id: referenceSchema,
  title: titleSchema,
  coverColor: colorSchema.default(COVER_COLORS[0]),
  paperDefault: z.enum(PAPERS),
  pageSize: z.enum(PAGE_SIZES),
  sourcePdfAssetId: optional(referenceSchema),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

const sideSchema = z.number().min(1).max(COORDINATE_MAX);

export const pageSchema = z.object({
  id: referenceSchema,
  index: z.number().int().min(0),
  width: sideSchema,
  height: sideSchema,
  paper: z.enum(PAPERS),
  paperColor: z.enum(PAPER_COLORS).default('white'),
  spacing: z.number().min(RULING_SPACING.min).max(RULING_SPACING.max).default(RULING_SPACING.default),
  ...templateFields,
  /** Tells a page whose entry was lost from one that is empty. */
  hasObjects: z.boolean().default(false),
  pdfPageNo: optional(z.number().int().min(1)),
  updatedAt: optional(timeSchema),
});

export const pagesSchema = z.array(pageSchema).min(1).max(FILE_LIMITS.pages);

export const objectListSchema = z.array(z.unknown()).max(FILE_LIMITS.objectsOnPage);

export const assetsSchema = z.array(
  z.object({
    id: referenceSchema,
    kind: z.enum(ASSET_KINDS),
    mime: z.string().max(255),
    bytes: optional(z.number().min(0)),
    durationMs: optional(z.number().min(0)),
    remoteKey: optional(z.string().max(255)),
  }),
);

export type FileAsset = z.infer<typeof assetsSchema>[number];

export const fontsSchema = z.array(
  z.object({
    id: referenceSchema,
    family: z.string().min(1).max(255),
    assetId: referenceSchema,
    faceIndex: z.number().int().min(0).default(0),
  }),
);
