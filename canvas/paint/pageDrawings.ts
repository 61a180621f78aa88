import type { PageContent } from '@/engine/document/PageContent';
import { drawingBounds } from '@/engine/drawing/bounds';
import { InkJoiner } from '@/engine/drawing/InkJoiner';
import type { DrawOp } from '@/engine/drawing/ops';
import { overlaps, type Rect } from '@/engine/geometry/rect';
import type { Notebook } from '@/engine/model/notebook';
import type { Page } from '@/engine/model/page';
import { drawingOf } from '@/engine/objects/operations';
import { kindOf, type CanvasObject } from '@/engine/objects/registry';
import { backdropOf } from '@/engine/paper/backdrop';

/** Drawings from the bottom up. Each is worked out only when its turn comes. */
export type Drawings = Iterable<readonly DrawOp[]>;

/** Fewer objects are painted one by one, so that their soft edges come out exactly as when they were written. */
const CROWD = 200;

/** With `smallScale`, in pixels a point, detail that would not show at that size is left out. */
export function* objectDrawings(objects: readonly CanvasObject[], page: Page, smallScale?: number): Drawings {
  const joiner = new InkJoiner();
  for (const object of objects) {
    const ops =
      (smallScale && kindOf(object).drawSmall?.(object, page, smallScale)) || drawingOf(object, page);
    yield object.kind === 'stroke' && objects.length > CROWD ? joiner.add(ops) : [...joiner.flush(), ...ops];
  }
  yield joiner.flush();
}

export function* backdropDrawings(page: Page, notebook: Notebook, rect: Rect): Drawings {
  for (const op of backdropOf(page, notebook)) {
    const bounds = drawingBounds([op]);
    if (bounds && overlaps(bounds, rect)) yield [op];
  }
}

/** All that a part of a page shows. */
export function* pageDrawings(page: Page, notebook: Notebook, content: PageContent, rect: Rect): Drawings {
  yield* backdropDrawings(page, notebook, rect);
  yield* objectDrawings(content.within(rect), page);
}
