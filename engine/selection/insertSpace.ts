import { LASSO_POINTS } from '@/constants/lasso';

import type { PageContent } from '../document/PageContent';
import { setupLike } from '../document/pageEdits';
import { translation } from '../geometry/matrix';
import { centerOf, heightOf } from '../geometry/rect';
import { createPage, orderAt, type Page } from '../model/page';
import type { CanvasObject } from '../objects/registry';
import { extentOf, extentOfAll } from './extent';
import type { Selection } from './Selection';

const below = (objects: readonly CanvasObject[], y: number): CanvasObject[] =>
  objects.filter((object) => centerOf(extentOf(object)).y >= y);

/** What a line at `y` pushes: every unlocked object that is mostly below it. */
export const pushedBy = (content: PageContent, y: number): CanvasObject[] =>
  below(content.all(), y).filter(({ locked }) => !locked);

/** How far a drag of `wanted` pushes: whole rulings on ruled paper, and never up past the page's top. */
export function pushDistance(page: Page, top: number, wanted: number): number {
  const isRuled = page.paper !== 'blank' && !page.pdfPageNo && !page.templateKind;
  const step = isRuled ? page.spacing : 1;
  return Math.max(Math.round(wanted / step), Math.ceil(-Math.max(0, top) / step)) * step;
}

/** What would pass the page's end, with the rest of its line of writing. */
function overflowOf(objects: readonly CanvasObject[], page: Page, by: number): CanvasObject[] {
  const passing = by > 0 ? objects.filter((object) => extentOf(object).maxY + by > page.height) : [];
  // The second look takes in dots and accents, which lie above the letters that the first one found.
  const beside = below(objects, extentOfAll(passing).minY);
  return below(objects, extentOfAll(beside).minY - LASSO_POINTS.lineGap);
}

/** Pushes what is below `y`, as one edit. What no longer fits goes to a new page after this one, which is returned. */
export function insertSpace(
  selection: Selection,
  page: Page,
  y: number,
  by: number,
): Promise<Page | undefined> {
  const { document } = selection;
  const pages = document.pages.get();
  const next = createPage(setupLike(page), orderAt(pages, pages.findIndex(({ id }) => id === page.id) + 1));
  return document.withPages([page.id, next.id], ([content]) => {
    const objects = pushedBy(content, y);
    const leaving = new Set(overflowOf(objects, page, by));
    const staying = objects.filter((object) => !leaving.has(object));
    const extent = extentOfAll([...leaving]);
    const top = Math.min(LASSO_POINTS.pageMargin, Math.max(0, page.height - heightOf(extent)));
    const arriving = selection.place(
      [...leaving],
      translation(0, pushDistance(next, extent.minY, top - extent.minY)),
      next,
    );
    document.edit({
      putPages: leaving.size ? [next] : [],
      delete: [...leaving],
      put: [
        ...selection.place(staying, translation(0, by), page),
        ...arriving.map((object) => ({ ...object, pageId: next.id })),
      ],
    });
    return leaving.size ? next : undefined;
  });
}
