import { generateKeyBetween } from 'fractional-indexing';

import { PAGE_DIMENSIONS, RULING_SPACING, type PAPER_COLORS } from '@/constants/paper';

import { rectAt, type Rect } from '../geometry/rect';
import { newId, type Id } from './ids';
import type { PageSize } from './notebook';

export const PAPERS = ['blank', 'lined', 'grid', 'dotted', 'cornell'] as const;
export type Paper = (typeof PAPERS)[number];

export type PaperColor = (typeof PAPER_COLORS)[number];

export const TEMPLATE_KINDS = ['daily', 'weekly', 'monthly', 'calendar', 'journal', 'list'] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

/** From Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export interface Page {
  readonly id: Id;
  /** A fractional index, so that moving a page changes that page alone. */
  readonly order: string;
  readonly width: number;
  readonly height: number;
  readonly paper: Paper;
  readonly paperColor: PaperColor;
  /** The distance between rulings. */
  readonly spacing: number;
  readonly templateKind?: TemplateKind;
  /** A calendar day, `YYYY-MM-DD`. */
  readonly templateDate?: string;
  /** A template keeps the week start and language that it was made with, so that it never shifts under the ink. */
  readonly weekStart?: Weekday;
  readonly language?: string;
  /** From 1. */
  readonly pdfPageNo?: number;
  readonly updatedAt: number;
}

/** What a new page is made from. */
export type PageSetup = Pick<Page, 'width' | 'height'> & Partial<Omit<Page, 'id' | 'order' | 'updatedAt'>>;

export const createPage = (setup: PageSetup, order: string): Page => ({
  paper: 'blank',
  paperColor: 'white',
  spacing: RULING_SPACING.default,
  ...setup,
  id: newId(),
  order,
  updatedAt: Date.now(),
});

export function pageDimensions(size: PageSize, landscape: boolean): Pick<Page, 'width' | 'height'> {
  const { width, height } = PAGE_DIMENSIONS[size];
  return landscape ? { width: height, height: width } : { width, height };
}

export const pageRect = (page: Page): Rect => rectAt(0, 0, page.width, page.height);

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const byPageOrder = (a: Page, b: Page): number =>
  compareText(a.order, b.order) || compareText(a.id, b.id);

/** The order key that puts a page at `index` among `pages`. */
export function orderAt(pages: readonly Page[], index: number): string {
  const before = pages[index - 1]?.order;
  // Two people who add a page at once make equal keys, and nothing fits between those.
  const after = pages.slice(index).find(({ order }) => order !== before)?.order;
  return generateKeyBetween(before, after);
}
