import { blobChunks } from './blobChunks';
import type { OutsideFiles } from './types';

const DOWNLOAD_START_MS = 60_000;

export const outsideFiles: OutsideFiles = {
  async open(uri, name) {
    const blob = await (await fetch(uri)).blob();
    return {
      name,
      uri,
      size: blob.size,
      bytes: async () => new Uint8Array(await blob.arrayBuffer()),
      chunks: () => blobChunks(blob),
    };
  },
  lend(name, bytes, keep) {
    const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    return outsideFiles
      .open(uri, name)
      .then(keep)
      .finally(() => URL.revokeObjectURL(uri));
  },
  async share(name, mime, chunks) {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) parts.push(chunk as Uint8Array<ArrayBuffer>);
    const href = URL.createObjectURL(new Blob(parts, { type: mime }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
