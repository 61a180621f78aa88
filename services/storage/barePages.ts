import type { NotebookDocument } from '@/engine/document/NotebookDocument';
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

/** The pages of an open notebook that may hold objects. */
export async function pagesWorthReading(document: NotebookDocument): Promise<Set<Id>> {
  const pageIds = document.pages.get().map(({ id }) => id);
  // A page with unsaved edits is in memory. Those are listed first, in case it is saved and let go meanwhile.
  const inMemory = pageIds.filter((id) => document.content(id));
  // What is all in memory can be rescued from a database that has failed.
  if (inMemory.length === pageIds.length) return new Set(inMemory);
  const rows = await query((database) =>
    database.getAllAsync<{ id: Id }>(
      'SELECT id FROM pages WHERE notebook_id = ? AND EXISTS (SELECT 1 FROM objects WHERE page_key = pages.key)',
      [document.notebook.get().id],
    ),
  );
  return new Set([...inMemory, ...rows.map(({ id }) => id)]);
}
