import { control, createNotebook, expect, press, test } from './support/app';

test('Acceptance check 12: an entitlement hides the banner until it expires', async ({ page }) => {
  const banner = control(page, 'complementary', 'Advertisement');
  await createNotebook(page);
  await expect(banner).toBeHidden();
  await press(page, 'Back');
  await expect(banner).toBeVisible();

  await press(page, 'Remove ads');
  await expect(page.getByText('nothing is charged')).toBeVisible();
  await press(page, 'Yearly: no charge');
  await expect(page.getByText('Ad-free until December 31, 2099')).toBeVisible();
  await press(page, 'Content library', 'tab');
  await expect(control(page, 'radio', 'Books')).toBeVisible();
  await expect(banner).toBeHidden();

  await page.goto('/');
  await expect(control(page, 'button', 'Biology')).toBeVisible();
  await expect(banner).toBeHidden();

  await page.clock.setFixedTime('2100-01-02');
  await page.goto('/discover');
  await expect(banner).toBeVisible();
});

test('Restore purchases removes the banner', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Remove ads');
  await press(page, 'Restore purchases');
  await expect(page.getByText('Ad-free until')).toBeVisible();
  await press(page, 'Library', 'tab');
  await expect(page.getByText('No notebooks yet')).toBeVisible();
  await expect(control(page, 'complementary', 'Advertisement')).toBeHidden();
});
