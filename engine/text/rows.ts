import { TEXT_METRICS } from '@/constants/text';

import { boundariesOf, boundaryAtOrAfter, type Range } from './boundaries';
import { inVisualOrder, levelsOf } from './direction';
import type { CharFormat } from './format';
import type { Span } from './richText';
import type { Run, Shaper, Word } from './shaper';

/** A word in its row. Offsets count from the row's start, and `x` from the left of the row's ink. */
export interface Piece extends Word, Range {
  readonly format: CharFormat;
  readonly x: number;
  readonly width: number;
  readonly isSpace: boolean;
  /** A space at the row's end, which takes no room. */
  readonly hangs: boolean;
  /** How many of the gaps that justifying widens lie to its left. */
  readonly gapsBefore: number;
}

/** A line of text before it has a place. It depends only on its own text, so it outlives edits elsewhere. */
export interface Row {
  readonly length: number;
  /** From left to right. */
  readonly pieces: readonly Piece[];
  readonly width: number;
  readonly hangingWidth: number;
  readonly gaps: number;
  /** The largest font size in it. */
  readonly size: number;
}

/** A paragraph or a part of one, without line feeds. */
export interface Passage {
  readonly text: string;
  readonly spans: readonly Span[];
  readonly rtl: boolean;
}

interface PlacedRun extends Run, Range {
  readonly format: CharFormat;
}

const SPACES = ' \u2003\u3000';
const HALF_PAIRS = /[\ud800-\udbff][\udc00-\udfff]|([\ud800-\udfff])/g;

/** Text of the same length in which nothing ends a line, cuts a C string or is invalid. */
export const drawable = (text: string): string =>
  text
    .replace(/\t/g, '\u2003')
    .replace(/[\0-\x1f\x7f-\x9f\u2028\u2029]/g, ' ')
    .replace(HALF_PAIRS, (pair, half?: string) => (half ? '?' : pair));

function runsOf(shaper: Shaper, { text, spans }: Passage): PlacedRun[] {
  let next = 0;
  return spans.flatMap(({ length, format }) => {
    const from = next;
    const part = text.slice(from, (next += length));
    const size = format.size * (format.script === 'normal' ? 1 : TEXT_METRICS.scriptScale);
    return shaper.faces(part, format).map(({ start, end, face }) => {
      return { text: part.slice(start, end), start: from + start, end: from + end, face, size, format };
    });
  });
}

function rowOf(
  shaper: Shaper,
  { text, rtl }: Passage,
  runs: readonly PlacedRun[],
  levels: Uint8Array,
  line: Range,
): Row {
  const isSpaceAt = (at: number): boolean => SPACES.includes(text[at]);
  let inkEnd = line.end;
  while (inkEnd > line.start && isSpaceAt(inkEnd - 1)) inkEnd--;

  const words: (Omit<Piece, 'x' | 'gapsBefore'> & { level: number })[] = [];
  for (const { face, size, format, ...run } of runs) {
    const last = Math.min(run.end, line.end);
    for (let start = Math.max(run.start, line.start), end; start < last; start = end) {
      end = start + 1;
      while (end < last && isSpaceAt(end) === isSpaceAt(start) && levels[end] === levels[start]) end++;
      // Only a mark can join what stands before it, and none lies below U+0300.
      if (text.charCodeAt(end) >= 0x300) end = Math.min(last, boundaryAtOrAfter(text, end));
      const hangs = start >= inkEnd;
      const level = hangs ? Number(rtl) : levels[start];
      const word = { text: text.slice(start, end), face, size, rtl: level % 2 === 1 };
      const isSpace = isSpaceAt(start) && isSpaceAt(end - 1);
      const width = shaper.widthOf(word);
      words.push({
        ...word,
        start: start - line.start,
        end: end - line.start,
        format,
        width,
        isSpace,
        hangs,
        level,
      });
    }
  }

  const hangingWidth = words.reduce((sum, word) => sum + (word.hangs ? word.width : 0), 0);
  let x = rtl ? -hangingWidth : 0;
  let gaps = 0;
  const pieces = inVisualOrder(words).map((word) => {
    const piece = { ...word, x, gapsBefore: gaps };
    x += word.width;
    gaps += Number(word.isSpace && !word.hangs);
    return piece;
  });
  const size = words.reduce((most, { format }) => Math.max(most, format.size), 0);
  return {
    length: line.end - line.start,
    pieces,
    width: rtl ? x : x - hangingWidth,
    hangingWidth,
    gaps,
    size,
  };
}

/** The passage wrapped to `width`, or as one row if that is infinite. */
export function wrapPassage(shaper: Shaper, passage: Passage, width: number): Row[] {
  const { text, rtl } = passage;
  const runs = runsOf(shaper, passage);
  const levels = levelsOf(text, rtl);
  const breaks = width < Infinity ? shaper.lineStarts(runs, width, rtl) : [];
  // In a column narrower than one character, a break can fall inside a grapheme.
  const whole = breaks.map((start) => boundaryAtOrAfter(text, start)).filter((start) => start < text.length);
  const starts = [...new Set([0, ...whole])];
  return starts.map((start, at) =>
    rowOf(shaper, passage, runs, levels, { start, end: starts[at + 1] ?? text.length }),
  );
}

/** Where a caret can stand in a piece: offsets in its row, each with its distance from the piece's left edge. */
export function caretsOf(shaper: Shaper, piece: Piece): { offset: number; x: number }[] {
  const offsets = boundariesOf(piece.text);
  return shaper.caretsIn(piece, offsets).map((x, at) => ({ offset: piece.start + offsets[at], x }));
}
