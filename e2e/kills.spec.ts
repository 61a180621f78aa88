import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { ACTIVITIES, aNotebookFile, importFile, NOTES, SHARED } from './kills/activities';
import { Cloud } from './kills/Cloud';
import { Device } from './kills/Device';
import { register } from './support/account';
import { createNotebook, expect, press, test } from './support/app';

const KILLS = Number(process.env.KILLS ?? 5);
const IS_LONG = !!process.env.KILLS;
const SEED = Number(process.env.KILL_SEED ?? 1);
/** The promise is one second. The short run allows more, since it must pass on a machine that stalls. */
const SAVED_WITHIN_MS = IS_LONG ? 1000 : 4000;
/** A long run first lets each activity finish, to learn how long it takes. */
const FIRST_SPAN_MS = IS_LONG ? undefined : 1500;

async function furnish(device, baseURL) {
  await device.start({ offline: false });
  const { page } = device;
  const cloud = new Cloud(baseURL, await register(page));
  await createNotebook(page, NOTES);
  await press(page, 'Back');
  const shared = await aNotebookFile(SHARED);
  await importFile(device, shared);
  await press(page, 'Back');
  await expect(page.getByTestId('notebook-card')).toContainText(['Synced', 'Synced']);
  await page.waitForFunction(() => navigator.serviceWorker.controller, undefined, { timeout: 120_000 });
  // A browser writes its cookies and its offline cache's records late, and for certain only when it quits.
  await device.quit();
  await device.start({ offline: false });
  const library = new Map([
    [NOTES, { pages: [[]], assets: [] }],
    [SHARED, shared.whole],
  ]);
  return { cloud, library };
}

/** Kills after `delay`, or without one as soon as `run` ends. Gives the time, and how long `run` took if it ended. */
async function killDuring(device, run, delay?) {
  const began = Date.now();
  let took;
  const running = run().then(() => (took = Date.now() - began));
  const moment = delay === undefined ? running : sleep(delay);
  await Promise.race([moment, running.then(() => moment)]);
  const kill = { killedAt: Date.now(), after: Date.now() - began, took };
  await device.kill();
  await running.catch(() => {});
  return kill;
}

async function expectInStep({ device, cloud, library }, title) {
  const { page } = device;
  await Promise.all([
    page.waitForResponse((reply) => reply.url().endsWith('/notebooks') && reply.ok()),
    device.setOffline(false),
  ]);
  await expect.poll(() => cloud.read(title)).toEqual(library.get(title));
  await press(page, 'Settings', 'tab');
  await expect(page.getByText('100% synced')).toBeVisible();
  await press(page, 'Library', 'tab');
  expect((await cloud.list()).map((remote) => remote.title).sort()).toEqual([...library.keys()].sort());
}

test.skip(process.platform === 'win32', 'Windows has no process groups');

test('killed at random moments, the app loses nothing and syncs on', async ({
  launchOptions,
  baseURL,
  viewport,
}) => {
  test.setTimeout((KILLS + 3) * 120_000);
  const device = new Device(test.info().outputPath('profile'), {
    ...launchOptions,
    baseURL,
    viewport,
    serviceWorkers: 'allow',
  });
  try {
    const world = { device, ...(await furnish(device, baseURL)) };
    const { cloud, library } = world;
    const shares = fc
      .sample(fc.noBias(fc.nat(1000)), { seed: SEED, numRuns: KILLS })
      .map((share) => share / 1000);
    // Kills fall within a little more than the time that each activity takes on this machine.
    const spans = new Map();
    for (const [round, share] of shares.entries()) {
      const [name, prepare] = ACTIVITIES[round % ACTIVITIES.length];
      await cloud.signIn();
      const { title, run, mayHold, settled, isEndless } = await prepare({
        ...world,
        round,
        title: `Round ${String(round).padStart(4, '0')}`,
      });
      const span = spans.get(name) ?? FIRST_SPAN_MS;
      const delay = isEndless ? SAVED_WITHIN_MS + share * 2000 : span && share * span;
      const { killedAt, after, took } = await killDuring(device, run, delay);
      if (took) spans.set(name, took * 1.2);

      await device.start({ offline: true });
      const held = (await (await device.cards(title)).count()) ? await device.read(title) : undefined;
      const allowed = mayHold(killedAt - SAVED_WITHIN_MS);
      const outcome = allowed.findLastIndex((state) => isDeepStrictEqual(state, held));
      const story = `Kill ${round + 1}, ${after} ms into ${name}${took ? ' (just done)' : ''}`;
      if (outcome < 0) expect(held, story).toEqual(allowed[0]);
      if (IS_LONG) console.log(`${story}: allowed state ${outcome + 1} of ${allowed.length}`);

      if (held) library.set(title, settled ?? held);
      await expectInStep(world, title);
      if (settled) await expect.poll(() => device.read(title), { timeout: 60_000 }).toEqual(settled);
    }
    // Later kills must not have harmed what earlier ones left.
    for (const [title, whole] of library) expect(await device.read(title), title).toEqual(whole);
    expect(device.errors).toEqual([]);
  } finally {
    await device.quit();
  }
});
