import { newNotebook } from '@/engine/library/newNotebook';
import { newId } from '@/engine/model/ids';
import { pageDimensions } from '@/engine/model/page';
import { purgeNotebook, setNotebookBinned } from '@/services/storage/bin';
import { query } from '@/services/storage/database';
import { listNotebooks } from '@/services/storage/notebooks';
import { searchLibrary, unsearchablePdfs } from '@/services/storage/search';
import { storeEdits } from '@/services/storage/storeEdits';
import { storeNotebook } from '@/services/storage/storeNotebook';
import { aNotebook, anObject, aStroke } from '@/testing/documents';

import { Indexer } from '../Indexer';

const aText = (page, content, source = 'typed') =>
  anObject(page.id, 'text', { content, size: 12, align: 'left', source });
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function stored(title, pageCount, isPdf = false) {
  const setups = Array.from({ length: pageCount }, (_, at) => ({
    ...pageDimensions('a4', false),
    pdfPageNo: isPdf ? at + 1 : undefined,
  }));
  const contents = newNotebook(aNotebook({ title, sourcePdfAssetId: isPdf ? newId() : undefined }), setups);
  await storeNotebook(contents);
  return { id: contents.notebook.id, pages: contents.pages };
}

const put = (id, ...objects) =>
  storeEdits(
    id,
    [],
    objects.map((after) => ({ after })),
  );

let indexer;
let stop;
let readPdfText;

async function restart() {
  stop?.();
  indexer = new Indexer(readPdfText);
  stop = indexer.start();
  await pause(0);
}

async function found(text, limit = 100) {
  await indexer.catchUp();
  return (await searchLibrary(text, limit)).results.map(({ title, page }) =>
    page ? `${title} ${page.number}` : title,
  );
}

beforeEach(async () => {
  readPdfText = jest.fn(async (_, pageNo) => `Chapter p${pageNo}x`);
  await restart();
});

afterEach(async () => {
  for (const { id } of await listNotebooks()) await purgeNotebook(id);
  await indexer.catchUp();
  const left = 'SELECT 1 FROM search_terms UNION SELECT 1 FROM search_texts UNION SELECT 1 FROM search_pages';
  expect(await query((database) => database.getAllAsync(left, []))).toEqual([]);
});

test('titles, typed and dictated text are found, and the index follows edits, moves and the bin', async () => {
  const { id, pages } = await stored('Mitosis', 4);
  const text = aText(pages[3], 'The mitochondria');
  await put(id, text, aText(pages[1], '即适者生存', 'dictated'), aText(pages[2], '适者 者生 生存'));
  expect(await found('mito')).toEqual(['Mitosis', 'Mitosis 4']);
  expect(await found('适者生存')).toEqual(['Mitosis 2']);
  expect(await found('生存')).toEqual(['Mitosis 2', 'Mitosis 3']);
  expect(await found("% _ '")).toEqual([]);

  await put(id, { ...aText(pages[3], 'Ribosome'), id: text.id });
  expect(await found('mitoc')).toEqual([]);
  await storeEdits(id, [{ before: pages[0], origin: 'user' }], []);
  expect(await found('ribo')).toEqual(['Mitosis 3']);
  await storeEdits(id, [{ after: { ...pages[3], order: 'Zz' }, origin: 'user' }], []);
  expect(await found('ribo')).toEqual(['Mitosis 1']);
  await setNotebookBinned(id, true);
  expect(await found('ribo')).toEqual([]);
  await setNotebookBinned(id, false);
  expect(await found('ribo')).toEqual(['Mitosis 1']);
  await storeEdits(id, [], [{ before: text }]);
  expect(await found('ribo')).toEqual([]);
});

test("a PDF's pages are each read once, also across an interruption, ink and a restart", async () => {
  readPdfText.mockImplementation(async (_, pageNo) => {
    if (pageNo > 50) throw new Error('stopped');
    return `Chapter p${pageNo}x`;
  });
  const { id, pages } = await stored('Book', 70, true);
  expect(await found('chap')).toHaveLength(50);

  readPdfText = jest.fn(async (_, pageNo) => `Chapter p${pageNo}x`);
  await restart();
  await put(id, aStroke(pages[0].id, [[1, 1]]), aText(pages[1], 'margin note'));
  expect(await found('c')).toEqual(pages.map((_, at) => `Book ${at + 1}`));
  expect(await found('chapter margin')).toEqual(['Book 2']);
  expect(readPdfText).toHaveBeenCalledTimes(20);
  expect(await searchLibrary('chapter', 30)).toMatchObject({ results: { length: 30 }, hasMore: true });
  expect(await unsearchablePdfs()).toEqual([]);
});

test('a locked PDF and one with no text layer are named, and notes on them are still found', async () => {
  readPdfText.mockRejectedValue(new Error('password'));
  const { id, pages } = await stored('Scan', 2, true);
  await put(id, aText(pages[0], 'note'));
  expect(await found('note')).toEqual(['Scan 1']);
  expect(await unsearchablePdfs()).toEqual([{ title: 'Scan', isUnread: true }]);
  readPdfText.mockResolvedValue(' \r\n');
  indexer.reviewAll();
  await pause(0);
  await indexer.catchUp();
  expect(await unsearchablePdfs()).toEqual([{ title: 'Scan', isUnread: false }]);
});

test('nothing is indexed while the pen is down', async () => {
  indexer.setPenDown(true);
  await stored('Book', 3, true);
  void indexer.catchUp();
  await pause(300);
  expect(readPdfText).not.toHaveBeenCalled();
  indexer.setPenDown(false);
  expect(await found('p3x')).toEqual(['Book 3']);
});
