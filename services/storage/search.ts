import { QUERY_MAX_LENGTH } from '@/constants/search';
import type { Id } from '@/engine/model/ids';
import { findWords, snippetOf, type SnippetPart } from '@/engine/search/matches';
import { wordsOf } from '@/engine/search/searchable';
import { termRanges } from '@/engine/search/terms';

import { query, type Database } from './database';
import { notebookStored } from './notebooks';
import { pagesWithTerms } from './searchTerms';

interface ListedNotebook {
  readonly notebookId: Id;
  readonly title: string;
  readonly coverColor: string;
}

export interface SearchResult extends ListedNotebook {
  /** Without one, it is the title that matches. */
  readonly page?: { readonly id: Id; readonly number: number };
  readonly snippet: readonly SnippetPart[];
}

export interface SearchAnswer {
  readonly results: readonly SearchResult[];
  readonly hasMore: boolean;
}

interface PageHit {
  readonly key: number;
  readonly notebook: ListedNotebook;
  readonly number: number;
}

const listedNotebooks = (database: Database): Promise<ListedNotebook[]> =>
  database.getAllAsync<ListedNotebook>(
    `SELECT id AS notebookId, title, cover_color AS coverColor FROM notebooks
     WHERE deleted_at IS NULL ORDER BY updated_at DESC, id`,
    [],
  );

/** Each notebook's page keys in order. Reading them is most of a search's work, and they seldom change between keys. */
const pageOrders = new Map<Id, number[]>();
notebookStored.subscribe((id) => pageOrders.delete(id));

async function readPageOrders(database: Database, notebookIds: readonly Id[]): Promise<void> {
  if (!notebookIds.length) return;
  const rows = await database.getAllAsync<{ id: Id; keys: string }>(
    `SELECT value AS id, (SELECT json_group_array(key) FROM (
       SELECT key FROM pages WHERE notebook_id = value AND deleted_at IS NULL ORDER BY body ->> 'order', pages.id
     )) AS keys FROM json_each(?)`,
    [JSON.stringify(notebookIds)],
  );
  for (const { id, keys } of rows) pageOrders.set(id, JSON.parse(keys) as number[]);
}

/** Those of `keys` that are pages of these notebooks and not in the bin, in order. */
async function placed(
  database: Database,
  notebooks: readonly ListedNotebook[],
  keys: readonly number[],
): Promise<PageHit[]> {
  if (!keys.length) return [];
  await readPageOrders(
    database,
    notebooks.map(({ notebookId }) => notebookId).filter((id) => !pageOrders.has(id)),
  );
  const wanted = new Set(keys);
  const hits: PageHit[] = [];
  for (const notebook of notebooks) {
    pageOrders.get(notebook.notebookId)?.forEach((key, index) => {
      if (wanted.has(key)) hits.push({ key, notebook, number: index + 1 });
    });
  }
  return hits;
}

/** The index gives a few pages too many for long words and unspaced text, so each is checked against its text. */
async function confirmed(
  database: Database,
  hits: readonly PageHit[],
  words: readonly string[],
): Promise<SearchResult[]> {
  const rows = await database.getAllAsync<{ at: number; id: Id; text: string }>(
    `SELECT hit.key AS at, pages.id, trim(typed || ' ' || coalesce(pdf, '')) AS text FROM json_each(?) AS hit
     JOIN search_texts ON page_key = hit.value JOIN pages ON pages.key = page_key ORDER BY at`,
    [JSON.stringify(hits.map(({ key }) => key))],
  );
  return rows.flatMap(({ at, id, text }) => {
    const { ranges, hasAll } = findWords(text, words);
    const { notebook, number } = hits[at];
    return hasAll ? { ...notebook, page: { id, number }, snippet: snippetOf(text, ranges) } : [];
  });
}

/** Titles that match, then pages: the latest edited notebook first, and its pages in order. */
export async function searchLibrary(text: string, limit: number): Promise<SearchAnswer> {
  const words = wordsOf(text.slice(0, QUERY_MAX_LENGTH));
  if (!words.length) return { results: [], hasMore: false };
  return query(async (database) => {
    // Asked for together, since the ways to the database's thread and back take longer than the lookups.
    const [notebooks, keys] = await Promise.all([
      listedNotebooks(database),
      pagesWithTerms(database, termRanges(words)),
    ]);
    const results: SearchResult[] = notebooks.flatMap((notebook) => {
      const { ranges, hasAll } = findWords(notebook.title, words);
      return hasAll ? { ...notebook, snippet: snippetOf(notebook.title, ranges) } : [];
    });
    const hits = await placed(database, notebooks, keys);
    while (hits.length && results.length <= limit) {
      results.push(...(await confirmed(database, hits.splice(0, limit + 1), words)));
    }
    return { results: results.slice(0, limit), hasMore: results.length > limit };
  });
}

export interface UnsearchablePdf {
  readonly title: string;
  /** Its text could not be read, as against there being none. */
  readonly isUnread: boolean;
}

/** The notebooks whose PDF has been through the index and gave no text. */
export async function unsearchablePdfs(): Promise<UnsearchablePdf[]> {
  const rows = await query((database) =>
    database.getAllAsync<{ title: string; isUnread: number }>(
      `SELECT title, count(has_pdf_text) < count(*) AS isUnread
       FROM notebooks JOIN pages ON notebook_id = notebooks.id LEFT JOIN search_pages ON page_key = key
       WHERE source_pdf_asset_id NOT NULL AND notebooks.deleted_at IS NULL AND pages.deleted_at IS NULL
         AND body ->> 'pdfPageNo' NOT NULL
       GROUP BY notebooks.id HAVING count(page_key) = count(*) AND total(has_pdf_text) = 0 ORDER BY title`,
      [],
    ),
  );
  return rows.map(({ title, isUnread }) => ({ title, isUnread: isUnread === 1 }));
}
