export const QUERY_MAX_LENGTH = 200;
/** How many results are read at first, and with each "Show more". */
export const RESULTS_A_BATCH = 30;
/** In characters: how much of the text shows before a match, and in all. */
export const SNIPPET = { before: 30, length: 160 } as const;
/** No more matches than this are marked on one page. */
export const MARKS_MAX = 500;
/** Indexing waits this long after an edit is stored or the pen lifts. */
export const INDEX_AFTER_MS = 1500;
/** Of the typed text on a page, and again of its PDF text, only this many characters are indexed. */
export const PAGE_TEXT_MAX_LENGTH = 200_000;
export const MATCH_MARK = { color: '#F59E0B', opacity: 0.35 } as const;
