import { randomInt, randomUUID } from 'node:crypto';

import {
  CLOSED_SESSION_HOST_MS,
  OPEN_SESSIONS_PER_HOST,
  SESSION_CODE_ALPHABET,
  SESSION_CODE_LENGTH,
} from '@/constants/serverLimits';
import type { Session } from '@/engine/api/sessions';

import type { Caller } from '../accounts/Logins';
import type { Context } from '../context';
import { chunksOf } from '../database/chunks';
import type { Database, Row } from '../database/tables';
import { Refusal } from '../Refusal';
import { releaseFiles, type Upload } from '../storage/FileStore';
import { assetKeysIn } from '../storage/notebookFile';
import { checkQuota, lockAccount } from '../storage/quota';
import { append } from './log';

const newCode = (): string =>
  Array.from(
    { length: SESSION_CODE_LENGTH },
    () => SESSION_CODE_ALPHABET[randomInt(SESSION_CODE_ALPHABET.length)],
  ).join('');

/** Members see this much of each other's address, unless they give a name. */
export const defaultName = ({ email }: Caller): string => email.split('@')[0];

export const describeSession = (row: Row<'sessions'>): Session => ({
  id: row.id,
  code: row.code,
  hostUserId: row.hostId,
  notebookSnapshotId: row.file,
  status: row.closedAt === null ? 'open' : 'closed',
  createdAt: new Date(row.createdAt).toISOString(),
});

/** Opens assets to a session's members. A key reaches only the account of the member who shares it. */
export async function shareAssets(
  db: Database,
  sessionId: string,
  userId: string,
  keys: readonly string[],
): Promise<void> {
  for (const chunk of chunksOf(keys)) {
    await db
      .insertInto('sessionAssets')
      .values(chunk.map((key) => ({ sessionId, userId, key })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export const openSessionsOf = (db: Database, hostId: string): Promise<{ id: string }[]> =>
  db.selectFrom('sessions').select('id').where('hostId', '=', hostId).where('closedAt', 'is', null).execute();

export async function startSession(
  { db, settings }: Context,
  host: Caller,
  snapshot: Upload,
): Promise<Session> {
  const { userId } = host;
  const assetKeys = await assetKeysIn(snapshot.path);
  return db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    await checkQuota(trx, settings, userId, snapshot.bytes);
    if ((await openSessionsOf(trx, userId)).length >= OPEN_SESSIONS_PER_HOST) {
      throw new Refusal(
        'rate_limited',
        `An account hosts at most ${OPEN_SESSIONS_PER_HOST} sessions at a time.`,
      );
    }
    const { file, bytes } = snapshot;
    const createdAt = Date.now();
    let session: Row<'sessions'> | undefined;
    while (!session) {
      session = await trx
        .insertInto('sessions')
        .values({
          id: randomUUID(),
          code: newCode(),
          hostId: userId,
          file,
          bytes,
          seq: 0,
          logBytes: 0,
          createdAt,
        })
        .onConflict((conflict) => conflict.column('code').doNothing())
        .returningAll()
        .executeTakeFirst();
    }
    await trx
      .insertInto('members')
      .values({ sessionId: session.id, userId, name: defaultName(host), seated: 1, seenAt: createdAt })
      .execute();
    await shareAssets(trx, session.id, userId, assetKeys);
    await snapshot.keep(trx);
    return describeSession(session);
  });
}

export async function closeSession(trx: Database, session: Row<'sessions'>): Promise<void> {
  if (session.closedAt !== null) return;
  await append(trx, session, [{ message: { type: 'session.closed' } }]);
  await trx
    .updateTable('sessions')
    .set({ code: null, closedAt: Date.now() })
    .where('id', '=', session.id)
    .execute();
}

export const sweepSessions = (db: Database, now: number): Promise<void> =>
  db.transaction().execute(async (trx) => {
    const old = trx.deleteFrom('sessions').where('closedAt', '<', now - CLOSED_SESSION_HOST_MS);
    await releaseFiles(trx, await old.returning('file').execute());
  });
