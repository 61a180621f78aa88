import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { COOKIE_SETTLING_MS } from '@/constants/serverLimits';
import { aNotebookFile, PASSWORD } from '@/testing/server';

import { aCaller, aFolder, anAsset, aServer, aSession, aUser, joined } from './support';

test('signs in with the address as typed, and limits wrong passwords', async (t) => {
  const { url } = await aServer(t, { SIGN_INS_PER_MINUTE: '3' });
  const { email, status, json } = await aUser(url);
  assert.equal(await status('POST /auth/register', { email, password: PASSWORD }), 409);
  assert.equal(await status('POST /auth/register', { email: 'a@b.c', password: 'short' }), 400);
  const { accessToken } = await json('POST /auth/login', {
    email: ` ${email.toUpperCase()} `,
    password: PASSWORD,
  });
  const claims = JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url').toString());
  assert.equal(claims.exp - claims.iat, 900);
  assert.equal((await aCaller(url, accessToken).json('GET /me')).id, claims.sub);
  for (const expected of [401, 401, 401, 429]) {
    assert.equal(await status('POST /auth/login', { email, password: 'wrong' }), expected);
  }
});

test('a refresh token works once, except to repeat the same attempt', async (t) => {
  const { url } = await aServer(t);
  const { refreshToken, json, status } = await aUser(url);
  const attempt = { refreshToken, attemptId: randomUUID() };
  await json('POST /auth/refresh', attempt);
  const { accessToken } = await json('POST /auth/refresh', attempt);
  assert.equal(await aCaller(url, accessToken).status('GET /me'), 200);
  assert.equal(await status('POST /auth/refresh', { refreshToken }), 401);
  assert.equal(await aCaller(url, accessToken).status('GET /me'), 401);
});

const cookieOf = (response) => ({ cookie: response.headers.get('set-cookie').split(';')[0] });

test('a browser gets its refresh token only as an HttpOnly cookie, until it signs out', async (t) => {
  const { url } = await aServer(t);
  const { send, status } = aCaller(url);
  const first = await send('POST /auth/register', {
    email: 'a@b.c',
    password: PASSWORD,
    refreshIn: 'cookie',
  });
  assert.match(first.headers.get('set-cookie'), /HttpOnly; SameSite=Strict/);
  const second = await send('POST /auth/refresh', {}, cookieOf(first));
  const tokens = await second.json();
  assert.deepEqual(Object.keys(tokens), ['accessToken']);
  assert.equal(await aCaller(url, tokens.accessToken).status('POST /auth/logout'), 204);
  assert.equal(await status('POST /auth/refresh', {}, cookieOf(second)), 401);
});

test('a browser that crashed before writing its cookie stays signed in, and an older copy signs it out', async (t) => {
  const { url, context } = await aServer(t);
  const { send, status } = aCaller(url);
  const refreshed = async (cookie) => cookieOf(await send('POST /auth/refresh', {}, cookie));
  const settle = () =>
    context.db
      .updateTable('logins')
      .set((eb) => ({ expiresAt: eb('expiresAt', '-', COOKIE_SETTLING_MS) }))
      .execute();
  const onDisk = cookieOf(
    await send('POST /auth/register', { email: 'a@b.c', password: PASSWORD, refreshIn: 'cookie' }),
  );
  await settle();
  const lost = await refreshed(onDisk);
  assert.notDeepEqual(lost, onDisk);
  assert.deepEqual(await refreshed(lost), lost);

  const afterCrash = await refreshed(onDisk);
  await settle();
  const latest = await refreshed(afterCrash);
  assert.equal(await status('POST /auth/refresh', {}, onDisk), 401);
  assert.equal(await status('POST /auth/refresh', {}, latest), 401);
});

test('deleting an account removes its files and ends its sessions', async (t) => {
  const { url, storedFiles } = await aServer(t, { HEARTBEAT_MS: '50' });
  const user = await aUser(url);
  await anAsset(user);
  await user.json(`PUT /notebooks/${randomUUID()}`, await aNotebookFile());
  const guest = await joined(await aUser(url), { code: (await aSession(user)).code });
  assert.equal(await user.status('DELETE /me', { password: 'wrong' }), 403);
  assert.equal(storedFiles().length, 3);
  assert.equal(await user.status('DELETE /me', { password: PASSWORD }), 204);
  await guest.next('session.closed');
  assert.equal(await user.status('GET /me'), 401);
  assert.deepEqual(storedFiles(), []);
});

test('only a verifier grants the ad-free plan, and to one account a purchase', async (t) => {
  const receipt = { store: 'apple', receipt: 'genuine' };
  const unverified = await aUser((await aServer(t)).url);
  assert.equal(await unverified.status('POST /receipts', receipt), 501);
  assert.equal((await unverified.json('GET /me')).entitlementExpiresAt, null);

  const RECEIPT_VERIFIER = join(aFolder(), 'verifier.mjs');
  writeFileSync(
    RECEIPT_VERIFIER,
    `export const verify = async ({ receipt }) =>
      receipt === 'genuine' ? { purchaseId: '1', expiresAt: new Date('2999-01-01') } : null;`,
  );
  const { url } = await aServer(t, { RECEIPT_VERIFIER });
  const buyer = await aUser(url);
  assert.equal(await buyer.status('POST /receipts', { ...receipt, receipt: 'forged' }), 422);
  assert.equal(await buyer.status('POST /receipts', receipt), 200);
  assert.equal((await buyer.json('GET /me')).adFree, true);
  assert.equal(await (await aUser(url)).status('POST /receipts', receipt), 422);
});
