import { colord } from 'colord';

import { clamp, type Point } from '../geometry/point';

/** Opaque RGBA pixels, row by row. */
export interface Pixels {
  readonly bytes: ArrayLike<number>;
  readonly width: number;
  readonly height: number;
}

/**
 * The colour at a pixel. A fingertip cannot hit a thin line, so where `paper` shows within `reach`, this gives the
 * pixel there that is least like the paper: the middle of the line rather than its blurred edge.
 */
export function sampleColor(
  { bytes, width, height }: Pixels,
  at: Point,
  paper: string,
  reach: number,
): string {
  const { r, g, b } = colord(paper).toRgb();
  const offsetOf = (dx: number, dy: number): number =>
    4 * (clamp(Math.floor(at.y + dy), 0, height - 1) * width + clamp(Math.floor(at.x + dx), 0, width - 1));
  const fromPaper = (offset: number): number =>
    Math.abs(bytes[offset] - r) + Math.abs(bytes[offset + 1] - g) + Math.abs(bytes[offset + 2] - b);

  const center = offsetOf(0, 0);
  let strongest = center;
  let seesPaper = false;
  for (let dy = -reach; dy <= reach; dy++) {
    for (let dx = -reach; dx <= reach; dx++) {
      const offset = offsetOf(dx, dy);
      seesPaper ||= fromPaper(offset) === 0;
      if (fromPaper(offset) > fromPaper(strongest)) strongest = offset;
    }
  }
  const chosen = seesPaper ? strongest : center;
  return colord({ r: bytes[chosen], g: bytes[chosen + 1], b: bytes[chosen + 2] })
    .toHex()
    .toUpperCase();
}
