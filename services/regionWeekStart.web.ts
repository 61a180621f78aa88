import { getLocales } from 'expo-localization';
import { getWeekStartByLocale } from 'weekstart';

import type { regionWeekStart as phoneTwin } from './regionWeekStart';

// expo-localization reports no first weekday in a browser.
export const regionWeekStart: typeof phoneTwin = () => getWeekStartByLocale(getLocales()[0].languageTag);
