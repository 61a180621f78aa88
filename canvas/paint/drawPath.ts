import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import { OPERAND_COUNT, type Path } from '@/engine/drawing/path';

export function drawPath(canvas: SkCanvas, path: Path, paint: SkPaint): void {
  const commands: number[][] = [];
  for (let at = 0; at < path.length;) {
    const end = at + 1 + OPERAND_COUNT[path[at]];
    const command: number[] = [];
    while (at < end) command.push(path[at++]);
    commands.push(command);
  }
  const made = Skia.Path.MakeFromCmds(commands);
  if (!made) return;
  canvas.drawPath(made, paint);
  made.dispose();
}
