import { ClipOp, Skia, type SkCanvas, type SkSurface } from '@shopify/react-native-skia';

import type { DrawOp } from '@/engine/drawing/ops';
import { heightOf, widthOf, type Rect } from '@/engine/geometry/rect';

import type { PaintTarget } from './painter';
import { missingFor, paintOps } from './paintOps';
import type { Steps } from './scheduler';
import { toSkRect } from './skiaValues';

/** One thing can need another, as a font can need a fallback; but what fails to load must not be waited for forever. */
const LOAD_ROUNDS = 4;
const TRANSPARENT = new Float32Array(4);

/** The whole pixels that cover a part of a page, with room for antialiasing. */
export const pixelsCovering = (rect: Rect, scale: number, margin = 1): Rect => ({
  minX: Math.floor(rect.minX * scale) - margin,
  minY: Math.floor(rect.minY * scale) - margin,
  maxX: Math.ceil(rect.maxX * scale) + margin,
  maxY: Math.ceil(rect.maxY * scale) + margin,
});

export const pointsOf = (pixels: Rect, scale: number): Rect => ({
  minX: pixels.minX / scale,
  minY: pixels.minY / scale,
  maxX: pixels.maxX / scale,
  maxY: pixels.maxY / scale,
});

/** A CPU surface for some pixels of a page at one scale. Pixels are counted from the page's top left. */
export class Raster {
  readonly surface: SkSurface;
  readonly canvas: SkCanvas;
  private disposed = false;

  constructor(
    readonly pixels: Rect,
    readonly scale: number,
  ) {
    const surface = Skia.Surface.Make(widthOf(pixels), heightOf(pixels));
    if (!surface) throw new Error('There is no memory left to draw in');
    this.surface = surface;
    this.canvas = surface.getCanvas();
    this.canvas.clear(TRANSPARENT);
  }

  /** The same pixels, counted from the surface's own top left. */
  local({ minX, minY, maxX, maxY }: Rect): Rect {
    const { minX: left, minY: top } = this.pixels;
    return { minX: minX - left, minY: minY - top, maxX: maxX - left, maxY: maxY - top };
  }

  /** Clips to `area` and switches to the page's coordinates, until `end`. */
  begin(area: Rect, clear: boolean): PaintTarget {
    const { canvas, scale } = this;
    canvas.save();
    canvas.clipRect(toSkRect(this.local(area)), ClipOp.Intersect, false);
    if (clear) canvas.clear(TRANSPARENT);
    canvas.translate(-this.pixels.minX, -this.pixels.minY);
    canvas.scale(scale, scale);
    return { canvas, rect: pointsOf(area, scale), scale, isWanted: () => !this.disposed };
  }

  end(): void {
    this.canvas.restore();
  }

  /** Paints one drawing after another, with a chance to pause after each. */
  *paint(drawings: Iterable<readonly DrawOp[]>, area: Rect, clear: boolean): Steps {
    const target = this.begin(area, clear);
    for (const ops of drawings) {
      for (let round = 0; round < LOAD_ROUNDS; round++) {
        const loading = missingFor(ops, target);
        if (!loading) break;
        yield loading;
      }
      paintOps(ops, target);
      yield;
    }
    this.end();
  }

  dispose(): void {
    this.disposed = true;
    this.surface.dispose();
  }
}
