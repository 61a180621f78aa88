import { AccessibilityInfo } from 'react-native';

import { scaling } from '@/engine/geometry/matrix';
import { clamp } from '@/engine/geometry/point';
import { heightOf, intersection, widthOf, type Rect } from '@/engine/geometry/rect';
import { longestSide } from '@/engine/images/size';
import type { Id } from '@/engine/model/ids';
import { frameBounds, frameRect } from '@/engine/objects/frame';
import { pictureMatrix, type PictureObject } from '@/engine/objects/picture';
import { readAssetBytes } from '@/services/storage/assets';

import type { Bitmap, Plane } from '../display/display';
import { pixelsCovering, Raster } from '../paint/Raster';
import { BACKGROUND, schedulePaint, type Steps } from '../paint/scheduler';
import { toSkMatrix } from '../paint/skiaValues';
import { Animation } from './Animation';
import { drawPicture } from './drawPicture';

/** Pixels a point. Within this range a GIF is drawn at its own resolution, so that zooming repaints nothing. */
const SCALES = { min: 1, max: 3 };
const MOST_PIXELS = 1024;

interface Place {
  readonly gif: PictureObject;
  readonly area: Rect;
  readonly plane: Plane;
  surface?: { raster: Raster; bitmap: Bitmap };
}

/** One GIF on a page, in a small bitmap of its own. */
export class GifSprite {
  private animation?: Animation;
  private state: 'loading' | 'still' | 'moving' | 'disposed' = 'loading';
  private place?: Place;
  private isSeen = false;
  private cancel?: () => void;

  constructor(readonly assetId: Id) {
    void this.load();
  }

  /** Moves to a new plane, and draws there what lies on `page`. */
  show(gif: PictureObject, page: Rect, plane: Plane): void {
    this.hide();
    const area = intersection(frameBounds(gif), page);
    if (!area) return plane.remove();
    this.place = { gif, area, plane };
    this.draw();
  }

  hide(): void {
    this.setSeen(false);
    this.place?.surface?.bitmap.remove();
    this.place?.surface?.raster.dispose();
    this.place?.plane.remove();
    this.place = undefined;
  }

  setSeen(isSeen: boolean): void {
    if (isSeen === this.isSeen) return;
    this.isSeen = isSeen;
    this.awaitNextFrame();
  }

  dispose(): void {
    this.hide();
    this.state = 'disposed';
    this.animation?.dispose();
  }

  private async load(): Promise<void> {
    const [animation, calm] = await Promise.all([
      readAssetBytes(this.assetId)
        .then((bytes) => new Animation(bytes))
        .catch(() => undefined),
      AccessibilityInfo.isReduceMotionEnabled(),
    ]);
    if (this.state === 'disposed') return animation?.dispose();
    this.animation = animation;
    this.state = animation?.moves && !calm ? 'moving' : 'still';
    this.draw();
    this.awaitNextFrame();
  }

  private awaitNextFrame(): void {
    this.cancel?.();
    if (!this.isSeen || this.state !== 'moving') return;
    // As background work, frames wait while the pen is down.
    const timer = setTimeout(() => {
      this.cancel = schedulePaint({ priority: BACKGROUND, steps: this.nextFrame() });
    }, this.animation?.frameMs);
    this.cancel = () => clearTimeout(timer);
  }

  private *nextFrame(): Steps {
    this.animation?.advance();
    this.awaitNextFrame();
    this.draw();
  }

  private draw(): void {
    const { place } = this;
    if (!place || this.state === 'loading') return;
    const { raster, bitmap } = (place.surface ??= this.makeSurface(place));
    const target = raster.begin(raster.pixels, true);
    const image = this.animation?.frame();
    raster.canvas.concat(toSkMatrix(pictureMatrix(place.gif)));
    drawPicture(image, frameRect(place.gif), target);
    image?.dispose();
    raster.end();
    bitmap.refresh(raster.pixels);
  }

  private makeSurface({ gif, area, plane }: Place): NonNullable<Place['surface']> {
    const own = this.animation ? longestSide(this.animation.size) / Math.max(gif.w, gif.h) : 1;
    const most = MOST_PIXELS / Math.max(widthOf(area), heightOf(area));
    const scale = Math.min(clamp(own, SCALES.min, SCALES.max), most);
    const raster = new Raster(pixelsCovering(area, scale, 0), scale);
    plane.place(scaling(1 / scale, 1 / scale));
    return { raster, bitmap: plane.addBitmap(raster) };
  }
}
