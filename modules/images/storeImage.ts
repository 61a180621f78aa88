import { Animation } from '@/canvas/images/Animation';
import { IMAGE_MAX_BYTES, IMAGE_MAX_SIDE } from '@/constants/media';
import type { Size } from '@/engine/images/size';
import { RefusedFile } from '@/engine/media/fileTypes';
import type { Id } from '@/engine/model/ids';
import { identify } from '@/services/files/identify';
import type { IncomingFile } from '@/services/files/types';
import { reencode } from '@/services/images/reencode';
import type { EncodedImage, StillFormat } from '@/services/images/types';
import { storeAsset } from '@/services/storage/assets';

/** Its size is in pixels. */
interface StoredImage extends Size {
  readonly assetId: Id;
  readonly kind: 'image' | 'gif';
}

/** Cameras' formats, which have no transparency to keep. */
const PHOTO_SUBTYPES = ['jpeg', 'heic'];

export async function storeEncoded(
  { bytes, width, height }: EncodedImage,
  format: StillFormat | 'gif',
): Promise<StoredImage> {
  const kind = format === 'gif' ? 'gif' : 'image';
  const { id } = await storeAsset(() => [bytes], { kind, mime: `image/${format}` });
  return { assetId: id, kind, width, height };
}

/** Stores a GIF as it is, and any other image afresh, which turns it upright and drops where it was taken. */
export async function storeImage(file: IncomingFile): Promise<StoredImage> {
  const { subtype } = await identify(file, 'image', IMAGE_MAX_BYTES);
  if (subtype === 'gif') {
    const bytes = await file.bytes();
    const animation = new Animation(bytes);
    animation.dispose();
    return storeEncoded({ bytes, ...animation.size }, 'gif');
  }
  const format = PHOTO_SUBTYPES.includes(subtype) ? 'jpeg' : 'png';
  const encoded = await reencode(file.uri, IMAGE_MAX_SIDE, format).catch(() => {
    throw new RefusedFile('unsupported');
  });
  return storeEncoded(encoded, format);
}
