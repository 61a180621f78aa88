import fc from 'fast-check';

import { cutStroke } from '@/engine/ink/erase';
import { directionOf } from '@/engine/geometry/angle';
import { chain, mapPoint, rotation, scaling } from '@/engine/geometry/matrix';
import { distance } from '@/engine/geometry/point';
import { contains } from '@/engine/geometry/rect';
import { stepsOf } from '@/engine/geometry/trace';
import { objectFromJson, objectToJson } from '@/engine/objects/json';
import { boundsOf, drawingOf, touches, transformObject } from '@/engine/objects/operations';
import { shapeKind } from '@/engine/objects/shape';
import { rulingOf } from '@/engine/paper/ruling';
import { ShapeTool } from '@/engine/tools/ShapeTool';
import { aDocument, anObject, aSample, aStroke, aToolHost } from '@/testing/documents';
import { cornersFrom } from '@/testing/sketching';

import { traceOf } from '../contour';
import { SHAPE_KINDS } from '../dragOut';
import { handlesOf } from '../handles';
import { placedShape, PLAIN_STYLE } from '../shapePayload';

async function aShapeTool(chosen = {}, setup = {}) {
  const { document, page, objects } = await aDocument(1, setup);
  const host = aToolHost(document);
  const settings = {
    ...PLAIN_STYLE,
    kind: 'rectangle',
    heads: 'end',
    radius: 0,
    sides: 6,
    tips: 5,
    snaps: false,
    ...chosen,
  };
  const tool = new ShapeTool(host, () => settings);
  const drag = (x1, y1, x2, y2, constrained = false) => {
    tool.down(aSample(x1, y1), { page, device: 'pen' });
    tool.move([aSample(x2, y2, { constrained })]);
    tool.up(aSample(x2, y2, { constrained }));
    return tool.selected.get();
  };
  const dragHandle = (index, x, y, constrained = false) => {
    const { at } = handlesOf(tool.selected.get(), 1).at(index);
    return drag(at.x, at.y, x, y, constrained);
  };
  return { document, page, objects, host, settings, tool, drag, dragHandle };
}

const pointsOf = (shape) => placedShape(shape).points.flatMap(({ x, y }) => [x, y].map(Math.round));
const sidesOf = (shape) => stepsOf(traceOf(shape.payload)).map(Math.round);
const at = (x, y, radius = 1) => ({ from: { x, y }, to: { x, y }, radius });

describe('drawing', () => {
  test.each(['line', 'arrow', 'rectangle', 'ellipse', 'triangle', 'diamond', 'axes'])(
    'a %s spans the drag, in any direction',
    async (kind) => {
      const { drag } = await aShapeTool({ kind });
      expect(drag(300, 200, 100, 80)).toMatchObject({ x: 100, y: 80, w: 200, h: 120 });
    },
  );

  test('a constraint gives squares, circles, equal sides and 15° steps', async () => {
    const constrained = async (kind) => (await aShapeTool({ kind })).drag(100, 100, 300, 210, true);
    expect(await constrained('rectangle')).toMatchObject({ w: 200, h: 200 });
    expect(await constrained('ellipse')).toMatchObject({ w: 200, h: 200 });
    expect(sidesOf(await constrained('triangle'))).toEqual([200, 200, 200]);
    expect(directionOf(...(await constrained('line')).payload.points)).toBeCloseTo(30);
  });

  test('a polygon is regular however it is dragged', async () => {
    const { drag } = await aShapeTool({ kind: 'polygon' });
    expect(sidesOf(drag(100, 100, 300, 130))).toEqual(Array(6).fill(100));
  });

  test('a tap selects a shape and draws nothing, and a cancelled drag leaves nothing', async () => {
    const { drag, objects, tool, page, host } = await aShapeTool();
    const box = drag(100, 100, 300, 200);
    expect(drag(400, 400, 401, 401)).toBeUndefined();
    expect(drag(200, 202, 200, 202)).toBe(box);
    tool.down(aSample(300, 200), { page, device: 'pen' });
    tool.move([aSample(350, 350)]);
    tool.cancel();
    tool.select();
    expect(objects()).toEqual([box]);
    expect(host.sketches.filter(({ dismissed }) => !dismissed)).toEqual([]);
  });

  test('a drag past the edge stays on the page', async () => {
    const { drag, page } = await aShapeTool();
    const { x, y, w } = drag(100, 100, 900, -50);
    expect([x + w, y]).toEqual([expect.closeTo(page.width), 0]);
  });

  test('a run of restyles is one undo step, and a locked shape cannot be selected', async () => {
    const { drag, tool, document, objects } = await aShapeTool();
    drag(100, 100, 300, 200);
    for (const width of [3, 4, 5]) tool.restyle({ width });
    expect(objects()[0].payload.width).toBe(5);
    await document.undo();
    expect(objects()[0].payload.width).toBe(PLAIN_STYLE.width);
    document.edit({ put: [{ ...objects()[0], locked: true }] });
    tool.refresh();
    expect(tool.selected.get()).toBeUndefined();
    expect(drag(200, 100, 200, 100)).toBeUndefined();
  });
});

