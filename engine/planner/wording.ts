import { TEMPLATE_WORDS, type TemplateWords } from '@/constants/planner';

import type { Day } from './days';

const STYLES = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  hour: { hour: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

const formats = new Map<string, Intl.DateTimeFormat>();

// Read and written in UTC, so that no time zone can move a day.
function formatMoment(moment: number, style: DateStyle, language: string): string {
  const key = `${language} ${style}`;
  const format = formats.get(key) ?? new Intl.DateTimeFormat(language, { ...STYLES[style], timeZone: 'UTC' });
  formats.set(key, format);
  return format.format(moment);
}

export const formatDay = (day: Day, style: DateStyle, language: string): string =>
  formatMoment(Date.parse(day), style, language);

export interface Wording extends TemplateWords {
  date(day: Day, style: DateStyle): string;
  hour(hour: number): string;
}

const isKnown = (language: string): language is keyof typeof TEMPLATE_WORDS =>
  Object.hasOwn(TEMPLATE_WORDS, language);

const REGION = /^([A-Z]{2}|\d{3})$/;

/** What a template prints in a language, with dates as its region writes them. One that the app lacks gives English. */
export function wordingIn(tag = ''): Wording {
  const [primary, region = ''] = tag.split('-');
  const language = isKnown(primary) ? primary : 'en';
  const locale = isKnown(primary) && REGION.test(region) ? `${language}-${region}` : language;
  return {
    ...TEMPLATE_WORDS[language],
    date: (day, style) => formatDay(day, style, locale),
    hour: (hour) => formatMoment(Date.UTC(2000, 0, 1, hour), 'hour', locale),
  };
}
