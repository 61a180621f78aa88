import fc from 'fast-check';

import { chain, mapPoint, rotation, scaling } from '@/engine/geometry/matrix';
import { distance } from '@/engine/geometry/point';
import { boundsOfPoints } from '@/engine/geometry/rect';
import { stepsOf } from '@/engine/geometry/trace';
import { around, boxCorners, cornersFrom, sketched } from '@/testing/sketching';

import { traceOf } from '../contour';
import { misfitOf, spanOf, turnsAround } from '../recognize/measures';
import { recognize } from '../recognize/recognize';

const wave = (height, length) =>
  Array.from({ length: 61 }, (_, at) => [at * 4, height * Math.sin((at * 8 * Math.PI) / length)]);
const figureFrom = (corners) => recognize(sketched(corners)).figure;

const DRAWINGS = [
  ['a line', 'line', cornersFrom(0, 0, 200, 70)],
  ['a line with a hook', 'line', cornersFrom(3, 6, 0, 0, 200, 0)],
  ['a quarter circle', 'arc', around(18, 5)],
  ['three quarters of a circle', 'arc', around(50, 5)],
  ['an S', 'curve', wave(40, 240)],
  ['an L', 'polyline', cornersFrom(0, 0, 0, 120, 90, 120)],
  ['a zigzag', 'polyline', cornersFrom(0, 0, 50, 80, 100, 0, 150, 80, 200, 0)],
  ['three sides of a box', 'polyline', cornersFrom(0, 0, 0, 160, 80, 160, 80, 0)],
  ['a narrow V', 'polyline', cornersFrom(0, 0, 35, 160, 70, 0)],
  ['an arrow', 'arrow', cornersFrom(0, 0, 200, 0, 170, -20, 200, 0, 170, 20)],
  ['a long arrow with a small head', 'arrow', cornersFrom(0, 0, 400, 0, 385, -10, 400, 0, 385, 10)],
  ['an arrow with a closed head', 'arrow', cornersFrom(0, 0, 200, 0, 170, -20, 170, 20, 200, 0)],
  ['a circle', 'circle', around(72, 5)],
  ['a circle left 60° open', 'circle', around(60, 5)],
  ['a circle drawn 90° too far', 'circle', around(90, 5)],
  ['an oval', 'ellipse', around(72, 5, () => 100, 0.55)],
  ['a thin oval', 'ellipse', around(72, 5, () => 150, 0.12)],
  ['a triangle', 'triangle', cornersFrom(0, 0, 170, 20, 50, 110, 0, 0)],
  ['a flat triangle', 'triangle', cornersFrom(0, 0, 240, 0, 110, 50, 0, 0)],
  ['a box', 'rectangle', boxCorners(0, 0, 160, 100)],
  [
    'a box begun in the middle of a side',
    'rectangle',
    cornersFrom(70, 0, 160, 0, 160, 100, 0, 100, 0, 0, 85, 0),
  ],
  ['a thin box', 'rectangle', boxCorners(0, 0, 300, 15)],
  ['a parallelogram', 'polygon', cornersFrom(50, 0, 210, 0, 160, 90, 0, 90, 50, 0)],
  ['a trapezium', 'polygon', cornersFrom(50, 0, 150, 0, 200, 90, 0, 90, 50, 0)],
  ['a pentagon', 'polygon', around(5, 72)],
  ['a hexagon', 'polygon', around(6, 60)],
  ['an octagon', 'polygon', around(8, 45, () => 120)],
  ['an L-shaped room', 'polygon', cornersFrom(0, 0, 80, 0, 80, 80, 160, 80, 160, 160, 0, 160, 0, 0)],
  ['a pentagram', 'star', around(5, 144)],
  ["a star's outline", 'star', around(10, 36, (at) => (at % 2 ? 40 : 100))],
  ['a six-pointed star', 'star', around(12, 30, (at) => (at % 2 ? 50 : 100))],
  ['a wavy underline', undefined, wave(6, 30)],
  ['a spiral', undefined, around(200, 5, (at) => 10 + at / 2)],
  ['a cloud', undefined, around(120, 3, (at) => 70 + 22 * Math.abs(Math.sin((at * Math.PI) / 15)))],
  ['a line drawn there and back', undefined, cornersFrom(0, 0, 200, 0, 0, 2)],
];

