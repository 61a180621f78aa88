import type { SkCanvas } from '@shopify/react-native-skia';

import type { DrawOp } from '@/engine/drawing/ops';
import type { Rect } from '@/engine/geometry/rect';

export interface PaintTarget {
  /** Already set to the page's coordinates, and clipped to `rect`. */
  readonly canvas: SkCanvas;
  /** The part of the page that is being painted. Its edges lie on whole pixels. */
  readonly rect: Rect;
  /** Pixels a point. */
  readonly scale: number;
  /** False once the pixels have been thrown away, so that loading for them can be dropped. */
  isWanted(): boolean;
}

export interface OpPainter<Op extends DrawOp> {
  /** A promise while something that the op needs is loading. Painting waits for it, and then draws what it can. */
  missing?(op: Op, target: PaintTarget): Promise<unknown> | undefined;
  draw(op: Op, target: PaintTarget): void;
}
