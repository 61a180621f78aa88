import { Watched } from '../events';
import { directionOf, pointToward, snapAngle } from '../geometry/angle';
import { mapPoint, rotation } from '../geometry/matrix';
import { clamp, midpoint, type Point } from '../geometry/point';
import type { Follow, Movable } from '../input/Drag';
import type { Page } from '../model/page';
import type { Camera } from '../view/Camera';

/** In screen pixels. Within `knob` of either end, one pointer turns the ruler. */
export const RULER = { thickness: 76, knob: 48, longest: 720, margin: 12 } as const;
/** A stroke that begins this near an edge, on the ruler or off it, follows that edge. */
const EDGE_REACH = { inside: 14, outside: 28 };
const SNAP = { step: 45, tolerance: 2 };

/** Where the ruler lies in the view. It stays there while the pages move under it. */
interface RulerPose extends Point {
  /** Whole degrees clockwise. */
  readonly angle: number;
  readonly length: number;
}

/** The angle as a protractor reads it: anticlockwise from level, from 0 to 179. */
export const shownAngle = (angle: number): number => ((-angle % 180) + 180) % 180;

const middleOf = ([first, second = first]: readonly Point[]): Point => midpoint(first, second);

export class Ruler implements Movable {
  readonly pose = new Watched<RulerPose>({ x: 0, y: 0, angle: 0, length: 0 });

  /** Lays the ruler level across the middle of the view. */
  constructor(private readonly camera: Camera) {
    const { width, height, top, bottom } = camera.viewport;
    this.place({ x: width / 2, y: (top + height - bottom) / 2 }, 0);
  }

  /** Keeps its middle in the view and clear of the tools, where it can always be reached. */
  place(center: Point, angle: number): void {
    const { width, height, top, bottom } = this.camera.viewport;
    const next = {
      x: clamp(center.x, RULER.knob, width - RULER.knob),
      y: clamp(center.y, Math.min(top, height / 2), height - Math.min(bottom, height / 2)),
      angle,
      length: Math.min(RULER.longest, width - 2 * RULER.margin),
    };
    const { x, y, length, angle: before } = this.pose.get();
    if (next.x !== x || next.y !== y || next.length !== length || angle !== before) this.pose.set(next);
  }

  turnBy(degrees: number): void {
    const pose = this.pose.get();
    this.place(pose, pose.angle + degrees);
  }

  grab(at: Point, writes: boolean): Follow | undefined {
    const { length, angle } = this.pose.get();
    const { x: along, y: across } = this.local(at);
    const halfWidth = RULER.thickness / 2 - (writes ? EDGE_REACH.inside : 0);
    if (Math.abs(along) > length / 2 || Math.abs(across) > halfWidth) return undefined;
    const byKnob = Math.abs(along) > length / 2 - RULER.knob;
    let unsnapped = angle;
    return (before, after) => {
      const pose = this.pose.get();
      const turnsInPlace = byKnob && after.length === 1;
      const heading = ([first, second]: readonly Point[]): number =>
        second ? directionOf(first, second) : turnsInPlace ? directionOf(pose, first) : 0;
      unsnapped += heading(after) - heading(before);
      const next = Math.round(snapAngle(unsnapped, SNAP.step, SNAP.tolerance));
      if (turnsInPlace) return this.place(pose, next);
      const [from, to] = [middleOf(before), middleOf(after)];
      const turned = mapPoint(rotation(next - pose.angle, from), pose);
      this.place({ x: turned.x + to.x - from.x, y: turned.y + to.y - from.y }, next);
    };
  }

  /** For a stroke that begins at an edge, what moves its points onto that edge, with the ink just clear of it. */
  guide(start: Point, page: Page, inkWidth: number): ((point: Point) => Point) | undefined {
    const { camera } = this;
    const slot = camera.layout.slotOf(page.id);
    if (!slot) return undefined;
    const pose = this.pose.get();
    const { x: along, y: across } = this.local(camera.toScreen(slot, start));
    const half = RULER.thickness / 2;
    if (Math.abs(along) > pose.length / 2 || Math.abs(across) > half + EDGE_REACH.outside) return undefined;
    const offset = Math.sign(across) * (half + (inkWidth * camera.zoom) / 2);
    const origin = camera.toPage(slot, pointToward(pose, pose.angle + 90, offset));
    const level = rotation(-pose.angle, origin);
    return (point) => pointToward(origin, pose.angle, mapPoint(level, point).x - origin.x);
  }

  /** From the ruler's middle, with x along it. */
  private local({ x, y }: Point): Point {
    const pose = this.pose.get();
    return mapPoint(rotation(-pose.angle), { x: x - pose.x, y: y - pose.y });
  }
}
