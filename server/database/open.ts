import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import type { FastifyBaseLogger } from 'fastify';
import {
  CamelCasePlugin,
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
} from 'kysely';
import pg from 'pg';

import type { Settings } from '../settings';
import { LocalBus, PostgresBus, type Bus } from './bus';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './tables';

/** SQLite can roll schema changes back, and a first start that is cut off must not leave half a schema. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicSqliteAdapter();
  }
}

function sqliteDialect(path: string): Dialect {
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new AtomicSqliteDialect({ database });
}

async function migrated(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({ dialect });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
  return db.withPlugin(new CamelCasePlugin());
}

export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Settings,
  log: FastifyBaseLogger,
): Promise<{ db: Database; bus: Bus }> {
  if (!DATABASE_URL?.startsWith('postgres')) {
    const dialect = sqliteDialect(DATABASE_URL ?? join(DATA_DIR, 'server.db'));
    return { db: await migrated(dialect), bus: new LocalBus() };
  }
  const pool = new pg.Pool({ connectionString: DATABASE_URL });
  // A connection that breaks also reports to itself, and an unheard report would end the process.
  pool.on('connect', (client) => client.on('error', (error) => log.error(error)));
  pool.on('error', (error) => log.error(error));
  const db = await migrated(new PostgresDialect({ pool }));
  const bus = new PostgresBus(pool, log);
  await bus.ensureListening();
  return { db, bus };
}
