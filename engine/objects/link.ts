import { z } from 'zod';

import { LINK_LABEL } from '@/constants/links';
import { URL_MAX_LENGTH } from '@/constants/pdf';
import { TEMPLATE_TONES } from '@/constants/planner';

import type { DrawOp } from '../drawing/ops';
import { linePath, rectPath } from '../drawing/path';
import { inflate, rectAt } from '../geometry/rect';
import { lengthSchema, optional, referenceSchema } from '../model/fields';
import type { PlacedObject } from '../model/object';
import { labelOp, type TextOp } from '../text/textOp';
import { frameBounds, framed, frameMatrix, frameRect } from './frame';
import type { ObjectKind } from './kind';

const TINT = 0.1;
const UNDERLINE = 1;

const schema = z
  .object({
    targetPageId: optional(referenceSchema),
    url: optional(z.string().max(URL_MAX_LENGTH)),
    /** With the size of the box that it was measured to fill. */
    label: optional(
      z.object({
        text: z.string().max(LINK_LABEL.maxLength),
        w: lengthSchema.min(1),
        h: lengthSchema.min(1),
      }),
    ),
  })
  .refine(({ targetPageId, url }) => targetPageId || url, 'A link needs a page or an address');

export type LinkPayload = z.infer<typeof schema>;
export type LinkLabel = NonNullable<LinkPayload['label']>;
export type LinkObject = PlacedObject<'link', LinkPayload>;

export const linkLabelOp = ({ text, w, h }: LinkLabel, color: string): TextOp =>
  labelOp(text, inflate(rectAt(0, 0, w, h), -LINK_LABEL.padding), { size: LINK_LABEL.size, color });

export const linkKind: ObjectKind<LinkObject> = {
  ...framed,
  schema,
  band: () => 'ink',
  bounds: (object) => inflate(frameBounds(object), UNDERLINE),
  draw(object, page) {
    const {
      w,
      h,
      payload: { label },
    } = object;
    const color = TEMPLATE_TONES[page.paperColor].heading;
    const ops: DrawOp[] = [
      { type: 'fill', path: rectPath(frameRect(object)), color, opacity: TINT },
      { type: 'line', path: linePath(0, h, w, h), color, width: UNDERLINE, cap: 'butt' },
    ];
    const scale = label ? Math.min(w / label.w, h / label.h) : 0;
    if (label && scale) {
      ops.push({
        type: 'group',
        matrix: [scale, 0, 0, scale, 0, (h - label.h * scale) / 2],
        ops: [linkLabelOp(label, color)],
      });
    }
    return [{ type: 'group', matrix: frameMatrix(object), ops }];
  },
  mapReferences: (payload, map) => ({
    ...payload,
    targetPageId: payload.targetPageId && map('page', payload.targetPageId),
  }),
  text: ({ payload }) => payload.label?.text ?? '',
};
