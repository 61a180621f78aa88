import { DOWNLOAD_MAX_MEGABYTES } from '@/constants/catalogue';
import { gifsSchema, librarySchema, type Gif, type LibraryItem } from '@/engine/api/catalogue';

import { serverAddress } from '../account/account';
import { outsideFiles } from '../files/outsideFiles';
import type { IncomingFile } from '../files/types';
import { i18n } from '../i18n';
import { request, type Call } from './request';

const pathOf = (entry: Gif | LibraryItem): string =>
  `/${'format' in entry ? 'library' : 'gifs'}/${encodeURIComponent(entry.fileKey)}`;

export const listLibrary = async (signal: AbortSignal): Promise<LibraryItem[]> =>
  librarySchema.parse((await request({ url: '/library', signal })).data).items;

export const searchGifs = async (q: string, signal: AbortSignal): Promise<Gif[]> =>
  gifsSchema.parse((await request({ url: '/gifs', params: { q }, signal })).data).items;

export const gifAddress = (gif: Gif): string => serverAddress.get() + pathOf(gif);

/** Downloads an entry's file, which lasts until `keep` is done with it. */
export async function downloadEntry<Result>(
  entry: Gif | LibraryItem,
  keep: (file: IncomingFile) => Promise<Result>,
  options: Pick<Call, 'signal' | 'onProgress'>,
): Promise<Result> {
  if (entry.sizeBytes > DOWNLOAD_MAX_MEGABYTES * 1024 * 1024)
    throw new Error(i18n.t('catalogue.tooLarge', { megabytes: DOWNLOAD_MAX_MEGABYTES }));
  const { data } = await request<ArrayBuffer>({
    url: pathOf(entry),
    responseType: 'arraybuffer',
    ...options,
  });
  return outsideFiles.lend(entry.title, new Uint8Array(data), keep);
}
