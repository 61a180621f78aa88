import { aDocument, anObject, aStroke } from '@/testing/documents';
import { aLasso, dragTool } from '@/testing/lasso';

import { InsertSpaceTool } from '../../tools/InsertSpaceTool';
import { alignSelection } from '../alignment';
import { copySelection, cutSelection, pasteAt, pasteInView } from '../clipboard';
import {
  deleteSelection,
  duplicateSelection,
  flipSelection,
  lockSelection,
  nudgeSelection,
  turnSelection,
} from '../edits';
import { extentOf, extentOfAll } from '../extent';
import { Selection } from '../Selection';
import { restackSelection } from '../stacking';
import { restyleSelection, sharedStyleOf } from '../style';

const around = (minX, minY, maxX, maxY) => [
  [minX, minY],
  [maxX, minY],
  [maxX, maxY],
  [minX, maxY],
];
const ids = (objects) => objects.map(({ id }) => id);
const box = (object) => Object.values(extentOf(object)).map((value) => Math.round(value) + 0);
const line =
  (x1, y1, x2, y2, style = {}, fields = {}) =>
  (pageId) =>
    aStroke(
      pageId,
      [
        [x1, y1],
        [x2, y2],
      ],
      style,
      fields,
    );
const image = (fields) => (pageId) => anObject(pageId, 'image', { assetId: 'photo' }, fields);
const rectangle = (fields) => (pageId) => anObject(pageId, 'shape', { form: 'rectangle' }, fields);
const text = (fields) => (pageId) =>
  anObject(pageId, 'text', { content: 'Cells', size: 14, align: 'left' }, fields);

async function aScene(makers, { options = {}, pageCount = 1, setup = {}, selectAll = true } = {}) {
  const made = await aDocument(pageCount, setup);
  const put = makers.map((make, at) => ({ ...make(made.page.id), z: at + 1 }));
  await made.document.receive({ put });
  const lasso = aLasso(made.document, options);
  if (selectAll) lasso.selection.set(put);
  const now = (at) => made.document.content(made.page.id).get(put[at].id);
  const side = (x, y) => lasso.handles().find((handle) => handle.side?.x === x && handle.side.y === y).at;
  return {
    ...made,
    ...lasso,
    put,
    now,
    side,
    draw: (points, fields) => dragTool(lasso.tool, made.page, points, fields),
  };
}

