export default [
  // The files that this device holds a copy of. None of this syncs.
  `CREATE TABLE local_files (storage_key TEXT PRIMARY KEY, mime TEXT NOT NULL,
    size_bytes INTEGER NOT NULL, upload_state TEXT NOT NULL, problem TEXT,
    held_until INTEGER NOT NULL) WITHOUT ROWID`,
  `CREATE INDEX local_files_waiting ON local_files (upload_state)
    WHERE upload_state <> 'uploaded'`,
  'CREATE INDEX attachments_by_key ON attachments (storage_key) WHERE deleted_at IS NULL',
  // A row is sent again when the server may have lost it, and so its file too.
  `CREATE TRIGGER attachment_sent_again AFTER INSERT ON outbox
    WHEN new.table_name = 'attachments' BEGIN
      UPDATE local_files SET upload_state = 'pending'
      WHERE upload_state = 'uploaded'
        AND storage_key = (SELECT storage_key FROM attachments WHERE id = new.row_id);
    END`,
];
