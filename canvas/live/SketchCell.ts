import type { DrawOp } from '@/engine/drawing/ops';
import type { Rect } from '@/engine/geometry/rect';

import type { Bitmap, Plane } from '../display/display';
import { missingFor, paintOps } from '../paint/paintOps';
import { Raster } from '../paint/Raster';
import { toSkRect } from '../paint/skiaValues';

/** One small square of a sketch. Its settled ops are kept as pixels, so that a long stroke costs no more than a short one. */
export class SketchCell {
  private readonly shown: Raster;
  private readonly bitmap: Bitmap;
  private settled?: Raster;

  constructor(plane: Plane, pixels: Rect, scale: number) {
    this.shown = new Raster(pixels, scale);
    this.bitmap = plane.addBitmap(this.shown);
  }

  /** Repaints `area`. The result is a promise if something that the tail needs is still loading. */
  paint(area: Rect, tail: readonly DrawOp[], settled: readonly DrawOp[]): Promise<unknown> | undefined {
    const { shown } = this;
    if (settled.length) {
      this.settled ??= new Raster(shown.pixels, shown.scale);
      paintOps(settled, this.settled.begin(area, false));
      this.settled.end();
    }
    if (this.settled) {
      const local = shown.local(area);
      const image = this.settled.surface.makeImageSnapshot(toSkRect(local));
      shown.begin(area, true);
      shown.end();
      shown.canvas.drawImage(image, local.minX, local.minY);
      image.dispose();
    }
    const target = shown.begin(area, !this.settled);
    const loading = missingFor(tail, target);
    paintOps(tail, target);
    shown.end();
    this.bitmap.refresh(area);
    return loading;
  }

  dispose(): void {
    this.bitmap.remove();
    this.shown.dispose();
    this.settled?.dispose();
  }
}
