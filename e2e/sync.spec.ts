import { aPdf } from '../testing/pdfs';
import { anotherDevice, register, signIn } from './support/account';
import { control, createNotebook, expect, pageReady, PHONE, press, test } from './support/app';
import { importPdf } from './support/pdf';
import { draw, line } from './support/pointers';

const cards = (page) => page.getByTestId('notebook-card');

async function writeOffline(page, y) {
  await press(page, 'Biology');
  await pageReady(page);
  await page.context().setOffline(true);
  await draw(page, line([100, y], [300, y]));
  await press(page, 'Back');
  await expect(cards(page)).toContainText('Pending');
}

test('Acceptance check 8: offline edits on two devices conflict, and "Keep cloud" leaves a copy', async ({
  page,
  browser,
}) => {
  const email = await register(page);
  await createNotebook(page);
  await press(page, 'Back');
  await expect(cards(page)).toContainText('Synced');
  const other = await anotherDevice(browser);
  await other.setViewportSize(PHONE);
  await signIn(other, email);
  await expect(cards(other)).toContainText('Synced');

  await writeOffline(page, 200);
  await writeOffline(other, 300);
  await page.context().setOffline(false);
  await expect(cards(page)).toContainText('Synced');
  await other.context().setOffline(false);
  await expect(other.getByText(/^Edited .+ on .+/)).toHaveCount(2);
  await expect(control(other, 'button', 'Keep this device')).toBeVisible();
  await press(other, 'Keep cloud');
  await expect(control(other, 'button', 'Biology (conflict copy)')).toBeVisible();
  await expect(cards(other)).toContainText(['Synced', 'Synced']);

  await page.reload();
  await expect(cards(page)).toContainText(['Synced', 'Synced']);
});

test("a new notebook's cut-off upload is retried, and the next account does not get it unasked", async ({
  page,
}) => {
  await register(page);
  let uploads = 0;
  await page.route('**/notebooks/*', (route) =>
    route.request().method() === 'PUT' && ++uploads === 1 ? route.abort('connectionreset') : route.continue(),
  );
  await createNotebook(page);
  await press(page, 'Back');
  await expect(cards(page)).toContainText('Synced');
  expect(uploads).toBe(2);

  await press(page, 'Settings', 'tab');
  await press(page, 'Sign out');
  await register(page);
  await expect(cards(page)).toContainText('On device');
  await press(page, 'Settings', 'tab');
  await expect(page.getByText('Last synced')).toBeVisible();
  expect(uploads).toBe(2);
  await press(page, 'Add to this account');
  await expect.poll(() => uploads).toBe(3);
});

test('a PDF reaches a new device, and a confirmed purge removes it there', async ({ page, browser }) => {
  const email = await register(page);
  await importPdf(page, Buffer.from(await aPdf(2)));
  await press(page, 'Back');
  await expect(cards(page)).toContainText('Synced');
  const other = await anotherDevice(browser);
  await signIn(other, email);
  await expect(cards(other)).toContainText('Synced');

  await press(other, 'Notebook options');
  await press(other, 'Delete');
  await press(other, 'Bin');
  await press(other, 'Delete for good');
  await press(other, 'Delete for good');
  await expect(other.getByText('The bin is empty')).toBeVisible();
  const purged = other.waitForResponse((reply) => reply.request().method() === 'DELETE' && reply.ok());
  await other.reload();
  await purged;
  await page.reload();
  await expect(page.getByText('No notebooks yet')).toBeVisible();
});
