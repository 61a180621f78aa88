import type { Rect } from '@/engine/geometry/rect';

/** A premultiplied channel's straight value, at 256 times its alpha plus itself. */
const STRAIGHT = new Uint8ClampedArray(256 * 256);
for (let alpha = 1; alpha < 256; alpha++)
  for (let value = 0; value < 256; value++) STRAIGHT[(alpha << 8) | value] = (value * 255) / alpha;

/**
 * Copies an area of premultiplied RGBA pixels to the start of `target`, with straight alpha. Skia's own conversion is
 * many times slower, as it also works on the clear and opaque pixels that make up most of a page.
 */
export function copyStraight(source: Int32Array, rowLength: number, area: Rect, target: Int32Array): void {
  const { minX, minY, maxX, maxY } = area;
  const width = maxX - minX;
  for (let row = minY; row < maxY; row++)
    target.set(source.subarray(row * rowLength + minX, row * rowLength + maxX), (row - minY) * width);
  for (let at = 0, end = width * (maxY - minY); at < end; at++) {
    const pixel = target[at];
    // As a signed byte, alpha is 0 when clear and -1 when opaque.
    if (pixel >> 24 === pixel >> 31) continue;
    const row = (pixel >>> 24) << 8;
    target[at] =
      (pixel & 0xff000000) |
      (STRAIGHT[row | ((pixel >> 16) & 255)] << 16) |
      (STRAIGHT[row | ((pixel >> 8) & 255)] << 8) |
      STRAIGHT[row | (pixel & 255)];
  }
}
