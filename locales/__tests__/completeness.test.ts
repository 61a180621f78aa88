import { LANGUAGES } from '@/constants/languages';

import { RESOURCES } from '..';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flattened = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattened(value, `${prefix}${name}.`),
  );

const textsOf = (language) => new Map(flattened(RESOURCES[language].translation));

/** With their formats, and with any stray brace, so that a mistyped one shows too. */
const placeholdersIn = (text) => (text.match(/\{\{.*?\}\}|[{}]/g) ?? []).sort();

const english = textsOf('en');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = textsOf(language);

  test("has English's keys and no others, in each of its own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL_FORM.test(key) ? pluralCategories.map((form) => key.replace(PLURAL_FORM, `_${form}`)) : key,
    );
    expect({
      missing: [...new Set(wanted)].filter((key) => !texts.has(key)),
      extra: [...texts.keys()].filter((key) => !wanted.includes(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test("has English's placeholders and no others", () => {
    for (const [key, text] of texts) {
      const source = english.get(key.replace(PLURAL_FORM, '_other')) ?? '';
      expect([key, placeholdersIn(text)]).toEqual([key, placeholdersIn(source)]);
    }
  });

  test('has no blank text', () => {
    expect([...texts].filter(([, text]) => !text.trim())).toEqual([]);
  });
});
