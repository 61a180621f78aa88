import AxeBuilder from '@axe-core/playwright';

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
import { expectInk } from './support/pixels';
import { draw, line } from './support/pointers';

const hex = (page) => control(page, 'textbox', 'Hex code');
const group = (page, name) => control(page, 'group', name);

async function openPenPicker(page) {
  await press(page, 'Pen');
  await press(page, 'More colours');
}

async function clickAt(locator, across, down) {
  const { width, height } = await locator.boundingBox();
  await locator.click({ position: { x: width * across, y: height * down } });
}

test('a cover takes a colour from the palettes, from hue and shade, or by its code', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await page.goto('/');
  await press(page, 'New notebook');
  const rows = await page
    .getByRole('group')
    .filter({ has: control(page, 'button', 'More colours') })
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().top));
  expect([rows.length, new Set(rows).size]).toEqual([7, 1]);

  await press(page, 'More colours');
  await expect(control(page, 'button', 'Pick from the page')).toHaveCount(0);
  await group(page, 'Colour-blind safe').getByRole('button', { name: 'Sky blue' }).click();
  await expect(hex(page)).toHaveValue('#56B4E9');

  await choose(page, 'Hue and shade');
  await clickAt(control(page, 'slider', 'Hue'), 0.35, 0.5);
  await clickAt(control(page, 'slider', 'Shade'), 0.9, 0.5);
  await expect(page.getByText('Dark green', { exact: true })).toBeVisible();
  expect((await new AxeBuilder({ page }).include('[aria-modal]').analyze()).violations).toEqual([]);

  await hex(page).fill('12345');
  await press(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('3 or 6');
  await hex(page).fill('f80');
  await press(page, 'Done');
  await press(page, 'More colours');
  await expect(hex(page)).toHaveValue('#FF8800');
});

test('the eyedropper reads a pen’s colour back, and own and recent colours survive a restart', async ({
  page,
}) => {
  await createNotebook(page);
  await openPenPicker(page);
  await hex(page).fill('#c2185b');
  await press(page, 'Add to my colours');
  await press(page, 'Done');
  await closeSheet(page);
  await draw(page, line([100, 200], [400, 200]));
  await expectInk(page, [200, 195, 20, 10], { matches: (red, green) => red > 170 && green < 60 });

  await reopen(page);
  await openPenPicker(page);
  await expect(group(page, 'Recent').getByTestId('swatch-#C2185B')).toBeVisible();
  await group(page, 'My colours').getByTestId('swatch-#C2185B').click();
  await press(page, 'Remove from my colours');
  await expect(group(page, 'My colours').getByTestId('swatch-#C2185B')).toHaveCount(0);

  for (const [y, color] of [
    [300, '#FFFFFF'],
    [201.5, '#C2185B'],
  ]) {
    await press(page, 'Pick from the page');
    const picture = control(page, 'img', 'The page in view');
    const zoom = (await picture.boundingBox()).width / 595.28;
    await picture.click({ position: { x: 250 * zoom, y: y * zoom } });
    await expect(hex(page)).toHaveValue(color);
  }
});
