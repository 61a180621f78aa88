import { newId, type Id } from '@/engine/model/ids';

import { outsideFiles } from '../files/outsideFiles';
import type { ClipKind, Take } from './types';

/** A browser's recorder hands over what it has this often, so a closed tab loses no more. */
export const PART_MS = 1000;

const takesFolder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('recordings', { create: true });

/** Takes that this page is still recording or saving. */
const inUse = new Set<string>();

async function takeOf(name: string, kind: ClipKind, parts: Blob[], durationMs: number): Promise<Take> {
  const uri = URL.createObjectURL(new Blob(parts));
  const discard = async (): Promise<void> => {
    URL.revokeObjectURL(uri);
    await (await takesFolder()).removeEntry(name, { recursive: true });
  };
  return { kind, durationMs, file: await outsideFiles.open(uri, kind), discard };
}

/** For browsers only: a recording's parts, each written to disk as it comes, until the whole is an asset. */
export class TakeJournal {
  private readonly name: string;
  private readonly parts: Blob[] = [];
  private writing: Promise<unknown> = Promise.resolve();

  constructor(
    notebookId: Id,
    private readonly kind: ClipKind,
  ) {
    this.name = `${notebookId}.${kind}.${newId()}`;
    inUse.add(this.name);
  }

  add(part: Blob): void {
    const index = this.parts.push(part) - 1;
    // If the disk is full, the parts are still in memory, and saving the take reports it.
    this.writing = this.writing.then(() => this.write(index, part)).catch(() => {});
  }

  async close(durationMs: number): Promise<Take> {
    await this.writing;
    return takeOf(this.name, this.kind, this.parts, durationMs);
  }

  private async write(index: number, part: Blob): Promise<void> {
    const folder = await (await takesFolder()).getDirectoryHandle(this.name, { create: true });
    const file = await folder.getFileHandle(String(index), { create: true });
    await part.stream().pipeTo(await file.createWritable());
  }
}

export async function unsavedTakes(notebookId: Id): Promise<Take[]> {
  const takes: Take[] = [];
  for await (const [name, folder] of (await takesFolder()).entries()) {
    const [owner, kind] = name.split('.');
    if (owner !== notebookId || inUse.has(name)) continue;
    inUse.add(name);
    const parts: File[] = [];
    for await (const part of (folder as FileSystemDirectoryHandle).values())
      parts.push(await (part as FileSystemFileHandle).getFile());
    parts.sort((a, b) => Number(a.name) - Number(b.name));
    takes.push(await takeOf(name, kind as ClipKind, parts, parts.length * PART_MS));
  }
  return takes;
}
