import type { ImageOp } from '@/engine/drawing/ops';
import { heightOf, widthOf } from '@/engine/geometry/rect';

import type { OpPainter, PaintTarget } from '../paint/painter';
import { drawPicture } from './drawPicture';
import { cachedImage, loadingImage } from './imageCache';

const pixelsLong = ({ rect }: ImageOp, { scale }: PaintTarget): number =>
  Math.max(widthOf(rect), heightOf(rect)) * scale;

/** A GIF is drawn as its first frame. On a page in view, `MotionLayer` plays it instead. */
export const imagePainter: OpPainter<ImageOp> = {
  missing: (op, target) => loadingImage(op.assetId, pixelsLong(op, target)),
  draw: (op, target) => drawPicture(cachedImage(op.assetId, pixelsLong(op, target)), op.rect, target),
};
