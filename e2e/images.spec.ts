import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { PNG } from 'pngjs';

import { SHARED_DATA } from '../testing/sharedData';
import {
  choose,
  closeSheet,
  control,
  createNotebook,
  expect,
  pickFiles,
  press,
  reopen,
  test,
} from './support/app';
import { exportPdf } from './support/pdf';
import { aBlinkingGif, addImage, aPng, colorIn, exported } from './support/pictures';
import { differingPixels, expectInk, pixelsOf } from './support/pixels';
import { draw, line } from './support/pointers';

const [RED, GREEN, BLUE, WHITE] = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 255],
];

const expectColor = (page, object, at, color) =>
  expect.poll(() => colorIn(page, object, at), { intervals: [70] }).toEqual(color);

/** The first page at one pixel a point, as poppler draws it. */
const drawnPdf = (path) =>
  PNG.sync.read(execFileSync('pdftoppm', ['-png', '-r', '72', '-singlefile', path], { maxBuffer: 1e8 }));

test('Acceptance check 11: a GIF moves on the page, under ink, and is its first frame in a PDF', async ({
  page,
}) => {
  await createNotebook(page);
  await addImage(page, aBlinkingGif());
  const [gif] = (await exported(page)).objects;
  expect(gif.kind).toBe('gif');
  await press(page, 'Pen');
  await draw(page, line([gif.x - 20, gif.y + 80], [gif.x + 120, gif.y + 80]));
  await reopen(page);
  for (const color of [RED, BLUE, RED]) await expectColor(page, gif, [0.5, 0.5], color);
  await expectInk(page, [gif.x + 10, gif.y + 70, 80, 20], { matches: (red, _, blue) => red + blue < 120 });

  const { path } = await exportPdf(page);
  const images = (await PDFDocument.load(readFileSync(path))).context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter(
      (object) =>
        object instanceof PDFRawStream &&
        object.dict.get(PDFName.of('ColorSpace')) === PDFName.of('DeviceRGB'),
    );
  expect(images).toHaveLength(1);
  expect([...decodePDFRawStream(images[0]).decode()]).toEqual(Array(10_000).fill(RED).flat());
});

test('a GIF repaints only its own bitmap, and only while it is in view', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 600 });
  await createNotebook(page);
  await addImage(page, aBlinkingGif());
  await reopen(page);
  const widthsRepainted = async () => {
    // Lets the tiles finish.
    await page.waitForTimeout(1500);
    return page.evaluate(async () => {
      // Pixels reach the screen only by way of an ImageData.
      const original = ImageData;
      const widths = new Set();
      window.ImageData = class extends original {
        constructor(...args) {
          super(...args);
          widths.add(this.width);
        }
      };
      await new Promise((resolve) => setTimeout(resolve, 1500));
      window.ImageData = original;
      return [...widths];
    });
  };
  await expect.poll(widthsRepainted).toEqual([101]);
  await page.mouse.move(400, 300);
  await page.mouse.wheel(0, 600);
  await expect.poll(widthsRepainted).toEqual([]);
});

test('the image editor crops, flips, resizes, adjusts and cuts out, into a new asset', async ({ page }) => {
  await createNotebook(page);
  const colorAt = (x, y) => (x >= 300 ? BLUE : x > 30 && x < 120 && y > 50 && y < 150 ? RED : GREEN);
  await addImage(page, aPng(400, 200, colorAt));
  await press(page, 'Edit image');
  // Waits for the sheet to come to rest.
  await choose(page, 'Crop');
  const preview = await control(page, 'img', 'Preview').boundingBox();
  await page.mouse.move(preview.x + preview.width, preview.y + preview.height);
  await page.mouse.down();
  await page.mouse.move(preview.x + preview.width / 2, preview.y + preview.height + 5, { steps: 8 });
  await page.mouse.up();
  await choose(page, 'Size');
  await press(page, 'Flip horizontally');
  await press(page, 'Decrease: Resize');
  await choose(page, 'Adjust');
  for (let step = 0; step < 4; step++) await press(page, 'Decrease: Brightness');
  await choose(page, 'Cut out');
  await press(page, 'Remove background', 'switch');
  await press(page, 'Save');
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });

  const { objects, bytesOf } = await exported(page);
  const { width, height, data } = PNG.sync.read(await bytesOf(objects[0]));
  const pixel = (x, y) => [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
  expect(Math.abs(width - 190)).toBeLessThanOrEqual(2);
  expect(height).toBe(190);
  expect(pixel(45, 95)[3]).toBe(0);
  expect(pixel(150, 95)).toEqual([250, 0, 0, 255]);
  await expectColor(page, objects[0], [0.2, 0.5], WHITE);
  await press(page, 'Undo');
  await expectColor(page, objects[0], [0.2, 0.15], GREEN);
});