describe('selecting', () => {
  test('a stroke counts when most of its length is inside, wherever its samples crowd', async () => {
    const crowded = (pageId) =>
      aStroke(pageId, [...Array.from({ length: 30 }, (_, at) => [180 + at / 3, 160]), [300, 160]]);
    const { draw, selected, put } = await aScene(
      [line(140, 120, 240, 120), line(160, 140, 260, 140), crowded],
      { selectAll: false },
    );
    draw(around(100, 100, 200, 200));
    expect(ids(selected())).toEqual([put[0].id]);
  });

  test('a loop that goes round twice, and a box, take every kind', async () => {
    const things = [
      line(110, 110, 150, 150),
      image({ x: 110, y: 160 }),
      text({ x: 110, y: 210 }),
      rectangle({ x: 110, y: 260 }),
    ];
    const loop = await aScene(things, { selectAll: false });
    loop.draw([...around(100, 100, 300, 320), ...around(100, 100, 300, 320)]);
    expect(loop.selected()).toHaveLength(4);
    const boxed = await aScene(things, {
      selectAll: false,
      options: { outline: 'box', ignored: ['pictures', 'ink'] },
    });
    boxed.draw([
      [300, 320],
      [100, 100],
    ]);
    expect(boxed.selected().map(({ kind }) => kind)).toEqual(['text', 'shape']);
  });

  test('a loop or a tap on writing over a picture leaves the picture', async () => {
    const { draw, selected, selection, put } = await aScene(
      [image({ w: 500, h: 500 }), line(120, 120, 160, 120)],
      { selectAll: false },
    );
    draw(around(100, 100, 200, 200));
    expect(ids(selected())).toEqual([put[1].id]);
    selection.clear();
    draw([[140, 126]]);
    expect(ids(selected())).toEqual([put[1].id]);
    draw([[400, 400]]);
    expect(ids(selected())).toEqual([put[0].id]);
    draw([[550, 700]]);
    expect(selected()).toEqual([]);
  });

  test('Shift adds and takes away', async () => {
    const { draw, selected, put } = await aScene([line(100, 100, 140, 100), line(100, 300, 140, 300)], {
      selectAll: false,
    });
    draw([[120, 100]]);
    draw(around(80, 280, 160, 320), { constrained: true });
    expect(selected()).toHaveLength(2);
    draw([[120, 100]], { constrained: true });
    expect(ids(selected())).toEqual([put[1].id]);
  });

  test('a tap that is answered selects nothing, and a long press selects without asking', async () => {
    const offerTap = jest.fn((tap) => (tap.answered = true));
    const { draw, tool, selected } = await aScene([text({ x: 100, y: 100 })], {
      selectAll: false,
      options: { offerTap },
    });
    draw([[110, 110]]);
    expect(selected()).toEqual([]);
    jest.useFakeTimers();
    draw([[110, 110]], { end: 'constrains' });
    jest.runAllTimers();
    jest.useRealTimers();
    tool.up({ x: 110, y: 110 });
    expect(selected()).toHaveLength(1);
    draw([[400, 400]]);
    expect(offerTap).toHaveBeenCalledTimes(1);
  });
});

describe('dragging', () => {
  test('1,000 strokes move as one picture, in one edit and one undo step', async () => {
    const strokes = Array.from({ length: 1000 }, (_, at) =>
      line(
        50 + (at % 40) * 8,
        50 + Math.floor(at / 40) * 8,
        55 + (at % 40) * 8,
        55 + Math.floor(at / 40) * 8,
      ),
    );
    const { document, dragBy, lifts, now, host } = await aScene(strokes);
    const changes = [];
    document.changes.subscribe((change) => changes.push(change.objects.length));
    dragBy(100, 200);
    expect(changes).toEqual([1000]);
    expect(lifts.map(({ objects, dropped }) => [objects.length, dropped])).toEqual([[1000, true]]);
    expect(host.sketches).toEqual([]);
    expect(box(now(0))).toEqual([150, 250, 155, 255]);
    await document.undo();
    expect(box(now(0))).toEqual([50, 50, 55, 55]);
    expect(document.history.canUndo.get()).toBe(false);
  });

  test('a cancelled drag leaves no trace', async () => {
    const { document, dragBy, lifts } = await aScene([line(100, 100, 200, 200)]);
    dragBy(100, 100, { end: 'cancel' });
    expect([document.history.canUndo.get(), lifts[0].dropped]).toEqual([false, true]);
  });

  test('a corner keeps proportions, a side stretches, and neither turns inside out', async () => {
    const { dragFrom, side, now } = await aScene([line(100, 100, 200, 150)]);
    dragFrom(side(1, 1), 100, 50);
    expect([...box(now(0)), now(0).payload.width]).toEqual([100, 100, 300, 200, 4]);
    dragFrom(side(0, -1), 30, -50);
    expect(box(now(0))).toEqual([100, 50, 300, 200]);
    dragFrom(side(1, 0), -290, 0);
    expect(box(now(0))).toEqual([100, 50, 106, 200]);
  });

  test('turning settles on a right angle, and a turned picture stretches along its own sides', async () => {
    const { dragFrom, handles, side, now } = await aScene([image({ x: 200, y: 200, w: 100, h: 60 })]);
    const { at } = handles().find(({ role }) => role === 'turn');
    dragFrom(at, -100, 232 - at.y);
    expect(now(0).rotation).toBeCloseTo(90);
    dragFrom(side(1, 0), 0, 50);
    expect([now(0).w, now(0).h].map(Math.round)).toEqual([150, 60]);
  });

  test("a lone shape's own handles edit it", async () => {
    const { dragFrom, now } = await aScene([rectangle({ x: 100, y: 100, w: 200, h: 100 })]);
    dragFrom({ x: 300, y: 200 }, 50, 80);
    expect([now(0).w, now(0).h, now(0).payload.width]).toEqual([250, 180, 2]);
  });

  test('only the unlocked objects go to another page, and one undo brings them back', async () => {
    const { document, dragBy, objects, pages, put, selected } = await aScene(
      [line(100, 100, 200, 200), line(100, 200, 200, 100, {}, { locked: true })],
      { pageCount: 2 },
    );
    dragBy(0, 856);
    expect([ids(objects()), ids(objects(pages[1])), ids(selected())]).toEqual([
      [put[1].id],
      [put[0].id],
      [put[0].id],
    ]);
    expect(box(objects(pages[1])[0])).toEqual([100, 100, 200, 200]);
    await document.undo();
    expect([objects().length, objects(pages[1]).length, selected().length]).toEqual([2, 0, 0]);
  });

  test('nothing is dropped out of reach: small things stay whole, and large ones keep a foothold', async () => {
    const small = await aScene([line(100, 100, 110, 110), line(200, 200, 210, 210)]);
    small.dragBy(-900, -900);
    expect(small.objects().map(box)).toEqual([
      [0, 0, 10, 10],
      [100, 100, 110, 110],
    ]);
    const large = await aScene([image({ x: 100, y: 100, w: 200, h: 200 })]);
    large.dragBy(-900, 0);
    expect(box(large.now(0))).toEqual([-176, 100, 24, 300]);
  });

  test('a group that is enlarged past the page shrinks until each part is on it', async () => {
    const { dragFrom, side, objects, page } = await aScene([
      line(100, 100, 101, 101),
      line(300, 300, 301, 301),
    ]);
    dragFrom(side(1, 1), 1500, 1500);
    const { minX, maxX } = extentOfAll(objects());
    expect([minX, maxX].map((value) => Math.round(value) + 0)).toEqual([0, Math.round(page.width)]);
  });
});

