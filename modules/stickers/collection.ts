import { objectDrawings } from '@/canvas/paint/pageDrawings';
import { renderImage } from '@/canvas/paint/renderImage';
import { CUTOUT_MAX_SIDE, STICKER_NAME_MAX_LENGTH } from '@/constants/media';
import { Signal } from '@/engine/events';
import { heightOf, union, widthOf, type Rect } from '@/engine/geometry/rect';
import { longestSide, pixelsWithin, type Size } from '@/engine/images/size';
import { newId, type Id } from '@/engine/model/ids';
import type { Page } from '@/engine/model/page';
import { boundsOf, byStackOrder } from '@/engine/objects/operations';
import { isPicture, type PictureObject } from '@/engine/objects/picture';
import type { CanvasObject } from '@/engine/objects/registry';
import { storeEncoded, storeImage } from '@/modules/images';
import { placeInView, type Editor } from '@/modules/notebook';
import type { IncomingFile } from '@/services/files/types';
import { i18n } from '@/services/i18n';
import { readAsset } from '@/services/storage/assets';
import { deleteSticker, putSticker, type Sticker } from '@/services/storage/stickers';

/** Pixels a point in a sticker of a selection: about 300 an inch. */
const SHARP_SCALE = 4;
/** The longest side, in points, of a sticker made from a file. */
const FILE_STICKER_SIDE = 160;

export const stickersChanged = new Signal();

export async function saveSticker(sticker: Sticker): Promise<void> {
  await putSticker(sticker);
  stickersChanged.emit();
}

export async function removeSticker({ id }: Sticker): Promise<void> {
  await deleteSticker(id);
  stickersChanged.emit();
}

const addSticker = (name: string, assetId: Id, { width, height }: Size): Promise<void> =>
  saveSticker({ id: newId(), assetId, name, width, height, createdAt: Date.now() });

export async function addStickerFromFile(file: IncomingFile): Promise<void> {
  const image = await storeImage(file);
  const name = [...file.name.replace(/\.\w+$/, '').trim()].slice(0, STICKER_NAME_MAX_LENGTH).join('');
  await addSticker(
    name || i18n.t('stickers.defaultName'),
    image.assetId,
    pixelsWithin(image, FILE_STICKER_SIDE),
  );
}

/** One picture keeps its own image, so that a GIF still moves. Anything else is drawn on a clear ground. */
export async function addStickerFromSelection(
  name: string,
  objects: readonly CanvasObject[],
  page: Page,
): Promise<void> {
  const [first] = objects;
  const isPlainPicture =
    isPicture(first) && (first.kind === 'gif' || !(first.rotation || first.payload.mirrored));
  if (objects.length === 1 && isPlainPicture)
    return addSticker(name, first.payload.assetId, { width: first.w, height: first.h });

  const bounds = objects.map(boundsOf).reduce<Rect>(union, boundsOf(first));
  const size = { width: widthOf(bounds), height: heightOf(bounds) };
  const scale = Math.min(SHARP_SCALE, CUTOUT_MAX_SIDE / longestSide(size));
  const drawings = objectDrawings([...objects].sort(byStackOrder), page);
  const encoded = await renderImage(drawings, bounds, scale, (image) => ({
    bytes: image.encodeToBytes(),
    width: image.width(),
    height: image.height(),
  }));
  await addSticker(name, (await storeEncoded(encoded, 'png')).assetId, size);
}

export async function placeSticker(editor: Editor, sticker: Sticker): Promise<PictureObject> {
  const { assetId } = sticker;
  const kind = (await readAsset(assetId))?.kind === 'gif' ? 'gif' : 'sticker';
  return placeInView<PictureObject>(editor, kind, sticker, { assetId });
}
