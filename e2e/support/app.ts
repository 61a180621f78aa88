import { test as base, expect, type Locator, type Page } from '@playwright/test';

export { expect };

type Role = Parameters<Page['getByRole']>[0];
export type Files = Parameters<Locator['setInputFiles']>[0];

export const PHONE = { width: 360, height: 740 };
export const TABLET = { width: 820, height: 1180 };

/** Every test also fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** The control with exactly this role and name, in the topmost sheet if it has one. */
export const control = (page: Page, role: Role, name: string): Locator =>
  page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

export const press = (page: Page, name: string, role: Role = 'button') => control(page, role, name).click();

export const choose = (page: Page, name: string) => press(page, name, 'radio');

export async function closeSheet(page: Page) {
  const open = await page.locator('[aria-modal]').count();
  await press(page, 'Close');
  await expect(page.locator('[aria-modal]')).toHaveCount(open - 1);
}

/** Waits until page `number` is in memory and takes ink. */
export const pageReady = (page: Page, number = 1) =>
  page.getByTestId(`page-${number}`).locator('div').first().waitFor({ state: 'attached' });

/** From the Library (or a blank tab) to the Editor of a new notebook. `choices` are labels on the form. */
export async function createNotebook(page: Page, title = 'Biology', choices = ['Blank', 'A4']) {
  if (page.url() === 'about:blank') await page.goto('/');
  await press(page, 'New notebook');
  await control(page, 'textbox', 'Title').fill(title);
  for (const choice of choices) await choose(page, choice);
  await press(page, 'Create');
  await pageReady(page);
}

/** Reloads the Editor after the second within which edits must be on disk. */
export async function reopen(page: Page, number = 1) {
  await page.waitForTimeout(1000);
  await page.reload();
  await pageReady(page, number);
}

/** Presses a button that opens the file picker, and picks `files`: paths, or `{ name, mimeType, buffer }`. */
export async function pickFiles(page: Page, name: string, files: Files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await chooser.setFiles(files);
}

/** Presses a button that downloads a file. */
export async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return { name: file.suggestedFilename(), path: await file.path() };
}
