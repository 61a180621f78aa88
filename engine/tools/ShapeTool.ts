import { HANDLE_REACH } from '@/constants/shapes';

import type { StepKey } from '../document/History';
import { Watched } from '../events';
import { distance, type Point } from '../geometry/point';
import type { Id } from '../model/ids';
import type { ShapeObject } from '../objects/shape';
import { dragOut, type ShapeChoice } from '../shapes/dragOut';
import { handleOps, handlesOf } from '../shapes/handles';
import { placedShape, shapeBody, type ShapePayload, type ShapeStyle } from '../shapes/shapePayload';
import { grabHandle, keptOnPage, ShapeDrag, snapperFor } from './ShapeDrag';
import type { Gesture, Sample, Sketch, Tool, ToolHost } from './tool';

export type ShapeSettings = ShapeChoice & ShapeStyle & { readonly snaps: boolean };

const styleOf = ({
  color,
  width,
  dash,
  opacity,
  isHighlighter,
  fill,
  fillOpacity,
}: ShapeStyle): ShapeStyle => ({
  color,
  width,
  dash,
  opacity,
  isHighlighter,
  fill,
  fillOpacity,
});

/** A drag draws a shape. The shape just drawn or tapped shows its handles, and a drag on one of them edits it. */
export class ShapeTool implements Tool {
  readonly selected = new Watched<ShapeObject | undefined>(undefined);
  private handles?: Sketch;
  private press?: { readonly drag: ShapeDrag; readonly start: Point; readonly gesture: Gesture };
  private restyling?: { readonly fields: string; readonly step: StepKey };

  constructor(
    private readonly host: ToolHost,
    private readonly settings: () => ShapeSettings,
  ) {}

  down(start: Sample, gesture: Gesture): void {
    const selected = this.selected.get();
    const grabbed = selected && grabHandle(this.host, selected, start, gesture, this.settings().snaps);
    this.press = { drag: grabbed ?? this.drawFrom(start, gesture), start, gesture };
    this.showHandles();
  }

  move(samples: readonly Sample[]): void {
    this.press?.drag.move(samples[samples.length - 1]);
  }

  up(sample: Sample): void {
    const { press } = this;
    if (!press) return;
    press.drag.move(sample);
    const result = press.drag.up();
    this.press = undefined;
    this.select(result ?? this.shapeAt(press.start, press.gesture));
  }

  cancel(): void {
    this.press?.drag.cancel();
    this.press = undefined;
    this.showHandles();
  }

  constrains(): boolean {
    return true;
  }

  grip(): { pageId: Id; holds(point: Point): boolean } | undefined {
    const shape = this.selected.get();
    const zoom = this.host.zoom();
    return (
      shape && {
        pageId: shape.pageId,
        holds: (point) =>
          handlesOf(shape, zoom).some(({ at }) => distance(at, point) * zoom <= HANDLE_REACH.touch),
      }
    );
  }

  select(shape?: ShapeObject): void {
    if (shape?.id !== this.selected.get()?.id) this.restyling = undefined;
    const current = shape && this.host.document.content(shape.pageId)?.get(shape.id);
    const isEditable =
      current?.kind === 'shape' && !current.locked && this.host.document.page(current.pageId);
    this.selected.set(isEditable ? current : undefined);
    this.showHandles();
  }

  /** Follows the selected shape after an undo, someone else's edit, or a zoom. */
  refresh(): void {
    this.select(this.selected.get());
  }

  /** Changes the selected shape. A run of changes to the same fields, as from a slider, is one undo step. */
  restyle(change: Partial<ShapePayload>): void {
    const shape = this.selected.get();
    const fields = Object.keys(change).join();
    if (!shape || !fields) return;
    if (this.restyling?.fields !== fields) this.restyling = { fields, step: {} };
    const body = shapeBody({ ...placedShape(shape), ...change });
    this.host.document.edit({ put: [{ ...shape, ...body }] }, this.restyling.step);
    this.refresh();
  }

  private drawFrom(start: Point, { page }: Gesture): ShapeDrag {
    const settings = this.settings();
    const snapper = settings.snaps ? snapperFor(this.host, page) : undefined;
    const onPage = keptOnPage(start, page);
    const from = snapper?.snap(onPage).point ?? onPage;
    const shapeAt = (to: Point, constrained: boolean): ShapePayload => ({
      ...dragOut(settings, from, to, constrained),
      ...styleOf(settings),
    });
    return new ShapeDrag(this.host, { page, start, snapper, shapeAt });
  }

  private shapeAt(point: Point, { page, device }: Gesture): ShapeObject | undefined {
    const sweep = { from: point, to: point, radius: HANDLE_REACH[device] / this.host.zoom() };
    return this.host.document
      .content(page.id)
      ?.touchedBy(sweep)
      .findLast((object): object is ShapeObject => object.kind === 'shape' && !object.locked);
  }

  private showHandles(): void {
    this.handles?.update([]);
    this.handles?.dismiss();
    const shape = this.press ? undefined : this.selected.get();
    this.handles = shape && this.host.sketch(shape.pageId);
    if (shape) this.handles?.update(handleOps(shape, this.host.zoom()));
  }
}
