import { SCHEDULE_HOURS } from '@/constants/planner';

import type { DrawOp } from '../drawing/ops';
import type { Page, TemplateKind } from '../model/page';
import { daysOfWeek, firstOfWeek, weekNumberOf } from './days';
import { drawMonth } from './monthGrid';
import { columnsOf, equally, rowsOf } from './regions';
import { templateOf, type Template } from './sequence';
import { Stencil } from './Stencil';

function drawDay(stencil: Stencil, { day }: Template): void {
  const { words, unit, body } = stencil;
  stencil.header(words.date(day, 'weekday'), words.date(day, 'date'));
  const [schedule, side] = columnsOf(body, [5, 4], unit * 1.5);
  const hours = equally(SCHEDULE_HOURS.last - SCHEDULE_HOURS.first + 1);
  for (const [at, row] of rowsOf(stencil.section(words.schedule, schedule), hours).entries()) {
    stencil.label(words.hour(SCHEDULE_HOURS.first + at), { ...row, minY: row.minY + unit * 0.2 }, 'small');
    stencil.underline(row);
  }
  const [toDo, notes] = rowsOf(side, equally(2), unit);
  stencil.checklist(stencil.section(words.toDo, toDo));
  stencil.lines(stencil.section(words.notes, notes));
}

function drawWeek(stencil: Stencil, { day, weekStart }: Template): void {
  const { words, unit, body, page } = stencil;
  const days = daysOfWeek(firstOfWeek(day, weekStart));
  const title = words.week.replace('{number}', String(weekNumberOf(days[0]).number));
  stencil.header(title, `${words.date(days[0], 'date')} – ${words.date(days[6], 'date')}`);
  const columns = page.width > page.height ? 4 : 2;
  const cells = rowsOf(body, equally(8 / columns), unit * 0.5).flatMap((row) =>
    columnsOf(row, equally(columns), unit * 1.5),
  );
  for (const [at, each] of days.entries()) {
    stencil.lines(stencil.section(words.date(each, 'weekday'), cells[at], words.date(each, 'dayAndMonth')));
  }
  stencil.checklist(stencil.section(words.toDo, cells[7]));
}

function drawJournal(stencil: Stencil, { day }: Template): void {
  const { words, unit, body } = stencil;
  stencil.header(words.date(day, 'weekday'), words.date(day, 'date'));
  const [entry, thanks] = rowsOf(body, [5, 1], unit);
  stencil.lines(entry);
  stencil.lines(stencil.section(words.grateful, thanks));
}

function drawList(stencil: Stencil): void {
  const { words, body } = stencil;
  stencil.header(words.list);
  stencil.underline({ ...body, maxY: body.minY }, 'muted');
  stencil.checklist(body);
}

const DRAW: Record<TemplateKind, (stencil: Stencil, template: Template) => void> = {
  daily: drawDay,
  weekly: drawWeek,
  monthly: drawMonth,
  calendar: drawMonth,
  journal: drawJournal,
  list: drawList,
};

// Every tile asks for its page's drawing, and pages are never changed in place.
const drawings = new WeakMap<Page, readonly DrawOp[]>();

/** What a page's template prints on its sheet. */
export function templateDrawing(page: Page): readonly DrawOp[] {
  const known = drawings.get(page);
  const template = templateOf(page);
  if (known || !template) return known ?? [];
  const stencil = new Stencil(page);
  DRAW[template.kind](stencil, template);
  drawings.set(page, stencil.ops);
  return stencil.ops;
}
