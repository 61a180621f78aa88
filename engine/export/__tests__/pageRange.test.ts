import fc from 'fast-check';

import { parsePageRange } from '../pageRange';

test.each([
  ['1-3, 7', [1, 2, 3, 7]],
  [' 7 ; 1 – 3 ', [1, 2, 3, 7]],
  ['2 4,', [2, 4]],
  ['8-', [8, 9, 10]],
  ['-2', [1, 2]],
  ['1-3, 2-4, 3', [1, 2, 3, 4]],
  ['１～２、５', [1, 2, 5]],
  ['٣-٤، ۹', [3, 4, 9]],
])('%s is read', (text, numbers) => expect(parsePageRange(text, 10)).toEqual({ numbers }));

test.each([
  [' , ', 'empty'],
  ['-', 'unreadable'],
  ['1-2-3', 'unreadable'],
  ['1.5', 'unreadable'],
  ['two', 'unreadable'],
  ['1,'.repeat(600), 'unreadable'],
  ['0', 'outside'],
  ['11-', 'outside'],
  ['1-99999999999999999999', 'outside'],
  ['5-2', 'backwards'],
])('case %# is refused', (text, fault) => expect(parsePageRange(text, 10)).toEqual({ fault }));

test('a mutated range is refused, or gives pages that exist, once each and in order', () => {
  const mutation = fc.tuple(
    fc.nat(16),
    fc.nat(2),
    fc.oneof(fc.constantFrom(...'0123456789-, '), fc.string({ unit: 'binary', maxLength: 2 })),
  );
  fc.assert(
    fc.property(fc.array(mutation, { maxLength: 4 }), (mutations) => {
      const text = mutations.reduce(
        (so, [at, cut, put]) => so.slice(0, at) + put + so.slice(at + cut),
        '1-3, 7, 12-20, 28-',
      );
      const range = parsePageRange(text, 30);
      if ('fault' in range) return;
      expect(range.numbers.length).toBeGreaterThan(0);
      expect(range.numbers.every((number, at, all) => number > (all[at - 1] ?? 0) && number <= 30)).toBe(
        true,
      );
      expect(parsePageRange(range.numbers.join(), 30)).toEqual(range);
    }),
    { numRuns: 2000 },
  );
});
