import type { DrawOp } from '@/engine/drawing/ops';
import { scaling } from '@/engine/geometry/matrix';
import { distance } from '@/engine/geometry/point';
import { centerOf, inflate, overlaps, type Rect } from '@/engine/geometry/rect';

import type { Plane } from '../display/display';
import type { Drawings } from '../paint/pageDrawings';
import { pixelsCovering } from '../paint/Raster';
import { BACKGROUND } from '../paint/scheduler';
import { cellsIn } from './grid';
import { Tile, type TileOwner } from './Tile';

export const TILE_PIXELS = 512;

interface TileSource {
  /** The part of the page that has pixels at all. */
  readonly bounds: Rect;
  /** Orders this plane's tiles among others at the same place. */
  readonly priority: number;
  drawingsIn(rect: Rect): Drawings | undefined;
  onPainted(): void;
}

/** The tiles of one layer at one scale, kept for the part in view and a ring around it. */
export class TilePlane implements TileOwner {
  private readonly tiles = new Map<string, Tile>();
  private readonly limits: Rect;
  private view: Rect;

  constructor(
    readonly plane: Plane,
    readonly scale: number,
    private readonly source: TileSource,
  ) {
    this.limits = pixelsCovering(source.bounds, scale, 0);
    this.view = this.limits;
    plane.place(scaling(1 / scale, 1 / scale));
  }

  /** Whether every tile in view shows the page as it is now. */
  get isCurrent(): boolean {
    for (const tile of this.tiles.values())
      if (tile.isPending && overlaps(tile.pixels, this.view)) return false;
    return true;
  }

  /** Whether some of `view` has no painted tile. */
  hasGapsIn(view: Rect): boolean {
    for (const [key] of cellsIn(pixelsCovering(view, this.scale, 0), this.limits, TILE_PIXELS)) {
      if (this.tiles.get(key)?.isBlank !== false) return true;
    }
    return false;
  }

  /** `ring` is in pixels. Tiles stay a little beyond it, so that a small pan back and forth repaints nothing. */
  cover(view: Rect, ring = 0): void {
    this.view = pixelsCovering(view, this.scale, 0);
    const kept = inflate(this.view, ring * 2);
    for (const [key, tile] of this.tiles) {
      if (overlaps(tile.pixels, this.view)) tile.comeIntoSight();
      if (overlaps(tile.pixels, kept)) continue;
      tile.dispose();
      this.tiles.delete(key);
    }
    for (const [key, pixels] of cellsIn(inflate(this.view, ring), this.limits, TILE_PIXELS)) {
      if (!this.tiles.has(key)) this.tiles.set(key, new Tile(pixels, this));
    }
  }

  invalidate(rect: Rect, isUrgent = false): void {
    for (const tile of this.tiles.values()) tile.invalidate(rect, isUrgent);
  }

  addOnTop(drawing: () => readonly DrawOp[], rect: Rect): void {
    for (const tile of this.tiles.values()) tile.addOnTop(drawing, rect);
  }

  drawingsIn(rect: Rect): Drawings | undefined {
    return this.source.drawingsIn(rect);
  }

  priorityOf({ pixels }: Tile): number {
    const tilesAway = distance(centerOf(pixels), centerOf(this.view)) / TILE_PIXELS;
    return this.source.priority + tilesAway + (overlaps(pixels, this.view) ? 0 : BACKGROUND);
  }

  onPainted(): void {
    this.source.onPainted();
  }

  dispose(): void {
    for (const tile of this.tiles.values()) tile.dispose();
    this.plane.remove();
  }
}
