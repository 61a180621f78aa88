import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { drawUpright } from '@/services/images/drawUpright';

import type { decodeImage as decodeOnPhone } from './decodeImage';

export const decodeImage: typeof decodeOnPhone = async (uri, side) => {
  const context = await drawUpright(uri, side);
  const { width, height } = context.canvas;
  const data = Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(format, data, width * 4);
  if (!image) throw new Error('There is no memory left to draw in');
  return image;
};
