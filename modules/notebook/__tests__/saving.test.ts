import { addPageAfter, deletePage } from '@/engine/document/pageEdits';
import { newNotebook } from '@/engine/library/newNotebook';
import { listBinnedPages, purgePage, setNotebookBinned } from '@/services/storage/bin';
import { query } from '@/services/storage/database';
import { listNotebooks, readContents } from '@/services/storage/notebooks';
import { storeNotebook } from '@/services/storage/storeNotebook';
import { sweepStorage } from '@/services/storage/sweep';
import { aNotebook, aPage, aStroke } from '@/testing/documents';

import { acquireNotebook, saveAll, savingFails } from '../openNotebooks';

jest.mock('@/services/files/assetFiles', () => ({ assetFiles: { list: async () => [] } }));

const sql = (statement) => query((database) => database.execAsync(statement));
const line = (pageId, count = 3) =>
  aStroke(
    pageId,
    Array.from({ length: count }, (_, at) => [at, (at * 37) % 91]),
  );

let id, document, page;
beforeEach(async () => {
  jest.useFakeTimers();
  const contents = newNotebook(aNotebook(), [{ width: 360, height: 640 }]);
  await storeNotebook(contents);
  ({ id } = contents.notebook);
  [page] = contents.pages;
  ({ document } = await acquireNotebook(id).opening);
});
afterEach(() => jest.useRealTimers());

const edit = (pageId, change) => document.withPages([pageId], () => document.edit(change));
const stored = async (pageId = page.id) => (await readContents(id)).objectsOf(pageId);

test('steady writing is on disk within a second, without a pause', async () => {
  for (let count = 1; count <= 30; count++) {
    await edit(page.id, { put: [line(page.id)] });
    await jest.advanceTimersByTimeAsync(100);
    expect((await stored()).length).toBeGreaterThan(count - 10);
  }
  await saveAll();
  const inMemory = await document.withPages([page.id], ([content]) => content.all());
  expect(new Set(await stored())).toEqual(new Set(inMemory));
});

test('a full store keeps the old data and the new edit, and says so until a retry works', async () => {
  await edit(page.id, { put: [line(page.id)] });
  await saveAll();
  await sql('PRAGMA max_page_count = 1');
  await edit(page.id, { put: [line(page.id, 50_000)] });
  await jest.advanceTimersByTimeAsync(5000);
  expect(savingFails.get()).toBe(true);
  expect(await stored()).toHaveLength(1);
  expect(document.content(page.id).all()).toHaveLength(2);

  await sql('PRAGMA max_page_count = 1000000');
  await jest.advanceTimersByTimeAsync(2000);
  expect(savingFails.get()).toBe(false);
  expect(await stored()).toHaveLength(2);
});

test('a page deleted before its first save still comes back with its ink', async () => {
  const added = addPageAfter(document, page);
  await edit(added.id, { put: [line(added.id)] });
  deletePage(document, added);
  await saveAll();
  expect((await listBinnedPages()).map(({ page }) => page.id)).toContain(added.id);
  await document.undo();
  await saveAll();
  expect((await readContents(id)).pages).toHaveLength(2);
  expect(await stored(added.id)).toHaveLength(1);
});

test('an edit to a page that was deleted for good does not stop the saving of others', async () => {
  const added = addPageAfter(document, page);
  deletePage(document, added);
  await saveAll();
  await purgePage(id, added.id);
  await document.receive({ put: [line(added.id), line(page.id)] });
  expect(await saveAll()).toBe(true);
  expect(await stored()).toHaveLength(1);
});

test('undoing "add page" puts nothing in the bin', async () => {
  const added = addPageAfter(document, page);
  await saveAll();
  await document.undo();
  await saveAll();
  expect((await listBinnedPages()).map(({ page }) => page.id)).not.toContain(added.id);
});

test('the bin keeps a notebook for 30 days', async () => {
  const isThere = async () => (await listNotebooks()).some((notebook) => notebook.id === id);
  await setNotebookBinned(id, true);
  for (const [days, expected] of [
    [29, true],
    [2, false],
  ]) {
    jest.setSystemTime(Date.now() + days * 86_400_000);
    await sweepStorage();
    expect(await isThere()).toBe(expected);
  }
});

test('a notebook that fails part way through storing leaves nothing', async () => {
  const countRows = () =>
    query((database) =>
      database.getFirstAsync(
        'SELECT (SELECT count(*) FROM pages) + (SELECT count(*) FROM objects) + (SELECT count(*) FROM notebooks) AS rows',
      ),
    );
  const before = await countRows();
  const pages = [aPage(), aPage({}, 'a1')];
  const objectsOf = async (pageId) =>
    pageId === pages[0].id
      ? Array.from({ length: 2100 }, () => line(pageId))
      : Promise.reject(new Error('damaged'));
  await expect(storeNotebook({ notebook: aNotebook(), pages, objectsOf })).rejects.toThrow('damaged');
  expect(await countRows()).toEqual(before);
});
