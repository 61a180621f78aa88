import fc from 'fast-check';

import { aRig, PEN, withFakeFrames } from './rig';

withFakeFrames();

test('two and three fingers tap without leaving ink', async () => {
  const rig = await aRig();
  rig.tap(0, 1);
  rig.tap(0, 1, 2);
  expect([rig.taps, rig.objects()]).toEqual([[2, 3], []]);
});

test.each([
  ['pan', [0, 0, -14], [1, 0, -14]],
  ['pinch', [0, -7, 0], [1, 7, 0]],
])('a brief two-finger %s after drawing undoes nothing and leaves no ink', async (_, ...moves) => {
  const rig = await aRig();
  rig.stroke(0, 100, 100, 80, 0);
  rig.down(0, 200, 400);
  rig.down(1, 300, 400);
  rig.slide(...moves);
  rig.up(0, 1);
  expect([rig.taps, rig.objects().length]).toEqual([[], 1]);
});

test('two fingers that rest, or that the system cancels, are no tap', async () => {
  const rig = await aRig();
  for (const end of [() => rig.wait(600), () => rig.router.cancel(0)]) {
    rig.down(0, 200, 400);
    rig.down(1, 300, 400);
    end();
    rig.up(0, 1);
  }
  expect(rig.taps).toEqual([]);
});

test('a late second finger leaves a stroke alone, even one that has come back to its start', async () => {
  const rig = await aRig();
  rig.down(0, 100, 100);
  rig.slide([0, 60, 60]);
  rig.wait(300);
  rig.slide([0, -60, -55]);
  rig.down(1, 400, 500);
  rig.up(0, 1);
  expect(rig.objects()).toHaveLength(1);
});

test('a pinch zooms about the point between the fingers, and does not glide', async () => {
  const rig = await aRig();
  const [slot] = rig.camera.layout.slots;
  const before = rig.camera.toPage(slot, { x: 300, y: 400 });
  rig.down(0, 250, 400);
  rig.down(1, 350, 400);
  rig.slide([0, -50, 0], [1, 50, 0]);
  rig.up(0, 1);
  jest.runAllTimers();
  const after = rig.camera.toPage(slot, { x: 300, y: 400 });
  expect(rig.pose().zoom).toBeCloseTo(2);
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(2);
});

test('a stylus tap makes a dot and is no tap on a link', async () => {
  const rig = await aRig();
  rig.down(PEN, 100, 100);
  rig.up(PEN);
  expect([rig.taps, rig.objects().length]).toEqual([[], 1]);
});

describe('in Read mode', () => {
  const reading = async () => {
    const rig = await aRig();
    rig.router.tool.set(undefined);
    return rig;
  };

  test.each([0, PEN])('pointer %d scrolls and taps, and writes nothing', async (id) => {
    const rig = await reading();
    rig.down(id, 100, 100);
    rig.up(id);
    rig.stroke(id, 300, 500, 0, -200);
    expect([rig.taps, rig.objects(), rig.pose().y]).toEqual([[1], [], -200]);
  });

  test('a flick glides on and comes to rest', async () => {
    const rig = await reading();
    rig.stroke(0, 300, 500, 0, -160);
    jest.runAllTimers();
    expect(rig.pose().y).toBeLessThan(-700);
    expect(rig.pose().y).toBeGreaterThan(-900);
  });

  test('a drag that paused before lifting does not glide', async () => {
    const rig = await reading();
    rig.down(0, 300, 500);
    rig.slide([0, 0, -160]);
    rig.wait(200);
    rig.up(0);
    jest.runAllTimers();
    expect(rig.pose().y).toBe(-160);
  });

  test('a finger catches a glide without tapping what is under it', async () => {
    const rig = await reading();
    rig.stroke(0, 300, 500, 0, -160);
    jest.advanceTimersByTime(100);
    rig.tap(0);
    const caught = rig.pose();
    jest.runAllTimers();
    expect([rig.taps, rig.pose()]).toEqual([[], caught]);
  });

  test.each([
    [-200, 0, 1],
    [-60, 0, 0],
    [-200, 150, 0],
  ])('pulling %d px past the end and %d back adds %d pages', async (pull, back, added) => {
    const rig = await reading();
    const onPulled = jest.fn();
    rig.router.pulledPastEnd.subscribe(onPulled);
    rig.router.scroll(0, 1e6);
    rig.down(0, 300, 500);
    rig.slide([0, 0, pull]);
    rig.slide([0, 0, back]);
    rig.up(0);
    expect([onPulled.mock.calls.length, rig.router.pull.get()]).toEqual([added, 0]);
  });
});

test('after any mix of pointers has lifted, each down has had one end and a finger writes', async () => {
  const step = fc.tuple(
    fc.constantFrom(0, 1, 2, PEN),
    fc.constantFrom('up', 'cancel', 'slide', 'hover'),
    fc.nat(400),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30 }), async (steps) => {
      const rig = await aRig();
      const calls = [];
      const note = (call) => () => void calls.push(call);
      rig.router.tool.set({ down: note('d'), move() {}, up: note('u'), cancel: note('c') });
      const down = new Set();
      for (const [id, action, amount] of steps) {
        rig.wait(amount);
        if (!down.has(id) && action === 'hover') rig.hover(amount, amount);
        else if (!down.has(id) && down.add(id)) rig.down(id, 100 + 50 * id, 100 + amount);
        else if (action === 'up' && down.delete(id)) rig.up(id);
        else if (action === 'cancel' && down.delete(id)) rig.router.cancel(id);
        else rig.slide([id, amount / 4, -amount / 4]);
      }
      rig.up(...down);
      rig.wait(2000);
      rig.camera.restore();
      rig.stroke(3, 300, 300, 80, 0);
      expect(calls.join('')).toMatch(/^(d[uc])*du$/);
    }),
  );
});
