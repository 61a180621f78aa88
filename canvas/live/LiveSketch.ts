import { drawingBounds } from '@/engine/drawing/bounds';
import type { DrawOp } from '@/engine/drawing/ops';
import { scaling } from '@/engine/geometry/matrix';
import { inflate, intersection, overlaps, union, type Rect } from '@/engine/geometry/rect';

import type { Plane } from '../display/display';
import { pixelsCovering } from '../paint/Raster';
import { cellsIn } from '../tiles/grid';
import { SketchCell } from './SketchCell';

/** Small, since a browser copies a whole canvas whenever a part of it changes. */
const CELL_PIXELS = 256;

/** Where a sketch is painted: the page, the part of it in view, and pixels a point. */
export interface SketchFrame {
  readonly bounds: Rect;
  readonly view: Rect;
  readonly scale: number;
}

interface PlacedOp {
  readonly op: DrawOp;
  readonly area: Rect;
}

/** The live layer: a passing drawing, painted at once and only where it changes. */
export class LiveSketch {
  private readonly cells = new Map<string, SketchCell>();
  private settled: DrawOp[] = [];
  private tail: readonly DrawOp[] = [];
  private placedTail: PlacedOp[] = [];
  private disposed = false;

  constructor(
    private readonly plane: Plane,
    private frame: SketchFrame,
  ) {
    this.reframe(frame);
  }

  update(tail: readonly DrawOp[], settled: readonly DrawOp[] = []): void {
    if (this.disposed) return;
    for (const op of settled) this.settled.push(op);
    this.tail = tail;
    const loading = this.paint(settled);
    void loading?.then(() => !this.disposed && this.tail === tail && this.paint([]));
  }

  /** Paints all of it again for another view or scale. */
  reframe(frame: SketchFrame): void {
    this.frame = frame;
    this.clear();
    this.plane.place(scaling(1 / frame.scale, 1 / frame.scale));
    this.paint(this.settled);
  }

  dispose(): void {
    this.disposed = true;
    this.clear();
    this.plane.remove();
  }

  private clear(): void {
    for (const cell of this.cells.values()) cell.dispose();
    this.cells.clear();
    this.placedTail = [];
  }

  private place(ops: readonly DrawOp[]): PlacedOp[] {
    return ops.flatMap((op) => {
      const bounds = drawingBounds([op]);
      return bounds ? { op, area: pixelsCovering(bounds, this.frame.scale) } : [];
    });
  }

  private paint(newlySettled: readonly DrawOp[]): Promise<unknown> | undefined {
    const { bounds, view, scale } = this.frame;
    const limits = pixelsCovering(bounds, scale, 0);
    const reach = inflate(pixelsCovering(view, scale), CELL_PIXELS);
    const settled = this.place(newlySettled);
    const tail = this.place(this.tail);

    const dirty = new Map<string, { pixels: Rect; area: Rect }>();
    for (const { area } of [...this.placedTail, ...tail, ...settled]) {
      const near = intersection(area, reach);
      for (const [key, pixels] of near ? cellsIn(near, limits, CELL_PIXELS) : []) {
        dirty.set(key, { pixels, area: union(dirty.get(key)?.area, intersection(area, pixels) ?? pixels) });
      }
    }
    this.placedTail = tail;

    let loading: Promise<unknown> | undefined;
    for (const [key, { pixels, area }] of dirty) {
      const cell = this.cells.get(key) ?? new SketchCell(this.plane, pixels, scale);
      this.cells.set(key, cell);
      const within = (ops: PlacedOp[]): DrawOp[] =>
        ops.filter((op) => overlaps(op.area, area)).map(({ op }) => op);
      loading = cell.paint(area, within(tail), within(settled)) ?? loading;
    }
    return loading;
  }
}
