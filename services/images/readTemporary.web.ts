import type { ReadTemporary } from './types';

export const readTemporary: ReadTemporary = async (uri) => {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
};
