import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { heightOf, widthOf } from '@/engine/geometry/rect';

import type { Raster } from '../paint/Raster';
import {
  LAYERS,
  type Bitmap,
  type Display,
  type Layer,
  type PageBox,
  type Plane,
  type PlaneStyle,
} from './display';

const PLACED = 'position:absolute;left:0;top:0;transform-origin:0 0;';

function addChild<Tag extends 'div' | 'canvas'>(
  parent: HTMLElement,
  tag: Tag,
  css: string,
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = css;
  return parent.appendChild(element);
}

function domBitmap(plane: HTMLElement, raster: Raster): Bitmap {
  const { pixels } = raster;
  const element = addChild(plane, 'canvas', `position:absolute;left:${pixels.minX}px;top:${pixels.minY}px`);
  element.width = widthOf(pixels);
  element.height = heightOf(pixels);
  const context = element.getContext('2d');
  return {
    refresh(area) {
      const { minX, minY } = raster.local(area);
      const size = { width: widthOf(area), height: heightOf(area) };
      const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
      const bytes = raster.canvas.readPixels(minX, minY, format) as Uint8Array<ArrayBuffer>;
      context?.putImageData(new ImageData(new Uint8ClampedArray(bytes.buffer), size.width), minX, minY);
    },
    remove() {
      element.remove();
      // Frees the pixels now rather than at the next garbage collection.
      element.width = 0;
    },
  };
}

function domPlane(page: HTMLElement, layer: Layer, { opacity = 1, blend = 'normal' }: PlaneStyle): Plane {
  const look = `z-index:${LAYERS.indexOf(layer)};opacity:${opacity};mix-blend-mode:${blend}`;
  const element = addChild(page, 'div', `${PLACED}pointer-events:none;${look}`);
  if (layer === 'floating') page.style.zIndex = '1';
  return {
    place: (matrix) => void (element.style.transform = `matrix(${matrix.join()})`),
    setVisible: (visible) => void (element.style.display = visible ? '' : 'none'),
    addBitmap: (raster) => domBitmap(element, raster),
    remove() {
      element.remove();
      if (layer === 'floating') page.style.zIndex = '';
    },
  };
}

function domPage(root: HTMLElement, idPrefix: string): PageBox {
  const element = addChild(root, 'div', `${PLACED}will-change:transform`);
  return {
    describe({ number, width, height, color }) {
      element.dataset.testid = `${idPrefix}${number}`;
      Object.assign(element.style, { width: `${width}px`, height: `${height}px`, background: color });
    },
    place: ({ x, y, zoom }) => void (element.style.transform = `matrix(${zoom},0,0,${zoom},${x},${y})`),
    addPlane: (layer, style = {}) => domPlane(element, layer, style),
    remove: () => element.remove(),
  };
}

/** Plain 2D canvases under CSS transforms: no WebGL, which is drawn in software where there is no GPU. */
export const domDisplay = (root: HTMLElement, pageIdPrefix: string): Display => ({
  addPage: () => domPage(root, pageIdPrefix),
});
