import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

import { decodeImage } from '@/canvas/images/decodeImage';
import { sizeOf } from '@/canvas/images/pixels';
import type { Pixels } from '@/engine/images/keyColors';
import type { Size } from '@/engine/images/size';
import type { Id } from '@/engine/model/ids';
import { measureImage } from '@/services/images/measureImage';
import { assetUri, readAsset } from '@/services/storage/assets';

/** Small enough to be filtered again as a slider moves. */
const PREVIEW_SIDE = 448;

/** An image that is being edited. Whoever opens it disposes of its preview. */
export interface EditSource {
  readonly uri: string;
  readonly size: Size;
  readonly isPhoto: boolean;
  readonly preview: SkImage;
  readonly previewPixels: Pixels;
}

export async function openEditSource(assetId: Id): Promise<EditSource> {
  const uri = await assetUri(assetId);
  const isPhoto = (await readAsset(assetId))?.mime === 'image/jpeg';
  const size = await measureImage(uri);
  const preview = await decodeImage(uri, PREVIEW_SIDE);
  const format = { ...sizeOf(preview), colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const data = preview.readPixels(0, 0, format) as Uint8Array;
  return { uri, size, isPhoto, preview, previewPixels: { ...sizeOf(preview), data } };
}
