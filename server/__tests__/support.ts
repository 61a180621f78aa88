import assert from 'node:assert/strict';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import WebSocket from 'ws';

import { serverMessageSchema } from '@/engine/api/sessions';
import { aNotebookFile, aStrokeJson, register, request, socketUrl } from '@/testing/server';

import { createServer } from '../createServer';
import { readSettings } from '../settings';

const scratch = mkdtempSync(join(tmpdir(), 'server-test-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));
export const aFolder = () => mkdtempSync(join(scratch, 'data-'));

export async function aServer(t, settings = {}, packageRoot = aFolder()) {
  const { app, context } = await createServer(
    readSettings({ DATA_DIR: aFolder(), DATABASE_URL: ':memory:', SIGN_INS_PER_MINUTE: '1000', ...settings }),
    packageRoot,
  );
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  t.after(() => {
    // A test that fails may leave a transfer open.
    app.server.closeAllConnections();
    return app.close();
  });
  const storedFiles = () =>
    readdirSync(join(context.settings.DATA_DIR, 'files'), { recursive: true, withFileTypes: true }).filter(
      (entry) => entry.isFile(),
    );
  return { app, url, context, storedFiles };
}

export function aCaller(url, token?) {
  const send = (route, body?, headers?) => request(url, route, { token, body, headers });
  return {
    url,
    token,
    send,
    status: async (...call) => {
      const response = await send(...call);
      await response.arrayBuffer();
      return response.status;
    },
    json: async (...call) => (await send(...call)).json(),
    bytes: async (route) => Buffer.from(await (await send(route)).arrayBuffer()),
  };
}

export async function aUser(url) {
  const account = await register(url);
  return { ...account, ...aCaller(url, account.token) };
}

export async function anAsset(user, size = 100) {
  const bytes = randomBytes(size);
  const key = createHash('sha256').update(bytes).digest('hex');
  return { key, bytes, status: await user.status(`PUT /assets/${key}`, bytes) };
}

export const aSession = async (host, assetKeys = []) =>
  host.json('POST /sessions', await aNotebookFile(assetKeys));

export const anUpsert = (fields = {}) => ({
  type: 'object.upsert',
  id: randomUUID(),
  edit: { put: [aStrokeJson()] },
  ...fields,
});

/** Sends `session.join`. Every message that comes back is checked against the shared schema. */
export async function connect({ url, token }, join) {
  const socket = new WebSocket(socketUrl(url));
  const inbox = on(socket, 'message', { close: ['close'] });
  const closed = once(socket, 'close');
  await once(socket, 'open');
  const send = (message) => socket.send(JSON.stringify(message));
  const received = [];
  async function next(type, matches = (_) => true) {
    for (;;) {
      const { value, done } = await inbox.next();
      assert(!done, `Closed before ${type}, after ${JSON.stringify(received.at(-1))}`);
      const message = serverMessageSchema.parse(JSON.parse(value[0]));
      received.push(message);
      if (message.type === type && matches(message)) return message;
    }
  }
  send({ type: 'session.join', token, ...join });
  return { socket, closed, send, next, received };
}

export async function joined(user, join) {
  const member = await connect(user, join);
  await member.next('session.caughtUp');
  return member;
}

export const refusalOf = async (user, join) => (await (await connect(user, join)).next('error')).code;
