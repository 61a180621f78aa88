import type { DrawOp } from '@/engine/drawing/ops';
import { intersection, union, type Rect } from '@/engine/geometry/rect';

import type { Bitmap, Plane } from '../display/display';
import type { Drawings } from '../paint/pageDrawings';
import { pixelsCovering, pointsOf, Raster } from '../paint/Raster';
import { BACKGROUND, hurryPainting, schedulePaint, URGENT, type Steps } from '../paint/scheduler';

/** Changes to a tile that is out of sight gather until they pause, before they are painted. */
const GATHER_MS = { pause: 800, most: 5000 };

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
  /** Repainted ahead of all else, in any tile. */
  private urgent?: Rect;
  /** Until the urgent area is on show. */
  private isUrgent = false;
  private changedAt = 0;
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

  private get isInSight(): boolean {
    return this.owner.priorityOf(this) < BACKGROUND;
  }

  invalidate(rect: Rect, isUrgent: boolean): void {
    const area = this.areaOf(rect);
    if (!area) return;
    if (isUrgent && this.isInSight) {
      this.urgent = union(this.urgent, area);
      this.isUrgent = true;
      hurryPainting();
    } else {
      this.dirty = union(this.dirty, area);
    }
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
    this.changedAt = performance.now();
    const priorityOf = (): number => (this.isUrgent ? URGENT : this.owner.priorityOf(this));
    this.cancel ??= schedulePaint({
      get priority() {
        return priorityOf();
      },
      steps: this.catchUp(),
    });
  }

  private *gather(): Steps {
    const latest = performance.now() + GATHER_MS.most;
    while (!this.isBlank && !this.isInSight) {
      const wait = Math.min(latest, this.changedAt + GATHER_MS.pause) - performance.now();
      if (wait <= 0) return;
      yield new Promise<void>((resolve) => setTimeout((this.stopGathering = resolve), wait));
    }
  }

  private *catchUp(): Steps {
    yield* this.gather();
    try {
      for (;;) {
        // Additions go first: a repaint that starts later includes them, and must not be painted over again.
        const addition = this.additions.shift();
        const area = this.urgent ?? this.dirty;
        if (addition) {
          yield* this.paint([addition.drawing()], addition.area, false);
        } else if (area) {
          if (this.urgent) this.urgent = undefined;
          else this.dirty = undefined;
          const drawings = this.owner.drawingsIn(pointsOf(area, this.owner.scale));
          if (drawings || this.raster) yield* this.paint(drawings ?? [], area, true);
        } else return;
        this.isUrgent = this.urgent !== undefined;
        // Another tile may now be more urgent.
        yield;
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
