import { PAPER_TONES } from '@/constants/paper';
import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import type { Id } from '@/engine/model/ids';
import { pageRect } from '@/engine/model/page';
import type { CanvasObject } from '@/engine/objects/registry';
import type { Lifted, Sketch, SketchStyle } from '@/engine/tools/tool';
import type { Camera } from '@/engine/view/Camera';
import type { PageSlot } from '@/engine/view/PageLayout';

import type { PageBox } from './display/display';
import { liftedPicture } from './live/liftedPicture';
import { LiveSketch, type SketchFrame } from './live/LiveSketch';
import { PageSource } from './tiles/PageSource';
import { PageTiles } from './tiles/PageTiles';
import { TILE_PIXELS } from './tiles/TilePlane';

/** Tiles take about 16 bytes for each pixel that they cover. Past this, the ring around the view narrows. */
const TILE_BYTE_CAP = 128 * 1024 * 1024;

/** A page near the view: its objects in memory, its tiles, and what tools draw over it. */
export class StagedPage {
  /** Set once the page's objects are in memory. */
  tiles?: PageTiles;
  private readonly sketches = new Set<LiveSketch>();
  private readonly release: () => void;
  private pins = 0;
  private disposed = false;

  constructor(
    readonly box: PageBox,
    public slot: PageSlot,
    private readonly camera: Camera,
    document: NotebookDocument,
    onLoaded: (error?: unknown) => void,
  ) {
    this.setSlot(slot);
    const { loaded, release } = document.hold(slot.page.id);
    this.release = release;
    loaded.then((content) => {
      if (this.disposed) return;
      this.tiles = new PageTiles(box, new PageSource(this.slot.page, document.notebook.get(), content));
      onLoaded();
    }, onLoaded);
  }

  /** A tool is using the page, so it must stay even when it is scrolled far away. */
  get isPinned(): boolean {
    return this.pins > 0;
  }

  setSlot(slot: PageSlot): void {
    const { page, index } = slot;
    if (page !== this.slot.page) this.tiles?.setPage(page);
    this.slot = slot;
    this.box.describe({ number: index + 1, ...page, color: PAPER_TONES[page.paperColor].paper });
  }

  follow(sharpen: boolean): void {
    const { camera } = this;
    const { width, height, density } = camera.viewport;
    const { view, scale } = this.frame();
    const bytes = (width * density + 2 * TILE_PIXELS) * (height * density + 2 * TILE_PIXELS) * 16;
    this.box.place({ ...camera.originOf(this.slot), zoom: camera.zoom });
    this.tiles?.cover(view, scale, bytes < TILE_BYTE_CAP ? TILE_PIXELS : TILE_PIXELS / 4, sharpen);
  }

  reframeSketches(): void {
    for (const sketch of this.sketches) sketch.reframe(this.frame());
  }

  sketch({ layer = 'top', ...style }: SketchStyle = {}): Sketch {
    const sketch = new LiveSketch(this.box.addPlane(layer, style), this.frame());
    this.sketches.add(sketch);
    const unpin = this.pin(() => this.sketches.delete(sketch) && sketch.dispose());
    return {
      update: (tail, settled) => sketch.update(tail, settled),
      dismiss: () => this.whenCurrent(unpin),
    };
  }

  hide(ids: readonly Id[]): () => void {
    const { tiles } = this;
    tiles?.conceal(ids, 1);
    return this.pin(() => !this.disposed && tiles?.conceal(ids, -1));
  }

  lift(objects: readonly CanvasObject[]): Lifted {
    const show = this.hide(objects.map(({ id }) => id));
    const picture = liftedPicture(this.box, this.slot.page, objects, this.frame().scale);
    const unpin = this.pin(picture.dispose);
    return {
      place: picture.place,
      drop: () => {
        show();
        this.whenCurrent(unpin);
      },
    };
  }

  dispose(): void {
    this.disposed = true;
    this.tiles?.dispose();
    this.tiles = undefined;
    for (const sketch of this.sketches) sketch.dispose();
    this.sketches.clear();
    this.box.remove();
    this.release();
  }

  /** The result undoes the pin and calls `end`, the first time only. */
  private pin(end: () => unknown): () => void {
    let pinned = true;
    this.pins++;
    return () => {
      if (!pinned) return;
      pinned = false;
      this.pins--;
      end();
    };
  }

  private whenCurrent(callback: () => void): void {
    if (this.tiles) this.tiles.whenCurrent(callback);
    else callback();
  }

  private frame(): SketchFrame {
    const { camera, slot } = this;
    return {
      bounds: pageRect(slot.page),
      view: camera.viewOn(slot),
      scale: camera.zoom * camera.viewport.density,
    };
  }
}
