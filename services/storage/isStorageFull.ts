/** As a browser, SQLite, Android and iOS say it. On the web, expo-sqlite words a failed statement in its own way. */
const FULL = /QuotaExceededError|disk is full|Error finalizing statement|No space left|enough space/;

export const isStorageFull = (error: unknown): boolean => FULL.test(String(error));
