import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import JSZip from 'jszip';

import { aPdf, boxOfPixels, hasPdfTools, popplerPage, popplerText, run, sharedFiles } from '../testing/pdfs';
import { choose, control, createNotebook, download, expect, pageReady, press, test } from './support/app';
import { exportFile, notebookFile, openFile, strokeJson } from './support/files';
import { likeness } from './support/likeness';
import { exportPdf, importPdf } from './support/pdf';
import { expectInk, pixelsOf } from './support/pixels';
import { draw, line } from './support/pointers';

/** At the tests' window width, this page shows at two pixels a point, which is 144 dpi. */
const PAGE = { width: 398, height: 460 };
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const isYellow = (red, green, blue) => red > 200 && green > 180 && blue < 200;

const textJson = (content, [x, y, w], payload = {}, fields = {}) => ({
  kind: 'text',
  ...{ x, y, w, h: 30, ...fields },
  payload: { content, fontId: null, size: 13, align: 'left', ...payload },
});

/** One page of `objects`. Each asset is `{ kind, bytes }`, with its position as its id, and as its font's. */
async function fileOf(objects, assets = []) {
  const file = await notebookFile([objects], { page: PAGE });
  const zip = await JSZip.loadAsync(file.buffer);
  const entries = assets.map(({ kind }, at) => ({ id: `${at}`, kind, mime: 'application/octet-stream' }));
  const fonts = entries
    .filter(({ kind }) => kind === 'font')
    .map(({ id }) => ({ id, family: `Font ${id}`, assetId: id }));
  zip.file('assets.json', JSON.stringify(entries)).file('fonts.json', JSON.stringify(fonts));
  assets.forEach(({ bytes }, at) => zip.file(`assets/${at}`, bytes));
  return { ...file, buffer: await zip.generateAsync({ type: 'nodebuffer' }) };
}

/** Opens the file, exports it, and holds poppler's picture of the export beside the screen's. */
async function expectExportLikeScreen(page, file) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openFile(page, file);
  await press(page, 'Read');
  const { path } = await exportPdf(page);
  run('qpdf', '--check', path);
  const printed = popplerPage(path, 1, { dpi: 144 });
  const area = [0, 0, PAGE.width, PAGE.height];
  await expect
    .poll(async () => likeness(printed, await pixelsOf(page, area)), { timeout: 8000 })
    .toBeGreaterThan(0.99);
  return { path, printed };
}

test('Acceptance check 3: a 3-page PDF is highlighted on page 2 and exported, and the original stays as it was', async ({
  page,
}) => {
  const original = await aPdf(3);
  await importPdf(page, original);
  await press(page, 'Highlighter');
  await page.mouse.move(400, 600);
  await page.mouse.wheel(0, 900);
  await pageReady(page, 2);
  await expectInk(page, [50, 80, 220, 25], { number: 2 });
  await draw(page, line([50, 93], [200, 95]), { number: 2 });
  await expectInk(page, [50, 80, 220, 25], { number: 2, matches: isYellow });

  const { name, path } = await exportPdf(page);
  expect(name).toBe('Course.pdf');
  expect((await PDFDocument.load(readFileSync(path))).getPageCount()).toBe(3);
  const kept = await JSZip.loadAsync(readFileSync((await exportFile(page)).path));
  expect(sha256(await kept.file(/^assets\/./)[0].async('uint8array'))).toBe(sha256(original));

  // The export is opened in the app as well, so that this much is checked without poppler.
  await press(page, 'Back');
  await importPdf(page, readFileSync(path));
  await page.mouse.move(400, 600);
  await page.mouse.wheel(0, 900);
  await expectInk(page, [50, 80, 220, 25], { number: 2, matches: isYellow });
  if (hasPdfTools) {
    const [left, top, right, bottom] = boxOfPixels(popplerPage(path, 2), isYellow);
    expect([left < 52, top > 70, right > 195, bottom < 110]).toEqual([true, true, true, true]);
  }
});

