import { aPage } from '@/testing/documents';

import { Camera } from '../Camera';
import { PageLayout } from '../PageLayout';
import { BASELINE_SHARE, ZoomWindow } from '../ZoomWindow';

function opened(paper = 'lined') {
  const layout = new PageLayout([aPage({ paper }, 'a0'), aPage({ paper }, 'a1')]);
  const [strip, main] = [150, 500].map((height) => {
    const camera = new Camera();
    camera.viewport = { width: 360, height, density: 3, top: 150, bottom: 150 };
    camera.setLayout(layout);
    camera.restore();
    return camera;
  });
  const window = new ZoomWindow(strip, main);
  window.fit();
  const at = () => {
    const { slot, rect } = window.place;
    const line = rect.minY + (rect.maxY - rect.minY) * BASELINE_SHARE;
    return { page: slot.index, left: Math.floor(rect.minX), line: Math.round(line) };
  };
  return { window, main, at, writeToItsEnd: () => window.advancePast(window.place.rect.maxX - 5) };
}

test('it opens at the margin of the first ruling, about three times as large', () => {
  const { window, at } = opened();
  expect(at()).toEqual({ page: 0, left: 53, line: 66 });
  expect(window.strip.zoom).toBeCloseTo(3.1, 1);
});

test('ink in the middle leaves it still, and ink near its end moves it on with that ink in sight', () => {
  const { window, at } = opened();
  window.advancePast(110);
  expect(at().left).toBe(53);
  window.advancePast(160);
  expect(at()).toEqual({ page: 0, left: 136, line: 66 });
});

test('it reaches the edge of the page before it wraps to the next ruling', () => {
  const { window, at, writeToItsEnd } = opened();
  let farthest;
  for (let moves = 0; moves < 10 && at().line === 66; moves++) {
    farthest = window.place.rect.maxX;
    writeToItsEnd();
  }
  expect(farthest).toBeGreaterThan(583);
  expect(at()).toEqual({ page: 0, left: 53, line: 88 });
});

test.each(['lined', 'blank', 'grid', 'cornell'])(
  'on %s paper it goes on to the next page, and stops on the last',
  (paper) => {
    const { window, at } = opened(paper);
    const visited = Array.from({ length: 90 }, () => (window.nextLine(), at()));
    expect(visited[1].line - visited[0].line).toBe(22);
    expect(visited.find(({ page }) => page === 1).line).toBeLessThan(70);
    expect(visited.at(-1)).toEqual(visited.at(-2));
    expect(visited.at(-1).line).toBeGreaterThan(790);
  },
);

test('its frame is dragged from ruling to ruling', () => {
  const { window, main, at } = opened();
  const from = { x: window.frame.minX + 5, y: window.frame.minY + 5 };
  expect(window.grab({ x: 300, y: 400 })).toBeUndefined();
  window.grab(from)([from], [{ x: from.x + 100 * main.zoom, y: from.y + 50 * main.zoom }]);
  expect(at()).toEqual({ page: 0, left: 153, line: 110 });
});

test('it keeps its place when the device is turned', () => {
  const { window, at } = opened();
  window.nextLine();
  window.step(1);
  const before = at();
  window.strip.setViewport({ width: 740, height: 96, density: 3, top: 96, bottom: 96 });
  window.fit();
  expect(at()).toEqual(before);
});

test('a wide strip does not wrap while the line still has room', () => {
  const { window, at } = opened();
  window.magnify(0.25);
  window.step(1);
  window.advancePast(500);
  expect(at().line).toBe(66);
  window.advancePast(570);
  expect(at().line).toBe(88);
});

test('magnifying keeps the line and the place along it', () => {
  const { window, at } = opened();
  window.magnify(1.25);
  expect(at()).toEqual({ page: 0, left: 53, line: 66 });
});
