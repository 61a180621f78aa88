import { LASSO_POINTS } from '@/constants/lasso';

import type { StepKey } from '../document/History';
import { rotation, scaling, translation, type Matrix } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import { centerOf } from '../geometry/rect';
import { newId } from '../model/ids';
import type { Page } from '../model/page';
import type { CanvasObject } from '../objects/registry';
import { extentOfAll } from './extent';
import type { Selected, Selection } from './Selection';

/** Puts what `change` makes of the selection, as one edit. */
export function revise(
  selection: Selection,
  change: (selected: Selected) => readonly CanvasObject[],
  step?: StepKey,
): void {
  const selected = selection.current.get();
  if (selected) selection.document.edit({ put: change(selected) }, step);
}

export const transformSelection = (selection: Selection, matrix: Matrix): void =>
  revise(selection, ({ free, page }) => selection.place(free, matrix, page));

/** Text that sits on the paper's lines springs back from a small step up or down, so it takes a whole line. */
export const nudgeSelection = (selection: Selection, { x, y }: Point, step?: StepKey): void =>
  revise(
    selection,
    ({ free, page }) => {
      const moved = selection.place(free, translation(x, y), page);
      const sprangBack =
        y !== 0 && moved.every((object, at) => Math.abs(object.y - free[at].y) < Math.abs(y) / 2);
      return sprangBack ? selection.place(free, translation(x, Math.sign(y) * page.spacing), page) : moved;
    },
    step,
  );

export const turnSelection = (selection: Selection, degrees: number): void =>
  revise(selection, ({ free, page }) =>
    selection.place(free, rotation(degrees, centerOf(extentOfAll(free))), page),
  );

export function flipSelection(selection: Selection, axis: 'x' | 'y'): void {
  const sign = axis === 'x' ? -1 : 1;
  revise(selection, ({ free, page }) =>
    selection.place(free, scaling(sign, -sign, centerOf(extentOfAll(free))), page),
  );
}

export const lockSelection = (selection: Selection, locked: boolean): void =>
  revise(selection, ({ objects }) =>
    objects.filter((object) => object.locked !== locked).map((object) => ({ ...object, locked })),
  );

export function deleteSelection(selection: Selection): void {
  selection.document.edit({ delete: selection.current.get()?.free });
}

function onTopOf(
  selection: Selection,
  page: Page,
  objects: readonly CanvasObject[],
  matrix: Matrix,
): CanvasObject[] {
  const z = selection.document.content(page.id)?.nextZ ?? 0;
  return selection
    .place(objects, matrix, page)
    .map((object, at) => ({ ...object, pageId: page.id, z: z + at }));
}

/** `matrix` leads into the coordinates of `page`, which must be in memory. */
export function moveSelectionTo(selection: Selection, page: Page, matrix: Matrix): void {
  const selected = selection.current.get();
  if (!selected?.free.length) return;
  if (selected.page.id === page.id) return transformSelection(selection, matrix);
  const moved = onTopOf(selection, page, selected.free, matrix);
  selection.document.edit({ delete: selected.free, put: moved });
  selection.set(moved);
}

/** Puts unlocked copies on a page that is in memory, and selects them. */
export function putCopies(
  selection: Selection,
  objects: readonly CanvasObject[],
  page: Page,
  matrix: Matrix,
): void {
  const copies = onTopOf(selection, page, objects, matrix).map(({ authorId: _, ...object }) => ({
    ...object,
    id: newId(),
    locked: false,
  }));
  selection.document.edit({ put: copies });
  selection.set(copies);
}

export function duplicateSelection(selection: Selection): void {
  const selected = selection.current.get();
  if (!selected) return;
  const { objects, page } = selected;
  const { maxX, maxY } = extentOfAll(objects);
  const offset = (room: number): number =>
    LASSO_POINTS.copyOffset * (room < LASSO_POINTS.copyOffset ? -1 : 1);
  putCopies(selection, objects, page, translation(offset(page.width - maxX), offset(page.height - maxY)));
}
