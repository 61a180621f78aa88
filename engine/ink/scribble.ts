import type { PageContent } from '../document/PageContent';
import { distance, type Point } from '../geometry/point';
import { boundsOfPoints, contains, heightOf, inflate, widthOf } from '../geometry/rect';
import type { StrokeObject } from '../objects/stroke';
import { strokeTouches } from './erase';
import { positionsOf } from './points';

const LEAST_SWINGS = 6;
/** A scribble's length, in diagonals of its box. Cursive stays well under it. */
const LEAST_DENSITY = 3.5;
const COVERED_SHARE = 0.6;

/** How often the values cross most of their range. */
function swings(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const amplitude = 0.55 * (sorted[sorted.length - 1] - sorted[0]);
  let [low, high, direction, count] = [values[0], values[0], 0, 0];
  for (const value of values) {
    [low, high] = [Math.min(low, value), Math.max(high, value)];
    const swung =
      direction <= 0 && value - low > amplitude ? 1 : direction >= 0 && high - value > amplitude ? -1 : 0;
    if (swung) [low, high, direction, count] = [value, value, swung, count + 1];
  }
  return count;
}

function isScribble(points: readonly Point[]): boolean {
  const bounds = boundsOfPoints(points);
  const length = points.slice(1).reduce((sum, point, at) => sum + distance(points[at], point), 0);
  if (length < LEAST_DENSITY * Math.hypot(widthOf(bounds), heightOf(bounds))) return false;
  return [0, 1, 2, 3].some((eighth) => {
    const [cos, sin] = [Math.cos((eighth * Math.PI) / 4), Math.sin((eighth * Math.PI) / 4)];
    return swings(points.map(({ x, y }) => x * cos + y * sin)) >= LEAST_SWINGS;
  });
}

/** The pen strokes that a stroke scribbles out: none, unless it goes back and forth over most of each. */
export function scribbledOut(points: readonly Point[], content: PageContent): StrokeObject[] {
  if (!isScribble(points)) return [];
  const area = inflate(boundsOfPoints(points), 2);
  return content.within(area).filter((object): object is StrokeObject => {
    if (object.kind !== 'stroke' || object.locked || object.payload.isHighlighter) return false;
    const own = positionsOf(object.payload.points, object);
    const covered = own.filter((point) => contains(area, point)).length >= COVERED_SHARE * own.length;
    return (
      covered && points.slice(1).some((to, at) => strokeTouches(object, { from: points[at], to, radius: 2 }))
    );
  });
}
