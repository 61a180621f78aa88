import type { Credentials } from './types';

/** The refresh token is an HttpOnly cookie, which only the browser sees. */
export const credentials: Credentials = {
  defaultAddress: location.origin,
  refreshIn: 'cookie',
  readRefreshToken: async () => undefined,
  keepRefreshToken: async () => {},
};
