import { fileTypeOf, RefusedFile, type FileType } from '@/engine/media/fileTypes';

import type { Chunks, IncomingFile } from './types';

export async function firstChunk(chunks: Chunks): Promise<Uint8Array> {
  for await (const chunk of chunks) return chunk;
  return new Uint8Array();
}

/** The file's type by its content. Throws a `RefusedFile` unless it is of this family and small enough. */
export async function identify(
  file: IncomingFile,
  family: FileType['family'],
  maxBytes: number,
): Promise<FileType> {
  const type = fileTypeOf(await firstChunk(file.chunks()));
  if (type?.family !== family) throw new RefusedFile('unsupported');
  if (file.size > maxBytes) throw new RefusedFile('tooManyBytes', maxBytes);
  return type;
}
