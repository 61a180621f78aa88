const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
export const MEGABYTE = 1024 * 1024;

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
export const ACCESS_TOKEN_MS = 15 * MINUTE;
export const REFRESH_TOKEN_MS = 60 * DAY;
/** Chromium writes a new cookie to disk up to 30 s later. */
export const COOKIE_SETTLING_MS = 5 * MINUTE;

export const RATE_WINDOW_MS = MINUTE;
export const JSON_BODY_BYTES = 256 * 1024;
export const NOTEBOOKS_PER_ACCOUNT = 20_000;
export const ASSET_KEYS_PER_REQUEST = 2000;
export const ASSET_LIST_BYTES = 4 * MEGABYTE;
export const IDLE_CONNECTION_MS = 2 * MINUTE;
/** An asset is uploaded before the notebook that names it, which may follow much later. */
export const UNUSED_ASSET_MS = 7 * DAY;
export const UNFINISHED_UPLOAD_MS = DAY;
/** Lets a download open a file that has just been replaced. */
export const REPLACED_FILE_MS = MINUTE;

export const SESSION_CODE_LENGTH = 6;
/** Leaves out 0, O, 1, I and L, which are mistaken for each other. */
export const SESSION_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const SESSION_SEATS = 8;
export const OPEN_SESSIONS_PER_HOST = 10;
export const CHAT_MAX_LENGTH = 1000;
export const SESSION_MESSAGE_BYTES = 4 * MEGABYTE;
export const SESSION_LOG_BYTES = 256 * MEGABYTE;
/** What may wait to be handled for, or sent to, one connection. */
export const SESSION_BACKLOG_BYTES = 32 * MEGABYTE;
export const SESSION_MESSAGES_PER_SECOND = 200;
export const SESSION_JOIN_MS = 10 * SECOND;
export const SESSION_SILENCE_MS = 30 * SECOND;
/** How long guests may still fetch what they lack for their copy of a closed session. */
export const CLOSED_SESSION_GUEST_MS = DAY;
export const CLOSED_SESSION_HOST_MS = 7 * DAY;

/** The defaults of the limits that an operator can set. */
export const SERVER_DEFAULTS = {
  notebookMegabytes: 128,
  assetMegabytes: 512,
  accountMegabytes: 5120,
  signInsPerMinute: 20,
  wrongCodesPerMinute: 10,
  requestsPerMinute: 3000,
  sessionGraceMs: 2 * MINUTE,
  heartbeatMs: 5 * SECOND,
} as const;
