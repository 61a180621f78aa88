import { TEXT_METRICS } from '@/constants/text';

import type { FillOp, LineOp } from '../drawing/ops';
import { ellipsePath, polylinePath, rectPath } from '../drawing/path';
import { rectAt, type Rect } from '../geometry/rect';
import type { CharFormat } from './format';
import { leftOf, widthIn, type Line, type Marker } from './layout';
import { NO_FACE } from './roughShaper';
import type { Piece } from './rows';
import type { Word } from './shaper';
import { inkOn } from './textOp';

/** A word, or the spaces between two, with its left edge at `x` and its baseline at `y`. */
export interface WordOp extends Word {
  readonly type: 'word';
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly color: string;
  readonly isSpace: boolean;
}

export type PositionedOp = WordOp | FillOp | LineOp;

/** Shares of the font size, measured up from the baseline or out from the text. */
const RULE = { thickness: 0.06, underline: -0.12, strike: 0.29 };
const HIGHLIGHT = { top: 0.92, height: 1.2 };
const BULLET = { inset: 0.8, rise: 0.3, radius: 0.15 };
const TICK_BOX = { gap: 0.45, side: 0.85, drop: 0.07, line: 0.08 };
const CHECK_MARK = [
  [0.22, 0.52],
  [0.43, 0.74],
  [0.8, 0.28],
];
const LABEL_GAP = 0.4;

function riseOf({ script, size }: CharFormat): number {
  if (script === 'normal') return 0;
  return size * (script === 'super' ? TEXT_METRICS.superRise : -TEXT_METRICS.subDrop);
}

const colorOf = ({ color, highlight }: CharFormat, ink: string): string =>
  color ?? (highlight ? inkOn(highlight) : ink);

/** Bars of one colour and height that touch are drawn as one, or a seam would show between them. */
function bars(
  line: Line,
  barOf: (piece: Piece) => { color: string; y: number; height: number } | undefined,
): FillOp[] {
  const found: { color: string; rect: Rect }[] = [];
  for (const piece of line.row.pieces) {
    const bar = piece.hangs ? undefined : barOf(piece);
    if (!bar) continue;
    const rect = rectAt(leftOf(line, piece), bar.y, widthIn(line, piece), bar.height);
    const last = found.at(-1);
    const joins =
      last?.color === bar.color && last.rect.minY === rect.minY && rect.minX - last.rect.maxX < 0.01;
    if (joins) last.rect = { ...last.rect, maxX: rect.maxX };
    else found.push({ color: bar.color, rect });
  }
  return found.map(({ color, rect }) => ({ type: 'fill', color, path: rectPath(rect) }));
}

function wordOps(line: Line, ink: string): WordOp[] {
  return line.row.pieces
    .filter(({ face }) => face !== NO_FACE)
    .sort((a, b) => a.start - b.start)
    .map((piece) => {
      const { text, face, size, rtl, width, isSpace, format } = piece;
      const y = line.baseline - riseOf(format);
      return {
        type: 'word',
        text,
        face,
        size,
        rtl,
        width,
        isSpace,
        x: leftOf(line, piece),
        y,
        color: colorOf(format, ink),
      };
    });
}

export function tickBoxOf({ rtl, baseline }: Line, { x, format: { size } }: Marker): Rect {
  const side = size * TICK_BOX.side;
  const gap = size * TICK_BOX.gap;
  return rectAt(rtl ? x + gap : x - gap - side, baseline + size * TICK_BOX.drop - side, side, side);
}

function markerOps(line: Line, marker: Marker, ink: string): PositionedOp[] {
  const { paragraph, rtl, baseline } = line;
  const { x, label, format } = marker;
  const { size } = format;
  const color = format.color ?? ink;
  if (label) {
    const left = rtl ? x + size * LABEL_GAP : x - size * LABEL_GAP - label.width;
    return wordOps({ ...line, row: label, x: left, stretch: 0 }, ink);
  }
  const outline = { type: 'line', color, width: size * TICK_BOX.line } as const;
  if (paragraph.list === 'bullet') {
    const center = { x: x + size * BULLET.inset * (rtl ? 1 : -1), y: baseline - size * BULLET.rise };
    const path = ellipsePath(center, size * BULLET.radius);
    return [paragraph.indent % 2 ? { ...outline, path } : { type: 'fill', color, path }];
  }
  const box = tickBoxOf(line, marker);
  const side = size * TICK_BOX.side;
  const check = CHECK_MARK.map(([across, down]) => ({
    x: box.minX + across * side,
    y: box.minY + down * side,
  }));
  return [{ ...outline, path: [...rectPath(box), ...(paragraph.ticked ? polylinePath(check) : [])] }];
}

/** What some lines draw, from the bottom up, with words in reading order. Screen and export both draw these. */
export function positionedOps(lines: readonly Line[], ink: string): PositionedOp[] {
  const highlights = lines.flatMap((line) =>
    bars(line, ({ format: { highlight, size } }) =>
      highlight
        ? { color: highlight, y: line.baseline - size * HIGHLIGHT.top, height: size * HIGHLIGHT.height }
        : undefined,
    ),
  );
  const rules = (line: Line, kind: 'underline' | 'strike'): FillOp[] =>
    bars(line, ({ format, size }) => {
      if (!format[kind]) return undefined;
      const height = size * RULE.thickness;
      return {
        color: colorOf(format, ink),
        y: line.baseline - riseOf(format) - size * RULE[kind] - height / 2,
        height,
      };
    });
  const rest = lines.flatMap((line) => [
    ...(line.marker ? markerOps(line, line.marker, ink) : []),
    ...wordOps(line, ink),
    ...rules(line, 'underline'),
    ...rules(line, 'strike'),
  ]);
  return [...highlights, ...rest];
}
