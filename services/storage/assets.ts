import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { assetIdOf, type Asset } from '@/engine/model/asset';
import type { Id } from '@/engine/model/ids';

import { assetFiles } from '../files/assetFiles';
import type { Chunks } from '../files/types';
import { query } from './database';

export async function readAsset(id: Id): Promise<Asset | undefined> {
  const row = await query((database) =>
    database.getFirstAsync<Omit<Asset, 'durationMs'> & { durationMs: number | null }>(
      'SELECT id, kind, mime, bytes, duration_ms AS durationMs, hash FROM assets WHERE id = ?',
      [id],
    ),
  );
  return row ? { ...row, durationMs: row.durationMs ?? undefined } : undefined;
}

async function existingAsset(id: Id): Promise<Asset> {
  const asset = await readAsset(id);
  if (!asset) throw new Error(`Asset ${id} is not on this device`);
  return asset;
}

type AssetDetails = Pick<Asset, 'kind' | 'mime' | 'durationMs'>;

/** By hash. On a phone, a second writer would empty the file that the first one's row is about to name. */
const beingStored = new Map<string, Promise<Asset>>();

async function addAsset(
  read: () => Chunks,
  { kind, mime, bytes, durationMs, hash }: Omit<Asset, 'id'>,
): Promise<Asset> {
  const id = assetIdOf(hash);
  const known = await readAsset(id);
  if (known) return known;

  // The file comes first, so that a row never names bytes that are not there.
  await assetFiles.write(hash, read());
  const row = [id, kind, mime, bytes, durationMs ?? null, hash];
  await query((database) => database.runAsync('INSERT INTO assets VALUES (?, ?, ?, ?, ?, ?)', row));
  return existingAsset(id);
}

/** Stores bytes once, whoever adds them how often. `read` is called twice: to hash them, and to copy them. */
export async function storeAsset(read: () => Chunks, details: AssetDetails): Promise<Asset> {
  const digest = sha256.create();
  let bytes = 0;
  for await (const chunk of read()) {
    digest.update(chunk);
    bytes += chunk.length;
  }
  const hash = bytesToHex(digest.digest());
  const storing =
    beingStored.get(hash) ??
    addAsset(read, { ...details, bytes, hash }).finally(() => beingStored.delete(hash));
  beingStored.set(hash, storing);
  return storing;
}

export const readAssetBytes = async (id: Id): Promise<Uint8Array> =>
  assetFiles.bytes((await existingAsset(id)).hash);

export async function* readAssetChunks(id: Id): Chunks {
  yield* assetFiles.chunks((await existingAsset(id)).hash);
}

/** An address that players, image views and the PDF host can load. */
export async function assetUri(id: Id): Promise<string> {
  const { hash, mime } = await existingAsset(id);
  return assetFiles.uri(hash, mime);
}
