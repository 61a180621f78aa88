import { SESSION_LOG_BYTES } from '@/constants/serverLimits';

import type { Context } from '../context';
import type { Database, Row } from '../database/tables';
import { notFound, Refusal } from '../Refusal';

/** A message for a session's members, before it has its `seq`. */
interface LogEntry {
  readonly message: {
    type: string;
    id?: string;
    userId?: string;
    updatedAt?: number;
    [field: string]: unknown;
  };
  readonly recipientId?: string;
}

/** Makes the session's other writes wait for this transaction, on every instance. */
async function lockSession(trx: Database, id: string): Promise<Row<'sessions'> | undefined> {
  return trx
    .updateTable('sessions')
    .set((eb) => ({ seq: eb.ref('seq') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** Adds to a session that `lockSession` gave. An entry whose id is already in the log is left out. */
export async function append(
  trx: Database,
  session: Row<'sessions'>,
  entries: readonly LogEntry[],
): Promise<void> {
  for (const { message, recipientId } of entries) {
    const seq = session.seq + 1;
    const body = JSON.stringify({ ...message, seq });
    const { type, id: messageId, userId, updatedAt } = message;
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('events')
      .values({ sessionId: session.id, seq, type, messageId, userId, recipientId, updatedAt, body })
      .onConflict((conflict) => conflict.columns(['sessionId', 'messageId']).doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) continue;
    session.seq = seq;
    session.logBytes += Buffer.byteLength(body);
  }
  const { seq, logBytes } = session;
  await trx.updateTable('sessions').set({ seq, logBytes }).where('id', '=', session.id).execute();
}

export type LoggedEvent = Pick<Row<'events'>, 'seq' | 'type' | 'userId' | 'recipientId' | 'body'>;

export const EVENTS_PER_READ = 32;

export const eventsAfter = (db: Database, sessionId: string, seq: number): Promise<LoggedEvent[]> =>
  db
    .selectFrom('events')
    .select(['seq', 'type', 'userId', 'recipientId', 'body'])
    .where('sessionId', '=', sessionId)
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(EVENTS_PER_READ)
    .execute();

/** Changes a session under its lock, and then tells every instance. */
export async function changeSession<Result>(
  { db, bus }: Context,
  id: string,
  change: (trx: Database, session: Row<'sessions'>) => Promise<Result>,
): Promise<Result> {
  const result = await db
    .transaction()
    .execute(async (trx) => change(trx, (await lockSession(trx, id)) ?? notFound()));
  bus.announce([id]);
  return result;
}

function refusalToWrite(session: Row<'sessions'> | undefined): Refusal | undefined {
  if (session?.closedAt !== null) return new Refusal('session_closed', 'The session has ended.');
  if (session.logBytes < SESSION_LOG_BYTES) return undefined;
  return new Refusal('quota_exceeded', 'This session can hold no more. Start a new one.');
}

interface Waiting extends LogEntry {
  readonly sessionId: string;
  resolve(): void;
  reject(error: unknown): void;
}

/** Commits what members send in groups, so that one flush to disk serves every stroke that came meanwhile. */
export class LogWriter {
  private waiting: Waiting[] = [];
  private writing = false;

  constructor(private readonly context: Context) {}

  write(sessionId: string, entry: LogEntry): Promise<void> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ ...entry, sessionId, resolve, reject });
      this.schedule();
    });
  }

  private schedule(): void {
    if (this.writing || this.waiting.length === 0) return;
    this.writing = true;
    setImmediate(async () => {
      const group = this.waiting.splice(0);
      await this.commit(group).catch((error) => group.forEach(({ reject }) => reject(error)));
      this.writing = false;
      this.schedule();
    });
  }

  private async commit(group: readonly Waiting[]): Promise<void> {
    // Instances lock in one order, and so cannot deadlock.
    const ids = [...new Set(group.map(({ sessionId }) => sessionId))].sort();
    await this.context.db.transaction().execute(async (trx) => {
      for (const id of ids) {
        const entries = group.filter(({ sessionId }) => sessionId === id);
        const session = await lockSession(trx, id);
        const refusal = refusalToWrite(session);
        if (session && !refusal) await append(trx, session, entries);
        else entries.forEach(({ reject }) => reject(refusal));
      }
    });
    this.context.bus.announce(ids);
    group.forEach(({ resolve }) => resolve());
  }
}
