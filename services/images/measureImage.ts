import { ImageManipulator } from 'expo-image-manipulator';

import type { MeasureImage } from './types';

export const measureImage: MeasureImage = async (uri) => {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const { width, height } = image;
  image.release();
  return { width, height };
};