test('a range is checked and exported, a long export can be cancelled, and Settings has the defaults', async ({
  page,
}) => {
  await importPdf(page, await aPdf(1500));
  const downloads = [];
  page.on('download', (file) => downloads.push(file));
  await press(page, 'Export');
  await expect(page.getByText(/holds the whole original PDF/)).toBeVisible();
  await press(page, 'Export PDF');
  await press(page, 'Cancel');
  await choose(page, 'Some pages');
  await control(page, 'textbox', 'Page range').fill('1-3, 1501');
  await press(page, 'Export PDF');
  await expect(page.getByText('Use page numbers from 1 to 1500')).toBeVisible();
  await control(page, 'textbox', 'Page range').fill('1-3, 7');
  const { path } = await download(page, 'Export PDF');
  expect((await PDFDocument.load(readFileSync(path))).getPageCount()).toBe(4);
  expect(downloads).toHaveLength(1);

  await page.goto('/settings');
  await page.getByRole('switch', { name: /^Include the paper/ }).click();
  await press(page, 'Library', 'tab');
  await createNotebook(page, 'Squares', ['Grid', 'A4']);
  await press(page, 'Export');
  await expect(control(page, 'switch', /^Include the paper/)).not.toBeChecked();
  const plain = await download(page, 'Export PDF');
  if (hasPdfTools) expect(boxOfPixels(popplerPage(plain.path, 1), (red) => red < 255)[0]).toBe(Infinity);
});

test('links that were placed on a page lead on in the export, unless they are unsafe or lead nowhere', async ({
  page,
}) => {
  const targets = [
    { targetPageId: 'p1' },
    { url: 'https://example.com/notes' },
    { url: 'file:///notes.txt' },
    { targetPageId: 'gone' },
  ];
  const links = targets.map((payload, at) => ({
    kind: 'link',
    x: 50,
    y: 50 + at * 60,
    w: 120,
    h: 30,
    payload,
  }));
  await openFile(page, await notebookFile([links, []]));
  const [first, second] = (await PDFDocument.load(readFileSync((await exportPdf(page)).path))).getPages();
  const annotations = first.node.Annots();
  const entry = (dict, key) => dict.lookup(PDFName.of(key));
  expect(annotations.size()).toBe(2);
  expect(entry(annotations.lookup(0), 'Dest').get(0)).toBe(second.ref);
  expect(entry(annotations.lookup(0), 'Rect').asRectangle()).toMatchObject({
    x: 50,
    y: expect.closeTo(761.89),
    width: 120,
  });
  expect(entry(entry(annotations.lookup(1), 'A'), 'URI').decodeText()).toBe('https://example.com/notes');
});

