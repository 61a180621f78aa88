import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PDFDocument, PDFString, StandardFonts } from '@cantoo/pdf-lib';
import { PNG } from 'pngjs';

import { SHARED_DATA } from './sharedData';

/** qpdf and poppler are the other viewers that exports are checked in. */
export const hasPdfTools = ['qpdf', 'pdftoppm'].every((tool) => !spawnSync(tool, ['-h']).error);

let folder;

export function tempFile(name, bytes?) {
  if (!folder) {
    folder = mkdtempSync(join(tmpdir(), 'pdfs-'));
    process.once('exit', removeTempFiles);
  }
  const path = join(folder, name);
  if (bytes) writeFileSync(path, bytes);
  return path;
}

export function removeTempFiles() {
  if (folder) rmSync(folder, { recursive: true, force: true });
  folder = undefined;
}

export const run = (tool, ...args) =>
  execFileSync(tool, args.map(String), { maxBuffer: 2 ** 28, stdio: ['ignore', 'pipe', 'pipe'] });

/** A page as poppler shows it. */
export const popplerPage = (path, pageNo, { dpi = 72, password = '' } = {}) =>
  PNG.sync.read(
    run('pdftoppm', '-png', '-cropbox', '-r', dpi, '-f', pageNo, '-l', pageNo, '-upw', password, path),
  );

export const popplerText = (path, ...options) => run('pdftotext', ...options, path, '-').toString();

/** The box, as `[left, top, right, bottom]` in pixels, of the pixels that pass `matches(red, green, blue)`. */
export function boxOfPixels({ data, width }, matches) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < data.length; at += 4) {
    if (!matches(data[at], data[at + 1], data[at + 2])) continue;
    const [x, y] = [(at / 4) % width, Math.floor(at / 4 / width)];
    box.splice(
      0,
      4,
      Math.min(box[0], x),
      Math.min(box[1], y),
      Math.max(box[2], x + 1),
      Math.max(box[3], y + 1),
    );
  }
  return box;
}

/**
 * Pages of 400 x 500 that each say "Lesson N of the course" on a baseline 100 from the top. The first links to the last
 * (at 50, 200) and to a website (at 50, 300), and the outline has an item a page. `change` may alter it before it is saved.
 */
export async function aPdf(pageCount = 3, change = (_document, _pages) => {}) {
  const document = await PDFDocument.create();
  const { context } = document;
  const font = await document.embedFont(StandardFonts.Helvetica);
  const pages = Array.from({ length: pageCount }, (_, at) => {
    const page = document.addPage([400, 500]);
    page.drawText(`Lesson ${at + 1} of the course`, { font, x: 50, y: 400, size: 20 });
    return page;
  });
  const link = (top, leads) =>
    pages[0].node.addAnnot(
      context.register(
        context.obj({
          Type: 'Annot',
          Subtype: 'Link',
          Rect: [50, 500 - top - 40, 200, 500 - top],
          Border: [0, 0, 0],
          ...leads,
        }),
      ),
    );
  link(200, { Dest: [pages.at(-1).ref, 'XYZ', 0, 450, null] });
  link(300, { A: { S: 'URI', URI: PDFString.of('https://example.com/notes') } });

  const outline = context.nextRef();
  const items = pages.map(() => context.nextRef());
  items.forEach((ref, at) => {
    const Title = PDFString.of(`Chapter ${at + 1}`);
    const item = {
      Title,
      Parent: outline,
      Prev: items[at - 1],
      Next: items[at + 1],
      Dest: [pages[at].ref, 'Fit'],
    };
    context.assign(ref, context.obj(item));
  });
  context.assign(outline, context.obj({ First: items[0], Last: items.at(-1), Count: pageCount }));
  document.catalog.set(context.obj('Outlines'), outline);
  await change(document, pages);
  return Buffer.from(await document.save());
}

/** The real files that `SHARED_DATA` lists under a folder, with the facts that it gives for each. None without it. */
export function sharedFiles(folderName) {
  const rows = SHARED_DATA ? readFileSync(join(SHARED_DATA, 'files.tsv'), 'utf8').split('\n') : [];
  return rows
    .filter((row) => row.startsWith(`${folderName}/`))
    .map((row) => {
      const cells = row.split('\t');
      const facts = cells
        .at(-1)
        .split('; ')
        .map((fact) => fact.split(/=(.*)/, 2));
      return { ...Object.fromEntries(facts), name: cells[0], path: join(SHARED_DATA, cells[0]) };
    });
}
