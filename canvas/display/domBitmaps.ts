import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { heightOf, widthOf, type Rect } from '@/engine/geometry/rect';

import type { Raster } from '../paint/Raster';
import type { Bitmap } from './display';

function addCanvas(plane: HTMLElement, { pixels }: Raster): HTMLCanvasElement {
  const element = Object.assign(document.createElement('canvas'), {
    width: widthOf(pixels),
    height: heightOf(pixels),
  });
  element.style.cssText = `position:absolute;left:${pixels.minX}px;top:${pixels.minY}px`;
  return plane.appendChild(element);
}

function copy(raster: Raster, area: Rect, context: CanvasImageData | null): void {
  const { minX, minY } = raster.local(area);
  const format = {
    width: widthOf(area),
    height: heightOf(area),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const { buffer } = raster.canvas.readPixels(minX, minY, format) as Uint8Array<ArrayBuffer>;
  context?.putImageData(new ImageData(new Uint8ClampedArray(buffer), format.width), minX, minY);
}

/** A 2D canvas takes a small change cheaply, but costs the main thread something in every frame for as long as it exists. */
export function liveBitmap(plane: HTMLElement, raster: Raster): Bitmap {
  const element = addCanvas(plane, raster);
  const context = element.getContext('2d');
  return {
    refresh: (area) => copy(raster, area, context),
    remove() {
      element.remove();
      // Frees the pixels now rather than at the next garbage collection.
      element.width = 0;
    },
  };
}

let staging: OffscreenCanvas | undefined;

/** An image bitmap can only be replaced whole, but costs nothing in between. */
export function restingBitmap(plane: HTMLElement, raster: Raster): Bitmap {
  const element = addCanvas(plane, raster);
  const { width, height } = element;
  const context = element.getContext('bitmaprenderer');
  return {
    refresh(area) {
      staging ??= new OffscreenCanvas(width, height);
      if (staging.width !== width || staging.height !== height) Object.assign(staging, { width, height });
      const next = staging.getContext('2d', { willReadFrequently: true });
      // Copying the old pixels is several times cheaper than converting them again.
      if (widthOf(area) < width || heightOf(area) < height) next?.drawImage(element, 0, 0);
      copy(raster, area, next);
      context?.transferFromImageBitmap(staging.transferToImageBitmap());
    },
    remove() {
      element.remove();
      context?.transferFromImageBitmap(null);
    },
  };
}
