import { CHUNK_BYTES, type Chunks } from './types';

export async function* blobChunks(blob: Blob): Chunks {
  for (let start = 0; start < blob.size; start += CHUNK_BYTES) {
    yield new Uint8Array(await blob.slice(start, start + CHUNK_BYTES).arrayBuffer());
  }
}
