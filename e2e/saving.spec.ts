import { chromium } from '@playwright/test';

import { createNotebook, expect, pageReady, press, reopen, test } from './support/app';
import { expectInk, expectNoInk } from './support/pixels';
import { draw, line } from './support/pointers';

const around = (y) => [90, y - 4, 120, 8];
const across = (y) => line([100, y], [200, y], 4);
const databaseWorker = async (page) => {
  for (const worker of page.workers())
    if (await worker.evaluate(() => 'FileSystemSyncAccessHandle' in self)) return worker;
};

/** Has each write to the database's files first call `self.beforeWrite`, with the file and the bytes. */
async function interceptWrites(page) {
  const worker = await databaseWorker(page);
  await worker.evaluate(() => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.write = function (...args) {
      self.beforeWrite?.(this, ...args);
      return write.apply(this, args);
    };
  });
  return worker;
}

test('a full store shows "Not saved" and keeps the edit until a retry works', async ({ page }) => {
  await createNotebook(page);
  await draw(page, across(100));
  await reopen(page);
  const worker = await interceptWrites(page);
  await worker.evaluate(() => {
    self.beforeWrite = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await draw(page, across(150));
  await expect(page.getByText('Not saved')).toBeVisible();
  for (const y of [100, 150]) await expectInk(page, around(y));
  await worker.evaluate(() => delete self.beforeWrite);
  await expect(page.getByText('Not saved')).toBeHidden();
  await reopen(page);
  for (const y of [100, 150]) await expectInk(page, around(y));
});

test('killed in the middle of a save, the app opens the last whole one', async ({
  launchOptions,
  baseURL,
  viewport,
}) => {
  test.slow();
  const launch = async () => {
    const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
      ...launchOptions,
      baseURL,
      viewport,
      serviceWorkers: 'block',
    });
    return context.pages()[0];
  };
  let page = await launch();
  await createNotebook(page);
  await draw(page, across(100));
  await reopen(page);
  const address = page.url();

  await page.evaluate(() => (new BroadcastChannel('stopped').onmessage = () => (window.stopped = true)));
  const worker = await interceptWrites(page);
  await worker.evaluate(() => {
    let [journal, pagesWritten] = [undefined, 0];
    // Hangs with the database half written. Only the journal takes writes of four bytes.
    self.beforeWrite = (file, { byteLength }) => {
      if (byteLength === 4) journal = file;
      if (byteLength < 4096 || file === journal || ++pagesWritten < 3) return;
      new BroadcastChannel('stopped').postMessage('');
      for (;;);
    };
  });
  await draw(page, across(200));
  await page.waitForFunction(() => window.stopped);
  const crashed = page.waitForEvent('crash');
  void (await page.context().newCDPSession(page)).send('Page.crash').catch(() => {});
  await crashed;
  await page.context().close();

  page = await launch();
  await page.goto(address);
  await pageReady(page);
  await expectInk(page, around(100));
  await expectNoInk(page, around(200));
  await page.context().close();
});

test('a second tab takes over on request, with the work of the first', async ({ page, context }) => {
  await createNotebook(page);
  const second = await context.newPage();
  await second.goto(page.url());
  await draw(page, across(100));
  await press(second, 'Use here');
  await pageReady(second);
  await expectInk(second, around(100));
  await expect(page.getByText('Your notebooks are in use in another tab')).toBeVisible();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app loads and saves with no network after one visit', async ({ page, context }) => {
    await createNotebook(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 90_000 });
    await context.setOffline(true);
    await reopen(page);
    await draw(page, across(100));
    await reopen(page);
    await expectInk(page, around(100));
  });

  test('the large fallback fonts are there offline before their first use', async ({ page, context }) => {
    await createNotebook(page);
    const largeFonts = () =>
      page.evaluate(async () => {
        const lists = await Promise.all(
          (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
        );
        return lists.flat().flatMap(({ url }) => (/NotoSans(SC|JP|KR)/.test(url) ? url : []));
      });
    await expect.poll(largeFonts, { timeout: 90_000 }).toHaveLength(3);
    await context.setOffline(true);
    await reopen(page);
    await press(page, 'Text');
    await draw(page, [[100, 200]], { device: 'mouse' });
    const served = page.waitForResponse(/NotoSansKR/);
    await page.keyboard.insertText('한국어');
    expect((await served).status()).toBe(200);
    await expectInk(page, [105, 190, 40, 20]);
  });
});