describe('commands', () => {
  test('a locked object takes none of them until it is unlocked', async () => {
    const { selection, dragBy, handles, now, tool } = await aScene([line(100, 100, 200, 200)]);
    const refused = jest.fn();
    tool.refused.subscribe(refused);
    lockSelection(selection, true);
    const locked = now(0);
    dragBy(50, 50);
    restyleSelection(selection, { color: '#DC2626' });
    cutSelection(selection);
    deleteSelection(selection);
    expect([now(0) === locked, handles(), refused.mock.calls.length]).toEqual([true, [], 1]);
    lockSelection(selection, false);
    dragBy(50, 50);
    expect(box(now(0))).toEqual([150, 150, 250, 250]);
  });

  test('turn, flip and nudge', async () => {
    const { document, selection, now } = await aScene([line(100, 100, 120, 110), line(180, 130, 200, 140)]);
    flipSelection(selection, 'x');
    expect(box(now(0))).toEqual([180, 100, 200, 110]);
    flipSelection(selection, 'y');
    expect(box(now(0))).toEqual([180, 130, 200, 140]);
    turnSelection(selection, 90);
    expect(box(now(0))).toEqual([130, 150, 140, 170]);
    const step = {};
    for (const x of [1, 10]) nudgeSelection(selection, { x, y: 0 }, step);
    expect(box(now(0))[0]).toBe(141);
    await document.undo();
    expect(box(now(0))[0]).toBe(130);
  });

  test('copies are new and unlocked, paste into another notebook, and never hide each other', async () => {
    const { selection, objects, put } = await aScene([line(400, 700, 440, 720, {}, { locked: true })]);
    copySelection(selection);
    duplicateSelection(selection);
    expect(objects().map((object) => [object.locked, box(object)[0], object.id === put[0].id])).toEqual([
      [true, 400, true],
      [false, 416, false],
    ]);

    const other = await aDocument(1, { width: 360, height: 640 });
    const there = new Selection(other.document);
    pasteInView(there, other.page, { minX: 0, minY: 0, maxX: 360, maxY: 640 });
    pasteAt(there, other.page, { x: 180, y: 320 });
    expect(other.objects().map(box)).toEqual([
      [160, 310, 200, 330],
      [176, 326, 216, 346],
    ]);
  });

  test('a step forward passes the next object that is overlapped, even a locked one', async () => {
    const { selection, objects, put } = await aScene([
      line(0, 0, 50, 50),
      line(300, 300, 350, 350),
      line(0, 50, 50, 0, {}, { locked: true }),
      line(0, 25, 50, 25),
    ]);
    const order = (how) => {
      restackSelection(selection, how);
      return objects()
        .map(({ id }) => ids(put).indexOf(id))
        .join('');
    };
    selection.set([put[0]]);
    expect(['forward', 'front', 'backward', 'back'].map(order)).toEqual(['1203', '1230', '1203', '0123']);
  });

  test('aligning keeps handwriting together, and a lone piece lines up with the page', async () => {
    const { selection, objects, put } = await aScene([
      line(200, 100, 210, 110),
      line(215, 100, 225, 110),
      line(100, 200, 150, 210),
    ]);
    alignSelection(selection, 'left');
    expect(objects().map((object) => box(object)[0])).toEqual([100, 115, 100]);
    selection.set([put[2]]);
    alignSelection(selection, 'top');
    expect(box(objects()[2])[1]).toBe(36);
  });

  test('a style goes to the objects that have that part', async () => {
    const { selection, selected, now } = await aScene([line(0, 0, 50, 50), rectangle({}), image({})]);
    const picture = now(2);
    restyleSelection(selection, { color: '#DC2626', dash: 'dotted', style: 'brush', fill: '#2563EB' });
    expect(now(2)).toBe(picture);
    restyleSelection(selection, { width: 5 });
    expect(sharedStyleOf(selected())).toEqual({
      color: '#DC2626',
      width: 5,
      dash: 'dotted',
      style: 'brush',
      fill: '#2563EB',
    });
  });
});

