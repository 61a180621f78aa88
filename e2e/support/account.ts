import { randomUUID } from 'node:crypto';

import { control, expect, press } from './app';

export const PASSWORD = 'correct horse';

async function enter(page, action, email) {
  if (page.url() === 'about:blank') await page.goto('/');
  await press(page, 'Settings', 'tab');
  await press(page, action);
  await control(page, 'textbox', 'Email').fill(email);
  await control(page, 'textbox', 'Password').fill(PASSWORD);
  await control(page, 'textbox', 'Password').press('Enter');
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await press(page, 'Library', 'tab');
  return email;
}

/** From any tab (or a blank page) to the Library of a new account. Gives its email address. */
export const register = (page, name = 'user') =>
  enter(page, 'Create account', `${name}@${randomUUID()}.example`);

export const signIn = (page, email) => enter(page, 'Sign in', email);

/** A page in a browser profile of its own. */
export const anotherDevice = async (browser) => (await browser.newContext()).newPage();
