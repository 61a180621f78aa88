import type { NotebookContents } from '@/engine/file/contents';
import { withNewIds } from '@/engine/file/withNewIds';
import { fittedTitle } from '@/engine/library/newNotebook';
import type { Id } from '@/engine/model/ids';
import { fetchSyncedFile } from '@/modules/files';
import { signedRequest } from '@/services/api/signedRequest';
import { i18n } from '@/services/i18n';
import { storeNotebook } from '@/services/storage/storeNotebook';

export const assetFolder = (sessionId: Id): string => `/sessions/${sessionId}/assets`;

/** The notebook as it was when the session started. Its assets and fonts are stored on the way. */
export async function fetchSnapshot(sessionId: Id): Promise<NotebookContents> {
  const url = `/sessions/${sessionId}/snapshot`;
  const { data } = await signedRequest<ArrayBuffer>({ url, responseType: 'arraybuffer' });
  return fetchSyncedFile(new Uint8Array(data), { folder: assetFolder(sessionId) });
}

/** Makes a notebook of its own, so that restoring destroys nothing. */
export async function restoreSnapshot(sessionId: Id): Promise<void> {
  const { notebook, ...rest } = withNewIds(await fetchSnapshot(sessionId));
  const title = fittedTitle(notebook.title, (text) => i18n.t('session.snapshotTitle', { title: text }));
  await storeNotebook({ ...rest, notebook: { ...notebook, title, updatedAt: Date.now() } });
}
