import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';

export type Database = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

// One queue for all access: a transaction on a shared connection would otherwise take in unrelated queries.
const queue = pLimit(1);
let opening: Promise<SQLiteDatabase> | undefined;

async function atomically<Result>(database: SQLiteDatabase, work: () => Promise<Result>): Promise<Result> {
  await database.execAsync('BEGIN');
  try {
    const result = await work();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
    throw error;
  }
}

async function open(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('notebooks.db');
  await database.execAsync('PRAGMA foreign_keys = ON');
  // 16 MB. What one search reads must fit, since a browser reads its files slowly.
  await database.execAsync('PRAGMA cache_size = -16384');
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('The library was saved by a newer version of the app');
  for (let next = version; next < MIGRATIONS.length; next++) {
    await atomically(database, () =>
      database.execAsync(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`),
    );
  }
  return database;
}

/** Runs `work` alone. It must not call `query` or `transaction` itself, since it would wait for its own turn. */
export const query = <Result>(work: (database: Database) => Promise<Result>): Promise<Result> =>
  queue(async () => work(await (opening ??= open())));

/** As `query`, and stores all that `work` writes or none of it. */
export const transaction = <Result>(work: (database: Database) => Promise<Result>): Promise<Result> =>
  queue(async () => {
    const database = await (opening ??= open());
    return atomically(database, () => work(database));
  });

const ROWS_A_STATEMENT = 500;

/** Runs `statement` with a `VALUES` list for many rows at once, since each call crosses to another thread. */
export async function runForRows(
  database: Database,
  rows: readonly SQLiteBindValue[][],
  statement: (values: string) => string,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_A_STATEMENT);
    const placeholders = `(${batch[0].map(() => '?').join()})`;
    await database.runAsync(statement(`VALUES ${batch.map(() => placeholders).join()}`), batch.flat());
  }
}
