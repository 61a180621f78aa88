import { Directory, File, Paths } from 'expo-file-system';

import { readChunks, writeChunks } from './chunks';
import type { AssetFiles } from './types';

const folder = (): Directory => new Directory(Paths.document, 'assets');
const fileNamed = (name: string): File => new File(folder(), name);

export const assetFiles: AssetFiles = {
  write: (name, chunks) => writeChunks(fileNamed(name), chunks),
  bytes: (name) => fileNamed(name).bytes(),
  chunks: (name) => readChunks(fileNamed(name)),
  uri: async (name) => fileNamed(name).uri,
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  remove: async (name) => fileNamed(name).delete(),
};
