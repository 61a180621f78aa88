import { blobChunks } from './blobChunks';
import type { AssetFiles } from './types';

const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('assets', { create: true });

const fileNamed = async (name: string): Promise<File> =>
  (await (await folder()).getFileHandle(name)).getFile();

// An object URL only points at the file, so one for each asset can live as long as the page.
const uris = new Map<string, string>();

export const assetFiles: AssetFiles = {
  async write(name, chunks) {
    const handle = await (await folder()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    try {
      for await (const chunk of chunks) await stream.write(chunk as Uint8Array<ArrayBuffer>);
    } catch (error) {
      await stream.abort();
      throw error;
    }
    await stream.close();
  },
  bytes: async (name) => new Uint8Array(await (await fileNamed(name)).arrayBuffer()),
  async *chunks(name) {
    yield* blobChunks(await fileNamed(name));
  },
  async uri(name, mime) {
    const uri = uris.get(name) ?? URL.createObjectURL((await fileNamed(name)).slice(0, undefined, mime));
    uris.set(name, uri);
    return uri;
  },
  async list() {
    const names: string[] = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  remove: async (name) => (await folder()).removeEntry(name),
};
