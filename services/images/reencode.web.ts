import { JPEG_QUALITY } from '@/constants/media';

import { drawUpright } from './drawUpright';
import type { Reencode } from './types';

// The manipulator's web version resizes in JavaScript and writes a full-size PNG on the way: seconds for a photo.
export const reencode: Reencode = async (uri, side, format) => {
  const { canvas } = await drawUpright(uri, side);
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return { width: canvas.width, height: canvas.height, bytes: new Uint8Array(await blob.arrayBuffer()) };
};
