import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { rectAt, type Rect } from '@/engine/geometry/rect';
import { pixelsWithin, type Size } from '@/engine/images/size';

import { toSkRect } from '../paint/skiaValues';

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

export function drawImage(canvas: SkCanvas, image: SkImage, rect: Rect, mipmaps = MipmapMode.None): void {
  const paint = Skia.Paint();
  const whole = { x: 0, y: 0, ...sizeOf(image) };
  canvas.drawImageRectOptions(image, whole, toSkRect(rect), FilterMode.Linear, mipmaps, paint);
  paint.dispose();
}

/** A copy in plain pixels, with no side longer than `side`. */
export function copyWithin(image: SkImage, side: number): SkImage {
  const { width, height } = pixelsWithin(sizeOf(image), side);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is no memory left to draw in');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  drawImage(canvas, image, rectAt(0, 0, width, height), MipmapMode.Linear);
  const copy = surface.makeImageSnapshot();
  surface.dispose();
  return copy;
}

/** Decodes at once. Left to itself, Skia would decode again whenever its own small cache had dropped the image. */
export function decodeBytes(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const encoded = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!encoded) throw new Error('The image cannot be read');
  try {
    return copyWithin(encoded, Infinity);
  } finally {
    encoded.dispose();
  }
}