describe('handles', () => {
  test("a rectangle's corner resizes it, and its radius stops at half the shorter side", async () => {
    const { drag, dragHandle } = await aShapeTool();
    drag(100, 100, 300, 200);
    expect(dragHandle(0, 50, 120)).toMatchObject({ x: 50, y: 120, w: 250, h: 80 });
    expect(dragHandle(-1, 96, 120).payload.radius).toBe(20);
    expect(dragHandle(-1, 290, 120).payload.radius).toBe(40);
    expect(dragHandle(2, 200, 150, true)).toMatchObject({ x: 50, y: 120, w: 150, h: 150 });
  });

  test('a line bends, takes its bend along, and straightens again', async () => {
    const { drag, dragHandle } = await aShapeTool({ kind: 'arrow' });
    drag(100, 100, 300, 100);
    expect(dragHandle(2, 200, 50).payload).toMatchObject({ form: 'curve', heads: 'end' });
    expect(pointsOf(dragHandle(1, 200, 100))).toEqual([100, 100, 150, 75, 200, 100]);
    expect(pointsOf(dragHandle(2, 160, 102))).toEqual([100, 100, 200, 100]);
  });

  test('vertices, radii, axes and the depth of a star each move alone', async () => {
    const edited = async (kind, ...handle) => {
      const { drag, dragHandle } = await aShapeTool({ kind });
      drag(100, 100, 300, 300);
      return dragHandle(...handle);
    };
    expect(pointsOf(await edited('triangle', 0, 120, 50))).toEqual([120, 50, 300, 300, 100, 300]);
    expect(await edited('ellipse', 1, 350, 210)).toMatchObject({ x: 50, y: 100, w: 300, h: 200 });
    expect(pointsOf(await edited('axes', 1, 400, 280))).toEqual([100, 100, 100, 300, 400, 300]);
    expect(sidesOf(await edited('polygon', 0, 200, 50))).toEqual(Array(6).fill(150));
    expect((await edited('star', 1, 241, 143)).payload.depth).toBeCloseTo(0.7, 1);
  });
});

describe('snapping', () => {
  test("goes to the paper's grid, unless it is off", async () => {
    const { drag, page, settings, tool } = await aShapeTool({ kind: 'line', snaps: true }, { paper: 'grid' });
    const { columns, rows } = rulingOf(page);
    const ends = [columns[3], rows[3], columns[9], rows[7]];
    expect(pointsOf(drag(...ends.map((value) => value + 4)))).toEqual(ends.map(Math.round));
    tool.select();
    settings.snaps = false;
    expect(drag(...ends.map((value) => value + 4)).x).toBeCloseTo(columns[3] + 4);
  });

  test('goes to ends, centres, outlines and edges, with a guide, and never to handwriting', async () => {
    const { drag, settings, tool, document, page, host } = await aShapeTool({ kind: 'ellipse', snaps: true });
    drag(100, 100, 300, 300);
    document.edit({
      put: [
        aStroke(page.id, cornersFrom(400, 500, 410, 510)),
        aStroke(page.id, cornersFrom(50, 700, 250, 720)),
      ],
    });
    settings.kind = 'line';
    const endOf = async (x, y) => {
      tool.select();
      const [, end] = placedShape(drag(550, 30, x, y)).points;
      await document.undo();
      return end;
    };
    expect(await endOf(203, 196)).toEqual({ x: 200, y: 200 });
    expect(await endOf(253, 717)).toEqual({ x: 250, y: 720 });
    expect(distance(await endOf(274, 273), { x: 200, y: 200 })).toBeCloseTo(100, 0);
    expect(await endOf(304, 600)).toEqual({ x: 300, y: 600 });
    expect(host.sketches.at(-2).tail).toHaveLength(2);
    expect(await endOf(403, 503)).toEqual({ x: 403, y: 503 });
  });
});

