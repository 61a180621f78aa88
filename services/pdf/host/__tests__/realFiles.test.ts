/** @jest-environment-options {"customExportConditions": []} */
import { statSync } from 'node:fs';

import { rectAt } from '@/engine/geometry/rect';
import { foldText } from '@/engine/search/foldText';
import { aMark, ask, exported, isMark, pagesOf } from '@/testing/pdfHost';
import { boxOfPixels, hasPdfTools, popplerPage, removeTempFiles, run, sharedFiles } from '@/testing/pdfs';

afterAll(removeTempFiles);

const files = hasPdfTools ? sharedFiles('pdf') : [];

if (!files.length) test.skip('real PDFs need SHARED_DATA, qpdf and poppler', () => {});

for (const { name, path, pages: pageCount, word, word_page: wordPage, password: given, UserUnit } of files) {
  test(`${name} opens, takes a mark and exports`, async () => {
    const password = given?.startsWith('(') ? '' : (given ?? '');
    const source = { uri: path, password };
    const pages = await pagesOf(source);
    expect(pages).toHaveLength(Number(pageCount));
    if (wordPage)
      expect(foldText(await ask('plainText', source, Number(wordPage)))).toContain(foldText(word));

    const marked = pages.slice(0, 4).map((page) => ({ ...page, ops: [aMark(rectAt(20, 4, 30, 8))] }));
    const { uri } = await exported(source, [...marked, ...pages.slice(4)]);
    run('qpdf', `--password=${password}`, '--check', uri);
    expect(statSync(uri).size).toBeLessThan(statSync(path).size * 1.05 + 5000);
    // Poppler ignores UserUnit.
    const dpi = 72 * parseFloat(UserUnit ?? '1');
    for (const { pageNo } of marked) {
      const box = boxOfPixels(popplerPage(uri, pageNo, { dpi, password }), isMark);
      [20, 4, 50, 12].forEach((side, at) => expect(Math.abs(box[at] - side)).toBeLessThanOrEqual(1));
    }

    const last = await exported(source, pages.slice(-1));
    run('qpdf', `--password=${password}`, '--check', last.uri);
    const options = { dpi: dpi / 2, password };
    expect(popplerPage(last.uri, 1, options).data.equals(popplerPage(path, pages.length, options).data)).toBe(
      true,
    );
  }, 180_000);
}
