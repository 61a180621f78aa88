import { readFileSync } from 'node:fs';

import { rectPath } from '@/engine/drawing/path';
import { answerRequests } from '@/services/pdf/host/answerRequests';
import { fromText, toText } from '@/services/pdf/textMessages';

import { tempFile } from './pdfs';

const wasmUri = require.resolve('@embedpdf/pdfium/pdfium.wasm');
const answer = answerRequests({
  load: async (path) => new Uint8Array(readFileSync(path)),
  packPixels: (rgba) => rgba,
  transcode: async (picture) => picture,
});
let count = 0;

/** Calls a host in this process, with the request as a phone would send it. Files are named by their paths. */
export async function ask(method, ...args) {
  const { result, error } = await answer(fromText(toText({ id: 0, wasmUri, method, args })));
  if (error !== undefined) throw new Error(error);
  return result;
}

export const asFile = (bytes, password?) => ({ uri: tempFile(`${count++}.pdf`, bytes), password });

export const pagesOf = async (file) =>
  (await ask('pageSizes', file, 1, await ask('pageCount', file))).map((size, at) => ({
    ...size,
    pageNo: at + 1,
  }));

export const aMark = (rect, style = {}) => ({
  type: 'fill',
  path: rectPath(rect),
  color: '#FF00FF',
  ...style,
});

export const isMark = (red, green, blue) => red > 230 && green < 40 && blue > 230;

/** Exports `pages`, each with optional `ops` and `links`, and gives the result as a file. */
export async function exported(source, pages) {
  const planned = pages.map((page) => ({ ...page, mayHaveMarks: !!page.ops }));
  await ask('beginExport', 'test', { title: 'Test', source, pages: planned });
  for (const [index, { ops = [], links = [] }] of pages.entries()) {
    if (ops.length + links.length) await ask('markPage', 'test', index, { ops, links });
  }
  const bytes = await ask('readExport', 'test', 0, await ask('finishExport', 'test'));
  await ask('endExport', 'test');
  return asFile(bytes, source?.password);
}

/** A whole page as the app shows it, at a pixel a point. */
export async function shown(file, { pageNo, ...size }) {
  const [width, height] = [Math.round(size.width), Math.round(size.height)];
  const { pixels, needsFont } = await ask(
    'render',
    file,
    { pageNo, width, height },
    { minX: 0, minY: 0, maxX: width, maxY: height },
  );
  return { data: pixels, width, height, needsFont };
}
