export default [
  `CREATE TABLE merges (id TEXT NOT NULL UNIQUE, updated_at TEXT NOT NULL, deleted_at TEXT,
    kind TEXT NOT NULL, old_name TEXT NOT NULL, old_town TEXT NOT NULL,
    new_name TEXT NOT NULL, new_town TEXT NOT NULL)`,
  // Every unsent edit of the row was made to many rows at once.
  'ALTER TABLE outbox ADD COLUMN is_bulk INTEGER NOT NULL DEFAULT 0',
];
