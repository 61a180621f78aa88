import { TEXT_SIZE_RANGE } from '@/constants/text';

import type { DrawOp } from '../drawing/ops';
import { rectPath } from '../drawing/path';
import { mapRect, type Matrix } from '../geometry/matrix';
import { isBundledFont } from '../fonts/bundled';
import { clamp } from '../geometry/point';
import { flowOf, reachOf } from '../text/boxFlow';
import { textPayloadSchema, textPayloadToJson, type TextObject } from '../text/payload';
import { mapFormats } from '../text/richText';
import { frameMatrix, frameRect, frameTouches, transformFrame } from './frame';
import type { ObjectKind } from './kind';

export type { TextObject };

const SAME_SCALE = 0.01;

/** Scaling both ways alike scales the letters. Any other change of width makes the text reflow. */
function transform(object: TextObject, matrix: Matrix): TextObject {
  const { w: across, h: down } = transformFrame({ ...object, w: 1, h: 1 }, matrix);
  const isResized = Math.abs(across - 1) > SAME_SCALE;
  const scaled = (size: number): number =>
    clamp(Math.round(size * across * 10) / 10, TEXT_SIZE_RANGE.min, TEXT_SIZE_RANGE.max);
  const payload =
    isResized && Math.abs(across / down - 1) < SAME_SCALE
      ? mapFormats(object.payload, (format) => ({ ...format, size: scaled(format.size) }))
      : object.payload;
  const reflows = isResized && payload === object.payload;
  return {
    ...transformFrame(object, matrix),
    payload: { ...payload, autoWidth: payload.autoWidth && !reflows, fitted: false },
  };
}

export const textKind: ObjectKind<TextObject> = {
  schema: textPayloadSchema,
  toJson: textPayloadToJson,
  band: () => 'ink',
  bounds: (object) => mapRect(frameMatrix(object), reachOf(object)),
  touches: frameTouches,
  transform,
  restyle: (object, { color }) =>
    color ? { ...object, payload: mapFormats(object.payload, (format) => ({ ...format, color })) } : object,
  draw(object, page) {
    const { fill, border, borderWidth } = object.payload.box;
    const path = rectPath(frameRect(object));
    const ops: DrawOp[] = [];
    if (fill) ops.push({ type: 'fill', path, color: fill });
    if (border) ops.push({ type: 'line', path, color: border, width: borderWidth });
    ops.push({ type: 'text', rect: reachOf(object), ...flowOf(object, page) });
    return [{ type: 'group', matrix: frameMatrix(object), ops }];
  },
  mapReferences: (payload, map) =>
    mapFormats(payload, (format) =>
      format.fontId && !isBundledFont(format.fontId)
        ? { ...format, fontId: map('font', format.fontId) }
        : format,
    ),
  text: ({ payload }) => payload.content,
};
