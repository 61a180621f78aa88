import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import JSZip from 'jszip';

import { SHARED_DATA } from '../testing/sharedData';
import { control, createNotebook, expect, pickFiles, press, reopen, test } from './support/app';
import { exportFile, notebookFile, openFile } from './support/files';
import { differingPixels, expectInk, pixelsOf } from './support/pixels';
import { draw } from './support/pointers';

const amiri = (style) => readFileSync(`node_modules/@expo-google-fonts/amiri/${style}/Amiri_${style}.ttf`);
const file = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });
const AREA = [60, 60, 420, 120];
const REFUSAL = "This file type isn't supported on this device";

async function importFonts(page, files) {
  await page.goto('/');
  await press(page, 'Settings', 'tab');
  await press(page, 'Fonts');
  await pickFiles(page, 'Import font', files);
  await expect(page.getByRole('alert')).toBeVisible();
}

async function typeIn(page, family, y, type) {
  await draw(page, [[80, y]], { device: 'mouse' });
  await page.getByRole('button', { name: /^Font:/ }).click();
  await control(page, 'textbox', 'Search fonts').fill(family.toLowerCase());
  await press(page, family);
  await expect(control(page, 'textbox', 'Text box')).toBeFocused();
  await type();
  await press(page, 'Done');
}

test('a family is imported, typed in, removed, and travels in the notebook file', async ({
  page,
  browser,
  baseURL,
  viewport,
}) => {
  const [regular, bold] = [amiri('400Regular'), amiri('700Bold')];
  await importFonts(page, [
    file('REGULAR.TTF', regular),
    file('photo.ttf', readFileSync('assets/icon.png')),
    file('bold.bin', bold),
    file('cut.otf', bold.subarray(0, 9000)),
    file('again.ttf', regular),
  ]);
  await expect(page.getByRole('alert')).toContainText(
    `${REFUSAL}. “photo.ttf” is not a TrueType or OpenType font.`,
  );
  await expect(page.getByRole('alert')).toContainText(`${REFUSAL}. “cut.otf” is damaged or cut off.`);
  await expect(page.getByText(/^\d+ kB$/)).toHaveCount(2);

  await page.goto('/');
  await createNotebook(page);
  const address = page.url();
  await press(page, 'Text');
  await typeIn(page, 'Amiri', 100, async () => {
    await page.keyboard.type('Plain ');
    await page.keyboard.press('Control+b');
    await page.keyboard.type('bold ');
    await page.keyboard.press('Control+i');
    await page.keyboard.type('slanted');
  });
  await reopen(page);
  await expectInk(page, AREA);
  const typed = await pixelsOf(page, AREA);
  const expectSame = (other) =>
    expect.poll(async () => differingPixels(typed, await pixelsOf(other, AREA))).toBe(0);

  await page.goto('/settings/fonts');
  await press(page, 'Remove Amiri');
  await press(page, 'Remove font');
  await expect(page.getByText('No fonts of your own yet')).toBeVisible();
  await page.goto(address);
  await expectInk(page, AREA);
  await expectSame(page);

  const exported = readFileSync((await exportFile(page)).path);
  const fonts = JSON.parse(await (await JSZip.loadAsync(exported)).file('fonts.json').async('string'));
  expect(fonts.map(({ family }) => family)).toEqual(['Amiri', 'Amiri']);
  const fresh = await browser.newPage({ baseURL, viewport, serviceWorkers: 'block' });
  await openFile(fresh, file('Biology.hnp', exported));
  await expectSame(fresh);
  await fresh.close();
});

test('no script shows as boxes, whatever the font', async ({ page }) => {
  // Each pair has the same number of characters, so boxes would make its two lines look the same.
  const pairs = [
    ['αβγ', 'ξπω'],
    ['жзи', 'щъы'],
    ['عبر', 'سلم'],
    ['אבג', 'שלם'],
    ['कखग', 'तथद'],
    ['这们说', '语门东'],
    ['あいう', 'カキク'],
    ['한국어', '가나다'],
    ['😀🌱', '🚀📚'],
  ];
  const box = (content, x, y) => ({
    kind: 'text',
    x,
    y,
    w: 100,
    h: 30,
    payload: { content, fontId: 'script', size: 20, align: 'center' },
  });
  const left = 12 / 1.33719;
  await openFile(
    page,
    await notebookFile([
      pairs.flatMap((pair, row) =>
        pair.map((text, column) => box(text, left + (column * 400) / 1.33719, 40 + row * 50)),
      ),
    ]),
  );
  for (const row of pairs.keys()) {
    const area = (column) => [left + (column * 400) / 1.33719, 36 + row * 50, 100, 44];
    for (const column of [0, 1]) await expectInk(page, area(column));
    expect(differingPixels(await pixelsOf(page, area(0)), await pixelsOf(page, area(1)))).toBeGreaterThan(
      100,
    );
  }
});

test('every real font imports under its family and draws, and WOFF2 is refused', async ({ page }) => {
  test.skip(!SHARED_DATA);
  const folder = join(SHARED_DATA, 'fonts');
  await importFonts(
    page,
    readdirSync(folder).map((name) => join(folder, name)),
  );
  await expect(page.getByRole('alert')).toHaveText(
    /^.?11 font files imported\.\s+This file type[^\n]+woff2” is a WOFF web font/,
  );
  const families = [
    'Amiri',
    'Bungee Color',
    'Fantasque Sans Mono',
    'Indie Flower',
    'Mada',
    'Noto Sans',
    'Noto Sans Devanagari',
    'Source Sans Pro',
  ];
  const listed = await page
    .getByRole('button', { name: /^Remove / })
    .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
  expect(listed).toEqual(families.map((family) => `Remove ${family}`));

  await page.goto('/');
  await createNotebook(page);
  await press(page, 'Text');
  for (const [row, family] of families.entries()) {
    await typeIn(page, family, 100 + row * 60, () => page.keyboard.insertText(`${family} सीख مرحبا`));
    await expectInk(page, [70, 80 + row * 60, 60, 40], {
      matches: (red, green, blue) => red + green + blue < 600,
    });
  }
  await page.screenshot({ path: test.info().outputPath('families.png') });
});
