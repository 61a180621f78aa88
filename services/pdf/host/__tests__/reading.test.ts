/** @jest-environment-options {"customExportConditions": []} */
import { degrees, PDFName, PDFNumber, PDFString } from '@cantoo/pdf-lib';

import { rectAt } from '@/engine/geometry/rect';
import { lineBoxes } from '@/engine/pdf/pageText';
import { aMark, asFile, ask, exported, isMark, pagesOf, shown } from '@/testing/pdfHost';
import { aPdf, boxOfPixels, removeTempFiles } from '@/testing/pdfs';

afterAll(removeTempFiles);

const isDark = (red) => red < 128;

test('sizes follow the CropBox, the rotation and the UserUnit', async () => {
  const pdf = await aPdf(3, (_, pages) => {
    pages[0].setCropBox(40, 100, 360, 400);
    pages[1].setRotation(degrees(270));
    pages[2].setMediaBox(0, 0, 8.5, 11);
    pages[2].node.set(PDFName.of('UserUnit'), PDFNumber.of(72));
  });
  expect(await pagesOf(asFile(pdf))).toMatchObject([
    { width: 360, height: 400 },
    { width: 500, height: 400 },
    { width: 612, height: 792 },
  ]);
});

test.each([0, 90, 180, 270])(
  'on a cropped page turned by %i, a text box lies around its pixels',
  async (angle) => {
    const file = asFile(
      await aPdf(1, (_, [page]) => {
        page.setCropBox(30, 60, 370, 440);
        page.setRotation(degrees(angle));
      }),
    );
    const [page] = await pagesOf(file);
    const placed = await ask('placedText', file, page);
    expect(placed.text).toBe('Lesson 1 of the course');
    expect(await ask('plainText', file, 1)).toBe(placed.text);
    const lines = lineBoxes(placed);
    expect(lines).toHaveLength(1);
    const { minX, minY, maxX, maxY } = lines[0];
    const [left, top, right, bottom] = boxOfPixels(await shown(file, page), isDark);
    for (const margin of [left - minX, top - minY, maxX - right, maxY - bottom]) {
      expect(margin).toBeGreaterThan(-1);
      expect(margin).toBeLessThan(7);
    }
  },
);

test('links and the outline lead to pages and addresses, and a circular outline ends', async () => {
  const file = asFile(
    await aPdf(3, ({ catalog }) => {
      const outline = catalog.lookup(PDFName.of('Outlines'));
      outline.lookup(PDFName.of('Last')).set(PDFName.of('Next'), outline.get(PDFName.of('First')));
    }),
  );
  const pages = await pagesOf(file);
  const { destination } = await ask('linkAt', file, pages[0], { x: 60, y: 210 });
  expect(destination.pageNo).toBe(3);
  expect((await ask('locate', file, pages[2], destination.point)).y).toBeCloseTo(50);
  expect(await ask('linkAt', file, pages[0], { x: 60, y: 310 })).toEqual({
    url: 'https://example.com/notes',
  });
  expect(await ask('linkAt', file, pages[0], { x: 300, y: 310 })).toBeNull();
  expect((await ask('outline', file)).map(({ title, link }) => [title, link.destination.pageNo])).toEqual([
    ['Chapter 1', 1],
    ['Chapter 2', 2],
    ['Chapter 3', 3],
  ]);
});

test('one damaged page has no text, and keeps no other from being read, marked or exported', async () => {
  const file = asFile(await aPdf(3, ({ context }, pages) => context.delete(pages[1].ref)));
  const pages = await pagesOf(file);
  const copy = await exported(
    file,
    pages.map((page) => ({ ...page, ops: [aMark(rectAt(10, 20, 30, 15))] })),
  );
  for (const read of [file, copy]) {
    const texts = await Promise.all(pages.map(({ pageNo }) => ask('plainText', read, pageNo)));
    expect(texts).toEqual(['Lesson 1 of the course', '', 'Lesson 3 of the course']);
  }
  expect(boxOfPixels(await shown(copy, pages[1]), isMark)).toEqual([10, 20, 40, 35]);
});

test('each way of not opening has its own fault', async () => {
  const locked = await aPdf(1, (document) =>
    document.encrypt({ userPassword: 'sésame', ownerPassword: 'owner' }),
  );
  await expect(ask('pageCount', asFile(locked, 'open'))).rejects.toThrow('password');
  await expect(ask('pageCount', asFile(locked, 'sésame'))).resolves.toBe(1);
  await expect(ask('pageCount', asFile(Buffer.from('A list')))).rejects.toThrow('notPdf');
  await expect(ask('pageCount', asFile(Buffer.alloc(0)))).rejects.toThrow('notPdf');
  await expect(ask('pageCount', asFile((await aPdf()).subarray(0, 200)))).rejects.toThrow('damaged');
});

test('Japanese text whose font is not in the file asks for one, and then shows', async () => {
  const file = asFile(
    await aPdf(1, ({ context }, [{ node }]) => {
      const CIDSystemInfo = {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Japan1'),
        Supplement: 2,
      };
      const FontDescriptor = { FontName: 'MS-Gothic', Flags: 4 };
      const DescendantFonts = [
        { Subtype: 'CIDFontType2', BaseFont: 'MS-Gothic', CIDSystemInfo, FontDescriptor },
      ];
      const font = {
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: 'MS-Gothic',
        Encoding: '90ms-RKSJ-H',
        DescendantFonts,
      };
      node.set(PDFName.of('Resources'), context.obj({ Font: { J: font } }));
      node.set(
        PDFName.of('Contents'),
        context.register(context.stream('BT /J 40 Tf 50 400 Td <82a082a2> Tj ET')),
      );
    }),
  );
  const [page] = await pagesOf(file);
  expect((await shown(file, page)).needsFont).toBe('japanese');
  await ask(
    'addFont',
    'japanese',
    require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
  );
  const [left, , right] = boxOfPixels(await shown(file, page), isDark);
  expect(right - left).toBeGreaterThan(60);
  expect(await ask('plainText', file, 1)).toBe('あい');
});
