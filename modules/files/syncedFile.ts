import { concatBytes } from '@noble/hashes/utils.js';
import { LRUCache } from 'lru-cache';

import { PACKED_PAGES_BYTES } from '@/constants/sync';
import { idSchema } from '@/engine/api/fields';
import type { NotebookContents } from '@/engine/file/contents';
import { FileRefusal } from '@/engine/file/FileRefusal';
import { readNotebookFile } from '@/engine/file/readNotebookFile';
import type { Pace } from '@/engine/file/slices';
import { writeNotebookFile, type PackedPage } from '@/engine/file/writeNotebookFile';
import type { Asset } from '@/engine/model/asset';
import type { Id } from '@/engine/model/ids';
import { downloadAsset } from '@/services/api/assets';
import { readContents, type StoredNotebook } from '@/services/storage/notebooks';
import { readPageStamps, readReferences } from '@/services/storage/syncRecords';

import { adoptAttachments, attachmentsOf } from './attachments';

const packedPages = new LRUCache<string, PackedPage>({
  maxSize: PACKED_PAGES_BYTES,
  sizeCalculation: ({ entry }) => entry?.chunks.reduce((sum, { length }) => sum + length, 1) ?? 1,
});

/** The stored notebook as a file that names its assets and does not hold them. Unchanged pages are not packed again. */
export async function buildSyncedFile(
  id: Id,
  pace?: Pace,
): Promise<{ bytes: Uint8Array; assets: readonly Asset[]; notebook: StoredNotebook }> {
  const contents = await readContents(id);
  const { notebook, pages } = contents;
  const pageIds = pages.map((page) => page.id);
  // A file must name every asset of its pages, so one that was edited meanwhile is built again.
  for (;;) {
    const stamps = await readPageStamps(id);
    const attachments = await attachmentsOf(notebook, await readReferences(id, pageIds));
    const chunks = await writeNotebookFile(contents, async () => attachments, {
      pace,
      async reuse(pageId, pack) {
        const stamp = stamps.get(pageId) ?? pageId;
        const packed = packedPages.get(stamp) ?? (await pack());
        packedPages.set(stamp, packed);
        return packed;
      },
    });
    const after = await readPageStamps(id);
    if (pageIds.some((pageId) => !after.has(pageId))) return buildSyncedFile(id, pace);
    if (pageIds.every((pageId) => after.get(pageId) === stamps.get(pageId))) {
      return { bytes: concatBytes(...chunks), assets: attachments.assets, notebook };
    }
  }
}

function checkIds(records: readonly { id: Id }[]): void {
  const odd = records.find(({ id }) => idSchema.safeParse(id).data !== id);
  if (odd) throw new FileRefusal('damaged', `${odd.id} is not a UUID`);
}

/** Reads such a file with its own ids, and downloads and stores its assets and fonts. */
export async function fetchSyncedFile(
  bytes: Uint8Array,
  { pace, onProgress, ...options }: Parameters<typeof downloadAsset>[1] & { pace?: Pace } = {},
): Promise<NotebookContents> {
  const file = await readNotebookFile(bytes);
  checkIds([file.notebook, ...file.pages]);
  const total = file.assets.reduce((sum, asset) => sum + (asset.bytes ?? 0), 0);
  let received = 0;
  const contents = await adoptAttachments(file, async (asset) => {
    await pace?.();
    const stored = await downloadAsset(
      { ...asset, hash: asset.remoteKey ?? '' },
      { ...options, onProgress: (done) => onProgress?.(received + done, total) },
    );
    received += stored.bytes;
    return stored;
  });
  return {
    ...contents,
    async objectsOf(pageId) {
      await pace?.();
      const objects = await contents.objectsOf(pageId);
      checkIds(objects);
      return objects;
    },
  };
}
