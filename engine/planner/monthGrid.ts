import { linePath, rectPath } from '../drawing/path';
import { centerOf, inflate, type Rect } from '../geometry/rect';
import type { Page } from '../model/page';
import { daysOfWeek, firstOfMonth, weekNumberOf, weeksOfMonth, type Day } from './days';
import { columnsOf, equally, regionsOf, rowsOf } from './regions';
import type { Template } from './sequence';
import type { Stencil } from './Stencil';

/** A week's number, then its days. */
const COLUMNS = [0.45, ...equally(7)];

interface MonthLayout {
  readonly weekdays: Rect;
  readonly weeks: readonly { readonly first: Day; readonly rect: Rect }[];
  /** The room under a monthly planner's grid. A calendar's grid fills the page. */
  readonly rest?: Rect;
}

export function monthLayout(page: Page, { kind, day, weekStart }: Template): MonthLayout {
  const { unit, body } = regionsOf(page);
  const whole = { ...body, minY: body.minY - unit * 1.2 };
  const [grid, rest] = kind === 'monthly' ? rowsOf(whole, [3, 1], unit * 1.5) : [whole, undefined];
  const top = grid.minY + unit * 1.8;
  const firsts = weeksOfMonth(day, weekStart);
  const rows = rowsOf({ ...grid, minY: top }, equally(firsts.length));
  return {
    weekdays: { ...grid, maxY: top },
    weeks: firsts.map((first, at) => ({ first, rect: rows[at] })),
    rest,
  };
}

function drawWeek(stencil: Stencil, month: Day, first: Day, rect: Rect): void {
  const { unit } = stencil;
  const [tab, ...cells] = columnsOf(rect, COLUMNS);
  stencil.wash(tab);
  const middle = { ...tab, minY: centerOf(tab).y - unit * 0.7 };
  stencil.label(String(weekNumberOf(first).number), middle, 'heading', 'center');
  for (const [at, day] of daysOfWeek(first).entries()) {
    const cell = cells[at];
    stencil.rule(linePath(cell.minX, cell.minY, cell.minX, cell.maxY));
    if (firstOfMonth(day) === month)
      stencil.label(String(Number(day.slice(8))), inflate(cell, -unit * 0.35), 'day');
  }
  stencil.rule(rectPath(rect));
}

export function drawMonth(stencil: Stencil, template: Template): void {
  const { words, unit } = stencil;
  const { weekdays, weeks, rest } = monthLayout(stencil.page, template);
  stencil.header(words.date(template.day, 'month'));
  const [, ...heads] = columnsOf(weekdays, COLUMNS);
  for (const [at, day] of daysOfWeek(weeks[0].first).entries()) {
    stencil.label(words.date(day, 'shortWeekday'), heads[at], 'detail', 'center');
  }
  for (const { first, rect } of weeks) drawWeek(stencil, firstOfMonth(template.day), first, rect);
  if (!rest) return;
  const [goals, notes] = columnsOf(rest, equally(2), unit * 1.5);
  stencil.checklist(stencil.section(words.goals, goals));
  stencil.lines(stencil.section(words.notes, notes));
}
