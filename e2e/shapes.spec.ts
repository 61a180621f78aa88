import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';

import { around, boxCorners, cornersFrom } from '../testing/sketching';
import {
  choose,
  closeSheet,
  control,
  createNotebook,
  expect,
  PHONE,
  press,
  reopen,
  test,
} from './support/app';
import { exportFile } from './support/files';
import { expectInk, expectNoInk } from './support/pixels';
import { draw, line, onPage, touch } from './support/pointers';

const HOLD = { holdMs: 800 };
const SHIFT = { modifiers: 8 };

const through = (corners) => corners.slice(1).flatMap((corner, at) => line(corners[at], corner, 4));
const near = (value) => ({
  asymmetricMatch: (actual) => Math.abs(actual - value) <= 2.5,
  toAsymmetricMatcher: () => `~${value}`,
});
const frame = (x, y, w, h) => ({ x: near(x), y: near(y), w: near(w), h: near(h) });

/** The first page's objects as the notebook file has them, from the bottom up. */
async function savedObjects(page) {
  const { path } = await exportFile(page);
  await page.keyboard.press('Escape');
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  const [entry] = (await JSZip.loadAsync(await readFile(path))).file(/^objects\//);
  return JSON.parse(await entry.async('string')).sort((a, b) => a.z - b.z);
}

async function inSheetOf(page, tool, work) {
  await press(page, tool);
  await work();
  await closeSheet(page);
}

for (const device of ['pen', 'touch']) {
  test(`a held ${device} stroke becomes a shape, and one undo gives it back`, async ({ page }) => {
    await createNotebook(page);
    await draw(page, through(boxCorners(100, 40, 300, 15)), { device, ...HOLD });
    await draw(page, around(30, 10), { device, ...HOLD });
    const gap = [150, 118, 20, 20];
    await expectInk(page, gap);
    await press(page, 'Undo');
    await expectNoInk(page, gap);
    await expectInk(page, [270, 190, 20, 20]);
    await draw(page, through(cornersFrom(320, 150, 500, 150, 475, 135, 500, 150, 475, 165)), {
      device,
      ...HOLD,
    });
    await inSheetOf(page, 'Pen', () => press(page, 'Draw and hold', 'switch'));
    await draw(page, through(boxCorners(320, 200, 100, 60)), { device, ...HOLD });
    expect(await savedObjects(page)).toMatchObject([
      { kind: 'shape', ...frame(100, 40, 300, 15), payload: { form: 'rectangle' } },
      { kind: 'stroke' },
      { kind: 'shape', payload: { form: 'line', heads: 'end' } },
      { kind: 'stroke' },
    ]);
  });

  test(`each shape is drawn and edited through its handles by ${device}`, async ({ page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await createNotebook(page);
    await press(page, 'Shape');
    await inSheetOf(page, 'Shape', () => press(page, 'Snap to grid and objects', 'switch'));
    // Each is dragged out over a square of 100, and then its handles are dragged, from and to places in that square.
    const cases = [
      ['Line', [[100, 100, 120, 60]], [0, 0, 120, 60], { form: 'line' }],
      ['Arrow', [[50, 50, 70, 30]], [0, 0, 100, 100], { form: 'curve', heads: 'end' }],
      ['Curve', [[75, 25, 50, 50]], [0, 0, 100, 100], { form: 'line' }],
      [
        'Rectangle',
        [
          [100, 100, 130, 80],
          [20, 0, 40, 0],
        ],
        [0, 0, 130, 80],
        { radius: near(20) },
      ],
      ['Ellipse', [[100, 50, 80, 50]], [20, 0, 60, 100], { form: 'ellipse' }],
      ['Triangle', [[50, 0, 20, 30]], [0, 30, 100, 70], { form: 'polygon' }],
      ['Diamond', [[100, 50, 130, 50]], [0, 0, 130, 100], { form: 'polygon' }],
      ['Polygon', [[50, 0, 50, 20]], [24, 20, 52, 60], { form: 'regular', corners: 6 }],
      ['Star', [[62, 34, 71, 22]], [2, 0, 95, 90], { form: 'star', depth: expect.closeTo(0.7, 1) }],
      ['Axes', [[100, 100, 130, 90]], [0, 0, 130, 100], { form: 'axes', heads: 'both' }],
    ];
    const expected = [];
    for (const [at, [name, handles, [x, y, w, h], payload]] of cases.entries()) {
      const [left, top] = [40 + (at % 3) * 180, 40 + Math.floor(at / 3) * 150];
      await press(page, name);
      for (const [x1, y1, x2, y2] of [[0, 0, 100, 100], ...handles]) {
        await draw(page, line([left + x1, top + y1], [left + x2, top + y2], 3), { device });
      }
      expected.push({ kind: 'shape', ...frame(left + x, top + y, w, h), payload });
    }
    await reopen(page);
    await expectInk(page, [35, 520, 10, 10]);
    expect(await savedObjects(page)).toMatchObject(expected);
  });
}

test('the style is remembered, and a drag is constrained and snaps to other shapes', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await createNotebook(page);
  await press(page, 'Shape');
  await inSheetOf(page, 'Shape', async () => {
    await press(page, 'Increase: Corner radius');
    await control(page, 'group', 'Outline colour').getByTestId('swatch-#DC2626').click();
    await press(page, 'Increase: Width');
    await choose(page, 'Dashed');
    await press(page, 'Fill', 'switch');
    await press(page, 'Increase: Fill opacity');
  });
  await reopen(page);
  await press(page, 'Shape');

  const toScreen = await onPage(page);
  const finger = (point, id = 0) => ({ ...toScreen(point), id });
  await draw(page, line([60, 60], [200, 120], 4), { device: 'touch', lift: false, holdMs: 350 });
  await touch(page, 'down', [finger([200, 120]), finger([450, 450], 1)]);
  await touch(page, 'move', [finger([260, 140]), finger([450, 450], 1)]);
  await touch(page, 'up', [finger([260, 140])]);
  await touch(page, 'up');
  await expectInk(page, [150, 220, 10, 10], { matches: (red, green, blue) => blue > red + 30 });

  await press(page, 'Ellipse');
  await draw(page, line([330, 320], [430, 360], 4), { device: 'mouse', ...SHIFT });
  await press(page, 'Arrow');
  await draw(page, line([165, 164], [375, 366], 4), { device: 'mouse' });
  await inSheetOf(page, 'Shape', () => choose(page, 'Both ends'));

  const [square, circle, arrow] = await savedObjects(page);
  const style = { color: '#DC2626', width: 2.5, dash: 'dashed', fill: '#60A5FA', fillOpacity: 0.4 };
  expect(square).toMatchObject({ ...frame(60, 60, 200, 200), payload: { ...style, radius: 2 } });
  expect(circle).toMatchObject(frame(330, 320, 100, 100));
  expect(arrow.payload.heads).toBe('both');
  expect(arrow.x).toBeCloseTo(square.x + square.w / 2, 1);
  expect(arrow.y + arrow.h).toBeCloseTo(circle.y + circle.h / 2, 1);
});
