import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';
import { PNG } from 'pngjs';

import { pickFiles, press } from './app';
import { exportFile } from './files';
import { pixelsOf } from './pixels';

/** A PNG whose pixels are `colorAt(x, y)`. */
export function aPng(width, height, colorAt, name = 'Picture.png') {
  const png = new PNG({ width, height });
  for (let at = 0; at < width * height; at++)
    png.data.set([...colorAt(at % width, Math.floor(at / width)), 255], at * 4);
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** A square GIF of 100 px that is red, then blue, over and over. */
export function aBlinkingGif() {
  // With 8-bit codes and a clear code before the table outgrows them, each pixel is simply one byte.
  const row = (color) => [101, 0x80, ...Array(100).fill(color)];
  const frame = (color) => [
    ...[0x21, 0xf9, 4, 0, 30, 0, 0, 0],
    ...[0x2c, 0, 0, 0, 0, 100, 0, 100, 0, 0, 7],
    ...Array(100).fill(row(color)).flat(),
    ...[1, 0x81, 0],
  ];
  const palette = [255, 0, 0, 0, 0, 255, ...Array(126 * 3).fill(0)];
  const bytes = [
    ...Buffer.from('GIF89a'),
    100,
    0,
    100,
    0,
    0x86,
    0,
    0,
    ...palette,
    ...frame(0),
    ...frame(1),
    0x3b,
  ];
  return { name: 'Blink.gif', mimeType: 'image/gif', buffer: Buffer.from(bytes) };
}

export async function addImage(page, file) {
  await press(page, 'Image');
  await pickFiles(page, 'Choose from photos', file);
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
}

/** The first page's objects and their assets' bytes, by way of the notebook file. */
export async function exported(page) {
  const { path } = await exportFile(page);
  await page.keyboard.press('Escape');
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
  const zip = await JSZip.loadAsync(await readFile(path));
  const [entry] = zip.file(/^objects\//);
  const objects = entry ? JSON.parse(await entry.async('string')).sort((a, b) => a.z - b.z) : [];
  return {
    path,
    objects,
    bytesOf: ({ payload }) => zip.file(`assets/${payload.assetId}`).async('nodebuffer'),
  };
}

/** The colour on screen at a point given in shares of an object's sides. */
export async function colorIn(page, { x, y, w, h }, [across, down] = [0.5, 0.5]) {
  const { data } = await pixelsOf(page, [x + w * across, y + h * down, 1, 1]);
  return [...data.subarray(0, 3)];
}
