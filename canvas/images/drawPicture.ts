import type { SkImage } from '@shopify/react-native-skia';

import { PLACEHOLDER_TONES } from '@/constants/media';
import { linePath, rectPath } from '@/engine/drawing/path';
import { inflate, type Rect } from '@/engine/geometry/rect';

import type { PaintTarget } from '../paint/painter';
import { pathPainter } from '../paint/pathPainter';
import { drawImage } from './pixels';

/** Without an image, a crossed box shows that there is something here to move or delete. */
export function drawPicture(image: SkImage | null | undefined, rect: Rect, target: PaintTarget): void {
  if (image) return drawImage(target.canvas, image, rect);
  const { minX, minY, maxX, maxY } = inflate(rect, -1);
  const cross = [...linePath(minX, minY, maxX, maxY), ...linePath(minX, maxY, maxX, minY)];
  pathPainter.draw({ type: 'fill', path: rectPath(rect), color: PLACEHOLDER_TONES.missing }, target);
  pathPainter.draw({ type: 'line', path: cross, width: 1, color: PLACEHOLDER_TONES.onMissing }, target);
}
