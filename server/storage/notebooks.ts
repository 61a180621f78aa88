import { NOTEBOOKS_PER_ACCOUNT, REPLACED_FILE_MS } from '@/constants/serverLimits';
import type { RemoteNotebook, Write } from '@/engine/api/sync';
import { versionAfter } from '@/engine/sync/versions';

import type { Context } from '../context';
import { chunksOf } from '../database/chunks';
import type { Database, Row } from '../database/tables';
import { notFound, Refusal } from '../Refusal';
import { releaseFiles, type Upload } from './FileStore';
import { assetKeysIn } from './notebookFile';
import { checkQuota, lockAccount } from './quota';

interface NotebookWrite extends Write {
  readonly userId: string;
  readonly id: string;
  readonly lastSeenVersion: string | undefined;
}

export const describeNotebook = ({ userId, file, ...row }: Row<'notebooks'>): RemoteNotebook => ({
  ...row,
  editedAt: new Date(row.editedAt).toISOString(),
  binned: row.binned === 1,
  purged: file === null,
});

export const findNotebook = (
  db: Database,
  userId: string,
  id: string,
): Promise<Row<'notebooks'> | undefined> =>
  db.selectFrom('notebooks').selectAll().where('userId', '=', userId).where('id', '=', id).executeTakeFirst();

async function checkRoomForAnother(trx: Database, userId: string): Promise<void> {
  const { count } = await trx
    .selectFrom('notebooks')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('file', 'is not', null)
    .executeTakeFirstOrThrow();
  if (Number(count) >= NOTEBOOKS_PER_ACCOUNT) {
    throw new Refusal('quota_exceeded', `An account holds at most ${NOTEBOOKS_PER_ACCOUNT} notebooks.`);
  }
}

async function nameAssets(
  trx: Database,
  userId: string,
  notebookId: string,
  keys: readonly string[],
): Promise<void> {
  await trx
    .deleteFrom('notebookAssets')
    .where('userId', '=', userId)
    .where('notebookId', '=', notebookId)
    .execute();
  for (const chunk of chunksOf(keys)) {
    await trx
      .insertInto('notebookAssets')
      .values(chunk.map((key) => ({ userId, notebookId, key })))
      .execute();
  }
}

/** Stores the next version: the uploaded file or, without one, a tombstone. */
export async function writeNotebook(
  { db, settings }: Context,
  write: NotebookWrite,
  upload?: Upload,
): Promise<RemoteNotebook> {
  const { userId, id } = write;
  const assetKeys = upload ? await assetKeysIn(upload.path) : [];
  return db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    const current = await findNotebook(trx, userId, id);
    if (!current && !upload) notFound();
    const isRepeat = current && current.writeId === write.writeId && !current.file === !upload;
    if (isRepeat) return describeNotebook(current);
    if (current && current.version !== write.lastSeenVersion) {
      throw new Refusal('conflict', 'The notebook has changed since the version in If-Match.');
    }
    if (upload && !current?.file) await checkRoomForAnother(trx, userId);

    const next: Row<'notebooks'> = {
      userId,
      id,
      version: versionAfter(current?.version),
      writeId: write.writeId ?? null,
      device: write.device,
      editedAt: write.editedAt ? Date.parse(write.editedAt) : Date.now(),
      title: upload ? write.title : '',
      binned: Number(write.binned === 'true'),
      file: upload?.file ?? null,
      bytes: upload?.bytes ?? 0,
    };
    await checkQuota(trx, settings, userId, next.bytes - (current?.bytes ?? 0));
    await trx
      .insertInto('notebooks')
      .values(next)
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(next))
      .execute();
    await nameAssets(trx, userId, id, assetKeys);
    await upload?.keep(trx);
    if (current) await releaseFiles(trx, [current], REPLACED_FILE_MS);
    return describeNotebook(next);
  });
}
