import { OVER_CONTENT } from '@/constants/theme';

import type { DrawOp } from '../drawing/ops';
import { ellipsePath, linePath, rectPath } from '../drawing/path';
import type { Point } from '../geometry/point';
import { cornersOf, inflate, type Rect } from '../geometry/rect';
import type { Id } from '../model/ids';
import { frameMatrix, frameRect } from '../objects/frame';
import { drawingOf } from '../objects/operations';
import type { Carets } from '../text/Carets';
import { isCaret, rangeOf, type Editing } from '../text/editing';
import type { TextSession } from '../text/TextSession';
import type { Sketch, ToolHost } from './tool';

export type Grip = 'anchor' | 'focus' | 'width' | 'move';

/** In screen pixels. */
const GUIDE = { outset: 4, line: 1, caret: 2, handle: 6, gripOffset: 8, gripWidth: 8, gripLength: 12 };
const SELECTION_OPACITY = 0.28;

/** Where the open box can be dragged, in its own coordinates. */
export function gripsOf(editing: Editing, carets: Carets, zoom: number): [Grip, Point][] {
  const { object, anchor, focus, aid } = editing;
  const under = ({ minX, maxY }: Rect): Point => ({ x: minX, y: maxY + GUIDE.handle / zoom });
  const grips: [Grip, Point][] = [
    ['width', { x: object.w + GUIDE.gripOffset / zoom, y: object.h / 2 }],
    ['move', { x: -GUIDE.gripOffset / zoom, y: object.h / 2 }],
  ];
  if (aid) grips.push(['focus', under(carets.rectOf(focus))]);
  if (aid && !isCaret(editing)) grips.push(['anchor', under(carets.rectOf({ offset: anchor }))]);
  return grips;
}

function gripOps([grip, at]: [Grip, Point], zoom: number): DrawOp[] {
  const { accent, handle } = OVER_CONTENT;
  if (grip === 'anchor' || grip === 'focus')
    return [{ type: 'fill', color: accent, path: ellipsePath(at, GUIDE.handle / zoom) }];
  const line = (color: string, width: number, length: number): DrawOp => ({
    type: 'line',
    color,
    width: width / zoom,
    path: linePath(at.x, at.y - length / zoom / 2, at.x, at.y + length / zoom / 2),
  });
  const bar = line(accent, GUIDE.gripWidth, GUIDE.gripLength);
  if (grip === 'width') return [bar, line(handle, GUIDE.gripWidth - 3 * GUIDE.line, GUIDE.gripLength)];
  const dots = [-1, 0, 1].flatMap((step) =>
    ellipsePath({ x: at.x, y: at.y + (step * GUIDE.gripLength) / zoom / 2.5 }, (1.3 * GUIDE.line) / zoom),
  );
  return [bar, { type: 'fill', color: handle, path: dots }];
}

/** Draws the open box's outline, grips, caret and selection over its page. */
export class TextGuides {
  private shown?: { pageId: Id; frame: Sketch; marks: Sketch; frameKey?: string };

  constructor(
    private readonly host: ToolHost,
    private readonly session: TextSession,
  ) {}

  draw(showCaret: boolean): void {
    const editing = this.session.state.get();
    if (editing?.object.pageId !== this.shown?.pageId) this.dismiss();
    const page = editing && this.host.document.page(editing.object.pageId);
    if (!page) return;
    const shown = (this.shown ??= {
      pageId: page.id,
      frame: this.host.sketch(page.id),
      marks: this.host.sketch(page.id),
    });
    const { object } = editing;
    const zoom = this.host.zoom();
    const carets = this.session.carets();
    // A group an op, so that only the pixels around each are repainted.
    const onPage = (ops: DrawOp[]): DrawOp[] =>
      ops.map((op) => ({ type: 'group', matrix: frameMatrix(object), ops: [op] }));
    const grips = gripsOf(editing, carets, zoom);
    const color = OVER_CONTENT.accent;

    const draft = object.payload.content ? undefined : object.payload;
    const frameKey = JSON.stringify([frameMatrix(object), object.w, object.h, zoom, draft]);
    if (frameKey !== shown.frameKey) {
      const corners = cornersOf(inflate(frameRect(object), GUIDE.outset / zoom));
      const sides = corners.map(({ x, y }, at): DrawOp => {
        const next = corners[(at + 1) % corners.length];
        return { type: 'line', color, width: GUIDE.line / zoom, path: linePath(x, y, next.x, next.y) };
      });
      const knobs = grips.slice(0, 2).flatMap((grip) => gripOps(grip, zoom));
      shown.frame.update([...(draft ? drawingOf(object, page) : []), ...onPage([...sides, ...knobs])]);
      shown.frameKey = frameKey;
    }

    const marks = grips.slice(2).flatMap((grip) => gripOps(grip, zoom));
    if (!isCaret(editing)) {
      const path = carets.rectsOf(rangeOf(editing)).flatMap(rectPath);
      marks.unshift({ type: 'fill', color, opacity: SELECTION_OPACITY, path });
    } else if (showCaret) {
      const { minX, minY, maxY } = carets.rectOf(editing.focus);
      marks.push({ type: 'line', color, width: GUIDE.caret / zoom, path: linePath(minX, minY, minX, maxY) });
    }
    shown.marks.update(onPage(marks));
  }

  dismiss(): void {
    for (const sketch of this.shown ? [this.shown.frame, this.shown.marks] : []) {
      sketch.update([]);
      sketch.dismiss();
    }
    this.shown = undefined;
  }
}
