import { EDGE_SCROLL } from '@/constants/lasso';

import { clamp, type Point } from '../geometry/point';
import type { Id } from '../model/ids';
import type { Camera } from '../view/Camera';

const LONGEST_FRAME_MS = 50;

/** Pixels a millisecond that the pages move. A drag that began by an edge must first come nearer to it. */
function speedAt(at: number, start: number, size: number): number {
  const depth = (gap: number, startGap: number): number =>
    clamp((Math.min(EDGE_SCROLL.zone, startGap) - gap) / EDGE_SCROLL.zone, 0, 1);
  return (depth(at, start) - depth(size - at, size - start)) * EDGE_SCROLL.speed;
}

/** Scrolls while a drag stays by an edge of the view, so that it can reach other pages. */
export class EdgeScroll {
  private start?: Point;
  private frame?: number;

  constructor(private readonly camera: Camera) {}

  /** `onScrolled` gets the point of the page that has come under the pointer. */
  follow(pageId: Id, point: Point, onScrolled: (point: Point) => void): void {
    const { camera } = this;
    const slot = camera.layout.slotOf(pageId);
    if (!slot) return;
    const onScreen = camera.toScreen(slot, point);
    const start = (this.start ??= onScreen);
    const vx = speedAt(onScreen.x, start.x, camera.viewport.width);
    const vy = speedAt(onScreen.y, start.y, camera.viewport.height);
    this.pause();
    if (!vx && !vy) return;
    let previous = performance.now();
    const step = (): void => {
      const elapsed = Math.min(performance.now() - previous, LONGEST_FRAME_MS);
      previous = performance.now();
      camera.panBy(vx * elapsed, vy * elapsed);
      this.frame = requestAnimationFrame(step);
      onScrolled(camera.toPage(slot, onScreen));
    };
    this.frame = requestAnimationFrame(step);
  }

  stop(): void {
    this.pause();
    this.start = undefined;
  }

  private pause(): void {
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
    this.frame = undefined;
  }
}
