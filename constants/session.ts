export const SESSION_PING_MS = 5000;
/** A connection that stays silent for this many pings counts as dropped. */
export const SESSION_MISSED_PINGS = 4;
export const SESSION_RETRY_MS = 2000;
/** How soon a session's progress is noted on the device, for the next start of the app. */
export const SESSION_CHECKPOINT_MS = 400;
/** A larger edit goes as several messages, each of about this many characters. */
export const SESSION_EDIT_CHARACTERS = 256 * 1024;
