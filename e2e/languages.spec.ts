import { choose, control, expect, pageReady, PHONE, press, test } from './support/app';

const expectLanguage = async (page, tag, heading) => {
  await expect(control(page, 'heading', heading)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', tag);
};

test.use({ viewport: PHONE });

test('the language switches at once, reaches dates and plurals, and is remembered', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T12:00:00') });
  await page.goto('/');
  await press(page, 'Settings', 'tab');
  for (const [name, tag, heading] of [
    ['Español', 'es', 'Idioma'],
    ['Français', 'fr', 'Langue'],
    ['日本語', 'ja', '言語'],
    ['English', 'en', 'Language'],
    ['Deutsch', 'de', 'Sprache'],
  ]) {
    await choose(page, name);
    await expectLanguage(page, tag, heading);
  }

  await press(page, 'Bibliothek', 'tab');
  await expect(page.getByText('Noch keine Notizbücher')).toBeVisible();
  await press(page, 'Neues Notizbuch');
  await control(page, 'textbox', 'Titel').fill('Woche');
  await choose(page, 'Wochenplaner');
  await expect(control(page, 'button', 'Startdatum: Mittwoch, 6. Januar 2027')).toBeVisible();
  await press(page, 'Erstellen');
  await pageReady(page);

  await page.reload();
  await press(page, 'Zurück');
  await expectLanguage(page, 'de', 'Bibliothek');
  await expect(page.getByText(/1 Seite\b/)).toBeVisible();
  await press(page, 'Einstellungen', 'tab');
  await choose(page, 'Wie auf dem Gerät');
  await expectLanguage(page, 'en', 'Language');
});

for (const [locale, tag, heading] of [
  ['fr-CA', 'fr', 'Carnets'],
  ['pt-BR', 'en', 'Library'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`a new install starts in ${tag}`, async ({ page }) => {
      await page.goto('/');
      await expectLanguage(page, tag, heading);
    });
  });
}

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });

  test('dates are day first', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-01-06T12:00:00') });
    await page.goto('/new');
    await choose(page, 'Daily planner');
    await expect(
      page.getByRole('button', { name: /^Start date: Wednesday,? 6 January 2027$/ }),
    ).toBeVisible();
    await page.goto('/settings');
    await press(page, 'Yearly: no charge');
    await expect(page.getByText('Ad-free until 31 December 2099')).toBeVisible();
  });
});
