import { readFileSync } from 'node:fs';

import { handwriting, SHARED_DATA } from '../testing/sharedData';
import { createNotebook, expect, pickFiles, press, reopen, test } from './support/app';
import { exportFile, notebookFile, openFile, strokeJson } from './support/files';
import { differingPixels, expectInk, inkIn, pixelsOf } from './support/pixels';
import { draw, line } from './support/pointers';

const AREA = [0, 0, 595, 700];
const SMALL_MARKS = [
  [[100, 100]],
  [
    [120, 100],
    [124, 100],
  ],
  [
    [140, 100],
    [150, 94],
    [160, 100],
  ],
];

async function expectSameAfterReloadAndFile(page) {
  await page.waitForTimeout(300);
  const written = await pixelsOf(page, AREA);
  const expectSame = () =>
    expect.poll(async () => differingPixels(written, await pixelsOf(page, AREA))).toBe(0);
  await reopen(page);
  await expectSame();
  const file = await exportFile(page);
  await press(page, 'Back');
  await openFile(page, { name: file.name, mimeType: 'application/zip', buffer: readFileSync(file.path) });
  await expectSame();
  return file;
}

test('a dot, a dash and a curve are the same after a reload, and after export and Open file', async ({
  page,
}) => {
  await createNotebook(page, 'Cells: a/b');
  for (const mark of SMALL_MARKS) await draw(page, mark);
  for (const [[x, y]] of SMALL_MARKS) await expectInk(page, [x - 2, y - 2, 4, 4]);
  expect((await expectSameAfterReloadAndFile(page)).name).toBe('Cells- a-b.hnp');
  await press(page, 'Back');
  await expect(page.getByTestId('notebook-card')).toHaveCount(2);
});

test('so is a page of real handwriting, replayed as pen events', async ({ page }) => {
  test.skip(!SHARED_DATA);
  test.slow();
  await createNotebook(page);
  const { strokes } = handwriting().sort((a, b) => a.strokes.length - b.strokes.length)[0];
  for (const stroke of strokes)
    await draw(
      page,
      stroke.map(([x, y, pressure]) => [x * 0.7, y * 0.7, pressure]),
    );
  expect(await inkIn(page, AREA)).toBeGreaterThan(20 * strokes.length);
  await page.screenshot({ path: test.info().outputPath('handwriting.png') });
  await expectSameAfterReloadAndFile(page);
});

test('a page of 10,000 strokes opens, takes a new one and saves it', async ({ page }) => {
  const at = (index) => [20 + (index % 100) * 5.5, 200 + Math.floor(index / 100) * 5];
  const strokes = Array.from({ length: 10_000 }, (_, index) =>
    strokeJson(line(at(index), [at(index)[0] + 3, at(index)[1] + 2], 4)),
  );
  await openFile(page, await notebookFile([strokes]));
  await draw(page, line([100, 100], [200, 100]));
  await reopen(page);
  for (const area of [
    [90, 90, 120, 20],
    [20, 200, 20, 20],
    [540, 670, 20, 20],
  ])
    await expectInk(page, area);
});

test('a newer, damaged or foreign file gets its message and leaves nothing', async ({ page }) => {
  await page.goto('/');
  const good = await notebookFile([[strokeJson([[1, 1]])], [{ kind: 'stroke' }]]);
  for (const [file, message] of [
    [await notebookFile([[]], { schemaVersion: '2.0' }), 'This file was made by a newer version'],
    [good, 'This file is damaged'],
    [{ ...good, buffer: Buffer.from('hello') }, "This isn't a notebook file"],
  ]) {
    await pickFiles(page, 'Open file', file);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await page.reload();
  await expect(page.getByText('No notebooks yet')).toBeVisible();
});
