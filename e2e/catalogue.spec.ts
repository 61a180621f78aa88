import { aPdf } from '../testing/pdfs';

import { control, choose, createNotebook, expect, pageReady, press, reopen, test } from './support/app';
import { expectInk } from './support/pixels';
import { draw, line } from './support/pointers';

test('Acceptance check 7: offline, the content library says so and editing still saves', async ({
  page,
  context,
}) => {
  await createNotebook(page);
  await press(page, 'Back');
  await context.setOffline(true);
  await press(page, 'Content library', 'tab');
  await expect(page.getByText('Connect to browse the library')).toBeVisible();

  await press(page, 'Library', 'tab');
  await press(page, 'Biology');
  await pageReady(page);
  await draw(page, line([100, 200], [300, 200]));
  await press(page, 'Sticker');
  await press(page, 'Find a GIF');
  await expect(page.getByText('Connect to search for GIFs')).toBeVisible();
  await page.waitForTimeout(1000);

  await context.setOffline(false);
  await expect(control(page, 'button', 'Place Star')).toBeVisible();
  await reopen(page);
  await expectInk(page, [150, 190, 100, 20]);
});

test('a download can be cancelled, and an item becomes a notebook that takes a GIF', async ({ page }) => {
  await page.goto('/discover');
  for (const category of ['Books', 'Drawing', 'Study', 'Planners']) {
    await choose(page, category);
    await expect(page.getByRole('button', { name: /^Download / })).toHaveCount(2);
  }
  await page.route('**/library/*', () => {}, { times: 1 });
  await press(page, 'Download Habit tracker');
  await expect(control(page, 'progressbar', 'Downloading Habit tracker')).toBeVisible();
  await press(page, 'Cancel downloading Habit tracker');
  await press(page, 'Download Habit tracker');
  await press(page, 'Open');
  await pageReady(page);
  await expectInk(page, [48, 40, 100, 36]);

  await press(page, 'Sticker');
  await press(page, 'Find a GIF');
  await control(page, 'textbox', 'Search GIFs').fill('love');
  await expect(page.getByRole('button', { name: /^Place / })).toHaveCount(1);
  await press(page, 'Place Heart');
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await expectInk(page, [150, 200, 300, 500], { matches: (r, g, b) => r > 220 && g < 100 && b > 130 });
});

test('a failed listing can be tried again, and a PDF item becomes a notebook', async ({ page }) => {
  const body = Buffer.from(await aPdf(2));
  const item = { id: 'a', fileKey: 'a', title: 'Atlas', description: '', category: 'books', format: 'pdf' };
  await page.route('**/library/a', (route) => route.fulfill({ body }));
  await page.route('**/library', (route) =>
    route.fulfill({ json: { items: [{ ...item, sizeBytes: body.length }] } }),
  );
  await page.route('**/library', (route) => route.abort(), { times: 1 });
  await page.goto('/discover');
  await expect(page.getByText("The server can't be reached")).toBeVisible();
  await press(page, 'Try again');
  await press(page, 'Download Atlas');
  await press(page, 'Open');
  await reopen(page);
  await expect(page.getByText('1 of 2')).toBeVisible();
  await page.goto('/discover');
  await press(page, 'Open Atlas');
  await pageReady(page);
});
