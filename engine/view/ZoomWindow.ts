import { clamp, type Point } from '../geometry/point';
import { contains, heightOf, inflate, widthOf, type Rect } from '../geometry/rect';
import type { Follow, Movable } from '../input/Drag';
import type { Page } from '../model/page';
import { marginLineOf, rulingOf } from '../paper/ruling';
import type { Camera, Viewport } from './Camera';
import type { PageSlot } from './PageLayout';

/** The line to write on lies this far down the strip, which leaves room for descenders. */
export const BASELINE_SHARE = 0.68;
/** Ink that reaches into this last part of the strip moves it on. */
export const ADVANCE_SHARE = 0.3;
/** After a move, the last ink ends this far into the strip. */
const KEPT_SHARE = 0.2;
const RULINGS_SHOWN = 2.2;
/** In points: the room left at a page's sides, and before its margin line. */
const SIDE = 12;
/** In points: a line is full once its ink comes this near the page's edge. */
const WRAP_WITHIN = 48;
/** In pixels: how far outside its frame the window can be taken hold of. */
const GRAB_REACH = 10;

/** The y of each line that can be written on. A page with no ruling has them at its spacing. */
function baselinesOf(page: Page): readonly number[] {
  const count = Math.max(1, Math.floor(page.height / page.spacing) - 2);
  const rows = rulingOf(page)?.rows;
  return rows?.length ? rows : Array.from({ length: count }, (_, at) => (at + 2) * page.spacing);
}

const baselineIn = (rect: Rect): number => rect.minY + heightOf(rect) * BASELINE_SHARE;

const lineStartOf = (page: Page): number => (marginLineOf(page) ?? 2 * SIDE) - SIDE;

/** Steers the camera of a magnified strip along the lines of the pages. On the main view it is a frame to drag. */
export class ZoomWindow implements Movable {
  private fittedTo?: Viewport;
  /** Where the strip was before its size last changed. */
  private kept?: ZoomWindow['place'];

  constructor(
    readonly strip: Camera,
    private readonly main: Camera,
  ) {
    strip.pose.subscribe(() => {
      if (strip.viewport === this.fittedTo) this.kept = this.place;
    });
  }

  /** What the strip shows, on the page that it writes on. */
  get place(): { slot: PageSlot; rect: Rect } | undefined {
    const { width, height } = this.strip.viewport;
    const slot = width ? this.strip.slotAt({ x: 0, y: height * BASELINE_SHARE }) : undefined;
    return slot && { slot, rect: this.strip.viewOn(slot) };
  }

  /** The same, in the main view's coordinates. */
  get frame(): Rect | undefined {
    const { place, main } = this;
    if (!place) return undefined;
    const { slot, rect } = place;
    const min = main.toScreen(slot, { x: rect.minX, y: rect.minY });
    const max = main.toScreen(slot, { x: rect.maxX, y: rect.maxY });
    return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
  }

  /** Chooses the magnification that suits the ruling at the strip's present size, keeping its place if it has one. */
  fit(): void {
    const { kept } = this;
    const slot = kept && this.strip.layout.slotOf(kept.slot.page.id);
    const spacing = (slot ?? this.main.currentSlot)?.page.spacing;
    if (spacing) this.strip.zoomBy(this.strip.viewport.height / (spacing * RULINGS_SHOWN) / this.strip.zoom);
    this.fittedTo = this.strip.viewport;
    if (slot) this.moveTo(slot, { x: kept.rect.minX, y: baselineIn(kept.rect) });
    else this.bringIntoView();
  }

  /** Goes to the first line that the main view shows. */
  bringIntoView(): void {
    const { main } = this;
    const slot = main.currentSlot;
    if (!slot) return;
    const corner = main.toPage(slot, { x: 0, y: main.viewport.top });
    const lines = baselinesOf(slot.page);
    const y = lines.find((line) => line > corner.y + slot.page.spacing) ?? lines[lines.length - 1];
    this.moveTo(slot, { x: Math.max(corner.x, lineStartOf(slot.page)), y });
  }

  magnify(factor: number): void {
    this.strip.zoomBy(factor, { x: 0, y: this.strip.viewport.height * BASELINE_SHARE });
  }

  /** Moves half its width along the line. */
  step(direction: -1 | 1): void {
    this.strip.panBy((-direction * this.strip.viewport.width) / 2, 0);
  }

  /** Goes to the start of the next line, or of the next page's first. It stays at the end of the last page. */
  nextLine(): void {
    const { place } = this;
    if (!place) return;
    const { slot, rect } = place;
    const { page } = slot;
    const baseline = baselineIn(rect);
    const y = baselinesOf(page).find((line) => line > baseline + page.spacing / 2);
    const following = this.strip.layout.slots[slot.index + 1];
    // Without rulings, lines keep their distance from wherever the user began.
    if (y) this.moveTo(slot, { x: lineStartOf(page), y: rulingOf(page) ? y : baseline + page.spacing });
    else if (following)
      this.moveTo(following, { x: lineStartOf(following.page), y: baselinesOf(following.page)[0] });
  }

  /** Makes room to write on after ink that ends at `inkEnd` on the page, if it is near the strip's end. */
  advancePast(inkEnd: number): void {
    const { place } = this;
    if (!place) return;
    const { slot, rect } = place;
    const width = widthOf(rect);
    if (inkEnd < rect.maxX - width * ADVANCE_SHARE) return;
    const room = slot.page.width - rect.maxX;
    if (room < SIDE) return inkEnd > slot.page.width - WRAP_WITHIN ? this.nextLine() : undefined;
    const shift = Math.min(room, Math.min(inkEnd, rect.maxX) - width * KEPT_SHARE - rect.minX);
    this.strip.panBy(-shift * this.strip.zoom, 0);
  }

  grab(at: Point): Follow | undefined {
    const { frame, main } = this;
    if (!frame || !contains(inflate(frame, GRAB_REACH), at)) return undefined;
    let held = { x: frame.minX, y: baselineIn(frame) };
    return ([from], [to]) => {
      held = { x: held.x + to.x - from.x, y: held.y + to.y - from.y };
      const slot = main.slotAt(held);
      if (!slot) return;
      const { x, y } = main.toPage(slot, held);
      const ruled = rulingOf(slot.page)?.rows.find((row) => Math.abs(row - y) <= slot.page.spacing / 2);
      this.moveTo(slot, { x, y: ruled ?? clamp(y, 0, slot.page.height) });
    };
  }

  /** Puts the left end of the strip's line at a point on a page. */
  private moveTo(slot: PageSlot, { x, y }: Point): void {
    const now = this.strip.toScreen(slot, { x, y });
    this.strip.panBy(-now.x, this.strip.viewport.height * BASELINE_SHARE - now.y);
  }
}
