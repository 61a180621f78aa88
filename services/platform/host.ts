import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getRandomValues } from 'expo-crypto';

import type { Host } from './types';

export const host: Host = {
  prepare() {
    // Hermes has no Web Crypto, which the uuid package draws on.
    globalThis.crypto ??= { getRandomValues } as Crypto;
    // Expo's decoder knows only UTF-8, and fonts hold their names in UTF-16 and Mac Roman.
    Object.assign(globalThis, { TextDecoder });
  },
  keepOffline() {},
  declareLanguage() {},
  showOnHover() {},
  claimStorage: async () => {},
  keepStorage: async () => true,
  guardExit() {},
};
