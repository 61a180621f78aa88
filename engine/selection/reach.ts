import { LASSO_POINTS } from '@/constants/lasso';

import { chain, mapRect, scaling, translation, type Matrix } from '../geometry/matrix';
import { clamp, distance, type Point } from '../geometry/point';
import { boundsOfPoints, centerOf, heightOf, widthOf, type Rect } from '../geometry/rect';
import { pageRect, type Page } from '../model/page';
import { transformObject } from '../objects/operations';
import type { CanvasObject } from '../objects/registry';
import { extentOf, landmarksOf } from './extent';

/** Finishes a transformed object with what the engine cannot know, such as the height of reflowed text. */
export type Refit = (object: CanvasObject, page: Page) => CanvasObject;

/** The opposite corners of the part of an object that must lie on the page: all of a small one. */
function footholdOf(object: CanvasObject, page: Page): Point[] {
  const middle = centerOf(pageRect(page));
  const innermost = landmarksOf(object).reduce((best, point) =>
    distance(point, middle) < distance(best, middle) ? point : best,
  );
  const { minX, minY, maxX, maxY } = extentOf(object);
  return [-LASSO_POINTS.keptOnPage, LASSO_POINTS.keptOnPage].map((by) => ({
    x: clamp(innermost.x + by, minX, maxX),
    y: clamp(innermost.y + by, minY, maxY),
  }));
}

/** The least shift that brings `rect` onto the page, after shrinking it if it cannot fit. Nothing if it is there. */
function fitOnPage(rect: Rect, { width, height }: Page): Matrix | undefined {
  const scale = Math.min(1, width / widthOf(rect), height / heightOf(rect));
  const shrink = scaling(scale, scale, centerOf(rect));
  const { minX, minY, maxX, maxY } = mapRect(shrink, rect);
  const [dx, dy] = [clamp(0, -minX, width - maxX), clamp(0, -minY, height - maxY)];
  return dx || dy || scale < 1 ? chain(shrink, translation(dx, dy)) : undefined;
}

/** Transforms objects as one group, then brings the group back until each of them can be reached on the page. */
export function placeOnPage(
  objects: readonly CanvasObject[],
  matrix: Matrix,
  page: Page,
  refit: Refit,
): CanvasObject[] {
  if (!objects.length) return [];
  const moved = objects.map((object) => refit(transformObject(object, matrix), page));
  const back = fitOnPage(boundsOfPoints(moved.flatMap((object) => footholdOf(object, page))), page);
  return back ? moved.map((object) => refit(transformObject(object, back), page)) : moved;
}
