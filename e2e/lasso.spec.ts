import {
  choose,
  closeSheet,
  control,
  createNotebook,
  expect,
  pageReady,
  PHONE,
  press,
  reopen,
  test,
} from './support/app';
import { notebookFile, openFile, strokeJson } from './support/files';
import { expectInk, expectNoInk, inkIn } from './support/pixels';
import { draw, line, onPage, pointer } from './support/pointers';

const loop = (x, y, width, height) => [
  ...line([x, y], [x + width, y], 3),
  ...line([x + width, y], [x + width, y + height], 3),
  ...line([x + width, y + height], [x, y + height], 3),
  [x, y + 10],
];
const near = (x, y) => [x - 4, y - 4, 8, 8];
const isRed = (red, green, blue) => red > 180 && green < 90 && blue < 90;
// The lasso's own frame is never this dark.
const black = { matches: (red, green, blue) => red + green + blue < 330 };

const expectSelected = (page, count) =>
  count
    ? expect(page.getByRole('toolbar', { name: new RegExp(`^${count} objects? selected`) })).toBeVisible()
    : expect(page.getByTestId('selection-frame')).toHaveCount(0);

/** The centre of a handle or of the frame, in points on a page. */
async function centerOf(page, testId, number = 1) {
  const box = await page.getByTestId(testId).first().boundingBox();
  const toScreen = await onPage(page, number);
  const [origin, unit] = [toScreen([0, 0]), toScreen([1, 1])];
  const zoom = unit.x - origin.x;
  return [(box.x + box.width / 2 - origin.x) / zoom, (box.y + box.height / 2 - origin.y) / zoom];
}

const expectCenter = (page, [x, y], number = 1) =>
  expect
    .poll(() => centerOf(page, 'selection-frame', number))
    .toEqual([expect.closeTo(x, -0.6), expect.closeTo(y, -0.6)]);

async function dragHandle(page, testId, [dx, dy], device) {
  const [x, y] = await centerOf(page, testId);
  await draw(page, line([x, y], [x + dx, y + dy], 4), { device });
}

async function arrange(page, ...names) {
  await press(page, 'More for the selection');
  for (const name of names) await press(page, name);
  await closeSheet(page);
}

test('Acceptance check 2: a locked stroke stays put until it is unlocked', async ({ page }) => {
  await createNotebook(page);
  await draw(page, line([100, 200], [200, 260]));
  await press(page, 'Lasso');
  await draw(page, loop(80, 180, 140, 100));
  await press(page, 'Lock');
  await expect(control(page, 'img', 'Locked')).toBeVisible();

  await draw(page, line([150, 230], [350, 430]));
  await expect(page.getByText('This is locked. Unlock it to change it.')).toBeVisible();
  await page.keyboard.press('Delete');
  await press(page, 'Eraser');
  await draw(page, line([150, 200], [150, 260]));
  await reopen(page);
  await expectInk(page, near(150, 230), black);
  await expectNoInk(page, [290, 390, 120, 80], black);

  await press(page, 'Lasso');
  await draw(page, [[150, 230]]);
  await press(page, 'Unlock');
  await draw(page, line([150, 230], [350, 430]));
  await expectInk(page, near(350, 430), black);
  await expectNoInk(page, near(150, 230), black);
});

