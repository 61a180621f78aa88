import { newId } from '../model/ids';
import { createPage, orderAt, type Page, type PageSetup } from '../model/page';
import { templateAfter, templateSetups } from '../planner/sequence';
import type { StepKey } from './History';
import type { NotebookDocument } from './NotebookDocument';

const indexOf = (document: NotebookDocument, page: Page): number =>
  document.pages.get().findIndex(({ id }) => id === page.id);

/** The same sheet, with no template and nothing on it. */
export function setupLike({ width, height, paper, paperColor, spacing }: Page): PageSetup {
  return { width, height, paper, paperColor, spacing };
}

/** Adds at least one page in one undo step, and gives the first. */
export function addPagesAfter(
  document: NotebookDocument,
  previous: Page,
  setups: readonly PageSetup[],
): Page {
  const pages = [...document.pages.get()];
  const start = indexOf(document, previous) + 1;
  const putPages = setups.map((setup, at) => {
    const page = createPage(setup, orderAt(pages, start + at));
    pages.splice(start + at, 0, page);
    return page;
  });
  document.edit({ putPages });
  return putPages[0];
}

/** Adds what comes next: a planner's next day, week or month, or else the same paper. */
export function addPageAfter(document: NotebookDocument, previous: Page): Page {
  const pages = document.pages.get();
  const sheet = setupLike(previous);
  const template = templateAfter(pages, previous);
  return addPagesAfter(document, previous, template ? templateSetups(sheet, template, pages) : [sheet]);
}

export function duplicatePage(document: NotebookDocument, page: Page): Promise<Page> {
  const id = newId();
  return document.withPages([page.id, id], ([content]) => {
    const copy = { ...page, id, order: orderAt(document.pages.get(), indexOf(document, page) + 1) };
    document.edit({
      putPages: [copy],
      put: content.all().map((object) => ({ ...object, id: newId(), pageId: id })),
    });
    return copy;
  });
}

export function movePage(document: NotebookDocument, page: Page, toIndex: number, step?: StepKey): void {
  const others = document.pages.get().filter(({ id }) => id !== page.id);
  document.edit({ putPages: [{ ...page, order: orderAt(others, toIndex) }] }, step);
}

/** A notebook always has a page, so deleting its only one leaves a fresh one like it. */
export function deletePage(document: NotebookDocument, page: Page): void {
  const pages = document.pages.get();
  const putPages = pages.length === 1 ? [createPage(setupLike(page), orderAt(pages, 1))] : [];
  document.edit({ deletePages: [page.id], putPages });
}
