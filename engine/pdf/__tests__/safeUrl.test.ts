import fc from 'fast-check';

import { safeUrl } from '../safeUrl';

test.each([
  ['example.com', 'https://example.com'],
  [' www.example.com/a b?c=1#d ', 'https://www.example.com/a%20b?c=1#d'],
  ['example.com:8080/x', 'https://example.com:8080/x'],
  ['bücher.example', 'https://bücher.example'],
  ['HTTP://Example.com/A', 'http://Example.com/A'],
  ['ada@example.com', 'mailto:ada@example.com'],
  ['mailto:ada@example.com?subject=Hi', 'mailto:ada@example.com?subject=Hi'],
])('%s opens as %s', (typed, url) => expect(safeUrl(typed)).toBe(url));

test.each([
  '',
  'notes',
  'two words.com',
  'https://',
  'javascript:alert(1)',
  'java\nscript:a.b',
  'file:///a.txt',
  'data:text/html,a.b',
  'tel:1.2',
  'hnp://notebook/a.b',
  '//example.com',
  `example.com/${'a'.repeat(3000)}`,
])('case %# does not open', (typed) => expect(safeUrl(typed)).toBeUndefined());

test('whatever is given, only the three schemes come out', () => {
  const piece = fc.oneof(
    fc.constantFrom('javascript', 'https', 'mailto', ':', '//', '.', '@', 'a', ' '),
    fc.string({ maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(safeUrl(pieces.join('')) ?? 'https://').toMatch(/^(https?:\/\/|mailto:)/);
    }),
    { numRuns: 2000 },
  );
});
