import fc from 'fast-check';
import JSZip from 'jszip';

import { aNotebook, aPage, aStroke } from '@/testing/documents';

import { FileRefusal } from '../FileRefusal';
import { readNotebookFile } from '../readNotebookFile';
import { withNewIds } from '../withNewIds';
import { writeNotebookFile } from '../writeNotebookFile';

const notebook = aNotebook({ title: 'Zoölogie / 生物' });
const pages = [aPage({ paper: 'grid' }, 'a0'), aPage({ paperColor: 'dark', spacing: 30 }, 'a1')];
const stroke = aStroke(pages[1].id, [
  [10, 10],
  [20, 30],
  [45, 12],
]);
const contents = { notebook, pages, objectsOf: async (id) => (id === stroke.pageId ? [stroke] : []) };

const written = async () =>
  Buffer.concat(await writeNotebookFile(contents, async () => ({ assets: [], fonts: [] })));

async function readWhole(bytes) {
  const file = await readNotebookFile(bytes);
  return {
    notebook: file.notebook,
    pages: file.pages,
    objects: await Promise.all(file.pages.map(({ id }) => file.objectsOf(id))),
  };
}
const WHOLE = { notebook, pages, objects: [[], [stroke]] };

/** The file again, with each entry's name and text passed through `change`. */
async function rezipped(change, extra = {}) {
  const [source, zip] = [await JSZip.loadAsync(await written()), new JSZip()];
  for (const [name, text] of Object.entries(extra)) zip.file(name, text);
  for (const entry of Object.values(source.files))
    zip.file(...change(entry.name, await entry.async('string')));
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
const replacing = (entry, change) =>
  rezipped((name, text) => [name, name.startsWith(entry) ? change(text) : text]);

test('a notebook comes back whole, from the entries that the format names', async () => {
  const bytes = await written();
  expect(await readWhole(bytes)).toEqual(WHOLE);
  expect(Object.keys((await JSZip.loadAsync(bytes)).files)).toEqual([
    'manifest.json',
    'notebook.json',
    `objects/${pages[1].id}.json`,
    'pages.json',
  ]);
});

test.each([
  [
    'a top folder and __MACOSX',
    (name, text) => [`Biology/${name}`, text],
    { '__MACOSX/Biology/._manifest.json': 'x', '__MACOSX/manifest.json': 'x' },
  ],
  ['backslashes', (name, text) => [`Biology\\${name.replace('/', '\\')}`, text]],
  [
    'byte order marks and CRLF',
    (name, text) => [name, `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`],
  ],
  ['a later minor version', (name, text) => [name, text.replace('"1.0"', '"1.7","future":1')]],
])('a file with %s opens alike', async (_, change, extra = {}) => {
  expect(await readWhole(await rezipped(change, extra))).toEqual(WHOLE);
});

test('nulls stand for fields that are left out', async () => {
  const bytes = await replacing('pages', (text) =>
    text.replaceAll('"paper":', '"templateKind":null,"templateDate":null,"pdfPageNo":null,"paper":'),
  );
  expect(await readWhole(bytes)).toEqual(WHOLE);
});

test.each([
  ['newerVersion', () => replacing('manifest', () => '{"schemaVersion":"2.0"}')],
  ['notANotebook', async () => Buffer.from('%PDF-1.7')],
  ['notANotebook', () => rezipped((name, text) => [`${name}.txt`, text])],
  ['damaged', async () => (await written()).subarray(0, 400)],
  ['damaged', () => replacing('objects', (text) => text.replace('[0,0,', '["a",0,'))],
  ['damaged', () => replacing('pages', () => '[]')],
  ['tooLarge', () => replacing('objects', () => Buffer.alloc(97 * 1024 * 1024, ' '))],
])('a bad file is refused as %s', async (reason, make) => {
  await expect(readWhole(await make())).rejects.toMatchObject({ reason });
});

test('a file with any bytes changed opens unchanged or is refused', async () => {
  const original = await written();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 }),
      async (changes) => {
        const bytes = Buffer.from(original);
        for (const [at, value] of changes) bytes[at] = value;
        const outcome = await readWhole(bytes).catch((error) => error);
        expect(outcome instanceof FileRefusal ? WHOLE : outcome).toEqual(WHOLE);
      },
    ),
    { numRuns: 200 },
  );
});

test('a copy shares no id with its source', async () => {
  const copy = withNewIds(contents);
  const [copied] = await copy.objectsOf(copy.pages[1].id);
  expect(copied).toEqual({ ...stroke, id: copied.id, pageId: copy.pages[1].id });
  expect(
    new Set([notebook, ...pages, stroke, copy.notebook, ...copy.pages, copied].map(({ id }) => id)).size,
  ).toBe(8);
});
