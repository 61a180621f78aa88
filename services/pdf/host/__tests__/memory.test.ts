/** @jest-environment-options {"customExportConditions": []} */
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { rectAt } from '@/engine/geometry/rect';
import { aPdf } from '@/testing/pdfs';

import { pdfCalls } from '../pdfCalls';
import { Pdfium } from '../Pdfium';

const [PAGES, SIDE] = [400, 320];

test('reading on through a long scan takes no more memory, and every page still reads', async () => {
  const bytes = await aPdf(PAGES, ({ context }, pages) => {
    const picture = {
      Subtype: 'Image',
      Width: SIDE,
      Height: SIDE,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    };
    for (const { node } of pages) {
      const name = node.newXObject(
        'Scan',
        context.register(context.stream(randomBytes(SIDE * SIDE), picture)),
      );
      node.addContentStream(context.register(context.stream(`q 99 0 0 99 0 0 cm ${name} Do Q`)));
    }
  });
  const pdfium = await Pdfium.start(
    new Uint8Array(readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'))),
  );
  const calls = pdfCalls(pdfium, { load: async () => bytes, packPixels: (rgba) => rgba }, () => {});
  const file = { uri: 'scan.pdf' };
  const sizes = [];
  for (let pageNo = 1; pageNo <= PAGES; pageNo++) {
    await calls.render(file, { pageNo, width: 40, height: 50 }, rectAt(0, 0, 40, 50));
    expect(await calls.plainText(file, pageNo)).toBe(`Lesson ${pageNo} of the course`);
    sizes.push(pdfium.heap.length);
  }
  expect(sizes.at(-1)).toBe(sizes[PAGES / 4]);
}, 60_000);
