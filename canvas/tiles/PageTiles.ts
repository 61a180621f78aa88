import type { Revision } from '@/engine/document/change';
import type { DrawOp } from '@/engine/drawing/ops';
import type { Rect } from '@/engine/geometry/rect';
import type { Id } from '@/engine/model/ids';
import { pageRect, type Page } from '@/engine/model/page';
import { bandOf, boundsOf, drawingOf } from '@/engine/objects/operations';
import type { CanvasObject } from '@/engine/objects/registry';

import type { PageBox } from '../display/display';
import { MotionLayer } from '../images/MotionLayer';
import { BACKGROUND } from '../paint/scheduler';
import { changedLines } from '../text/changedLines';
import { BANDS_IN, holds, type PageSource, type TiledLayer } from './PageSource';
import { TILE_PIXELS, TilePlane } from './TilePlane';

/** Ink goes before the paper at the same place, since the paper covers the preview's ink. */
const PRIORITIES: Record<TiledLayer, number> = { ink: 0, base: 0.01, preview: BACKGROUND + 1.5 };

/** The sharp tiles at one scale. */
type Level = Record<'base' | 'ink', TilePlane>;

/**
 * A page's finished work as pixels: a small preview of all of it, under sharp tiles of the part in view. After a
 * zoom the old tiles stay, stretched, until the new ones are all painted.
 */
export class PageTiles {
  private readonly preview: TilePlane;
  private readonly motion: MotionLayer;
  private shown?: Level;
  private coming?: Level;
  private waiters: (() => void)[] = [];
  private previewShown = true;
  private view?: Rect;

  constructor(
    private readonly box: PageBox,
    private readonly source: PageSource,
  ) {
    const { page } = source;
    this.preview = this.addPlane('preview', (TILE_PIXELS - 1) / Math.max(page.width, page.height));
    this.preview.cover(pageRect(page));
    this.motion = new MotionLayer(box, source);
  }

  /** While a zoom is under way, `sharpen` is false and no tiles are made for the passing scales. */
  cover(view: Rect, scale: number, ring: number, sharpen: boolean): void {
    if (this.coming && this.coming.base.scale !== scale) this.coming = this.drop(this.coming);
    if (sharpen && !this.shown) this.shown = this.addLevel(scale);
    if (sharpen && !this.coming && this.shown?.base.scale !== scale) {
      this.coming = this.addLevel(scale);
      for (const { plane } of Object.values(this.coming)) plane.setVisible(false);
    }
    const level = this.coming ?? this.shown;
    this.view = view;
    if (level?.base.scale === scale) for (const plane of Object.values(level)) plane.cover(view, ring);
    this.motion.cover(view);
    this.review();
  }

  /** Shows a change of an object, by painting it on if it is new and on top, and otherwise by repainting its place. */
  revise({ before, after }: Revision<CanvasObject>): void {
    const { content, hidden, page } = this.source;
    this.motion.revise({ before, after });
    const lines = before?.kind === 'text' && after?.kind === 'text' && changedLines(before, after, page);
    // The line that was typed in shows at once, as does a word that only wrapped. More lines follow in the background.
    if (lines) return lines.forEach((area, at) => this.invalidate(after, area, !at || lines.length === 2));
    if (before && !hidden.has(before.id)) this.invalidate(before);
    if (!after || hidden.has(after.id)) return;
    let ops: readonly DrawOp[] | undefined;
    const drawing = (): readonly DrawOp[] => (ops ??= drawingOf(after, page));
    for (const [layer, plane] of this.planesHolding(after)) {
      const onTop = !before && after.z === content.nextZ - 1 && bandOf(after) === BANDS_IN[layer].at(-1);
      if (onTop) plane.addOnTop(drawing, boundsOf(after));
      else plane.invalidate(boundsOf(after));
    }
  }

  /** For a change of paper. A change of size needs new tiles. */
  setPage(page: Page): void {
    this.source.page = page;
    for (const [, plane] of this.planes()) plane.invalidate(pageRect(page));
  }

  /** Adds 1 to hide the objects, or -1 to show them again. */
  conceal(ids: readonly Id[], by: 1 | -1): void {
    const { hidden, content } = this.source;
    for (const id of ids) {
      const count = (hidden.get(id) ?? 0) + by;
      if (count > 0) hidden.set(id, count);
      else hidden.delete(id);
      const object = content.get(id);
      if (object) this.invalidate(object);
    }
    this.motion.refresh();
  }

  /** Calls back once the tiles in view show every change so far. */
  whenCurrent(callback: () => void): void {
    this.waiters.push(callback);
    this.review();
  }

  dispose(): void {
    this.motion.dispose();
    for (const [, plane] of this.planes()) plane.dispose();
    for (const waiter of this.waiters.splice(0)) waiter();
  }

  private invalidate(object: CanvasObject, area = boundsOf(object), isUrgent = false): void {
    for (const [, plane] of this.planesHolding(object)) plane.invalidate(area, isUrgent);
  }

  private planes(): [TiledLayer, TilePlane][] {
    const sharp = [this.shown, this.coming].flatMap((level) => Object.entries(level ?? {}));
    return [['preview', this.preview], ...(sharp as [TiledLayer, TilePlane][])];
  }

  private planesHolding(object: CanvasObject): [TiledLayer, TilePlane][] {
    return this.planes().filter(([layer]) => holds(layer, object));
  }

  private addPlane(layer: TiledLayer, scale: number): TilePlane {
    return new TilePlane(this.box.addPlane(layer), scale, {
      bounds: pageRect(this.source.page),
      priority: PRIORITIES[layer],
      drawingsIn: (rect) => this.source.drawingsIn(layer, rect, scale),
      onPainted: () => this.review(),
    });
  }

  private addLevel(scale: number): Level {
    return { base: this.addPlane('base', scale), ink: this.addPlane('ink', scale) };
  }

  private drop(level?: Level): undefined {
    for (const plane of Object.values<TilePlane>(level ?? {})) plane.dispose();
  }

  private review(): void {
    const isCurrent = (level?: Level): boolean => !level || (level.base.isCurrent && level.ink.isCurrent);
    if (this.coming && isCurrent(this.coming)) {
      this.drop(this.shown);
      [this.shown, this.coming] = [this.coming, undefined];
      for (const { plane } of Object.values(this.shown)) plane.setVisible(true);
    }
    const { shown, view } = this;
    // Hidden whenever it is covered, since stretching it would otherwise cost something in every frame.
    const previewShown = !shown || !view || shown.ink.hasGapsIn(view) || shown.base.hasGapsIn(view);
    if (previewShown !== this.previewShown) this.preview.plane.setVisible((this.previewShown = previewShown));
    if (isCurrent(shown)) for (const waiter of this.waiters.splice(0)) waiter();
  }
}
