import { FileMode, type File } from 'expo-file-system';

import { sleep } from '@/engine/sleep';

import { CHUNK_BYTES, type Chunks } from './types';

export async function* readChunks(file: File): Chunks {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let left = file.size; left > 0; left -= CHUNK_BYTES) {
      yield handle.readBytes(Math.min(left, CHUNK_BYTES));
      // Reads are synchronous, so touches and frames get a turn between them.
      await sleep();
    }
  } finally {
    handle.close();
  }
}

export async function writeChunks(file: File, chunks: Chunks): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}
