import { aNotebookFile, aPdfFile, importFile } from './kills/activities';
import { Device } from './kills/Device';
import { createNotebook, expect, pickFiles, press, test } from './support/app';
import { cdp, draw, line } from './support/pointers';

const write = (page, y) => draw(page, line([100, y], [200, y]));

test('with the quota used up, the library opens, imports are refused whole, and saving resumes', async ({
  launchOptions,
  baseURL,
  viewport,
}) => {
  test.slow();
  const device = new Device(test.info().outputPath('profile'), {
    ...launchOptions,
    baseURL,
    viewport,
    serviceWorkers: 'block',
  });
  try {
    await device.start({ offline: false });
    const { page } = device;
    const limitTo = async (quotaSize?) =>
      (await cdp(page)).send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
    await createNotebook(page, 'Notes');
    await write(page, 100);
    await press(page, 'Back');
    await expect(page.getByTestId('notebook-card')).toHaveCount(1);
    await device.read('Notes');

    // An open file keeps room that it has reserved, so the limit bites after a reload.
    await limitTo(1);
    await page.reload();
    const files = [await aNotebookFile('Ink'), await aPdfFile('Book')];
    for (const { button, file } of files) {
      await pickFiles(page, button, file);
      await expect(page.getByRole('alert')).toContainText('The storage seems to be full');
      await press(page, 'Dismiss');
      await expect(page.getByRole('alert')).toBeHidden();
    }
    await device.open('Notes');
    await write(page, 200);
    await expect(page.getByRole('alert').getByText('Not saved')).toBeVisible();

    await limitTo();
    await expect(page.getByRole('alert').getByText('Not saved')).toBeHidden();
    await press(page, 'Back');
    await importFile(device, files[0]);
    await device.kill();
    await device.start({ offline: false });
    await expect(device.page.getByTestId('notebook-card')).toHaveCount(2);
    expect((await device.read('Notes')).pages).toEqual([['#111827 100 100', '#111827 100 200']]);
    expect(await device.read('Ink')).toEqual(files[0].whole);
    expect(device.errors).toEqual([]);
  } finally {
    await device.quit();
  }
});

test("a first start that was cut off while making the database's files does no harm", async ({ page }) => {
  await page.goto('/health');
  await page.evaluate(async () => {
    const pool = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await page.goto('/');
  await createNotebook(page);
  await press(page, 'Back');
  await expect(page.getByTestId('notebook-card')).toHaveCount(1);
});
