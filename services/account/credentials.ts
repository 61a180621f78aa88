import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { Credentials } from './types';

const KEY = 'refresh-token';
// A token that a backup brought to a second phone would sign both out.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentials: Credentials = {
  defaultAddress: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  refreshIn: 'body',
  readRefreshToken: async () => (await getItemAsync(KEY, OPTIONS)) ?? undefined,
  keepRefreshToken: (token) => (token ? setItemAsync(KEY, token, OPTIONS) : deleteItemAsync(KEY, OPTIONS)),
};
