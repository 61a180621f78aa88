import AxeBuilder from '@axe-core/playwright';

import { closeSheet, control, createNotebook, expect, PHONE, press, reopen, test } from './support/app';
import { expectInk, expectNoInk } from './support/pixels';
import { cdp, dragFingers, draw, line, onPage, pointer, touch } from './support/pointers';

const AFTER_THE_PEN_MS = 600;
const pageBox = (page) => page.getByTestId('page-1').boundingBox();
const row = (y) => line([100, y], [300, y]);
const around = (y) => [90, y - 10, 220, 20];

/** The touches carry their own times, so that a slow machine does not turn a tap into a rest. */
async function tapFingers(page, count) {
  const touchPoints = Array.from({ length: count }, (_, id) => ({ x: 300 + 70 * id, y: 800, id }));
  const [session, timestamp] = [await cdp(page), Date.now() / 1000];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: timestamp + 0.05,
  });
}

async function flip(page, name) {
  await press(page, 'More');
  await press(page, 'Writing comfort');
  await press(page, name, 'switch');
  await closeSheet(page);
}

test('once a stylus is seen a palm does nothing and fingers only pan, until that is turned off', async ({
  page,
}) => {
  await createNotebook(page);
  const stylusOnly = control(page, 'button', 'Stylus only');
  await expect(stylusOnly).toHaveCount(0);
  const toScreen = await onPage(page);
  const box = await pageBox(page);

  await draw(page, row(500), { device: 'touch', lift: false });
  await draw(page, row(100), { lift: false });
  await touch(page, 'up');
  await draw(page, line([400, 500], [400, 300]), { device: 'touch' });
  await pointer(page, 'up', toScreen([300, 100]));
  await expectInk(page, around(100));
  await expectNoInk(page, [50, 250, 450, 300]);
  expect(await pageBox(page)).toEqual(box);
  await expect(stylusOnly).toHaveAttribute('aria-pressed', 'true');

  await page.waitForTimeout(AFTER_THE_PEN_MS);
  await draw(page, line([200, 400], [200, 370]), { device: 'touch', holdMs: 150 });
  expect((await pageBox(page)).y).toBeLessThan(box.y);
  await expectNoInk(page, [50, 250, 450, 300]);

  await stylusOnly.click();
  await draw(page, row(300), { device: 'touch' });
  await expectInk(page, around(300));
  await reopen(page);
  await expect(stylusOnly).toHaveAttribute('aria-pressed', 'false');
  await flip(page, 'Palm rejection');
  await expect(stylusOnly).toHaveAttribute('aria-pressed', 'true');
});

test('two fingers undo and three redo, but not in a pinch or with the switch off', async ({ page }) => {
  await createNotebook(page);
  await draw(page, row(200), { device: 'touch' });
  await tapFingers(page, 2);
  await expectNoInk(page, around(200));
  await tapFingers(page, 3);
  await expectInk(page, around(200));

  await dragFingers(page, line([350, 600], [335, 600], 2), line([450, 600], [465, 600], 2));
  await flip(page, 'Tap to undo');
  await tapFingers(page, 2);
  await expectInk(page, around(200));
  await press(page, 'Undo');
  await expect(control(page, 'button', 'Undo')).toBeDisabled();
});

test('keys choose tools, undo and zoom, except under a sheet', async ({ page }) => {
  await createNotebook(page);
  await draw(page, row(200), { device: 'mouse' });
  await page.keyboard.press('Control+z');
  await expectNoInk(page, around(200));
  await page.keyboard.press('Meta+Shift+z');
  await expectInk(page, around(200));

  for (const [key, name] of Object.entries({
    h: 'Highlighter',
    e: 'Eraser',
    r: 'Read',
    u: 'Ruler',
    p: 'Pen',
  })) {
    await page.keyboard.press(key);
    await expect(control(page, 'button', name)).toHaveAttribute('aria-pressed', 'true');
  }
  const { width } = await pageBox(page);
  for (const [key, factor] of [
    ['+', 1.25],
    ['Control+=', 1.5625],
    ['-', 1.25],
    ['0', 1],
  ]) {
    await page.keyboard.press(key);
    expect((await pageBox(page)).width).toBeCloseTo(width * factor, 0);
  }

  await press(page, 'More');
  await press(page, 'Keyboard shortcuts');
  await expect(page.getByRole('listitem').filter({ hasText: 'Eraser' })).toHaveText('EraserE');
  await page.keyboard.press('e');
  await closeSheet(page);
  await expect(control(page, 'button', 'Pen')).toHaveAttribute('aria-pressed', 'true');
});

test('the left-handed layout swaps the sides', async ({ page }) => {
  await createNotebook(page);
  await press(page, 'Pages');
  const undoX = async () => (await control(page, 'button', 'Undo').boundingBox()).x;
  expect(await undoX()).toBeGreaterThan(410);
  await expect.poll(async () => (await pageBox(page)).x).toBeGreaterThan(140);
  await flip(page, 'Left-handed layout');
  expect(await undoX()).toBeLessThan(100);
  expect((await pageBox(page)).x).toBeLessThan(20);
});

