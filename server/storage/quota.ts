import { sql } from 'kysely';

import { MEGABYTE } from '@/constants/serverLimits';

import { signedOut } from '../accounts/Logins';
import type { Database } from '../database/tables';
import { Refusal } from '../Refusal';
import type { Settings } from '../settings';

/** Makes the account's other writes wait for this transaction, on every instance. */
export async function lockAccount(trx: Database, userId: string): Promise<void> {
  const user = await trx
    .updateTable('users')
    .set((eb) => ({ adFreeUntil: eb.ref('adFreeUntil') }))
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!user) signedOut();
}

export async function usedBytes(db: Database, userId: string): Promise<number> {
  const { rows } = await sql<{ used: number }>`
    select coalesce(sum(bytes), 0) as used from (
      select bytes from notebooks where user_id = ${userId}
      union all select bytes from assets where user_id = ${userId}
      union all select bytes from sessions where host_id = ${userId}
    ) as owned`.execute(db);
  return rows[0].used;
}

/** A write that adds nothing always passes, so that a full account can still shrink. */
export async function checkQuota(
  trx: Database,
  settings: Settings,
  userId: string,
  addedBytes: number,
): Promise<void> {
  if (addedBytes > 0 && (await usedBytes(trx, userId)) + addedBytes > settings.ACCOUNT_QUOTA_MB * MEGABYTE) {
    throw new Refusal(
      'quota_exceeded',
      `This account has used its ${settings.ACCOUNT_QUOTA_MB} MB of storage.`,
    );
  }
}
