import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { COVER_COLORS } from '@/constants/paper';
import { writeNotebookFile } from '@/engine/file/writeNotebookFile';
import { newNotebook } from '@/engine/library/newNotebook';
import { newId } from '@/engine/model/ids';
import { objectFromJson } from '@/engine/objects/json';

import { ANIMATIONS, encodeGif } from './content/gifs';
import { ITEMS } from './content/items';
import { A4, type Item } from './content/marks';

async function save(
  folder: string,
  extension: string,
  bytes: Uint8Array,
  details: { title: string; description?: string; tags?: readonly string[] },
): Promise<void> {
  const directory = join('server/content', folder);
  const path = join(directory, details.title.toLowerCase().replaceAll(' ', '-'));
  await mkdir(directory, { recursive: true });
  await writeFile(`${path}.${extension}`, bytes);
  await writeFile(`${path}.json`, JSON.stringify(details, null, 2));
}

async function notebookFileOf({ title, pages }: Item, coverColor: string): Promise<Uint8Array> {
  const contents = newNotebook(
    { title, coverColor, paperDefault: 'blank', pageSize: 'a4' },
    pages.map(({ paper = 'blank' }) => ({ ...A4, paper })),
  );
  const updatedAt = new Date().toISOString();
  const chunks = await writeNotebookFile(
    {
      ...contents,
      // Locked, so that the eraser and the lasso leave them alone.
      objectsOf: async (pageId) =>
        pages[contents.pages.findIndex(({ id }) => id === pageId)].marks.map((mark, z) =>
          objectFromJson({ ...mark, id: newId(), pageId, z, locked: true, updatedAt }),
        ),
    },
    async () => ({ assets: [], fonts: [] }),
  );
  return Buffer.concat(chunks);
}

async function main(): Promise<void> {
  for (const [at, item] of ITEMS.entries()) {
    const { category, title, description } = item;
    const bytes = await notebookFileOf(item, COVER_COLORS[at % COVER_COLORS.length]);
    await save(`library/${category}`, 'hnp', bytes, { title, description });
  }
  for (const animation of ANIMATIONS) {
    const { title, tags } = animation;
    await save('gifs', 'gif', encodeGif(animation), { title, tags });
  }
}

void main();
