import { foldText } from './foldText';

/** Thai, Lao, Burmese, Khmer, kana and Han: scripts that put no spaces between words. */
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}';

const IS_UNSPACED = new RegExp(`[${UNSPACED}]`, 'u');
/** A run of plain ASCII, a line break inside unspaced text, or any one character. */
const PIECE = new RegExp(`([ -~]+)|((?<=[${UNSPACED}])[\\r\\n]+(?=[${UNSPACED}]))|[^]`, 'gu');
const BLANK = /[\s\p{Cc}\p{Cs}]/gu;
const WORD_CHARACTER = `(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}]`;
/** A word, or one character of punctuation or of an unspaced script. A match can begin at any of these. */
const TOKEN = new RegExp(`(?:${WORD_CHARACTER})+|[^ ]`, 'gu');
const ENDS_IN_WORD = new RegExp(`${WORD_CHARACTER}$`, 'u');
const STARTS_WITH_WORD = new RegExp(`^${WORD_CHARACTER}`, 'u');

export interface Searchable {
  /** Folded, with plain spaces for all that parts words. */
  readonly text: string;
  /** For each unit of `text` and for its end, the offset in the original. */
  readonly origins: readonly number[];
}

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  const folded = foldedCharacters.get(character) ?? foldText(character).replace(BLANK, ' ');
  foldedCharacters.set(character, folded);
  return folded;
}

export function searchable(original: string): Searchable {
  const pieces: string[] = [];
  const origins: number[] = [];
  for (const { 0: piece, 1: ascii, 2: lineBreak, index } of original.matchAll(PIECE)) {
    if (lineBreak) continue;
    const folded = ascii ? ascii.toLowerCase() : foldCharacter(piece);
    pieces.push(folded);
    for (let at = 0; at < folded.length; at++) origins.push(ascii ? index + at : index);
  }
  origins.push(original.length);
  return { text: pieces.join(''), origins };
}

/** What must all be on a page for a query to find it. Punctuation is a part of its word. */
export const wordsOf = (text: string): string[] => [
  ...new Set(searchable(text).text.split(' ').filter(Boolean)),
];

export const tokenStarts = (word: string): number[] => Array.from(word.matchAll(TOKEN), ({ index }) => index);

export const isUnspaced = (character: string): boolean => IS_UNSPACED.test(character);

export const isInsideWord = (text: string, at: number): boolean =>
  ENDS_IN_WORD.test(text.slice(Math.max(0, at - 2), at)) && STARTS_WITH_WORD.test(text.slice(at, at + 2));
