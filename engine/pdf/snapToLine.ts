import type { Point } from '../geometry/point';
import { boundsOfPoints, centerOf, heightOf, widthOf, type Rect } from '../geometry/rect';

/** A straight highlight that covers a stretch of one line of text. */
interface LineMark {
  readonly from: Point;
  readonly to: Point;
  readonly width: number;
}

/** In line heights: how far a stroke may wander, how far its middle may be from the line's, and its least length. */
const TOLERANCE = { wander: 1.2, offset: 0.65, length: 1 };
/** The share of a stroke that must lie on text. */
const ON_TEXT = 0.5;

const flip = ({ x, y }: Point): Point => ({ x: y, y: x });

const flipRect = (rect: Rect): Rect => ({
  minX: rect.minY,
  minY: rect.minX,
  maxX: rect.maxY,
  maxY: rect.maxX,
});

function snapAcross(points: readonly Point[], lines: readonly Rect[]): LineMark | undefined {
  const stroke = boundsOfPoints(points);
  const middle = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  const offset = (line: Rect): number => Math.abs(centerOf(line).y - middle);
  const near = lines.filter(
    (line) =>
      line.minX < stroke.maxX &&
      line.maxX > stroke.minX &&
      widthOf(line) > heightOf(line) &&
      offset(line) <= heightOf(line) * TOLERANCE.offset,
  );
  const [nearest] = near.sort((a, b) => offset(a) - offset(b));
  if (!nearest) return undefined;
  const width = heightOf(nearest);
  const { y } = centerOf(nearest);
  // Wide gaps, as in a table's row, cut one line into several boxes.
  const row = near.filter((line) => Math.abs(centerOf(line).y - y) < width / 4);
  const from = Math.max(stroke.minX, Math.min(...row.map(({ minX }) => minX)));
  const to = Math.min(stroke.maxX, Math.max(...row.map(({ maxX }) => maxX)));
  const follows =
    heightOf(stroke) <= width * TOLERANCE.wander &&
    to - from >= Math.max(width * TOLERANCE.length, widthOf(stroke) * ON_TEXT);
  return follows ? { from: { x: from, y }, to: { x: to, y }, width } : undefined;
}

/** The stretch of text that a stroke runs along, if it follows one line, across the page or down it. */
export function snapToLine(points: readonly Point[], lines: readonly Rect[]): LineMark | undefined {
  const stroke = boundsOfPoints(points);
  if (widthOf(stroke) >= heightOf(stroke)) return snapAcross(points, lines);
  const mark = snapAcross(points.map(flip), lines.map(flipRect));
  return mark && { from: flip(mark.from), to: flip(mark.to), width: mark.width };
}
