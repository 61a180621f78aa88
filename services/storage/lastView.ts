import type { Id } from '@/engine/model/ids';
import type { Bookmark } from '@/engine/view/bookmark';

import { query } from './database';

export async function readLastView(notebookId: Id): Promise<Bookmark | undefined> {
  const row = await query((database) =>
    database.getFirstAsync<{ last_view: string | null }>('SELECT last_view FROM notebooks WHERE id = ?', [
      notebookId,
    ]),
  );
  return row?.last_view ? (JSON.parse(row.last_view) as Bookmark) : undefined;
}

export async function writeLastView(notebookId: Id, view: Bookmark): Promise<void> {
  await query((database) =>
    database.runAsync('UPDATE notebooks SET last_view = ? WHERE id = ?', [JSON.stringify(view), notebookId]),
  );
}
