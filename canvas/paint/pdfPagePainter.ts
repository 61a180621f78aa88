import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import pLimit from 'p-limit';

import type { PdfPageOp } from '@/engine/drawing/ops';
import { heightOf, intersection, rectAt, widthOf, type Rect } from '@/engine/geometry/rect';
import { faultOf } from '@/services/pdf/askHost';
import type { Pixels } from '@/services/pdf/protocol';
import { renderPdfArea, whenUnlocked } from '@/services/pdf/storedPdfs';

import type { OpPainter, PaintTarget } from './painter';

/** Enough to keep the host busy. The rest wait here, where those that scroll out of sight can still be dropped. */
const inTurn = pLimit(2);

/** Pixels wait here only between arriving and being drawn: the tiles are the cache. */
const arrived = new WeakMap<PaintTarget, { readonly pixels: Pixels; readonly area: Rect }>();

async function fetchPixels({ assetId, pageNo, rect }: PdfPageOp, target: PaintTarget): Promise<void> {
  const pixel = (length: number): number => Math.round(length * target.scale);
  const [width, height] = [widthOf(rect), heightOf(rect)].map((side) => Math.max(1, pixel(side)));
  const { minX, minY, maxX, maxY } = target.rect;
  const wanted = { minX: pixel(minX), minY: pixel(minY), maxX: pixel(maxX), maxY: pixel(maxY) };
  const area = intersection(wanted, rectAt(0, 0, width, height));
  if (area && target.isWanted())
    arrived.set(target, { area, pixels: await renderPdfArea(assetId, { pageNo, width, height }, area) });
}

function imageOf(pixels: Pixels, area: Rect): SkImage | null {
  if (typeof pixels === 'string') return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(pixels));
  const [width, height] = [widthOf(area), heightOf(area)];
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), width * 4);
}

/** Has the PDF host render exactly the pixels that are being painted. The op must fill its page. */
export const pdfPagePainter: OpPainter<PdfPageOp> = {
  missing(op, target) {
    if (arrived.has(target)) return undefined;
    return inTurn(fetchPixels, op, target).catch((error: unknown) =>
      faultOf(error) === 'password' ? whenUnlocked(op.assetId) : undefined,
    );
  },
  draw(_, target) {
    const found = arrived.get(target);
    arrived.delete(target);
    const image = found && imageOf(found.pixels, found.area);
    if (!image) return;
    const { canvas, scale } = target;
    canvas.save();
    canvas.scale(1 / scale, 1 / scale);
    canvas.drawImage(image, found.area.minX, found.area.minY);
    canvas.restore();
    image.dispose();
  },
};
