import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import JSZip from 'jszip';

export const PASSWORD = 'correct horse';

/** Starts the server as a process of its own, on a free port. */
export async function spawnServer(
  settings: Record<string, string>,
): Promise<{ url: string; child: ChildProcess; stop(signal?: NodeJS.Signals): Promise<unknown[]> }> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      PORT: '0',
      SIGN_INS_PER_MINUTE: '1000',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(greeting))?.[0];
  if (!url) throw new Error('The server did not start.');
  child.stdout.pipe(process.stderr);
  return {
    url,
    child,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Sends bytes as a file, and anything else as JSON. */
export function request(
  url: string,
  route: string,
  { token, body, headers }: { token?: string; body?: object; headers?: object } = {},
): Promise<Response> {
  const [method, path] = route.split(' ');
  const fileType = path.startsWith('/assets') ? 'application/octet-stream' : 'application/zip';
  const isFile = body instanceof Uint8Array;
  return fetch(url + path, {
    method,
    body: isFile ? new Uint8Array(body) : body && JSON.stringify(body),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': isFile ? fileType : 'application/json' }),
      ...headers,
    },
  });
}

export async function register(url: string): Promise<{ email: string; token: string; refreshToken: string }> {
  const email = `${randomUUID()}@example.com`;
  const response = await request(url, 'POST /auth/register', { body: { email, password: PASSWORD } });
  const { accessToken, refreshToken } = await response.json();
  return { email, token: accessToken, refreshToken };
}

/** As much of a notebook file as the server reads. No two are alike. */
export const aNotebookFile = (
  assetKeys: string[] = [],
  filler: Uint8Array | string = randomUUID(),
): Promise<Buffer> =>
  new JSZip()
    .file('manifest.json', '{"schemaVersion":"1.0"}')
    .file('assets.json', JSON.stringify(assetKeys.map((remoteKey) => ({ remoteKey }))))
    .file('filler', filler)
    .generateAsync({ type: 'nodebuffer' });

export const socketUrl = (url: string): string => `${url.replace('http', 'ws')}/sessions/socket`;

/** A stroke as a session message carries it. */
export const aStrokeJson = (pointCount = 3): object => ({
  id: randomUUID(),
  pageId: randomUUID(),
  kind: 'stroke',
  x: 10,
  y: 10,
  w: pointCount,
  h: 10,
  updatedAt: new Date().toISOString(),
  payload: {
    points: Array.from({ length: pointCount }, (_, at) => [at, 5 + 5 * Math.sin(at), 0.5, at * 8]),
    color: '#111827',
    width: 2,
    style: 'ballpoint',
  },
});
