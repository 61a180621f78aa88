import { RATE_WINDOW_MS } from '@/constants/serverLimits';

import type { Database } from '../database/tables';
import { Refusal } from '../Refusal';

/** Counts a guess at a password or a code. Counts lie in the database, so that all instances share them. */
export async function countAttempt(db: Database, keys: readonly string[], perMinute: number): Promise<void> {
  const now = Date.now();
  for (const key of keys) {
    await db.deleteFrom('attempts').where('key', '=', key).where('resetAt', '<=', now).execute();
    const { count } = await db
      .insertInto('attempts')
      .values({ key, count: 1, resetAt: now + RATE_WINDOW_MS })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count > perMinute)
      throw new Refusal('rate_limited', 'Too many attempts. Wait a minute and try again.');
  }
}

/** Takes back an attempt that proved right, so that a class behind one address is not locked out. */
export async function forgiveAttempt(db: Database, keys: readonly string[]): Promise<void> {
  for (const key of keys) {
    await db
      .updateTable('attempts')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where('key', '=', key)
      .execute();
  }
}
