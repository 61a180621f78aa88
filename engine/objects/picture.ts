import { z } from 'zod';

import { referenceSchema } from '../model/fields';
import type { PlacedObject } from '../model/object';
import { framed, frameMatrix, frameRect } from './frame';
import type { ObjectKind } from './kind';

const schema = z.object({ assetId: referenceSchema });

export type PictureObject = PlacedObject<'image' | 'gif' | 'sticker', z.infer<typeof schema>>;

export const pictureKind: ObjectKind<PictureObject> = {
  ...framed,
  schema,
  band: ({ kind }) => (kind === 'gif' ? 'motion' : 'picture'),
  draw: (object) => [
    {
      type: 'group',
      matrix: frameMatrix(object),
      ops: [{ type: 'image', assetId: object.payload.assetId, rect: frameRect(object) }],
    },
  ],
  mapReferences: (payload, map) => ({ ...payload, assetId: map('asset', payload.assetId) }),
};
