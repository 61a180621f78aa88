import type { Database } from './database';

/**
 * A row of `search_terms` holds one term of a block of 32 page keys, with a bit for each page. So the index is a
 * fraction of the text's size, and indexing a page writes only to one small stretch of it.
 */
const PAGES_A_BLOCK = 32;

export const blockOf = (pageKey: number): number => Math.floor(pageKey / PAGES_A_BLOCK);

/** As an unsigned number, which SQLite's 64-bit operators need. */
const bitOf = (pageKey: number): number => 2 ** (pageKey % PAGES_A_BLOCK);

/** Lists pages, all of one block, under these terms and no others. */
export async function putTerms(
  database: Database,
  termsByPage: ReadonlyMap<number, Iterable<string>>,
): Promise<void> {
  if (!termsByPage.size) return;
  const keys = [...termsByPage.keys()];
  const block = blockOf(keys[0]);
  const replaced = keys.reduce((sum, key) => sum + bitOf(key), 0);
  const bits = new Map<string, number>();
  for (const [key, terms] of termsByPage) {
    for (const term of terms) bits.set(term, (bits.get(term) ?? 0) + bitOf(key));
  }
  await database.runAsync('UPDATE search_terms SET pages = pages & ~? WHERE block = ? AND pages & ?', [
    replaced,
    block,
    replaced,
  ]);
  await database.runAsync(
    `INSERT INTO search_terms SELECT ?, value ->> 0, value ->> 1 FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET pages = pages | excluded.pages`,
    [block, JSON.stringify([...bits])],
  );
  await database.runAsync('DELETE FROM search_terms WHERE block = ? AND pages = 0', [block]);
}

async function allBlocks(database: Database): Promise<number[]> {
  const row = await database.getFirstAsync<{ blocks: string }>(
    `WITH RECURSIVE found(block) AS (
       SELECT min(block) FROM search_terms
       UNION ALL SELECT (SELECT min(block) FROM search_terms WHERE block > found.block) FROM found WHERE block NOT NULL
     ) SELECT json_group_array(block) AS blocks FROM found WHERE block NOT NULL`,
    [],
  );
  return JSON.parse(row?.blocks ?? '[]') as number[];
}

/** The keys of the pages that have a term in every range. */
export async function pagesWithTerms(
  database: Database,
  ranges: readonly [string, string][],
): Promise<number[]> {
  let hits = new Map((await allBlocks(database)).map((block) => [block, ~0]));
  for (const [first, last] of ranges) {
    // One row of JSON crosses from the database's thread far faster than hundreds of rows.
    const row = await database.getFirstAsync<{ found: string }>(
      `SELECT json_group_array(json_array(value, (
         SELECT json_group_array(pages) FROM search_terms WHERE block = value AND term BETWEEN ? AND ?
       ))) AS found FROM json_each(?)`,
      [first, last, JSON.stringify([...hits.keys()])],
    );
    const narrowed = new Map<number, number>();
    for (const [block, terms] of JSON.parse(row?.found ?? '[]') as [number, number[]][]) {
      const pages = terms.reduce((all, bits) => all | bits, 0) & (hits.get(block) ?? 0);
      if (pages) narrowed.set(block, pages);
    }
    hits = narrowed;
  }
  const keys: number[] = [];
  for (const [block, pages] of hits) {
    for (let bit = 0; bit < PAGES_A_BLOCK; bit++)
      if ((pages >>> bit) & 1) keys.push(block * PAGES_A_BLOCK + bit);
  }
  return keys;
}
