import { AxeBuilder } from '@axe-core/playwright';

import { closeSheet, createNotebook, expect, PHONE, press, TABLET, test } from './support/app';

// Blocking it would put the test runner's own warning in the console.
test.use({ serviceWorkers: 'allow' });

for (const [name, viewport, colorScheme] of [
  ['a dark phone', PHONE, 'dark'],
  ['a light tablet', TABLET, 'light'],
]) {
  test(`on ${name}, axe finds no serious fault and the app logs nothing`, async ({ page }) => {
    test.slow();
    const faults = [];
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) faults.push(message.text());
    });
    const check = async (screen) => {
      await page.waitForTimeout(500);
      await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      faults.push(...serious.map(({ id, nodes }) => `${screen}: ${id} at ${nodes[0].html.slice(0, 140)}`));
    };
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });

    await createNotebook(page);
    await check('Editor');
    for (const [sheet, presses] of Object.entries({
      Pen: 1,
      Eraser: 2,
      Shape: 2,
      Sticker: 1,
      Dictation: 1,
      Export: 1,
      More: 1,
    })) {
      for (let count = 0; count < presses; count++) await press(page, sheet);
      await check(sheet);
      await closeSheet(page);
    }
    for (const name of ['Pages', 'Add page']) await press(page, name);
    await check('New page');
    await press(page, 'Insert page');
    await press(page, 'Back');
    for (const tab of ['Library', 'Search', 'Content library', 'Settings']) {
      await press(page, tab, 'tab');
      await check(tab);
    }
    await press(page, 'New notebook');
    await check('New notebook');
    expect(faults).toEqual([]);
  });
}
