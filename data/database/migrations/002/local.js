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

  // Drafts stay on the device. A draft's id is the id of its sermon, saved or not.
  `CREATE TABLE drafts (id TEXT PRIMARY KEY, origin TEXT NOT NULL,
    title TEXT NOT NULL, written_at TEXT NOT NULL) WITHOUT ROWID`,
  // One row a value, so that a keystroke in the title does not rewrite the manuscript.
  `CREATE TABLE draft_values (draft_id TEXT NOT NULL, side TEXT NOT NULL,
    field TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (draft_id, side, field))`,

  // The files that this device holds a copy of. None of this syncs.
  `CREATE TABLE local_files (storage_key TEXT PRIMARY KEY, mime TEXT NOT NULL,
    size_bytes INTEGER NOT NULL, upload_state TEXT NOT NULL, problem TEXT,
    held_until INTEGER NOT NULL) WITHOUT ROWID`,
  `CREATE INDEX local_files_waiting ON local_files (upload_state)
    WHERE upload_state <> 'uploaded'`,
  'CREATE INDEX attachments_by_key ON attachments (storage_key) WHERE deleted_at IS NULL',

  // None of these tables syncs.
  // A batch waits here between reading and importing, so that it is never all in memory.
  `CREATE TABLE import_entries (number INTEGER PRIMARY KEY, file_name TEXT NOT NULL,
    is_ticked INTEGER NOT NULL, problem_code TEXT, note TEXT, copy_of TEXT,
    fingerprint TEXT, title TEXT, date TEXT, unclear_date TEXT, passage TEXT,
    church TEXT, location TEXT, details TEXT)`,
  'CREATE INDEX import_entries_by_fingerprint ON import_entries (fingerprint)',
  // A manuscript, or the Base64 bytes of a file whose encoding is still to be chosen.
  'CREATE TABLE import_texts (number INTEGER PRIMARY KEY, text TEXT NOT NULL)',

  `CREATE TABLE imported_sermons (sermon_id TEXT PRIMARY KEY, import_id TEXT NOT NULL,
    imported_at TEXT NOT NULL, state TEXT NOT NULL) WITHOUT ROWID`,

  // Earlier fingerprints stay, so that a file still matches its sermon after an edit.
  `CREATE TABLE sermon_fingerprints (sermon_id TEXT NOT NULL, fingerprint TEXT NOT NULL,
    updated_at TEXT NOT NULL, PRIMARY KEY (sermon_id, fingerprint)) WITHOUT ROWID`,

  // A trigger, so that it also sees a sermon archived by another device.
  `CREATE TRIGGER remember_status AFTER UPDATE OF status ON sermons
   WHEN new.status = 'archived' AND old.status <> 'archived'
   BEGIN
     INSERT INTO local_values (name, value)
     VALUES ('status_before_archive.' || old.id, json_quote(old.status))
     ON CONFLICT (name) DO UPDATE SET value = excluded.value;
   END`,
];
