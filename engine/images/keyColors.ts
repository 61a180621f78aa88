import { clamp, type Point } from '../geometry/point';
import type { Rect } from '../geometry/rect';
import { cropPixels, type Rgb } from './imageEdit';
import type { Size } from './size';

export const MOST_KEYS = 4;
/** A colour with less of the edge than this is taken for the subject, reaching out of the picture. */
const LEAST_SHARE = 0.15;
/** Colours that differ by no more than this in any channel count as one. */
const ALIKE = 0.1;

/** Unpremultiplied RGBA, row by row. */
export interface Pixels extends Size {
  readonly data: Uint8Array;
}

function opaqueColor({ data, width }: Pixels, x: number, y: number): Rgb[] {
  const at = (y * width + x) * 4;
  return data[at + 3] < 128 ? [] : [[data[at] / 255, data[at + 1] / 255, data[at + 2] / 255]];
}

/** The colour at a point given in shares of the sides, or none where the image is transparent. */
export function colorsAt(pixels: Pixels, { x, y }: Point): Rgb[] {
  const index = (share: number, length: number): number => clamp(Math.floor(share * length), 0, length - 1);
  return opaqueColor(pixels, index(x, pixels.width), index(y, pixels.height));
}

/** The colours that most of the crop's edge has, the commonest first. */
export function edgeColors(pixels: Pixels, crop: Rect): Rgb[] {
  const { minX, minY, maxX, maxY } = cropPixels(crop, pixels);
  const edge: Rgb[] = [];
  for (let x = minX; x < maxX; x++)
    edge.push(...opaqueColor(pixels, x, minY), ...opaqueColor(pixels, x, maxY - 1));
  for (let y = minY; y < maxY; y++)
    edge.push(...opaqueColor(pixels, minX, y), ...opaqueColor(pixels, maxX - 1, y));

  const groups: Rgb[][] = [];
  for (const color of edge) {
    const group = groups.find(([first]) => first.every((value, at) => Math.abs(value - color[at]) <= ALIKE));
    if (group) group.push(color);
    else groups.push([color]);
  }
  const mean = (group: Rgb[], at: number): number =>
    group.reduce((sum, color) => sum + color[at], 0) / group.length;
  return groups
    .sort((a, b) => b.length - a.length)
    .filter((group, rank) => rank === 0 || group.length >= edge.length * LEAST_SHARE)
    .slice(0, MOST_KEYS)
    .map((group) => [mean(group, 0), mean(group, 1), mean(group, 2)]);
}
