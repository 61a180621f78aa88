import { COLOR_PALETTES } from '@/constants/colors';
import { COVER_COLORS } from '@/constants/paper';

import { colorWords } from '../colorWords';
import { parseHex } from '../hex';
import { sampleColor } from '../sampleColor';

test.each([
  ['#1a2B3c', '#1A2B3C'],
  ['1a2b3c', '#1A2B3C'],
  ['f80', '#FF8800'],
  [' #F80\n', '#FF8800'],
  ['＃ｆ８０', '#FF8800'],
])('hex %j is %s', (typed, color) => {
  expect(parseHex(typed)).toBe(color);
});

test.each(['', '#', '12', '1234', '12345', '#1234567', 'ggg', '##123', 'red'])(
  '%j is no hex colour',
  (typed) => {
    expect(parseHex(typed)).toBeUndefined();
  },
);

const nameOf = (hex) => Object.values(colorWords(hex)).reverse().join(' ');

test.each([
  ['#111827', 'plain black'],
  ['#FFFFFF', 'plain white'],
  ['#808080', 'plain gray'],
  ['#475569', 'dark gray'],
  ['#FF0000', 'plain red'],
  ['#1E3A8A', 'dark blue'],
  ['#059669', 'dark green'],
  ['#92400E', 'plain brown'],
  ['#FBCFE8', 'pale pink'],
])('%s is called %s', (hex, name) => {
  expect(nameOf(hex)).toBe(name);
});

test.each(Object.entries({ ...COLOR_PALETTES, COVER_COLORS }))(
  'no two swatches of %s sound alike',
  (_, colors) => {
    const names = colors.map(nameOf);
    expect([...new Set(names)]).toEqual(names);
  },
);

describe('the eyedropper', () => {
  const [WHITE, EDGE, RED, BLUE] = [
    [255, 255, 255],
    [255, 128, 128],
    [255, 0, 0],
    [0, 0, 90],
  ];
  const read = (row, x) =>
    sampleColor(
      { bytes: row.flatMap((rgb) => [...rgb, 255]), width: row.length, height: 1 },
      { x, y: 0 },
      '#FFFFFF',
      2,
    );

  test('finds the middle of a thin line beside the finger', () => {
    expect(read([WHITE, WHITE, EDGE, RED, EDGE, WHITE], 1)).toBe('#FF0000');
  });

  test('reads bare paper, even from outside the picture', () => {
    expect(read([WHITE, WHITE, WHITE, RED], -5)).toBe('#FFFFFF');
  });

  test('reads the exact pixel of a photo', () => {
    expect(read([BLUE, BLUE, EDGE, RED, BLUE], 2)).toBe('#FF8080');
  });
});
