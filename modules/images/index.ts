import type { SelectionAction } from '@/modules/lasso';
import type { EditorFeature } from '@/modules/notebook';

import { ImageEditorSheet } from './ImageEditorSheet';
import { ImageSheet } from './ImageSheet';

export { placeImageFile } from './placeImageFile';
export { storeEncoded, storeImage } from './storeImage';

export const imagesFeature: EditorFeature = {
  toolbar: [{ id: 'image', glyph: 'image', label: 'images.tool', Sheet: ImageSheet }],
};

export const editImageAction: SelectionAction = {
  id: 'editImage',
  glyph: 'crop',
  label: 'images.edit',
  prominent: true,
  appliesTo: ([first, ...others]) =>
    !others.length && !first.locked && (first.kind === 'image' || first.kind === 'sticker'),
  Sheet: ImageEditorSheet,
};
