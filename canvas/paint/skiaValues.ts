import { BlendMode, type SkRect } from '@shopify/react-native-skia';

import type { Blend } from '@/engine/drawing/ops';
import type { Matrix } from '@/engine/geometry/matrix';
import { heightOf, widthOf, type Rect } from '@/engine/geometry/rect';

export const BLEND_MODES: Record<Blend, BlendMode> = {
  normal: BlendMode.SrcOver,
  multiply: BlendMode.Multiply,
  screen: BlendMode.Screen,
};

export const toSkRect = (rect: Rect): SkRect => ({
  x: rect.minX,
  y: rect.minY,
  width: widthOf(rect),
  height: heightOf(rect),
});

export const toSkMatrix = ([a, b, c, d, e, f]: Matrix): number[] => [a, c, e, b, d, f, 0, 0, 1];
