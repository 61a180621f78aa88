import { aRig, PEN, withFakeFrames } from '@/engine/input/__tests__/rig';
import { positionsOf } from '@/engine/ink/points';

import { Ruler, shownAngle } from '../Ruler';

withFakeFrames();

/** The ruler lies level about (310, 400), with its upper edge at y = 362. */
async function withRuler() {
  const rig = await aRig({ penOptions: { guide: (start, page) => ruler.guide(start, page, 2) } });
  const ruler = new Ruler(rig.camera);
  rig.router.addMovable(ruler);
  return { ...rig, ruler };
}

test('dragging its body moves it, and neither writes nor pans', async () => {
  const rig = await withRuler();
  rig.stroke(0, 300, 400, 30, 100);
  expect(rig.ruler.pose.get()).toMatchObject({ x: 340, y: 500, angle: 0 });
  expect([rig.objects(), rig.pose().y]).toEqual([[], 0]);
});

test('it cannot be dragged out of reach', async () => {
  const rig = await withRuler();
  rig.stroke(0, 300, 400, -2000, 2000);
  expect(rig.ruler.pose.get()).toMatchObject({ x: 48, y: 800 });
});

test('two fingers turn it, and it settles on 45 degrees', async () => {
  const rig = await withRuler();
  rig.down(0, 210, 400);
  rig.down(1, 410, 400);
  rig.slide([0, 0, 96], [1, 0, -96]);
  expect(shownAngle(rig.ruler.pose.get().angle)).toBe(45);
  expect(rig.pose().zoom).toBe(1);
});

test('one pointer turns it by an end', async () => {
  const rig = await withRuler();
  rig.stroke(PEN, 590, 400, 0, 280 * Math.tan(Math.PI / 6));
  expect(rig.ruler.pose.get()).toMatchObject({ x: 310, y: 400, angle: 30 });
  expect(shownAngle(30)).toBe(150);
});

test.each([350, 370])('a crooked stroke begun at y = %d follows the edge', async (y) => {
  const rig = await withRuler();
  rig.stroke(PEN, 100, y, 200, -60);
  const [{ y: top, w, h }] = rig.objects();
  expect([top, w, h].map(Math.round)).toEqual([361, 200, 0]);
});

test('a turned ruler guides at its angle at any zoom', async () => {
  const rig = await withRuler();
  rig.camera.zoomBy(2);
  rig.ruler.turnBy(45);
  rig.stroke(PEN, 280, 430, 150, 20);
  const points = positionsOf(rig.objects()[0].payload.points);
  for (const { x, y } of points) expect(x - y).toBeCloseTo(points[0].x - points[0].y, 1);
});

test('a stroke away from it is free', async () => {
  const rig = await withRuler();
  rig.stroke(PEN, 100, 200, 200, 60);
  expect(rig.objects()[0].h).toBeGreaterThan(55);
});

test('one finger may hold it while another draws along it', async () => {
  const rig = await withRuler();
  rig.down(0, 200, 400);
  rig.stroke(1, 250, 350, 200, 0);
  expect(rig.objects()).toHaveLength(1);
  expect(rig.ruler.pose.get()).toMatchObject({ x: 310, y: 400, angle: 0 });
});
