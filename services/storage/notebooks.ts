import { Signal } from '@/engine/events';
import type { NotebookContents } from '@/engine/file/contents';
import type { Id } from '@/engine/model/ids';
import type { Notebook } from '@/engine/model/notebook';

import { query, type Database } from './database';
import { readObjects } from './objects';
import { readPages } from './pages';

export interface StoredNotebook extends Notebook {
  readonly pageCount: number;
  /** When it went to the bin. */
  readonly deletedAt?: number;
  /** Rises with every stored change. */
  readonly revision: number;
}

/** Fires with a notebook's id once a change to it is on disk. */
export const notebookStored = new Signal<Id>();

type NotebookRow = { [Field in keyof StoredNotebook]-?: StoredNotebook[Field] | null };

async function selectNotebooks(condition: string, parameters: string[]): Promise<StoredNotebook[]> {
  const rows = await query((database) =>
    database.getAllAsync<NotebookRow>(
      `SELECT id, title, cover_color AS coverColor, paper_default AS paperDefault, page_size AS pageSize,
         source_pdf_asset_id AS sourcePdfAssetId, created_at AS createdAt, updated_at AS updatedAt,
         deleted_at AS deletedAt, revision,
         (SELECT count(*) FROM pages WHERE notebook_id = notebooks.id AND pages.deleted_at IS NULL) AS pageCount
       FROM notebooks WHERE ${condition}`,
      parameters,
    ),
  );
  return rows.map(
    (row) =>
      ({
        ...row,
        sourcePdfAssetId: row.sourcePdfAssetId ?? undefined,
        deletedAt: row.deletedAt ?? undefined,
      }) as StoredNotebook,
  );
}

/** Every notebook, those in the bin too. */
export const listNotebooks = (): Promise<StoredNotebook[]> => selectNotebooks('TRUE', []);

export const readNotebook = async (id: Id): Promise<StoredNotebook | undefined> =>
  (await selectNotebooks('id = ?', [id]))[0];

export async function readContents(id: Id): Promise<NotebookContents & { notebook: StoredNotebook }> {
  const notebook = await readNotebook(id);
  if (!notebook) throw new Error(`Notebook ${id} is not on this device`);
  return { notebook, pages: await readPages(id), objectsOf: (pageId) => readObjects(id, pageId) };
}

export async function putNotebook(database: Database, notebook: Notebook): Promise<void> {
  const { id, title, coverColor, paperDefault, pageSize, sourcePdfAssetId, createdAt, updatedAt } = notebook;
  await database.runAsync(
    `INSERT INTO notebooks (id, title, cover_color, paper_default, page_size, source_pdf_asset_id, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, cover_color = excluded.cover_color,
       paper_default = excluded.paper_default, page_size = excluded.page_size,
       source_pdf_asset_id = excluded.source_pdf_asset_id, created_at = excluded.created_at,
       updated_at = excluded.updated_at, revision = revision + 1`,
    [id, title, coverColor, paperDefault, pageSize, sourcePdfAssetId ?? null, createdAt, updatedAt],
  );
}

export async function relabelNotebook(
  id: Id,
  { title, coverColor }: Pick<Notebook, 'title' | 'coverColor'>,
): Promise<void> {
  await query((database) =>
    database.runAsync(
      'UPDATE notebooks SET title = ?, cover_color = ?, updated_at = ?, revision = revision + 1 WHERE id = ?',
      [title, coverColor, Date.now(), id],
    ),
  );
  notebookStored.emit(id);
}
