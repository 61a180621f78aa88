import { launchImageLibraryAsync } from 'expo-image-picker';

import { RefusedFile } from '@/engine/media/fileTypes';

import { outsideFiles } from '../files/outsideFiles';
import type { IncomingFile } from '../files/types';

/** Opens the system's photo picker, which needs no permission. Gives no files if the user cancels. */
export async function pickFromPhotos(type: 'images' | 'videos'): Promise<IncomingFile[]> {
  // At any other quality, Android hands over only a GIF's first frame.
  const options = { mediaTypes: [type], quality: 1, allowsMultipleSelection: true };
  const { assets } = await launchImageLibraryAsync(options).catch(() => {
    throw new RefusedFile('unsupported');
  });
  return Promise.all((assets ?? []).map(({ uri, fileName }) => outsideFiles.open(uri, fileName ?? '')));
}
