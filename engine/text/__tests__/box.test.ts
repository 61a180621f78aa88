import fc from 'fast-check';

import { mapPoint, rotation, scaling, translation } from '@/engine/geometry/matrix';
import { frameMatrix } from '@/engine/objects/frame';
import { boundsOf, referencesOf, transformObject } from '@/engine/objects/operations';
import { rulingOf } from '@/engine/paper/ruling';
import { TextTool } from '@/engine/tools/TextTool';
import { anObject, aPage, aSample, aToolHost } from '@/testing/documents';
import { aTextBox } from '@/testing/text';

import { fitTextBox } from '../box';
import { flowOf } from '../boxFlow';
import { PLAIN_LOOK } from '../format';
import { roughShaper } from '../roughShaper';
import { Typesetter } from '../Typesetter';

const typesetter = new Typesetter(roughShaper);
const linesOf = (object, page) => typesetter.layOut(flowOf(object, page)).lines;
const aText = (page, payload, fields) =>
  anObject(page.id, 'text', { content: 'one two three four', size: 14, align: 'left', ...payload }, fields);

test('baselines land on the ruling of any paper, at any size, spacing and place', () => {
  const size = fc.integer({ min: 6, max: 144 });
  const setup = fc.record({
    paper: fc.constantFrom('lined', 'grid', 'dotted', 'cornell'),
    spacing: fc.integer({ min: 12, max: 48 }),
  });
  fc.assert(
    fc.property(
      setup,
      size,
      size,
      fc.integer({ min: 0, max: 700 }),
      fc.constantFrom(0.8, 1, 1.5),
      (paper, first, second, y, lineSpacing) => {
        const page = aPage(paper);
        const loose = aText(
          page,
          { size: first, spans: [{ length: 8, size: second }], paragraphs: [{ lineSpacing }] },
          { y },
        );
        for (const object of [loose, fitTextBox(typesetter, loose, page)]) {
          const lines = linesOf(object, page);
          for (const { baseline } of lines) {
            const rows = (object.y + baseline - rulingOf(page).rows[0]) / page.spacing;
            expect(rows).toBeCloseTo(Math.round(rows));
          }
          expect(boundsOf(object).minY).toBeLessThanOrEqual(object.y + lines[0].top);
          expect(boundsOf(object).maxY).toBeGreaterThanOrEqual(object.y + lines.at(-1).bottom);
        }
      },
    ),
  );
});

test('with the switch off, lines keep their own spacing', () => {
  const page = aPage({ paper: 'lined' });
  const lines = linesOf(aText(page, { size: 10, box: { onLines: false } }, { w: 50 }), page);
  expect(lines.map(({ baseline }) => baseline)).toEqual([10, 23]);
});

test('a long paragraph wraps as if in one piece, and a key in it reshapes only what is near', () => {
  const page = aPage();
  const content = Array.from({ length: 900 }, (_, at) => 'x'.repeat(1 + ((at * 7) % 9))).join(' ');
  const lineStarts = jest.fn(roughShaper.lineStarts);
  const counting = new Typesetter({ ...roughShaper, lineStarts });
  const startsOf = (text) =>
    counting.layOut(flowOf(aText(page, { content: text }, { w: 400 }), page)).lines.map(({ start }) => start);
  expect(startsOf(content)).toEqual(roughShaper.lineStarts([{ text: content, size: 14 }], 400));
  lineStarts.mockClear();
  startsOf(`${content}y`);
  expect(lineStarts).toHaveBeenCalledTimes(1);
});

test('stretching a box reflows it, and scaling it scales its letters', () => {
  const page = aPage();
  const object = fitTextBox(typesetter, aText(page, { autoWidth: true }), page);
  const after = (matrix) => fitTextBox(typesetter, transformObject(object, matrix), page);
  const summary = (box) => [linesOf(box, page).length, box.payload.spans[0].format.size];
  expect([translation(5, 5), scaling(0.6, 1), scaling(2, 2)].map(after).map(summary)).toEqual([
    [1, 14],
    [2, 14],
    [1, 28],
  ]);
  expect(after(scaling(0.6, 1)).h).toBeCloseTo(2 * object.h);
});

