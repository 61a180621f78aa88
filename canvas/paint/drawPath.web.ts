import type { Canvas, Paint } from 'canvaskit-wasm';

import type { drawPath as onPhone } from './drawPath';

const unwrapped = <Inner>(wrapper: object): Inner => (wrapper as { ref: Inner }).ref;

/** Straight to CanvasKit, which takes flat commands. The web binding would make three copies of each path. */
export const drawPath: typeof onPhone = (canvas, path, paint) => {
  const made = CanvasKit.Path.MakeFromCmds(path as number[]);
  if (!made) return;
  unwrapped<Canvas>(canvas).drawPath(made, unwrapped<Paint>(paint));
  made.delete();
};
