import { rectAt } from '../../geometry/rect';
import { lineBoxes } from '../pageText';
import { snapToLine } from '../snapToLine';

const LINES = [
  rectAt(50, 100, 200, 12),
  rectAt(50, 114, 200, 12),
  rectAt(300, 114, 200, 12),
  rectAt(520, 100, 12, 200),
];
const snap = (...points) =>
  snapToLine(
    points.map(([x, y]) => ({ x, y })),
    LINES,
  );

test('a wobbly stroke takes the nearest line, from where it began to where the text ends', () => {
  expect(snap([80, 117], [150, 123], [280, 116])).toEqual({
    from: { x: 80, y: 120 },
    to: { x: 250, y: 120 },
    width: 12,
  });
});

test('a stroke over two cells of a row covers both, and one down a column follows it', () => {
  expect(snap([200, 119], [400, 121])).toMatchObject({ from: { x: 200 }, to: { x: 400 } });
  expect(snap([524, 120], [529, 200])).toEqual({
    from: { x: 526, y: 120 },
    to: { x: 526, y: 200 },
    width: 12,
  });
});

test.each([
  ['a dot', [[80, 106]]],
  [
    'a stroke in the margin',
    [
      [60, 60],
      [200, 60],
    ],
  ],
  [
    'a stroke across lines',
    [
      [60, 95],
      [200, 130],
    ],
  ],
  [
    'a stroke mostly beside the text',
    [
      [-200, 106],
      [80, 106],
    ],
  ],
])('%s stays freehand', (_, points) => expect(snap(...points)).toBeUndefined());

test('a match has a box on each line that it lies on', () => {
  const letter = (column, row) => rectAt(column * 6, row * 14, 6, 12);
  const boxes = [
    letter(0, 0),
    letter(1, 0),
    null,
    letter(3, 0),
    letter(0, 1),
    letter(1, 1),
    null,
    letter(0, 2),
  ];
  expect(lineBoxes({ text: 'ab cde\nf', boxes }, 1)).toEqual([
    rectAt(6, 0, 18, 12),
    rectAt(0, 14, 12, 12),
    letter(0, 2),
  ]);
});
