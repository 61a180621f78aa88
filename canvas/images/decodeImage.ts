import type { SkImage } from '@shopify/react-native-skia';

import { reencode } from '@/services/images/reencode';

import { decodeBytes } from './pixels';

/** An image, upright, with no side longer than `side`. The system does the large decode, off the JS thread. */
export const decodeImage = async (uri: string, side: number): Promise<SkImage> =>
  decodeBytes((await reencode(uri, side, 'png')).bytes);
