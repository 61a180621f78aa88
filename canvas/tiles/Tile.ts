import type { DrawOp } from '@/engine/drawing/ops';
import { intersection, union, type Rect } from '@/engine/geometry/rect';

import type { Bitmap, Plane } from '../display/display';
import type { Drawings } from '../paint/pageDrawings';
import { pixelsCovering, pointsOf, Raster } from '../paint/Raster';
import { BACKGROUND, schedulePaint, type Steps } from '../paint/scheduler';

/** How long changes to a tile that is out of sight gather before they are painted. */
const GATHER_MS = 800;

export interface TileOwner {
  readonly plane: Plane;
  readonly scale: number;
  /** What a part of the page shows in this plane, or nothing if it is empty there. */
  drawingsIn(rect: Rect): Drawings | undefined;
  priorityOf(tile: Tile): number;
  /** The tile has caught up with every change. */
  onPainted(): void;
}

/** Cached pixels of one plane, repainted in the background only where they changed. */
export class Tile {
  /** True until it has been painted once. */
  isBlank = true;
  private raster?: Raster;
  private bitmap?: Bitmap;
  private dirty?: Rect;
  private additions: { drawing: () => readonly DrawOp[]; area: Rect }[] = [];
  private cancel?: () => void;
  private stopGathering?: () => void;

  constructor(
    readonly pixels: Rect,
    private readonly owner: TileOwner,
  ) {
    this.dirty = pixels;
    this.schedule();
  }

  get isPending(): boolean {
    return this.cancel !== undefined;
  }

  invalidate(rect: Rect): void {
    const area = this.areaOf(rect);
    if (!area) return;
    this.dirty = union(this.dirty, area);
    this.schedule();
  }

  /** Paints something that lies above all else in the plane, without repainting what is under it. */
  addOnTop(drawing: () => readonly DrawOp[], rect: Rect): void {
    const area = this.areaOf(rect);
    if (!area) return;
    this.additions.push({ drawing, area });
    this.schedule();
  }

  comeIntoSight(): void {
    this.stopGathering?.();
    this.stopGathering = undefined;
  }

  dispose(): void {
    this.cancel?.();
    this.bitmap?.remove();
    this.raster?.dispose();
  }

  private areaOf(rect: Rect): Rect | undefined {
    return intersection(pixelsCovering(rect, this.owner.scale), this.pixels);
  }

  private schedule(): void {
    const priorityOf = (): number => this.owner.priorityOf(this);
    this.cancel ??= schedulePaint({
      get priority() {
        return priorityOf();
      },
      steps: this.catchUp(),
    });
  }

  private *catchUp(): Steps {
    if (!this.isBlank && this.owner.priorityOf(this) >= BACKGROUND) {
      yield new Promise<void>((resolve) => setTimeout((this.stopGathering = resolve), GATHER_MS));
    }
    try {
      while (this.dirty || this.additions.length) {
        // Additions go first: a repaint that starts later includes them, and must not be painted over again.
        const addition = this.additions.shift();
        if (addition) {
          yield* this.paint([addition.drawing()], addition.area, false);
        } else if (this.dirty) {
          const area = this.dirty;
          this.dirty = undefined;
          const drawings = this.owner.drawingsIn(pointsOf(area, this.owner.scale));
          if (drawings || this.raster) yield* this.paint(drawings ?? [], area, true);
        }
      }
    } finally {
      this.cancel = undefined;
      this.isBlank = false;
      this.owner.onPainted();
    }
  }

  private *paint(drawings: Drawings, area: Rect, clear: boolean): Steps {
    this.raster ??= new Raster(this.pixels, this.owner.scale);
    yield* this.raster.paint(drawings, area, clear);
    this.bitmap ??= this.owner.plane.addBitmap(this.raster);
    this.bitmap.refresh(area);
  }
}
