/** What differs between a phone and a browser in signing in. */
export interface Credentials {
  readonly defaultAddress: string;
  readonly refreshIn: 'body' | 'cookie';
  readRefreshToken(): Promise<string | undefined>;
  /** Without a token, forgets the one that is kept. */
  keepRefreshToken(token?: string): Promise<void>;
}