test('a turned box keeps its top left corner as it grows', async () => {
  const box = await aTextBox();
  box.type('a');
  box.session.reframe(transformObject(box.editing().object, rotation(40)), {});
  const corner = () => mapPoint(frameMatrix(box.editing().object), { x: 0, y: 0 });
  const { x, y } = corner();
  box.type(' longer text\nand more');
  expect(corner()).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('a box names its imported fonts, and not the bundled ones', () => {
  const object = aText(aPage(), {
    fontId: 'one',
    spans: [
      { length: 2, fontId: 'serif' },
      { length: 2, fontId: 'two' },
    ],
  });
  expect(referencesOf(object).map(({ id }) => id)).toEqual(['two', 'one']);
});

test('a frame that was measured before its font came is put right within the same undo step', async () => {
  let arrive;
  let loading = new Promise((resolve) => (arrive = resolve));
  const box = await aTextBox({}, new Typesetter({ ...roughShaper, missing: () => loading }));
  box.type('abcdef');
  box.session.close();
  loading = undefined;
  arrive();
  await new Promise((resolve) => setTimeout(resolve));
  expect(box.objects()[0]).toMatchObject({ w: 42.5, payload: { fitted: true } });
  await box.document.undo();
  expect(box.objects()).toEqual([]);
});

describe('the tool', () => {
  async function withTool(text) {
    const box = await aTextBox();
    box.type(text);
    const tool = new TextTool(aToolHost(box.document), box.session, () => PLAIN_LOOK);
    const { x, y } = box.editing().object;
    const at = ([dx, dy], time) => aSample(x + dx, y + dy, { time });
    const gesture = (points, { time = 0, device = 'touch', end = 'up' } = {}) => {
      tool.down(at(points[0], time), { page: box.page, device });
      for (const point of points.slice(1)) tool.move([at(point, time)]);
      tool[end](at(points.at(-1), time));
    };
    return { ...box, gesture };
  }

  test('one tap places the caret, two take the word, whose handle drags, and three the paragraph', async () => {
    const { gesture, range } = await withTool('one two three');
    gesture([[36, 8]]);
    expect(range()).toEqual({ start: 5, end: 5 });
    gesture([[36, 8]], { time: 100 });
    expect(range()).toEqual({ start: 4, end: 7 });
    gesture([
      [49, 25],
      [70, 25],
    ]);
    expect(range()).toEqual({ start: 4, end: 10 });
    gesture([[36, 8]], { time: 200 });
    expect(range()).toEqual({ start: 0, end: 13 });
  });

  test('the grip reflows the box, and a cancelled drag leaves no trace', async () => {
    const { gesture, objects } = await withTool('one two three');
    const [{ w, h }] = objects();
    gesture(
      [
        [w + 16, 9],
        [w - 20, 9],
      ],
      { end: 'cancel' },
    );
    expect(objects()[0]).toMatchObject({ w, h });
    gesture([
      [w + 16, 9],
      [w - 20, 9],
    ]);
    expect(objects()[0]).toMatchObject({ w: expect.closeTo(w - 36), h: expect.closeTo(2 * h) });
  });

  test('a tap on a tick box ticks it, and a tap on a locked box starts another', async () => {
    const { gesture, objects, document, editing } = await withTool('[] milk');
    gesture([[8, 9]]);
    expect(objects()[0].payload.paragraphs[0].ticked).toBe(true);
    document.edit({ put: [{ ...objects()[0], locked: true }] });
    gesture([[30, 9]], { time: 1000 });
    expect(editing().object.id).not.toBe(objects()[0].id);
  });
});
