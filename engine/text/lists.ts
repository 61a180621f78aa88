import { TEXT_BOX, TEXT_METRICS } from '@/constants/text';

import type { ParagraphFormat } from './format';

/** Each paragraph's number in its list, or 0. Deeper items do not interrupt a count; anything else does. */
export function itemNumbers(paragraphs: readonly ParagraphFormat[]): number[] {
  const counts: number[] = [];
  return paragraphs.map(({ list, indent }) => {
    counts.length = indent + 1;
    return (counts[indent] = list === 'number' ? (counts[indent] ?? 0) + 1 : 0);
  });
}

const letters = (number: number): string =>
  number ? letters(Math.floor((number - 1) / 26)) + String.fromCharCode(97 + ((number - 1) % 26)) : '';

/** Levels take digits and letters in turn. */
export const itemLabel = (number: number, indent: number): string =>
  `${indent % 2 ? letters(number) : number}.`;

const DIGIT_WIDTH = 0.6;

/** The room that indent and marker take before a paragraph's text. */
export function insetOf({ list, indent }: ParagraphFormat, size: number, highestNumber: number): number {
  const moreDigits = list === 'number' ? String(highestNumber).length - 1 : 0;
  return (
    indent * TEXT_BOX.indentStep +
    (list === 'none' ? 0 : size * (TEXT_METRICS.markerWidth + moreDigits * DIGIT_WIDTH))
  );
}
