import { TEXT_METRICS } from '@/constants/text';

import type { Range } from './boundaries';
import { sideOf, type CharFormat, type ParagraphFormat } from './format';
import type { Piece, Row } from './rows';
import type { Rules } from './textOp';

/** What stands before a list item's first line. */
export interface Marker {
  readonly format: CharFormat;
  /** The edge of its column that is nearest to the text. */
  readonly x: number;
  /** A numbered item's label. */
  readonly label?: Row;
}

/** A row in its place. `end` leaves out a line feed. */
export interface Line extends Range {
  readonly row: Row;
  /** The left of its ink. */
  readonly x: number;
  /** What justifying adds to each gap. */
  readonly stretch: number;
  readonly top: number;
  readonly baseline: number;
  readonly bottom: number;
  readonly size: number;
  readonly rtl: boolean;
  readonly paragraph: ParagraphFormat;
  readonly marker?: Marker;
}

export interface TextLayout {
  /** There is always one. */
  readonly lines: readonly Line[];
  /** The width that it needs, which is all of its column once a paragraph wraps. */
  readonly neededWidth: number;
  /** Set while fonts are loading, and parts of the layout are a guess. */
  readonly loading?: Promise<unknown>;
}

export const leftOf = (line: Line, piece: Piece): number =>
  line.x + piece.x + piece.gapsBefore * line.stretch;

export const widthIn = (line: Line, piece: Piece): number =>
  piece.width + (piece.isSpace && !piece.hangs ? line.stretch : 0);

/** The baseline of a flow's first line: the nearest rule, if there are rules. */
export function firstBaseline(top: number, size: number, rules?: Rules): number {
  const natural = top + size * TEXT_METRICS.ascent;
  return rules ? rules.y + Math.round((natural - rules.y) / rules.spacing) * rules.spacing : natural;
}

/** A spacing this little over a whole number of rules takes no further one. */
const SPACING_TOLERANCE = 0.25;

/** From one baseline to the next, between lines of these font sizes. */
export function lineAdvance(above: number, below: number, lineSpacing: number, rules?: Rules): number {
  const { ascent, descent, inkAscent, inkDescent } = TEXT_METRICS;
  if (!rules) return (above * descent + below * ascent) * lineSpacing;
  const needed = Math.ceil((above * inkDescent + below * inkAscent) / rules.spacing - 1e-6);
  return Math.max(1, Math.ceil(needed * lineSpacing - SPACING_TOLERANCE)) * rules.spacing;
}

/** Where a row lies in `room`, and what each of its gaps gains. */
export function alignRow(
  row: Row,
  room: number,
  { align }: ParagraphFormat,
  rtl: boolean,
  isLast: boolean,
): Pick<Line, 'x' | 'stretch'> {
  const spare = room - row.width;
  if (align === 'justify' && !isLast && row.gaps) return { x: 0, stretch: spare / row.gaps };
  if (align === 'center') return { x: spare / 2, stretch: 0 };
  return { x: sideOf(align === 'justify' ? 'start' : align, rtl) === 'left' ? 0 : spare, stretch: 0 };
}
