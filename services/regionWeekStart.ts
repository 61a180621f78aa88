import { getCalendars, Weekday as SystemWeekday } from 'expo-localization';

import type { Weekday } from '@/engine/model/page';

/** The day that the device's region, or its owner, starts a week on. */
export const regionWeekStart = (): Weekday =>
  ((getCalendars()[0].firstWeekday ?? SystemWeekday.MONDAY) - SystemWeekday.SUNDAY) as Weekday;
