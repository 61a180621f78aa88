import { ImageFormat } from '@shopify/react-native-skia';
import { FlipType } from 'expo-image-manipulator';

import { decodeBytes } from '@/canvas/images/pixels';
import { recolor } from '@/canvas/images/recolor';
import { JPEG_QUALITY } from '@/constants/media';
import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import { heightOf, widthOf } from '@/engine/geometry/rect';
import {
  changesColors,
  cropPixels,
  editedFrame,
  editedSize,
  type ImageEdit,
} from '@/engine/images/imageEdit';
import type { Size } from '@/engine/images/size';
import type { PictureObject } from '@/engine/objects/picture';
import { withNotebook } from '@/modules/notebook';
import { manipulate } from '@/services/images/manipulate';
import type { EncodedImage, StillFormat } from '@/services/images/types';

import type { EditSource } from './openEditSource';
import { storeEncoded } from './storeImage';

const SKIA_FORMATS = { jpeg: ImageFormat.JPEG, png: ImageFormat.PNG };

const reshape = (uri: string, size: Size, edit: ImageEdit, format: StillFormat): Promise<EncodedImage> =>
  manipulate(uri, format, (context) => {
    const kept = cropPixels(edit.crop, size);
    const result = editedSize(edit, size);
    if (edit.flipX) context.flip(FlipType.Horizontal);
    if (edit.flipY) context.flip(FlipType.Vertical);
    context.crop({ originX: kept.minX, originY: kept.minY, width: widthOf(kept), height: heightOf(kept) });
    if (result.width !== widthOf(kept) || result.height !== heightOf(kept)) context.resize(result);
  });

async function render(source: EditSource, edit: ImageEdit, format: StillFormat): Promise<EncodedImage> {
  const shaped = await reshape(source.uri, source.size, edit, format);
  if (!changesColors(edit)) return shaped;
  const image = decodeBytes(shaped.bytes);
  const bytes = await recolor(image, edit, (result) =>
    result.encodeToBytes(SKIA_FORMATS[format], JPEG_QUALITY * 100),
  ).finally(() => image.dispose());
  return { ...shaped, bytes };
}

/** Makes a new asset and puts it in the picture's place. The old one stays, for undo and for other copies. */
export async function saveEditedImage(
  shown: NotebookDocument,
  { id, pageId }: PictureObject,
  source: EditSource,
  edit: ImageEdit,
): Promise<void> {
  const format = source.isPhoto && !edit.keying ? 'jpeg' : 'png';
  const { assetId } = await storeEncoded(await render(source, edit, format), format);
  await withNotebook(shown.notebook.get().id, ({ document }) =>
    document.withPages([pageId], ([content]) => {
      const picture = content.get(id) as PictureObject | undefined;
      if (picture)
        document.edit({ put: [{ ...picture, ...editedFrame(picture, edit), payload: { assetId } }] });
    }),
  );
}
