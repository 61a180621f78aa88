import { PAGE_DIMENSIONS } from '@/constants/paper';
import type { LibraryItem } from '@/engine/api/catalogue';
import type { PageSetup } from '@/engine/model/page';
import { shapeBody, shapeSchema } from '@/engine/shapes/shapePayload';

/** An object as the notebook file has it, without what places it in a notebook. */
export type Mark = Record<string, unknown>;
type Spot = readonly [x: number, y: number];

export interface Item extends Pick<LibraryItem, 'category' | 'title' | 'description'> {
  readonly pages: readonly { readonly paper?: PageSetup['paper']; readonly marks: readonly Mark[] }[];
}

export const A4 = PAGE_DIMENSIONS.a4;
export const [LEFT, RIGHT, TOP, BOTTOM] = [48, A4.width - 48, 120, A4.height - 48];
export const WIDTH = RIGHT - LEFT;
export const [ACCENT, FAINT] = ['#4F46E5', '#CBD5E1'];

export const times = <Value>(count: number, make: (at: number) => Value): Value[] =>
  Array.from({ length: count }, (_, at) => make(at));

export function words(content: string, [x, y]: Spot, { size = 12, w = RIGHT - x, format = {} } = {}): Mark {
  const spans = [{ length: content.length, ...format }];
  const payload = { content, size, align: 'left', spans, box: { onLines: false } };
  return { kind: 'text', x, y, w, h: size * 1.4, payload };
}

export const label = (content: string, at: Spot, w?: number): Mark =>
  words(content, at, { w, format: { bold: true, color: ACCENT } });

export const heading = (title: string, hint: string): Mark[] => [
  words(title, [LEFT, 40], { size: 24, format: { bold: true } }),
  words(hint, [LEFT, 78], { size: 11, format: { color: '#4B5563' } }),
];

export function line(from: Spot, to: Spot, style = {}): Mark {
  const body = shapeBody(
    shapeSchema.parse({ form: 'line', points: [from, to], color: FAINT, width: 0.75, ...style }),
  );
  const points = body.payload.points.map(({ x, y }) => [x, y]);
  return { kind: 'shape', ...body, payload: { ...body.payload, points } };
}

/** The lines of a table with these column and row edges. */
export const table = (xs: readonly number[], ys: readonly number[]): Mark[] => [
  ...xs.map((x) => line([x, ys[0]], [x, ys[ys.length - 1]])),
  ...ys.map((y) => line([xs[0], y], [xs[xs.length - 1], y])),
];

/** The edges of `count` equal parts. */
export const edges = (from: number, to: number, count: number): number[] =>
  times(count + 1, (at) => from + ((to - from) * at) / count);

/** A page-high table under these column titles. */
export function columns(titles: readonly string[], rows: number): Mark[] {
  const xs = edges(LEFT, RIGHT, titles.length);
  return [
    ...titles.map((title, at) => label(title, [xs[at] + 6, TOP], xs[1] - xs[0] - 8)),
    ...table(xs, edges(TOP + 24, BOTTOM, rows)),
  ];
}
