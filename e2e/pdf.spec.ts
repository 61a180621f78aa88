import { degrees, PDFString } from '@cantoo/pdf-lib';

import { aPdf, boxOfPixels, hasPdfTools, popplerPage, popplerText, run, sharedFiles } from '../testing/pdfs';
import { closeSheet, control, expect, pageReady, pickFiles, press, reopen, test } from './support/app';
import { exportPdf, importPdf, pickPdf } from './support/pdf';
import { expectInk, expectNoInk, inkIn } from './support/pixels';
import { draw, line, onPage } from './support/pointers';

const TITLE_LINE = [50, 80, 220, 25];
const AFTER_THE_PEN_MS = 600;
const isTinted = (red, green, blue) => red > 200 && green > 180 && blue < 200;

async function goToPage(page, number) {
  await press(page, 'More');
  await press(page, 'Go to page');
  await control(page, 'textbox', 'Page number').fill(String(number));
  await press(page, 'Go');
  await pageReady(page, number);
}

test('a PDF shows under the ink, and its links, outline and page numbers lead through it', async ({
  page,
  context,
}) => {
  await context.route('https://example.com/**', (route) => route.fulfill({ body: 'Notes' }));
  const pdf = await aPdf(40, ({ context: objects }, pages) => {
    pages[35].setRotation(degrees(90));
    const A = { S: 'URI', URI: PDFString.of('file:///notes.txt') };
    pages[0].node.addAnnot(
      objects.register(objects.obj({ Subtype: 'Link', Rect: [250, 160, 350, 200], Border: [0, 0, 0], A })),
    );
  });
  await importPdf(page, pdf);
  await expect(control(page, 'heading', 'Course')).toBeVisible();
  await expectInk(page, TITLE_LINE);

  // With a pen chosen, a link takes ink like any other spot. The eraser takes the ink and leaves the print.
  await draw(page, line([100, 220], [104, 220], 2));
  await expectInk(page, [95, 215, 15, 10]);
  await expect(page.getByText('1 of 40')).toBeVisible();
  await press(page, 'Eraser');
  await draw(page, [...line([40, 92], [280, 92]), ...line([120, 220], [90, 220])]);
  await expectNoInk(page, [95, 215, 15, 10]);
  await expectInk(page, TITLE_LINE);

  await press(page, 'Read');
  const [website] = await Promise.all([context.waitForEvent('page'), draw(page, [[100, 320]])]);
  await expect(website).toHaveURL('https://example.com/notes');
  await website.close();
  await draw(page, [[300, 320]]);
  await expect(page.getByText('Only web and email links can be opened')).toBeVisible();

  await draw(page, [[100, 220]]);
  await expect(page.getByTestId('page-40')).toBeInViewport();
  await press(page, 'Return to page 1');
  await expect(page.getByText('1 of 40')).toBeVisible();

  await press(page, 'Lasso');
  await draw(page, [[100, 220]]);
  await press(page, 'Return to page 1');

  await press(page, 'More');
  await press(page, 'Outline');
  await page.getByRole('button', { name: /^Chapter 3\b/ }).click();
  await expect(page.getByText('3 of 40')).toBeVisible();

  // Import guessed this page's size.
  await goToPage(page, 36);
  await expect(page.getByTestId('page-36')).toHaveAttribute('data-points', '500');
  await reopen(page, 36);
  await expectInk(page, [395, 50, 25, 220], { number: 36 });
});

test('a PDF is sharp when zoomed, a finger follows its links once a pen writes, and thumbnails lead to pages', async ({
  page,
}) => {
  await importPdf(page, await aPdf());
  await draw(page, line([300, 30], [350, 30]));
  await page.waitForTimeout(AFTER_THE_PEN_MS);
  await draw(page, [[100, 220]], { device: 'touch' });
  await press(page, 'Return to page 1');

  await press(page, 'More');
  await press(page, 'Go to page');
  await press(page, 'Page 2');
  await expect(page.getByText('2 of 3')).toBeVisible();

  // At 800%, the edges of a stretched picture would be about as wide as the letter's strokes.
  const { x, y } = (await onPage(page, 2))([56, 93]);
  await page.mouse.move(x, y);
  await page.keyboard.down('Control');
  for (let step = 0; step < 30; step++) await page.mouse.wheel(0, -100);
  await page.keyboard.up('Control');
  expect((await page.getByTestId('page-2').boundingBox()).width).toBeGreaterThan(400 * 7);
  const count = (matches) => inkIn(page, [50, 88, 11, 14], { number: 2, matches });
  await expect
    .poll(async () => (await count((red) => red > 30 && red < 225)) / (await count((red) => red <= 30)))
    .toBeLessThan(0.2);
});

