import type { Language } from '@/constants/languages';

import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as ja from './ja';

export const RESOURCES = {
  en: { translation: { ...en } },
  es: { translation: { ...es } },
  fr: { translation: { ...fr } },
  de: { translation: { ...de } },
  ja: { translation: { ...ja } },
} satisfies Record<Language, object>;
