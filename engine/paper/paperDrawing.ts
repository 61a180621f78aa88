import { PAPER_TONES } from '@/constants/paper';

import type { DrawOp, LineOp } from '../drawing/ops';
import { linePath, rectPath } from '../drawing/path';
import { pageRect, type Page } from '../model/page';
import { cornellSummaryRow, marginLineOf, rulingOf, type Ruling } from './ruling';

const RULE_WIDTH = 0.5;
const ACCENT_WIDTH = 0.9;
const DOT_WIDTH = 1.7;

function ruledDrawing(page: Page, ruling: Ruling): DrawOp[] {
  const { width, height } = page;
  const { rows, columns } = ruling;
  const margin = marginLineOf(page) ?? 0;
  const tone = PAPER_TONES[page.paperColor];
  const rule = (path: number[]): LineOp => ({ type: 'line', path, color: tone.rule, width: RULE_WIDTH });
  const accent = (path: number[]): LineOp => ({
    type: 'line',
    path,
    color: tone.accent,
    width: ACCENT_WIDTH,
  });
  const across = (y: number): number[] => linePath(0, y, width, y);
  const down = (x: number): number[] => linePath(x, 0, x, height);

  // An op a line, so that a painter skips those outside its tile.
  switch (page.paper) {
    case 'dotted':
      return rows.map((y) => ({ ...rule(columns.flatMap((x) => linePath(x, y, x, y))), width: DOT_WIDTH }));
    case 'grid':
      return [...rows.map(across), ...columns.map(down)].map(rule);
    case 'cornell': {
      const summary = cornellSummaryRow(ruling);
      const parts = [across(rows[0]), across(summary), linePath(margin, rows[0], margin, summary)];
      return [...rows.map(across).map(rule), ...parts.map(accent)];
    }
    default:
      return [...rows.map(across).map(rule), accent(down(margin))];
  }
}

/** The sheet's colour, then its ruling. */
export function paperDrawing(page: Page): DrawOp[] {
  const sheet: DrawOp = {
    type: 'fill',
    path: rectPath(pageRect(page)),
    color: PAPER_TONES[page.paperColor].paper,
  };
  const ruling = rulingOf(page);
  return ruling?.rows.length ? [sheet, ...ruledDrawing(page, ruling)] : [sheet];
}
