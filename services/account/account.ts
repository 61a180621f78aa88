import AsyncStorage from '@react-native-async-storage/async-storage';

import { Watched } from '@/engine/events';
import type { Id } from '@/engine/model/ids';

import { credentials } from './credentials';

export interface Account {
  readonly id: Id;
  readonly email: string;
}

const KEY = 'account';

/** Who is signed in. It stays while the server is out of reach. */
export const account = new Watched<Account | undefined>(undefined);

/** Empty on a phone until one is set. It changes only while signed out, so no token reaches another server. */
export const serverAddress = new Watched(credentials.defaultAddress);

export async function restoreAccount(): Promise<void> {
  const saved = JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') as { address?: string; user?: Account };
  serverAddress.set(saved.address ?? credentials.defaultAddress);
  account.set(saved.user);
}

export function setAccount(user: Account | undefined): Promise<void> {
  account.set(user);
  return AsyncStorage.setItem(KEY, JSON.stringify({ address: serverAddress.get(), user }));
}

export async function setServerAddress(address: string): Promise<void> {
  if (account.get()) throw new Error('Sign out before changing the server');
  serverAddress.set(address);
  await setAccount(undefined);
}
