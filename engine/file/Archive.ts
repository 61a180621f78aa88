import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import JSZip, { type JSZipObject } from 'jszip';
import { prettifyError, ZodError, type ZodType } from 'zod';

import { FILE_LIMITS } from '@/constants/limits';

import { FileRefusal } from './FileRefusal';
import { inSlices, paceByTurns } from './slices';

/** What JSZip has but does not declare. An empty entry has none of it. */
interface Entry extends JSZipObject {
  readonly _data: {
    readonly uncompressedSize?: number;
    readonly crc32?: number;
    readonly compression?: { readonly magic: string };
    readonly compressedContent?: Uint8Array;
  };
}

const DEFLATED = '\x08\x00';
const MANIFEST = /^(?!__MACOSX\/)(.*\/)?manifest\.json$/;
const DETAIL_LENGTH = 160;

const sizeOf = (entry: Entry): number => (entry._data.uncompressedSize ?? 0) >>> 0;

/** Runs `read`, and turns whatever it finds wrong into a refusal that names the entry. */
export async function inEntry<Result>(name: string, read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    const cause =
      error instanceof ZodError
        ? prettifyError({ issues: error.issues.slice(0, 1) })
        : (error as Error).message;
    throw new FileRefusal(
      'damaged',
      `${name}: ${cause.replace(/[✖→\s]+/g, ' ').trim()}`.slice(0, DETAIL_LENGTH),
    );
  }
}

/** The entries of a notebook's zip, wherever in it the manifest lies, each checked as it is read. */
export class Archive {
  private readonly pace = paceByTurns();

  private constructor(private readonly entries: Map<string, Entry>) {}

  static async open(bytes: Uint8Array): Promise<Archive> {
    if (bytes[0] !== 0x50 || bytes[1] !== 0x4b) throw new FileRefusal('notANotebook');
    const zip = await inEntry('zip', () => JSZip.loadAsync(bytes));
    const files = Object.values(zip.files).filter(({ dir }) => !dir) as Entry[];
    const unpacked = files.reduce((sum, entry) => sum + sizeOf(entry), 0);
    if (files.length > FILE_LIMITS.entries || unpacked > FILE_LIMITS.unpackedBytes)
      throw new FileRefusal('tooLarge');

    // Windows' own zip tools have written backslashes.
    const named = files.map((entry) => [entry.name.replaceAll('\\', '/'), entry] as const);
    const manifests = named.map(([name]) => name).filter((name) => MANIFEST.test(name));
    const [manifest] = manifests.sort((a, b) => a.length - b.length);
    if (!manifest) throw new FileRefusal('notANotebook');
    const root = manifest.slice(0, -'manifest.json'.length);
    const inside = named.filter(([name]) => name.startsWith(root));
    return new Archive(new Map(inside.map(([name, entry]) => [name.slice(root.length), entry])));
  }

  has(name: string): boolean {
    return this.entries.has(name);
  }

  bytes(name: string, limit: number = FILE_LIMITS.bytes): Promise<Uint8Array> {
    return inEntry(name, async () => {
      const entry = this.entries.get(name);
      if (!entry) throw new Error('missing');
      if (sizeOf(entry) > limit) throw new FileRefusal('tooLarge', name);
      // An entry that inflates past its declared size overflows this, and is refused at once.
      const bytes = new Uint8Array(sizeOf(entry));
      let filled = 0;
      let checksum = 0;
      const take = (chunk: Uint8Array): void => {
        bytes.set(chunk, filled);
        filled += chunk.length;
        checksum = CRC32.buf(chunk, checksum);
      };
      const { compression, compressedContent = new Uint8Array(), crc32 = 0 } = entry._data;
      // JSZip's own streams take several turns of the event loop for each entry, however small.
      const inflate = compression?.magic === DEFLATED ? new Inflate(take) : undefined;
      await inSlices(
        compressedContent,
        this.pace,
        inflate ? (slice, isLast) => inflate.push(slice, isLast) : take,
      );
      if (filled < bytes.length) throw new Error('cut short');
      if (checksum !== crc32) throw new Error('wrong checksum');
      return bytes;
    });
  }

  json<Value>(name: string, schema: ZodType<Value>): Promise<Value> {
    return inEntry(name, async () =>
      schema.parse(JSON.parse(new TextDecoder().decode(await this.bytes(name, FILE_LIMITS.jsonBytes)))),
    );
  }
}
