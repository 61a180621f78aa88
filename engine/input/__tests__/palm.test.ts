import { aSample } from '@/testing/documents';

import { TouchRelay } from '../TouchRelay';
import { aRig, PEN, withFakeFrames } from './rig';

withFakeFrames();

test('a palm that lands while the pen writes makes no ink, and the page stays still', async () => {
  const rig = await aRig();
  const pose = rig.pose();
  rig.down(PEN, 100, 100);
  rig.down(0, 400, 500);
  rig.slide([PEN, 40, 0], [0, 0, -80]);
  rig.up(PEN);
  rig.wait(900);
  rig.slide([0, 0, -80]);
  rig.up(0);
  expect(rig.objects()).toHaveLength(1);
  expect(rig.objects()[0].y).toBeCloseTo(100, 0);
  expect(rig.pose()).toEqual(pose);
});

test.each([true, false])(
  'a palm 300 ms after the pen lifts does nothing (fingers write: %s)',
  async (writes) => {
    const rig = await aRig();
    rig.router.fingerWrites.set(writes);
    const pose = rig.pose();
    rig.stroke(PEN, 100, 100, 40, 0);
    rig.wait(300);
    rig.tap(0, 1);
    rig.stroke(0, 400, 500, 0, -80);
    expect([rig.objects().length, rig.taps, rig.pose()]).toEqual([1, [], pose]);
  },
);

test('after half a second, a finger pans again but does not write', async () => {
  const rig = await aRig();
  rig.router.fingerWrites.set(false);
  rig.stroke(PEN, 100, 100, 40, 0);
  rig.wait(500);
  rig.stroke(0, 400, 500, 0, -80);
  expect([rig.objects().length, rig.pose().y]).toEqual([1, -80]);
});

test('touches do nothing while the pen hovers, however still, and work once it has left', async () => {
  const rig = await aRig();
  rig.hover(100, 100);
  rig.wait(1200);
  rig.stroke(0, 400, 500, 60, 0);
  expect(rig.objects()).toEqual([]);
  rig.router.hover();
  rig.stroke(0, 400, 500, 60, 0);
  expect(rig.objects()).toHaveLength(1);
});

test('a pen that never says it has left does not lock fingers out', async () => {
  const rig = await aRig();
  rig.hover(100, 100);
  rig.wait(2000);
  rig.stroke(0, 400, 500, 60, 0);
  expect(rig.objects()).toHaveLength(1);
});

test('a pan stops when the pen comes to hover', async () => {
  const rig = await aRig();
  rig.router.fingerWrites.set(false);
  rig.down(0, 400, 500);
  rig.slide([0, 0, -50]);
  rig.hover(100, 100);
  rig.slide([0, 0, -50]);
  rig.up(0);
  jest.runAllTimers();
  expect(rig.pose().y).toBe(-50);
});

describe.each([
  ['is still down', () => {}],
  ['has just lifted', (rig) => rig.up(0)],
  ['was cancelled by the system', (rig) => rig.router.cancel(0)],
])('when the pen lands and the palm %s', (_, end) => {
  test('its mark is rolled back, leaving no undo step', async () => {
    const rig = await aRig();
    rig.down(0, 400, 500);
    rig.slide([0, 20, 10]);
    end(rig);
    rig.wait(150);
    rig.stroke(PEN, 100, 100, 40, 0);
    expect(rig.objects().map(({ y }) => Math.round(y))).toEqual([100]);
    await rig.document.undo();
    expect(rig.document.history.canUndo.get()).toBe(false);
  });

  test('its pan is rolled back', async () => {
    const rig = await aRig();
    rig.router.fingerWrites.set(false);
    rig.stroke(1, 400, 500, 0, -100);
    rig.wait(600);
    rig.down(0, 400, 500);
    rig.slide([0, 0, -60]);
    end(rig);
    rig.wait(150);
    rig.stroke(PEN, 100, 100, 40, 0);
    jest.runAllTimers();
    expect(rig.pose().y).toBe(-100);
  });
});

test('what a finger wrote on purpose stays when the pen follows', async () => {
  const rig = await aRig();
  rig.stroke(0, 400, 500, 10, 0);
  rig.wait(600);
  rig.stroke(0, 200, 300, 150, 0);
  rig.stroke(PEN, 100, 100, 40, 0);
  expect(rig.objects()).toHaveLength(3);
});

test('a palm does not pinch with a pen that scrolls in Read mode', async () => {
  const rig = await aRig();
  rig.router.tool.set(undefined);
  rig.down(PEN, 100, 400);
  rig.wait(800);
  rig.down(0, 400, 500);
  rig.slide([PEN, 0, -100], [0, 100, 100]);
  expect(rig.pose()).toMatchObject({ y: -100, zoom: 1 });
});

test('a pen in one view guards the view beside it', async () => {
  const strip = await aRig();
  const main = await aRig({ palmGuard: strip.router.palmGuard });
  main.down(0, 400, 500);
  strip.down(PEN, 100, 100);
  main.up(0);
  main.stroke(1, 400, 500, 60, 0);
  expect(main.objects()).toEqual([]);
});

describe('on a phone', () => {
  const contactsFrom = (reports) => {
    const contacts = [];
    const { report } = new TouchRelay({
      down: ({ device, intent }) => contacts.push(`${device} ${intent}`),
      up() {},
      hover() {},
    });
    for (const [phase, id, tool, x = 0, time = 0] of reports)
      report({ phase, id, tool, sample: aSample(x, 0, { time }) });
    return contacts;
  };

  test('a palm that is reported as the stylus it joined is a touch', () => {
    const reports = [
      ['down', 0, 'pen'],
      ['down', 1, 'pen'],
      ['up', 1, 'pen'],
      ['up', 0, 'pen'],
      ['down', 0, 'pen'],
    ];
    expect(contactsFrom(reports)).toEqual(['pen write', 'touch write', 'pen write']);
  });

  test.each([
    ['pen', 20, 200],
    ['touch', 150, 200],
    ['touch', 20, 900],
  ])('a "finger" is a %s when it lands %d px from the pen, %d ms after it was there', (device, x, time) => {
    const landing = ['down', 1, 'touch', x, time];
    const lifted = [['down', 0, 'pen'], ['up', 0, 'pen'], landing];
    const hovered = [['down', 0, 'touch', 300], ['hover', -1, 'pen'], landing];
    expect([lifted, hovered].map((reports) => contactsFrom(reports)[1])).toEqual(
      Array(2).fill(`${device} write`),
    );
  });

  test('an unknown pointer is the eraser end only once a stylus has been seen', () => {
    const reports = [
      ['down', 0, 'other'],
      ['up', 0, 'other'],
      ['down', 0, 'pen'],
      ['up', 0, 'pen'],
      ['down', 0, 'other'],
    ];
    expect(contactsFrom(reports)).toEqual(['touch write', 'pen write', 'pen erase']);
  });
});
