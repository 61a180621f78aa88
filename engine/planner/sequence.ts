import { PLANNER_DAYS } from '@/constants/planner';

import type { Page, PageSetup, TemplateKind, Weekday } from '../model/page';
import { daysAfter, firstOfMonth, firstOfNextMonth, firstOfWeek, weeksOfMonth, type Day } from './days';

const MONDAY = 1;

/** All that decides what a template page prints. */
export interface Template {
  readonly kind: TemplateKind;
  /** Any day of the period. */
  readonly day: Day;
  readonly weekStart: Weekday;
  readonly language?: string;
}

export const isDated = (kind?: TemplateKind): boolean => kind !== undefined && kind !== 'list';

function firstDayOf({ kind, day, weekStart }: Template): Day {
  if (kind === 'weekly') return firstOfWeek(day, weekStart);
  return kind === 'monthly' || kind === 'calendar' ? firstOfMonth(day) : day;
}

function nextDayOf(template: Template): Day {
  const { kind, day } = template;
  if (kind === 'monthly' || kind === 'calendar') return firstOfNextMonth(day);
  return daysAfter(firstDayOf(template), kind === 'weekly' ? 7 : 1);
}

/** Nothing for plain paper, nor for a dated kind that another tool's file left without a date. */
export function templateOf({
  templateKind: kind,
  templateDate,
  weekStart,
  language,
}: PageSetup): Template | undefined {
  if (!kind || (isDated(kind) && !templateDate)) return undefined;
  const day = templateDate ?? PLANNER_DAYS.first;
  // Without a week start of its own, a week page begins on its date.
  const implied = kind === 'weekly' ? (new Date(day).getUTCDay() as Weekday) : MONDAY;
  return { kind, day, weekStart: weekStart ?? implied, language };
}

function setupOf(sheet: PageSetup, template: Template): PageSetup {
  const { kind, weekStart, language } = template;
  const templateDate = isDated(kind) ? firstDayOf(template) : undefined;
  return { ...sheet, templateKind: kind, templateDate, weekStart, language };
}

/** The first page of this kind whose period begins on `first`. */
export const datedPage = (pages: readonly Page[], kind: TemplateKind, first: Day): Page | undefined =>
  pages.find((page) => page.templateKind === kind && page.templateDate === first);

/** One page, or for a monthly planner its grid and those of its weeks that `existing` lacks. */
export function templateSetups(
  sheet: PageSetup,
  template: Template,
  existing: readonly Page[] = [],
): PageSetup[] {
  const weeks = template.kind === 'monthly' ? weeksOfMonth(template.day, template.weekStart) : [];
  return [
    setupOf(sheet, template),
    ...weeks
      .filter((day) => !datedPage(existing, 'weekly', day))
      .map((day) => setupOf(sheet, { ...template, kind: 'weekly', day })),
  ];
}

/** The monthly planner that a week page is the last week of, if there is one. */
function monthEndingWith(pages: readonly Page[], week: Template): Template | undefined {
  const grid = datedPage(pages, 'monthly', firstOfMonth(week.day));
  const month = grid && templateOf(grid);
  return month && weeksOfMonth(month.day, month.weekStart).at(-1) === week.day ? month : undefined;
}

/** What continues the sequence after a page. Nothing if it has no template, or if that page is there already. */
export function templateAfter(pages: readonly Page[], previous: Page): Template | undefined {
  const own = templateOf(previous);
  if (!own || !isDated(own.kind)) return own;
  const template = (own.kind === 'weekly' && monthEndingWith(pages, own)) || own;
  const day = nextDayOf(template);
  return day > PLANNER_DAYS.last || datedPage(pages, template.kind, day) ? undefined : { ...template, day };
}

/** The latest page of the planner that a page belongs to, or the page itself if it is in none. */
export function sequenceEnd(pages: readonly Page[], page: Page): Page {
  if (!isDated(page.templateKind)) return page;
  const kind = page.templateKind === 'monthly' ? 'weekly' : page.templateKind;
  return pages.reduce(
    (latest, other) =>
      other.templateKind === kind && (other.templateDate ?? '') > (latest.templateDate ?? '')
        ? other
        : latest,
    page,
  );
}
