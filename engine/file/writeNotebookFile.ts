import type { Asset } from '../model/asset';
import type { Font } from '../model/font';
import type { Id } from '../model/ids';
import { objectToJson } from '../objects/json';
import { byStackOrder } from '../objects/operations';
import type { NotebookContents } from './contents';
import { objectsEntry, SCHEMA_VERSION } from './schemas';
import { paceByTurns, type Pace } from './slices';
import { pack, ZipWriter, type PackedEntry } from './ZipWriter';

export interface Attachments {
  readonly assets: readonly Asset[];
  readonly fonts: readonly Font[];
  /** Without it, the file names its assets by `remoteKey` and does not hold them. */
  assetBytes?(id: Id): Promise<Uint8Array>;
}

/** One page's compressed objects. An empty page has no entry. */
export interface PackedPage {
  readonly entry?: PackedEntry;
}

interface Economies {
  readonly pace?: Pace;
  /** May give an earlier result of `pack` for a page that has not changed. */
  reuse?(pageId: Id, pack: () => Promise<PackedPage>): Promise<PackedPage>;
}

const isoTime = (time: number): string => new Date(time).toISOString();

/** `attachments` is asked for once every page has been read, when it is known what they use. */
export async function writeNotebookFile(
  { notebook, pages, objectsOf }: NotebookContents,
  attachments: () => Promise<Attachments>,
  { pace, reuse = (_, packPage) => packPage() }: Economies = {},
): Promise<Uint8Array[]> {
  const zip = new ZipWriter();
  const turn = paceByTurns(pace);
  const packJson = (json: unknown): Promise<PackedEntry> =>
    pack(new TextEncoder().encode(JSON.stringify(json)), 'deflated', turn);
  const addJson = async (name: string, json: unknown): Promise<void> => zip.add(name, await packJson(json));
  const { id, title, coverColor, paperDefault, pageSize, sourcePdfAssetId, createdAt, updatedAt } = notebook;

  await addJson('manifest.json', { schemaVersion: `${SCHEMA_VERSION.major}.${SCHEMA_VERSION.minor}` });
  await addJson('notebook.json', {
    ...{ id, title, coverColor, paperDefault, pageSize, sourcePdfAssetId },
    createdAt: isoTime(createdAt),
    updatedAt: isoTime(updatedAt),
  });
  const withObjects = new Set<Id>();
  for (const page of pages) {
    await turn();
    const { entry } = await reuse(page.id, async () => {
      await pace?.();
      const objects = [...(await objectsOf(page.id))].sort(byStackOrder);
      return objects.length ? { entry: await packJson(objects.map(objectToJson)) } : {};
    });
    if (!entry) continue;
    zip.add(objectsEntry(page.id), entry);
    withObjects.add(page.id);
  }
  await addJson(
    'pages.json',
    pages.map(({ order: _, ...page }, index) => ({
      ...page,
      notebookId: id,
      index,
      hasObjects: withObjects.has(page.id),
      updatedAt: isoTime(page.updatedAt),
    })),
  );

  const { assets, fonts, assetBytes } = await attachments();
  if (fonts.length)
    await addJson(
      'fonts.json',
      fonts.map(({ id, family, assetId, faceIndex }) => ({ id, family, assetId, faceIndex })),
    );
  if (assets.length)
    await addJson(
      'assets.json',
      assets.map(({ hash, ...asset }) => ({ ...asset, remoteKey: hash })),
    );
  if (assetBytes)
    for (const asset of assets)
      zip.add(`assets/${asset.id}`, await pack(await assetBytes(asset.id), 'stored', turn));
  return zip.finish();
}
