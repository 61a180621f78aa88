import type { Id } from '../model/ids';
import type { Notebook } from '../model/notebook';
import type { Page } from '../model/page';
import type { CanvasObject } from '../objects/registry';

/** A whole notebook, read a page at a time so that a large one is never all in memory. */
export interface NotebookContents {
  readonly notebook: Notebook;
  /** In order. */
  readonly pages: readonly Page[];
  objectsOf(pageId: Id): Promise<readonly CanvasObject[]>;
}
