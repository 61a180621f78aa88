import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { TEMPLATE_WORDS } from '@/constants/planner';
import { addPageAfter } from '@/engine/document/pageEdits';
import { NotebookDocument } from '@/engine/document/NotebookDocument';
import { drawingBounds } from '@/engine/drawing/bounds';
import { pageSchema } from '@/engine/file/schemas';
import { newNotebook } from '@/engine/library/newNotebook';
import { PAGE_SIZES } from '@/engine/model/notebook';
import { pageDimensions, TEMPLATE_KINDS } from '@/engine/model/page';
import { aNotebook, aPage } from '@/testing/documents';

import { dayOf, firstOfWeek, weekNumberOf, weeksOfMonth } from '../days';
import { sequenceEnd, templateSetups } from '../sequence';
import { templateDrawing } from '../templateDrawing';

function aPlanner(kind, day, { weekStart = 1, language = 'en', sheet = pageDimensions('a4', false) } = {}) {
  const { notebook, pages, objectsOf } = newNotebook(
    aNotebook(),
    templateSetups(sheet, { kind, day, weekStart, language }),
  );
  return new NotebookDocument(notebook, pages, objectsOf);
}

const outline = (document) => document.pages.get().map((page) => `${page.templateKind} ${page.templateDate}`);
const append = (document) => addPageAfter(document, document.pages.get().at(-1));
const printed = (page) => templateDrawing(page).flatMap((op) => (op.type === 'text' ? op.text.content : []));
const anyDay = fc
  .date({ min: new Date(1950, 0, 1), max: new Date(2100, 0, 1), noInvalidDate: true })
  .map(dayOf);
const anyWeekday = fc.integer({ min: 0, max: 6 });

test.each([
  [1, '2027-01-04', 'Monday'],
  [0, '2027-01-03', 'Sunday'],
  [6, '2027-01-02', 'Saturday'],
])('a weekly planner made on a Wednesday begins on weekday %i', (weekStart, first, name) => {
  const [page] = aPlanner('weekly', '2027-01-06', { weekStart }).pages.get();
  expect(page.templateDate).toBe(first);
  expect(printed(page).find((text) => text.endsWith('day'))).toBe(name);
});

test.each([
  ['2020-12-31', 2020],
  ['2027-01-01', 2026],
])('the ISO week of %s is %i-W53', (day, year) => {
  expect(weekNumberOf(firstOfWeek(day, 1))).toEqual({ year, number: 53 });
  expect(printed(aPlanner('weekly', day).pages.get()[0])[0]).toBe('Week 53');
});

test('March 2024 with Sunday starts has six rows, whose week numbers rise by one', () => {
  expect(weeksOfMonth('2024-03-15', 0).map((first) => weekNumberOf(first).number)).toEqual([
    9, 10, 11, 12, 13, 14,
  ]);
  const pages = aPlanner('monthly', '2024-03-15', { weekStart: 0 }).pages.get();
  expect(pages).toHaveLength(7);
  expect(printed(pages[0]).slice(-4, -2)).toEqual(['14', '31']);
});

test.each([
  ['Australia/Melbourne', '2018-04', 30],
  ['Australia/Melbourne', '2018-10', 31],
  ['America/Sao_Paulo', '2018-11', 30],
])('in %s each day of %s appears once across the clock change', (TZ, month, length) => {
  // A process keeps the zone that it started in.
  const script = `const { weeksOfMonth, daysOfWeek } = require('./engine/planner/days.ts');
    console.log(weeksOfMonth('${month}-01', 0).flatMap(daysOfWeek).join())`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
    env: { ...process.env, TZ },
  });
  expect(
    String(output)
      .trim()
      .split(',')
      .filter((day) => day.startsWith(month)),
  ).toEqual(Array.from({ length }, (_, at) => `${month}-${String(at + 1).padStart(2, '0')}`));
});

