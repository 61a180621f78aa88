import { newId } from '../model/ids';
import { createPage, orderAt, type Page, type PageSetup } from '../model/page';
import type { StepKey } from './History';
import type { NotebookDocument } from './NotebookDocument';

const indexOf = (document: NotebookDocument, page: Page): number =>
  document.pages.get().findIndex(({ id }) => id === page.id);

/** The page that would follow this one: the same sheet, with nothing on it. */
export function setupLike({ width, height, paper, paperColor, spacing }: Page): PageSetup {
  return { width, height, paper, paperColor, spacing };
}

export function addPageAfter(
  document: NotebookDocument,
  previous: Page,
  setup: PageSetup = setupLike(previous),
): Page {
  const page = createPage(setup, orderAt(document.pages.get(), indexOf(document, previous) + 1));
  document.edit({ putPages: [page] });
  return page;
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
