import { MARKS_MAX, SNIPPET } from '@/constants/search';

import type { Range } from '../text/boundaries';
import { isInsideWord, searchable, type Searchable } from './searchable';

export interface SnippetPart {
  readonly text: string;
  readonly isMatch: boolean;
}

function occurrences({ text, origins }: Searchable, word: string): Range[] {
  const found: Range[] = [];
  for (let at = text.indexOf(word); at >= 0 && found.length < MARKS_MAX; at = text.indexOf(word, at + 1)) {
    if (isInsideWord(text, at)) continue;
    // A match that ends inside a ligature takes all of it.
    let end = at + word.length;
    while (origins[end] === origins[end - 1]) end++;
    found.push({ start: origins[at], end: origins[end] });
  }
  return found;
}

function merged(ranges: Range[]): Range[] {
  const result: Range[] = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const last = result.at(-1);
    if (!last || last.end < range.start) result.push(range);
    else result[result.length - 1] = { start: last.start, end: Math.max(last.end, range.end) };
  }
  return result;
}

/** Where any of a query's words lie in a text, in order, and whether all of them do. */
export function findWords(original: string, words: readonly string[]): { ranges: Range[]; hasAll: boolean } {
  const text = searchable(original);
  const found = words.map((word) => occurrences(text, word));
  return { ranges: merged(found.flat()), hasAll: found.every(({ length }) => length > 0) };
}

const isLowSurrogate = (text: string, at: number): boolean => (text.codePointAt(at - 1) ?? 0) > 0xffff;

/** The text around its first match, on one line. */
export function snippetOf(text: string, ranges: readonly Range[]): SnippetPart[] {
  const first = ranges[0]?.start ?? 0;
  let from = Math.max(0, first - SNIPPET.before);
  if (from) from += text.slice(from, first).search(/\s/) + 1;
  if (isLowSurrogate(text, from)) from++;
  let to = Math.min(text.length, from + SNIPPET.length);
  if (isLowSurrogate(text, to)) to++;

  const edges = [
    from,
    ...ranges.flatMap(({ start, end }) => (start < to ? [start, Math.min(end, to)] : [])),
    to,
  ];
  return edges.slice(1).flatMap((end, at) => {
    const opening = from > 0 && at === 0 ? '…' : '';
    const closing = to < text.length && at === edges.length - 2 ? '…' : '';
    const part = opening + text.slice(edges[at], end).replace(/[\s\p{Cc}]+/gu, ' ') + closing;
    return part ? { text: part, isMatch: at % 2 === 1 } : [];
  });
}
