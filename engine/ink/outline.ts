import { ellipsePath, polygonPath } from '../drawing/path';
import { PRESSURE, STRIDE, X, Y } from './points';

export const radiusAt = (width: number, pressure: number): number => (width / 2) * (0.8 + 0.4 * pressure);

/** The inked area of points that are relative to (`x`, `y`): a disc at each, and a bar between neighbours. */
export function strokeOutline(points: ArrayLike<number>, x: number, y: number, width: number): number[] {
  const path: number[] = [];
  for (let at = 0; at < points.length; at += STRIDE) {
    const to = { x: x + points[at + X], y: y + points[at + Y] };
    const radius = radiusAt(width, points[at + PRESSURE]);
    path.push(...ellipsePath(to, radius));
    if (at === 0) continue;
    const from = { x: x + points[at - STRIDE + X], y: y + points[at - STRIDE + Y] };
    const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
    const nx = ((to.y - from.y) / length) * radius;
    const ny = ((from.x - to.x) / length) * radius;
    path.push(
      ...polygonPath([
        { x: from.x + nx, y: from.y + ny },
        { x: to.x + nx, y: to.y + ny },
        { x: to.x - nx, y: to.y - ny },
        { x: from.x - nx, y: from.y - ny },
      ]),
    );
  }
  return path;
}
