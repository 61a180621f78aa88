import type { Blend } from '@/engine/drawing/ops';
import type { Matrix } from '@/engine/geometry/matrix';
import type { Rect } from '@/engine/geometry/rect';
import type { PointerSink } from '@/engine/input/pointer';
import type { Pose } from '@/engine/view/Camera';

import type { Raster } from '../paint/Raster';

/** From the bottom up. `floating` also lies over the other pages. */
export const LAYERS = ['preview', 'base', 'highlight', 'motion', 'ink', 'top', 'floating'] as const;
export type Layer = (typeof LAYERS)[number];

export interface PlaneStyle {
  readonly opacity?: number;
  readonly blend?: Blend;
}

/** Shows a raster's pixels. It keeps its own copy of them. */
export interface Bitmap {
  /** Takes over the raster's pixels, which have changed only within `area`. */
  refresh(area: Rect): void;
  remove(): void;
}

/** Bitmaps on one pixel grid. */
export interface Plane {
  /** From the plane's pixels to the page's points. */
  place(matrix: Matrix): void;
  setVisible(visible: boolean): void;
  addBitmap(raster: Raster): Bitmap;
  remove(): void;
}

export interface PageLook {
  /** From 1. */
  readonly number: number;
  readonly width: number;
  readonly height: number;
  readonly color: string;
}

export interface PageBox {
  describe(look: PageLook): void;
  /** Where the page's top left shows, and how large. */
  place(pose: Pose): void;
  addPlane(layer: Layer, style?: PlaneStyle): Plane;
  remove(): void;
}

/** All that differs between phone and web: how finished pixels reach the screen. */
export interface Display {
  addPage(): PageBox;
}

export interface DisplayViewProps {
  /** Called once the view can show pages. Its result is called when it no longer can. */
  readonly onDisplay: (display: Display) => () => void;
  readonly pointers: PointerSink;
  /** Each page's element gets this and its number as its test id. */
  readonly pageIdPrefix: string;
}
