import { File } from 'expo-file-system';

import type { ReadTemporary } from './types';

/** Reads a file that a library has just written, and removes it. */
export const readTemporary: ReadTemporary = async (uri) => {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
};
