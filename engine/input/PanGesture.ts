import { ZOOM_RANGE } from '@/constants/limits';

import { clamp, distance, midpoint, type Point } from '../geometry/point';
import type { Sample } from '../tools/tool';
import type { Camera, Pose } from '../view/Camera';
import type { Glide } from './Glide';
import type { Contact } from './pointer';

/** How far a pointer may slip in a tap, and how far two may close or part. */
const TAP_SLOP = 10;
const TAP_MS = 350;
/** How much the distance between two fingers must change, as a share, before they zoom. */
const PINCH_SLOP = 0.12;

interface Span {
  readonly center: Point;
  readonly size: number;
}

/** One or more pointers that pan and pinch, from the first going down until the last lifts. */
export class PanGesture {
  /** How far the drag has gone on past the end of the last page. */
  pull = 0;
  isPinch = false;
  /** The fingers' distance at a zoom of 1, and the point of the layout between them. */
  private grip?: { size: number; center: Point };
  /** The view has followed each as far as `at`. */
  private readonly pointers = new Map<number, { start: Point; at: Point; latest: Point }>();
  private readonly startPose: Pose;
  private mostPointers = 0;
  private moved = false;
  private frozen = false;
  private cancelled = false;

  constructor(
    private readonly camera: Camera,
    private readonly glide: Glide,
    readonly first: Contact,
    private readonly stoppedGlide = false,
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
    this.grip = undefined;
    this.pointers.set(id, { start, at, latest: at });
    this.moved ||= distance(start, at) > TAP_SLOP;
    this.mostPointers = Math.max(this.mostPointers, this.pointers.size);
  }

  move(id: number, sample: Sample): void {
    const pointer = this.pointers.get(id);
    if (!pointer || this.frozen) return;
    pointer.latest = sample;
    this.moved ||= distance(pointer.start, sample) > TAP_SLOP || this.spread() > TAP_SLOP;
    if (!this.moved) return;
    const before = this.span();
    pointer.at = sample;
    const after = this.span();
    const dx = after.center.x - before.center.x;
    const dy = after.center.y - before.center.y;
    if (this.followPinch(before, after)) return;

    const pulling = this.camera.isAtEnd && (this.pull > 0 || dy < 0);
    this.pull = pulling ? Math.max(0, this.pull - dy) : 0;
    this.camera.panBy(dx, this.pull > 0 ? 0 : dy);
    this.glide.track(dx, dy, sample.time);
  }

  lift(id: number, at: Point): void {
    this.moved ||= distance(this.pointers.get(id)?.start ?? at, at) > TAP_SLOP;
    this.pointers.delete(id);
    this.grip = undefined;
  }

  cancel(id: number): void {
    if (this.pointers.delete(id)) this.cancelled = true;
  }

  /** Stops following the pointers, which have turned out to be a palm. */
  freeze(): void {
    this.frozen = true;
    this.pull = 0;
    this.glide.stop();
  }

  /** How many fingers tapped, or 0 if this was no tap. */
  tapCount(time: number): number {
    const isTap = !this.moved && !this.frozen && !this.cancelled && time - this.first.sample.time <= TAP_MS;
    // One finger that only caught the gliding pages is not aimed at what is on them.
    return isTap && !(this.stoppedGlide && this.mostPointers === 1) ? this.mostPointers : 0;
  }

  /** Puts the view back, for a pan that turned out to be a palm. */
  revert(): void {
    if (!this.moved) return;
    this.glide.stop();
    this.camera.moveTo(this.startPose);
  }

  private spread(): number {
    const [first, second = first] = this.pointers.values();
    return Math.abs(distance(first.latest, second.latest) - distance(first.start, second.start));
  }

  /** Says whether the fingers are pinching, and if so keeps what they hold between them. */
  private followPinch(before: Span, after: Span): boolean {
    const { camera } = this;
    if (!before.size || !after.size) {
      this.grip = undefined;
      return false;
    }
    const { x, y, zoom } = camera.pose.get();
    this.grip ??= {
      size: before.size / zoom,
      center: { x: (before.center.x - x) / zoom, y: (before.center.y - y) / zoom },
    };
    const wanted = after.size / this.grip.size;
    // Fingers that pan together never keep their distance exactly, and each new zoom costs a repaint.
    this.isPinch ||= Math.abs(Math.log(wanted / zoom)) > PINCH_SLOP;
    if (!this.isPinch) return false;
    const next = clamp(wanted, ZOOM_RANGE.min, ZOOM_RANGE.max);
    camera.moveTo({
      x: after.center.x - this.grip.center.x * next,
      y: after.center.y - this.grip.center.y * next,
      zoom: next,
    });
    this.pull = 0;
    return true;
  }

  private span(): Span {
    const [first, second = first] = [...this.pointers.values()].map(({ at }) => at);
    return { center: midpoint(first, second), size: distance(first, second) };
  }
}
