import { z } from 'zod';

import { PLACEHOLDER_TONES } from '@/constants/media';

import type { DrawOp } from '../drawing/ops';
import { ellipsePath, linePath, polygonPath, rectPath } from '../drawing/path';
import { chain, mapPoint, scaling, translation, type Matrix } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import { rectAt } from '../geometry/rect';
import { clockTime } from '../media/clock';
import { optional, referenceSchema } from '../model/fields';
import type { PlacedObject } from '../model/object';
import { labelOp } from '../text/textOp';
import { framed, frameMatrix, frameRect } from './frame';
import type { ObjectKind } from './kind';

const schema = z.object({ assetId: referenceSchema, durationMs: optional(z.number().nonnegative()) });

export type MediaObject = PlacedObject<'audio' | 'video', z.infer<typeof schema>>;

/** The box that each placeholder is designed in. It is scaled to fit the object's frame, and centred there. */
export const PLACEHOLDER_SIZES = {
  audio: { width: 176, height: 48 },
  video: { width: 160, height: 120 },
} as const;

const PLAY_CENTERS = { audio: { x: 24, y: 24 }, video: { x: 80, y: 54 } } as const;
const PLAY_RADIUS = 17;
const WAVE_HEIGHTS = [6, 14, 22, 12, 18, 8, 16, 10, 4];
const CLOCKS = {
  audio: { rect: rectAt(114, 15, 56, 20), color: PLACEHOLDER_TONES.accent },
  video: { rect: rectAt(40, 78, 80, 20), color: PLACEHOLDER_TONES.onAccent },
};

function designToFrame({ kind, w, h }: MediaObject): Matrix {
  const { width, height } = PLACEHOLDER_SIZES[kind];
  const scale = Math.min(w / width, h / height);
  return chain(translation(-width / 2, -height / 2), scaling(scale, scale), translation(w / 2, h / 2));
}

/** Where on the page the placeholder shows its play sign. */
export const playSignOf = (object: MediaObject): Point =>
  mapPoint(chain(designToFrame(object), frameMatrix(object)), PLAY_CENTERS[object.kind]);

function playSign({ x, y }: Point): DrawOp[] {
  const triangle = [
    { x: x - 5, y: y - 8 },
    { x: x + 9, y },
    { x: x - 5, y: y + 8 },
  ];
  return [
    { type: 'fill', path: ellipsePath({ x, y }, PLAY_RADIUS), color: PLACEHOLDER_TONES.accent },
    { type: 'fill', path: polygonPath(triangle), color: PLACEHOLDER_TONES.onAccent },
  ];
}

const WAVE: DrawOp = {
  type: 'line',
  path: WAVE_HEIGHTS.flatMap((height, at) =>
    linePath(54 + at * 7, 24 - height / 2, 54 + at * 7, 24 + height / 2),
  ),
  width: 3,
  color: PLACEHOLDER_TONES.accent,
};

function draw(object: MediaObject): DrawOp[] {
  const { kind, payload } = object;
  if (!object.w || !object.h) return [];
  const { rect, color } = CLOCKS[kind];
  const design = playSign(PLAY_CENTERS[kind]);
  if (kind === 'audio') design.push(WAVE);
  if (payload.durationMs)
    design.push(labelOp(clockTime(payload.durationMs), rect, { size: 13, align: 'center', color }));
  const ops: DrawOp[] = [
    { type: 'fill', path: rectPath(frameRect(object)), color: PLACEHOLDER_TONES[kind] },
    { type: 'group', matrix: designToFrame(object), ops: design },
  ];
  return [{ type: 'group', matrix: frameMatrix(object), ops }];
}

/** A clip draws a still placeholder, on screen and in export alike. Its player is laid over that. */
export const mediaKind: ObjectKind<MediaObject> = {
  ...framed,
  schema,
  band: () => 'picture',
  draw,
  mapReferences: (payload, map) => ({ ...payload, assetId: map('asset', payload.assetId) }),
};
