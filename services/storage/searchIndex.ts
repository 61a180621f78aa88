import type { Id } from '@/engine/model/ids';

import { query, runForRows, transaction } from './database';
import { putTerms } from './searchTerms';

/** A page whose entry in the index is missing or older than the page. */
export interface StalePage {
  readonly key: number;
  readonly revision: number;
  readonly pdfAssetId: Id | null;
  readonly pdfPageNo: number | null;
}

export interface PageTexts {
  readonly typed: string;
  /** `null` without a PDF page, or until its text could be read. */
  readonly pdf: string | null;
}

export interface IndexEntry {
  readonly page: StalePage;
  /** Left out if the texts are as the index has them. */
  readonly changed?: PageTexts & { readonly terms: Iterable<string> };
}

/** In the order of their keys. A page whose PDF text could not be read stays among them. */
export const stalePages = (notebookId: Id): Promise<StalePage[]> =>
  query((database) =>
    database.getAllAsync<StalePage>(
      `SELECT key, pages.revision, source_pdf_asset_id AS pdfAssetId, body ->> 'pdfPageNo' AS pdfPageNo
       FROM notebooks JOIN pages ON notebook_id = notebooks.id LEFT JOIN search_pages ON page_key = key
       WHERE notebooks.id = ? AND notebooks.deleted_at IS NULL AND pages.deleted_at IS NULL
         AND (search_pages.revision IS NOT pages.revision
           OR (has_pdf_text IS NULL AND pdfAssetId NOT NULL AND pdfPageNo NOT NULL))
       ORDER BY key`,
      [notebookId],
    ),
  );

export async function indexedTexts(keys: readonly number[]): Promise<Map<number, PageTexts>> {
  const rows = await query((database) =>
    database.getAllAsync<PageTexts & { key: number }>(
      'SELECT page_key AS key, typed, pdf FROM search_texts WHERE page_key IN (SELECT value FROM json_each(?))',
      [JSON.stringify(keys)],
    ),
  );
  return new Map(rows.map((row) => [row.key, row]));
}

/** The pages must be of one block. */
export const storeEntries = (entries: readonly IndexEntry[]): Promise<void> =>
  transaction(async (database) => {
    const changes = entries.flatMap(({ page, changed }) => (changed ? { key: page.key, ...changed } : []));
    await runForRows(
      database,
      entries.map(({ page, changed }) => [
        page.key,
        page.revision,
        typeof changed?.pdf === 'string' ? Number(/\S/.test(changed.pdf)) : null,
      ]),
      (values) => `INSERT INTO search_pages ${values} ON CONFLICT DO UPDATE
        SET revision = excluded.revision, has_pdf_text = coalesce(excluded.has_pdf_text, has_pdf_text)`,
    );
    await runForRows(
      database,
      changes.map(({ key, typed, pdf }) => [key, typed, pdf]),
      (values) => `INSERT OR REPLACE INTO search_texts ${values}`,
    );
    await putTerms(database, new Map(changes.map(({ key, terms }) => [key, terms])));
  });

/** The keys of indexed pages that have been removed for good, in order. */
export async function orphanedKeys(): Promise<number[]> {
  const rows = await query((database) =>
    database.getAllAsync<{ key: number }>(
      'SELECT page_key AS key FROM search_pages WHERE page_key NOT IN (SELECT key FROM pages) ORDER BY page_key',
      [],
    ),
  );
  return rows.map(({ key }) => key);
}

/** The pages must be of one block. */
export const dropEntries = (keys: readonly number[]): Promise<void> =>
  transaction(async (database) => {
    await database.runAsync('DELETE FROM search_pages WHERE page_key IN (SELECT value FROM json_each(?))', [
      JSON.stringify(keys),
    ]);
    await putTerms(database, new Map(keys.map((key) => [key, []])));
  });
