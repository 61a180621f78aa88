import type { NotebookContents } from '@/engine/file/contents';
import type { Id } from '@/engine/model/ids';
import type { ReferenceType } from '@/engine/objects/kind';
import type { LocalEntry, SyncRecord } from '@/engine/sync/ports';

import { query, transaction, type Database } from './database';
import { listNotebooks, notebookStored, putNotebook } from './notebooks';
import { storeNotebook } from './storeNotebook';

/** Runs in the transaction that would replace or remove a notebook, and says whether it may. */
type MayChange = (revision: number | undefined) => boolean;

class ChangedMeanwhile extends Error {}

const revisionOf = async (database: Database, id: Id): Promise<number | undefined> =>
  (await database.getFirstAsync<{ revision: number }>('SELECT revision FROM notebooks WHERE id = ?', [id]))
    ?.revision;

/** Every notebook and record. A notebook with no record becomes this account's, so that no other uploads it unasked. */
export async function listSyncEntries(accountId: Id): Promise<LocalEntry[]> {
  const notebooks = await listNotebooks();
  const rows = await query(async (database) => {
    await database.runAsync(
      `INSERT INTO sync_records (notebook_id, body)
       SELECT id, ? FROM notebooks WHERE id NOT IN (SELECT notebook_id FROM sync_records)`,
      [JSON.stringify({ accountId })],
    );
    return database.getAllAsync<{ id: Id; body: string; purged: number }>(
      'SELECT notebook_id AS id, body, purged FROM sync_records',
    );
  });
  const byId = new Map(notebooks.map((notebook) => [notebook.id, notebook]));
  return rows.map(({ id, body, purged }) => ({
    id,
    notebook: byId.get(id),
    record: JSON.parse(body) as SyncRecord,
    purged: !!purged,
  }));
}

export async function writeSyncRecord(id: Id, record?: SyncRecord): Promise<void> {
  await query((database) =>
    record
      ? database.runAsync('UPDATE sync_records SET body = ? WHERE notebook_id = ?', [
          JSON.stringify(record),
          id,
        ])
      : database.runAsync('DELETE FROM sync_records WHERE notebook_id = ?', [id]),
  );
}

export async function storeDownload(
  contents: NotebookContents,
  { binned, ...record }: SyncRecord & { readonly binned: boolean },
  mayChange: MayChange,
): Promise<boolean> {
  const { id } = contents.notebook;
  try {
    await storeNotebook(contents, async (database) => {
      if (!mayChange(await revisionOf(database, id))) throw new ChangedMeanwhile();
      await putNotebook(database, contents.notebook);
      await database.runAsync(
        'UPDATE notebooks SET deleted_at = iif(?, coalesce(deleted_at, ?), NULL) WHERE id = ?',
        [Number(binned), Date.now(), id],
      );
      // storeNotebook raises the revision once more.
      const revision = ((await revisionOf(database, id)) ?? 0) + 1;
      await database.runAsync('INSERT OR REPLACE INTO sync_records VALUES (?, ?, 0)', [
        id,
        JSON.stringify({ ...record, revision }),
      ]);
    });
    return true;
  } catch (error) {
    if (error instanceof ChangedMeanwhile) return false;
    throw error;
  }
}

/** Follows a purge that another device confirmed. */
export async function removeSynced(id: Id, mayChange: MayChange): Promise<boolean> {
  const removed = await transaction(async (database) => {
    if (!mayChange(await revisionOf(database, id))) return false;
    await database.runAsync('DELETE FROM pages WHERE notebook_id = ?', [id]);
    await database.runAsync('DELETE FROM notebooks WHERE id = ?', [id]);
    await database.runAsync('DELETE FROM sync_records WHERE notebook_id = ?', [id]);
    return true;
  });
  if (removed) notebookStored.emit(id);
  return removed;
}

/** For each page, a text that changes whenever its objects do. Row keys are never used twice. */
export async function readPageStamps(notebookId: Id): Promise<Map<Id, string>> {
  const rows = await query((database) =>
    database.getAllAsync<{ id: Id; stamp: string }>(
      "SELECT id, key || ':' || revision AS stamp FROM pages WHERE notebook_id = ?",
      [notebookId],
    ),
  );
  return new Map(rows.map(({ id, stamp }) => [id, stamp]));
}

/** What the objects of these pages refer to. */
export const readReferences = (
  notebookId: Id,
  pageIds: readonly Id[],
): Promise<{ type: ReferenceType; id: Id }[]> =>
  query((database) =>
    database.getAllAsync(
      `SELECT DISTINCT type, target_id AS id FROM object_references WHERE page_key IN
         (SELECT key FROM pages WHERE notebook_id = ? AND id IN (SELECT value FROM json_each(?)))`,
      [notebookId, JSON.stringify(pageIds)],
    ),
  );
