import type { Context } from '../context';
import { releaseFiles } from '../storage/FileStore';
import { lockAccount } from '../storage/quota';

export async function deleteAccount({ db, files }: Context, userId: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    const owned = [
      ...(await trx.selectFrom('notebooks').select('file').where('userId', '=', userId).execute()),
      ...(await trx.selectFrom('assets').select('file').where('userId', '=', userId).execute()),
      ...(await trx.selectFrom('sessions').select('file').where('hostId', '=', userId).execute()),
    ];
    await releaseFiles(trx, owned);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
  await files.sweep();
}
