import { OVER_CONTENT } from '@/constants/theme';

import type { StepKey } from '../document/History';
import type { NotebookDocument } from '../document/NotebookDocument';
import { ellipsePath } from '../drawing/path';
import type { Point } from '../geometry/point';
import { cutStroke } from '../ink/erase';
import { newId, type Id } from '../model/ids';
import type { Page } from '../model/page';
import type { Sweep } from '../objects/kind';
import { bandOf } from '../objects/operations';
import { kindOf, type CanvasObject } from '../objects/registry';
import type { Gesture, Sample, Sketch, Tool, ToolHost } from './tool';

export interface EraserOptions {
  readonly mode: 'whole' | 'partial';
  /** Its diameter in points. */
  readonly size: number;
  readonly highlighterOnly: boolean;
  readonly onDone?: () => void;
}

/** Everything on the page but what is locked, as one undo step. */
export const clearPage = (document: NotebookDocument, pageId: Id): Promise<unknown> =>
  document.withPages([pageId], ([content]) => document.edit({ delete: content.all() }));

/** Takes away ink and shapes. Text and pictures are left to the lasso. */
export class EraserTool implements Tool {
  private gesture?: { readonly page: Page; readonly step: StepKey; last: Point };
  private outline?: { readonly pageId: Id; readonly sketch: Sketch };

  constructor(
    private readonly host: ToolHost,
    private readonly options: EraserOptions,
  ) {}

  down(sample: Sample, { page }: Gesture): void {
    this.gesture = { page, step: {}, last: sample };
    this.move([sample]);
  }

  move(samples: readonly Sample[]): void {
    const { gesture } = this;
    if (!gesture) return;
    for (const sample of samples) {
      this.erase(
        gesture.page.id,
        { from: gesture.last, to: sample, radius: this.options.size / 2 },
        gesture.step,
      );
      gesture.last = sample;
    }
    this.showOutline(gesture.page.id, gesture.last);
  }

  up(sample: Sample): void {
    this.move([sample]);
    this.gesture = undefined;
    this.hover();
    this.options.onDone?.();
  }

  cancel(): void {
    if (this.gesture) this.host.document.rollBack(this.gesture.step);
    this.gesture = undefined;
    this.hover();
  }

  hover(at?: { sample: Sample; page: Page }): void {
    if (at) return this.showOutline(at.page.id, at.sample);
    this.outline?.sketch.update([]);
    this.outline?.sketch.dismiss();
    this.outline = undefined;
  }

  private showOutline(pageId: Id, center: Point): void {
    if (this.outline?.pageId !== pageId) this.hover();
    this.outline ??= { pageId, sketch: this.host.sketch(pageId) };
    const path = ellipsePath(center, this.options.size / 2);
    this.outline.sketch.update([
      { type: 'line', path, color: OVER_CONTENT.accent, width: 1.5 / this.host.zoom() },
    ]);
  }

  private erase(pageId: Id, sweep: Sweep, step: StepKey): void {
    const { document } = this.host;
    const { mode, highlighterOnly } = this.options;
    const gone: CanvasObject[] = [];
    const put: CanvasObject[] = [];
    for (const object of document.content(pageId)?.touchedBy(sweep) ?? []) {
      const { asStrokes } = kindOf(object);
      if (!asStrokes || object.locked || (highlighterOnly && bandOf(object) !== 'highlight')) continue;
      const strokes = mode === 'whole' ? [] : asStrokes(object);
      const cuts = strokes.map((stroke) => cutStroke(stroke, sweep));
      if (cuts.length && cuts.every((pieces) => !pieces)) continue;
      gone.push(object);
      for (const body of cuts.flatMap((pieces, at) => pieces ?? strokes[at])) {
        put.push({ ...object, ...body, kind: 'stroke', id: newId() });
      }
    }
    if (gone.length) document.edit({ delete: gone, put }, step);
  }
}
