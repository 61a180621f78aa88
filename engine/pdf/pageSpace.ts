import { chain, type Matrix } from '../geometry/matrix';
import { heightOf, widthOf, type Rect } from '../geometry/rect';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** For each quarter turn: from shares of the page as shown (y down) to shares of its box in the file (y up). */
const TURNS: readonly Matrix[] = [
  [1, 0, 0, -1, 0, 1],
  [0, 1, 1, 0, 0, 0],
  [-1, 0, 0, 1, 1, 0],
  [0, -1, -1, 0, 1, 1],
];

/** From points on a notebook page to the coordinates of the PDF page whose visible `box` fills it. */
export const pageToPdf = ({ width, height }: Size, box: Rect, quarterTurns: number): Matrix =>
  chain([1 / width, 0, 0, 1 / height, 0, 0], TURNS[quarterTurns], [
    widthOf(box),
    0,
    0,
    heightOf(box),
    box.minX,
    box.minY,
  ]);
