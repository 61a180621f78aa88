import JSZip, { type JSZipObject } from 'jszip';

import type { Asset } from '../model/asset';
import type { Font } from '../model/font';
import type { Id } from '../model/ids';
import { objectToJson } from '../objects/json';
import { byStackOrder } from '../objects/operations';
import type { NotebookContents } from './contents';
import { objectsEntry, SCHEMA_VERSION } from './schemas';
import { drain } from './zipStream';

export interface Attachments {
  readonly assets: readonly Asset[];
  readonly fonts: readonly Font[];
  /** Without it, the file names its assets by `remoteKey` and does not hold them. */
  assetBytes?(id: Id): Promise<Uint8Array>;
}

/** One page's compressed objects. An empty page has no entry. */
export interface PackedPage {
  readonly entry?: JSZipObject;
  readonly bytes: number;
}

interface Economies {
  /** Awaited between pieces of work. */
  pace?(): Promise<void>;
  /** May give an earlier result of `pack` for a page that has not changed. */
  reuse?(pageId: Id, pack: () => Promise<PackedPage>): Promise<PackedPage>;
}

const DEFLATED = { compression: 'DEFLATE', compressionOptions: { level: 3 }, createFolders: false } as const;

const isoTime = (time: number): string => new Date(time).toISOString();

async function generate(zip: JSZip, pace?: Economies['pace']): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  await drain(
    zip.generateInternalStream({ type: 'uint8array', compression: 'DEFLATE' }),
    (chunk) => chunks.push(chunk),
    pace,
  );
  return chunks;
}

/** JSZip holds every entry until the end, so each page is compressed by itself first, and then only copied. */
async function compressedEntry(name: string, json: unknown): Promise<PackedPage> {
  const alone = await new JSZip()
    .file(name, JSON.stringify(json), DEFLATED)
    .generateAsync({ type: 'uint8array' });
  await new Promise((resolve) => setTimeout(resolve));
  return { entry: (await JSZip.loadAsync(alone)).files[name], bytes: alone.length };
}

/** `attachments` is asked for once every page has been read, when it is known what they use. */
export async function writeNotebookFile(
  { notebook, pages, objectsOf }: NotebookContents,
  attachments: () => Promise<Attachments>,
  { pace, reuse = (_, pack) => pack() }: Economies = {},
): Promise<Uint8Array[]> {
  const zip = new JSZip();
  const addJson = (name: string, json: unknown): JSZip => zip.file(name, JSON.stringify(json), DEFLATED);
  const { id, title, coverColor, paperDefault, pageSize, sourcePdfAssetId, createdAt, updatedAt } = notebook;

  addJson('manifest.json', { schemaVersion: `${SCHEMA_VERSION.major}.${SCHEMA_VERSION.minor}` });
  addJson('notebook.json', {
    ...{ id, title, coverColor, paperDefault, pageSize, sourcePdfAssetId },
    createdAt: isoTime(createdAt),
    updatedAt: isoTime(updatedAt),
  });
  for (const page of pages) {
    const name = objectsEntry(page.id);
    const { entry } = await reuse(page.id, async () => {
      await pace?.();
      const objects = [...(await objectsOf(page.id))].sort(byStackOrder);
      return objects.length ? compressedEntry(name, objects.map(objectToJson)) : { bytes: 0 };
    });
    if (entry) zip.files[name] = entry;
  }
  addJson(
    'pages.json',
    pages.map(({ order: _, ...page }, index) => ({
      ...page,
      notebookId: id,
      index,
      hasObjects: objectsEntry(page.id) in zip.files,
      updatedAt: isoTime(page.updatedAt),
    })),
  );

  const { assets, fonts, assetBytes } = await attachments();
  if (fonts.length)
    addJson(
      'fonts.json',
      fonts.map(({ id, family, assetId, faceIndex }) => ({ id, family, assetId, faceIndex })),
    );
  if (assets.length)
    addJson(
      'assets.json',
      assets.map(({ hash, ...asset }) => ({ ...asset, remoteKey: hash })),
    );
  if (assetBytes) {
    for (const asset of assets) {
      zip.file(`assets/${asset.id}`, await assetBytes(asset.id), {
        compression: 'STORE',
        createFolders: false,
      });
    }
  }
  await pace?.();
  return generate(zip, pace);
}
