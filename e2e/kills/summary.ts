import { createHash } from 'node:crypto';

import JSZip from 'jszip';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A stroke's colour, and where it begins to the nearest 10 pt. */
export const markOf = (color, [x, y]) => `${color} ${Math.round(x / 10) * 10} ${Math.round(y / 10) * 10}`;

/** Each page's strokes and each asset's hash. `fetchAsset` gives the assets that a synced file only names. */
export async function summaryOf(bytes, fetchAsset?) {
  const zip = await JSZip.loadAsync(bytes);
  const list = async (name) => JSON.parse((await zip.file(name)?.async('string')) ?? '[]');
  const marksOn = async ({ id }) =>
    (await list(`objects/${id}.json`))
      .map(({ x, y, payload: { color, points } }) => markOf(color, [x + points[0][0], y + points[0][1]]))
      .sort();
  const hashOf = async ({ id, remoteKey }) =>
    sha256(await (zip.file(`assets/${id}`)?.async('nodebuffer') ?? fetchAsset(remoteKey)));
  return {
    pages: await Promise.all((await list('pages.json')).map(marksOn)),
    assets: await Promise.all((await list('assets.json')).map(hashOf)),
  };
}
