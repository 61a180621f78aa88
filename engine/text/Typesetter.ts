import { LRUCache } from 'lru-cache';

import { TEXT_METRICS } from '@/constants/text';

import { boundaryAtOrAfter } from './boundaries';
import { isRightToLeft } from './direction';
import type { CharFormat } from './format';
import { alignRow, firstBaseline, lineAdvance, type Line, type TextLayout } from './layout';
import { insetOf, itemLabel, itemNumbers } from './lists';
import { formatAt, sliceSpans, type RichText } from './richText';
import { NO_FACE, roughShaper } from './roughShaper';
import { caretsOf, drawable, wrapPassage, type Passage, type Piece, type Row } from './rows';
import type { Shaper } from './shaper';
import type { TextFlow } from './textOp';

/** A long paragraph is wrapped this many units at a time, so that a key reshapes only the part around it. */
const PASSAGE_LENGTH = 500;
/** As a share of the size: less than the letters of any ordinary text average. */
const NARROW_LETTER = 0.2;
const CACHED_UNITS = 300_000;

type Loads = Promise<unknown>[];

/** Lays out text with a shaper, and remembers what it can use again. */
export class Typesetter {
  private readonly wrapped = new LRUCache<string, Row[]>({
    maxSize: CACHED_UNITS,
    sizeCalculation: (_, key) => key.length,
  });
  private layouts = new WeakMap<RichText, { place: string; layout: TextLayout }>();

  constructor(private readonly shaper: Shaper) {}

  layOut(flow: TextFlow): TextLayout {
    const place = [flow.x, flow.y, flow.width, flow.rules?.y, flow.rules?.spacing].join();
    const known = this.layouts.get(flow.text);
    if (known?.place === place) return known.layout;
    const layout = this.compose(flow);
    this.layouts.set(flow.text, { place, layout });
    void layout.loading?.then(() => this.layouts.delete(flow.text));
    return layout;
  }

  /** The layout with every font in place. */
  async layOutFully(flow: TextFlow): Promise<TextLayout> {
    let layout = this.layOut(flow);
    for (; layout.loading; layout = this.layOut(flow)) await layout.loading;
    return layout;
  }

  caretsOf(piece: Piece): { offset: number; x: number }[] {
    return caretsOf(piece.face === NO_FACE ? roughShaper : this.shaper, piece);
  }

  /** For when a font id comes to mean other faces. */
  forget(): void {
    this.wrapped.clear();
    this.layouts = new WeakMap();
  }

  private compose({ text, x, y, width, rules }: TextFlow): TextLayout {
    const lines: Line[] = [];
    const loads: Loads = [];
    const numbers = itemNumbers(text.paragraphs);
    const highestNumber = numbers.reduce((most, number) => Math.max(most, number));
    let neededWidth = 0;
    let start = 0;
    text.content.split('\n').forEach((content, index) => {
      const paragraph = text.paragraphs[index];
      const first = formatAt(text, start);
      const rtl = content ? isRightToLeft(content) : (lines.at(-1)?.rtl ?? false);
      const inset = insetOf(paragraph, first.size, highestNumber);
      const room = Math.max(first.size, width - inset);
      const spans = sliceSpans(text.spans, start, start + content.length);
      const rows = this.rowsOf({ text: drawable(content), spans, rtl }, room, loads);
      const label = numbers[index]
        ? this.labelRow(itemLabel(numbers[index], paragraph.indent), first, rtl, loads)
        : undefined;
      neededWidth = Math.max(
        neededWidth,
        rows.length > 1 ? width : inset + rows[0].width + rows[0].hangingWidth,
      );

      rows.forEach((row, at) => {
        const size = row.size || first.size;
        const above = lines.at(-1);
        const baseline = above
          ? above.baseline + lineAdvance(above.size, size, paragraph.lineSpacing, rules)
          : firstBaseline(y, size, rules);
        const { x: shift, stretch } = alignRow(row, room, paragraph, rtl, at === rows.length - 1);
        const left = x + (rtl ? 0 : inset) + shift;
        const isMarked = !at && paragraph.list !== 'none';
        const markerX = rtl ? left + row.width + row.gaps * stretch : left;
        lines.push({
          start,
          end: (start += row.length),
          row,
          x: left,
          stretch,
          top: baseline - size * TEXT_METRICS.ascent,
          baseline,
          bottom: baseline + size * TEXT_METRICS.descent,
          size,
          rtl,
          paragraph,
          marker: isMarked ? { format: first, x: markerX, label } : undefined,
        });
      });
      start++;
    });
    return { lines, neededWidth, loading: loads.length ? Promise.all(loads) : undefined };
  }

  private labelRow(text: string, like: CharFormat, rtl: boolean, loads: Loads): Row {
    const format = { ...like, underline: false, strike: false, highlight: null, script: 'normal' } as const;
    return this.wrap({ text, spans: [{ length: text.length, format }], rtl }, Infinity, loads)[0];
  }

  private rowsOf(paragraph: Passage, width: number, loads: Loads): Row[] {
    const { text, spans, rtl } = paragraph;
    // One row does not depend on the width, which changes with each key while a box grows.
    const mayFit =
      spans.reduce((sum, { length, format }) => sum + length * format.size * NARROW_LETTER, 0) <= width;
    const unwrapped =
      mayFit && text.length <= PASSAGE_LENGTH ? this.wrap(paragraph, Infinity, loads) : undefined;
    if (unwrapped && unwrapped[0].width <= width) return unwrapped;

    const rows: Row[] = [];
    for (let start = 0, length = PASSAGE_LENGTH; start < text.length;) {
      const end = boundaryAtOrAfter(text, start + length);
      const part = this.wrap(
        { text: text.slice(start, end), spans: sliceSpans(spans, start, end), rtl },
        width,
        loads,
      );
      // A part's last row was cut short, so the next part begins with it.
      const whole = end < text.length ? part.slice(0, -1) : part;
      if (!whole.length) length *= 2;
      for (const row of whole) start += row.length;
      rows.push(...whole);
    }
    return rows;
  }

  private wrap(passage: Passage, width: number, loads: Loads): Row[] {
    const key = JSON.stringify([passage, width]);
    const known = this.wrapped.get(key);
    if (known) return known;
    let end = 0;
    const missing = passage.spans.flatMap(
      ({ length, format }) => this.shaper.missing(passage.text.slice(end, (end += length)), format) ?? [],
    );
    loads.push(...missing);
    if (missing.length) return wrapPassage(roughShaper, passage, width);
    const rows = wrapPassage(this.shaper, passage, width);
    this.wrapped.set(key, rows);
    return rows;
  }
}
