import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import pLimit from 'p-limit';

import { TOKEN_MARGIN_MS } from '@/constants/sync';
import { tokensSchema, type Tokens } from '@/engine/api/accounts';
import { ApiFailure, failureCodeOf } from '@/engine/api/ApiFailure';
import { Signal } from '@/engine/events';
import { newId } from '@/engine/model/ids';

import { request } from '../api/request';
import { account, setAccount } from './account';
import { credentials } from './credentials';

const ATTEMPT_KEY = 'refresh-attempt';

/** The server no longer accepts this device's sign-in. */
export const signInExpired = new Signal();

// A refresh token works once, so everything that changes the tokens takes its turn.
const inTurn = pLimit(1);
let access: { readonly token: string; readonly renewAt: number } | undefined;

/** Gives the id of the user whose tokens they are. */
async function keep({ accessToken, refreshToken }: Tokens): Promise<string> {
  const { sub, exp, iat } = jwtDecode<{ sub: string; exp: number; iat: number }>(accessToken);
  await credentials.keepRefreshToken(refreshToken);
  await AsyncStorage.removeItem(ATTEMPT_KEY);
  // Only the lifetime is used, since this device's clock may be wrong.
  access = { token: accessToken, renewAt: Date.now() + (exp - iat) * 1000 - TOKEN_MARGIN_MS };
  return sub;
}

async function forget(): Promise<void> {
  access = undefined;
  await setAccount(undefined);
  await credentials.keepRefreshToken(undefined);
}

async function refresh(): Promise<void> {
  const attemptId = (await AsyncStorage.getItem(ATTEMPT_KEY)) ?? newId();
  await AsyncStorage.setItem(ATTEMPT_KEY, attemptId);
  const data = { attemptId, refreshToken: await credentials.readRefreshToken() };
  try {
    const reply = await request({ method: 'POST', url: '/auth/refresh', data });
    // A browser shares its cookie with every app that uses this server.
    if ((await keep(tokensSchema.parse(reply.data))) !== account.get()?.id)
      throw new ApiFailure('unauthorized');
  } catch (error) {
    if (failureCodeOf(error) === 'unauthorized') {
      await forget();
      signInExpired.emit();
    }
    throw error;
  }
}

/** A token that the server should accept, other than the one that it has just `refused`. */
export const accessToken = (refused?: string): Promise<string> =>
  inTurn(async () => {
    if (account.get() && (!access || access.token === refused || Date.now() >= access.renewAt))
      await refresh();
    if (!access) throw new ApiFailure('unauthorized');
    return access.token;
  });

export const beginSignIn = (email: string, tokens: Tokens): Promise<void> =>
  inTurn(async () => setAccount({ id: await keep(tokens), email }));

export const endSignIn = (): Promise<void> => inTurn(forget);
