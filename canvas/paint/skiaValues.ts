import { BlendMode, Skia, type SkPath, type SkRect } from '@shopify/react-native-skia';

import type { Blend } from '@/engine/drawing/ops';
import { OPERAND_COUNT, type Path } from '@/engine/drawing/path';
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

/** The caller disposes of the result. */
export function toSkPath(path: Path): SkPath | null {
  const commands: number[][] = [];
  for (let at = 0; at < path.length;) {
    const end = at + 1 + OPERAND_COUNT[path[at]];
    const command: number[] = [];
    while (at < end) command.push(path[at++]);
    commands.push(command);
  }
  return Skia.Path.MakeFromCmds(commands);
}
