import { sleep } from '@/engine/sleep';

import { CHUNK_BYTES, type Chunks } from './types';

/** Bytes that are in memory, with a turn for touches and frames after each chunk. */
export async function* slices(bytes: Uint8Array): Chunks {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await sleep();
  }
}
