import type { FastifyReply } from 'fastify';

import { MEGABYTE } from '@/constants/serverLimits';
import { accountSchema, entitlementSchema, passwordCheckSchema, receiptSchema } from '@/engine/api/accounts';

import { countAttempt } from '../accounts/attempts';
import { deleteAccount } from '../accounts/deleteAccount';
import { signedOut, type Logins } from '../accounts/Logins';
import { passwordMatches } from '../accounts/passwords';
import { entitlementOf, redeem, type ReceiptVerifier } from '../accounts/receipts';
import type { Api, Context } from '../context';
import type { Row } from '../database/tables';
import { Refusal } from '../Refusal';
import { openSessionsOf } from '../sessions/lifecycle';
import { leaveSession } from '../sessions/members';
import { usedBytes } from '../storage/quota';
import { REFRESH_COOKIE } from './auth';

const sendSignedOut = (reply: FastifyReply): FastifyReply =>
  reply.clearCookie(REFRESH_COOKIE.name, { path: REFRESH_COOKIE.path }).code(204).send();

export function accountRoutes(api: Api, context: Context, logins: Logins, verifier?: ReceiptVerifier): void {
  const { db, settings } = context;
  const userOf = async (id: string): Promise<Row<'users'>> =>
    (await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst()) ?? signedOut();

  api.post('/auth/logout', { schema: { summary: 'Sign this device out' } }, async ({ caller }, reply) => {
    await logins.end(caller.loginId);
    return sendSignedOut(reply);
  });

  api.get(
    '/me',
    { schema: { summary: 'The account', response: { 200: accountSchema } } },
    async ({ caller }) => ({
      id: caller.userId,
      email: caller.email,
      usedBytes: await usedBytes(db, caller.userId),
      quotaBytes: settings.ACCOUNT_QUOTA_MB * MEGABYTE,
      ...entitlementOf((await userOf(caller.userId)).adFreeUntil),
    }),
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account and all that it stores', body: passwordCheckSchema } },
    async ({ caller: { userId, email }, body }, reply) => {
      await countAttempt(db, [`password:${email}`], settings.SIGN_INS_PER_MINUTE);
      if (!(await passwordMatches(body.password, (await userOf(userId)).passwordHash))) {
        throw new Refusal('wrong_password', 'The password is wrong.');
      }
      for (const { id } of await openSessionsOf(db, userId)) await leaveSession(context, id, userId);
      await deleteAccount(context, userId);
      return sendSignedOut(reply);
    },
  );

  api.post(
    '/receipts',
    {
      schema: {
        summary: 'Verify a store receipt',
        body: receiptSchema,
        response: { 200: entitlementSchema },
      },
    },
    ({ caller, body }) => redeem(db, verifier, caller.userId, body),
  );
}
