import type { PictureObject } from '@/engine/objects/picture';
import { placeInView, type Editor } from '@/modules/notebook';
import type { IncomingFile } from '@/services/files/types';

import { storeImage } from './storeImage';

/** Stores an image or GIF file and puts it on the page in view. Throws a `RefusedFile` for one that cannot be shown. */
export async function placeImageFile(editor: Editor, file: IncomingFile): Promise<PictureObject> {
  const image = await storeImage(file);
  return placeInView<PictureObject>(editor, image.kind, image, { assetId: image.assetId });
}
