import { ASSET_KEYS_PER_REQUEST } from '@/constants/serverLimits';
import { ApiFailure } from '@/engine/api/ApiFailure';
import { assetKeySchema } from '@/engine/api/fields';
import { assetKeysSchema } from '@/engine/api/sync';
import { assetIdOf, type Asset } from '@/engine/model/asset';

import { slices } from '../files/slices';
import { assetUri, readAsset, storeAsset } from '../storage/assets';
import { assetBody } from './assetBody';
import { signedRequest } from './signedRequest';
import type { TransferOptions } from './types';

const totalBytes = (assets: readonly Pick<Asset, 'bytes'>[]): number =>
  assets.reduce((sum, { bytes }) => sum + bytes, 0);

async function missingOnServer(assets: readonly Asset[], signal?: AbortSignal): Promise<Asset[]> {
  const missing = new Set<string>();
  for (let start = 0; start < assets.length; start += ASSET_KEYS_PER_REQUEST) {
    const keys = assets.slice(start, start + ASSET_KEYS_PER_REQUEST).map(({ hash }) => hash);
    const { data } = await signedRequest({ method: 'POST', url: '/assets/missing', data: { keys }, signal });
    for (const key of assetKeysSchema.parse(data).keys) missing.add(key);
  }
  return assets.filter(({ hash }) => missing.delete(hash));
}

/** Sends those of these stored assets that the account lacks. Progress counts only their bytes. */
export async function uploadMissingAssets(
  assets: readonly Asset[],
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  const missing = await missingOnServer(assets, signal);
  const total = totalBytes(missing);
  let sent = 0;
  for (const { id, hash, bytes } of missing) {
    await signedRequest({
      method: 'PUT',
      url: `/assets/${hash}`,
      headers: { 'Content-Type': 'application/octet-stream' },
      data: await assetBody(await assetUri(id)),
      transformRequest: [],
      signal,
      onProgress: (done) => onProgress?.(sent + done, total),
    });
    sent += bytes;
    onProgress?.(sent, total);
  }
}

/** Stores the asset unless it is here already. `folder` is the account's, or `/sessions/{id}/assets`. */
export async function downloadAsset(
  asset: Pick<Asset, 'hash' | 'kind' | 'mime' | 'durationMs'>,
  { folder = '/assets', ...options }: TransferOptions & { readonly folder?: string } = {},
): Promise<Asset> {
  const hash = assetKeySchema.parse(asset.hash);
  const known = await readAsset(assetIdOf(hash));
  if (known) return known;
  const url = `${folder}/${hash}`;
  const { data } = await signedRequest<ArrayBuffer>({ url, responseType: 'arraybuffer', ...options });
  const stored = await storeAsset(() => slices(new Uint8Array(data)), asset);
  if (stored.hash !== hash) throw new ApiFailure('damaged_upload');
  return stored;
}
