import { spawnServer } from '../testing/server';
import { anotherDevice, PASSWORD, register, signIn } from './support/account';
import { control, expect, pageReady, press, test } from './support/app';
import { contentsOf, openFile } from './support/files';
import { differingPixels, expectInk, pixelsOf } from './support/pixels';

/** It holds every kind of object, a PDF and an imported font. */
const EVERY_KIND = 'testing/released/1.0/notebook.hnp';
const TYPED = [40, 120, 140, 60];

const card = (page) => page.getByTestId('notebook-card');

async function submit(page, field, text, button) {
  await control(page, 'textbox', field).fill(text);
  await press(page, button);
}

async function changeServer(page, url) {
  await page.goto('/');
  await press(page, 'Settings', 'tab');
  await page.getByRole('button', { name: /^Server address/ }).click();
  await submit(page, 'Server address', 'my server', 'Save');
  await expect(page.getByText('Enter an address such as')).toBeVisible();
  await submit(page, 'Server address', ` ${new URL(url).host}/`, 'Save');
  await expect(page.getByText(url, { exact: true })).toBeVisible();
}

test('on another server, fonts and media sync, and deleting the account signs out both devices and keeps their notebooks', async ({
  page,
  browser,
  baseURL,
}) => {
  test.slow();
  const server = await spawnServer({ DATA_DIR: test.info().outputPath('server'), ALLOWED_ORIGINS: baseURL });
  try {
    await changeServer(page, server.url);
    const email = await register(page);
    await openFile(page, EVERY_KIND);
    const { ids, ...original } = await contentsOf(page);
    await page.reload();
    await pageReady(page);
    await expectInk(page, TYPED);
    const typed = await pixelsOf(page, TYPED);
    await press(page, 'Back');
    await expect(card(page)).toContainText('Synced');

    const other = await anotherDevice(browser);
    await changeServer(other, server.url);
    await signIn(other, email);
    await press(other, 'Every kind');
    await pageReady(other);
    await expect.poll(async () => differingPixels(typed, await pixelsOf(other, TYPED))).toBe(0);
    expect(await contentsOf(other)).toEqual({ ...original, ids, fonts: ['Noto Sans Hebrew'] });
    await press(other, 'Back');

    await press(other, 'Settings', 'tab');
    await press(other, 'Delete account');
    await submit(other, 'Password', 'not the one', 'Delete my account');
    await expect(other.getByText('The password is wrong.')).toBeVisible();
    await submit(other, 'Password', PASSWORD, 'Delete my account');
    await expect(other.getByText('Your account was deleted.')).toBeVisible();
    await press(other, 'Library', 'tab');
    await expect(card(other)).toContainText('On device');
    await other.context().close();

    // Leaving the Editor syncs, unless the timer has already done so.
    await press(page, 'Every kind');
    await pageReady(page);
    await press(page, 'Back');
    await expect(page.getByText('You were signed out.')).toBeVisible();
    await press(page, 'Dismiss');
    await expect(card(page)).toContainText('On device');
    await register(page);
    await press(page, 'Settings', 'tab');
    await press(page, 'Add to this account');
    await press(page, 'Library', 'tab');
    await expect(card(page)).toContainText('Synced');
  } finally {
    await server.stop('SIGKILL');
  }
});
