import fc from 'fast-check';

import { aDocument, aSample, aToolHost } from '@/testing/documents';
import { along, aPen, inkTest, polygonsOf, samplesOf, write } from '@/testing/ink';

import { distanceToSegment } from '../../geometry/point';
import { boundsOfPoints } from '../../geometry/rect';
import { boundsOf, drawingOf } from '../../objects/operations';
import { HOLD_MS, PenTool } from '../../tools/PenTool';
import { PEN_STYLES } from '../inkStyle';
import { positionsOf } from '../points';

let page, host, objects, document;
beforeEach(async () => {
  ({ page, objects, document } = await aDocument());
  host = aToolHost(document, 1.5);
});
afterEach(() => jest.useRealTimers());

const pen = (rows, style, msApart) => write(host, page, samplesOf(rows, msApart), style);
const inked = (stroke) => inkTest(drawingOf(stroke, page));
const extent = (stroke) =>
  boundsOfPoints(
    polygonsOf(drawingOf(stroke, page)[0].path)
      .flat()
      .map(([x, y]) => ({ x, y })),
  );
const thickness = (stroke, x, y, [dx, dy] = [0, 1]) => {
  const test = inked(stroke);
  return (
    along(400, (t) => test(x + dx * (t - 0.5) * 40, y + dy * (t - 0.5) * 40)).filter(Boolean).length / 10
  );
};
const gapTo = (stroke, point) => {
  const line = positionsOf(stroke.payload.points, stroke);
  return Math.min(...line.slice(1).map((to, at) => distanceToSegment(point, line[at], to)));
};
const level = (length, pressure) => along(length / 2, (t) => [100 + length * t, 100, pressure]);

test.each(PEN_STYLES)('a tap with the %s is a round dot', (style) => {
  const { minX, minY, maxX, maxY } = extent(pen([[100, 100]], { style, width: 4 }));
  expect(maxX - minX).toBeGreaterThan(3);
  expect(maxY - minY).toBeCloseTo(maxX - minX);
});

test('two samples make a dash of that length and direction, and three a curve', () => {
  expect(
    extent(
      pen(
        [
          [100, 100],
          [104, 100],
        ],
        { width: 2 },
      ),
    ),
  ).toEqual({ minX: 99, maxX: 105, minY: 99, maxY: 101 });
  const curve = inked(
    pen(
      [
        [100, 100],
        [120, 90],
        [140, 100],
      ],
      { width: 1 },
      40,
    ),
  );
  expect([curve(110, 92.5), curve(110, 95), curve(120, 90)]).toEqual([true, false, true]);
});

test.each([0.5, 1, 2, 4])('a first sample 2 pt aside leaves no hook, with samples %s pt apart', (step) => {
  const stroke = pen([[100, 102], ...along(60 / step, (t) => [100 + step + 60 * t, 100])]);
  expect(stroke.h).toBeLessThan(0.3);
});

test('a deliberate tick keeps its short arm and its corner', () => {
  const stroke = pen([
    ...along(4, (t) => [96 + 4 * t, 96 + 4 * t]),
    ...along(20, (t) => [101 + 20 * t, 99 - 20 * t]),
  ]);
  expect(gapTo(stroke, { x: 96, y: 96 })).toBeLessThan(0.05);
  expect(gapTo(stroke, { x: 100, y: 100 })).toBeLessThan(0.05);
});

test.each(PEN_STYLES.flatMap((style) => [0, 1].map((pressure) => [style, pressure])))(
  'the %s draws its normal width for a pen that always reports %s',
  (style, pressure) => {
    const normal = thickness(pen(level(100, 0.5), { style, width: 4 }), 150, 100);
    expect(normal).toBeCloseTo(4, 0);
    expect(thickness(pen(level(100, pressure), { style, width: 4 }), 150, 100)).toBe(normal);
  },
);

test.each([0.5, 1.5, 3])('a slow start with width %s has a cap no wider than the line', (width) => {
  const creep = along(12, (t) => [100 + t, 100 + 0.02 * Math.sin(40 * t)]);
  const { minY, maxY } = extent(pen([...creep, ...along(20, (t) => [102 + 30 * t, 100])], { width }));
  expect(maxY - minY).toBeLessThan(width + 0.1);
});

