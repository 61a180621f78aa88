/** @jest-environment-options {"customExportConditions": []} */
import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import { degrees, PDFName, PDFString } from '@cantoo/pdf-lib';

import { rectAt } from '@/engine/geometry/rect';
import { aMark, asFile, ask, exported, isMark, pagesOf, shown } from '@/testing/pdfHost';
import {
  aPdf,
  boxOfPixels,
  hasPdfTools,
  popplerPage,
  popplerText,
  removeTempFiles,
  run,
} from '@/testing/pdfs';

afterAll(removeTempFiles);

const withTools = hasPdfTools ? test : test.skip;
const CORNER = { ops: [aMark(rectAt(10, 20, 30, 15))] };
const BLANK = { width: 300, height: 200 };
const pixelAt = ({ data, width }, x, y) => [...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3)];
const linkAt = (file, page, y) => ask('linkAt', file, page, { x: 60, y });
const uncompressed = ({ uri }) =>
  run('qpdf', '--qdf', '--object-streams=disable', uri, '-').toString('latin1');

withTools(
  'a mark keeps its spot on pages that are turned and cropped, and on a page between them',
  async () => {
    const source = asFile(
      await aPdf(4, (_, pages) =>
        pages.forEach((page, at) => {
          page.setRotation(degrees(at * 90));
          page.setCropBox(30, 60, 370, 440);
        }),
      ),
    );
    const pages = await pagesOf(source);
    const file = await exported(
      source,
      [...pages.slice(0, 2), BLANK, ...pages.slice(2)].map((page) => ({ ...page, ...CORNER })),
    );
    run('qpdf', '--check', file.uri);
    for (const pageNo of [1, 2, 3, 4, 5])
      expect(boxOfPixels(popplerPage(file.uri, pageNo), isMark)).toEqual([10, 20, 40, 35]);
  },
);

const DOUBLED = '2 0 0 2 0 0 cm';
const FLATE = { Filter: 'FlateDecode' };
const squares = Array.from({ length: 500 }, (_, at) => `${at} 0 5 5 re f`).join(' ');

withTools.each([
  ['saves its state more often than it restores it', `${DOUBLED} q 0 0 9 9 re W n q`],
  ['restores more often than it saves', `Q Q ${DOUBLED}`],
  ['has operators in its text, names and comments', `${DOUBLED} q /Q MP BT (\\) (Q) Q) Tj ET % Q\n`],
  ['has operators in a picture', `${DOUBLED} q BI /W 4 /H 1 /BPC 8 /CS /G ID Q (Q EI`],
  ['ends in the middle of a word', `${DOUBLED} q BT [(Less`],
  ['ends in the middle of a path', '0 0 m 400 0 l 400 500 l 0'],
  ['is cut off', deflateSync(`${DOUBLED} q ${squares}`).subarray(0, 400), FLATE],
  ['is empty, though it is said to be compressed', '', FLATE],
  ['cannot be decoded', 'Not compressed at all', FLATE],
])('a mark keeps its spot in a range, on a page whose content %s', async (_, content, entries = {}) => {
  const source = asFile(
    await aPdf(2, ({ context }, [{ node }]) =>
      node.set(PDFName.of('Contents'), context.register(context.stream(content, entries))),
    ),
  );
  const [page] = await pagesOf(source);
  const file = await exported(source, [{ ...page, ...CORNER }]);
  for (const picture of [popplerPage(file.uri, 1), await shown(file, page)])
    expect(boxOfPixels(picture, isMark)).toEqual([10, 20, 40, 35]);
});

