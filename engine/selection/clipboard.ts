import { LASSO_POINTS } from '@/constants/lasso';

import { Watched } from '../events';
import { translation } from '../geometry/matrix';
import { distance, type Point } from '../geometry/point';
import { boundsOfPoints, centerOf, contains, inflate, type Rect } from '../geometry/rect';
import type { Page } from '../model/page';
import type { CanvasObject } from '../objects/registry';
import { deleteSelection, putCopies } from './edits';
import { extentOf, extentOfAll } from './extent';
import type { Selection } from './Selection';

/** Shared by all notebooks. It lasts as long as the app runs, and so do the assets that its objects name. */
export const clipboard = new Watched<readonly CanvasObject[]>([]);

export function copySelection(selection: Selection): void {
  const selected = selection.current.get();
  if (selected) clipboard.set(selected.objects);
}

export function cutSelection(selection: Selection): void {
  const selected = selection.current.get();
  if (!selected?.free.length) return;
  clipboard.set(selected.free);
  deleteSelection(selection);
}

/** Centres the copies on a point of a page that is in memory, stepping aside while they would hide their like. */
export function pasteAt(selection: Selection, page: Page, point: Point): void {
  const objects = clipboard.get();
  const content = selection.document.content(page.id);
  if (!objects.length || !content) return;
  const from = centerOf(extentOfAll(objects));
  const first = centerOf(extentOf(objects[0]));
  const isTaken = (dx: number, dy: number): boolean => {
    const spot = { x: first.x + dx, y: first.y + dy };
    return content
      .within(inflate(boundsOfPoints([spot]), 1))
      .some((other) => other.kind === objects[0].kind && distance(centerOf(extentOf(other)), spot) < 1);
  };
  let [dx, dy] = [point.x - from.x, point.y - from.y];
  while (isTaken(dx, dy)) [dx, dy] = [dx + LASSO_POINTS.copyOffset, dy + LASSO_POINTS.copyOffset];
  putCopies(selection, objects, page, translation(dx, dy));
}

/** Pastes where the objects were if that part of the page is in `view`, and else in the middle of it. */
export function pasteInView(selection: Selection, page: Page, view: Rect): void {
  const origin = centerOf(extentOfAll(clipboard.get()));
  pasteAt(selection, page, contains(view, origin) ? origin : centerOf(view));
}
