import { HANDLE_REACH } from '@/constants/shapes';

import { clamp, distance, type Point } from '../geometry/point';
import { minus, plus } from '../geometry/vector';
import type { Page } from '../model/page';
import { drawShape, type ShapeObject } from '../objects/shape';
import { handlesOf } from '../shapes/handles';
import { placedShape, shapeBody, type ShapePayload } from '../shapes/shapePayload';
import { Snapper } from '../shapes/Snapper';
import type { Gesture, Sample, Sketch, ToolHost } from './tool';

/** A pointer that stays within this many pixels has tapped. */
const TAP_SLOP = 4;

interface Plan {
  readonly page: Page;
  readonly start: Point;
  /** The shape that the drag changes. Without one it makes a new shape. */
  readonly original?: ShapeObject;
  readonly snapper?: Snapper;
  /** From the pointer to the point that it moves, so that a handle grabbed off its centre does not jump. */
  readonly offset?: Point;
  /** The shape, in page coordinates, when that point is at `to`. */
  shapeAt(to: Point, constrained: boolean): ShapePayload;
}

/** Keeps every end and corner where it can be reached again. */
export const keptOnPage = ({ x, y }: Point, { width, height }: Page): Point => ({
  x: clamp(x, 0, width),
  y: clamp(y, 0, height),
});

export function snapperFor(host: ToolHost, page: Page, ignored?: ShapeObject): Snapper | undefined {
  const content = host.document.content(page.id);
  return content && new Snapper(page, content, host.zoom(), ignored?.id);
}

/** One drag that draws a shape or moves one of its handles. It shows the result, and ends in one edit. */
export class ShapeDrag {
  private preview?: { readonly sketch: Sketch; readonly reveal?: () => void };
  private shape?: ShapePayload;

  constructor(
    private readonly host: ToolHost,
    private readonly plan: Plan,
  ) {}

  move(sample: Sample): void {
    const { host, plan } = this;
    const { page, original, offset } = plan;
    if (!this.preview && distance(plan.start, sample) * host.zoom() <= TAP_SLOP) return;
    this.preview ??= { sketch: host.sketch(page.id), reveal: original && host.hide(page.id, [original.id]) };
    const free = keptOnPage(offset ? plus(sample, offset) : sample, page);
    const snapped = plan.snapper?.snap(free);
    this.shape = plan.shapeAt(snapped?.point ?? free, sample.constrained);
    // A constraint takes the point off whatever it snapped to.
    const guides = snapped && !sample.constrained ? snapped.guides : [];
    this.preview.sketch.update([...drawShape(this.shape, page), ...guides]);
  }

  /** Puts the shape on its page and returns it, unless the drag was only a tap or left nothing to see. */
  up(): ShapeObject | undefined {
    const { document } = this.host;
    const { page, original } = this.plan;
    const body = this.shape && shapeBody(this.shape);
    let result: ShapeObject | undefined;
    if (body && document.content(page.id) && Math.max(body.w, body.h) * this.host.zoom() > TAP_SLOP) {
      result = original ? { ...original, ...body } : document.create<ShapeObject>(page.id, 'shape', body);
      document.edit({ put: [result] });
    }
    this.cancel();
    return result;
  }

  cancel(): void {
    this.preview?.reveal?.();
    this.preview?.sketch.dismiss();
    this.preview = this.shape = undefined;
  }
}

/** Begins to drag the handle of `shape` that is under the pointer, if there is one. A locked shape has none. */
export function grabHandle(
  host: ToolHost,
  shape: ShapeObject,
  start: Point,
  { page, device }: Gesture,
  snaps: boolean,
): ShapeDrag | undefined {
  if (shape.locked || shape.pageId !== page.id) return undefined;
  const [handle] = handlesOf(shape, host.zoom()).sort(
    (a, b) => distance(a.at, start) - distance(b.at, start),
  );
  if (distance(handle.at, start) * host.zoom() > HANDLE_REACH[device]) return undefined;
  const placed = placedShape(shape);
  return new ShapeDrag(host, {
    page,
    start,
    original: shape,
    snapper: snaps && handle.role === 'point' ? snapperFor(host, page, shape) : undefined,
    offset: minus(handle.at, start),
    shapeAt: (to, constrained) => ({ ...placed, ...handle.drag(to, constrained) }),
  });
}
