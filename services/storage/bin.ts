import { subDays } from 'date-fns/subDays';

import { BIN_DAYS } from '@/constants/limits';
import type { Id } from '@/engine/model/ids';
import type { Page } from '@/engine/model/page';

import { query, transaction } from './database';
import { notebookStored } from './notebooks';
import { pageFromBody } from './pages';

export interface BinnedPage {
  readonly notebookId: Id;
  readonly page: Page;
  readonly deletedAt: number;
}

/** Whatever went to the bin before this time is due to be removed. */
export const binCutoff = (): number => subDays(Date.now(), BIN_DAYS).getTime();

export async function setNotebookBinned(id: Id, binned: boolean): Promise<void> {
  await query((database) =>
    database.runAsync('UPDATE notebooks SET deleted_at = ?, revision = revision + 1 WHERE id = ?', [
      binned ? Date.now() : null,
      id,
    ]),
  );
  notebookStored.emit(id);
}

export async function listBinnedPages(): Promise<BinnedPage[]> {
  const rows = await query((database) =>
    database.getAllAsync<{ notebookId: Id; body: string; deletedAt: number }>(
      'SELECT notebook_id AS notebookId, body, deleted_at AS deletedAt FROM pages WHERE deleted_at > ?',
      [binCutoff()],
    ),
  );
  return rows.map(({ body, ...row }) => ({ ...row, page: pageFromBody(body) }));
}

export async function purgeNotebook(id: Id): Promise<void> {
  await transaction(async (database) => {
    await database.runAsync('DELETE FROM pages WHERE notebook_id = ?', [id]);
    await database.runAsync('DELETE FROM notebooks WHERE id = ?', [id]);
    await database.runAsync('UPDATE sync_records SET purged = 1 WHERE notebook_id = ?', [id]);
  });
  notebookStored.emit(id);
}

export async function purgePage(notebookId: Id, pageId: Id): Promise<void> {
  await query((database) =>
    database.runAsync('DELETE FROM pages WHERE notebook_id = ? AND id = ? AND deleted_at IS NOT NULL', [
      notebookId,
      pageId,
    ]),
  );
  notebookStored.emit(notebookId);
}
