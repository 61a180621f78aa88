import { z } from 'zod';

import { PAPER_TONES } from '@/constants/paper';

import { referenceSchema } from '../model/fields';
import type { PlacedObject } from '../model/object';
import { labelOp } from '../text/textOp';
import { framed, frameMatrix, frameRect } from './frame';
import type { ObjectKind } from './kind';

const schema = z.object({
  content: z.string(),
  fontId: referenceSchema.nullable().default(null),
  size: z.number().positive(),
  align: z.enum(['left', 'center', 'right', 'justify']),
  source: z.enum(['typed', 'dictated']).default('typed'),
});

export type TextObject = PlacedObject<'text', z.infer<typeof schema>>;

export const textKind: ObjectKind<TextObject> = {
  ...framed,
  schema,
  band: () => 'ink',
  draw(object, page) {
    const { content, size, align } = object.payload;
    const label = labelOp(content, frameRect(object), {
      size,
      align,
      color: PAPER_TONES[page.paperColor].ink,
    });
    return [{ type: 'group', matrix: frameMatrix(object), ops: [label] }];
  },
  mapReferences: (payload, map) => ({ ...payload, fontId: payload.fontId && map('font', payload.fontId) }),
  text: ({ payload }) => payload.content,
};
