import type { NotebookContents } from '@/engine/file/contents';
import type { Id } from '@/engine/model/ids';

import { query, transaction } from './database';
import { notebookStored, putNotebook } from './notebooks';
import { putPages } from './pages';

// A PDF can bring thousands of pages with nothing on them, which are not worth a query each.

/** Stores a new notebook that has no objects, writing each page once where `storeNotebook` stages and moves it. */
export async function storeBareNotebook({
  notebook,
  pages,
}: Omit<NotebookContents, 'objectsOf'>): Promise<void> {
  await transaction(async (database) => {
    await putPages(database, notebook.id, pages);
    await putNotebook(database, notebook);
  });
  notebookStored.emit(notebook.id);
}

export async function pagesWithObjects(notebookId: Id): Promise<Id[]> {
  const rows = await query((database) =>
    database.getAllAsync<{ id: Id }>(
      'SELECT id FROM pages WHERE notebook_id = ? AND EXISTS (SELECT 1 FROM objects WHERE page_key = pages.key)',
      [notebookId],
    ),
  );
  return rows.map(({ id }) => id);
}
