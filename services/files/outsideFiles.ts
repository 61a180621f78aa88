import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { readChunks, writeChunks } from './chunks';
import type { OutsideFiles } from './types';

export const outsideFiles: OutsideFiles = {
  async open(uri, name) {
    const file = new File(uri);
    return { name, uri, size: file.size, bytes: () => file.bytes(), chunks: () => readChunks(file) };
  },
  async share(name, mime, chunks) {
    const file = new File(Paths.cache, 'shared', name);
    await writeChunks(file, chunks);
    await shareAsync(file.uri, { mimeType: mime });
  },
};
