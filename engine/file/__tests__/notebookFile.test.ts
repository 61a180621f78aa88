import { randomBytes } from 'node:crypto';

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

test('entries of many slices, and empty ones, come back whole here and in another reader', async () => {
  const points = Array.from({ length: 20_000 }, (_, at) => [at % 500, (at * at) % 700]);
  const long = aStroke(pages[0].id, points);
  const bytesOf = { noise: new Uint8Array(randomBytes(100_000)), empty: new Uint8Array() };
  const assets = Object.keys(bytesOf).map((id) => ({ id, kind: 'audio', mime: 'audio/mp4' }));
  const bytes = Buffer.concat(
    await writeNotebookFile({ notebook, pages: [pages[0]], objectsOf: async () => [long] }, async () => ({
      assets,
      fonts: [],
      assetBytes: async (id) => bytesOf[id],
    })),
  );
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const stored = await zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
  for (const file of [await readNotebookFile(bytes), await readNotebookFile(stored)]) {
    expect(await file.objectsOf(pages[0].id)).toEqual([long]);
    for (const { id } of assets) expect(await file.assetBytes(id)).toEqual(bytesOf[id]);
  }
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
