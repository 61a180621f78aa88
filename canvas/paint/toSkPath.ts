import { Skia, type SkPath } from '@shopify/react-native-skia';

import { OPERAND_COUNT, type Path } from '@/engine/drawing/path';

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
