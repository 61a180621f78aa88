import type { Kysely, Selectable } from 'kysely';

/** Times are milliseconds since 1970, and flags are 0 or 1, in both databases. */
export interface Tables {
  secrets: { name: string; value: string };
  users: { id: string; email: string; passwordHash: string; adFreeUntil: number | null };
  /** One signed-in device. `retryHash` covers the previous token and the attempt that replaced it. */
  logins: { id: string; userId: string; tokenHash: string; retryHash: string | null; expiresAt: number };
  purchases: { id: string; userId: string };
  attempts: { key: string; count: number; resetAt: number };
  /** A tombstone has no file. */
  notebooks: {
    userId: string;
    id: string;
    version: string;
    writeId: string | null;
    device: string;
    editedAt: number;
    title: string;
    binned: number;
    file: string | null;
    bytes: number;
  };
  notebookAssets: { userId: string; notebookId: string; key: string };
  assets: { userId: string; key: string; file: string; bytes: number; wantedAt: number };
  /** Files that no row owns: unfinished uploads and replaced versions. */
  looseFiles: { file: string; removeAt: number };
  sessions: {
    id: string;
    code: string | null;
    hostId: string;
    file: string;
    bytes: number;
    seq: number;
    logBytes: number;
    createdAt: number;
    closedAt: number | null;
  };
  /** A member who stays away loses the seat, and may come back if one is free. */
  members: {
    sessionId: string;
    userId: string;
    name: string;
    seated: number;
    connectionId: string | null;
    seenAt: number;
  };
  sessionAssets: { sessionId: string; key: string; userId: string };
  events: {
    sessionId: string;
    seq: number;
    type: string;
    messageId: string | null;
    userId: string | null;
    recipientId: string | null;
    updatedAt: number | null;
    body: string;
  };
}

export type Database = Kysely<Tables>;
export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
