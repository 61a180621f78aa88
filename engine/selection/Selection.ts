import { subjectOf, type Change } from '../document/change';
import type { NotebookDocument } from '../document/NotebookDocument';
import { Watched } from '../events';
import type { Matrix } from '../geometry/matrix';
import type { Id } from '../model/ids';
import type { Page } from '../model/page';
import { byStackOrder } from '../objects/operations';
import type { CanvasObject } from '../objects/registry';
import { placeOnPage, type Refit } from './reach';

export interface Selected {
  readonly page: Page;
  /** In stack order, and never empty. */
  readonly objects: readonly CanvasObject[];
  /** The ones that are not locked. */
  readonly free: readonly CanvasObject[];
}

/** Some objects of one page, as they now are. It keeps that page in memory, and follows every change to it. */
export class Selection {
  readonly current = new Watched<Selected | undefined>(undefined);
  private letGo?: () => void;

  constructor(
    readonly document: NotebookDocument,
    private readonly refit: Refit = (object) => object,
  ) {}

  /** The objects must share a page that is in memory. Any that are no longer on it are left out. */
  set(objects: readonly CanvasObject[]): void {
    const previous = this.letGo;
    const selected = objects.length ? this.read(objects[0].pageId, objects) : undefined;
    this.letGo = selected && this.follow(selected);
    previous?.();
    this.current.set(selected);
  }

  readonly clear = (): void => this.set([]);

  /** What objects become when `matrix` puts them on `page`, where each must stay within reach. */
  place(objects: readonly CanvasObject[], matrix: Matrix, page: Page): CanvasObject[] {
    return placeOnPage(objects, matrix, page, this.refit);
  }

  private read(pageId: Id, wanted: readonly CanvasObject[]): Selected | undefined {
    const page = this.document.page(pageId);
    const content = this.document.content(pageId);
    const ids = new Set(wanted.map(({ id }) => id));
    const objects = [...ids].flatMap((id) => content?.get(id) ?? []).sort(byStackOrder);
    if (!page || !objects.length) return undefined;
    return { page, objects, free: objects.filter(({ locked }) => !locked) };
  }

  private follow({ page, objects }: Selected): () => void {
    const ids = new Set([page.id, ...objects.map(({ id }) => id)]);
    const concerns = (change: Change): boolean =>
      [...change.objects, ...change.pages].some((revision) => ids.has(subjectOf<{ id: Id }>(revision).id));
    const { release } = this.document.hold(page.id);
    const unsubscribe = this.document.changes.subscribe((change) => concerns(change) && this.set(objects));
    return () => {
      unsubscribe();
      release();
    };
  }
}
