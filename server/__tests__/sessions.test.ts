import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createPage } from '@/engine/model/page';
import { someMutations } from '@/testing/mutations';

import { anUpsert, aServer, aSession, aUser, connect, joined, refusalOf } from './support';

async function aPair(t, settings = {}) {
  const { url } = await aServer(t, settings);
  const [hostUser, guestUser] = await Promise.all([aUser(url), aUser(url)]);
  const session = await aSession(hostUser);
  const host = await joined(hostUser, { sessionId: session.id });
  const code = session.code.toLowerCase().replace(/^.../, '$& ');
  const guest = await joined(guestUser, { code, name: 'Ada' });
  return { url, session, hostUser, guestUser, host, guest };
}

test('edits and chat reach everyone, and signals only whom they are for', async (t) => {
  const { url, session, host, guest } = await aPair(t);
  const third = await joined(await aUser(url), { code: session.code });
  const upsert = anUpsert({ seen: Date.now() * 2 });
  guest.send(upsert);
  guest.send({ type: 'call.signal', to: session.hostUserId, signal: 'offer' });
  guest.send({ type: 'chat.send', id: randomUUID(), text: 'Hello\0' });
  const edit = await host.next('object.upsert');
  assert.equal(edit.edit.put[0].id, upsert.edit.put[0].id);
  assert(edit.updatedAt <= Date.now());
  assert.equal((await host.next('call.signal')).signal, 'offer');
  for (const member of [host, guest, third]) assert.equal((await member.next('chat.send')).name, 'Ada');
  assert(!third.received.some(({ type }) => type === 'call.signal'));
});

test('a dropped member catches up, and an edit sent twice counts once', async (t) => {
  const { session, guestUser, host, guest } = await aPair(t);
  const own = anUpsert();
  guest.send(own);
  const { seq } = await guest.next('object.upsert');
  guest.socket.terminate();
  await host.next('presence', ({ participants }) => participants.some(({ online }) => !online));
  const missed = Array.from({ length: 250 }, () => anUpsert());
  missed.forEach(host.send);
  await host.next('object.upsert', ({ id }) => id === missed.at(-1).id);

  const back = await joined(guestUser, { sessionId: session.id, after: seq });
  const last = anUpsert();
  [own, last].forEach(back.send);
  await back.next('object.upsert');
  const ids = (messages) => messages.filter(({ type }) => type === 'object.upsert').map(({ id }) => id);
  assert.deepEqual(ids(back.received), ids([...missed, last]));
});

test('seats eight people, and limits guesses at codes', async (t) => {
  const { url, session } = await aPair(t, { WRONG_CODES_PER_MINUTE: '2' });
  const [late, ...guests] = await Promise.all(Array.from({ length: 7 }, () => aUser(url)));
  for (const guest of guests) await joined(guest, { code: session.code });
  assert.equal(await refusalOf(late, { code: session.code }), 'session_full');
  for (const expected of ['not_found', 'not_found', 'rate_limited']) {
    assert.equal(await refusalOf(late, { code: '000000' }), expected);
  }
});

test('when the host leaves the code dies, and a dropped guest can still complete its copy', async (t) => {
  const { session, hostUser, guestUser, host, guest } = await aPair(t);
  guest.socket.terminate();
  host.send(anUpsert());
  host.send({ type: 'session.leave' });
  await host.next('session.closed');
  assert.equal(await refusalOf(guestUser, { code: session.code }), 'not_found');
  const back = await connect(guestUser, { sessionId: session.id });
  await back.next('object.upsert');
  await back.next('session.closed');
  assert.equal(await hostUser.status(`GET /sessions/${session.id}/snapshot`), 200);
});

test('a dropped host may return, and the session closes if it does not', async (t) => {
  const { session, hostUser, host, guest } = await aPair(t, { SESSION_GRACE_MS: '3000', HEARTBEAT_MS: '50' });
  host.socket.terminate();
  await guest.next('presence', ({ participants }) => participants.some(({ online }) => !online));
  const back = await joined(hostUser, { sessionId: session.id });
  assert.equal(back.received[0].session.status, 'open');
  back.socket.terminate();
  await guest.next('session.closed');
});

test('a second device takes over the seat', async (t) => {
  const { session, guestUser, guest } = await aPair(t, { HEARTBEAT_MS: '50' });
  await joined(guestUser, { code: session.code });
  assert.equal((await guest.next('error')).code, 'replaced');
});

test('a mutated message is refused or relayed whole, and ends nothing', async (t) => {
  const { host, guest } = await aPair(t);
  const upsert = anUpsert({ age: 5, seen: 5 });
  upsert.edit.putPages = [createPage({ width: 100, height: 100 }, 'a0')];
  const originals = [
    upsert,
    { type: 'chat.send', id: randomUUID(), text: 'Hi' },
    { type: 'call.signal', to: randomUUID(), signal: 'x' },
  ];
  for (const original of originals) {
    for (const { json } of someMutations(original, original === upsert ? 400 : 50))
      guest.send({ ...json, id: json.id === original.id ? randomUUID() : json.id });
  }
  for (const text of ['', '{', 'null', '['.repeat(50_000) + ']'.repeat(50_000)]) guest.socket.send(text);
  guest.send({ type: 'chat.send', id: randomUUID(), text: 'The end' });
  for (const member of [host, guest]) await member.next('chat.send', ({ text }) => text === 'The end');
  const codes = guest.received.filter(({ type }) => type === 'error').map(({ code }) => code);
  assert.deepEqual([...new Set(codes)], ['invalid']);
});
