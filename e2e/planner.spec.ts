import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { hasPdfTools, popplerText, run } from '@/testing/pdfs';

import {
  choose,
  control,
  createNotebook,
  download,
  expect,
  pageReady,
  PHONE,
  press,
  test,
} from './support/app';
import { exportPdf } from './support/pdf';
import { expectInk, expectNoInk, inkIn } from './support/pixels';
import { draw, line } from './support/pointers';

/** A Wednesday evening in New York, when it is already Thursday in UTC. */
async function openOnWednesday(page) {
  await page.clock.install({ time: new Date('2027-01-06T22:00:00-05:00') });
  await page.goto('/');
}

async function storedPages(page) {
  await press(page, 'Export');
  const zip = await JSZip.loadAsync(await readFile((await download(page, 'Export notebook file')).path));
  const pages = JSON.parse(await zip.file('pages.json').async('string'));
  return pages.map(({ templateKind, templateDate }) => `${templateKind} ${templateDate}`);
}

test.use({ timezoneId: 'America/New_York' });

for (const [locale, first, printed] of [
  ['en-US', '2027-01-03', 'January 3, 2027 – January 9, 2027'],
  ['en-GB', '2027-01-04', '4 January 2027 – 10 January 2027'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("Acceptance check 4: a weekly planner made on a Wednesday shows this week from the locale's start day", async ({
      page,
    }) => {
      await openOnWednesday(page);
      await createNotebook(page, 'Week', ['Weekly planner', 'A4']);
      await expectInk(page, [28, 28, 120, 32]);
      expect(await storedPages(page)).toEqual([`weekly ${first}`]);
      if (!hasPdfTools) return;
      await page.reload();
      await pageReady(page);
      const { path } = await exportPdf(page);
      expect(popplerText(path)).toContain(printed);
      expect(
        String(run('pdfimages', '-list', path))
          .trim()
          .split('\n'),
      ).toHaveLength(2);
    });
  });
}

test('a daily planner starts today, cannot be erased, and goes on day by day', async ({ page }) => {
  await openOnWednesday(page);
  await createNotebook(page, 'Days', ['Daily planner', 'A4']);
  const title = [28, 28, 160, 32];
  await expectInk(page, title);
  const printed = await inkIn(page, title);
  await draw(page, line([300, 45], [340, 45]));
  await expectInk(page, [295, 35, 50, 20]);
  await press(page, 'Eraser');
  await draw(page, line([30, 45], [400, 45], 60));
  await expectNoInk(page, [295, 35, 50, 20]);
  expect(await inkIn(page, title)).toBe(printed);

  await page.mouse.move(400, 600);
  await page.mouse.wheel(0, 2000);
  await press(page, 'Pull or tap for another page');
  await press(page, 'Pages');
  await press(page, 'Page 1');
  await press(page, 'Add page');
  await expect(control(page, 'radio', 'Daily planner')).toBeChecked();
  await press(page, 'Insert page');
  expect(await storedPages(page)).toEqual(['daily 2027-01-06', 'daily 2027-01-07', 'daily 2027-01-08']);
});

test('on a phone, a monthly planner takes a chosen day and the week start from Settings', async ({
  page,
}) => {
  await page.setViewportSize(PHONE);
  await openOnWednesday(page);
  await press(page, 'Settings', 'tab');
  await choose(page, 'Saturday');
  await press(page, 'New notebook');
  await control(page, 'textbox', 'Title').fill('February');
  await choose(page, 'Monthly planner');
  await press(page, 'Start date: Wednesday, January 6, 2027');
  await press(page, 'Next month');
  await press(page, 'Sunday, February 14, 2027');
  await press(page, 'Create');
  await pageReady(page);
  expect(await storedPages(page)).toEqual([
    'monthly 2027-02-01',
    ...['01-30', '02-06', '02-13', '02-20', '02-27'].map((day) => `weekly 2027-${day}`),
  ]);
});
