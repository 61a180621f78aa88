import { z } from 'zod';

import { chain, determinant, scaling, type Matrix } from '../geometry/matrix';
import { optional, referenceSchema } from '../model/fields';
import type { PlacedObject } from '../model/object';
import { framed, frameMatrix, frameRect, transformFrame } from './frame';
import type { ObjectKind } from './kind';

const schema = z.object({
  assetId: referenceSchema,
  /** Left and right are swapped, before the frame is turned. */
  mirrored: optional(z.boolean()),
});

export type PictureObject = PlacedObject<'image' | 'gif' | 'sticker', z.infer<typeof schema>>;

/** From the image's own coordinates, in which it fills `frameRect`, to the page's. */
export const pictureMatrix = (picture: PictureObject): Matrix =>
  chain(scaling(picture.payload.mirrored ? -1 : 1, 1, { x: picture.w / 2, y: 0 }), frameMatrix(picture));

export const isPicture = (object: { readonly kind: string }): object is PictureObject =>
  object.kind === 'image' || object.kind === 'gif' || object.kind === 'sticker';

export const pictureKind: ObjectKind<PictureObject> = {
  ...framed,
  schema,
  band: ({ kind }) => (kind === 'gif' ? 'motion' : 'picture'),
  transform(picture, matrix) {
    const moved = transformFrame(picture, matrix);
    if (determinant(matrix) >= 0) return moved;
    return { ...moved, payload: { ...moved.payload, mirrored: !moved.payload.mirrored } };
  },
  draw(picture) {
    if (!picture.w || !picture.h) return [];
    const image = { type: 'image', assetId: picture.payload.assetId, rect: frameRect(picture) } as const;
    return [{ type: 'group', matrix: pictureMatrix(picture), ops: [image] }];
  },
  mapReferences: (payload, map) => ({ ...payload, assetId: map('asset', payload.assetId) }),
};
