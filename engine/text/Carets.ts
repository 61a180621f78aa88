import type { Point } from '../geometry/point';
import type { Rect } from '../geometry/rect';
import type { Range } from './boundaries';
import { leftOf, widthIn, type Line, type TextLayout } from './layout';
import type { Piece } from './rows';
import type { Typesetter } from './Typesetter';

/** Where a paragraph wraps, one offset is both the end of a line and the start of the next. */
export interface Place {
  readonly offset: number;
  readonly atLineEnd?: boolean;
}

interface Stop {
  readonly offset: number;
  readonly x: number;
}

/** A line feed shows this wide in a selection, as a share of the font size. */
const LINE_FEED_WIDTH = 0.3;

/** Goes between offsets in a text and points in its layout. */
export class Carets {
  private readonly lines: readonly Line[];

  constructor(
    private readonly typesetter: Typesetter,
    layout: TextLayout,
  ) {
    this.lines = layout.lines;
  }

  lineOf({ offset, atLineEnd }: Place): Line {
    const holds = ({ end }: Line, at: number): boolean =>
      offset < end || (offset === end && (atLineEnd === true || this.lines[at + 1]?.start !== end));
    return this.lines.find(holds) ?? this.lines[this.lines.length - 1];
  }

  /** As high as its line, and without width. Between two directions it stays with the text before it. */
  rectOf(place: Place): Rect {
    const line = this.lineOf(place);
    const at = place.offset - line.start;
    const piece = line.row.pieces.find(({ start, end }) => (at ? start < at && at <= end : !start));
    const x = (piece && this.stopsOf(line, piece).find(({ offset }) => offset === place.offset)?.x) ?? line.x;
    return { minX: x, maxX: x, minY: line.top, maxY: line.bottom };
  }

  placeAt({ x, y }: Point): Place {
    const { lines } = this;
    const line = lines.find(({ bottom }, at) => y < (bottom + (lines[at + 1]?.top ?? Infinity)) / 2);
    return this.placeIn(line ?? lines[0], x);
  }

  /** The place nearest to `x` on the line above or below, or else the text's start or end. */
  placeBeside(place: Place, by: 1 | -1, x: number): Place {
    const line = this.lineOf(place);
    const next = this.lines[this.lines.indexOf(line) + by];
    return next ? this.placeIn(next, x) : { offset: by > 0 ? line.end : 0 };
  }

  /** What a selection covers: on a line with two directions, that can be several rectangles. */
  rectsOf({ start, end }: Range): Rect[] {
    return this.lines.flatMap((line, at) => {
      if (line.end < start || line.start >= end) return [];
      const across = line.row.pieces.flatMap((piece) => {
        if (line.start + piece.end <= start || line.start + piece.start >= end) return [];
        const isWhole = line.start + piece.start >= start && line.start + piece.end <= end;
        const left = leftOf(line, piece);
        const xs = isWhole
          ? [left, left + widthIn(line, piece)]
          : this.stopsOf(line, piece).flatMap(({ offset, x }) => (offset >= start && offset <= end ? x : []));
        return { minX: Math.min(...xs), maxX: Math.max(...xs) };
      });
      if (end > line.end && this.lines[at + 1]?.start !== line.end) {
        const { width, hangingWidth } = line.row;
        const feed = line.size * LINE_FEED_WIDTH;
        const minX = line.rtl ? line.x - hangingWidth - feed : line.x + width + hangingWidth;
        across.push({ minX, maxX: minX + feed });
      }
      return across.map((span) => ({ ...span, minY: line.top, maxY: line.bottom }));
    });
  }

  private placeIn(line: Line, x: number): Place {
    const { pieces } = line.row;
    const piece = pieces.find((each) => x < leftOf(line, each) + widthIn(line, each)) ?? pieces.at(-1);
    if (!piece) return { offset: line.start };
    const nearer = (best: Stop, stop: Stop): Stop =>
      Math.abs(stop.x - x) < Math.abs(best.x - x) ? stop : best;
    const { offset } = this.stopsOf(line, piece).reduce(nearer);
    return { offset, atLineEnd: offset === line.end };
  }

  private stopsOf(line: Line, piece: Piece): Stop[] {
    const widening = piece.width ? widthIn(line, piece) / piece.width : 1;
    return this.typesetter.caretsOf(piece).map(({ offset, x }) => ({
      offset: line.start + offset,
      x: leftOf(line, piece) + x * widening,
    }));
  }
}
