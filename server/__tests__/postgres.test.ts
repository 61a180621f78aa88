import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aNotebookFile, aStrokeJson, PASSWORD } from '@/testing/server';

import { sweep } from '../chores';
import { aCaller, aFolder, anAsset, anUpsert, aServer, aSession, aUser, joined } from './support';

const DATABASE_URL = process.env.TEST_DATABASE_URL;

test('two instances serve one set of users, notebooks and sessions', { skip: !DATABASE_URL }, async (t) => {
  // With no heartbeat, only NOTIFY can carry events across.
  const settings = { DATABASE_URL, DATA_DIR: aFolder(), HEARTBEAT_MS: '3600000' };
  const [one, two] = await Promise.all([aServer(t, settings), aServer(t, settings)]);
  const here = await aUser(one.url);
  const there = aCaller(two.url, here.token);
  const asset = await anAsset(here);
  assert.deepEqual(await there.bytes(`GET /assets/${asset.key}`), asset.bytes);

  const file = await aNotebookFile([asset.key]);
  const route = `PUT /notebooks/${randomUUID()}`;
  const race = await Promise.all([here, there, here, there].map((caller) => caller.status(route, file)));
  assert.deepEqual(race.sort(), [200, 409, 409, 409]);
  assert.equal((await there.json('GET /me')).usedBytes, file.length + asset.bytes.length);

  const { code } = await aSession(here);
  const members = [await joined(here, { code }), await joined(await aUser(two.url), { code })];
  // Each is larger than a notification may be.
  for (let round = 0; round < 20; round++) {
    for (const member of members) member.send(anUpsert({ edit: { put: [aStrokeJson(1000)] } }));
  }
  const orders = await Promise.all(
    members.map(async (member) => {
      const ids = [];
      while (ids.length < 40) ids.push((await member.next('object.upsert')).id);
      return ids;
    }),
  );
  assert.deepEqual(orders[0], orders[1]);
  members[0].send({ type: 'session.leave' });
  await members[1].next('session.closed');

  await sweep(two.context, Date.now());
  assert.equal(await there.status('DELETE /me', { password: PASSWORD }), 204);
  assert.equal(await here.status('GET /me'), 401);
});
