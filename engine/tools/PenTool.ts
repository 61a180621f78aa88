import { STROKE_POINTS_MAX } from '@/constants/limits';

import type { PageContent } from '../document/PageContent';
import type { DrawOp } from '../drawing/ops';
import { LEVEL_TOLERANCE, snapDirection } from '../geometry/angle';
import { distance, type Point } from '../geometry/point';
import type { InkStyle } from '../ink/inkStyle';
import { inkSketch, LiveInk } from '../ink/LiveInk';
import { positionsOf } from '../ink/points';
import { scribbledOut } from '../ink/scribble';
import { StrokeBuilder, type PenFeel } from '../ink/StrokeBuilder';
import { strokeBody } from '../ink/strokePayload';
import type { Page } from '../model/page';
import { drawingOf } from '../objects/operations';
import type { CanvasObject } from '../objects/registry';
import type { StrokeObject } from '../objects/stroke';
import type { Gesture, Sample, Sketch, Tool, ToolHost } from './tool';

export const HOLD_MS = 500;
/** How far, in pixels, a hand that holds still may drift. */
const HOLD_SLOP = 4;
const SHORTEST_STRAIGHTENED = 12;

export type Pen = InkStyle & PenFeel;

export interface PenOptions {
  readonly pen: Pen;
  /** Called when the pointer holds still at a stroke's end. It may say what the stroke becomes. */
  readonly onHold?: (freehand: StrokeObject, pointer: Point, zoom: number) => Replacement | undefined;
  /** May give another stroke to put in place of one that was finished without a hold. */
  readonly onFinish?: (freehand: StrokeObject, page: Page) => StrokeObject | undefined;
  /** Holding at the end straightens a highlighter's stroke. */
  readonly holdToStraighten?: boolean;
  readonly alwaysStraight?: boolean;
  readonly scribbleErases?: boolean;
  /** Given where a stroke begins, may return what moves each of its samples onto a guide. */
  readonly guide?: (start: Point, page: Page, inkWidth: number) => ((point: Point) => Point) | undefined;
}

/** What a stroke has become, wherever the pointer goes next. */
export type Replacement = (pointer: Point) => CanvasObject;

interface Stroke {
  readonly page: Page;
  readonly builder: StrokeBuilder;
  readonly live: LiveInk;
  readonly guide?: (point: Point) => Point;
  last: Point;
  restingAt?: Point;
  holdTimer?: ReturnType<typeof setTimeout>;
  replaced?: { readonly by: Replacement; readonly sketch: Sketch; readonly isHeld: boolean };
}

/** Every pen and the highlighter. */
export class PenTool implements Tool {
  private stroke?: Stroke;

  constructor(
    private readonly host: ToolHost,
    private readonly options: PenOptions,
  ) {}

  down(sample: Sample, { page, device }: Gesture): void {
    const { pen, guide, alwaysStraight } = this.options;
    const builder = new StrokeBuilder(pen, device, this.host.zoom());
    const stroke: Stroke = {
      page,
      builder,
      live: new LiveInk(this.host, page, pen),
      guide: guide?.(sample, page, pen.width),
      last: sample,
    };
    this.stroke = stroke;
    this.move([sample]);
    if (alwaysStraight && builder.count) this.replace(stroke, this.straightLine(stroke), false);
  }

  move(raw: readonly Sample[]): void {
    const { stroke } = this;
    if (!stroke) return;
    const { guide, builder, replaced } = stroke;
    const samples = guide ? raw.map((sample) => ({ ...sample, ...guide(sample) })) : raw;
    stroke.last = samples[samples.length - 1];
    if (replaced)
      return replaced.sketch.update(drawingOf(replaced.by(stroke.last), stroke.page).map(untinted));
    builder.add(samples.slice(0, STROKE_POINTS_MAX - builder.count));
    stroke.live.show(builder);

    if (
      guide ||
      (stroke.restingAt && distance(stroke.restingAt, stroke.last) * this.host.zoom() <= HOLD_SLOP)
    )
      return;
    stroke.restingAt = stroke.last;
    clearTimeout(stroke.holdTimer);
    stroke.holdTimer = setTimeout(() => this.hold(stroke), HOLD_MS);
  }

  up(sample: Sample): void {
    const { stroke } = this;
    if (!stroke) return;
    this.move([sample]);
    const content = this.host.document.content(stroke.page.id);
    if (content && stroke.builder.count) this.commit(stroke, content);
    this.cancel();
  }

  cancel(): void {
    clearTimeout(this.stroke?.holdTimer);
    this.stroke?.live.sketch.dismiss();
    this.stroke?.replaced?.sketch.dismiss();
    this.stroke = undefined;
  }

  private commit(stroke: Stroke, content: PageContent): void {
    const { document } = this.host;
    const { replaced, page, last } = stroke;
    const freehand = this.freehand(stroke);
    if (replaced) {
      // A held stroke is put first, so that one undo gives it back.
      if (replaced.isHeld) document.edit({ put: [freehand] });
      document.edit({ delete: [freehand], put: [replaced.by(last)] });
      return;
    }
    const erased = this.options.scribbleErases
      ? scribbledOut(positionsOf(stroke.builder.points), content)
      : [];
    document.edit(
      erased.length ? { delete: erased } : { put: [this.options.onFinish?.(freehand, page) ?? freehand] },
    );
  }

  private freehand({ page, builder }: Stroke): StrokeObject {
    return this.host.document.create<StrokeObject>(
      page.id,
      'stroke',
      strokeBody(builder.points, this.options.pen),
    );
  }

  private straightLine(stroke: Stroke): Replacement {
    const [start] = positionsOf(stroke.builder.points);
    const line = this.freehand(stroke);
    return (pointer) => {
      const end = stroke.guide ? pointer : snapDirection(start, pointer, 90, LEVEL_TOLERANCE);
      return {
        ...line,
        ...strokeBody([start.x, start.y, 0.5, 0, 0, end.x, end.y, 0.5, 0, 0], this.options.pen),
      };
    };
  }

  private hold(stroke: Stroke): void {
    const { pen, onHold, holdToStraighten } = this.options;
    if (stroke.replaced || !stroke.builder.count || !this.host.document.content(stroke.page.id)) return;
    const freehand = this.freehand(stroke);
    const straightens =
      holdToStraighten && pen.isHighlighter && Math.hypot(freehand.w, freehand.h) >= SHORTEST_STRAIGHTENED;
    const by =
      onHold?.(freehand, stroke.last, this.host.zoom()) || (straightens && this.straightLine(stroke));
    if (!by) return;
    this.host.tick();
    this.replace(stroke, by, true);
  }

  private replace(stroke: Stroke, by: Replacement, isHeld: boolean): void {
    stroke.live.sketch.update([]);
    stroke.live.sketch.dismiss();
    const sketch = inkSketch(this.host, stroke.page, this.options.pen);
    stroke.replaced = { by, sketch, isHeld };
    sketch.update(drawingOf(by(stroke.last), stroke.page).map(untinted));
  }
}

/** The ink's sketch applies the tint itself. */
const untinted = (op: DrawOp): DrawOp => ({ ...op, opacity: 1, blend: 'normal' }) as DrawOp;
