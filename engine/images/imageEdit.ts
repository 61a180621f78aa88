import { CUTOUT_MAX_SIDE } from '@/constants/media';

import { mapPoint } from '../geometry/matrix';
import { clamp } from '../geometry/point';
import { centerOf, heightOf, widthOf, type Rect } from '../geometry/rect';
import type { Frame } from '../model/object';
import { frameMatrix } from '../objects/frame';
import { pixelsWithin, scaledPixels, type Size } from './size';

/** Each from 0 to 1. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** Colours near a key become transparent. */
export interface Keying {
  readonly keys: readonly Rgb[];
  /** From 0 to 1, where 1 reaches from black to white. */
  readonly tolerance: number;
}

/** Each from -1 to 1. */
interface Tones {
  readonly brightness: number;
  readonly contrast: number;
  readonly saturation: number;
}

export interface ImageEdit extends Tones {
  readonly flipX: boolean;
  readonly flipY: boolean;
  /** What is kept of the flipped image, in shares of its sides. */
  readonly crop: Rect;
  readonly scale: number;
  readonly keying?: Keying;
}

export const NO_EDIT: ImageEdit = {
  flipX: false,
  flipY: false,
  crop: { minX: 0, minY: 0, maxX: 1, maxY: 1 },
  scale: 1,
  brightness: 0,
  contrast: 0,
  saturation: 0,
};

const LEAST_CROP = 0.05;
const LUMA = [0.2126, 0.7152, 0.0722];

export const changesColors = (edit: ImageEdit): boolean =>
  Boolean(edit.keying || edit.brightness || edit.contrast || edit.saturation);

/** Moves some edges of a crop, keeping them inside the image and apart from the opposite ones. */
export const withEdges = (crop: Rect, edges: Partial<Rect>): Rect => ({
  minX: clamp(edges.minX ?? crop.minX, 0, crop.maxX - LEAST_CROP),
  minY: clamp(edges.minY ?? crop.minY, 0, crop.maxY - LEAST_CROP),
  maxX: clamp(edges.maxX ?? crop.maxX, crop.minX + LEAST_CROP, 1),
  maxY: clamp(edges.maxY ?? crop.maxY, crop.minY + LEAST_CROP, 1),
});

/** The crop flips along, so that it keeps the same part of the image. */
export function flipped(edit: ImageEdit, axis: 'flipX' | 'flipY'): ImageEdit {
  const { minX, minY, maxX, maxY } = edit.crop;
  const edges = axis === 'flipX' ? { minX: 1 - maxX, maxX: 1 - minX } : { minY: 1 - maxY, maxY: 1 - minY };
  return { ...edit, [axis]: !edit[axis], crop: { ...edit.crop, ...edges } };
}

/** The crop in whole pixels of an image, never empty. */
export function cropPixels(crop: Rect, { width, height }: Size): Rect {
  const minX = Math.min(Math.round(crop.minX * width), width - 1);
  const minY = Math.min(Math.round(crop.minY * height), height - 1);
  const maxX = Math.max(Math.round(crop.maxX * width), minX + 1);
  return { minX, minY, maxX, maxY: Math.max(Math.round(crop.maxY * height), minY + 1) };
}

export function editedSize({ crop, scale, keying }: ImageEdit, source: Size): Size {
  const kept = cropPixels(crop, source);
  const size = scaledPixels({ width: widthOf(kept), height: heightOf(kept) }, scale);
  return keying ? pixelsWithin(size, CUTOUT_MAX_SIDE) : size;
}

/** What a crop keeps stays where it was on the page, and a resize shrinks it about its centre. */
export function editedFrame(frame: Frame, { crop, scale }: ImageEdit): Frame {
  const { x, y } = centerOf(crop);
  const center = mapPoint(frameMatrix(frame), { x: x * frame.w, y: y * frame.h });
  const w = frame.w * widthOf(crop) * scale;
  const h = frame.h * heightOf(crop) * scale;
  return { x: center.x - w / 2, y: center.y - h / 2, w, h, rotation: frame.rotation };
}

/** A 4 by 5 colour matrix, row by row: saturation, then contrast about mid grey, then brightness. */
export function toneMatrix({ brightness, contrast, saturation }: Tones): number[] {
  const gain = 3 ** contrast;
  const offset = (1 - gain) / 2 + brightness / 2;
  const row = (channel: number): number[] =>
    LUMA.map((luma, at) => gain * (-saturation * luma + (at === channel ? 1 + saturation : 0)));
  return [...[0, 1, 2].flatMap((channel) => [...row(channel), 0, offset]), 0, 0, 0, 1, 0];
}