describe('inserting space', () => {
  async function push({ host, selection, page }, from, to) {
    let done;
    dragTool(new InsertSpaceTool(host, selection, { onPush: (pushing) => (done = pushing) }), page, [
      [50, from],
      [50, to],
    ]);
    return done;
  }

  test('pushes what is below the line by whole rulings, and dragging up takes it back', async () => {
    const scene = await aScene(
      [line(50, 100, 90, 110), line(50, 200, 90, 210), line(50, 300, 90, 310, {}, { locked: true })],
      { setup: { paper: 'lined' } },
    );
    const tops = () => scene.objects().map((object) => box(object)[1]);
    await push(scene, 150, 200);
    expect(tops()).toEqual([100, 244, 300]);
    await push(scene, 220, 180);
    expect(tops()).toEqual([100, 200, 300]);
  });

  test('a line that no longer fits goes whole to a new page, in the same undo step', async () => {
    const scene = await aScene([
      line(50, 400, 90, 410),
      line(50, 730, 55, 750),
      line(60, 730, 65, 740),
      line(62, 726, 62, 727),
    ]);
    const { document } = scene;

    document.changes.subscribe(({ pages }) => pages.forEach(({ after }) => after && document.hold(after.id)));
    const added = await push(scene, 300, 400);
    expect(scene.objects().map((object) => box(object)[1])).toEqual([500]);
    expect(scene.objects(added).map((object) => box(object)[1])).toEqual([40, 40, 36]);
    await document.undo();
    expect([document.pages.get().length, scene.objects().length]).toEqual([1, 4]);
  });
});
