import { chain, scaling, type Matrix } from '@/engine/geometry/matrix';
import { heightOf, overlaps, union, widthOf, type Rect } from '@/engine/geometry/rect';
import type { Page } from '@/engine/model/page';
import { boundsOf, byStackOrder } from '@/engine/objects/operations';
import type { CanvasObject } from '@/engine/objects/registry';

import type { PageBox } from '../display/display';
import { objectDrawings } from '../paint/pageDrawings';
import { TilePlane } from '../tiles/TilePlane';

/** The longest side, in pixels. A larger selection is a little soft while it moves. */
const MOST_PIXELS = 2048;

interface LiftedPicture {
  place(matrix: Matrix): void;
  dispose(): void;
}

/** Paints objects once into a plane of their own, which can then move over the pages for nothing. */
export function liftedPicture(
  box: PageBox,
  page: Page,
  objects: readonly CanvasObject[],
  sharpScale: number,
): LiftedPicture {
  const stack = [...objects].sort(byStackOrder);
  const bounds = stack.map(boundsOf).reduce<Rect>(union, boundsOf(stack[0]));
  const scale = Math.min(sharpScale, MOST_PIXELS / Math.max(widthOf(bounds), heightOf(bounds)));
  const tiles = new TilePlane(box.addPlane('floating'), scale, {
    bounds,
    priority: -100,
    drawingsIn(rect) {
      const within = stack.filter((object) => overlaps(boundsOf(object), rect));
      return within.length ? objectDrawings(within, page) : undefined;
    },
    onPainted() {},
  });
  tiles.cover(bounds);
  return {
    place: (matrix) => tiles.plane.place(chain(scaling(1 / scale, 1 / scale), matrix)),
    dispose: () => tiles.dispose(),
  };
}
