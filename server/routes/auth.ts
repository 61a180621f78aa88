import { randomUUID } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { REFRESH_TOKEN_MS } from '@/constants/serverLimits';
import {
  loginSchema,
  refreshSchema,
  registrationSchema,
  tokensSchema,
  type Tokens,
} from '@/engine/api/accounts';

import { countAttempt, forgiveAttempt } from '../accounts/attempts';
import { signedOut, type Logins } from '../accounts/Logins';
import { hashPassword, passwordMatches } from '../accounts/passwords';
import type { Api, Context } from '../context';
import { Refusal } from '../Refusal';

export const REFRESH_COOKIE = { name: 'refresh_token', path: '/auth' };

export function authRoutes(api: Api, { db, settings }: Context, logins: Logins): void {
  const response = { 200: tokensSchema };

  function handOver(reply: FastifyReply, tokens: Required<Tokens>, refreshIn: 'body' | 'cookie'): Tokens {
    if (refreshIn === 'body') return tokens;
    const secure = reply.request.protocol === 'https';
    reply.setCookie(REFRESH_COOKIE.name, tokens.refreshToken, {
      path: REFRESH_COOKIE.path,
      httpOnly: true,
      secure,
      sameSite: secure && settings.ALLOWED_ORIGINS.length > 0 ? 'none' : 'strict',
      maxAge: REFRESH_TOKEN_MS / 1000,
    });
    return { accessToken: tokens.accessToken };
  }

  api.post(
    '/auth/register',
    { schema: { summary: 'Create an account and sign in', body: registrationSchema, response } },
    async ({ body: { email, password, refreshIn }, ip }, reply) => {
      await countAttempt(db, [`register:${ip}`], settings.SIGN_INS_PER_MINUTE);
      const user = await db
        .insertInto('users')
        .values({ id: randomUUID(), email, passwordHash: await hashPassword(password) })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!user) throw new Refusal('email_taken', 'This email address already has an account.');
      return handOver(reply, await logins.begin(user.id), refreshIn);
    },
  );

  api.post(
    '/auth/login',
    { schema: { summary: 'Sign in', body: loginSchema, response } },
    async ({ body: { email, password, refreshIn }, ip }, reply) => {
      const guessers = [`login-address:${ip}`, `password:${email}`];
      await countAttempt(db, guessers, settings.SIGN_INS_PER_MINUTE);
      const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
      if (!(await passwordMatches(password, user?.passwordHash)) || !user) {
        throw new Refusal('unauthorized', 'The email address or the password is wrong.');
      }
      await forgiveAttempt(db, guessers);
      return handOver(reply, await logins.begin(user.id), refreshIn);
    },
  );

  api.post(
    '/auth/refresh',
    { schema: { summary: 'Trade a refresh token for new tokens', body: refreshSchema, response } },
    async ({ body, cookies }, reply) => {
      const { refreshToken, attemptId } = body;
      if (refreshToken) return handOver(reply, await logins.rotate(refreshToken, attemptId), 'body');
      return handOver(reply, await logins.renewCookie(cookies[REFRESH_COOKIE.name] ?? signedOut()), 'cookie');
    },
  );
}
