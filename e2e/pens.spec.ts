import { choose, closeSheet, control, createNotebook, expect, press, reopen, test } from './support/app';
import { notebookFile, openFile, strokeJson } from './support/files';
import { expectInk, expectNoInk, inkIn, pixelsOf } from './support/pixels';
import { draw, line, onPage, pointer } from './support/pointers';

const band = (y, from = 100, width = 200) => [from, y - 14, width, 28];
const across = (y, pressure = 0.5) => line([100, y], [300, y], 10).map((point) => [...point, pressure]);
const wavy = (y) =>
  line([100, y], [300, y + 6], 10).map(([x, at], index) => [x, at + (index % 2) * 20 * (index < 10)]);
const YELLOW = { matches: (red, green, blue) => red > 240 && green > 220 && blue < 170 };
const MARKED = { matches: (red, green, blue) => red + green + blue < 740 };

async function inSheetOf(page, tool, change) {
  await press(page, tool);
  await change();
  await closeSheet(page);
}
const step = async (page, name, times) => {
  for (let count = 0; count < times; count++) await press(page, name);
};

test('the pen sheet sets style, feel, dashes and opacity', async ({ page }) => {
  await createNotebook(page);
  await press(page, '3 pt');
  let y = 20;
  const inkOf = async (pressure) => {
    await draw(page, across((y += 40), pressure));
    await expectInk(page, band(y), MARKED);
    return inkIn(page, band(y), MARKED);
  };
  const ballpoint = await inkOf(0.9);
  await inSheetOf(page, 'Pen', () => choose(page, 'Brush'));
  expect(await inkOf(0.9)).toBeGreaterThan(1.5 * ballpoint);
  await inSheetOf(page, 'Pen', async () => {
    await step(page, 'Decrease: Pressure sensitivity', 7);
    await step(page, 'Increase: Stabiliser', 1);
  });
  expect(await inkOf(0.9)).toBeLessThan(1.1 * ballpoint);
  await inSheetOf(page, 'Pen', async () => {
    await choose(page, 'Fountain');
    await step(page, 'Decrease: Nib angle', 8);
    await step(page, 'Increase: Flex', 1);
  });
  const thin = await inkOf(0.9);
  expect(thin).toBeLessThan(0.7 * ballpoint);
  await inSheetOf(page, 'Pen', async () => {
    await choose(page, 'Ballpoint');
    await choose(page, 'Dashed');
    await step(page, 'Decrease: Opacity', 7);
  });
  expect(await inkOf(0.9)).toBeLessThan(0.8 * ballpoint);
  await expectNoInk(page, band(y));
});

test('presets are added, moved and removed, and survive a restart', async ({ page }) => {
  await createNotebook(page);
  await press(page, '3 pt');
  await inSheetOf(page, 'Pen', async () => {
    await press(page, 'Save as a preset');
    await press(page, 'Move preset earlier');
    await press(page, 'Preset 1: Ballpoint, 1.5 pt');
    await press(page, 'Remove preset');
  });
  await reopen(page);
  const names = await page
    .getByRole('button', { name: /^Preset/ })
    .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
  expect(names).toEqual(['Preset 1: Fountain, 2 pt', 'Preset 2: Ballpoint, 3 pt', 'Preset 3: Brush, 4 pt']);
  await press(page, names[2]);
  await draw(page, across(100));
  await expectInk(page, band(100), { matches: (red, green) => red > 200 && green < 60 });
});

test('the highlighter lies under ink, and straightens on a hold or always', async ({ page }) => {
  await createNotebook(page);
  await draw(page, across(100));
  await expectInk(page, band(100));
  const black = await inkIn(page, band(100));
  await press(page, 'Highlighter');
  await draw(page, across(100));
  await expectInk(page, band(100), YELLOW);
  expect(await inkIn(page, band(100))).toBeGreaterThanOrEqual(black);

  const below = (y) => [100, y + 10, 200, 20];
  await draw(page, wavy(200));
  await expectInk(page, below(200), YELLOW);
  await draw(page, wavy(300), { holdMs: 900 });
  await inSheetOf(page, 'Highlighter', async () => {
    await choose(page, 'Round');
    await press(page, 'Always straight', 'switch');
  });
  await draw(page, wavy(400));
  for (const y of [300, 400]) {
    await expectInk(page, band(y, 280, 15), YELLOW);
    await expectNoInk(page, below(y), YELLOW);
  }
});

test('both erasers, their switches, the eraser end and Clear page', async ({ page }) => {
  await createNotebook(page);
  for (const y of [100, 160, 220, 280]) await draw(page, across(y));
  const through = (y) => line([200, y - 20], [200, y + 20], 2);
  await press(page, 'Eraser');
  await draw(page, through(100), { lift: false });
  await expectInk(page, [192, 112, 16, 16], { matches: (red, green, blue) => blue > red + 40 });
  await pointer(page, 'up', (await onPage(page))([200, 120]));
  await expectNoInk(page, band(100));
  await choose(page, 'Partial');
  await draw(page, through(160));
  await expectNoInk(page, band(160, 196, 8));
  for (const from of [110, 270]) await expectInk(page, band(160, from, 20));

  await inSheetOf(page, 'Eraser', async () => {
    for (const name of ['Highlighter only', 'Return to the last tool', 'Scribble over ink to erase it'])
      await press(page, name, 'switch');
  });
  await draw(page, through(220));
  await expect(control(page, 'button', 'Pen')).toHaveAttribute('aria-pressed', 'true');
  await expectInk(page, band(220, 196, 8));
  await draw(
    page,
    Array.from({ length: 9 }, (_, at) => [at % 2 ? 305 : 95, 212 + 2 * at]),
  );
  await expectNoInk(page, band(220));

  await press(page, 'Eraser');
  await inSheetOf(page, 'Eraser', () => press(page, 'Highlighter only', 'switch'));
  await press(page, 'Pen');
  await draw(page, through(280), { button: 'right', buttons: 2 });
  await expectNoInk(page, band(280, 196, 8));

  await press(page, 'Eraser');
  await press(page, 'Eraser');
  await press(page, 'Clear page');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectNoInk(page, [0, 0, 500, 400]);
  await press(page, 'Undo');
  for (const y of [160, 280]) await expectInk(page, band(y));
});

test('on a crowded page, strokes of any pen and direction leave no hole where they cross', async ({
  page,
}) => {
  const styles = ['ballpoint', 'fountain', 'brush'];
  const centres = Array.from({ length: 120 }, (_, at) => [
    30 + (at % 12) * 25,
    30 + Math.floor(at / 12) * 25,
  ]);
  const crosses = centres.flatMap(([x, y], at) =>
    [at, at * 2.3 + 1].map((angle, arm) => {
      const [dx, dy] = [9 * Math.cos(angle), 9 * Math.sin(angle)];
      const style = styles[(arm ? at : Math.floor(at / 3)) % 3];
      return strokeJson(line([x - dx, y - dy], [x + dx, y + dy], 6), { style, width: 10 });
    }),
  );
  await openFile(page, await notebookFile([crosses]));
  await expectInk(page, [20, 20, 300, 250]);
  const { data, width } = await pixelsOf(page, [0, 0, 320, 270]);
  const pixel = (points) => Math.round((points * width) / 320);
  expect(centres.filter(([x, y]) => data[4 * (pixel(y) * width + pixel(x))] > 60)).toEqual([]);
});
