import { randomUUID } from 'node:crypto';

import type { ClientMessage, Session } from '@/engine/api/sessions';

import { countAttempt, forgiveAttempt } from '../accounts/attempts';
import type { Logins } from '../accounts/Logins';
import type { Context } from '../context';
import { Refusal } from '../Refusal';
import { defaultName, describeSession } from './lifecycle';
import { sessionOfMember, takeSeat, type Seat } from './members';

export type Join = Extract<ClientMessage, { type: 'session.join' }>;

interface Admission {
  readonly seat: Seat;
  readonly session: Session;
  readonly lastSeq: number;
  /** The `updatedAt` of this member's latest edit. */
  readonly lastEditAt: number;
}

async function sessionIdFor(
  { db, settings }: Context,
  code: string,
  userId: string,
  address: string,
): Promise<string> {
  const guessers = [`code-address:${address}`, `code-user:${userId}`];
  await countAttempt(db, guessers, settings.WRONG_CODES_PER_MINUTE);
  const session = await db.selectFrom('sessions').select('id').where('code', '=', code).executeTakeFirst();
  if (!session) throw new Refusal('not_found', 'No open session has this code.');
  await forgiveAttempt(db, guessers);
  return session.id;
}

export async function admit(
  context: Context,
  logins: Logins,
  join: Join,
  address: string,
): Promise<Admission> {
  const caller = await logins.callerOf(join.token);
  const { userId } = caller;
  let sessionId: string;
  if (join.sessionId) sessionId = (await sessionOfMember(context.db, join.sessionId, userId)).id;
  else if (join.code) sessionId = await sessionIdFor(context, join.code, userId, address);
  else throw new Refusal('invalid', 'Give a code or a sessionId.');

  const { latest } = await context.db
    .selectFrom('events')
    .select((eb) => eb.fn.max('updatedAt').as('latest'))
    .where('sessionId', '=', sessionId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const seat = {
    sessionId,
    userId,
    name: join.name?.trim() || defaultName(caller),
    connectionId: randomUUID(),
  };
  const session = await takeSeat(context, seat);
  return { seat, session: describeSession(session), lastSeq: session.seq, lastEditAt: latest ?? 0 };
}
