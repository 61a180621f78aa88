import type { MeasureImage } from './types';

export const measureImage: MeasureImage = async (uri) => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return { width: image.naturalWidth, height: image.naturalHeight };
};
