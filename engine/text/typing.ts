import { INDENT_MAX } from '@/constants/text';

import { clamp } from '../geometry/point';
import { wholeParagraphs, type Range } from './boundaries';
import type { CharFormat, ListKind, ParagraphFormat } from './format';
import {
  formatParagraphs,
  paragraphAt,
  replaceRange,
  startsParagraph,
  uniformText,
  type RichText,
} from './richText';

export interface Replacement extends Range {
  readonly inserted: string;
}

/** A text after a key, and where its caret goes. */
export interface Typed {
  readonly text: RichText;
  readonly caret: number;
}

/**
 * The one replacement that turns a field's value into the next. In `aa`, either letter could be the new one, so it
 * starts no later than the old selection and ends no earlier than the new caret.
 */
export function replacementBetween(before: string, after: string, from = Infinity, caret = 0): Replacement {
  const shortest = Math.min(before.length, after.length);
  let tail = 0;
  const longestTail = Math.min(shortest, after.length - caret);
  while (tail < longestTail && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++;
  let start = 0;
  const longestHead = Math.min(shortest - tail, from);
  while (start < longestHead && before[start] === after[start]) start++;
  return { start, end: before.length - tail, inserted: after.slice(start, after.length - tail) };
}

/** Where the caret belongs after undo or redo: behind the change, taken to be as late as it can be. */
export function endOfChange(before: string, after: string): number {
  const sameUntil = replacementBetween(before, after, Infinity, after.length).start;
  const { start, inserted } = replacementBetween(
    before,
    after,
    Infinity,
    sameUntil + Math.max(0, after.length - before.length),
  );
  return start + inserted.length;
}

const LIST_STARTERS = new Map<string, ListKind>([
  ['- ', 'bullet'],
  ['* ', 'bullet'],
  ['1. ', 'number'],
  ['[] ', 'tick'],
  ['[ ] ', 'tick'],
]);

export const indentBy =
  (levels: number) =>
  ({ indent }: ParagraphFormat): Partial<ParagraphFormat> => ({
    indent: clamp(indent + levels, 0, INDENT_MAX),
  });

/** Takes the paragraph out of its list, or else one level out. Nothing if it is plain or the caret is not at its start. */
export function stepOut(text: RichText, caret: number, first: 'list' | 'indent'): Typed | undefined {
  const { list, indent } = paragraphAt(text, caret);
  if (!startsParagraph(text, caret) || (list === 'none' && !indent)) return undefined;
  const unlists = list !== 'none' && (first === 'list' || !indent);
  const change = unlists ? () => ({ list: 'none', ticked: false }) as const : indentBy(-1);
  return { text: formatParagraphs(text, { start: caret, end: caret }, change), caret };
}

function startList({ text, caret }: Typed, format: CharFormat): Typed | undefined {
  const { start } = wholeParagraphs(text.content, { start: caret, end: caret });
  const list = LIST_STARTERS.get(text.content.slice(start, caret));
  const paragraph = paragraphAt(text, caret);
  if (!list || paragraph.list !== 'none') return undefined;
  const bare = replaceRange(text, { start, end: caret }, uniformText('', format, paragraph));
  return { text: formatParagraphs(bare, { start, end: start }, () => ({ list })), caret: start };
}

/** Makes a replacement at the selection, with the habits of lists: how they start, go on and end. */
export function typeInto(
  text: RichText,
  selection: Range,
  replacement: Replacement,
  format: CharFormat,
): Typed {
  const { start, end, inserted } = replacement;
  const isCaret = selection.start === selection.end;
  const paragraph = paragraphAt(text, start);
  if (isCaret && !inserted && end === selection.end && text.content.slice(start, end) === '\n') {
    const left = stepOut(text, end, 'list');
    if (left) return left;
  }
  if (
    inserted === '\n' &&
    paragraph.list !== 'none' &&
    start === end &&
    wholeParagraphs(text.content, replacement).end === start
  ) {
    const left = stepOut(text, start, 'indent');
    if (left) return left;
  }
  const fragment = uniformText(inserted, format, { ...paragraph, ticked: false });
  const typed = { text: replaceRange(text, replacement, fragment), caret: start + inserted.length };
  return (inserted.endsWith(' ') && startList(typed, format)) || typed;
}
