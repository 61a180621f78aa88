import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import { MEGABYTE } from '@/constants/serverLimits';

import type { Context } from '../context';
import { Refusal } from '../Refusal';
import { tooLarge, type Upload } from '../storage/FileStore';

export const ZIP = 'application/zip';
export const BYTES = 'application/octet-stream';

/** Streams the request's body to disk and gives it to `store`. */
export function receiveUpload<Result>(
  { files }: Context,
  { body, headers }: Pick<FastifyRequest, 'body' | 'headers'>,
  megabytes: number,
  store: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!(body instanceof Readable))
    throw new Refusal('unsupported_type', `Send the file as ${ZIP} or ${BYTES}.`);
  if (Number(headers['content-length']) > megabytes * MEGABYTE) throw tooLarge(megabytes);
  // What is left of a refused body is read and dropped, so that the sender gets to see the refusal.
  return files.receive(body, megabytes, store).finally(() => body.resume());
}

/** Sends a file in a way that no browser shows as a page. */
export async function sendDownload(reply: FastifyReply, path: string, type: string): Promise<FastifyReply> {
  const file = await open(path);
  return reply
    .type(type)
    .header('content-length', (await file.stat()).size)
    .header('content-disposition', 'attachment')
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(file.createReadStream());
}
