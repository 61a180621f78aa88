import type { Database } from './database';

/** A row of `search_terms` holds one term of a block of page keys, with a bit for each page. */
const PAGES_A_BLOCK = 32;
/** Terms are sorted within a segment. Indexing a page writes to one segment, and a lookup seeks once in each. */
const BLOCKS_A_SEGMENT = 8;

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
  const segment = Math.floor(block / BLOCKS_A_SEGMENT);
  await database.runAsync(
    'UPDATE search_terms SET pages = pages & ~? WHERE segment = ? AND block = ? AND pages & ?',
    [replaced, segment, block, replaced],
  );
  await database.runAsync(
    `INSERT INTO search_terms SELECT ?, value ->> 0, ?, value ->> 1 FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET pages = pages | excluded.pages`,
    [segment, block, JSON.stringify([...bits])],
  );
  await database.runAsync('DELETE FROM search_terms WHERE segment = ? AND pages = 0', [segment]);
}

/** By block, the bits of the pages that have a term in the range. */
async function pagesInRange(database: Database, range: [string, string]): Promise<Map<number, number>> {
  // One row of JSON crosses from the database's thread far faster than hundreds of rows.
  const row = await database.getFirstAsync<{ found: string }>(
    `WITH RECURSIVE segments (number) AS (
       SELECT min(segment) FROM search_terms
       UNION ALL SELECT (SELECT min(segment) FROM search_terms WHERE segment > number) FROM segments WHERE number NOT NULL
     )
     SELECT '[' || coalesce(group_concat(block || ',' || pages), '') || ']' AS found FROM search_terms
     WHERE segment IN segments AND term BETWEEN ? AND ?`,
    range,
  );
  const pairs = JSON.parse(row?.found ?? '[]') as number[];
  const bits = new Map<number, number>();
  for (let at = 0; at < pairs.length; at += 2)
    bits.set(pairs[at], (bits.get(pairs[at]) ?? 0) | pairs[at + 1]);
  return bits;
}

/** The keys of the pages that have a term in every range. There must be one. */
export async function pagesWithTerms(
  database: Database,
  ranges: readonly [string, string][],
): Promise<number[]> {
  const found = await Promise.all(ranges.map((range) => pagesInRange(database, range)));
  const keys: number[] = [];
  for (const block of found[0].keys()) {
    const pages = found.reduce((common, bits) => common & (bits.get(block) ?? 0), ~0);
    for (let bit = 0; bit < PAGES_A_BLOCK; bit++)
      if ((pages >>> bit) & 1) keys.push(block * PAGES_A_BLOCK + bit);
  }
  return keys;
}
