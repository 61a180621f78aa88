import { distance, midpoint, type Point } from '../geometry/point';
import type { Sample } from '../tools/tool';
import type { Camera, Pose } from '../view/Camera';
import type { Glide } from './Glide';

const TAP_SLOP = 10;
const TAP_MS = 350;

/** One or more pointers that pan and pinch, from the first going down until the last lifts. */
export class PanGesture {
  /** How far the drag has gone on past the end of the last page. */
  pull = 0;
  private readonly pointers = new Map<number, { start: Point; at: Point }>();
  private readonly startPose: Pose;
  private mostPointers = 0;
  private moved = false;

  constructor(
    private readonly camera: Camera,
    private readonly glide: Glide,
    private readonly startTime: number,
  ) {
    this.startPose = camera.pose.get();
  }

  get isOver(): boolean {
    return this.pointers.size === 0;
  }

  has(id: number): boolean {
    return this.pointers.has(id);
  }

  add(id: number, at: Point, start: Point = at): void {
    this.pointers.set(id, { start, at });
    this.moved ||= distance(start, at) > TAP_SLOP;
    this.mostPointers = Math.max(this.mostPointers, this.pointers.size);
  }

  move(id: number, sample: Sample): void {
    const pointer = this.pointers.get(id);
    if (!pointer) return;
    this.moved ||= distance(pointer.start, sample) > TAP_SLOP;
    if (!this.moved) return;
    const before = this.span();
    pointer.at = sample;
    const after = this.span();
    const dx = after.center.x - before.center.x;
    const dy = after.center.y - before.center.y;
    if (before.size && after.size) this.camera.zoomBy(after.size / before.size, before.center);

    const pulling = this.camera.isAtEnd && (this.pull > 0 || dy < 0);
    this.pull = pulling && !this.isPinch ? Math.max(0, this.pull - dy) : 0;
    this.camera.panBy(dx, this.pull > 0 ? 0 : dy);
    this.glide.track(dx, dy, sample.time);
  }

  remove(id: number): void {
    this.pointers.delete(id);
  }

  /** How many fingers tapped, or 0 if this was no tap. */
  tapCount(time: number): number {
    return !this.moved && time - this.startTime <= TAP_MS ? this.mostPointers : 0;
  }

  get isPinch(): boolean {
    return Math.abs(Math.log(this.camera.zoom / this.startPose.zoom)) > 0.15;
  }

  /** Puts the view back, for a pan that turned out to be a palm. */
  revert(): void {
    this.camera.moveTo(this.startPose);
  }

  private span(): { center: Point; size: number } {
    const [first, second = first] = [...this.pointers.values()].map(({ at }) => at);
    return { center: midpoint(first, second), size: distance(first, second) };
  }
}
