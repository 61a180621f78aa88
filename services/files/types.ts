export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** A file that came from outside the app: picked, recorded or downloaded. */
export interface IncomingFile {
  readonly name: string;
  readonly uri: string;
  readonly size: number;
  bytes(): Promise<Uint8Array>;
  chunks(): Chunks;
}

/** The folder of asset files, each named by its hash. */
export interface AssetFiles {
  write(name: string, chunks: Chunks): Promise<void>;
  bytes(name: string): Promise<Uint8Array>;
  chunks(name: string): Chunks;
  uri(name: string, mime: string): Promise<string>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export interface OutsideFiles {
  open(uri: string, name: string): Promise<IncomingFile>;
  /** Makes a file of downloaded bytes, which lasts until `keep` is done with it. */
  lend<Result>(
    name: string,
    bytes: Uint8Array,
    keep: (file: IncomingFile) => Promise<Result>,
  ): Promise<Result>;
  /** Hands a file to the share sheet on a phone, and downloads it on the web. */
  share(name: string, mime: string, chunks: Chunks): Promise<void>;
}

export const CHUNK_BYTES = 256 * 1024;
