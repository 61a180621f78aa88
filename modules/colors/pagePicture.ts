import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { pageDrawings } from '@/canvas/paint/pageDrawings';
import { renderImage } from '@/canvas/paint/renderImage';
import { PAPER_TONES } from '@/constants/paper';
import type { Pixels } from '@/engine/color/sampleColor';
import { heightOf, intersection, widthOf } from '@/engine/geometry/rect';
import { pageRect } from '@/engine/model/page';
import type { Editor } from '@/modules/notebook';

/** Enough for a fine pen's line to have pixels of its own colour on a whole A4 page. */
const LONGER_SIDE = 2000;

export interface PagePicture extends Pixels {
  readonly uri: string;
  readonly paper: string;
}

/** The part of the current page that is in view, painted afresh. */
export async function pagePicture({ document, stage: { camera } }: Editor): Promise<PagePicture | undefined> {
  const slot = camera.currentSlot;
  if (!slot) return undefined;
  const { page } = slot;
  const rect = intersection(camera.viewOn(slot), pageRect(page)) ?? pageRect(page);
  const scale = LONGER_SIDE / Math.max(widthOf(rect), heightOf(rect));
  return document.withPages([page.id], ([content]) =>
    renderImage(pageDrawings(page, document.notebook.get(), content, rect), rect, scale, (image) => {
      const size = { width: image.width(), height: image.height() };
      const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
      return {
        ...size,
        bytes: image.readPixels(0, 0, format) ?? [],
        uri: `data:image/png;base64,${image.encodeToBase64()}`,
        paper: PAPER_TONES[page.paperColor].paper,
      };
    }),
  );
}
