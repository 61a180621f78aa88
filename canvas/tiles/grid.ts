import { intersection, rectAt, type Rect } from '@/engine/geometry/rect';

/** The squares of a grid that touch `area`, cut off at `limits`, each with a key of its own. */
export function* cellsIn(area: Rect, limits: Rect, size: number): Iterable<[key: string, pixels: Rect]> {
  const wanted = intersection(area, limits);
  if (!wanted) return;
  for (let row = Math.floor(wanted.minY / size); row * size < wanted.maxY; row++) {
    for (let column = Math.floor(wanted.minX / size); column * size < wanted.maxX; column++) {
      const pixels = intersection(rectAt(column * size, row * size, size, size), limits);
      if (pixels) yield [`${column},${row}`, pixels];
    }
  }
}
