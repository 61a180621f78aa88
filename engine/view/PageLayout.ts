import { rectAt, type Rect } from '../geometry/rect';
import type { Id } from '../model/ids';
import type { Page } from '../model/page';

const PAGE_GAP = 14;

export interface PageSlot {
  readonly page: Page;
  readonly index: number;
  readonly rect: Rect;
}

/** Pages in one column, in points. They are centred on x = 0, and the first begins at y = 0. */
export class PageLayout {
  readonly slots: readonly PageSlot[];
  readonly width: number = 0;
  readonly height: number = 0;
  private readonly slotsById = new Map<Id, PageSlot>();

  constructor(pages: readonly Page[]) {
    for (const [index, page] of pages.entries()) {
      const top = index ? this.height + PAGE_GAP : 0;
      this.slotsById.set(page.id, {
        page,
        index,
        rect: rectAt(-page.width / 2, top, page.width, page.height),
      });
      this.width = Math.max(this.width, page.width);
      this.height = top + page.height;
    }
    this.slots = [...this.slotsById.values()];
  }

  slotOf(pageId: Id): PageSlot | undefined {
    return this.slotsById.get(pageId);
  }

  nearest(y: number): PageSlot | undefined {
    let low = 0;
    let high = this.slots.length - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.slots[middle].rect.maxY + PAGE_GAP / 2 < y) low = middle + 1;
      else high = middle;
    }
    return this.slots[low];
  }

  between(top: number, bottom: number): readonly PageSlot[] {
    return this.slots.slice(this.nearest(top)?.index, (this.nearest(bottom)?.index ?? 0) + 1);
  }
}
