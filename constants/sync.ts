/** A request that neither sends nor receives anything for this long has failed. */
export const REQUEST_SILENCE_MS = 60_000;
/** An access token is renewed this long before it runs out. */
export const TOKEN_MARGIN_MS = 60_000;
export const SYNC_IDLE_MS = 30_000;
export const SYNC_RETRY_MS = [5_000, 30_000, 120_000] as const;
/** Compressed pages that are kept for the next upload. */
export const PACKED_PAGES_BYTES = 96 * 1024 * 1024;
