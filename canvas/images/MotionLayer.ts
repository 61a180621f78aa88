import type { Revision } from '@/engine/document/change';
import { heightOf, inflate, overlaps, type Rect } from '@/engine/geometry/rect';
import type { Id } from '@/engine/model/ids';
import { pageRect } from '@/engine/model/page';
import { boundsOf, byStackOrder } from '@/engine/objects/operations';
import type { PictureObject } from '@/engine/objects/picture';
import type { CanvasObject } from '@/engine/objects/registry';

import type { PageBox } from '../display/display';
import type { PageSource } from '../tiles/PageSource';
import { GifSprite } from './GifSprite';

/** GIFs this near, in view heights, are loaded before they come into view. */
const LOOK_AHEAD = 0.25;

const isGif = (object?: CanvasObject): object is PictureObject => object?.kind === 'gif';

/** A page's GIFs. They lie between the tiled layers and in neither, so that playing them repaints no tile. */
export class MotionLayer {
  private gifs: PictureObject[];
  private readonly sprites = new Map<Id, GifSprite>();
  private shown: PictureObject[] = [];
  private view?: Rect;

  constructor(
    private readonly box: PageBox,
    private readonly source: PageSource,
  ) {
    this.gifs = source.content.where(isGif);
  }

  cover(view: Rect): void {
    this.view = view;
    this.refresh();
  }

  revise({ before, after }: Revision<CanvasObject>): void {
    if (!isGif(before) && !isGif(after)) return;
    const others = this.gifs.filter(({ id }) => id !== before?.id);
    this.gifs = isGif(after) ? [...others, after].sort(byStackOrder) : others;
    this.refresh();
  }

  /** Catches up with the view, the page's GIFs, and which of them a tool has hidden. */
  refresh(): void {
    const { view, sprites } = this;
    if (!view) return;
    const reach = inflate(view, heightOf(view) * LOOK_AHEAD);
    const near = this.gifs.filter((gif) => overlaps(boundsOf(gif), reach));
    for (const [id, sprite] of sprites) {
      if (near.some((gif) => gif.id === id && gif.payload.assetId === sprite.assetId)) continue;
      sprite.dispose();
      sprites.delete(id);
    }
    const shown = near.filter(({ id }) => !this.source.hidden.has(id));
    if (shown.length !== this.shown.length || shown.some((gif, at) => gif !== this.shown[at]))
      this.stack(shown);
    for (const gif of shown) sprites.get(gif.id)?.setSeen(overlaps(boundsOf(gif), view));
  }

  dispose(): void {
    for (const sprite of this.sprites.values()) sprite.dispose();
  }

  /** Planes of one layer stack in the order in which they were added. */
  private stack(gifs: PictureObject[]): void {
    for (const sprite of this.sprites.values()) sprite.hide();
    for (const gif of gifs) {
      const sprite = this.sprites.get(gif.id) ?? new GifSprite(gif.payload.assetId);
      this.sprites.set(gif.id, sprite);
      sprite.show(gif, pageRect(this.source.page), this.box.addPlane('motion'));
    }
    this.shown = gifs;
  }
}
