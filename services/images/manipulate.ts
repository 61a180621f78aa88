import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import { JPEG_QUALITY } from '@/constants/media';

import { readTemporary } from './readTemporary';
import type { EncodedImage, StillFormat } from './types';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Loads an image, lets `change` queue its steps, and encodes the result. */
export async function manipulate(
  uri: string,
  format: StillFormat,
  change: (context: ImageManipulatorContext) => unknown,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    await change(context);
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: FORMATS[format], compress: JPEG_QUALITY });
    image.release();
    return { width: saved.width, height: saved.height, bytes: await readTemporary(saved.uri) };
  } finally {
    context.release();
  }
}
