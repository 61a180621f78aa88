import { choose, closeSheet, control, createNotebook, expect, PHONE, press, test } from './support/app';

const cards = (page) => page.getByTestId('notebook-card');
const titles = (page) =>
  cards(page).evaluateAll((elements) =>
    elements
      .map((element) => ({
        box: element.getBoundingClientRect(),
        title: element.querySelector('[aria-label]').ariaLabel,
      }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ title }) => title),
  );

test('Acceptance check 1: a new notebook is in the Library, also after reopening', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No notebooks yet')).toBeVisible();
  await createNotebook(page, 'Biology', ['Grid']);
  await press(page, 'Back');
  await expect.poll(() => titles(page)).toEqual(['Biology']);
  await page.reload();
  await expect.poll(() => titles(page)).toEqual(['Biology']);
});

test('a title must have 1 to 80 characters, and a phone starts on the Phone size', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await page.goto('/new');
  await expect(control(page, 'radio', 'Phone')).toBeChecked();
  for (const title of ['   ', 'x'.repeat(81)]) {
    await control(page, 'textbox', 'Title').fill(title);
    await press(page, 'Create');
    await expect(page.getByRole('alert')).toHaveText('Give it a title of 1 to 80 characters.');
  }
});

test('the filter narrows the Library, and its view, order and theme are remembered', async ({ page }) => {
  for (const title of ['Week 2', 'Économie <b>', 'Week 10']) {
    await createNotebook(page, title);
    await press(page, 'Back');
  }
  await expect.poll(() => titles(page)).toEqual(['Week 10', 'Économie <b>', 'Week 2']);
  await control(page, 'textbox', 'Filter by title').fill('econ');
  await expect.poll(() => titles(page)).toEqual(['Économie <b>']);
  await press(page, 'List view');
  await press(page, 'Sort');
  await choose(page, 'Title');
  await closeSheet(page);
  await press(page, 'Settings', 'tab');
  await choose(page, 'Dark');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(18, 18, 21)');

  await page.goto('/');
  await expect.poll(() => titles(page)).toEqual(['Économie <b>', 'Week 2', 'Week 10']);
  await expect(control(page, 'button', 'Grid view')).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(18, 18, 21)');
});

test('on a phone, cards never overlap, list rows are alike, and a sheet with a field rests on the bottom', async ({
  page,
}) => {
  await page.setViewportSize(PHONE);
  for (const title of ['Maths', 'A title that takes two lines', 'Art']) {
    await createNotebook(page, title);
    await press(page, 'Back');
  }
  const box = (title) => control(page, 'button', title).boundingBox();
  await expect.poll(() => titles(page)).toHaveLength(3);
  const tall = await box('A title that takes two lines');
  expect((await box('Maths')).y).toBeGreaterThan(tall.y + tall.height);
  await press(page, 'List view');
  for (const title of ['Maths', 'Art'])
    await expect.poll(async () => (await box(title)).height).toBeLessThan(90);

  await press(page, 'Notebook options');
  await press(page, 'Rename');
  await control(page, 'button', 'Save').hover();
  const { y, height } = await box('Save');
  expect(PHONE.height - y - height).toBeCloseTo(16, -1);
});

test('a notebook is renamed, duplicated, binned, restored and purged', async ({ page }) => {
  await createNotebook(page);
  await press(page, 'Back');
  const act = async (action) => {
    await press(page, 'Notebook options');
    await press(page, action);
  };
  await act('Rename');
  await control(page, 'textbox', 'Title').fill('Botany');
  await press(page, 'Save');
  await act('Delete');
  await press(page, 'Undo');
  await act('Duplicate');
  await expect.poll(() => titles(page)).toEqual(['Botany (copy)', 'Botany']);

  await act('Delete');
  await expect(cards(page)).toHaveCount(1);
  await act('Delete');
  await press(page, 'Bin');
  await expect(page.getByText('30 days left')).toHaveCount(2);
  await press(page, 'Restore');
  await expect(page.getByText('30 days left')).toHaveCount(1);
  await press(page, 'Delete for good');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('The bin is empty')).toBeVisible();
  await press(page, 'Back');
  await expect(cards(page)).toHaveCount(1);
});
