import fc from 'fast-check';

import { aDocument, aSample, aStroke, aToolHost } from '@/testing/documents';
import { along, drag, inkTest, samplesOf, write } from '@/testing/ink';

import { drawingOf } from '../../objects/operations';
import { clearPage, EraserTool } from '../../tools/EraserTool';

let page, host, objects, document;
beforeEach(async () => {
  ({ page, objects, document } = await aDocument());
  host = aToolHost(document);
});

const eraser = (options) =>
  new EraserTool(host, { mode: 'whole', size: 2, highlighterOnly: false, ...options });
const erase = (rows, options) => drag(eraser(options), page, samplesOf(rows));
const level = (y) => along(50, (t) => [100 + 100 * t, y]);
const put = (...strokes) => document.edit({ put: strokes });

test.each(['round', 'chisel'])(
  'a 2 pt eraser takes a 20 pt %s highlight by its very edge, and no further',
  (tip) => {
    put(aStroke(page.id, level(100), { isHighlighter: true, width: 20, tip }));
    erase([[150, 111.5]]);
    expect(objects()).toHaveLength(1);
    erase([[150, 110.5]]);
    expect(objects()).toHaveLength(0);
  },
);

test('a fast sweep takes what lies between its samples, as one undo step', async () => {
  put(aStroke(page.id, level(100)), aStroke(page.id, level(140)));
  erase([
    [150, 50],
    [150, 120],
    [150, 200],
  ]);
  expect(objects()).toHaveLength(0);
  await document.undo();
  expect(objects()).toHaveLength(2);
});

test.each([
  { dash: 'dashed', width: 2 },
  { style: 'brush', width: 5 },
  { style: 'fountain', width: 4 },
])('a partial erase leaves real pieces that keep their look: %j', (style) => {
  const whole = write(
    host,
    page,
    samplesOf(along(60, (t) => [100 + 100 * t, 100 + 8 * Math.sin(t * 9), 0.2 + 0.6 * t])),
    style,
  );
  erase(
    [
      [150, 50],
      [150, 150],
    ],
    { mode: 'partial', size: 10 },
  );
  expect(objects()).toHaveLength(2);
  const [before, after] = [[whole], objects()].map((strokes) =>
    inkTest(strokes.flatMap((stroke) => drawingOf(stroke, page))),
  );
  const grid = along(110, (u) => along(40, (v) => [95.01 + 110 * u, 85.01 + 30 * v])).flat();
  expect(grid.filter(([x, y]) => Math.abs(x - 150) < 4.5 && after(x, y))).toEqual([]);
  expect(grid.filter(([x, y]) => Math.abs(x - 150) > 12 && before(x, y) !== after(x, y)).length).toBeLessThan(
    4,
  );
});

test('neither erasing nor clearing touches a locked stroke', async () => {
  put(aStroke(page.id, level(100), {}, { locked: true }), aStroke(page.id, level(300)));
  const [locked] = objects().filter(({ locked }) => locked);
  for (const mode of ['whole', 'partial'])
    erase(
      [
        [150, 50],
        [150, 150],
      ],
      { mode },
    );
  await clearPage(document, page.id);
  expect(objects()).toEqual([locked]);
});

test('"highlighter only" spares the ink, and a cancelled gesture spares everything', () => {
  put(aStroke(page.id, level(100)), aStroke(page.id, level(100), { isHighlighter: true }));
  const tool = eraser();
  tool.down(aSample(150, 100), { page, device: 'touch' });
  tool.cancel();
  expect(objects()).toHaveLength(2);
  erase([[150, 100]], { highlighterOnly: true });
  expect(objects().map(({ payload }) => payload.isHighlighter)).toEqual([false]);
});

test('a scribble erases the ink under it, and is ink itself on bare paper', () => {
  const scribble = (y) =>
    write(
      host,
      page,
      samplesOf(along(90, (t) => [115 + 20 * Math.sin(t * 28), y - 6 + 12 * t])),
      {},
      { scribbleErases: true },
    );
  put(
    aStroke(
      page.id,
      along(10, (t) => [100 + 30 * t, 100 + 3 * Math.sin(t * 9)]),
    ),
  );
  scribble(100);
  expect(objects()).toHaveLength(0);
  scribble(300);
  expect(objects()).toHaveLength(1);
});

test('erase then undo restores the page', async () => {
  const path = fc.array(fc.tuple(fc.nat(60), fc.nat(60)), { minLength: 1, maxLength: 8 });
  const content = () => objects().map(({ updatedAt, ...object }) => object);
  await fc.assert(
    fc.asyncProperty(
      fc.array(path, { minLength: 1, maxLength: 4 }),
      path,
      fc.constantFrom('whole', 'partial'),
      async (strokes, sweep, mode) => {
        await clearPage(document, page.id);
        put(...strokes.map((points) => aStroke(page.id, points)));
        const before = content();
        erase([strokes[0][0], ...sweep], { mode, size: 8 });
        expect(content()).not.toEqual(before);
        await document.undo();
        expect(content()).toEqual(before);
      },
    ),
  );
});
