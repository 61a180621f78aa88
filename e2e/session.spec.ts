import { aPdf } from '../testing/pdfs';
import { register } from './support/account';
import {
  closeSheet,
  control,
  createNotebook,
  expect,
  pageReady,
  PHONE,
  pickFiles,
  press,
  reopen,
  test,
} from './support/app';
import { contentsOf } from './support/files';
import { importPdf } from './support/pdf';
import { aBlinkingGif, addImage, aPng } from './support/pictures';
import { expectInk, expectNoInk } from './support/pixels';
import { draw, line } from './support/pointers';

const row = (y) => [90, y - 15, 220, 30];
const write = (page, y) => draw(page, line([100, y], [300, y]));
const live = (page) => control(page, 'button', 'Live, 2 people');

async function aGuest(browser, baseURL) {
  const guest = await (await browser.newContext({ baseURL, viewport: PHONE, colorScheme: 'dark' })).newPage();
  await register(guest, 'grace');
  return guest;
}

async function start(host) {
  await press(host, 'More');
  await press(host, 'Start session');
  await expect(host.getByText(/Guests get the whole notebook/)).toBeVisible();
  await press(host, 'Start session');
  return host.getByTestId('session-code').innerText();
}

async function say(page, text) {
  await page.getByRole('button', { name: /^Chat/ }).click();
  await control(page, 'textbox', 'Message').fill(text);
  await press(page, 'Send');
}

test('Acceptance check 9: a guest’s stroke reaches the host, and chat reaches both', async ({
  page: host,
  browser,
  baseURL,
}) => {
  const [guest] = await Promise.all([aGuest(browser, baseURL), register(host, 'hana')]);
  await createNotebook(host);
  await write(host, 100);
  const code = await start(host);
  await expect(control(host, 'img', 'QR code of the invite link')).toBeVisible();

  await press(guest, 'Join');
  await control(guest, 'textbox', 'Session code').fill('000000');
  await press(guest, 'Join session');
  await expect(guest.getByText('No open session has this code.')).toBeVisible();
  await control(guest, 'textbox', 'Session code').fill(code.toLowerCase());
  await press(guest, 'Join session');
  await pageReady(guest);
  await expectInk(guest, row(100));
  await expect(host.getByTestId('participant')).toHaveText([/grace.*Guest/, /hana \(you\).*Host/]);
  await closeSheet(host);

  await write(host, 150);
  await write(guest, 200);
  await expectInk(host, row(200));
  await expectInk(guest, row(150));
  await press(host, 'Undo');
  await expectNoInk(guest, row(150));
  await expectInk(host, row(200));

  await say(guest, '<b>Hello</b>');
  await expect(control(host, 'button', 'Chat (1)')).toBeVisible();
  await say(host, 'Welcome');
  for (const page of [host, guest]) {
    await expect(page.getByTestId('chat-message')).toHaveText([/\d.*<b>Hello<\/b>$/, /\d.*Welcome$/]);
    await closeSheet(page);
  }
  await press(guest, 'Call');
  await press(guest, 'Video call');
  await expect(guest.getByText(/Calls are unavailable/)).toBeVisible();
  await guest.context().close();
});

