export default [
  // A row is unsent while it has an entry here.
  `CREATE TABLE outbox (table_name TEXT NOT NULL, row_id TEXT NOT NULL,
    base_updated_at TEXT, rejection TEXT, PRIMARY KEY (table_name, row_id)) WITHOUT ROWID`,
  // Small values that belong to this device's copy of the library, as JSON.
  'CREATE TABLE local_values (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
];
