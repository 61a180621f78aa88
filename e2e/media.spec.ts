import { readFileSync } from 'node:fs';

import {
  closeSheet,
  control,
  createNotebook,
  expect,
  pageReady,
  pickFiles,
  press,
  reopen,
  test,
} from './support/app';
import { openFile } from './support/files';
import { aBlinkingGif, addImage, aPng, exported } from './support/pictures';
import { dragFingers, line } from './support/pointers';

const UNAVAILABLE = "Dictation isn't available on this device or language";
const playButton = (page, kind) => page.getByRole('button', { name: new RegExp(`^Play ${kind}`) });
const reach = (page, time) => page.getByRole('timer').filter({ hasText: time }).waitFor();

/** Silence. */
function aWav(seconds = 2) {
  const samples = seconds * 8000;
  const head = Buffer.from('RIFF....WAVEfmt ....................data....', 'latin1');
  for (const [at, value] of [
    [4, samples + 36],
    [16, 16],
    [20, 0x10001],
    [24, 8000],
    [28, 8000],
    [32, 0x80001],
    [40, samples],
  ])
    head.writeUInt32LE(value, at);
  return {
    name: 'Talk.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.concat([head, Buffer.alloc(samples, 128)]),
  };
}

async function record(page, kind) {
  await press(page, kind);
  await press(page, `Record ${kind.toLowerCase()}`);
  if (kind === 'Video') await press(page, 'Start recording');
}

test('Acceptance check 5: with the microphone denied, a sheet explains and nothing is created', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await createNotebook(page);
  await record(page, 'Audio');
  await expect(page.getByText('The app needs the microphone to record audio')).toBeVisible();
  await closeSheet(page);
  expect((await exported(page)).objects).toEqual([]);
});

test.describe('with a microphone and a camera', () => {
  test.use({ permissions: ['microphone', 'camera'] });

  test('Acceptance check 6: a 5 s clip appears on the page and plays back for about 5 s', async ({
    page,
  }) => {
    await createNotebook(page);
    await record(page, 'Audio');
    await reach(page, /0:0[5-9]/);
    await press(page, 'Stop recording');
    await playButton(page, 'audio').waitFor();
    await reopen(page);
    const [{ payload }] = (await exported(page)).objects;
    expect(payload.durationMs).toBeGreaterThan(4500);
    expect(payload.durationMs).toBeLessThan(8000);
    await playButton(page, 'audio').click();
    await control(page, 'button', 'Pause').waitFor();
    await control(page, 'button', 'Play').waitFor();
    await expect(control(page, 'toolbar', 'Player')).toContainText(/0:0([5-8]) \/ 0:0\1/);
  });

  test('a recording keeps what it has when its sheet is closed or the page is reloaded', async ({ page }) => {
    await createNotebook(page);
    await record(page, 'Video');
    await reach(page, /0:0[2-9]/);
    await closeSheet(page);
    await playButton(page, 'video').click();
    await expect
      .poll(() => page.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0.5);

    await record(page, 'Audio');
    await reach(page, /0:0[3-9]/);
    await page.reload();
    await playButton(page, 'audio').waitFor();
    await reopen(page);
    const { objects } = await exported(page);
    expect(objects.map(({ kind }) => kind)).toEqual(['video', 'audio']);
    expect(objects[1].payload.durationMs).toBeGreaterThan(900);
  });

  test('images, GIFs, stickers, audio and video survive the notebook file', async ({
    page,
    browser,
    baseURL,
  }) => {
    await createNotebook(page);
    await addImage(
      page,
      aPng(60, 40, () => [0, 128, 0]),
    );
    await addImage(page, aBlinkingGif());
    await press(page, 'Sticker');
    await pickFiles(
      page,
      'New sticker from an image',
      aPng(20, 20, () => [255, 0, 0]),
    );
    await press(page, 'Place Picture');
    await press(page, 'Audio');
    await pickFiles(page, 'Choose an audio file', { ...aWav(), buffer: Buffer.from('OggS and no more') });
    await expect(page.getByText("This file type isn't supported on this device")).toBeVisible();
    await press(page, 'Dismiss');
    await pickFiles(page, 'Choose an audio file', aWav());
    await control(page, 'button', 'Play audio, 0:02').waitFor();
    await record(page, 'Video');
    await reach(page, /0:0[1-9]/);
    await press(page, 'Stop recording');
    await playButton(page, 'video').waitFor();
    const before = await exported(page);
    expect(before.objects.map(({ kind }) => kind)).toEqual(['image', 'gif', 'sticker', 'audio', 'video']);

    const other = await browser.newPage({ baseURL });
    await openFile(other, { name: 'a.hnp', mimeType: 'application/zip', buffer: readFileSync(before.path) });
    const after = await exported(other);
    const contents = ({ objects, bytesOf }) =>
      Promise.all(
        objects.map(async (object) => ({
          ...object,
          id: '',
          pageId: '',
          bytes: (await bytesOf(object)).toString('base64'),
        })),
      );
    expect(await contents(after)).toEqual(await contents(before));
    await other.close();
  });
});

test('dragging the position bar moves through a clip', async ({ page }) => {
  await createNotebook(page);
  await press(page, 'Audio');
  await pickFiles(page, 'Choose an audio file', aWav(100));
  await playButton(page, 'audio').click();
  await press(page, 'Pause');
  const bar = control(page, 'slider', 'Position');
  const { x, y, width, height } = await bar.boundingBox();
  await dragFingers(page, line([x + 10, y + height / 2], [x + width * 0.7, y + height / 2]));
  await press(page, 'Play');
  await control(page, 'button', 'Pause').waitFor();
  await expect(bar).toHaveAttribute('aria-valuetext', /^1:[12]\d \/ 1:40$/);
  expect((await exported(page)).objects).toHaveLength(1);
});

test('dictation shows the live transcript, inserts it for search to find, and says when it fails', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.webkitSpeechRecognition = class extends EventTarget {
      start = () => void (window.speech = this);
      stop = () => this.dispatchEvent(new Event('end'));
      abort = this.stop;
    };
  });
  const emit = async (type, fields) => {
    await page.waitForFunction(() => window.speech);
    await page.evaluate(
      ([type, fields]) => window.speech.dispatchEvent(Object.assign(new Event(type), fields)),
      [type, fields],
    );
  };
  const hear = (transcript, isFinal) =>
    emit('result', { resultIndex: 0, results: [{ 0: { transcript }, length: 1, isFinal }] });
  await createNotebook(page);
  await press(page, 'Dictation');
  await hear('might oh', false);
  await expect(page.getByText('might oh')).toBeVisible();
  await hear('Mitochondria', true);
  await hear(' make energy', false);
  await emit('error', { error: 'network' });
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await press(page, 'Insert text');
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
  const [{ payload }] = (await exported(page)).objects;
  expect(payload).toMatchObject({ content: 'Mitochondria make energy', source: 'dictated' });

  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByLabel('Search notebooks and pages').fill('mito');
  await page.getByTestId('search-result').click();
  await pageReady(page);
});
