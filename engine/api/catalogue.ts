import { z } from 'zod';

export const LIBRARY_CATEGORIES = ['books', 'planners', 'drawing', 'study'] as const;

const entrySchema = z.object({
  id: z.string(),
  title: z.string(),
  sizeBytes: z.number(),
  fileKey: z.string(),
});

const libraryItemSchema = entrySchema.extend({
  category: z.enum(LIBRARY_CATEGORIES),
  description: z.string(),
  format: z.enum(['hnp', 'pdf']),
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;

export const librarySchema = z.object({ items: z.array(libraryItemSchema) });

export const gifsSchema = z.object({ items: z.array(entrySchema) });
export type Gif = z.infer<typeof entrySchema>;