describe('the recogniser', () => {
  test.each(DRAWINGS)(
    '%s is %s at any angle, size and direction, and lies where it was drawn',
    (_, label, corners) => {
      for (let turn = 0; turn < 12; turn++) {
        const size = 0.7 + (turn % 3);
        const matrix = chain(rotation(turn * 31), scaling(turn % 4 ? size : -size, size));
        const stroke = sketched(corners).map((point) => mapPoint(matrix, point));
        const match = recognize(turn % 2 ? stroke.reverse() : stroke);
        expect(match?.label).toBe(label);
        if (!match) continue;
        // An arrow's trace is its shaft alone, so there the ink is what the trace must lie on.
        const trace = traceOf(match.figure);
        const misfit = label === 'arrow' ? misfitOf(trace, stroke) : misfitOf(stroke, trace);
        expect(misfit.typical).toBeLessThan(0.03 * spanOf(stroke));
      }
    },
  );

  test('a 300 x 15 box becomes a rectangle close to the drawn bounds', () => {
    const { form, points } = figureFrom(boxCorners(100, 100, 300, 15));
    const { minX, minY, maxX, maxY } = boundsOfPoints(points);
    expect(form).toBe('rectangle');
    expect(Math.max(...[minX - 100, minY - 100, maxX - 400, maxY - 115].map(Math.abs))).toBeLessThan(2);
  });

  test('what is nearly level, equal or square becomes exactly so', () => {
    const [from, to] = figureFrom(cornersFrom(0, 0, 200, 9)).points;
    expect(from.y).toBeCloseTo(to.y);

    const [a, b, c] = figureFrom(cornersFrom(0, 0, 104, 4, 100, 101, -3, 97, 0, 0)).points;
    expect(distance(a, b)).toBeCloseTo(distance(b, c));
    expect(Math.min(Math.abs(a.x - b.x), Math.abs(a.y - b.y))).toBeCloseTo(0);

    const triangle = figureFrom(cornersFrom(0, 0, 4, 100, 170, 102, 0, 0)).points;
    expect(turnsAround(triangle)).toContainEqual(expect.closeTo(90));

    const diamond = figureFrom(cornersFrom(100, 0, 203, 62, 98, 120, 0, 58, 100, 0));
    const sides = stepsOf(traceOf(diamond));
    expect(diamond.form).toBe('polygon');
    expect(Math.max(...sides)).toBeCloseTo(Math.min(...sides));

    expect(figureFrom(around(6, 60, (at) => 80 + 4 * (at % 2)))).toMatchObject({
      form: 'regular',
      corners: 6,
    });
  });

  test('a slope that was meant is kept', () => {
    const [from, to] = figureFrom(cornersFrom(0, 0, 200, 60)).points;
    expect(to.y - from.y).toBeGreaterThan(55);
  });

  test('an arrow points to its head, whichever end was drawn first', () => {
    const corners = cornersFrom(0, 0, 200, 0, 170, -20, 200, 0, 170, 20);
    for (const { points, heads } of [figureFrom(corners), figureFrom([...corners].reverse())]) {
      expect(heads).toBe('end');
      expect(points[1].x).toBeGreaterThan(190);
    }
  });

  test('letters stay, and larger ones too on a page that is shown small', () => {
    const letterO = (radius) =>
      sketched(
        around(72, 5, () => radius),
        0,
      );
    expect(recognize(letterO(12), 4)).toBeUndefined();
    expect(recognize(sketched(cornersFrom(0, 0, 0, 40)))).toBeUndefined();
    expect(recognize(letterO(22)).label).toBe('circle');
    expect(recognize(letterO(22), 0.5)).toBeUndefined();
  });

  test('any points at all give nothing, or a figure with finite points', () => {
    const coordinate = fc.oneof(fc.constantFrom(0, 100), fc.integer({ min: -500, max: 500 }));
    fc.assert(
      fc.property(fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 9 }), (stroke) => {
        const match = recognize(stroke);
        const trace = match ? traceOf(match.figure) : [];
        expect(trace.filter(({ x, y }) => !(Math.abs(x) < 2000 && Math.abs(y) < 2000))).toEqual([]);
      }),
      { numRuns: 400 },
    );
  });
});
