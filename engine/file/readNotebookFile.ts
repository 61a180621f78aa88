import { generateNKeysBetween } from 'fractional-indexing';

import type { Font } from '../model/font';
import type { Id } from '../model/ids';
import { objectFromJson } from '../objects/json';
import type { CanvasObject } from '../objects/registry';
import { Archive, inEntry } from './Archive';
import type { NotebookContents } from './contents';
import { FileRefusal } from './FileRefusal';
import {
  assetsSchema,
  fontsSchema,
  manifestSchema,
  notebookSchema,
  objectListSchema,
  objectsEntry,
  pagesSchema,
  SCHEMA_VERSION,
  type FileAsset,
} from './schemas';

/** Its ids are the file's own. Reading objects or bytes can still refuse the file. */
export interface NotebookFile extends NotebookContents {
  readonly assets: readonly FileAsset[];
  readonly fonts: readonly Font[];
  assetBytes(id: Id): Promise<Uint8Array>;
}

async function readObjects(archive: Archive, pageId: Id): Promise<CanvasObject[]> {
  const name = objectsEntry(pageId);
  if (!archive.has(name)) return [];
  const list = await archive.json(name, objectListSchema);
  return inEntry(name, () => list.map((json) => ({ ...objectFromJson(json), pageId })));
}

/** Throws a `FileRefusal` for anything that is not a whole notebook of this major version. */
export async function readNotebookFile(bytes: Uint8Array): Promise<NotebookFile> {
  const archive = await Archive.open(bytes);
  const { schemaVersion } = await archive.json('manifest.json', manifestSchema);
  if (parseInt(schemaVersion, 10) !== SCHEMA_VERSION.major) throw new FileRefusal('newerVersion');

  const notebook = await archive.json('notebook.json', notebookSchema);
  const listed = (await archive.json('pages.json', pagesSchema)).sort((a, b) => a.index - b.index);
  if (new Set(listed.map(({ id }) => id)).size < listed.length) {
    throw new FileRefusal('damaged', 'pages.json: two pages have one id');
  }
  const lost = listed.find(({ id, hasObjects }) => hasObjects && !archive.has(objectsEntry(id)));
  if (lost) throw new FileRefusal('damaged', `${objectsEntry(lost.id)}: missing`);
  const orders = generateNKeysBetween(null, null, listed.length);
  return {
    notebook,
    pages: listed.map(({ index, hasObjects, ...page }, at) => ({
      ...page,
      order: orders[at],
      updatedAt: page.updatedAt ?? notebook.updatedAt,
    })),
    assets: archive.has('assets.json') ? await archive.json('assets.json', assetsSchema) : [],
    fonts: archive.has('fonts.json') ? await archive.json('fonts.json', fontsSchema) : [],
    objectsOf: (pageId) => readObjects(archive, pageId),
    assetBytes: (id) => archive.bytes(`assets/${id}`),
  };
}