test.each([
  ['daily', '2028-02-28', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['journal', '2026-12-31', ['2026-12-31', '2027-01-01', '2027-01-02']],
  ['weekly', '2026-12-23', ['2026-12-21', '2026-12-28', '2027-01-04']],
  ['calendar', '2027-01-31', ['2027-01-01', '2027-02-01', '2027-03-01']],
  ['list', '2027-01-31', [undefined, undefined, undefined]],
])('adding pages continues a %s template', (kind, day, dates) => {
  const document = aPlanner(kind, day);
  append(document);
  append(document);
  expect(outline(document)).toEqual(dates.map((date) => `${kind} ${date}`));
});

test('a monthly planner goes on a month at a time, with each week once, and a month is one undo step', () =>
  fc.assert(
    fc.asyncProperty(anyDay, anyWeekday, async (day, weekStart) => {
      const document = aPlanner('monthly', day, { weekStart });
      append(document);
      const twoMonths = outline(document);
      append(document);
      const datesOf = (kind) =>
        document.pages.get().flatMap((page) => (page.templateKind === kind ? page.templateDate : []));
      expect(datesOf('monthly')).toHaveLength(3);
      expect(datesOf('weekly')).toEqual([
        ...new Set(datesOf('monthly').flatMap((month) => weeksOfMonth(month, weekStart))),
      ]);
      await document.undo();
      expect(outline(document)).toEqual(twoMonths);
    }),
  ));

test('a page between two weeks is plain, and the planner goes on from its latest week', () => {
  const document = aPlanner('monthly', '2027-01-06');
  const [grid, week] = document.pages.get();
  expect(addPageAfter(document, week).templateKind).toBeUndefined();
  expect(sequenceEnd(document.pages.get(), grid).templateDate).toBe('2027-01-25');
});

test.each([
  ['en-GB', '6 January 2027'],
  ['en-US', 'January 6, 2027'],
  ['de-AT', '6. Jänner 2027'],
  ['en-not a region', 'January 6, 2027'],
])('a page made in %s prints %s', (language, date) => {
  expect(printed(aPlanner('daily', '2027-01-06', { language }).pages.get()[0])).toContain(date);
});

test('a page prints in its own language, or in English if the app lacks that', () => {
  const heading = (language) =>
    printed(aPlanner('daily', '2027-01-06', { language }).pages.get()[0]).slice(0, 3);
  expect(heading('fr')).toEqual(['Mercredi', '6 janvier 2027', 'Programme']);
  expect(heading('ja')).toEqual(['水曜日', '2027年1月6日', '予定']);
  expect(heading('constructor')).toEqual(['Wednesday', 'January 6, 2027', 'Schedule']);
});

test('every template stays on every page size', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...TEMPLATE_KINDS),
      fc.constantFrom(...PAGE_SIZES),
      fc.boolean(),
      fc.constantFrom(...Object.keys(TEMPLATE_WORDS)),
      anyDay,
      (kind, size, landscape, language, day) => {
        const [page] = aPlanner(kind, day, { language, sheet: pageDimensions(size, landscape) }).pages.get();
        const { minX, minY, maxX, maxY } = drawingBounds(templateDrawing(page));
        expect(Math.min(minX, minY, page.width - maxX, page.height - maxY)).toBeGreaterThan(10);
      },
    ),
  ));

test("a week from another tool's file begins on its date, and a date out of range is refused", () => {
  expect(printed(aPage({ templateKind: 'weekly', templateDate: '2027-01-03' }))[2]).toBe('Sunday');
  const json = {
    ...aPage({ templateKind: 'daily', weekStart: 0, language: 'de' }),
    index: 0,
    updatedAt: undefined,
  };
  expect(pageSchema.parse({ ...json, templateDate: '2027-01-03' })).toMatchObject({
    weekStart: 0,
    language: 'de',
  });
  expect(pageSchema.safeParse({ ...json, templateDate: '9999-12-31' }).success).toBe(false);
});
