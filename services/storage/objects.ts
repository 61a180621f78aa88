import { hexToBytes } from '@noble/hashes/utils.js';
import type { SQLiteBindValue } from 'expo-sqlite';

import type { ObjectRef } from '@/engine/document/change';
import { idFromHex, idToBytes, type Id } from '@/engine/model/ids';
import { payloadToJson } from '@/engine/objects/json';
import type { Body } from '@/engine/objects/kind';
import { referencesOf, textOf } from '@/engine/objects/operations';
import { KIND_NAMES, kindOf, type CanvasObject } from '@/engine/objects/registry';

import { query, runForRows, type Database } from './database';

/** The row key of each page, by its id. */
export type PageKeys = ReadonlyMap<Id, number>;

interface ObjectRow {
  id: string;
  kind: number;
  z: number;
  locked: number;
  updated_at: number;
  author_id: string | null;
  body: string;
}

function encodeBody(object: CanvasObject): Uint8Array | string {
  const { x, y, w, h, rotation } = object;
  return (
    kindOf(object).packing?.pack(object) ??
    JSON.stringify({ x, y, w, h, rotation, payload: payloadToJson(object) })
  );
}

function decodeBody(kindName: CanvasObject['kind'], body: string): Body<unknown> {
  const { packing, schema } = kindOf({ kind: kindName });
  if (packing) return packing.unpack(hexToBytes(body));
  const json = JSON.parse(body) as Body<unknown>;
  return { ...json, payload: schema.parse(json.payload) };
}

function objectFromRow(row: ObjectRow, pageId: Id): CanvasObject {
  const kind = KIND_NAMES[row.kind] as CanvasObject['kind'];
  return {
    ...decodeBody(kind, row.body),
    id: idFromHex(row.id),
    pageId,
    kind,
    z: row.z,
    locked: row.locked === 1,
    updatedAt: row.updated_at,
    authorId: row.author_id ?? undefined,
  } as CanvasObject;
}

/** Blobs are read as hex: on the web, expo-sqlite returns them as views of memory that it has already reused. */
const COLUMNS = `lower(hex(id)) AS id, kind, z, locked, updated_at, author_id,
  iif(typeof(body) = 'blob', hex(body), body) AS body`;

export async function readObjects(notebookId: Id, pageId: Id): Promise<CanvasObject[]> {
  const rows = await query((database) =>
    database.getAllAsync<ObjectRow>(
      `SELECT ${COLUMNS} FROM objects
       WHERE page_key = (SELECT key FROM pages WHERE notebook_id = ? AND id = ?)`,
      [notebookId, pageId],
    ),
  );
  return rows.map((row) => objectFromRow(row, pageId));
}

const KINDS_WITH_TEXT = KIND_NAMES.flatMap((kind, at) => (kindOf({ kind }).text ? at : []));

/** The text of each of these pages' objects, from the top down, by page key. It reads no ink. */
export async function readTypedTexts(pageKeys: readonly number[]): Promise<Map<number, string>> {
  const rows = await query((database) =>
    database.getAllAsync<ObjectRow & { page_key: number }>(
      `SELECT page_key, ${COLUMNS} FROM objects
       WHERE page_key IN (SELECT value FROM json_each(?)) AND kind IN (${KINDS_WITH_TEXT.join()})
       ORDER BY objects.body ->> 'y', objects.id`,
      [JSON.stringify(pageKeys)],
    ),
  );
  const texts = new Map<number, string>();
  for (const row of rows)
    texts.set(row.page_key, `${texts.get(row.page_key) ?? ''}${textOf(objectFromRow(row, ''))} `);
  return texts;
}

const rowKey = (keys: PageKeys, { pageId, id }: ObjectRef): SQLiteBindValue[] => [
  keys.get(pageId) ?? null,
  idToBytes(id),
];

export async function putObjects(
  database: Database,
  keys: PageKeys,
  objects: readonly CanvasObject[],
): Promise<void> {
  const rows = objects.map((object) => [
    ...rowKey(keys, object),
    KIND_NAMES.indexOf(object.kind),
    object.z,
    Number(object.locked),
    object.updatedAt,
    object.authorId ?? null,
    encodeBody(object),
  ]);
  // Replacing a row also drops its references, through their foreign key.
  await runForRows(database, rows, (values) => `INSERT OR REPLACE INTO objects ${values}`);
  const references = objects.flatMap((object) =>
    referencesOf(object).map(({ type, id }) => [...rowKey(keys, object), type, id]),
  );
  await runForRows(database, references, (values) => `INSERT OR IGNORE INTO object_references ${values}`);
}

export const deleteObjects = (
  database: Database,
  keys: PageKeys,
  objects: readonly ObjectRef[],
): Promise<void> =>
  runForRows(
    database,
    objects.map((object) => rowKey(keys, object)),
    (values) => `DELETE FROM objects WHERE (page_key, id) IN (SELECT * FROM (${values}))`,
  );
