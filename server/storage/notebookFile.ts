import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';
import pLimit from 'p-limit';
import { z } from 'zod';

import { ASSET_LIST_BYTES } from '@/constants/serverLimits';
import { assetKeySchema } from '@/engine/api/fields';

import { Refusal } from '../Refusal';

const assetListSchema = z.array(z.object({ remoteKey: assetKeySchema.nullish() }));

// JSZip needs the whole file in memory.
const oneAtATime = pLimit(1);

/** Stops inflating at the limit, whatever size the entry claims. */
const boundedText = (entry: JSZip.JSZipObject): Promise<string> =>
  new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let bytes = 0;
    const stream = entry.nodeStream();
    stream.on('error', reject).on('end', () => resolve(Buffer.concat(chunks).toString()));
    stream.on('data', (chunk: Buffer) => {
      bytes += chunk.length;
      if (bytes <= ASSET_LIST_BYTES) return void chunks.push(chunk);
      stream.pause();
      reject(new Error('assets.json is too large'));
    });
  });

/** The keys of the assets that a notebook file names. Refuses anything that is not a whole notebook file. */
export const assetKeysIn = (path: string): Promise<string[]> =>
  oneAtATime(async () => {
    const bytes = await readFile(path);
    try {
      const zip = await JSZip.loadAsync(bytes);
      if (!zip.file('manifest.json')) throw new Error('manifest.json is missing');
      const entry = zip.file('assets.json');
      const assets = entry ? assetListSchema.parse(JSON.parse(await boundedText(entry))) : [];
      return [...new Set(assets.flatMap(({ remoteKey }) => remoteKey ?? []))];
    } catch {
      throw new Refusal('damaged_upload', 'The upload is not a whole notebook file.');
    }
  });
