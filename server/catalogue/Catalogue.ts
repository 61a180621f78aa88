import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import { LIBRARY_CATEGORIES, type Gif, type LibraryItem } from '@/engine/api/catalogue';
import { foldText } from '@/engine/search/foldText';

const detailsSchema = z.object({
  title: z.string().trim().min(1).optional(),
  description: z.string().default(''),
  tags: z.array(z.string()).default([]),
});
type Details = z.infer<typeof detailsSchema>;

type Found<Item> = Item & { readonly path: string };

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** The content library and the GIFs, read from folders at each request. A later root overrides an earlier one. */
export class Catalogue {
  constructor(
    private readonly roots: readonly string[],
    private readonly log: FastifyBaseLogger,
  ) {}

  async library(): Promise<Found<LibraryItem>[]> {
    const shelves = LIBRARY_CATEGORIES.flatMap((category) =>
      (['hnp', 'pdf'] as const).map(async (format) =>
        (await this.read(`library/${category}`, format)).map((item) => ({ ...item, category, format })),
      ),
    );
    return (await Promise.all(shelves)).flat();
  }

  /** Those whose title or tags hold every word of the query. */
  async gifs(query = ''): Promise<Found<Gif>[]> {
    const words = foldText(query).split(/\s+/);
    return (await this.read('gifs', 'gif')).filter(({ title, tags }) => {
      const text = foldText([title, ...tags].join(' '));
      return words.every((word) => text.includes(word));
    });
  }

  private async read(folder: string, extension: string): Promise<Found<Gif & Details>[]> {
    const items = new Map<string, Found<Gif & Details>>();
    for (const root of this.roots) {
      for (const fileName of (await readdir(join(root, folder)).catch(unlessMissing)) ?? []) {
        const { name, ext } = parse(fileName);
        if (ext.toLowerCase() !== `.${extension}` || name.startsWith('.')) continue;
        const path = join(root, folder, fileName);
        const file = await stat(path).catch(unlessMissing);
        if (!file?.isFile()) continue;
        const details = await this.details(join(root, folder, `${name}.json`));
        const id = createHash('sha256').update(`${folder}/${fileName}`).digest('hex').slice(0, 32);
        const title = details.title ?? name.replace(/[-_]+/g, ' ');
        items.set(id, { ...details, id, fileKey: id, title, sizeBytes: file.size, path });
      }
    }
    return [...items.values()].sort((a, b) => a.title.localeCompare(b.title));
  }

  private async details(path: string): Promise<Details> {
    try {
      const text = (await readFile(path, 'utf8').catch(unlessMissing)) ?? '{}';
      // Trimming also drops the byte order mark that some editors write.
      return detailsSchema.parse(JSON.parse(text.trim()));
    } catch (error) {
      this.log.warn(`${path} is ignored: ${String(error)}`);
      return detailsSchema.parse({});
    }
  }
}
