import fc from 'fast-check';

import { findWords, snippetOf } from '../matches';
import { wordsOf } from '../searchable';
import { indexTerms, termRanges } from '../terms';

const matched = (text, query) => {
  const { ranges, hasAll } = findWords(text, wordsOf(query));
  return hasAll ? ranges.map(({ start, end }) => text.slice(start, end)) : [];
};

// SQLite compares UTF-8 bytes.
const isListed = (text, query) => {
  const terms = [...indexTerms(text)].map((term) => Buffer.from(term));
  return termRanges(wordsOf(query)).every(([first, last]) =>
    terms.some((term) => term.compare(Buffer.from(first)) >= 0 && term.compare(Buffer.from(last)) <= 0),
  );
};

test.each([
  ['The (Mitochondria), again', 'mito', ['Mito']],
  ['即适者生存', '适者生存', ['适者生存']],
  ['即适者生存', '生存', ['生存']],
  ['即适者\r\n生存', '者生', ['者\r\n生']],
  ['東京でDNAを学ぶ', 'dna 学', ['DNA', '学']],
  ['ｶﾞｲﾄﾞ', 'ガイド', ['ｶﾞｲﾄﾞ']],
  ['Crème brûlée', 'BRULEE creme', ['Crème', 'brûlée']],
  ['cafe\u0301 noir', 'café', ['cafe\u0301']],
  ['Straße in Łódź', 'strasse lodz', ['Straße', 'Łódź']],
  ['ΟΔΟΣ', 'οδος', ['ΟΔΟΣ']],
  ['ﬁnal oﬃce', 'of', ['oﬃ']],
  ['مَرْحَبًا', 'مرحبا', ['مَرْحَبًا']],
  ['한국어 공부', '공', ['공']],
  ['l’école', "l'ecole", ['l’école']],
  ['l’école', 'ecole', ['école']],
  ['C++ at 100%', 'c++ 100%', ['C++', '100%']],
  ['pneumonoultramicroscopicsilico', 'pneumonoultramicroscopic', ['pneumonoultramicroscopic']],
  ['done 🎉!', '🎉', ['🎉']],
])('%s is found by %s', (text, query, parts) => {
  expect(matched(text, query)).toEqual(parts);
  expect(isListed(text, query)).toBe(true);
});

test.each(['chondria', 'mito cell', '%', 'm_to', 'mito*', '.*', '"mito"', "' OR 1=1 --", '\\', '('])(
  'mitochondria is not found by %s',
  (query) => {
    expect(matched('mitochondria', query)).toEqual([]);
    expect(isListed('mitochondria', query)).toBe(false);
  },
);

test('the index lists every text that a query matches', () => {
  const unit = fc.constantFrom(...'abAé1 -(\n适者がﬁ😀𠮷', '\u0301', '\0');
  fc.assert(
    fc.property(
      fc.array(unit, { minLength: 1, maxLength: 40, size: 'max' }),
      fc.nat(),
      fc.nat(24),
      (units, from, length) => {
        const [text, query] = [
          units.join(''),
          units
            .slice(from % units.length)
            .slice(0, length + 1)
            .join(''),
        ];
        fc.pre(matched(text, query).length > 0);
        expect(isListed(text, query)).toBe(true);
      },
    ),
    { numRuns: 1000 },
  );
});

test('a snippet shows the first match among whole words, on one line', () => {
  const text = `${'lorem '.repeat(20)}the\nMitochondria ${'ipsum '.repeat(40)}`;
  const parts = snippetOf(text, findWords(text, ['mito']).ranges);
  expect(parts).toEqual([
    { text: '…lorem lorem lorem lorem the ', isMatch: false },
    { text: 'Mito', isMatch: true },
    { text: expect.stringMatching(/^chondria ipsum .*…$/), isMatch: false },
  ]);
});
