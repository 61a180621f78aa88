import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { RESOURCES } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: RESOURCES,
  initAsync: false,
  // React already treats the result as text, and a title must never be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
