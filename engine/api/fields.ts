import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

/** The SHA-256 of an asset's bytes. */
export const assetKeySchema = z.string().regex(/^[0-9a-f]{64}$/, 'Must be a SHA-256 in lower-case hex');

export const instantSchema = z.iso.datetime({ offset: true });

/** One line of text. PostgreSQL cannot store NUL. */
export const labelSchema = z
  .string()
  .max(200)
  .refine((text) => !text.includes('\0'), 'Must not contain NUL');
