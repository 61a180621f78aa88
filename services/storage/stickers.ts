import type { Size } from '@/engine/images/size';
import type { Id } from '@/engine/model/ids';

import { query } from './database';

/** Its size is in points, as it lands on a page. */
export interface Sticker extends Size {
  readonly id: Id;
  readonly assetId: Id;
  readonly name: string;
  readonly createdAt: number;
}

/** The newest first. */
export const listStickers = (): Promise<Sticker[]> =>
  query((database) =>
    database.getAllAsync<Sticker>(
      `SELECT id, asset_id AS assetId, name, width, height, created_at AS createdAt
       FROM stickers ORDER BY created_at DESC, rowid DESC`,
    ),
  );

export async function putSticker({ id, assetId, name, width, height, createdAt }: Sticker): Promise<void> {
  const row = [id, assetId, name, width, height, createdAt];
  await query((database) =>
    database.runAsync('INSERT OR REPLACE INTO stickers VALUES (?, ?, ?, ?, ?, ?)', row),
  );
}

/** Its image stays for as long as a page uses it. */
export async function deleteSticker(id: Id): Promise<void> {
  await query((database) => database.runAsync('DELETE FROM stickers WHERE id = ?', [id]));
}
