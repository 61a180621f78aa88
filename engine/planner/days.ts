import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { Weekday } from '../model/page';

/** A calendar day, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;

const THURSDAY = 4;

/** The day that it is on this device at that moment. */
export const dayOf = (moment: Date): Day => lightFormat(moment, 'yyyy-MM-dd');

export const daysAfter = (day: Day, count: number): Day => dayOf(addDays(parseISO(day), count));

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export const firstOfNextMonth = (day: Day): Day => dayOf(addMonths(parseISO(firstOfMonth(day)), 1));

export const firstOfWeek = (day: Day, weekStartsOn: Weekday): Day =>
  dayOf(startOfWeek(parseISO(day), { weekStartsOn }));

export const daysOfWeek = (first: Day): Day[] => Array.from({ length: 7 }, (_, at) => daysAfter(first, at));

/** The first day of each week that holds a day of this month. */
export function weeksOfMonth(day: Day, weekStartsOn: Weekday): Day[] {
  const start = parseISO(firstOfMonth(day));
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn }).map(dayOf);
}

/** The ISO week of the Thursday among the seven days from `first`, so that numbers run on whatever day starts a week. */
export function weekNumberOf(first: Day): { year: number; number: number } {
  const start = parseISO(first);
  const thursday = addDays(start, (THURSDAY - start.getDay() + 7) % 7);
  return { year: getISOWeekYear(thursday), number: getISOWeek(thursday) };
}
