import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aNotebookFile } from '@/testing/server';

import { aCaller, anAsset, anUpsert, aServer, aSession, aUser, joined, refusalOf } from './support';

const PUBLIC = /^\/(health|auth\/(register|login|refresh)|library|gifs)/;

test('every route refuses a stranger, and shows another user nothing', async (t) => {
  const { url } = await aServer(t);
  const [owner, other] = [await aUser(url), await aUser(url)];
  const asset = await anAsset(owner);
  const session = await aSession(owner, [asset.key]);
  const file = await aNotebookFile([asset.key]);
  const stored = await owner.json(`PUT /notebooks/${session.id}`, file);
  const { paths } = await owner.json('GET /openapi.json');
  const routes = Object.entries(paths)
    .filter(([path]) => !PUBLIC.test(path))
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`));
  assert.equal(routes.length, 15);

  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${owner.token.split('.')[1]}.`;
  const ifMatch = { 'if-match': stored.version };
  for (const route of routes) {
    const real = route.replace('{id}', session.id).replace('{key}', asset.key);
    for (const token of [undefined, 'nonsense', unsigned])
      assert.equal(await aCaller(url, token).status(real), 401, route);
    if (real === route || route.startsWith('PUT')) continue;
    const absent = route.replace('{id}', randomUUID()).replace('{key}', '0'.repeat(64));
    const answer = await other.json(real, undefined, ifMatch);
    assert.equal(answer.code, 'not_found', route);
    assert.deepEqual(answer, await other.json(absent, undefined, ifMatch));
  }

  assert.deepEqual(await other.json('GET /notebooks'), { notebooks: [] });
  assert.deepEqual(await other.json('POST /assets/missing', { keys: [asset.key] }), { keys: [asset.key] });
  assert.equal(await other.status(`PUT /notebooks/${session.id}`, await aNotebookFile()), 200);
  assert.equal(await other.status(`PUT /assets/${asset.key}`, Buffer.from('other bytes')), 422);
  assert.equal(await refusalOf(other, { sessionId: session.id }), 'not_found');
  assert.equal(await refusalOf(aCaller(url, unsigned), { code: session.code }), 'unauthorized');
  assert.deepEqual(await owner.bytes(`GET /notebooks/${session.id}`), file);
  assert.deepEqual(await owner.bytes(`GET /assets/${asset.key}`), asset.bytes);
});

test('a member reads only what was shared, and only until leaving', async (t) => {
  const { url } = await aServer(t);
  const [host, guest] = [await aUser(url), await aUser(url)];
  const [shared, secret, added] = [await anAsset(host), await anAsset(host), await anAsset(guest)];
  const { id, code } = await aSession(host, [shared.key]);
  const member = await joined(guest, { code });
  const assets = [secret, added].map(({ key }) => ({
    id: randomUUID(),
    kind: 'image',
    mime: 'image/png',
    bytes: 100,
    hash: key,
  }));
  member.send(anUpsert({ assets }));
  await member.next('object.upsert');

  assert.deepEqual(await guest.bytes(`GET /sessions/${id}/assets/${shared.key}`), shared.bytes);
  assert.deepEqual(await host.bytes(`GET /sessions/${id}/assets/${added.key}`), added.bytes);
  assert.equal(await guest.status(`GET /sessions/${id}/assets/${secret.key}`), 404);
  assert.equal(await guest.status(`GET /sessions/${id}/snapshot`), 200);
  member.send({ type: 'session.leave' });
  await member.closed;
  assert.equal(await guest.status(`GET /sessions/${id}/snapshot`), 404);
});
