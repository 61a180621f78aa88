import type { Page } from '../model/page';

/** Where a page's lines lie. Whatever draws, snaps to or sits on them reads this. */
export interface Ruling {
  readonly spacing: number;
  /** The y of each horizontal line, from the top. */
  readonly rows: readonly number[];
  /** The x of each vertical line or column of dots. */
  readonly columns: readonly number[];
}

function steps(first: number, last: number, spacing: number): number[] {
  return Array.from(
    { length: Math.max(0, Math.floor((last - first) / spacing) + 1) },
    (_, at) => first + at * spacing,
  );
}

/** Lines spaced evenly, with equal margins at both ends. */
function centered(length: number, spacing: number): number[] {
  const margin = ((length - spacing) % spacing) / 2 + spacing / 2;
  return steps(margin, length - spacing / 4, spacing);
}

const CORNELL_SUMMARY_SHARE = 0.18;

/** Nothing for a blank page, a PDF page or a template. */
export function rulingOf({
  paper,
  width,
  height,
  spacing,
  pdfPageNo,
  templateKind,
}: Page): Ruling | undefined {
  if (paper === 'blank' || pdfPageNo || templateKind) return undefined;
  if (paper === 'grid' || paper === 'dotted') {
    return { spacing, rows: centered(height, spacing), columns: centered(width, spacing) };
  }
  return { spacing, rows: steps(spacing * 3, height - spacing / 2, spacing), columns: [] };
}

const MARGIN_SHARES: Partial<Record<Page['paper'], number>> = { lined: 0.11, cornell: 0.3 };

/** The x of the upright line at which writing begins, on paper that has one. */
export function marginLineOf(page: Page): number | undefined {
  const share = MARGIN_SHARES[page.paper];
  return share && rulingOf(page) ? page.width * share : undefined;
}

/** The ruling that parts a Cornell page's notes from its summary. */
export const cornellSummaryRow = ({ rows }: Ruling): number =>
  rows[Math.floor((rows.length - 1) * (1 - CORNELL_SUMMARY_SHARE))];
