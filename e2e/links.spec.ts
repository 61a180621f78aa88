import { readFile } from 'node:fs/promises';

import { PDFDocument } from '@cantoo/pdf-lib';

import { choose, control, createNotebook, expect, pageReady, press, reopen, test } from './support/app';
import { exportPdf } from './support/pdf';
import { expectInk } from './support/pixels';
import { draw, line } from './support/pointers';

const expectOnPage = (page, position) => expect(page.getByText(position, { exact: true })).toBeVisible();

test("a stylus tap on a planner's link makes a dot, and a tap in Read mode goes to the week", async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-02-10T12:00:00') });
  await createNotebook(page, 'Month', ['Monthly planner', 'A4']);
  await draw(page, [[300, 260]]);
  await expectInk(page, [296, 256, 8, 8]);
  await expectOnPage(page, '1 of 6');

  await press(page, 'Read');
  await draw(page, [[300, 260]]);
  await expectOnPage(page, '3 of 6');
  await press(page, 'Return to page 1');
  await expectOnPage(page, '1 of 6');

  const [grid] = (await PDFDocument.load(await readFile((await exportPdf(page)).path))).getPages();
  expect(grid.node.Annots().size()).toBe(5);
});

test('the link tool links to a website and to a page, which is followed to its new number and missed when it goes', async ({
  page,
  context,
}) => {
  await context.route('https://example.com/**', (route) => route.fulfill({ body: 'A stand-in' }));
  await createNotebook(page);
  await press(page, 'Pages');
  await press(page, 'Add page');
  await press(page, 'Insert page');
  await press(page, 'Page 1');
  await pageReady(page);

  await press(page, 'Link');
  await draw(page, line([100, 100], [250, 140]));
  await control(page, 'textbox', 'Address').fill('javascript:alert(1)');
  await press(page, 'Add link');
  await expect(page.getByText('Enter a web or email address')).toBeVisible();
  await control(page, 'textbox', 'Address').fill('example.com');
  await press(page, 'Add link');
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await draw(page, [[100, 300]]);
  await choose(page, 'Page');
  await control(page, 'textbox', 'Page number').fill('3');
  await press(page, 'Add link');
  await expect(page.getByText('Enter a page from 1 to 2.')).toBeVisible();
  await control(page, 'textbox', 'Page number').fill('2');
  await control(page, 'textbox', 'Label').fill('Summary');
  await press(page, 'Add link');
  await expectInk(page, [100, 290, 60, 18]);

  await reopen(page);
  await press(page, 'Read');
  const [website] = await Promise.all([context.waitForEvent('page'), draw(page, [[170, 120]])]);
  await expect(website).toHaveURL('https://example.com/');
  await website.close();

  await press(page, 'Pages');
  await press(page, 'Options for page 1');
  await press(page, 'Duplicate page');
  await expectOnPage(page, '2 of 3');
  await pageReady(page, 2);
  await draw(page, [[120, 300]], { number: 2 });
  await expectOnPage(page, '3 of 3');
  await press(page, 'Options for page 3');
  await press(page, 'Delete page');
  await press(page, 'Page 1');
  await pageReady(page);
  await draw(page, [[120, 300]]);
  await expect(page.getByText('This link leads to a page that was deleted')).toBeVisible();
});
