import { sql, type Kysely, type Migration } from 'kysely';

const OWNER = 'text not null references users (id) on delete cascade';
const SESSION = 'text not null references sessions (id) on delete cascade';
// Both drivers read this type as a JavaScript number, which is not so for bigint.
const NUMBER = 'double precision';

const FIRST_SCHEMA = [
  `create table secrets (name text primary key, value text not null)`,
  `create table users (
    id text primary key, email text not null unique, password_hash text not null, ad_free_until ${NUMBER})`,
  `create table logins (
    id text primary key, user_id ${OWNER}, token_hash text not null, retry_hash text,
    expires_at ${NUMBER} not null)`,
  `create table purchases (id text primary key, user_id ${OWNER})`,
  `create table attempts (key text primary key, count integer not null, reset_at ${NUMBER} not null)`,
  `create table notebooks (
    user_id ${OWNER}, id text not null, version text not null, write_id text, device text not null,
    edited_at ${NUMBER} not null, title text not null, binned integer not null, file text,
    bytes ${NUMBER} not null, primary key (user_id, id))`,
  `create table notebook_assets (
    user_id ${OWNER}, notebook_id text not null, key text not null, primary key (user_id, notebook_id, key))`,
  `create index notebook_assets_by_key on notebook_assets (user_id, key)`,
  `create table assets (
    user_id ${OWNER}, key text not null, file text not null, bytes ${NUMBER} not null,
    wanted_at ${NUMBER} not null, primary key (user_id, key))`,
  `create table loose_files (file text primary key, remove_at ${NUMBER} not null)`,
  `create table sessions (
    id text primary key, code text unique, host_id ${OWNER}, file text not null, bytes ${NUMBER} not null,
    seq integer not null, log_bytes ${NUMBER} not null, created_at ${NUMBER} not null, closed_at ${NUMBER})`,
  `create index sessions_by_host on sessions (host_id)`,
  `create table members (
    session_id ${SESSION}, user_id ${OWNER}, name text not null, seated integer not null, connection_id text,
    seen_at ${NUMBER} not null, primary key (session_id, user_id))`,
  `create table session_assets (
    session_id ${SESSION}, key text not null, user_id ${OWNER}, primary key (session_id, key, user_id))`,
  `create index session_assets_by_owner on session_assets (user_id, key)`,
  `create table events (
    session_id ${SESSION}, seq integer not null, type text not null, message_id text, user_id text,
    recipient_id text, updated_at ${NUMBER}, body text not null,
    primary key (session_id, seq), unique (session_id, message_id))`,
];

const running = (statements: readonly string[]): Migration => ({
  async up(db: Kysely<unknown>): Promise<void> {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

/** Applied in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = { '001-first-schema': running(FIRST_SCHEMA) };
