import type { PageContent } from '@/engine/document/PageContent';
import type { Rect } from '@/engine/geometry/rect';
import type { Id } from '@/engine/model/ids';
import type { Notebook } from '@/engine/model/notebook';
import type { Page } from '@/engine/model/page';
import { BANDS, type Band } from '@/engine/objects/kind';
import { bandOf } from '@/engine/objects/operations';
import type { CanvasObject } from '@/engine/objects/registry';

import { backdropDrawings, objectDrawings, type Drawings } from '../paint/pageDrawings';

/** The bands that each tiled layer holds. The live highlighter and GIFs lie between `base` and `ink`. */
export const BANDS_IN = {
  preview: BANDS,
  base: ['picture', 'highlight'],
  ink: ['ink'],
} as const satisfies Record<string, readonly Band[]>;

export type TiledLayer = keyof typeof BANDS_IN;

export const holds = (layer: TiledLayer, object: CanvasObject): boolean =>
  (BANDS_IN[layer] as readonly Band[]).includes(bandOf(object));

/** What one page's tiles are painted from. */
export class PageSource {
  /** Objects that a tool shows by other means for now, each with the number of tools that do. */
  readonly hidden = new Map<Id, number>();

  constructor(
    public page: Page,
    private readonly notebook: Notebook,
    readonly content: PageContent,
  ) {}

  drawingsIn(layer: TiledLayer, rect: Rect, scale: number): Drawings | undefined {
    const { page, notebook } = this;
    const objects = this.content.within(
      rect,
      (object) => holds(layer, object) && !this.hidden.has(object.id),
    );
    const backdrop = layer === 'ink' ? [] : [...backdropDrawings(page, notebook, rect)];
    // The display itself shows the sheet's colour, so bare paper needs no pixels.
    if (backdrop.length <= 1 && !objects.length) return undefined;
    return (function* () {
      yield* backdrop;
      yield* objectDrawings(objects, page, layer === 'preview' ? scale : undefined);
    })();
  }
}
