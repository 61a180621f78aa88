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
import { differingPixels, expectInk, expectNoInk, inkIn, pixelsOf } from './support/pixels';
import { exported } from './support/pictures';
import { cdp, draw } from './support/pointers';

const AREA = [60, 170, 520, 200];
const field = (page) => control(page, 'textbox', 'Text box');
const selected = (page) =>
  field(page).evaluate(({ value, selectionStart, selectionEnd }) =>
    value.slice(selectionStart, selectionEnd),
  );

async function startTyping(page, paper = 'Blank', device = 'mouse') {
  await createNotebook(page, 'Biology', [paper, 'A4']);
  await press(page, 'Text');
  await draw(page, [[100, 200]], { device });
}

test('text is typed at once, formatted in place, and looks the same afterwards and after a reload', async ({
  page,
}) => {
  await startTyping(page, 'Lined');
  await page.keyboard.type('The cell has ');
  await page.keyboard.press('Control+b');
  await page.keyboard.type('mitochondria');
  await press(page, 'Bold');
  await page.keyboard.type(' in it\n- first\nsecond');
  await expect(field(page)).toHaveValue('The cell has mitochondria in it\nfirst\nsecond');
  await expect(control(page, 'button', 'Bulleted list')).toHaveAttribute('aria-pressed', 'true');

  await page.keyboard.press('Shift+Home');
  await press(page, 'Colour');
  await press(page, 'Highlight', 'switch');
  await closeSheet(page);
  await expect(field(page)).toBeFocused();
  await expectInk(page, AREA, { matches: (red, green, blue) => red > 180 && green > 180 && blue < 170 });
  await press(page, 'Font: Noto Sans');
  await press(page, 'Lora');
  await expect(field(page)).toBeFocused();
  await page.keyboard.press('Control+a');
  await expect(control(page, 'button', 'Bold')).toHaveAttribute('aria-pressed', 'mixed');
  await expect(control(page, 'button', 'Font: Mixed')).toBeVisible();
  await page.keyboard.press('Control+End');
  await page.keyboard.type('\n\nlast');
  await page.keyboard.press('Control+z');
  await expect(field(page)).toHaveValue(/second\n$/);

  // Inside the outline, and above the caret's line.
  const inside = [100, 185, 190, 62];
  await page.waitForTimeout(500);
  const whileEditing = await pixelsOf(page, inside);
  await page.keyboard.press('Escape');
  await expect(page.getByText('The cell has mitochondria in it')).toBeAttached();
  await reopen(page);
  await expect.poll(async () => differingPixels(whileEditing, await pixelsOf(page, inside))).toBe(0);
});

test('composition, dead keys, the clipboard and direction', async ({ page }) => {
  await startTyping(page);
  const browser = await cdp(page);
  const compose = async (steps, text) => {
    for (const step of steps)
      await browser.send('Input.imeSetComposition', {
        text: step,
        selectionStart: step.length,
        selectionEnd: step.length,
      });
    await browser.send('Input.insertText', { text });
  };
  await compose(['n', 'ni', 'nih', 'niha', 'nihao'], '你好');
  await expect(field(page)).toHaveValue('你好');
  await compose(['´'], 'é');
  await page.keyboard.insertText('e\u0301');
  for (const key of ['Backspace', 'Control+a', 'Control+x', 'Control+v', 'Control+v'])
    await page.keyboard.press(key);
  await expect(field(page)).toHaveValue('你好é你好é');

  await page.keyboard.press('Control+a');
  await page.keyboard.insertText('مرحبا 123!\nHello!');
  await draw(page, [[300, 500]], { device: 'mouse' });
  await page.keyboard.press('Escape');
  await expectInk(page, [100, 190, 60, 40]);
  await expectNoInk(page, [80, 480, 300, 40]);
  await reopen(page);
  await expectInk(page, [100, 190, 60, 40]);
});

test('on a phone, fingers select and format, and a tick box answers a tap in Read mode', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await startTyping(page, 'Blank', 'touch');
  await page.keyboard.type('[] buy oat milk');
  await draw(page, [[158, 200]], { device: 'touch', holdMs: 600 });
  await expect.poll(() => selected(page)).toBe('oat');
  await press(page, 'Select all');
  await press(page, 'Styles');
  await press(page, 'Title');
  await press(page, 'Paragraph');
  await choose(page, 'Align left');
  await closeSheet(page);
  await expect(control(page, 'button', 'Size: 28 pt')).toBeAttached();
  await press(page, 'Done');

  await press(page, 'Read');
  const middleOfTickBox = [110, 202, 14, 12];
  await expectNoInk(page, middleOfTickBox);
  await draw(page, [[117, 208]], { device: 'touch' });
  await expect.poll(() => inkIn(page, middleOfTickBox)).toBeGreaterThan(0);
  await expect(page.getByText('Ticked: buy oat milk', { exact: true })).toBeAttached();
});

