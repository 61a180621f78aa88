import { PDFDocument } from '@cantoo/pdf-lib';

import { aPdf, sharedFiles } from '@/testing/pdfs';

import { control, createNotebook, expect, pageReady, pickFiles, press, test } from './support/app';
import { importPdf } from './support/pdf';
import { expectInk, expectNoInk } from './support/pixels';
import { draw } from './support/pointers';

const isMark = (red, green, blue) => red > 240 && green > 200 && green < 235 && blue < 190;
const results = (page) => page.getByTestId('search-result');

async function search(page, query) {
  await press(page, 'Search', 'tab');
  await control(page, 'textbox', 'Search notebooks and pages').fill(query);
}

test('Acceptance check 10: searching "mito" finds typed text on page 4, and opens it with the match marked', async ({
  page,
}) => {
  await createNotebook(page);
  await press(page, 'Pages');
  for (let added = 0; added < 3; added++) {
    await press(page, 'Add page');
    await press(page, 'Insert page');
  }
  await pageReady(page, 4);
  await press(page, 'Text');
  await draw(page, [[100, 200]], { number: 4 });
  await page.keyboard.type('mitochondria ');
  await page.keyboard.insertText('即适者生存');
  await press(page, 'Pen');
  await press(page, 'Page 1');
  await press(page, 'Back');

  for (const query of ['适者生存', '生存', 'mito']) {
    await search(page, '%');
    await expect(page.getByText('Nothing found')).toBeVisible();
    await search(page, query);
    await expect(results(page)).toHaveText(['BiologyPage 4mitochondria 即适者生存']);
  }
  await results(page).click();
  await expect(page.getByText('4 of 4')).toBeVisible();
  await pageReady(page, 4);
  await expectInk(page, [95, 185, 30, 30], { number: 4, matches: isMark });
  await expectNoInk(page, [150, 185, 100, 30], { number: 4, matches: isMark });
  await draw(page, [[300, 400]], { number: 4 });
  await expectNoInk(page, [95, 185, 30, 30], { number: 4, matches: isMark });
});

test("titles and a PDF's text are found after a restart, and a PDF with no text says so", async ({
  page,
}) => {
  const scan = await PDFDocument.create();
  scan.addPage();
  await importPdf(page, Buffer.from(await scan.save()), 'Scan.pdf');
  await press(page, 'Back');
  await importPdf(page, await aPdf(40));
  await page.goto('/search');

  await search(page, 'COURSE');
  await expect(results(page).first()).toHaveText('CourseNotebook');
  await search(page, 'lesson');
  await results(page).first().hover();
  const scrollTo = (target) =>
    expect(async () => {
      await page.mouse.wheel(0, 1000);
      await expect(target).toBeInViewport({ timeout: 300 });
    }).toPass();
  await scrollTo(results(page).filter({ hasText: 'Page 30' }));
  await press(page, 'Show more');
  await results(page).last().hover();
  await scrollTo(results(page).filter({ hasText: 'Page 40' }));
  await search(page, 'les 37');
  await expect(results(page)).toHaveText(['CoursePage 37Lesson 37 of the course']);
  await expect(page.getByText('The PDF in “Scan” has no text layer, so it is not searchable.')).toBeVisible();
  await results(page).click();
  await pageReady(page, 37);
  await expectInk(page, [50, 80, 30, 25], { number: 37, matches: isMark });
  await expectNoInk(page, [160, 80, 120, 25], { number: 37, matches: isMark });
});

for (const { name, path, word, password = '(none)' } of sharedFiles('pdf')) {
  test(`${name} is searched`, async ({ page }) => {
    await page.goto('/');
    await pickFiles(page, 'Import PDF', path);
    if (!password.startsWith('(')) {
      await page.getByLabel('Password', { exact: true }).fill(password);
      await press(page, 'Unlock');
    }
    await pageReady(page);
    await press(page, 'Back');
    await search(page, word);
    const hit = results(page)
      .filter({ hasText: /Page \d/ })
      .first();
    await expect(word === '(no text)' ? page.getByText('has no text layer') : hit).toBeVisible({
      timeout: 90_000,
    });
  });
}
