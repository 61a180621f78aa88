import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { UNUSED_ASSET_MS } from '@/constants/serverLimits';
import { hasGoneBack } from '@/engine/sync/versions';
import { aNotebookFile, spawnServer } from '@/testing/server';

import { sweep } from '../chores';
import { aCaller, aFolder, anAsset, aServer, aUser } from './support';

test('a write needs the current version, and a repeated one is no conflict', async (t) => {
  const user = await aUser((await aServer(t)).url);
  const path = `/notebooks/${randomUUID()}`;
  const file = await aNotebookFile();
  const details = { writeId: randomUUID(), device: '小明’s iPad', editedAt: '2027-01-02T03:04:05.000Z' };
  const upload = `PUT ${path}?${new URLSearchParams({ ...details, binned: 'true' })}`;
  const first = await user.json(upload, file);
  assert.deepEqual(first, { ...first, ...details, binned: true, purged: false });
  assert.deepEqual(await user.json(upload, file), first);
  assert.deepEqual(await user.json('GET /notebooks'), { notebooks: [first] });
  assert.equal(await user.status(`PUT ${path}`, file), 409);

  const stale = { 'if-match': `"${first.version}"` };
  const race = await Promise.all([1, 2, 3].map(() => user.status(`PUT ${path}`, file, stale)));
  assert.deepEqual(race.sort(), [200, 409, 409]);
  assert.equal(await user.status(`DELETE ${path}`, undefined, stale), 409);

  const { version } = await user.json(`GET ${path}/version`);
  const tombstone = await user.json(`DELETE ${path}`, undefined, { 'if-match': version });
  assert.equal(tombstone.purged, true);
  assert.equal(hasGoneBack(tombstone.version, first.version), false);
  assert.equal(hasGoneBack(first.version, tombstone.version), true);
  assert.equal(await user.status(`GET ${path}`), 410);
  assert.equal(await user.status(`PUT ${path}`, file, { 'if-match': version }), 409);
  assert.equal(await user.status(`PUT ${path}`, file, { 'if-match': tombstone.version }), 200);
});

test('refuses damaged, oversized and over-quota uploads, and keeps none of them', async (t) => {
  const { url, storedFiles } = await aServer(t, { MAX_ASSET_MB: '1', ACCOUNT_QUOTA_MB: '1' });
  const user = await aUser(url);
  const route = `PUT /notebooks/${randomUUID()}`;
  assert.equal(await user.status(route, (await aNotebookFile()).subarray(0, 150)), 422);
  assert.equal(await user.status(route, { not: 'a file' }), 415);
  assert.equal((await anAsset(user, 3_000_000)).status, 413);
  const unsized = await fetch(`${url}/assets/${'0'.repeat(64)}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/octet-stream' },
    body: new Blob([randomBytes(3_000_000)]).stream(),
    duplex: 'half',
  });
  assert.equal(unsized.status, 413);
  const kept = await anAsset(user, 700_000);
  assert.equal((await anAsset(user, 700_000)).status, 507);
  assert.equal(storedFiles().length, 1);
  const download = await user.send(`GET /assets/${kept.key}`);
  assert.equal(download.headers.get('content-disposition'), 'attachment');
  assert.deepEqual(Buffer.from(await download.arrayBuffer()), kept.bytes);
});

test('a cut-off upload leaves nothing behind, and can be tried again', async (t) => {
  const { url, storedFiles } = await aServer(t);
  const user = await aUser(url);
  const path = `/notebooks/${randomUUID()}`;
  const file = await aNotebookFile();
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': 'application/zip',
    'content-length': file.length,
  };
  const upload = request(url + path, { method: 'PUT', headers }).on('error', () => {});
  upload.write(file.subarray(0, 50));
  while (storedFiles().length === 0) await sleep(10);
  upload.destroy();
  while (storedFiles().length > 0) await sleep(10);
  assert.equal(await user.status(`GET ${path}/version`), 404);
  assert.equal(await user.status(`PUT ${path}`, file), 200);
});

test('sweeps only the assets that no notebook names', async (t) => {
  const { url, context, storedFiles } = await aServer(t);
  const user = await aUser(url);
  const keys = [(await anAsset(user)).key, (await anAsset(user)).key];
  await user.json(`PUT /notebooks/${randomUUID()}`, await aNotebookFile([keys[0]]));
  await sweep(context, Date.now());
  assert.deepEqual(await user.json('POST /assets/missing', { keys }), { keys: [] });
  await sweep(context, Date.now() + UNUSED_ASSET_MS + 1000);
  assert.deepEqual(await user.json('POST /assets/missing', { keys }), { keys: [keys[1]] });
  assert.equal(storedFiles().length, 2);
});

test('a server killed during uploads loses nothing that it acknowledged', async (t) => {
  const DATA_DIR = aFolder();
  const first = await spawnServer({ DATA_DIR });
  t.after(() => first.stop('SIGKILL'));
  const user = await aUser(first.url);
  const acknowledged = new Map();
  async function uploadUntilKilled() {
    for (;;) {
      const [id, file] = [randomUUID(), await aNotebookFile([], randomBytes(200_000))];
      assert.equal(await user.status(`PUT /notebooks/${id}`, file), 200);
      if (acknowledged.set(id, file).size === 20) void first.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 6 }, uploadUntilKilled));
  assert(acknowledged.size >= 20);

  const second = await spawnServer({ DATA_DIR });
  t.after(() => second.stop('SIGKILL'));
  const returned = aCaller(second.url, user.token);
  for (const [id, file] of acknowledged) assert(file.equals(await returned.bytes(`GET /notebooks/${id}`)));
  for (const { id, bytes } of (await returned.json('GET /notebooks')).notebooks) {
    assert.equal((await returned.bytes(`GET /notebooks/${id}`)).length, bytes);
  }
  assert.deepEqual(await second.stop(), [0, null]);
});

test('a server that closes during a download finishes it, and then keeps no connection alive', async (t) => {
  const { app, url } = await aServer(t);
  app.server.keepAliveTimeout = 0;
  const user = await aUser(url);
  const { key, bytes } = await anAsset(user, 32 * 1024 * 1024);
  const socket = connect(app.server.address().port, '127.0.0.1');
  socket.write(`GET /assets/${key} HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${user.token}\r\n\r\n`);
  await once(socket, 'readable');
  const closed = app.close();
  while (app.server.listening) await sleep(1);
  // This ends only when the server hangs up.
  assert((await buffer(socket)).subarray(-bytes.length).equals(bytes));
  await closed;
});
