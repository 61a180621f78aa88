import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import { MEGABYTE, UNFINISHED_UPLOAD_MS } from '@/constants/serverLimits';

import { chunksOf } from '../database/chunks';
import type { Database } from '../database/tables';
import { Refusal } from '../Refusal';

export interface Upload {
  readonly file: string;
  readonly path: string;
  readonly bytes: number;
  readonly sha256: string;
  /** Call in the transaction that writes the row which owns the file. Otherwise the file is removed. */
  keep(trx: Database): Promise<void>;
}

export const tooLarge = (megabytes: number): Refusal =>
  new Refusal('too_large', `The file is larger than this server's limit of ${megabytes} MB.`);

/** Hands the files of rows that are going to the sweep. */
export async function releaseFiles(
  trx: Database,
  rows: readonly { file: string | null }[],
  delayMs = 0,
): Promise<void> {
  const loose = rows.flatMap(({ file }) => (file ? [{ file, removeAt: Date.now() + delayMs }] : []));
  for (const chunk of chunksOf(loose)) await trx.insertInto('looseFiles').values(chunk).execute();
}

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/**
 * Uploads, each under a random name and never rewritten. A file is on disk before a row names it, and only
 * files that the database lists as loose are ever removed.
 */
export class FileStore {
  constructor(
    private readonly db: Database,
    private readonly root: string,
  ) {}

  pathOf(file: string): string {
    return join(this.root, file.slice(0, 2), file);
  }

  async receive<Result>(
    body: Readable,
    megabytes: number,
    store: (upload: Upload) => Promise<Result>,
  ): Promise<Result> {
    const file = randomUUID();
    await releaseFiles(this.db, [{ file }], UNFINISHED_UPLOAD_MS);
    const keep = async (trx: Database): Promise<void> => {
      await trx.deleteFrom('looseFiles').where('file', '=', file).returning('file').executeTakeFirstOrThrow();
    };
    try {
      const path = this.pathOf(file);
      return await store({ file, path, keep, ...(await this.write(path, body, megabytes)) });
    } finally {
      const loose = await this.db
        .selectFrom('looseFiles')
        .select('file')
        .where('file', '=', file)
        .executeTakeFirst();
      if (loose) await this.remove(file);
    }
  }

  async sweep(): Promise<void> {
    const due = await this.db
      .selectFrom('looseFiles')
      .select('file')
      .where('removeAt', '<=', Date.now())
      .execute();
    for (const { file } of due) await this.remove(file);
  }

  private async remove(file: string): Promise<void> {
    await rm(this.pathOf(file), { force: true });
    await this.db.deleteFrom('looseFiles').where('file', '=', file).execute();
  }

  private async write(
    path: string,
    body: Readable,
    megabytes: number,
  ): Promise<Pick<Upload, 'bytes' | 'sha256'>> {
    if (await mkdir(dirname(path), { recursive: true })) await flushFolder(this.root);
    const hash = createHash('sha256');
    let bytes = 0;
    const output = await open(path, 'wx', 0o600);
    try {
      // The request must outlive a refusal, or the caller would not get to read it.
      for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
        bytes += chunk.length;
        if (bytes > megabytes * MEGABYTE) throw tooLarge(megabytes);
        hash.update(chunk);
        await output.appendFile(chunk);
      }
      await output.sync();
    } catch (error) {
      throw body.readableAborted ? new Refusal('damaged_upload', 'The upload was cut off.') : error;
    } finally {
      await output.close();
    }
    await flushFolder(dirname(path));
    return { bytes, sha256: hash.digest('hex') };
  }
}
