import type { NotebookContents } from '@/engine/file/contents';
import { newId, type Id } from '@/engine/model/ids';
import type { Page } from '@/engine/model/page';
import type { CanvasObject } from '@/engine/objects/registry';

import { query, transaction, type Database } from './database';
import { notebookStored, putNotebook } from './notebooks';
import { putObjects } from './objects';
import { putPages, touchPages } from './pages';

const ROWS_A_TRANSACTION = 2000;

async function stagePages(stagingId: Id, contents: NotebookContents): Promise<void> {
  let pages: Page[] = [];
  let objects: CanvasObject[] = [];
  for (const page of contents.pages) {
    pages.push(page);
    objects = objects.concat(await contents.objectsOf(page.id));
    if (pages.length + objects.length < ROWS_A_TRANSACTION && page !== contents.pages.at(-1)) continue;
    await transaction(async (database) => {
      await putPages(database, stagingId, pages);
      const keys = await touchPages(
        database,
        stagingId,
        pages.map(({ id }) => id),
      );
      await putObjects(database, keys, objects);
    });
    pages = [];
    objects = [];
  }
}

/**
 * Stores a whole notebook, in place of any with its id. Its pages are written out of sight in small transactions,
 * so that saving goes on meanwhile, and appear in one last transaction. `alongside` runs first in that one, and
 * may throw to call it all off.
 */
export async function storeNotebook(
  contents: NotebookContents,
  alongside?: (database: Database) => Promise<void>,
): Promise<void> {
  const { id } = contents.notebook;
  const stagingId = newId();
  try {
    await stagePages(stagingId, contents);
    await transaction(async (database) => {
      await alongside?.(database);
      await database.runAsync(
        `DELETE FROM pages WHERE notebook_id = ?
         AND (deleted_at IS NULL OR id IN (SELECT id FROM pages WHERE notebook_id = ?))`,
        [id, stagingId],
      );
      await database.runAsync('UPDATE pages SET notebook_id = ? WHERE notebook_id = ?', [id, stagingId]);
      await putNotebook(database, contents.notebook);
    });
  } catch (error) {
    await query((database) => database.runAsync('DELETE FROM pages WHERE notebook_id = ?', [stagingId]));
    throw error;
  }
  notebookStored.emit(id);
}