test('a look is saved as a style and for new boxes, and both outlast a reload', async ({ page }) => {
  await startTyping(page);
  await press(page, 'Italic');
  await press(page, 'Font: Noto Sans');
  await press(page, 'Lora');
  await page.keyboard.type('Quoted');
  await press(page, 'Styles');
  for (const name of ['Title', 'Quote']) {
    await control(page, 'textbox', 'Style name').fill(name);
    await press(page, 'Save as a style');
    await expect(page.getByText('A built-in style has that name.')).toHaveCount(Number(name === 'Title'));
  }
  await press(page, 'Use for new boxes');
  await press(page, 'Done');

  await reopen(page);
  await press(page, 'Text');
  await draw(page, [[100, 300]], { device: 'mouse' });
  await page.keyboard.type('By default');
  await press(page, 'Done');
  await draw(page, [[100, 400]], { device: 'mouse' });
  await page.keyboard.type('By name');
  for (const name of ['Styles', 'Title', 'Styles', 'Quote', 'Styles', 'Remove Quote'])
    await press(page, name);
  await expect(control(page, 'button', 'Quote')).toBeHidden();
  await closeSheet(page);
  const { objects } = await exported(page);
  const looks = objects.map(({ payload: { fontId, size, spans } }) => ({
    fontId,
    size,
    ...spans[0],
    length: 0,
  }));
  expect(looks[0]).toMatchObject({ italic: true, size: 14, fontId: expect.any(String) });
  expect(looks).toEqual([looks[0], looks[0], looks[0]]);
});

test('a rotated box is edited where it stands', async ({ page }) => {
  await startTyping(page);
  await page.keyboard.type('first last');
  for (const name of ['Lasso', 'Select all', 'More for the selection', 'Rotate right'])
    await press(page, name);
  await closeSheet(page);
  const [{ x, y, w, h, rotation }] = (await exported(page)).objects;
  expect(rotation).toBe(90);
  const [middle, top, bottom] = [x + w / 2, y + (h - w) / 2, y + (h + w) / 2];

  await press(page, 'Text');
  await draw(page, [[middle, top + 10]], { device: 'touch', holdMs: 600 });
  await expect.poll(() => selected(page)).toBe('first');
  await page.keyboard.type('first, second, third and');
  await press(page, 'Done');
  await expectInk(page, [middle - 10, bottom + 40, 20, 40]);
  await expectNoInk(page, [middle - 10, top - 40, 20, 36]);
  expect((await exported(page)).objects).toMatchObject([
    { rotation: 90, payload: { content: 'first, second, third and last' } },
  ]);
});

test('the touch menu copies, cuts and pastes', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize(PHONE);
  await startTyping(page, 'Blank', 'touch');
  await page.keyboard.type('buy oat milk');
  const actOnWordAt = async (x, action) => {
    await draw(page, [[x, 200]], { device: 'touch', holdMs: 600 });
    await press(page, action);
    await expect(control(page, 'toolbar', 'Edit')).toBeHidden();
  };
  await actOnWordAt(138, 'Copy');
  await actOnWordAt(168, 'Paste');
  await expect(field(page)).toHaveValue('buy oat oat');
  await actOnWordAt(110, 'Cut');
  await expect(field(page)).toHaveValue(' oat oat');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('buy');
  await expect(field(page)).toBeFocused();
});

test('text takes its seat on the lines when the paper changes, and Undo puts it back', async ({ page }) => {
  await startTyping(page);
  await page.keyboard.type('HELL\nTILE\nFELT');
  await press(page, 'Done');
  const [unruled] = (await exported(page)).objects;
  for (const name of ['More', 'Change paper']) await press(page, name);
  await choose(page, 'Lined');
  await closeSheet(page);
  for (const rule of [198, 220, 242]) {
    await expectInk(page, [100, rule - 3, 40, 2]);
    await expectNoInk(page, [100, rule + 1.5, 40, 6]);
  }
  await press(page, 'Undo');
  expect((await exported(page)).objects).toMatchObject([{ y: unruled.y, h: unruled.h }]);
});

test('text that runs past the foot of the page is announced', async ({ page }) => {
  await startTyping(page);
  const notice = page.getByText('The text runs past the foot of the page');
  await page.keyboard.insertText('line\n'.repeat(10));
  await expectInk(page, AREA);
  await expect(notice).toBeHidden();
  await page.keyboard.insertText('line\n'.repeat(40));
  await expect(notice).toBeVisible();
});

test('keys that wrap every line again leave the pixels of a fresh painting', async ({ page }) => {
  await startTyping(page);
  await page.keyboard.insertText('the quick brown fox jumps over the lazy dog. '.repeat(12));
  await page.keyboard.press('Control+Home');
  await page.keyboard.type('pack my box with five dozen jugs ');
  await press(page, 'Done');
  await page.waitForTimeout(1500);
  const typed = await pixelsOf(page, AREA);
  await reopen(page);
  await press(page, 'Text');
  await expectInk(page, AREA);
  await expect.poll(async () => differingPixels(typed, await pixelsOf(page, AREA))).toBe(0);
});
