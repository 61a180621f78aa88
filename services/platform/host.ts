import { getRandomValues } from 'expo-crypto';

import type { Host } from './types';

export const host: Host = {
  prepare() {
    // Hermes has no Web Crypto, which the uuid package draws on.
    globalThis.crypto ??= { getRandomValues } as Crypto;
  },
  claimStorage: async () => {},
  keepStorage: async () => true,
  guardExit() {},
};
