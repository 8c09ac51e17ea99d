export default [
  // A row is unsent while it has an entry here. `base_epoch` is set when the
  // base dates from before a restore of the server.
  `CREATE TABLE outbox (table_name TEXT NOT NULL, row_id TEXT NOT NULL,
    base_updated_at TEXT, base_epoch TEXT, rejection TEXT,
    PRIMARY KEY (table_name, row_id)) WITHOUT ROWID`,
  // What is left of purged rows, so that a restored server can be told of their deletion.
  `CREATE TABLE purged_rows (table_name TEXT NOT NULL, id TEXT NOT NULL,
    updated_at TEXT NOT NULL, deleted_at TEXT NOT NULL,
    PRIMARY KEY (table_name, id)) WITHOUT ROWID`,
  // Small values that belong to this device's copy of the library, as JSON.
  'CREATE TABLE local_values (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
];