test.each([...PEN_STYLES.map((style) => ({ style })), { isHighlighter: true, tip: 'chisel' }])(
  'shading back and forth leaves no hole: %j',
  (style) => {
    const test = inked(
      pen(
        along(200, (t) => [100 + 15 * Math.sin(t * 70), 100 + 12 * t + Math.sin(t * 131)]),
        { ...style, width: 20 },
      ),
    );
    expect(along(30, (u) => along(10, (v) => test(87 + 26 * u, 102 + 8 * v))).flat()).not.toContain(false);
  },
);

test('a small u stays open, and a wavy underline wavy', () => {
  const u = inked(pen(along(16, (t) => [102 - 2 * Math.cos(Math.PI * t), 100 + 6 * Math.sin(Math.PI * t)])));
  expect([u(102, 100), u(102, 106)]).toEqual([false, true]);
  expect(pen(along(80, (t) => [100 + 100 * t, 100 + 2 * Math.sin(t * 50)])).h).toBeGreaterThan(3.6);
});

test.each([0, 0.5])(
  '60 and 240 samples a second give the same line, and shrink no loop (stabiliser %s)',
  (stabiliser) => {
    const loops = (rate) =>
      pen(
        along(rate, (t) => [100 + 40 * t + 8 * Math.cos(t * 18), 100 + 8 * Math.sin(t * 18)]),
        { stabiliser },
        1000 / rate,
      );
    const [sparse, dense] = [loops(60), loops(240)];
    expect(
      Math.max(...positionsOf(sparse.payload.points, sparse).map((point) => gapTo(dense, point))),
    ).toBeLessThan(0.2);
    expect(dense.h).toBeGreaterThan(15.4);
  },
);

test('the stabiliser steadies a shaky line', () => {
  const shaky = along(100, (t) => [100 + 100 * t, 100 + Math.sin(t * 110)]);
  const wobble = (stabiliser) => {
    const stroke = pen(shaky, { stabiliser });
    return Math.max(
      ...positionsOf(stroke.payload.points, stroke)
        .slice(20, 80)
        .map(({ y }) => Math.abs(y - 100)),
    );
  };
  expect(wobble(0.7)).toBeLessThan(wobble(0) / 2);
});

test('the pens answer pressure, direction and speed each in their own way', () => {
  const spread = (style) =>
    thickness(pen(level(100, 0.9), { width: 4, ...style }), 150, 100) /
    thickness(pen(level(100, 0.2), { width: 4, ...style }), 150, 100);
  expect(spread({})).toBeLessThan(1.35);
  expect(spread({ style: 'brush' })).toBeGreaterThan(4);
  expect(spread({ style: 'brush', sensitivity: 0 })).toBe(1);

  const nib = { style: 'fountain', width: 4, nibAngle: 90 };
  expect(thickness(pen(level(100), nib), 150, 100)).toBeGreaterThan(5);
  expect(
    thickness(
      pen(
        along(50, (t) => [100, 100 + 100 * t]),
        nib,
      ),
      100,
      150,
      [1, 0],
    ),
  ).toBeLessThan(2);

  const brush = { style: 'brush', width: 6 };
  expect(thickness(pen(level(100), brush), 101, 100)).toBeLessThan(1.5);
  const finger = (msApart) =>
    thickness(write(host, page, samplesOf(level(100), msApart), brush, {}, 'touch'), 150, 100);
  expect(finger(40)).toBeGreaterThan(1.5 * finger(2));
});

