import { BALLPOINT } from '@/engine/ink/inkStyle';
import { PenTool } from '@/engine/tools/PenTool';
import { Camera } from '@/engine/view/Camera';
import { PageLayout } from '@/engine/view/PageLayout';
import { aDocument, aSample, aToolHost } from '@/testing/documents';

import { PointerRouter } from '../PointerRouter';

export const PEN = 9;

/** A router with a real pen over three pages at 100%, and a clock that only `wait` and moves advance. */
export async function aRig({ palmGuard, penOptions } = {}) {
  const { document, pages, objects } = await aDocument(3);
  const camera = new Camera();
  camera.viewport = { width: 620, height: 800, density: 1, top: 0, bottom: 0 };
  camera.setLayout(new PageLayout(pages));
  const router = new PointerRouter(camera, document, () => true, palmGuard);
  router.tool.set(
    new PenTool(aToolHost(document), {
      pen: { ...BALLPOINT, sensitivity: 0.5, stabiliser: 0 },
      ...penOptions,
    }),
  );

  const taps = [];
  router.fingersTapped.subscribe((count) => taps.push(count));
  router.tapped.subscribe(() => taps.push(1));
  let time = 10_000;
  const places = new Map();
  const sampleOf = (id) => aSample(...places.get(id), { time });
  const contactOf = (id, rest) => ({
    id,
    device: id === PEN ? 'pen' : 'touch',
    intent: 'write',
    sample: sampleOf(id),
    ...rest,
  });
  const rig = {
    router,
    camera,
    document,
    pages,
    objects,
    taps,
    pose: () => camera.pose.get(),
    wait: (ms) => void (time += ms),
    down(id, x, y, rest) {
      places.set(id, [x, y]);
      router.down(contactOf(id, rest));
    },
    hover(x, y) {
      places.set(PEN, [x, y]);
      router.hover(contactOf(PEN));
    },
    /** Moves pointers together, each by `[id, dx, dy]`, in 80 ms. */
    slide(...moves) {
      for (let step = 0; step < 10; step++) {
        time += 8;
        for (const [id, dx, dy] of moves) {
          const [x, y] = places.get(id);
          places.set(id, [x + dx / 10, y + dy / 10]);
          router.move(id, [sampleOf(id)]);
        }
      }
    },
    up: (...ids) => ids.forEach((id) => router.up(id, sampleOf(id))),
    stroke(id, x, y, dx, dy) {
      rig.down(id, x, y);
      rig.slide([id, dx, dy]);
      rig.up(id);
    },
    tap(...ids) {
      for (const id of ids) rig.down(id, 200 + 60 * id, 400);
      time += 80;
      rig.up(...ids);
    },
  };
  return rig;
}

/** Frames that fake timers drive. */
export function withFakeFrames() {
  beforeEach(() => {
    jest.useFakeTimers();
    globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), 16);
    globalThis.cancelAnimationFrame = (frame) => clearTimeout(frame);
  });
  afterEach(() => jest.useRealTimers());
}
