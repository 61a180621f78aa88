import pLimit from 'p-limit';

import { Watched } from '@/engine/events';
import { faceIdOf, freeFamilyName, type ImportedFace } from '@/engine/fonts/families';
import type { Font } from '@/engine/model/font';
import type { Id } from '@/engine/model/ids';

import { readAssetBytes } from './assets';
import { query, runForRows, transaction } from './database';

export type StoredFace = ImportedFace & { readonly bytes: number };

/** Every imported face, removed ones too. */
export const importedFaces = new Watched<readonly StoredFace[]>([]);

const oneAtATime = pLimit(1);

export async function readFonts(): Promise<void> {
  const rows = await query((database) =>
    database.getAllAsync<Omit<StoredFace, 'italic' | 'removed'> & { italic: number; removed: number }>(
      `SELECT fonts.id, family, asset_id AS assetId, face_index AS faceIndex, style_name AS styleName, weight, italic,
         removed, bytes
       FROM fonts JOIN assets ON assets.id = asset_id ORDER BY family, weight, italic, fonts.id`,
    ),
  );
  importedFaces.set(rows.map((row) => ({ ...row, italic: !!row.italic, removed: !!row.removed })));
}

/** All faces of the families that the given faces belong to. */
export function familiesOf(faceIds: ReadonlySet<Id>): StoredFace[] {
  const faces = importedFaces.get();
  const families = new Set(faces.filter(({ id }) => faceIds.has(id)).map(({ family }) => family));
  return faces.filter(({ family }) => families.has(family));
}

/** Adds faces whose bytes are stored, each only once, and gives their ids on this device by the ids that they came with. */
export const adoptFonts = (fonts: readonly Font[]): Promise<Map<Id, Id>> =>
  oneAtATime(async () => {
    const faces: ImportedFace[] = [];
    for (const { assetId, faceIndex, family } of fonts) {
      const { describeFont } = await import('@/engine/fonts/parseFont');
      const details = describeFont(await readAssetBytes(assetId))[faceIndex];
      if (!details) throw new Error(`${family} has no face ${faceIndex}`);
      faces.push({ ...details, family, assetId, id: faceIdOf(assetId, faceIndex), removed: false });
    }
    const known: ImportedFace[] = [...importedFaces.get()];
    for (const name of new Set(faces.map(({ family }) => family))) {
      const fresh = faces.filter((face) => face.family === name && !known.some(({ id }) => id === face.id));
      const family = freeFamilyName(name, fresh, known);
      known.push(...fresh.map((face) => ({ ...face, family })));
    }
    const rows = known
      .filter(({ id }) => faces.some((face) => face.id === id))
      .map((face) => [
        face.id,
        face.family,
        face.assetId,
        face.faceIndex,
        face.styleName,
        face.weight,
        Number(face.italic),
        0,
      ]);
    await transaction((database) =>
      runForRows(database, rows, (values) => `INSERT OR REPLACE INTO fonts ${values}`),
    );
    await readFonts();
    return new Map(fonts.map(({ id }, at) => [id, faces[at].id]));
  });

export async function removeFamily(family: string): Promise<void> {
  await query((database) => database.runAsync('UPDATE fonts SET removed = 1 WHERE family = ?', [family]));
  await readFonts();
}
