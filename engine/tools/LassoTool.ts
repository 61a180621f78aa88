import { LASSO_PIXELS, LONG_PRESS_MS } from '@/constants/lasso';

import { Signal, Watched } from '../events';
import { distance, type Point } from '../geometry/point';
import type { PageTap } from '../input/PointerRouter';
import type { Page } from '../model/page';
import type { CanvasObject } from '../objects/registry';
import { resizing, turning } from '../selection/dragMatrices';
import { boxDrag, loopDrag, moveDrag, reshapeDrag, type Drag } from '../selection/drags';
import type { EdgeScroll } from '../selection/EdgeScroll';
import { gripAt, gripsOf, loneShapeOf, type Grip } from '../selection/grips';
import { categoryOf, enclosedBy, except, objectAt, type Category } from '../selection/picking';
import type { Selection } from '../selection/Selection';
import { grabHandle } from './ShapeDrag';
import type { Gesture, Sample, Tool, ToolHost } from './tool';

export interface LassoOptions {
  readonly outline: 'loop' | 'box';
  readonly ignored: readonly Category[];
  /** Whether a shape's handles snap. */
  readonly snaps: boolean;
  readonly scroll?: EdgeScroll;
  /** Lets a link, a tick box or a recording answer a tap. */
  readonly offerTap?: (tap: PageTap) => void;
}

interface Press extends Gesture {
  readonly start: Sample;
  readonly longPress: ReturnType<typeof setTimeout>;
  isLong?: boolean;
  drag?: Drag;
}

const ANSWERING: readonly Category[] = ['text', 'media', 'links'];

/** Selects by a loop, a box or a tap, and drags what is selected. Shift adds to the selection. */
export class LassoTool implements Tool {
  readonly isDragging = new Watched(false);
  /** Where bare paper was last pressed long, until the next touch. */
  readonly heldSpot = new Watched<PageTap | undefined>(undefined);
  /** A drag met a selection that is wholly locked. */
  readonly refused = new Signal();
  private press?: Press;

  constructor(
    private readonly host: ToolHost,
    private readonly selection: Selection,
    private readonly options: LassoOptions,
  ) {}

  down(start: Sample, gesture: Gesture): void {
    this.heldSpot.set(undefined);
    const press: Press = { ...gesture, start, longPress: setTimeout(() => this.hold(press), LONG_PRESS_MS) };
    this.press = press;
  }

  move(samples: readonly Sample[]): void {
    const { press } = this;
    if (!press) return;
    if (!press.drag) {
      const reach = LASSO_PIXELS.slop / this.host.zoom();
      if (samples.every((sample) => distance(press.start, sample) <= reach)) return;
      clearTimeout(press.longPress);
      this.heldSpot.set(undefined);
      press.drag = this.dragFor(press);
      this.isDragging.set(true);
    }
    press.drag.move(samples[samples.length - 1], samples);
  }

  up(sample: Sample): void {
    this.move([sample]);
    const { press } = this;
    if (press?.drag) press.drag.up(sample);
    else if (press && !press.isLong)
      this.tap({ page: press.page, point: press.start }, press.start.constrained);
    this.end();
  }

  cancel(): void {
    this.press?.drag?.cancel();
    this.end();
  }

  constrains(): boolean {
    return this.isDragging.get();
  }

  grip(): ReturnType<NonNullable<Tool['grip']>> {
    const page = this.selection.current.get()?.page;
    return page && { pageId: page.id, holds: (point) => this.gripAt(page, point) !== undefined };
  }

  /** Selects what is at a tap that nothing else answered. */
  selectAt({ page, point }: PageTap): void {
    const object = this.objectAt(page, point);
    this.heldSpot.set(undefined);
    if (object || !this.gripAt(page, point)) this.selection.set(object ? [object] : []);
  }

  private end(): void {
    clearTimeout(this.press?.longPress);
    this.press = undefined;
    this.isDragging.set(false);
  }

  private objectAt(page: Page, point: Point): CanvasObject | undefined {
    const content = this.host.document.content(page.id);
    return (
      content && objectAt(content, point, LASSO_PIXELS.tapReach / this.host.zoom(), this.options.ignored)
    );
  }

  private gripAt(page: Page, point: Point): Grip | 'inside' | undefined {
    const selected = this.selection.current.get();
    const zoom = this.host.zoom();
    return selected?.page.id === page.id ? gripAt(gripsOf(selected, zoom), point, zoom) : undefined;
  }

  private selectedOn(page: Page): readonly CanvasObject[] {
    const selected = this.selection.current.get();
    return selected?.page.id === page.id ? selected.objects : [];
  }

  private tap(tap: PageTap, toggles: boolean): void {
    const object = this.objectAt(tap.page, tap.point);
    if (toggles) {
      const selected = this.selectedOn(tap.page);
      if (object)
        this.selection.set(
          selected.includes(object) ? selected.filter((other) => other !== object) : [...selected, object],
        );
      return;
    }
    // A tap that lets go of a selection must not follow a link printed on the paper.
    if (object ? ANSWERING.includes(categoryOf(object)) : !this.selection.current.get())
      this.options.offerTap?.(tap);
    if (!tap.answered) this.selectAt(tap);
  }

  /** A long press selects without asking for an answer, and the same touch can go on to drag. */
  private hold(press: Press): void {
    const { page, start } = press;
    if (start.constrained) return;
    press.isLong = true;
    if (this.gripAt(page, start) && this.selection.current.get()?.free.length) return;
    this.selectAt({ page, point: start });
    if (this.selection.current.get()) this.host.tick();
    else this.heldSpot.set({ page, point: start });
  }

  private dragFor(press: Press): Drag {
    const { host, selection, options } = this;
    const { page, start } = press;
    const selected = selection.current.get();
    const grip = this.gripAt(page, start);
    if (!selected || !grip) return this.outlineDrag(press);
    if (!selected.free.length) {
      this.refused.emit();
      return { move() {}, up() {}, cancel() {} };
    }
    const shape = loneShapeOf(selected);
    const { box } = gripsOf(selected, host.zoom());
    if (grip !== 'inside') {
      if (grip.role === 'resize')
        return reshapeDrag(host, selection, selected, resizing(start, box, grip.side, page));
      if (grip.role === 'turn') return reshapeDrag(host, selection, selected, turning(start, box));
      const drag = shape && grabHandle(host, shape, start, press, options.snaps);
      if (drag) return drag;
    }
    return moveDrag(host, selection, selected, start, options.scroll);
  }

  private outlineDrag({ page, start }: Press): Drag {
    const { host, selection, options } = this;
    return (options.outline === 'box' ? boxDrag : loopDrag)(host, page, start, (loop) => {
      const content = host.document.content(page.id);
      const found = content ? except(enclosedBy(content, loop), options.ignored) : [];
      selection.set(start.constrained ? [...this.selectedOn(page), ...found] : found);
    });
  }
}
