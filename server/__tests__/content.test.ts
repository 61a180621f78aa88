import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { aCaller, aFolder, aServer } from './support';

function aFolderWith(files) {
  const root = aFolder();
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(root, name)), { recursive: true });
    writeFileSync(join(root, name), text);
  }
  return root;
}

test("the catalogue joins the bundled folder and the operator's", async (t) => {
  const bundled = aFolderWith({
    'server/content/library/study/cells.hnp': 'zip',
    'server/content/library/study/cells.json': '\ufeff{"title": "Cell biology"}',
    'server/content/gifs/star.gif': 'star',
    'server/content/gifs/star.json': '{"tags": ["Well done"]}',
  });
  const DATA_DIR = aFolderWith({
    'content/library/books/Old_tales.PDF': 'pdf',
    'content/gifs/cat.gif': 'cat',
  });
  const visitor = aCaller((await aServer(t, { DATA_DIR }, bundled)).url);
  const { items } = await visitor.json('GET /library');
  assert.deepEqual(
    items.map(({ title, category, format }) => `${category}/${title}.${format}`),
    ['books/Old tales.pdf', 'study/Cell biology.hnp'],
  );
  assert.equal(String(await visitor.bytes(`GET /library/${items[0].fileKey}`)), 'pdf');
  assert.equal(await visitor.status('GET /library/..%2Fserver.db'), 404);
  assert.equal((await visitor.json('GET /gifs')).items.length, 2);
  const [star, ...others] = (await visitor.json('GET /gifs?q=DONE')).items;
  assert.deepEqual([String(await visitor.bytes(`GET /gifs/${star.fileKey}`)), others], ['star', []]);
});

test('hashed files are cached for good, and pages fall back to the app', async (t) => {
  const font = `assets/fonts/a.${'f'.repeat(32)}.ttf`;
  const root = aFolderWith({
    'dist/web/index.html': 'app',
    'dist/web/sw.js': '',
    [`dist/web/${font}`]: 'font',
  });
  const { send, status } = aCaller((await aServer(t, {}, root)).url);
  const caching = async (path) => (await send(`HEAD ${path}`)).headers.get('cache-control');
  assert.match(await caching(`/${font}`), /immutable/);
  assert.deepEqual([await caching('/'), await caching('/sw.js')], ['no-cache', 'no-cache']);
  for (const path of ['/search', '/discover', '/settings/sync', '/notebook/1', '/join/ABC234']) {
    assert.equal(await (await send(`GET ${path}`, undefined, { accept: 'text/html' })).text(), 'app');
  }
  assert.equal(await status('GET /missing.js'), 404);
});
