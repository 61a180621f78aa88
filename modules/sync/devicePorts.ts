import { deviceName, modelName, osName } from 'expo-device';

import { ApiFailure } from '@/engine/api/ApiFailure';
import { remoteLibrarySchema, remoteNotebookSchema, type Write } from '@/engine/api/sync';
import type { NotebookContents } from '@/engine/file/contents';
import { FileRefusal } from '@/engine/file/FileRefusal';
import { NOTEBOOK_FILE } from '@/engine/file/schemas';
import { withNewIds } from '@/engine/file/withNewIds';
import { fittedTitle } from '@/engine/library/newNotebook';
import type { Id } from '@/engine/model/ids';
import type { Progress, SyncPorts } from '@/engine/sync/ports';
import { buildSyncedFile, fetchSyncedFile } from '@/modules/files';
import { closeIfIdle, isInUse, saveAll } from '@/modules/notebook';
import { uploadMissingAssets } from '@/services/api/assets';
import { signedRequest } from '@/services/api/signedRequest';
import { i18n } from '@/services/i18n';
import { readContents } from '@/services/storage/notebooks';
import { storeNotebook } from '@/services/storage/storeNotebook';
import {
  listSyncEntries,
  removeSynced,
  storeDownload,
  writeSyncRecord,
} from '@/services/storage/syncRecords';

import { penLifted } from './penState';

export const THIS_DEVICE = (deviceName ?? modelName ?? osName ?? '').slice(0, 100);

/** Reports a transfer as the part of a file's progress between two shares. */
const between =
  (progress: Progress, from: number, to: number) =>
  (done: number, total?: number): void =>
    progress(from + (to - from) * (total ? Math.min(1, done / total) : 0));

const unchangedSince =
  (id: Id, expected: number | undefined) =>
  (revision: number | undefined): boolean =>
    revision === expected && closeIfIdle(id);

/** `signal` aborts when the account signs out, so that nothing of it is sent in another's name. */
export const devicePorts = (accountId: Id, signal: AbortSignal): SyncPorts<NotebookContents> => ({
  async listLocal() {
    await penLifted();
    await saveAll();
    return signal.aborted ? [] : listSyncEntries(accountId);
  },
  isOpen: isInUse,
  writeRecord: writeSyncRecord,
  replace: ({ id, version, binned }, copy, revision) =>
    storeDownload(copy, { accountId, version, binned }, unchangedSince(id, revision)),
  remove: (id, revision) => removeSynced(id, unchangedSince(id, revision)),
  async keepConflictCopy(id, copy) {
    const { notebook, ...rest } = withNewIds(copy ?? (await readContents(id)));
    const title = fittedTitle(notebook.title, (text) => i18n.t('sync.copyTitle', { title: text }));
    await storeNotebook({ ...rest, notebook: { ...notebook, title } });
  },

  async listRemote() {
    await penLifted();
    return remoteLibrarySchema.parse((await signedRequest({ url: '/notebooks', signal })).data).notebooks;
  },
  async upload(id, version, writeId, progress) {
    progress(0);
    const { bytes, assets, notebook } = await buildSyncedFile(id, penLifted);
    await uploadMissingAssets(assets, { signal, onProgress: between(progress, 0, 0.5) });
    await penLifted();
    const params: Write = {
      writeId,
      device: THIS_DEVICE,
      title: notebook.title.replaceAll('\0', ''),
      editedAt: new Date(notebook.updatedAt).toISOString(),
      binned: notebook.deletedAt ? 'true' : 'false',
    };
    const reply = await signedRequest({
      method: 'PUT',
      url: `/notebooks/${id}`,
      headers: { 'Content-Type': NOTEBOOK_FILE.mime, 'If-Match': version },
      params,
      data: bytes,
      signal,
      onProgress: between(progress, 0.5, 1),
    });
    return remoteNotebookSchema.parse(reply.data);
  },
  async download({ id, version }, progress) {
    progress(0);
    const { data, headers } = await signedRequest<ArrayBuffer>({
      url: `/notebooks/${id}`,
      responseType: 'arraybuffer',
      signal,
      onProgress: between(progress, 0, 0.5),
    });
    if (!String(headers.etag).includes(version)) throw new ApiFailure('conflict');
    await penLifted();
    const onProgress = between(progress, 0.5, 1);
    const contents = await fetchSyncedFile(new Uint8Array(data), { signal, onProgress, pace: penLifted });
    if (contents.notebook.id !== id) throw new FileRefusal('damaged', 'notebook.json: another notebook');
    return contents;
  },
  async purge({ id, version }) {
    const call = { method: 'DELETE', url: `/notebooks/${id}`, headers: { 'If-Match': version }, signal };
    return remoteNotebookSchema.parse((await signedRequest(call)).data);
  },
});
