import CRC32 from 'crc-32';
import { Deflate, Zip, type ZipInputFile } from 'fflate';

import { inSlices, type Pace } from './slices';

const METHOD = { stored: 0, deflated: 8 } as const;
/** `mem` gives the hash table the size of zlib's. The default takes 2 MB for each entry, however small. */
const DEFLATING = { level: 3, mem: 3 } as const;

/** An entry's bytes as a zip holds them, which can go into any number of zips. */
export interface PackedEntry {
  readonly compression: number;
  readonly size: number;
  readonly crc: number;
  readonly chunks: readonly Uint8Array[];
}

export async function pack(bytes: Uint8Array, method: keyof typeof METHOD, pace: Pace): Promise<PackedEntry> {
  const chunks = method === 'stored' ? [bytes] : [];
  const deflate =
    method === 'stored' ? undefined : new Deflate(DEFLATING, (chunk) => chunks.push(chunk.slice()));
  let crc = 0;
  await inSlices(bytes, pace, (slice, isLast) => {
    crc = CRC32.buf(slice, crc);
    deflate?.push(slice, isLast);
  });
  return { compression: METHOD[method], size: bytes.length, crc, chunks };
}

export class ZipWriter {
  private readonly written: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.written.push(chunk);
  });

  add(filename: string, { chunks, ...facts }: PackedEntry): void {
    const file: ZipInputFile = { filename, ...facts };
    this.zip.add(file);
    chunks.forEach((chunk, at) =>
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, at === chunks.length - 1),
    );
  }

  finish(): Uint8Array[] {
    this.zip.end();
    return this.written;
  }
}
