/** A request that neither sends nor receives anything for this long has failed. */
export const REQUEST_SILENCE_MS = 60_000;
/** An access token is renewed this long before it runs out. */
export const TOKEN_MARGIN_MS = 60_000;
