import { isAlphanumeric } from 'unicode-segmenter/general';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** Offsets count UTF-16 units, as strings and text fields do. */
export interface Range {
  readonly start: number;
  readonly end: number;
}

/** Spaces, line feeds and ideographs always begin a grapheme, so segmenting can start at one. */
const isSafeStart = (code: number): boolean =>
  code === 0x20 || code === 0x0a || (code >= 0x4e00 && code <= 0x9fff);

/** The character as a reader sees it, such as an emoji or a letter with its accents, that holds `offset`. */
function graphemeAt(text: string, offset: number): Range {
  if (offset >= text.length) return { start: text.length, end: text.length };
  let from = Math.max(0, offset);
  while (from > 0 && !isSafeStart(text.charCodeAt(from))) from--;
  for (const { index, segment } of graphemeSegments(text.slice(from))) {
    const end = from + index + segment.length;
    if (end > offset) return { start: from + index, end };
  }
  return { start: text.length, end: text.length };
}

export const boundaryAtOrBefore = (text: string, offset: number): number => graphemeAt(text, offset).start;

export const boundaryAtOrAfter = (text: string, offset: number): number =>
  offset > 0 ? graphemeAt(text, offset - 1).end : 0;

export const wholeGraphemes = (text: string, { start, end }: Range): Range => ({
  start: boundaryAtOrBefore(text, start),
  end: boundaryAtOrAfter(text, end),
});

/** Every offset at which a caret can stand, with 0 and the length. */
export const boundariesOf = (text: string): number[] => [
  ...Array.from(graphemeSegments(text), ({ index }) => index),
  text.length,
];

export const stepGrapheme = (text: string, offset: number, by: 1 | -1): number =>
  by > 0 ? graphemeAt(text, offset).end : graphemeAt(text, offset - 1).start;

function isInWord(text: string, offset: number): boolean {
  const isLetter = (at: number): boolean => isAlphanumeric(text.codePointAt(at) ?? 0);
  return (
    isLetter(offset) || (/['’_]/.test(text.charAt(offset)) && isLetter(offset - 1) && isLetter(offset + 1))
  );
}

/** Goes on from `offset` for as long as the graphemes are, or are not, part of a word. */
function skip(text: string, offset: number, by: 1 | -1, inWord: boolean): number {
  for (let at = offset; ;) {
    const next = stepGrapheme(text, at, by);
    if (next === at || isInWord(text, Math.min(at, next)) !== inWord) return at;
    at = next;
  }
}

export const stepWord = (text: string, offset: number, by: 1 | -1): number =>
  skip(text, skip(text, offset, by, false), by, true);

/** The word that touches `offset`, or else the one character there. */
export function wordAt(text: string, offset: number): Range {
  const word = { start: skip(text, offset, -1, true), end: skip(text, offset, 1, true) };
  return word.start < word.end ? word : graphemeAt(text, Math.min(offset, text.length - 1));
}

/** The paragraphs that the range touches, without the last one's line feed. */
export function wholeParagraphs(text: string, { start, end }: Range): Range {
  const feed = text.indexOf('\n', Math.max(start, end - 1));
  return { start: start ? text.lastIndexOf('\n', start - 1) + 1 : 0, end: feed < 0 ? text.length : feed };
}

export function paragraphIndexAt(text: string, offset: number): number {
  let index = 0;
  for (let feed = text.indexOf('\n'); feed >= 0 && feed < offset; feed = text.indexOf('\n', feed + 1))
    index++;
  return index;
}