test('the ruler moves, turns, shows its angle and guides the pen and the highlighter', async ({ page }) => {
  await createNotebook(page);
  await press(page, 'Ruler');
  const toScreen = await onPage(page);
  const box = await page.getByTestId('ruler').boundingBox();
  const [x, y] = [box.x + box.width / 2, toScreen([0, 300]).y + box.height / 2];
  await dragFingers(page, line([x, box.y + box.height / 2], [x, y]));

  await draw(page, line([100, 295], [250, 230]), { device: 'mouse' });
  await press(page, 'Highlighter');
  await draw(page, line([350, 295], [500, 230]), { device: 'mouse' });
  const matches = (_red, _green, blue) => blue < 200;
  await expectInk(page, [220, 295, 20, 5]);
  await expectInk(page, [470, 290, 20, 8], { matches });
  await expectNoInk(page, [90, 220, 420, 55], { matches });

  await dragFingers(page, line([x - 100, y], [x - 87, y + 50]), line([x + 100, y], [x + 87, y - 50]));
  await expect(control(page, 'slider', 'Ruler angle')).toHaveText('30°');
  await page.keyboard.press('[');
  await expect(control(page, 'slider', 'Ruler angle')).toHaveText('35°');
  await press(page, 'Ruler');
  await expect(page.getByTestId('ruler')).toHaveCount(0);
});

test('the zoom window writes small, advances, and wraps to the next ruling', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await createNotebook(page, 'Small hand', ['Lined', 'A4']);
  await press(page, 'Zoom window');
  await page.getByTestId('zoom-page-1').locator('div').first().waitFor({ state: 'attached' });
  const strip = await page.getByTestId('zoom-strip').boundingBox();
  const frame = () => page.getByTestId('zoom-frame').boundingBox();
  const write = (from, to) => dragFingers(page, line([from, strip.y + 85], [to, strip.y + 85]));
  const start = await frame();

  await write(60, 330);
  await expectInk(page, [80, 56, 70, 10], { matches: (red) => red < 180 });
  await expect.poll(async () => (await frame()).x).toBeGreaterThan(start.x + start.width / 2);
  for (let step = 0; step < 8; step++) await press(page, 'Move right');
  await write(200, 320);
  await expect.poll(async () => (await frame()).x).toBeCloseTo(start.x, 0);
  const ruling = (22 * (await pageBox(page)).width) / 595.28;
  expect((await frame()).y - start.y).toBeCloseTo(ruling, 0);

  await press(page, 'Next line');
  await press(page, 'Magnify more');
  expect((await frame()).width).toBeCloseTo(start.width / 1.25, 0);
  await press(page, 'Magnify less');
  const { x, y } = await frame();
  await dragFingers(page, line([x + 20, y + 10], [x + 120, y + 10 + 3 * ruling]));
  expect((await frame()).y - start.y).toBeCloseTo(5 * ruling, 0);
  await press(page, 'Move left');
  expect((await frame()).x).toBeCloseTo(x + 100 - start.width / 2, 0);
  await press(page, 'Move to the page in view');
  expect((await frame()).y).toBeCloseTo(start.y, 0);
  await press(page, 'Ruler');
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await press(page, 'Close zoom window');
  await expect(page.getByTestId('zoom-frame')).toHaveCount(0);
});

test('the highlighter and the eraser work in the zoom window', async ({ page }) => {
  await createNotebook(page, 'Small hand', ['Lined', 'A4']);
  await press(page, 'Zoom window');
  await page.getByTestId('zoom-page-1').locator('div').first().waitFor({ state: 'attached' });
  const { y, height } = await page.getByTestId('zoom-strip').boundingBox();
  const [area, middle] = [[50, 35, 200, 50], y + height / 2];
  const yellow = { matches: (red, green, blue) => red > 200 && green > 200 && blue < 170 };

  await press(page, 'Highlighter');
  await dragFingers(page, line([150, middle], [450, middle]));
  await expectInk(page, area, yellow);
  await press(page, 'Eraser');
  await dragFingers(page, line([300, middle - 50], [300, middle + 50]));
  await expectNoInk(page, area, yellow);
  await press(page, 'Undo');
  await expectInk(page, area, yellow);
});

test("on a phone, the tool row's arrow scrolls it and chooses nothing", async ({ page }) => {
  await page.setViewportSize(PHONE);
  await createNotebook(page);
  const { x, y, width, height } = await control(page, 'toolbar', 'Tools').boundingBox();
  await page.touchscreen.tap(x + width - 12, y + height / 2);
  await expect(control(page, 'button', 'Dictation')).toBeInViewport();
  await expect(control(page, 'button', 'Pen')).toHaveAttribute('aria-pressed', 'true');
});
