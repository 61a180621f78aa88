import type { SkImage } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { IMAGE_CACHE_BYTES, IMAGE_MAX_SIDE } from '@/constants/media';
import { longestSide } from '@/engine/images/size';
import type { Id } from '@/engine/model/ids';
import { assetUri } from '@/services/storage/assets';

import { decodeImage } from './decodeImage';
import { copyWithin, sizeOf } from './pixels';

/** The longest sides at which images are kept. One is drawn from the least that is sharp enough. */
const SIDES = [64, 128, 256, 512, 1024, 2048, IMAGE_MAX_SIDE];
/** An asset that is still on its way from a server may be there by the next repaint. */
const RETRY_AFTER_MS = 3000;

const images = new LRUCache<string, SkImage>({
  maxSize: IMAGE_CACHE_BYTES,
  sizeCalculation: (image) => image.width() * image.height() * 4,
  dispose: (image) => image.dispose(),
});
const failed = new LRUCache<Id, true>({ max: 256, ttl: RETRY_AFTER_MS });
/** Known once an image has come out smaller than was asked for. */
const wholeSides = new Map<Id, number>();
const loads = new Map<string, Promise<void>>();
// Each decode holds the whole image for a moment: 48 MB for a photo.
const decoding = pLimit(2);

const keyOf = (assetId: Id, side: number): string => `${assetId} ${side}`;

function sideFor(assetId: Id, pixels: number): number {
  const needed = Math.min(pixels, wholeSides.get(assetId) ?? Infinity);
  return SIDES.find((side) => side >= needed) ?? IMAGE_MAX_SIDE;
}

function firstKept(assetId: Id, sides: readonly number[]): SkImage | undefined {
  const side = sides.find((each) => images.has(keyOf(assetId, each)));
  return side ? images.get(keyOf(assetId, side)) : undefined;
}

async function load(assetId: Id, side: number): Promise<void> {
  const larger = firstKept(assetId, SIDES.slice(SIDES.indexOf(side)));
  const image = larger ? copyWithin(larger, side) : await decodeImage(await assetUri(assetId), side);
  const decodedSide = longestSide(sizeOf(image));
  if (decodedSide < side) wholeSides.set(assetId, decodedSide);
  images.set(keyOf(assetId, sideFor(assetId, side)), image);
}

/** A promise, which never rejects, until the image is ready to be drawn `pixels` long. */
export function loadingImage(assetId: Id, pixels: number): Promise<void> | undefined {
  const side = sideFor(assetId, pixels);
  const key = keyOf(assetId, side);
  if (images.has(key) || failed.has(assetId)) return undefined;
  if (!loads.has(key)) {
    const loading = decoding(load, assetId, side).catch(() => void failed.set(assetId, true));
    loads.set(
      key,
      loading.finally(() => loads.delete(key)),
    );
  }
  return loads.get(key);
}

/** The image at the best size that is at hand. It must be drawn at once, and not kept. */
export const cachedImage = (assetId: Id, pixels: number): SkImage | undefined =>
  firstKept(assetId, [sideFor(assetId, pixels), ...[...SIDES].reverse()]);
