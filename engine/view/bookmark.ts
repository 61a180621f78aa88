import type { Id } from '../model/ids';

/** A place in a notebook: the point of a page at the top centre of the view. */
export interface Bookmark {
  readonly pageId: Id;
  readonly x: number;
  readonly y: number;
  /** As a multiple of the zoom that fits the page's width, so that it suits a window of another size too. */
  readonly magnification: number;
}
