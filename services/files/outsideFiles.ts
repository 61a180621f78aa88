import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { newId } from '@/engine/model/ids';

import { readChunks, writeChunks } from './chunks';
import type { OutsideFiles } from './types';

export const outsideFiles: OutsideFiles = {
  async open(uri, name) {
    const file = new File(uri);
    return { name, uri, size: file.size, bytes: () => file.bytes(), chunks: () => readChunks(file) };
  },
  async lend(name, bytes, keep) {
    const file = new File(Paths.cache, 'downloads', newId());
    await writeChunks(file, [bytes]);
    return outsideFiles
      .open(file.uri, name)
      .then(keep)
      .finally(() => file.delete());
  },
  async share(name, mime, chunks) {
    const file = new File(Paths.cache, 'shared', name);
    await writeChunks(file, chunks);
    await shareAsync(file.uri, { mimeType: mime });
  },
};
