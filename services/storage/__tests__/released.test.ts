import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readNotebookFile } from '@/engine/file/readNotebookFile';
import { hasUnsyncedEdits } from '@/engine/sync/nextStep';

import { readAsset } from '../assets';
import { importedFaces, readFonts } from '../fonts';
import { readLastView } from '../lastView';
import { listNotebooks, readContents } from '../notebooks';
import { searchLibrary } from '../search';
import { sweepStorage } from '../sweep';
import { listSyncEntries } from '../syncRecords';

jest.mock('../../files/assetFiles', () => ({ assetFiles: { list: async () => [] } }));

const RELEASE = 'testing/released/1.0';

const objectsOf = async (contents) =>
  [...(await contents.objectsOf(contents.pages[0].id))].sort((a, b) => a.z - b.z);

const folder = mkdtempSync(join(tmpdir(), 'released-'));
beforeAll(async () => {
  copyFileSync(`${RELEASE}/app.db`, (process.env.TEST_DATABASE = join(folder, 'app.db')));
  await sweepStorage();
  delete process.env.TEST_DATABASE;
});
afterAll(() => rmSync(folder, { recursive: true }));

test('the notebook file and the database of release 1.0 open whole, and agree', async () => {
  const file = await readNotebookFile(readFileSync(`${RELEASE}/notebook.hnp`));
  const stored = await readContents((await listNotebooks())[0].id);

  const objects = await objectsOf(file);
  expect(objects).toMatchObject([
    {
      kind: 'stroke',
      x: 40,
      y: 50,
      w: 90,
      locked: true,
      payload: { style: 'fountain', dash: 'dashed', color: '#2563EB' },
    },
    {
      kind: 'text',
      payload: { content: 'Cell walls\nשלום', paragraphs: [{ list: 'tick', ticked: true }, {}] },
    },
    { kind: 'shape', payload: { form: 'star', fill: '#10B981' } },
    { kind: 'image' },
    { kind: 'gif' },
    { kind: 'sticker', payload: { mirrored: true } },
    { kind: 'audio', payload: { durationMs: 100 } },
    { kind: 'video' },
    { kind: 'link', payload: { targetPageId: file.pages[1].id } },
  ]);
  expect(file.pages).toMatchObject([
    { paperColor: 'cream' },
    { templateKind: 'weekly', templateDate: '2027-01-04', weekStart: 1, language: 'en' },
    { pdfPageNo: 1 },
  ]);
  expect(await objectsOf(stored)).toEqual(objects);
  expect(stored.pages).toEqual(file.pages);
  expect(stored.notebook).toMatchObject(file.notebook);

  await readFonts();
  expect(importedFaces.get()).toMatchObject(file.fonts);
  expect(file.assets).toHaveLength(6);
  for (const { id } of file.assets)
    expect((await readAsset(id)).bytes).toBe((await file.assetBytes(id)).length);
});

test('the database of release 1.0 is still synced, searchable and open where it was left', async () => {
  const [entry] = await listSyncEntries('another account');
  expect(hasUnsyncedEdits(entry)).toBe(false);
  expect((await searchLibrary('cell wal', 30)).results).toMatchObject([{ page: { number: 1 } }]);
  expect((await searchLibrary('biology', 30)).results).toMatchObject([{ page: { number: 3 } }]);
  expect(await readLastView(entry.id)).toMatchObject({ pageId: (await readContents(entry.id)).pages[0].id });
});