test.describe('the export is what the screen shows', () => {
  test.skip(!hasPdfTools, 'needs qpdf and poppler');

  test('every pen and shape', async ({ page }) => {
    const wave = (x, y) =>
      Array.from({ length: 40 }, (_, at) => [x + at * 2.5, y + 9 * Math.sin(at / 3), 0.2 + at / 55]);
    const dashes = ['solid', 'dashed', 'dotted'];
    const pens = [
      ...['ballpoint', 'fountain', 'brush'].map((style) => ({ style, width: 3 })),
      ...['round', 'chisel'].map((tip) => ({ tip, width: 12, isHighlighter: true, color: '#FDE047' })),
      { width: 5, opacity: 0.5, color: '#DC2626' },
    ];
    const strokes = pens.flatMap((pen, row) =>
      dashes.map((dash, column) => strokeJson(wave(15 + column * 128, 25 + row * 34), { ...pen, dash })),
    );
    const corners = [
      [0, 0],
      [55, 5],
      [60, 55],
      [5, 50],
    ];
    const forms = {
      line: 2,
      arc: 3,
      curve: 4,
      polyline: 4,
      axes: 3,
      polygon: 3,
      rectangle: 4,
      ellipse: 4,
      regular: 4,
      star: 4,
    };
    const shapes = Object.entries(forms).map(([form, count], at) => ({
      kind: 'shape',
      ...{ x: 15 + (at % 5) * 76, y: 250 + Math.floor(at / 5) * 85, w: 60, h: 55 },
      payload: {
        form,
        points: corners.slice(0, count),
        dash: dashes[at % 3],
        heads: 'end',
        radius: 8,
        fill: at % 2 ? '#2563EB' : null,
      },
    }));
    const { printed } = await expectExportLikeScreen(
      page,
      await fileOf([...strokes, ...shapes, strokeJson([[200, 435]], { width: 6 })]),
    );
    expect(printed.data[(870 * printed.width + 400) * 4]).toBeLessThan(50);
  });

  test('every text style, in each bundled font and script', async ({ page }) => {
    const styles = [
      {},
      { bold: true },
      { italic: true },
      { bold: true, italic: true },
      { underline: true, color: '#DC2626' },
      { strike: true },
      { script: 'super' },
      { script: 'sub' },
      { highlight: '#FDE047' },
    ];
    const spans = styles.map((style) => ({ length: 6, ...style }));
    const prose = 'Waffles travel over AVA Town, and justified lines break in the same places.';
    const { path } = await expectExportLikeScreen(
      page,
      await fileOf([
        ...['sans', 'serif', 'mono', 'marker', 'script'].map((fontId, at) =>
          textJson('Tofia '.repeat(9), [10, 8 + at * 24, 380], { fontId, spans, size: 11 }),
        ),
        ...['left', 'center', 'right', 'justify'].map((align, at) =>
          textJson(prose, [10 + at * 96, 135, 88], { align, size: 10 }),
        ),
        textJson('One\nTwo\nThree', [10, 225, 100], {
          paragraphs: [{ list: 'bullet' }, { list: 'number' }, { list: 'tick', ticked: true }],
        }),
        textJson(
          'Boxed and turned',
          [150, 240, 130],
          { box: { border: '#2563EB', padding: 4 } },
          { rotation: 15 },
        ),
        textJson(
          'مرحبا (بالعالم) 123!\nשלום (((עולם))) [[[א]]] <<<ב>>>\nHello! 你好 こんにちは 안녕 🙂 café',
          [10, 310, 370],
          { size: 20 },
        ),
      ]),
    );
    const text = popplerText(path, '-raw');
    for (const word of ['Waffles', 'justified', 'Boxed', '你好', 'café', 'שלום'])
      expect(text).toContain(word);
    expect(run('pdffonts', path).toString()).not.toMatch(/Identity-H +no/);
  });

  test('thirty lines, with the last word highlighted', async ({ page }) => {
    const content = `${'A line of the lecture\n'.repeat(29)}Finally mitochondria`;
    const spans = [{ length: content.length - 12 }, { length: 12, highlight: '#FDE047' }];
    const { path } = await expectExportLikeScreen(
      page,
      await fileOf([textJson(content, [20, 10, 300], { size: 11, spans })]),
    );
    const word = /xMin="(.+)" yMin="(.+)" xMax="(.+)" yMax="(.+)">mitochondria/.exec(
      popplerText(path, '-bbox'),
    );
    boxOfPixels(popplerPage(path, 1), isYellow).forEach((side, at) =>
      expect(Math.abs(side - Number(word[at + 1]))).toBeLessThan(3),
    );
  });

  const importable = sharedFiles('fonts').filter(({ name }) => !name.endsWith('.woff2'));
  const ownFont = { name: 'Lora', path: 'node_modules/@expo-google-fonts/lora/500Medium/Lora_500Medium.ttf' };
  for (const { name, path: fontPath } of [ownFont, ...importable]) {
    test(`text in the imported font ${name}`, async ({ page }) => {
      const content =
        'Official waffles travel over AVA Town, 1/2 past 10 (or so).\nمرحبا بالعالم الجميل\nहिन्दी क्षत्रिय किताब';
      const sample = /Devanagari/.test(name) ? content : content.replace(/\n.*$/, '');
      const looks = [{}, { bold: true, italic: true }].map((look, at) =>
        textJson(sample, [15, 15 + at * 220, 360], {
          fontId: '0',
          size: 22,
          spans: [{ length: sample.length, ...look }],
        }),
      );
      const { path } = await expectExportLikeScreen(
        page,
        await fileOf(looks, [{ kind: 'font', bytes: readFileSync(fontPath) }]),
      );
      expect(popplerText(path)).toMatch(/Official waffles/i);
      if (sample === content) expect(popplerText(path)).toContain('किताब');
    });
  }

  test('pictures, upright, and a GIF as its first frame', async ({ page }) => {
    // Two frames of one pixel: red, then blue.
    const frame = (color) => `21f904000a0000002c0000000001000100000202${color}0100`;
    const gif = Buffer.from(`47494638396101000100800000ff00000000ff${frame('44')}${frame('4c')}3b`, 'hex');
    const assets = [
      { kind: 'gif', bytes: gif },
      ...sharedFiles('images').map(({ path }) => ({ kind: 'image', bytes: readFileSync(path) })),
    ];
    const objects = assets.map(({ kind }, at) => ({
      kind,
      x: 10 + (at % 3) * 128,
      y: 10 + Math.floor(at / 3) * 140,
      w: 120,
      h: 120,
      payload: { assetId: `${at}` },
    }));
    const { printed } = await expectExportLikeScreen(page, await fileOf(objects, assets));
    const at = (140 * printed.width + 140) * 4;
    expect([...printed.data.subarray(at, at + 3)]).toEqual([255, 0, 0]);
  });
});