withTools('a highlight tints a scan and leaves its print black, here and in another viewer', async () => {
  const source = asFile(
    await aPdf(1, ({ context }, [{ node }]) => {
      const picture = {
        Subtype: 'Image',
        Width: 2,
        Height: 1,
        ColorSpace: 'DeviceGray',
        BitsPerComponent: 8,
      };
      const Scan = context.register(context.stream(Uint8Array.of(0, 255), picture));
      node.set(PDFName.of('Resources'), context.obj({ XObject: { Scan } }));
      node.set(PDFName.of('Contents'), context.register(context.stream('400 0 0 500 0 0 cm /Scan Do')));
    }),
  );
  const [page] = await pagesOf(source);
  const highlight = aMark(rectAt(0, 40, 400, 20), { color: '#FFFF00', opacity: 0.5, blend: 'multiply' });
  const file = await exported(source, [{ ...page, ops: [highlight] }]);
  for (const picture of [popplerPage(file.uri, 1), await shown(file, page)]) {
    expect(pixelAt(picture, 20, 50)).toEqual([0, 0, 0]);
    expect(pixelAt(picture, 380, 50)).toEqual([255, 255, expect.closeTo(127, -1)]);
  }
});

test('links and the outline follow their pages through reordering, copying and drawing', async () => {
  const source = asFile(await aPdf());
  const [first, second, third] = await pagesOf(source);
  const links = [
    { rect: rectAt(50, 10, 50, 20), target: 3 },
    { rect: rectAt(50, 50, 50, 20), target: 'https://example.com/(ü)' },
  ];
  const file = await exported(source, [{ ...BLANK, links }, third, { ...first, ...CORNER }, second, first]);
  const pages = await pagesOf(file);
  for (const page of [pages[2], pages[4]]) {
    expect(await linkAt(file, page, 210)).toMatchObject({ destination: { pageNo: 2 } });
    expect(await linkAt(file, page, 310)).toEqual({ url: 'https://example.com/notes' });
  }
  expect(boxOfPixels(await shown(file, pages[4]), isMark)[0]).toBe(Infinity);
  expect(await linkAt(file, pages[0], 20)).toMatchObject({ destination: { pageNo: 4 } });
  expect(await linkAt(file, pages[0], 60)).toEqual({ url: 'https://example.com/(%C3%BC)' });
  expect((await ask('outline', file)).map(({ link }) => link.destination.pageNo)).toEqual([3, 4, 2]);
});

test('a link that gives its page by number follows it when a page is put before it', async () => {
  const source = asFile(
    await aPdf(3, ({ context }, [{ node }]) =>
      node.addAnnot(
        context.register(context.obj({ Subtype: 'Link', Rect: [50, 0, 99, 40], Dest: [1, 'Fit'] })),
      ),
    ),
  );
  const file = await exported(source, [BLANK, ...(await pagesOf(source))]);
  expect(await linkAt(file, (await pagesOf(file))[1], 480)).toMatchObject({ destination: { pageNo: 3 } });
});

withTools('nothing of a page that is left out stays in the file', async () => {
  const source = asFile(
    await aPdf(3, (document, pages) => {
      const { context } = document;
      const field = document.getForm().createTextField('Secret field');
      field.addToPage(pages[2]);
      field.acroField.dict.set(PDFName.of('V'), PDFString.of('Secret answer'));
      const annotate = (at, entries) => {
        const ref = context.register(context.obj({ Rect: [300, 0, 320, 20], ...entries }));
        pages[at].node.addAnnot(ref);
        return ref;
      };
      const note = annotate(2, { Subtype: 'Text', Contents: PDFString.of('Secret note') });
      annotate(1, { Subtype: 'Link', A: { S: 'Hide', T: note } });
      annotate(1, { Subtype: 'Link', A: { S: 'ResetForm', Fields: [field.ref] } });
      const form = (text) =>
        context.register(context.stream(`% ${text}\n`, { Subtype: 'Form', BBox: [0, 0, 1, 1] }));
      const shared = context.register(
        context.obj({
          XObject: { F0: form('Figure one'), F1: form('Figure two'), F2: form('Secret figure') },
          ExtGState: { Masked: { SMask: { S: 'Alpha', G: form('Secret mask') } } },
        }),
      );
      pages.forEach(({ node }, at) => {
        node.set(PDFName.of('Resources'), shared);
        node.set(
          PDFName.of('Contents'),
          context.register(context.stream(`/F${at} Do % ${at === 2 ? 'Secret' : ''}`)),
        );
      });
    }),
  );
  expect(uncompressed(source)).toMatch(/Secret figure/);
  const pages = await pagesOf(source);
  const file = await exported(source, [{ ...pages[0], ...CORNER }, pages[1]]);
  run('qpdf', '--check', file.uri);
  const contents = uncompressed(file);
  expect(contents.match(/Secret.*|Chapter 3|Widget|\/FT/g)).toBeNull();
  expect(contents).toMatch(/Figure one/);
  expect(contents).toMatch(/Figure two/);
  expect(await linkAt(file, pages[0], 210)).toBeNull();
  expect((await ask('outline', file)).map(({ title }) => title)).toEqual(['Chapter 1', 'Chapter 2']);
});

