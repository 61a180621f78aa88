import type { pathCommands as onPhone } from './pathCommands';

/** CanvasKit takes the commands as one flat list, so splitting them would be wasted. */
export const pathCommands: typeof onPhone = (path) => [path as number[]];