test('a PDF is stored once, takes a blank page between two of its own, and exports without a deleted one', async ({
  page,
}) => {
  const pdf = await aPdf();
  await importPdf(page, pdf);
  await press(page, 'Back');
  await importPdf(page, pdf, 'Again.pdf');
  const storedSizes = await page.evaluate(async () => {
    const assets = await (await navigator.storage.getDirectory()).getDirectoryHandle('assets');
    return Array.fromAsync(assets.values(), async (handle) => (await handle.getFile()).size);
  });
  expect(storedSizes).toEqual([pdf.length]);

  await press(page, 'Pages');
  await press(page, 'Options for page 1');
  await press(page, 'Add a page after this');
  await press(page, 'Insert page');
  await pageReady(page, 2);
  await expectNoInk(page, TITLE_LINE, { number: 2 });
  await press(page, 'Options for page 3');
  await press(page, 'Delete page');
  await expect(page.getByText(/^\d of 3$/)).toBeVisible();
  const { path } = await exportPdf(page);
  if (hasPdfTools)
    expect(
      popplerText(path)
        .split('\f', 3)
        .map((text) => text.trim()),
    ).toEqual(['Lesson 1 of the course', '', 'Lesson 3 of the course']);
});

test('the highlighter snaps to a line of text, unless that is switched off', async ({ page }) => {
  await importPdf(page, await aPdf(1));
  await press(page, 'Highlighter');
  await expectInk(page, TITLE_LINE);
  const slanted = line([20, 86], [330, 102]);
  const pastTheText = [285, 90, 40, 20];
  await draw(page, slanted);
  await expectInk(page, [60, 98, 20, 4], { matches: isTinted });
  await expectNoInk(page, pastTheText, { matches: isTinted });

  await press(page, 'Highlighter');
  await page.getByRole('switch', { name: /^Snap to PDF text/ }).click();
  await closeSheet(page);
  await draw(page, slanted);
  await expectInk(page, pastTheText, { matches: isTinted });
});

test('a file that cannot be opened says why and leaves no notebook; a protected one asks', async ({
  page,
}) => {
  await page.goto('/');
  await pickPdf(page, Buffer.from('Shopping list'));
  await expect(page.getByText("This file isn't a PDF")).toBeVisible();
  await pickPdf(page, (await aPdf()).subarray(0, 200));
  await expect(page.getByText("This PDF is damaged and can't be read")).toBeVisible();
  await expect(page.getByText('No notebooks yet')).toBeVisible();

  const unlock = async (password) => {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await press(page, 'Unlock');
  };
  await pickPdf(
    page,
    await aPdf(1, (document) => document.encrypt({ userPassword: 'sesame', ownerPassword: 'owner' })),
  );
  await unlock('open');
  await expect(page.getByText("That password doesn't open this PDF")).toBeVisible();
  await unlock('sesame');
  await pageReady(page);
  await expectInk(page, TITLE_LINE);

  await page.reload();
  await unlock('sesame');
  await expectInk(page, TITLE_LINE);
});

for (const { name, path, pages, password = '(none)', UserUnit = '1' } of hasPdfTools
  ? sharedFiles('pdf')
  : []) {
  test(`${name} is imported, written on and exported`, async ({ page }) => {
    test.slow(Number(pages) > 1000);
    const given = password.startsWith('(') ? '' : password;
    await page.goto('/');
    await pickFiles(page, 'Import PDF', path);
    if (given) await page.getByLabel('Password', { exact: true }).fill(given);
    if (given) await press(page, 'Unlock');
    await pageReady(page);
    await expect(page.getByText(`1 of ${pages}`, { exact: true })).toBeVisible();
    await draw(page, line([20, 7], [60, 7]));
    page.setDefaultTimeout(120_000);
    const exported = (await exportPdf(page)).path;
    run('qpdf', `--password=${given}`, '--check', exported);

    // Poppler ignores UserUnit.
    const options = { dpi: 72 * parseFloat(UserUnit), password: given };
    const [before, after] = [path, exported].map((file) => popplerPage(file, 1, options));
    const changed = { ...after, data: after.data.map((value, at) => Math.abs(value - before.data[at])) };
    const box = boxOfPixels(changed, (...channels) => Math.max(...channels) > 20);
    [20, 6, 60, 8].forEach((side, at) => expect(Math.abs(box[at] - side)).toBeLessThanOrEqual(2));
  });
}