withTools('a protected file keeps its password', async () => {
  const locked = await aPdf(1, (document) =>
    document.encrypt({ userPassword: 'sesame', ownerPassword: 'owner' }),
  );
  const source = asFile(locked, 'sesame');
  const file = await exported(source, [{ ...(await pagesOf(source))[0], ...CORNER }]);
  await expect(ask('pageCount', { uri: file.uri })).rejects.toThrow('password');
  run('qpdf', '--password=sesame', '--check', file.uri);
  expect(popplerText(file.uri, '-upw', 'sesame')).toContain('Lesson 1');
});

test('2 MB of 100 pages with one mark stays 2 MB, and its text stays text', async () => {
  const source = asFile(
    await aPdf(100, ({ context }, pages) => {
      const picture = {
        Subtype: 'Image',
        Width: 200,
        Height: 100,
        ColorSpace: 'DeviceGray',
        BitsPerComponent: 8,
      };
      for (const { node } of pages)
        node.newXObject('Noise', context.register(context.stream(randomBytes(20_000), picture)));
    }),
  );
  const [first, ...rest] = await pagesOf(source);
  const file = await exported(source, [{ ...first, ...CORNER }, ...rest]);
  expect(statSync(file.uri).size / statSync(source.uri).size).toBeCloseTo(1, 1);
  expect(await ask('plainText', file, 1)).toBe('Lesson 1 of the course');
});

withTools(
  'annotations that the file holds show and survive, and ink on a form field stays on top',
  async () => {
    const source = asFile(
      await aPdf(1, (document, [page]) => {
        const ink = {
          Subtype: 'Ink',
          Rect: [200, 90, 300, 110],
          InkList: [[210, 100, 290, 100]],
          BS: { W: 8 },
          C: [0, 0, 1],
        };
        const highlight = {
          Subtype: 'Highlight',
          Rect: [200, 40, 300, 60],
          QuadPoints: [200, 60, 300, 60, 200, 40, 300, 40],
          C: [0, 1, 0],
        };
        for (const annotation of [ink, highlight])
          page.node.addAnnot(document.context.register(document.context.obj(annotation)));
        for (const y of [450, 10]) {
          const field = document.getForm().createTextField(`Field ${y}`);
          field.setText(`Answer ${y}`);
          field.addToPage(page, { x: 0, y, width: 190, height: 45 });
        }
      }),
    );
    const [page] = await pagesOf(source);
    const file = await exported(source, [{ ...page, ...CORNER }]);
    for (const picture of [await shown(source, page), await shown(file, page), popplerPage(file.uri, 1)]) {
      expect(pixelAt(picture, 250, 400)).toEqual([0, 0, 255]);
      expect(pixelAt(picture, 250, 450)).toEqual([0, 255, 0]);
    }
    expect(boxOfPixels(popplerPage(file.uri, 1), isMark)).toEqual([10, 20, 40, 35]);
    expect(popplerText(file.uri)).toMatch(/Answer 450[^]*Answer 10/);
    expect(await ask('plainText', source, 1)).toContain('Answer 450');
    expect(uncompressed(file).match(/\/Subtype \/(Widget|Ink|Highlight)/g)).toHaveLength(3);
  },
);
