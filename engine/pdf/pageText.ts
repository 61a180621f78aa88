import { heightOf, union, widthOf, type Rect } from '../geometry/rect';

/** A PDF page's text, with a box on the page for each UTF-16 unit that is visible. */
export interface PageText {
  readonly text: string;
  readonly boxes: readonly (Rect | null)[];
}

/** A gap of more than this many line heights parts two columns or table cells. */
const COLUMN_GAP = 1.5;

const overlap = (aMin: number, aMax: number, bMin: number, bMax: number): number =>
  Math.min(aMax, bMax) - Math.max(aMin, bMin);

function continues(line: Rect, next: Rect): boolean {
  const inX = overlap(line.minX, line.maxX, next.minX, next.maxX);
  const inY = overlap(line.minY, line.maxY, next.minY, next.maxY);
  const across = inY > Math.min(heightOf(line), heightOf(next)) / 2 && -inX < heightOf(next) * COLUMN_GAP;
  const isColumn = widthOf(line) < widthOf(next) * 1.5;
  return across || (isColumn && inX > widthOf(next) / 2 && -inY < widthOf(next) * COLUMN_GAP);
}

/** A box for each line that a part of the text lies on. Lines may run across the page or down it. */
export function lineBoxes({ text, boxes }: PageText, start = 0, end = text.length): Rect[] {
  const lines: Rect[] = [];
  let line: Rect | undefined;
  for (let at = start; at < end; at++) {
    const box = boxes[at];
    if (line && (text[at] === '\n' || (box && !continues(line, box)))) {
      lines.push(line);
      line = undefined;
    }
    if (box) line = union(line, box);
  }
  return line ? [...lines, line] : lines;
}
