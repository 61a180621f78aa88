import type { PageContent } from '../document/PageContent';
import type { Point } from '../geometry/point';
import { boundsOfPoints } from '../geometry/rect';
import { encloses } from '../geometry/trace';
import { bandOf } from '../objects/operations';
import type { CanvasObject, KIND_NAMES } from '../objects/registry';
import { evenPointsOf } from './extent';

/** What the lasso's filter tells apart. */
export const CATEGORIES = ['ink', 'highlights', 'shapes', 'text', 'pictures', 'media', 'links'] as const;
export type Category = (typeof CATEGORIES)[number];

const CATEGORY_OF_KIND: Record<(typeof KIND_NAMES)[number], Category> = {
  stroke: 'ink',
  shape: 'shapes',
  text: 'text',
  image: 'pictures',
  gif: 'pictures',
  sticker: 'pictures',
  audio: 'media',
  video: 'media',
  link: 'links',
};

export const categoryOf = (object: CanvasObject): Category =>
  bandOf(object) === 'highlight' ? 'highlights' : CATEGORY_OF_KIND[object.kind];

export const except = (objects: readonly CanvasObject[], ignored: readonly Category[]): CanvasObject[] =>
  objects.filter((object) => !ignored.includes(categoryOf(object)));

/** The objects of which more than half lies inside the loop, which closes by itself. */
export const enclosedBy = (content: PageContent, loop: readonly Point[]): CanvasObject[] =>
  content.within(boundsOfPoints(loop)).filter((object) => {
    const points = evenPointsOf(object);
    return points.filter((point) => encloses(loop, point)).length * 2 > points.length;
  });

/** The topmost object at a point. Ink that is hit squarely wins over ink above it that is only near. */
export function objectAt(
  content: PageContent,
  point: Point,
  reach: number,
  ignored: readonly Category[],
): CanvasObject | undefined {
  const topmost = (radius: number): CanvasObject | undefined =>
    except(content.touchedBy({ from: point, to: point, radius }), ignored).at(-1);
  const [near, hit] = [topmost(reach), topmost(0)];
  return near && hit && bandOf(hit) === bandOf(near) ? hit : near;
}
