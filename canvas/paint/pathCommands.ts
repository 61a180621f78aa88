import type { PathCommand } from '@shopify/react-native-skia';

import { OPERAND_COUNT, type Path } from '@/engine/drawing/path';

export function pathCommands(path: Path): PathCommand[] {
  const commands: PathCommand[] = [];
  for (let at = 0; at < path.length;) {
    const end = at + 1 + OPERAND_COUNT[path[at]];
    const command: number[] = [];
    while (at < end) command.push(path[at++]);
    commands.push(command);
  }
  return commands;
}
