import type { DrawOp } from '../drawing/ops';
import type { Page } from '../model/page';
import type { Sketch, ToolHost } from '../tools/tool';
import { CenterLine, CURVE_REACH } from './CenterLine';
import { colorOn, tintOn, type InkStyle } from './inkStyle';
import { outlineOf } from './outline';
import { STRIDE } from './points';
import type { StrokeBuilder } from './StrokeBuilder';

/** Points that are handed to the sketch as settled at a time. */
const CHUNK = 6;
const ORIGIN = { x: 0, y: 0 };

/** A sketch whose overlapping parts make one even tint, in the layer where the finished stroke will lie. */
export const inkSketch = (host: ToolHost, page: Page, style: InkStyle): Sketch =>
  host.sketch(page.id, { layer: style.isHighlighter ? 'highlight' : 'top', ...tintOn(page, style) });

/** Shows a stroke as it is written. Each update outlines only the last few points, however long the stroke is. */
export class LiveInk {
  readonly sketch: Sketch;
  private frozen = 0;
  private travelled = 0;

  constructor(
    host: ToolHost,
    private readonly page: Page,
    private readonly style: InkStyle,
  ) {
    this.sketch = inkSketch(host, page, style);
  }

  show({ points, settled, count }: StrokeBuilder): void {
    if (!count) return;
    const first = Math.max(0, this.frozen - CURVE_REACH);
    const line = new CenterLine(points.slice(first * STRIDE));
    const inkUpTo = (end: number): DrawOp[] => {
      const stretch = { from: this.frozen - first, to: end - first, travelled: this.travelled };
      return [
        {
          type: 'fill',
          color: colorOn(this.page, this.style.color),
          path: outlineOf(line, this.style, ORIGIN, stretch),
        },
      ];
    };
    const firm = settled - 1 - CURVE_REACH;
    const chunk = firm - this.frozen >= CHUNK ? inkUpTo(firm) : [];
    if (chunk.length) {
      this.travelled += line.distance(this.frozen - first, firm - first);
      this.frozen = firm;
    }
    this.sketch.update(inkUpTo(count - 1), chunk);
  }
}