for (const device of ['pen', 'touch']) {
  const drag = (page, points, options = {}) => draw(page, points, { device, ...options });

  test(`selecting, moving, resizing, turning and arranging by ${device}`, async ({ page }) => {
    await createNotebook(page);
    await drag(page, line([100, 150], [200, 200]));
    await drag(page, line([300, 400], [340, 440]));
    await press(page, 'Lasso');

    await drag(page, loop(80, 130, 300, 330));
    await expectSelected(page, 2);
    await arrange(page, 'Align left');
    await expectInk(page, near(120, 420), black);
    await press(page, 'Undo');
    await drag(page, [[500, 600]]);
    await expectSelected(page, 0);

    await press(page, 'Box');
    await press(page, 'What to select');
    await press(page, 'Handwriting', 'switch');
    await closeSheet(page);
    await drag(page, line([80, 130], [220, 220], 4));
    await expectSelected(page, 0);
    await press(page, 'Lasso');
    await press(page, 'Handwriting', 'switch');
    await closeSheet(page);
    await drag(page, line([80, 130], [220, 220], 4));
    await expectSelected(page, 1);

    await drag(page, line([150, 175], [150, 225], 4));
    await expectCenter(page, [150, 225]);
    await dragHandle(page, 'handle-resize1,1', [100, 50], device);
    await expectInk(page, near(290, 295), black);
    await dragHandle(page, 'handle-resize1,0', [-100, 0], device);
    await expectCenter(page, [150, 250]);
    await expectInk(page, near(190, 290), black);
    const [, handleY] = await centerOf(page, 'handle-turn');
    await dragHandle(page, 'handle-turn', [-80, 250 - handleY], device);
    await expectInk(page, near(110, 290), black);
    await expectNoInk(page, near(190, 290), black);
    for (const [name, x] of [
      ['Flip horizontally', 190],
      ['Flip vertically', 110],
      ['Rotate left', 190],
      ['Rotate right', 110],
    ]) {
      await arrange(page, name);
      await expectInk(page, near(x, 290), black);
    }

    await page.keyboard.press('Shift+ArrowRight');
    for (let count = 0; count < 5; count++) await page.keyboard.press('ArrowDown');
    await expectCenter(page, [160, 255]);
    await press(page, 'Undo');
    await expectCenter(page, [150, 250]);

    await drag(page, line([150, 250], [-7, 250], 4));
    await press(page, 'Delete selection');
    await expectSelected(page, 0);
    await expectNoInk(page, [2, 180, 250, 140], black);

    await press(page, 'Insert space');
    await drag(page, line([50, 350], [50, 450], 4));
    await expectInk(page, near(320, 520), black);
    await drag(page, line([50, 200], [50, 600], 4));
    await press(page, 'Show');
    await pageReady(page, 2);
    await expectInk(page, near(320, 56), { ...black, number: 2 });
  });

  test(`styles, order, a shape's handles and copies by ${device}`, async ({ page }) => {
    await createNotebook(page);
    await drag(page, line([100, 200], [300, 200]));
    await press(page, 'Shape');
    await press(page, 'Rectangle');
    await drag(page, line([150, 150], [250, 250], 4));
    await press(page, 'Lasso');

    await drag(page, [[110, 200]]);
    const thin = await inkIn(page, [110, 195, 30, 10], black);
    await press(page, 'Change style');
    await press(page, 'Red');
    for (let count = 0; count < 8; count++) await press(page, 'Increase: Width');
    await choose(page, 'Fountain');
    await closeSheet(page);
    await expect.poll(() => inkIn(page, [110, 195, 30, 10], { matches: isRed })).toBeGreaterThan(thin);
    await drag(page, [[500, 600]]);

    await drag(page, [[200, 150]]);
    await dragHandle(page, 'handle-point', [-30, -30], device);
    await expectInk(page, near(120, 170), black);
    const solid = await inkIn(page, [130, 246, 110, 8], black);
    await press(page, 'Change style');
    await choose(page, 'Dashed');
    await page.getByRole('group', { name: 'Fill' }).getByRole('button', { name: /blue/i }).first().click();
    await closeSheet(page);
    await expect.poll(() => inkIn(page, [130, 246, 110, 8], black)).toBeLessThan(solid * 0.8);
    await expectInk(page, near(200, 230), { matches: (red, _, blue) => blue - red > 25 });
    for (const [name, check] of [
      ['Send backward', expectInk],
      ['Bring forward', expectNoInk],
      ['Send to back', expectInk],
      ['Bring to front', expectNoInk],
    ]) {
      await arrange(page, name);
      await check(page, near(170, 200), { matches: isRed });
    }
    await press(page, 'Duplicate');
    await press(page, 'Select all');
    await expectSelected(page, 3);
    await press(page, 'Copy');
    await drag(page, [[300, 600]], { holdMs: 700 });
    await press(page, 'Paste here');
    await expectCenter(page, [300, 600]);
    await press(page, 'Cut');
    await expectSelected(page, 0);

    await press(page, 'Back');
    await createNotebook(page, 'Chemistry');
    await press(page, 'Lasso');
    await press(page, 'Paste');
    await expectSelected(page, 3);
    await reopen(page);
    await expectInk(page, [195, 560, 20, 80], { matches: isRed });
  });
}

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('a finger that otherwise scrolls selects, and carries the selection to other pages', async ({
    page,
  }) => {
    await openFile(page, await notebookFile([[], []]));
    await draw(page, line([400, 100], [560, 200]));
    await press(page, 'Lasso');
    await page.waitForTimeout(600);

    await draw(page, [[480, 150]], { device: 'touch' });
    await expectSelected(page, 1);
    for (const button of await page
      .getByRole('toolbar', { name: /selected/ })
      .getByRole('button')
      .all()) {
      await expect(button).toBeInViewport({ ratio: 1 });
    }
    await draw(
      page,
      [
        [480, 150],
        [400, 400],
        [300, 956],
      ],
      { device: 'touch' },
    );
    await expectCenter(page, [300, 100], 2);
    await expectInk(page, near(300, 100), { number: 2 });

    await press(page, 'More for the selection');
    await press(page, 'Move to another page');
    await press(page, 'Move');
    await expectCenter(page, [300, 100]);

    const before = await onPage(page);
    await pointer(page, 'down', before([300, 100]));
    await pointer(page, 'move', { x: 180, y: 400 });
    await pointer(page, 'move', { x: 180, y: 735 });
    await expect.poll(async () => (await onPage(page))([0, 0]).y).toBeLessThan(before([0, 0]).y - 100);
    await pointer(page, 'move', { x: 180, y: 450 });
    await pointer(page, 'up', { x: 180, y: 450 });
    const { y, height } = await page.getByTestId('selection-frame').boundingBox();
    expect(y + height / 2).toBeCloseTo(450, -2);
  });
});

test('a link answers a tap and is selected by a long press, and text reflows', async ({ page }) => {
  const frame = { x: 100, w: 300, h: 30 };
  const content = 'The mitochondria make energy for the cell';
  const objects = [
    { kind: 'text', ...frame, y: 100, payload: { content, size: 14, align: 'left' } },
    { kind: 'link', ...frame, y: 300, payload: { targetPageId: 'p2' } },
  ];
  await openFile(page, await notebookFile([objects, [], [strokeJson([[50, 50]])]]));
  await press(page, 'Lasso');
  await draw(page, [[150, 110]]);
  await dragHandle(page, 'handle-resize1,0', [-200, 0], 'pen');
  await expectInk(page, [100, 135, 100, 15], black);
  await expectNoInk(page, [215, 100, 180, 20], black);

  await draw(page, [[250, 315]], { holdMs: 700 });
  await expectCenter(page, [250, 315]);
  await page.keyboard.press('Escape');
  await expectSelected(page, 0);
  await draw(page, [[250, 315]]);
  await expect(page.getByTestId('page-3')).toBeInViewport();
  await expectSelected(page, 0);
});
