import {
  choose,
  closeSheet,
  control,
  createNotebook,
  expect,
  pageReady,
  press,
  reopen,
  test,
} from './support/app';
import { notebookFile, openFile, strokeJson } from './support/files';
import { expectInk, expectNoInk, inkIn } from './support/pixels';
import { dragFingers, draw, line } from './support/pointers';

const around = (y) => [90, y - 10, 120, 20];
const across = (y) => line([100, y], [200, y]);
const boxOf = (page, number = 1) => page.getByTestId(`page-${number}`).boundingBox();

test('finger, mouse and pen all write, and undo survives a visit to the Library', async ({ page }) => {
  await createNotebook(page);
  for (const [at, device] of ['touch', 'mouse', 'pen'].entries()) {
    await draw(page, across(100 + 50 * at), { device });
    await expectInk(page, around(100 + 50 * at));
  }
  await press(page, 'Back');
  await press(page, 'Biology');
  await pageReady(page);
  await press(page, 'Undo');
  await expectNoInk(page, around(200));
  await press(page, 'Redo');
  await reopen(page);
  for (const y of [100, 150, 200]) await expectInk(page, around(y));
});

test('in Read mode one finger scrolls, the view is kept, and undo scrolls to what it changes', async ({
  page,
}) => {
  await openFile(page, await notebookFile([[], [], [], []]));
  await draw(page, across(100), { device: 'mouse' });
  await press(page, 'Read');
  await dragFingers(page, line([400, 1100], [400, 150], 20));
  await page.mouse.move(400, 600);
  await page.mouse.wheel(0, 10_000);
  await expect(page.getByText('4 of 4')).toBeVisible();
  await press(page, 'Undo');
  await expect(page.getByText('1 of 4')).toBeVisible();
  await expect(control(page, 'button', 'Undo')).toBeDisabled();
  await page.mouse.move(400, 600);
  await page.mouse.wheel(0, 2300);
  await expect(page.getByText('3 of 4')).toBeVisible();
  const before = await boxOf(page, 3);
  await reopen(page, 3);
  expect((await boxOf(page, 3)).y).toBeCloseTo(before.y, 0);
});

test('a pinch and Ctrl+wheel zoom from 25% to 800%, and ink sharpens', async ({ page }) => {
  await openFile(page, await notebookFile([[strokeJson(line([280, 300], [320, 300]), { width: 4 })]]));
  const fitted = (await boxOf(page)).width;
  await dragFingers(page, line([380, 575], [350, 575]), line([440, 575], [470, 575]));
  expect((await boxOf(page)).width).toBeGreaterThan(1.4 * fitted);
  await expect(control(page, 'button', 'Undo')).toBeDisabled();

  await page.mouse.move(410, 578);
  await page.keyboard.down('Control');
  const zoom = async (deltaY) => {
    for (let step = 0; step < 20; step++) await page.mouse.wheel(0, deltaY);
    return Math.round(((await boxOf(page)).width / 595.28) * 100);
  };
  expect(await zoom(-100)).toBe(800);
  const edge = (red) => red > 40 && red < 240;
  await expectInk(page, [295, 296, 5, 8]);
  await expect.poll(() => inkIn(page, [295, 296, 5, 8], { matches: edge })).toBeLessThanOrEqual(2 * 41);
  expect(await zoom(100)).toBe(25);
});

test('pages are added, duplicated, moved, repapered, binned and restored', async ({ page }) => {
  await createNotebook(page);
  await draw(page, across(100), { device: 'mouse' });
  await press(page, 'Pages');
  const act = async (number, action) => {
    await press(page, `Options for page ${number}`);
    await press(page, action);
  };
  await act(1, 'Duplicate page');
  await expectInk(page, around(100), { number: 2 });
  await press(page, 'Add page');
  await choose(page, 'Grid');
  await press(page, 'Insert page');
  await act(3, 'Decrease: Position');
  await closeSheet(page);
  await press(page, 'Page 2');
  await expectNoInk(page, around(100), { number: 2 });
  await act(2, 'Change paper');
  await choose(page, 'Dark');
  await closeSheet(page);
  await expectInk(page, around(100), { number: 2 });

  await act(1, 'Delete page');
  await expect(page.getByText(/^\d of 2$/)).toBeVisible();
  await page.getByRole('alert').getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText(/^\d of 3$/)).toBeVisible();
  await act(1, 'Delete page');
  await press(page, 'Back');
  await press(page, 'Bin');
  await press(page, 'Restore');
  await press(page, 'Back');
  await expect(page.getByText('3 pages')).toBeVisible();
});

test('pulling past the last page adds one', async ({ page }) => {
  await createNotebook(page);
  await dragFingers(page, line([300, 900], [300, 400]), line([400, 900], [400, 400]));
  await expect(page.getByText(/^\d of 2$/)).toBeVisible();
});
