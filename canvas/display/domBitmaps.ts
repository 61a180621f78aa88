import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { heightOf, widthOf, type Rect } from '@/engine/geometry/rect';

import type { Raster } from '../paint/Raster';
import type { Bitmap } from './display';

/** Changes this close come from typing or erasing. Pen strokes end further apart, and a live tile would slow the next. */
const BUSY_MS = 250;
const CALM_MS = 1000;

interface CanvasBitmap extends Bitmap {
  readonly element: HTMLCanvasElement;
}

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
function liveBitmap(plane: HTMLElement, raster: Raster, first?: HTMLCanvasElement): CanvasBitmap {
  const element = addCanvas(plane, raster);
  const context = element.getContext('2d');
  if (first) context?.drawImage(first, 0, 0);
  return {
    element,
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
function restingBitmap(plane: HTMLElement, raster: Raster, first?: HTMLCanvasElement): CanvasBitmap {
  const element = addCanvas(plane, raster);
  const { width, height } = element;
  const context = element.getContext('bitmaprenderer');
  function replace(old?: HTMLCanvasElement, area?: Rect): void {
    staging ??= new OffscreenCanvas(width, height);
    if (staging.width !== width || staging.height !== height) Object.assign(staging, { width, height });
    const next = staging.getContext('2d', { willReadFrequently: true });
    if (old) next?.drawImage(old, 0, 0);
    if (area) copy(raster, area, next);
    context?.transferFromImageBitmap(staging.transferToImageBitmap());
  }
  if (first) replace(first);
  return {
    element,
    refresh: (area) => replace(widthOf(area) < width || heightOf(area) < height ? element : undefined, area),
    remove() {
      element.remove();
      context?.transferFromImageBitmap(null);
    },
  };
}

/** Live while it keeps changing, and resting otherwise. */
export function domBitmap(plane: HTMLElement, raster: Raster, startsLive: boolean): Bitmap {
  let isLive = startsLive;
  let shown = (isLive ? liveBitmap : restingBitmap)(plane, raster);
  let refreshedAt = -Infinity;
  let watch: ReturnType<typeof setTimeout> | undefined;
  function setLive(live: boolean): void {
    const old = shown;
    isLive = live;
    shown = (isLive ? liveBitmap : restingBitmap)(plane, raster, old.element);
    old.remove();
  }
  function restIfCalm(): void {
    watch = performance.now() - refreshedAt < CALM_MS ? setTimeout(restIfCalm, CALM_MS) : undefined;
    if (!watch) setLive(false);
  }
  return {
    refresh(area) {
      const now = performance.now();
      if (!isLive && now - refreshedAt < BUSY_MS) setLive(true);
      if (isLive) watch ??= setTimeout(restIfCalm, CALM_MS);
      refreshedAt = now;
      shown.refresh(area);
    },
    remove() {
      clearTimeout(watch);
      shown.remove();
    },
  };
}
