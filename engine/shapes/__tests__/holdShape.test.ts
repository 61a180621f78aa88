import { BALLPOINT } from '@/engine/ink/inkStyle';
import { HOLD_MS, PenTool } from '@/engine/tools/PenTool';
import { aDocument, aSample, aToolHost } from '@/testing/documents';
import { around, boxCorners, cornersFrom, sketched } from '@/testing/sketching';

import { holdShape } from '../holdShape';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function drawn(corners, { pen = {}, holdMs = HOLD_MS, dragBy = [0, 0] } = {}) {
  const { document, page, objects } = await aDocument();
  const host = { ...aToolHost(document), tick: jest.fn() };
  const tool = new PenTool(host, {
    pen: { ...BALLPOINT, sensitivity: 0.7, stabiliser: 0, ...pen },
    onHold: holdShape,
    holdToStraighten: true,
  });
  const [first, ...rest] = sketched(corners).map(({ x, y }, at) => aSample(x, y, { time: at * 8 }));
  const last = rest.at(-1);
  tool.down(first, { page, device: 'pen' });
  tool.move(rest);
  jest.advanceTimersByTime(holdMs);
  tool.up({ ...last, x: last.x + dragBy[0], y: last.y + dragBy[1] });
  return { document, objects, host, object: objects()[0] };
}

const BOX = boxCorners(100, 100, 160, 90);

describe('draw and hold', () => {
  test("makes a shape in the pen's style, and one undo gives the stroke back", async () => {
    const pen = { color: '#DC2626', width: 3, dash: 'dashed', opacity: 0.6, style: 'brush' };
    const { document, objects, host } = await drawn(BOX, { pen });
    expect(objects()).toMatchObject([
      {
        kind: 'shape',
        payload: { form: 'rectangle', color: '#DC2626', width: 3, dash: 'dashed', opacity: 0.6 },
      },
    ]);
    expect(host.tick).toHaveBeenCalledTimes(1);
    await document.undo();
    expect(objects()).toMatchObject([{ kind: 'stroke', payload: pen }]);
    await document.redo();
    expect(objects()).toMatchObject([{ kind: 'shape' }]);
  });

  test('leaves ink alone without a hold, and a letter even with one', async () => {
    expect((await drawn(BOX, { holdMs: HOLD_MS - 100 })).object.kind).toBe('stroke');
    expect((await drawn(around(36, 10, () => 9))).object.kind).toBe('stroke');
  });

  test('a slip as the pen lifts changes nothing, and dragging on resizes and turns', async () => {
    const { object: still } = await drawn(BOX);
    expect((await drawn(BOX, { dragBy: [3, 3] })).object.payload).toEqual(still.payload);

    const { object: doubled } = await drawn(BOX, { dragBy: [-80, -45] });
    expect(doubled.w / still.w).toBeCloseTo(2, 1);
    expect(doubled.payload.width).toBe(still.payload.width);

    const { object: upright } = await drawn(cornersFrom(100, 100, 300, 100), { dragBy: [-192, 100] });
    expect(upright.w).toBeCloseTo(0);
    expect(Math.abs(upright.h - 100)).toBeLessThan(5);
  });

  test('a highlighter only straightens, unless its stroke is closed', async () => {
    const pen = { isHighlighter: true, width: 12, opacity: 0.5 };
    expect((await drawn(around(30, 5), { pen })).object.kind).toBe('stroke');
    expect((await drawn(around(72, 5), { pen })).object).toMatchObject({
      kind: 'shape',
      payload: { form: 'ellipse', ...pen },
    });
  });
});