test('contrast and saturation start from the middle, and change the saved picture', async ({ page }) => {
  await createNotebook(page);
  await addImage(
    page,
    aPng(200, 100, (x) => (x < 100 ? [200, 160, 150] : [90, 40, 60])),
  );
  await press(page, 'Edit image');
  await choose(page, 'Adjust');
  for (const [name, share] of [
    ['Contrast', 0.75],
    ['Saturation', 0],
  ]) {
    const slider = control(page, 'slider', name);
    const { x, width, height } = await slider.boundingBox();
    const thumb = await slider.locator('div').nth(1).boundingBox();
    expect(thumb.x + thumb.width / 2).toBeCloseTo(x + width / 2, 0);
    await slider.click({ position: { x: 1 + width * share, y: height / 2 } });
  }
  await press(page, 'Save');
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });

  const { objects, bytesOf } = await exported(page);
  const { data } = PNG.sync.read(await bytesOf(objects[0]));
  const [light, dark] = [50, 150].map((x) => [...data.subarray(x * 4, x * 4 + 3)]);
  for (const grey of [light, dark]) expect(Math.max(...grey) - Math.min(...grey)).toBeLessThan(5);
  expect(light[0]).toBeGreaterThan(180);
  expect(dark[0]).toBeLessThan(30);
});

test('stickers come from a selection or an image, serve every notebook, and can be renamed and deleted', async ({
  page,
}) => {
  await createNotebook(page);
  await draw(page, line([100, 100], [200, 160]));
  await press(page, 'Lasso');
  await press(page, 'Select all');
  await press(page, 'More for the selection');
  await press(page, 'Save as sticker');
  await control(page, 'textbox', 'Sticker name').fill('Slash');
  await press(page, 'Save');
  await expect(page.getByText('Saved to your stickers')).toBeVisible();
  await page.goto('/');
  await createNotebook(page, 'Journal');
  await press(page, 'Sticker');
  await pickFiles(
    page,
    'New sticker from an image',
    aPng(80, 80, () => RED),
  );
  await press(page, 'Rename or delete Picture');
  await control(page, 'textbox', 'Sticker name').fill('Square');
  await press(page, 'Save');
  await press(page, 'Place Square');
  await press(page, 'Sticker');
  await press(page, 'Rename or delete Square');
  await press(page, 'Delete sticker');
  await expect(control(page, 'button', 'Place Square')).toBeHidden();
  await press(page, 'Place Slash');
  await reopen(page);

  const [square, slash] = (await exported(page)).objects;
  expect([square.kind, slash.kind]).toEqual(['sticker', 'sticker']);
  await expectColor(page, square, [0.9, 0.1], RED);
  await expectInk(page, [slash.x, slash.y, slash.w, slash.h], { matches: (red) => red < 100 });
});

test('a file that is no image, or a damaged one, is refused', async ({ page }) => {
  await createNotebook(page);
  await press(page, 'Image');
  for (const content of ['Just words', '\x89PNG but no more', 'GIF89a']) {
    await pickFiles(page, 'Choose an image file', {
      name: 'a.png',
      mimeType: 'image/png',
      buffer: Buffer.from(content, 'latin1'),
    });
    await expect(page.getByText("This file type isn't supported on this device")).toBeVisible();
    await press(page, 'Dismiss');
  }
  await closeSheet(page);
  expect((await exported(page)).objects).toEqual([]);
});

for (const name of SHARED_DATA ? readdirSync(join(SHARED_DATA, 'images')) : []) {
  test(`${name} shows and exports as the browser itself draws it`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    // One pixel a point, like the drawn PDF.
    await page.setViewportSize({ width: 619, height: 1180 });
    await createNotebook(page);
    const path = join(SHARED_DATA, 'images', name);
    await addImage(page, path);
    await press(page, 'Pen');
    const { objects, bytesOf } = await exported(page);
    const [x, y, w, h] = ['x', 'y', 'w', 'h'].map((field) => Math.round(objects[0][field]));
    expect((await bytesOf(objects[0])).includes('Exif')).toBe(false);

    const paint = async ([base64, w, h, frame]) => {
      const bitmap = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]),
      );
      const context = new OffscreenCanvas(w, h).getContext('2d');
      Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' }).fillRect(0, 0, w, h);
      context.drawImage(
        bitmap,
        frame.x - Math.round(frame.x),
        frame.y - Math.round(frame.y),
        frame.w,
        frame.h,
      );
      return { shape: bitmap.width / bitmap.height, data: [...context.getImageData(0, 0, w, h).data] };
    };
    const reference = await page.evaluate(paint, [readFileSync(path, 'base64'), w, h, objects[0]]);
    expect(w / h).toBeCloseTo(reference.shape, 1);
    const wrongShare = (png, left, top) => {
      const part = new PNG({ width: w, height: h });
      PNG.bitblt(png, part, left, top, w, h, 0, 0);
      return differingPixels(reference, part) / (w * h);
    };
    await expect
      .poll(async () => wrongShare(await pixelsOf(page, [x, y, w + 1, h + 1]), 0, 0))
      .toBeLessThan(0.08);
    expect(wrongShare(drawnPdf((await exportPdf(page)).path), x, y)).toBeLessThan(0.08);
  });
}