describe('the shape object', () => {
  test('with no payload fields it is a rectangle that fills its frame', () => {
    expect(pointsOf(anObject('page', 'shape', {}, { x: 10, y: 20 }))).toEqual([
      10, 20, 110, 20, 110, 60, 10, 60,
    ]);
  });

  test.each([{ form: 'blob' }, { form: 'arc', points: [[0, 0]] }, { corners: 1e9 }, { fill: 'red' }])(
    'refuses %j',
    (payload) => {
      expect(() => anObject('page', 'shape', payload)).toThrow();
    },
  );

  test('is hit on its outline, and inside only when filled', () => {
    const [hollow, filled] = [null, '#60A5FA'].map((fill) =>
      anObject('page', 'shape', { form: 'ellipse', fill }),
    );
    expect([at(50, 0), at(50, 20), at(2, 2)].map((sweep) => touches(hollow, sweep))).toEqual([
      true,
      false,
      false,
    ]);
    expect(touches(filled, at(50, 20))).toBe(true);
    expect(drawingOf(filled, { paperColor: 'white' })).toMatchObject([
      { type: 'fill', opacity: 0.35 },
      { type: 'line' },
    ]);
  });

  test('an outline can be erased in part', () => {
    const [outline] = shapeKind.asStrokes(anObject('page', 'shape', {}));
    expect(outline).toMatchObject({ w: 100, h: 40 });
    expect(cutStroke(outline, at(50, 0, 5))).toHaveLength(2);
  });

  test('an arc is a part of a circle', () => {
    const arc = anObject('page', 'shape', { form: 'arc', points: cornersFrom(-60, 80, 0, -100, 60, 80) });
    for (const point of traceOf(placedShape(arc))) expect(Math.hypot(point.x, point.y)).toBeCloseTo(100, 0);
  });

  test('after any drags and transforms it stays within its bounds, and the file keeps it exactly', async () => {
    const spot = fc.tuple(fc.integer({ min: 0, max: 590 }), fc.integer({ min: 0, max: 800 }));
    const handleDrags = fc.array(fc.tuple(fc.nat(), spot, fc.boolean()), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...SHAPE_KINDS),
        spot,
        spot,
        handleDrags,
        fc.integer({ min: 0, max: 359 }),
        async (kind, from, to, drags, degrees) => {
          const { drag, dragHandle, tool, objects } = await aShapeTool({ kind, radius: 12 });
          fc.pre(drag(...from, ...to) !== undefined);
          for (const [index, [x, y], constrained] of drags) {
            const shape = tool.selected.get();
            if (shape) dragHandle(index % handlesOf(shape, 1).length, x, y, constrained);
          }
          const matrix = chain(rotation(degrees), scaling(-1.5, 0.5));
          const [before] = objects();
          const shape = transformObject(before, matrix);
          expect(
            distance(placedShape(shape).points[0], mapPoint(matrix, placedShape(before).points[0])),
          ).toBeLessThan(0.02);
          expect(traceOf(placedShape(shape)).every((point) => contains(boundsOf(shape), point))).toBe(true);
          for (const each of [before, shape])
            expect(objectFromJson(JSON.parse(JSON.stringify(objectToJson(each))))).toEqual(each);
        },
      ),
      { numRuns: 300 },
    );
  });
});
