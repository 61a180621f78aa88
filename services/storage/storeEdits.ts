import type { Origin, Revision } from '@/engine/document/change';
import { subjectOf } from '@/engine/document/change';
import type { Id } from '@/engine/model/ids';
import type { Page } from '@/engine/model/page';
import type { CanvasObject } from '@/engine/objects/registry';

import { transaction } from './database';
import { notebookStored } from './notebooks';
import { deleteObjects, putObjects } from './objects';
import { putPages, touchPages } from './pages';

export interface PageRevision extends Revision<Page> {
  readonly origin: Origin;
}

/** Writes the latest state of each page and object in one transaction. */
export async function storeEdits(
  notebookId: Id,
  pages: readonly PageRevision[],
  objects: readonly Revision<CanvasObject>[],
): Promise<void> {
  const now = Date.now();
  const touched = [
    ...pages.map((page) => subjectOf(page).id),
    ...objects.map((object) => subjectOf(object).pageId),
  ];
  await transaction(async (database) => {
    await putPages(database, notebookId, pages.map(subjectOf));
    const keys = await touchPages(database, notebookId, [...new Set(touched)]);
    // An edit to a page that was deleted for good must not keep all the others from being saved.
    const kept = objects.filter((object) => keys.has(subjectOf(object).pageId));
    await deleteObjects(database, keys, kept.filter(({ after }) => !after).map(subjectOf));
    await putObjects(
      database,
      keys,
      kept.flatMap(({ after }) => after ?? []),
    );
    for (const { before, after, origin } of pages) {
      if (after || !before) continue;
      // Undoing "add page" must not litter the bin: an empty page is dated as long gone, and swept at start-up.
      await database.runAsync(
        `UPDATE pages SET deleted_at = iif(? AND NOT EXISTS (SELECT 1 FROM objects WHERE page_key = key), 0, ?)
         WHERE notebook_id = ? AND id = ?`,
        [Number(origin === 'undo'), now, notebookId, before.id],
      );
    }
    await database.runAsync('UPDATE notebooks SET updated_at = ?, revision = revision + 1 WHERE id = ?', [
      now,
      notebookId,
    ]);
  });
  notebookStored.emit(notebookId);
}
