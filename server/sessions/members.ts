import { CLOSED_SESSION_GUEST_MS, SESSION_SEATS } from '@/constants/serverLimits';
import type { Participant } from '@/engine/api/sessions';

import type { Context } from '../context';
import type { Database, Row } from '../database/tables';
import { notFound, Refusal } from '../Refusal';
import { closeSession } from './lifecycle';
import { append, changeSession } from './log';

/** A member on one connection. */
export interface Seat {
  readonly sessionId: string;
  readonly userId: string;
  readonly name: string;
  readonly connectionId: string;
}

/** The session, if this user may read it. */
export async function sessionOfMember(db: Database, id: string, userId: string): Promise<Row<'sessions'>> {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.sessionId', 'sessions.id')
    .selectAll('sessions')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .where((eb) =>
      eb('hostId', '=', userId)
        .or('closedAt', 'is', null)
        .or('closedAt', '>', Date.now() - CLOSED_SESSION_GUEST_MS),
    )
    .executeTakeFirst();
  return session ?? notFound();
}

async function participantsOf(trx: Database, session: Row<'sessions'>): Promise<Participant[]> {
  const members = await trx
    .selectFrom('members')
    .selectAll()
    .where('sessionId', '=', session.id)
    .where('seated', '=', 1)
    .orderBy('name')
    .execute();
  return members.map(({ userId, name, connectionId }) => ({
    userId,
    name,
    isHost: userId === session.hostId,
    online: connectionId !== null,
  }));
}

async function logPresence(trx: Database, session: Row<'sessions'>): Promise<void> {
  if (session.closedAt !== null) return;
  await append(trx, session, [
    { message: { type: 'presence', participants: await participantsOf(trx, session) } },
  ]);
}

/** A closed session seats nobody, and only lets its members read the rest of the log. */
export const takeSeat = (context: Context, seat: Seat): Promise<Row<'sessions'>> =>
  changeSession(context, seat.sessionId, async (trx, session) => {
    if (session.closedAt !== null) return sessionOfMember(trx, session.id, seat.userId);
    const others = (await participantsOf(trx, session)).filter(({ userId }) => userId !== seat.userId);
    if (others.length >= SESSION_SEATS) {
      throw new Refusal('session_full', `A session has room for ${SESSION_SEATS} people.`);
    }
    const member = { ...seat, seated: 1, seenAt: Date.now() };
    await trx
      .insertInto('members')
      .values(member)
      .onConflict((conflict) => conflict.columns(['sessionId', 'userId']).doUpdateSet(member))
      .execute();
    await logPresence(trx, session);
    return session;
  });

export const markDropped = (context: Context, { sessionId, connectionId }: Seat): Promise<void> =>
  changeSession(context, sessionId, async (trx, session) => {
    const dropped = await trx
      .updateTable('members')
      .set({ connectionId: null, seenAt: Date.now() })
      .where('sessionId', '=', sessionId)
      .where('connectionId', '=', connectionId)
      .returning('userId')
      .executeTakeFirst();
    if (dropped) await logPresence(trx, session);
  });

export const leaveSession = (
  context: Context,
  sessionId: string,
  userId: string,
): Promise<{ wasHost: boolean }> =>
  changeSession(context, sessionId, async (trx, session) => {
    if (userId === session.hostId) {
      await closeSession(trx, session);
      return { wasHost: true };
    }
    await trx.deleteFrom('members').where('sessionId', '=', sessionId).where('userId', '=', userId).execute();
    await logPresence(trx, session);
    return { wasHost: false };
  });

/** Frees the seats of those who stayed away too long, and closes the sessions of such hosts. */
export async function expireSeats(context: Context): Promise<void> {
  const deadline = Date.now() - context.settings.SESSION_GRACE_MS;
  const overdue = await context.db
    .selectFrom('members')
    .select('sessionId')
    .distinct()
    .where('seated', '=', 1)
    .where('seenAt', '<', deadline)
    .execute();
  for (const { sessionId } of overdue) {
    await changeSession(context, sessionId, async (trx, session) => {
      const gone = await trx
        .updateTable('members')
        .set({ seated: 0, connectionId: null })
        .where('sessionId', '=', sessionId)
        .where('seated', '=', 1)
        .where('seenAt', '<', deadline)
        .returning('userId')
        .execute();
      if (gone.some(({ userId }) => userId === session.hostId)) await closeSession(trx, session);
      else if (gone.length > 0) await logPresence(trx, session);
    });
  }
}