test.each([
  {},
  { style: 'brush', width: 5 },
  { style: 'fountain', width: 3 },
  { dash: 'dashed' },
  { dash: 'dotted', width: 3 },
])('the live stroke reaches the nib, and nothing shifts when the pen lifts: %j', (style) => {
  const rows = along(120, (t) => [
    100 + 120 * t + 9 * Math.cos(t * 25),
    100 + 9 * Math.sin(t * 25),
    0.3 + 0.4 * t,
  ]);
  const stroke = pen(rows, style);
  const [{ settled, tail }] = host.sketches;
  const [live, final] = [inkTest([...settled, ...tail]), inked(stroke)];
  const grid = along(150, (u) => along(24, (v) => [90.003 + 145 * u, 88.003 + 24 * v])).flat();
  expect(grid.filter(([x, y]) => live(x, y) !== final(x, y)).length).toBeLessThanOrEqual(2);
  expect(gapTo(stroke, { x: rows.at(-1)[0], y: rows.at(-1)[1] })).toBeLessThan(0.01);
  expect(settled.length).toBeGreaterThan(5);
});

test('a dashed line has the same dashes drawn slowly and fast', () => {
  const dashes = (count, msApart) => {
    const test = inked(
      pen(
        along(count, (t) => [100 + 100 * t, 100]),
        { dash: 'dashed', width: 2 },
        msApart,
      ),
    );
    return along(200, (t) => test(100.1 + 100 * t, 100));
  };
  expect(dashes(200, 30)).toEqual(dashes(7, 8));
  expect(dashes(7, 8)).toContain(false);
});

test('a stroke keeps its times and tilt', () => {
  const { points } = write(host, page, [
    aSample(0, 0, { time: 500, tilt: 30 }),
    aSample(9, 0, { time: 520, tilt: 35 }),
  ]).payload;
  expect([...points]).toEqual([0, 0, 0.5, 0, 30, 9, 0, 0.5, 20, 35]);
});

test('a held highlighter becomes level, and one undo gives the freehand stroke back', async () => {
  jest.useFakeTimers();
  const tool = new PenTool(host, { pen: aPen({ isHighlighter: true }), holdToStraighten: true });
  const [first, ...rest] = samplesOf(
    along(20, (t) => [100 + 100 * t, 100 + 4 * t + 3 * Math.sin(t * Math.PI * 2)]),
  );
  tool.down(first, { page, device: 'pen' });
  tool.move(rest);
  jest.advanceTimersByTime(HOLD_MS);
  tool.up(rest.at(-1));
  expect(objects()).toMatchObject([{ x: 100, y: 100, h: 0 }]);
  await document.undo();
  expect(objects().map(({ h }) => h > 3)).toEqual([true]);
});

test('the default ink is light on dark paper, where a highlight does not multiply', () => {
  const dark = { ...page, paperColor: 'dark' };
  expect(drawingOf(pen(level(10)), dark)).toMatchObject([{ color: '#F4F4F5' }]);
  pen(level(10), { isHighlighter: true });
  expect([page, dark].map((paper) => drawingOf(objects()[0], paper)[0].blend)).toEqual([
    'multiply',
    'normal',
  ]);
});

test('any samples give a finite outline inside the bounds', () => {
  const number = fc.oneof(
    fc.integer({ min: 0, max: 12 }),
    fc.integer({ min: -300, max: 300 }),
    fc.constantFrom(NaN, Infinity, -1e30, 1e-9),
  );
  const sample = fc.record({ x: number, y: number, pressure: number, tilt: number, time: number });
  const style = fc.record({
    style: fc.constantFrom(...PEN_STYLES),
    dash: fc.constantFrom('solid', 'solid', 'dashed', 'dotted'),
    width: fc.constantFrom(0.5, 20),
    stabiliser: fc.constantFrom(0, 1),
  });
  fc.assert(
    fc.property(fc.array(sample, { minLength: 1, maxLength: 12 }), style, (samples, fields) => {
      const stroke = write(host, page, [aSample(5, 5), ...samples], fields);
      const { path } = drawingOf(stroke, page)[0];
      expect(path.every(Number.isFinite)).toBe(true);
      const [drawn, { minX, minY, maxX, maxY }] = [extent(stroke), boundsOf(stroke)];
      expect(
        Math.max(minX - drawn.minX, minY - drawn.minY, drawn.maxX - maxX, drawn.maxY - maxY),
      ).toBeLessThan(0.1);
      document.edit({ delete: [stroke] });
    }),
    { numRuns: 100 },
  );
});
