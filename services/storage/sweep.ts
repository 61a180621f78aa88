import { assetFiles } from '../files/assetFiles';
import { binCutoff } from './bin';
import { transaction } from './database';

/** Everything that keeps an asset alive. */
const ASSET_USES = [
  "SELECT target_id FROM object_references WHERE type = 'asset'",
  'SELECT source_pdf_asset_id FROM notebooks WHERE source_pdf_asset_id IS NOT NULL',
  'SELECT asset_id FROM fonts',
  'SELECT asset_id FROM stickers',
];

/**
 * Removes what has outstayed the bin, what an interrupted import left, and assets that nothing uses. It runs only
 * at start-up, when no undo history, clipboard or import can still hold any of them.
 */
export async function sweepStorage(): Promise<void> {
  const kept = await transaction(async (database) => {
    await database.runAsync('DELETE FROM notebooks WHERE deleted_at < ?', [binCutoff()]);
    await database.runAsync(
      'DELETE FROM pages WHERE deleted_at < ? OR notebook_id NOT IN (SELECT id FROM notebooks)',
      [binCutoff()],
    );
    await database.execAsync(
      `DELETE FROM fonts WHERE removed AND family NOT IN
         (SELECT family FROM fonts JOIN object_references ON type = 'font' AND target_id = id)`,
    );
    await database.execAsync(`DELETE FROM assets WHERE id NOT IN (${ASSET_USES.join(' UNION ')})`);
    return database.getAllAsync<{ hash: string }>('SELECT hash FROM assets');
  });
  const hashes = new Set(kept.map(({ hash }) => hash));
  for (const name of await assetFiles.list()) {
    if (!hashes.has(name)) await assetFiles.remove(name);
  }
}
