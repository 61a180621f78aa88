import { tokensSchema } from '@/engine/api/accounts';
import { ApiFailure } from '@/engine/api/ApiFailure';

import { request } from '../api/request';
import { signedRequest } from '../api/signedRequest';
import { credentials } from './credentials';
import { beginSignIn, endSignIn } from './tokens';

const GOODBYE_MS = 3000;

export async function signIn(route: 'login' | 'register', email: string, password: string): Promise<void> {
  const data = { email, password, refreshIn: credentials.refreshIn };
  const tokens = tokensSchema.safeParse(
    (await request({ method: 'POST', url: `/auth/${route}`, data })).data,
  );
  if (!tokens.success) throw new ApiFailure('unreachable');
  await beginSignIn(email, tokens.data);
}

/** Signs out even where the server cannot be told. */
export async function signOut(): Promise<void> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), GOODBYE_MS);
  await signedRequest({ method: 'POST', url: '/auth/logout', data: {}, signal: patience.signal }).catch(
    () => {},
  );
  clearTimeout(timer);
  await endSignIn();
}

export async function deleteAccount(password: string): Promise<void> {
  await signedRequest({ method: 'DELETE', url: '/me', data: { password } });
  await endSignIn();
}
