import { ZOOM_RANGE } from '@/constants/limits';

import { Watched } from '../events';
import { clamp, type Point } from '../geometry/point';
import { centerOf, heightOf, widthOf, type Rect } from '../geometry/rect';
import type { Id } from '../model/ids';
import type { Bookmark } from './bookmark';
import { PageLayout, type PageSlot } from './PageLayout';

/** A point of the layout shows at `x + zoom * its x`, and likewise for y. */
export interface Pose extends Point {
  readonly zoom: number;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
  /** Device pixels in one of the view's. */
  readonly density: number;
  /** How far the first and last page can scroll in from the edges, to be clear of what floats there. */
  readonly top: number;
  readonly bottom: number;
}

const SIDE_MARGIN = 12;

/** Which part of the pages a view shows. */
export class Camera {
  readonly pose = new Watched<Pose>({ x: 0, y: 0, zoom: 1 });
  layout = new PageLayout([]);
  viewport: Viewport = { width: 0, height: 0, density: 1, top: 0, bottom: 0 };

  get zoom(): number {
    return this.pose.get().zoom;
  }

  /** The page that the user would say they are on. */
  get currentSlot(): PageSlot | undefined {
    const { y, zoom } = this.pose.get();
    const { top, height } = this.viewport;
    const first = this.layout.nearest((top - y) / zoom);
    if (!first) return undefined;
    const reach = Math.min((height - top) / 2, (heightOf(first.rect) * zoom) / 2);
    return this.layout.nearest((top + reach - y) / zoom);
  }

  get isAtEnd(): boolean {
    return this.pose.get().y <= this.lowestY(this.zoom) + 1;
  }

  /** The view in the layout's coordinates. */
  get visibleRect(): Rect {
    const { x, y, zoom } = this.pose.get();
    const { width, height } = this.viewport;
    return { minX: -x / zoom, minY: -y / zoom, maxX: (width - x) / zoom, maxY: (height - y) / zoom };
  }

  /** The view in a page's coordinates. */
  viewOn(slot: PageSlot): Rect {
    const min = this.toPage(slot, { x: 0, y: 0 });
    const max = this.toPage(slot, { x: this.viewport.width, y: this.viewport.height });
    return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
  }

  /** Where the page's top left shows. It lies on a whole device pixel, so that tiles stay sharp. */
  originOf({ rect }: PageSlot): Point {
    const { x, y, zoom } = this.pose.get();
    const { density } = this.viewport;
    const snap = (value: number): number => Math.round(value * density) / density;
    return { x: snap(x + rect.minX * zoom), y: snap(y + rect.minY * zoom) };
  }

  toPage(slot: PageSlot, onScreen: Point): Point {
    const origin = this.originOf(slot);
    return { x: (onScreen.x - origin.x) / this.zoom, y: (onScreen.y - origin.y) / this.zoom };
  }

  toScreen(slot: PageSlot, onPage: Point): Point {
    const origin = this.originOf(slot);
    return { x: origin.x + onPage.x * this.zoom, y: origin.y + onPage.y * this.zoom };
  }

  slotAt(onScreen: Point): PageSlot | undefined {
    return this.layout.nearest((onScreen.y - this.pose.get().y) / this.zoom);
  }

  /** Keeps the page that is in view where it is, whatever happened to the pages before it. */
  setLayout(layout: PageLayout): void {
    const before = this.currentSlot;
    const after = before && layout.slotOf(before.page.id);
    this.layout = layout;
    this.panBy(0, before && after ? (before.rect.minY - after.rect.minY) * this.zoom : 0);
  }

  setViewport(viewport: Viewport): void {
    const bookmark = viewport.width === this.viewport.width ? undefined : this.bookmark();
    this.viewport = viewport;
    if (bookmark) this.restore(bookmark);
    else this.panBy(0, 0);
  }

  moveTo({ x, y, zoom }: Pose): void {
    const { width, top } = this.viewport;
    const slack = Math.max(0, (this.layout.width * zoom) / 2 + SIDE_MARGIN - width / 2);
    this.pose.set({
      x: clamp(x, width / 2 - slack, width / 2 + slack),
      y: clamp(y, this.lowestY(zoom), top),
      zoom,
    });
  }

  panBy(dx: number, dy: number): void {
    const { x, y, zoom } = this.pose.get();
    this.moveTo({ x: x + dx, y: y + dy, zoom });
  }

  zoomBy(factor: number, about: Point = { x: this.viewport.width / 2, y: this.viewport.height / 2 }): void {
    const { x, y, zoom } = this.pose.get();
    const next = clamp(zoom * factor, ZOOM_RANGE.min, ZOOM_RANGE.max);
    const ratio = next / zoom;
    this.moveTo({ x: about.x + (x - about.x) * ratio, y: about.y + (y - about.y) * ratio, zoom: next });
  }

  fitWidth(): void {
    const bookmark = this.bookmark();
    const slot = bookmark && this.layout.slotOf(bookmark.pageId);
    if (slot) this.restore({ ...bookmark, x: slot.page.width / 2, magnification: 1 });
  }

  /** Scrolls to the top of a page. */
  showPage(pageId: Id): void {
    const slot = this.layout.slotOf(pageId);
    if (slot) this.moveTo({ ...this.pose.get(), y: this.viewport.top - slot.rect.minY * this.zoom });
  }

  /** Centres a part of a page, in each direction in which it is out of sight. */
  reveal(pageId: Id, rect: Rect): void {
    const slot = this.layout.slotOf(pageId);
    if (!slot) return;
    const { width, height, top, bottom } = this.viewport;
    const center = this.toScreen(slot, centerOf(rect));
    const shift = (at: number, size: number, from: number, to: number): number =>
      at + size / 2 < from || at - size / 2 > to ? (from + to) / 2 - at : 0;
    this.panBy(
      shift(center.x, widthOf(rect) * this.zoom, 0, width),
      shift(center.y, heightOf(rect) * this.zoom, top, height - bottom),
    );
  }

  bookmark(): Bookmark | undefined {
    const slot = this.currentSlot;
    if (!slot || !this.viewport.width) return undefined;
    const point = this.toPage(slot, { x: this.viewport.width / 2, y: this.viewport.top });
    return { pageId: slot.page.id, ...point, magnification: this.zoom / this.fittingZoom(slot) };
  }

  /** Goes to the bookmark, or to the start if there is none or its page is gone. */
  restore(bookmark?: Bookmark): void {
    const marked = bookmark && this.layout.slotOf(bookmark.pageId);
    const slot = marked ?? this.layout.slots[0];
    if (!slot) return;
    const { x, y, magnification } = marked ? bookmark : { x: slot.page.width / 2, y: 0, magnification: 1 };
    const zoom = clamp(this.fittingZoom(slot) * magnification, ZOOM_RANGE.min, ZOOM_RANGE.max);
    this.moveTo({
      x: this.viewport.width / 2 - (slot.rect.minX + x) * zoom,
      y: this.viewport.top - (slot.rect.minY + y) * zoom,
      zoom,
    });
  }

  private fittingZoom({ page }: PageSlot): number {
    return clamp((this.viewport.width - 2 * SIDE_MARGIN) / page.width, ZOOM_RANGE.min, ZOOM_RANGE.max);
  }

  private lowestY(zoom: number): number {
    const { height, top, bottom } = this.viewport;
    return Math.min(top, height - bottom - this.layout.height * zoom);
  }
}
