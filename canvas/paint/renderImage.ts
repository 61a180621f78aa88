import type { SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/engine/geometry/rect';

import type { Drawings } from './pageDrawings';
import { pixelsCovering, Raster } from './Raster';
import { BACKGROUND, schedulePaint, type Steps } from './scheduler';

/** Paints a part of a page in the background and lends the picture to `read`, which must not keep it. */
export function renderImage<Result>(
  drawings: Drawings,
  rect: Rect,
  scale: number,
  read: (image: SkImage) => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function* render(): Steps {
      let raster: Raster | undefined;
      try {
        raster = new Raster(pixelsCovering(rect, scale, 0), scale);
        yield* raster.paint(drawings, raster.pixels, false);
        const image = raster.surface.makeImageSnapshot();
        resolve(read(image));
        image.dispose();
      } catch (error) {
        reject(error);
      } finally {
        raster?.dispose();
      }
    }
    schedulePaint({ priority: BACKGROUND, steps: render() });
  });
}

/** A PNG that an image view can show. */
export const renderImageUri = (drawings: Drawings, rect: Rect, scale: number): Promise<string> =>
  renderImage(drawings, rect, scale, (image) => `data:image/png;base64,${image.encodeToBase64()}`);
