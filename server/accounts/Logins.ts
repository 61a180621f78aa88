import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { JWT } from '@fastify/jwt';

import { ACCESS_TOKEN_MS, COOKIE_SETTLING_MS, REFRESH_TOKEN_MS } from '@/constants/serverLimits';
import type { Tokens } from '@/engine/api/accounts';
import { idSchema } from '@/engine/api/fields';

import type { Database } from '../database/tables';
import { Refusal } from '../Refusal';

export interface Caller {
  readonly userId: string;
  readonly email: string;
  readonly loginId: string;
}

const digest = (text: string): string => createHash('sha256').update(text).digest('hex');
const newSecret = (): string => randomBytes(32).toString('base64url');

export function signedOut(): never {
  throw new Refusal('unauthorized', 'Sign in to continue.');
}

const loginIdOf = (refreshToken: string): string =>
  idSchema.safeParse(refreshToken.split('.')[0]).data ?? signedOut();

/** The key that signs access tokens, made by whichever instance starts first. */
export async function signingSecret(db: Database): Promise<string> {
  const name = 'access-tokens';
  await db
    .insertInto('secrets')
    .values({ name, value: newSecret() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow())
    .value;
}

/** Signed-in devices. A refresh token is `<login id>.<secret>`, and works once. */
export class Logins {
  constructor(
    private readonly db: Database,
    private readonly jwt: JWT,
  ) {}

  async begin(userId: string): Promise<Required<Tokens>> {
    const id = randomUUID();
    const refreshToken = `${id}.${newSecret()}`;
    await this.db
      .insertInto('logins')
      .values({ id, userId, tokenHash: digest(refreshToken), expiresAt: Date.now() + REFRESH_TOKEN_MS })
      .execute();
    return { accessToken: this.accessToken(userId, id), refreshToken };
  }

  async rotate(token: string, attemptId: string = randomUUID()): Promise<Required<Tokens>> {
    const id = loginIdOf(token);
    const refreshToken = `${id}.${newSecret()}`;
    const retryHash = digest(`${token} ${attemptId}`);
    const login = await this.db
      .updateTable('logins')
      .set({ tokenHash: digest(refreshToken), retryHash, expiresAt: Date.now() + REFRESH_TOKEN_MS })
      .where('id', '=', id)
      .where('expiresAt', '>', Date.now())
      .where((eb) => eb('tokenHash', '=', digest(token)).or('retryHash', '=', retryHash))
      .returning('userId')
      .executeTakeFirst();
    if (login) return { accessToken: this.accessToken(login.userId, id), refreshToken };
    // A token that comes a second time has been copied, and either holder may be the thief.
    await this.end(id);
    return signedOut();
  }

  /**
   * A browser writes cookies to disk late, so after a crash it sends an older one. A cookie is therefore not replaced
   * until it has surely been written, and until then the one before it counts as a repeated attempt.
   */
  async renewCookie(token: string): Promise<Required<Tokens>> {
    const id = loginIdOf(token);
    const settling = await this.db
      .selectFrom('logins')
      .select('userId')
      .where('id', '=', id)
      .where('tokenHash', '=', digest(token))
      .where('expiresAt', '>', Date.now() + REFRESH_TOKEN_MS - COOKIE_SETTLING_MS)
      .executeTakeFirst();
    if (!settling) return this.rotate(token, 'cookie');
    return { accessToken: this.accessToken(settling.userId, id), refreshToken: token };
  }

  async end(loginId: string): Promise<void> {
    await this.db.deleteFrom('logins').where('id', '=', loginId).execute();
  }

  /** Looks the login up too, so that signing out or deleting the account takes effect at once. */
  async callerOf(accessToken: string): Promise<Caller> {
    const caller = await this.db
      .selectFrom('logins')
      .innerJoin('users', 'users.id', 'logins.userId')
      .select(['userId', 'email', 'logins.id as loginId'])
      .where('logins.id', '=', this.loginIdIn(accessToken))
      .executeTakeFirst();
    return caller ?? signedOut();
  }

  private loginIdIn(accessToken: string): string {
    try {
      return this.jwt.verify<{ sid: string }>(accessToken).sid;
    } catch {
      return signedOut();
    }
  }

  private accessToken(userId: string, loginId: string): string {
    return this.jwt.sign({ sub: userId, sid: loginId }, { expiresIn: `${ACCESS_TOKEN_MS}ms` });
  }
}
