import type { Matrix } from '@/engine/geometry/matrix';
import type { Pose } from '@/engine/view/Camera';

import {
  LAYERS,
  type Display,
  type Layer,
  type PageBox,
  type PageLook,
  type Plane,
  type PlaneStyle,
} from './display';
import { domBitmap } from './domBitmaps';

// Without will-change, a scaled plane is composited afresh in full whenever any part of the page changes.
const PLACED = 'position:absolute;left:0;top:0;transform-origin:0 0;will-change:transform;';

const LIVE_LAYERS: readonly Layer[] = ['highlight', 'top'];

function addChild(parent: HTMLElement, css: string): HTMLElement {
  const element = document.createElement('div');
  element.style.cssText = css;
  return parent.appendChild(element);
}

/**
 * Each plane carries the zoom in its own transform, so that at rest this is exactly one pixel to one. Under a scaled
 * parent, rounding would leave it a hair off, and the compositor would resample every pixel in every frame.
 */
class DomPage implements PageBox {
  private readonly element: HTMLElement;
  private readonly planes = new Map<HTMLElement, Matrix>();
  private size = { width: 0, height: 0 };
  private zoom = 1;

  constructor(
    root: HTMLElement,
    private readonly idPrefix: string,
  ) {
    this.element = addChild(root, PLACED);
  }

  describe({ number, width, height, color }: PageLook): void {
    Object.assign(this.element.dataset, { testid: `${this.idPrefix}${number}`, points: width });
    this.element.style.background = color;
    this.size = { width, height };
    this.applyZoom();
  }

  place({ x, y, zoom }: Pose): void {
    this.element.style.transform = `translate(${x}px,${y}px)`;
    if (zoom === this.zoom) return;
    this.zoom = zoom;
    this.applyZoom();
  }

  addPlane(layer: Layer, { opacity = 1, blend = 'normal' }: PlaneStyle = {}): Plane {
    const look = `z-index:${LAYERS.indexOf(layer)};opacity:${opacity};mix-blend-mode:${blend}`;
    const plane = addChild(this.element, `${PLACED}pointer-events:none;${look}`);
    if (layer === 'floating') this.element.style.zIndex = '1';
    return {
      place: (matrix) => {
        this.planes.set(plane, matrix);
        this.transform(plane, matrix);
      },
      setVisible: (visible) => void (plane.style.display = visible ? '' : 'none'),
      addBitmap: (raster) => domBitmap(plane, raster, LIVE_LAYERS.includes(layer)),
      remove: () => {
        this.planes.delete(plane);
        plane.remove();
        if (layer === 'floating') this.element.style.zIndex = '';
      },
    };
  }

  remove(): void {
    this.element.remove();
  }

  private applyZoom(): void {
    this.element.style.width = `${this.size.width * this.zoom}px`;
    this.element.style.height = `${this.size.height * this.zoom}px`;
    for (const [plane, matrix] of this.planes) this.transform(plane, matrix);
  }

  private transform(plane: HTMLElement, matrix: Matrix): void {
    const [a, b, c, d, x, y] = matrix.map((value) => Number((value * this.zoom).toFixed(10)));
    const onPixel = (value: number): number => Math.round(value * devicePixelRatio) / devicePixelRatio;
    plane.style.transform = `matrix(${a},${b},${c},${d},${onPixel(x)},${onPixel(y)})`;
  }
}

/** Plain canvases under CSS transforms: no WebGL, which is drawn in software where there is no GPU. */
export const domDisplay = (root: HTMLElement, pageIdPrefix: string): Display => ({
  addPage: () => new DomPage(root, pageIdPrefix),
});
