import { isUnspaced, tokenStarts, wordsOf } from './searchable';

/** In characters. Unspaced text has a term at every character, so those are kept short. */
const TERM_LENGTH = { spaced: 16, unspaced: 2 };
/** Sorts after every character. */
const LAST_CHARACTER = '\u{10FFFF}';
/** A query's longest terms narrow it enough: the pages that they give are read in any case. */
const LOOKUPS_MAX = 6;

/** The rest of a word from each place where a match can begin. A query's terms are then prefixes of a page's. */
const termsOf = (word: string): string[] =>
  tokenStarts(word).map((start) => {
    const characters = [...word.slice(start, start + 2 * TERM_LENGTH.spaced)];
    return characters.slice(0, TERM_LENGTH[isUnspaced(characters[0]) ? 'unspaced' : 'spaced']).join('');
  });

const initialOf = ([initial]: string): string => initial;

/** What the index lists a text under. Initials are terms too, since one letter as a prefix would span too many. */
export function indexTerms(text: string): Set<string> {
  const terms = new Set(wordsOf(text).flatMap(termsOf));
  for (const term of [...terms]) terms.add(initialOf(term));
  return terms;
}

/** Ranges of terms, ends included. A page that holds the words has a term in each. */
export function termRanges(words: readonly string[]): [first: string, last: string][] {
  return [...new Set(words.flatMap(termsOf))]
    .sort((a, b) => b.length - a.length)
    .slice(0, LOOKUPS_MAX)
    .map((term) => [term, term === initialOf(term) ? term : term + LAST_CHARACTER]);
}
