import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { onPage } from './pointers';

/** What the screen shows of `[x, y, width, height]`, in points on page `number`. */
export async function pixelsOf(page, [x, y, width, height], number = 1) {
  const toScreen = await onPage(page, number);
  const [from, to] = [toScreen([x, y]), toScreen([x + width, y + height])];
  const clip = {
    x: Math.round(from.x),
    y: Math.round(from.y),
    width: Math.ceil(to.x - from.x),
    height: Math.ceil(to.y - from.y),
  };
  return PNG.sync.read(await page.screenshot({ clip }));
}

const isDark = (red, green, blue) => red + green + blue < 450;

/** How many pixels of the area pass `matches(red, green, blue)`: dark ones, unless it is given. */
export async function inkIn(page, area, { number = 1, matches = isDark } = {}) {
  const { data } = await pixelsOf(page, area, number);
  let count = 0;
  for (let at = 0; at < data.length; at += 4) count += Number(matches(data[at], data[at + 1], data[at + 2]));
  return count;
}

export const expectInk = (page, area, options) =>
  expect.poll(() => inkIn(page, area, options)).toBeGreaterThan(0);

export const expectNoInk = (page, area, options) => expect.poll(() => inkIn(page, area, options)).toBe(0);

/** How many pixels of two pictures of one size differ by more than antialiasing does. */
export function differingPixels(a, b) {
  let count = 0;
  for (let at = 0; at < a.data.length; at += 4) {
    count += Number([0, 1, 2].some((channel) => Math.abs(a.data[at + channel] - b.data[at + channel]) > 64));
  }
  return count;
}
