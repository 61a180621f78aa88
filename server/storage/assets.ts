import { sql, type RawBuilder } from 'kysely';

import { UNUSED_ASSET_MS } from '@/constants/serverLimits';

import type { Context } from '../context';
import type { Database } from '../database/tables';
import { Refusal } from '../Refusal';
import { releaseFiles, type Upload } from './FileStore';
import { checkQuota, lockAccount } from './quota';

/** Asking also keeps the assets that are present from being swept before their notebook arrives. */
export async function missingAssets(
  db: Database,
  userId: string,
  keys: readonly string[],
): Promise<string[]> {
  if (keys.length === 0) return [];
  const rows = await db
    .updateTable('assets')
    .set({ wantedAt: Date.now() })
    .where('userId', '=', userId)
    .where('key', 'in', keys)
    .returning('key')
    .execute();
  const present = new Set(rows.map(({ key }) => key));
  return keys.filter((key) => !present.has(key));
}

export async function storeAsset(
  { db, settings }: Context,
  userId: string,
  key: string,
  upload: Upload,
): Promise<void> {
  if (upload.sha256 !== key)
    throw new Refusal('damaged_upload', 'The key is not the SHA-256 of these bytes.');
  await db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    if ((await missingAssets(trx, userId, [key])).length === 0) return;
    const { file, bytes } = upload;
    await checkQuota(trx, settings, userId, bytes);
    await trx.insertInto('assets').values({ userId, key, file, bytes, wantedAt: Date.now() }).execute();
    await upload.keep(trx);
  });
}

const isAbsentFrom = (table: string): RawBuilder<boolean> => sql`not exists (
  select 1 from ${sql.table(table)} as uses where uses.user_id = assets.user_id and uses.key = assets.key)`;

export const sweepAssets = (db: Database, now: number): Promise<void> =>
  db.transaction().execute(async (trx) => {
    const unused = await trx
      .deleteFrom('assets')
      .where('wantedAt', '<', now - UNUSED_ASSET_MS)
      .where(isAbsentFrom('notebook_assets'))
      .where(isAbsentFrom('session_assets'))
      .returning('file')
      .execute();
    await releaseFiles(trx, unused);
  });
