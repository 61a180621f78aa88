import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { readNotebookFile } from '@/engine/file/readNotebookFile';
import { PASSWORD } from '@/testing/server';

import { aCaller, aFolder, aServer } from './support';

const RELEASE = 'testing/released/1.0';

test('the data folder of release 1.0 gives its account the whole notebook', async (t) => {
  const folder = aFolder();
  cpSync(`${RELEASE}/server`, folder, { recursive: true });
  const { url } = await aServer(t, { DATA_DIR: folder, DATABASE_URL: undefined });
  const { accessToken } = await aCaller(url).json('POST /auth/login', {
    email: 'reader@example.com',
    password: PASSWORD,
  });
  const user = aCaller(url, accessToken);

  const exported = await readNotebookFile(readFileSync(`${RELEASE}/notebook.hnp`));
  const synced = await readNotebookFile(await user.bytes(`GET /notebooks/${exported.notebook.id}`));
  const [page] = exported.pages;
  assert.deepEqual(await synced.objectsOf(page.id), await exported.objectsOf(page.id));
  assert.equal(synced.assets.length, 6);
  for (const { id, remoteKey } of synced.assets) {
    assert.deepEqual(
      await user.bytes(`GET /assets/${remoteKey}`),
      Buffer.from(await exported.assetBytes(id)),
    );
  }
});
