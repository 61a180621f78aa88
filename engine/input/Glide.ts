import type { Sample } from '../tools/tool';
import type { Camera } from '../view/Camera';

const VELOCITY_WINDOW_MS = 100;
const DECAY_MS = 325;
/** Pixels a millisecond. */
const RESTING_SPEED = 0.03;

type Moment = Pick<Sample, 'x' | 'y' | 'time'>;

/** Carries a pan on after the fingers lift. */
export class Glide {
  private recent: Moment[] = [];
  private frame?: number;

  constructor(private readonly camera: Camera) {}

  /** Notes a step of the pan. */
  track(dx: number, dy: number, time: number): void {
    const last = this.recent.at(-1) ?? { x: 0, y: 0 };
    this.recent = this.recent.filter((moment) => time - moment.time <= VELOCITY_WINDOW_MS);
    this.recent.push({ x: last.x + dx, y: last.y + dy, time });
  }

  release(time: number): void {
    const recent = this.recent.filter((moment) => time - moment.time <= VELOCITY_WINDOW_MS);
    this.stop();
    const [first, last] = [recent[0], recent.at(-1)];
    if (!last || last.time === first.time) return;
    let vx = (last.x - first.x) / (last.time - first.time);
    let vy = (last.y - first.y) / (last.time - first.time);
    let previous: number | undefined;
    const step = (now: number): void => {
      const decay = Math.exp(-(now - (previous ?? now)) / DECAY_MS);
      previous = now;
      const before = this.camera.pose.get();
      this.camera.panBy(vx * DECAY_MS * (1 - decay), vy * DECAY_MS * (1 - decay));
      const after = this.camera.pose.get();
      // A direction that has met the edge of the pages is spent.
      vx *= decay < 1 && after.x === before.x ? 0 : decay;
      vy *= decay < 1 && after.y === before.y ? 0 : decay;
      this.frame = Math.hypot(vx, vy) > RESTING_SPEED ? requestAnimationFrame(step) : undefined;
    };
    this.frame = requestAnimationFrame(step);
  }

  /** Says whether the pages were gliding. */
  stop(): boolean {
    const wasGliding = this.frame !== undefined;
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
    this.frame = undefined;
    this.recent = [];
    return wasGliding;
  }
}
