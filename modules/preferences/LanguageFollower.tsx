import { useLocales, type Locale } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { LANGUAGES, type Language } from '@/constants/languages';
import { i18n } from '@/services/i18n';
import { host } from '@/services/platform/host';

import { selectPreferences } from './preferencesSlice';

const firstSpoken = (locales: readonly Locale[]): Language =>
  locales.flatMap(({ languageCode }) => LANGUAGES.filter((each) => each === languageCode))[0] ?? 'en';

/** With the device's region, which decides how dates and numbers are written. */
function localeTag(language: Language, locales: readonly Locale[]): string {
  const { regionCode } = locales.find(({ languageCode }) => languageCode === language) ?? locales[0];
  return regionCode ? `${language}-${regionCode}` : language;
}

/** Keeps the app in the chosen language, or in the first of the device's that it has. */
export function LanguageFollower(): null {
  const { language: choice } = useSelector(selectPreferences);
  const locales = useLocales();
  const language = choice === 'device' ? firstSpoken(locales) : choice;
  const tag = localeTag(language, locales);
  // Before painting, so that the app never opens with a flash of English.
  useLayoutEffect(() => {
    void i18n.changeLanguage(tag);
    host.declareLanguage(language);
  }, [language, tag]);
  return null;
}