test('pages, pictures and fonts are shared through a drop and a reload, and the guest keeps a copy', async ({
  page: host,
  browser,
  baseURL,
}) => {
  test.slow();
  const [guest] = await Promise.all([aGuest(browser, baseURL), register(host, 'hana')]);
  await press(host, 'Settings', 'tab');
  await press(host, 'Fonts');
  await pickFiles(
    host,
    'Import font',
    'node_modules/@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf',
  );
  await expect(host.getByRole('alert')).toBeVisible();
  await host.goto('/');
  await createNotebook(host);
  await write(host, 50);
  const code = await start(host);
  await closeSheet(host);
  await guest.goto(`/join/${code}`);
  await press(guest, 'Join session');
  await expect(live(guest)).toBeVisible();
  await pageReady(guest);

  await guest.context().setOffline(true);
  await expect(control(guest, 'button', 'Connecting…')).toBeVisible();
  await write(guest, 100);
  await write(host, 150);
  await press(host, 'Text');
  await draw(host, [[100, 200]], { device: 'mouse' });
  await host.getByRole('button', { name: /^Font:/ }).click();
  await control(host, 'textbox', 'Search fonts').fill('amiri');
  await press(host, 'Amiri');
  await expect(control(host, 'textbox', 'Text box')).toBeFocused();
  await host.keyboard.type('Shared');
  await press(host, 'Done');
  await reopen(host);
  await guest.context().setOffline(false);
  await expectInk(host, row(100));
  await expectInk(guest, row(150));

  await addImage(
    guest,
    aPng(60, 60, () => [255, 0, 0]),
  );
  await expectInk(host, [0, 0, 595, 700], { matches: (red, green) => red > 240 && green < 20 });
  for (const name of ['Pages', 'Add page', 'Insert page']) await press(host, name);
  await expect(guest.getByText(/of 2$/).first()).toBeVisible();

  await live(host).click();
  await press(host, 'Restore snapshot as a copy');
  await expect(host.getByText(/as it was before the session/).last()).toBeVisible();
  await press(host, 'End session');
  await press(host, 'End session');
  await expect(guest.getByText(/Your copy is in the Library/)).toBeVisible();
  await reopen(guest);
  const [{ ids: hostIds, ...original }, { ids, ...copy }] = [await contentsOf(host), await contentsOf(guest)];
  expect(copy).toEqual(original);
  expect([copy.fonts.length, copy.assets.length, ids.length]).toEqual([1, 2, 7]);
  expect(ids.filter((id) => hostIds.includes(id))).toEqual([]);

  await press(host, 'Back');
  await press(host, 'Biology (before session)');
  await pageReady(host);
  await expectInk(host, row(50));
  await expectNoInk(host, row(100));

  await press(guest, 'Back');
  await guest.context().setOffline(true);
  await press(guest, 'Join');
  await expect(guest.getByText('Connect to start or join a session.')).toBeVisible();
  await guest.context().close();
});

test.describe('with a microphone and a camera', () => {
  test.use({ permissions: ['microphone', 'camera'] });

  test('a PDF, shapes and media are shared, and the guest’s copy syncs to its own account', async ({
    page: host,
    browser,
    baseURL,
  }) => {
    test.slow();
    const [guest] = await Promise.all([aGuest(browser, baseURL), register(host, 'hana')]);
    await importPdf(host, Buffer.from(await aPdf(2)));
    const code = await start(host);
    await closeSheet(host);
    await guest.goto(`/join/${code}`);
    await press(guest, 'Join session');
    await pageReady(guest);
    await expectInk(guest, [50, 80, 220, 25]);

    for (const name of ['Shape', 'Rectangle']) await press(guest, name);
    await draw(guest, line([250, 20], [350, 60], 3));
    await expectInk(host, [280, 55, 40, 10]);
    await addImage(host, aBlinkingGif());
    for (const [from, to, kind] of [
      [guest, host, 'audio'],
      [host, guest, 'video'],
    ]) {
      await press(from, kind === 'audio' ? 'Audio' : 'Video');
      await press(from, `Record ${kind}`);
      if (kind === 'video') await press(from, 'Start recording');
      await from
        .getByRole('timer')
        .filter({ hasText: /0:0[2-9]/ })
        .waitFor();
      await press(from, 'Stop recording');
      await to.getByRole('button', { name: new RegExp(`^Play ${kind}`) }).waitFor();
    }
    await guest.getByRole('button', { name: /^Play video/ }).click();
    await expect
      .poll(() => guest.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0.5);

    await live(host).click();
    await press(host, 'End session');
    await press(host, 'End session');
    await expect(guest.getByText(/Your copy is in the Library/)).toBeVisible();
    await reopen(guest);
    const [{ ids, ...original }, copy] = [await contentsOf(host), await contentsOf(guest)];
    expect(copy).toEqual({ ...original, ids: expect.not.arrayContaining(ids) });
    expect(copy.payloads.map(({ length }) => length)).toEqual([4, 0]);
    await press(guest, 'Back');
    await expect(guest.getByTestId('notebook-card')).toContainText('Synced');
    await guest.context().close();
  });
});
