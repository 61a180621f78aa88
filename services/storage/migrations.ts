/** Numbered from 1 by position. Once released, a migration is never changed: a new one is added. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE notebooks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    cover_color TEXT NOT NULL,
    paper_default TEXT NOT NULL,
    page_size TEXT NOT NULL,
    source_pdf_asset_id TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    revision INTEGER NOT NULL DEFAULT 1,
    last_view TEXT
  );

  -- No foreign key: pages that are still being imported belong to no notebook yet.
  CREATE TABLE pages (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    notebook_id TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    deleted_at INTEGER,
    revision INTEGER NOT NULL DEFAULT 1,
    UNIQUE (notebook_id, id)
  );

  -- body is a packed blob for a stroke, and JSON for the other kinds.
  CREATE TABLE objects (
    page_key INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    id BLOB NOT NULL,
    kind INTEGER NOT NULL,
    z NUMERIC NOT NULL,
    locked INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    author_id TEXT,
    body BLOB NOT NULL,
    PRIMARY KEY (page_key, id)
  ) WITHOUT ROWID;

  CREATE TABLE object_references (
    page_key INTEGER NOT NULL,
    object_id BLOB NOT NULL,
    type TEXT NOT NULL,
    target_id TEXT NOT NULL,
    PRIMARY KEY (page_key, object_id, type, target_id),
    FOREIGN KEY (page_key, object_id) REFERENCES objects ON DELETE CASCADE
  ) WITHOUT ROWID;

  -- No foreign key: a record outlives its notebook until the server knows of the purge.
  CREATE TABLE sync_records (
    notebook_id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    purged INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE assets (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    duration_ms INTEGER,
    hash TEXT NOT NULL
  );

  CREATE TABLE stickers (
    id TEXT PRIMARY KEY,
    asset_id TEXT NOT NULL,
    name TEXT NOT NULL,
    width REAL NOT NULL,
    height REAL NOT NULL,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE fonts (
    id TEXT PRIMARY KEY,
    family TEXT NOT NULL,
    asset_id TEXT NOT NULL,
    face_index INTEGER NOT NULL,
    style_name TEXT NOT NULL,
    weight INTEGER NOT NULL,
    italic INTEGER NOT NULL,
    removed INTEGER NOT NULL DEFAULT 0
  );

  -- The search index. No foreign key to pages: the indexer must see what is gone, to take its terms out.
  CREATE TABLE search_pages (
    page_key INTEGER PRIMARY KEY,
    revision INTEGER NOT NULL,
    has_pdf_text INTEGER
  );

  CREATE TABLE search_texts (
    page_key INTEGER PRIMARY KEY REFERENCES search_pages ON DELETE CASCADE,
    typed TEXT NOT NULL,
    pdf TEXT
  );

  CREATE TABLE search_terms (
    segment INTEGER NOT NULL,
    term TEXT NOT NULL,
    block INTEGER NOT NULL,
    pages INTEGER NOT NULL,
    PRIMARY KEY (segment, term, block)
  ) WITHOUT ROWID;

  -- Gives a search its page numbers without reading the pages.
  CREATE INDEX pages_in_order ON pages (notebook_id, deleted_at, body ->> 'order', id);
  `,
];
