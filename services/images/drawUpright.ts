import { pixelsWithin } from '@/engine/images/size';

/** For browsers only. They decode off the main thread, and apply EXIF orientation and colour profiles. */
export async function drawUpright(uri: string, side: number): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    const { width, height } = pixelsWithin(bitmap, side);
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('There is no memory left to draw in');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    return context;
  } finally {
    bitmap.close();
  }
}
