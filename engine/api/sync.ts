import { z } from 'zod';

import { ASSET_KEYS_PER_REQUEST } from '@/constants/serverLimits';

import { assetKeySchema, idSchema, instantSchema, labelSchema } from './fields';

/** The query of an upload or a purge. */
export const writeSchema = z.object({
  /** New for each revision, so that a device whose reply was lost can recognise its own write. */
  writeId: idSchema.optional(),
  device: labelSchema.default(''),
  editedAt: instantSchema.optional(),
  title: labelSchema.default(''),
  binned: z.enum(['true', 'false']).default('false'),
});
export type Write = z.infer<typeof writeSchema>;

export const remoteNotebookSchema = z.object({
  id: idSchema,
  version: z.string(),
  writeId: idSchema.nullable(),
  device: z.string(),
  editedAt: instantSchema,
  title: z.string(),
  bytes: z.number(),
  binned: z.boolean(),
  /** A tombstone: the notebook was deleted for good, and has no file. */
  purged: z.boolean(),
});
export type RemoteNotebook = z.infer<typeof remoteNotebookSchema>;

export const remoteLibrarySchema = z.object({ notebooks: z.array(remoteNotebookSchema) });

export const assetKeysSchema = z.object({ keys: z.array(assetKeySchema).max(ASSET_KEYS_PER_REQUEST) });
