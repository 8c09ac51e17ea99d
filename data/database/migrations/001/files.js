export default [
  // The files that this device holds a copy of. None of this syncs.
  `CREATE TABLE local_files (storage_key TEXT PRIMARY KEY, mime TEXT NOT NULL,
    size_bytes INTEGER NOT NULL, upload_state TEXT NOT NULL, problem TEXT,
    held_until INTEGER NOT NULL) WITHOUT ROWID`,
  `CREATE INDEX local_files_waiting ON local_files (upload_state)
    WHERE upload_state <> 'uploaded'`,
  'CREATE INDEX attachments_by_key ON attachments (storage_key) WHERE deleted_at IS NULL',
];
