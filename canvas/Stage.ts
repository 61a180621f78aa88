import { subjectOf, type Change } from '@/engine/document/change';
import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import { Signal, Watched, type Unsubscribe } from '@/engine/events';
import type { Point } from '@/engine/geometry/point';
import type { PalmGuard } from '@/engine/input/PalmGuard';
import { PointerRouter } from '@/engine/input/PointerRouter';
import type { Id } from '@/engine/model/ids';
import type { Page } from '@/engine/model/page';
import type { CanvasObject } from '@/engine/objects/registry';
import type { Lifted, Sketch, SketchStyle, ToolHost } from '@/engine/tools/tool';
import type { Bookmark } from '@/engine/view/bookmark';
import { Camera, type Viewport } from '@/engine/view/Camera';
import { PageLayout } from '@/engine/view/PageLayout';
import { lightTick } from '@/services/haptics';

import type { Display } from './display/display';
import { pauseBackgroundPainting } from './paint/scheduler';
import { StagedPage } from './StagedPage';

const SETTLE_MS = 150;
/** Pages this near, in view heights, are brought into memory before they are needed. */
const LOOK_AHEAD = 0.5;

/** One view of a notebook: its camera, its input, and the pages near it. Tools work through it. */
export class Stage implements ToolHost {
  readonly camera = new Camera();
  readonly input: PointerRouter;
  /** The ids of the pages near the view whose objects are in memory, in order. */
  readonly loadedPages = new Watched<readonly Id[]>([]);
  /** The camera has come to rest. */
  readonly settled = new Signal();
  readonly loadFailed = new Signal<unknown>();
  readonly tick = lightTick;
  private readonly pages = new Map<Id, StagedPage>();
  private display?: Display;
  private sharpZoom?: number;
  private settling?: ReturnType<typeof setTimeout>;

  constructor(
    readonly document: NotebookDocument,
    private readonly start?: Bookmark,
    palmGuard?: PalmGuard,
  ) {
    const isLoaded = (pageId: Id): boolean => this.pages.get(pageId)?.tiles !== undefined;
    this.input = new PointerRouter(this.camera, document, isLoaded, palmGuard);
    this.camera.setLayout(new PageLayout(document.pages.get()));
  }

  /** Shows the notebook on a display until the result is called. */
  readonly attach = (display: Display): Unsubscribe => {
    this.display = display;
    const subscriptions = [
      this.document.pages.subscribe((pages) => this.layOut(pages)),
      this.document.changes.subscribe((change) => this.show(change)),
      this.camera.pose.subscribe(() => this.follow()),
      this.input.isWriting.subscribe(pauseBackgroundPainting),
    ];
    this.layOut(this.document.pages.get());
    return () => {
      this.input.dispose();
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(this.settling);
      for (const pageId of [...this.pages.keys()]) this.unstage(pageId);
      this.display = undefined;
    };
  };

  resize(viewport: Viewport): void {
    const first = !this.camera.viewport.width;
    if (first) this.camera.viewport = viewport;
    if (first) this.camera.restore(this.start);
    else this.camera.setViewport(viewport);
  }

  zoom(): number {
    return this.camera.zoom;
  }

  sketch(pageId: Id, style?: SketchStyle): Sketch {
    return this.staged(pageId)?.sketch(style) ?? { update() {}, dismiss() {} };
  }

  hide(pageId: Id, ids: readonly Id[]): () => void {
    return this.staged(pageId)?.hide(ids) ?? (() => {});
  }

  lift(pageId: Id, objects: readonly CanvasObject[]): Lifted {
    return this.staged(pageId)?.lift(objects) ?? { place() {}, drop() {} };
  }

  locate(pageId: Id, point: Point): { page: Page; point: Point } {
    const { camera } = this;
    const from = camera.layout.slotOf(pageId);
    if (!from) throw new Error(`Page ${pageId} is not in the notebook`);
    const onScreen = camera.toScreen(from, point);
    const nearest = camera.slotAt(onScreen);
    if (!nearest || nearest === from || !this.document.content(nearest.page.id))
      return { page: from.page, point };
    return { page: nearest.page, point: camera.toPage(nearest, onScreen) };
  }

  /** The page on stage, brought there if it is not; nothing if it is deleted or the view is gone. */
  staged(pageId: Id): StagedPage | undefined {
    const slot = this.camera.layout.slotOf(pageId);
    if (!slot || !this.display) return undefined;
    let page = this.pages.get(pageId);
    if (!page) {
      const onLoaded = (error?: unknown): void => (error ? this.loadFailed.emit(error) : this.cover());
      page = new StagedPage(this.display.addPage(), slot, this.camera, this.document, onLoaded);
      this.pages.set(pageId, page);
      page.follow(false);
    }
    return page;
  }

  private unstage(pageId: Id): void {
    this.pages.get(pageId)?.dispose();
    this.pages.delete(pageId);
  }

  private layOut(pages: readonly Page[]): void {
    const layout = new PageLayout(pages);
    for (const [pageId, staged] of this.pages) {
      const slot = layout.slotOf(pageId);
      const { width, height } = staged.slot.page;
      if (slot?.page.width === width && slot.page.height === height) staged.setSlot(slot);
      else this.unstage(pageId);
    }
    this.camera.setLayout(layout);
  }

  private show({ objects }: Change): void {
    for (const revision of objects) this.pages.get(subjectOf(revision).pageId)?.tiles?.revise(revision);
  }

  private follow(): void {
    if (!this.camera.viewport.width) return;
    this.sharpZoom ??= this.camera.zoom;
    this.cover();
    clearTimeout(this.settling);
    this.settling = setTimeout(() => {
      this.sharpZoom = this.camera.zoom;
      this.cover();
      for (const page of this.pages.values()) page.reframeSketches();
      this.settled.emit();
    }, SETTLE_MS);
  }

  private cover(): void {
    const { minY, maxY } = this.camera.visibleRect;
    const ahead = (maxY - minY) * LOOK_AHEAD;
    const near = this.camera.layout.between(minY - ahead, maxY + ahead).map(({ page }) => page.id);
    for (const [pageId, page] of this.pages) {
      if (!near.includes(pageId) && !page.isPinned && !this.input.isWriting.get()) this.unstage(pageId);
    }
    for (const pageId of near) this.staged(pageId);
    for (const page of this.pages.values()) page.follow(this.sharpZoom === this.camera.zoom);

    const loaded = near.filter((pageId) => this.pages.get(pageId)?.tiles);
    if (loaded.join() !== this.loadedPages.get().join()) this.loadedPages.set(loaded);
  }
}
