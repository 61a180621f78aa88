import type { Id } from '@/engine/model/ids';
import { byPageOrder, type Page } from '@/engine/model/page';

import { query, runForRows, type Database } from './database';
import type { PageKeys } from './objects';

export const pageFromBody = (body: string): Page => JSON.parse(body) as Page;

/** In order, without those in the bin. */
export async function readPages(notebookId: Id): Promise<Page[]> {
  const rows = await query((database) =>
    database.getAllAsync<{ body: string }>(
      'SELECT body FROM pages WHERE notebook_id = ? AND deleted_at IS NULL',
      [notebookId],
    ),
  );
  return rows.map(({ body }) => pageFromBody(body)).sort(byPageOrder);
}

/** Stores the pages, taking them out of the bin if they are there. */
export const putPages = (database: Database, notebookId: Id, pages: readonly Page[]): Promise<void> =>
  runForRows(
    database,
    pages.map((page) => [notebookId, page.id, JSON.stringify(page)]),
    (values) =>
      `INSERT INTO pages (notebook_id, id, body) ${values}
       ON CONFLICT (notebook_id, id) DO UPDATE SET body = excluded.body, deleted_at = NULL`,
  );

/** Raises the pages' revisions, which tell sync and search what changed, and gives their row keys. */
export async function touchPages(
  database: Database,
  notebookId: Id,
  pageIds: readonly Id[],
): Promise<PageKeys> {
  const rows = await database.getAllAsync<{ id: Id; key: number }>(
    `UPDATE pages SET revision = revision + 1
     WHERE notebook_id = ? AND id IN (SELECT value FROM json_each(?)) RETURNING id, key`,
    [notebookId, JSON.stringify(pageIds)],
  );
  return new Map(rows.map(({ id, key }) => [id, key]));
}
