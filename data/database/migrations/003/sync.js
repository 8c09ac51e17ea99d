const VERSION = `id TEXT NOT NULL UNIQUE, updated_at TEXT NOT NULL, deleted_at TEXT,
  written_at TEXT NOT NULL, device_name TEXT NOT NULL, is_reviewed INTEGER NOT NULL`;
const BY_ROW = 'table_name TEXT NOT NULL, row_id TEXT NOT NULL';
const KEYED = 'PRIMARY KEY (table_name, row_id)) WITHOUT ROWID';

export default [
  // `changed` is JSON: when each field was edited, with "*" for a new row. It is
  // NULL where version 2 did not say. `is_whole` sends the other fields too.
  'ALTER TABLE outbox ADD COLUMN changed TEXT',
  'ALTER TABLE outbox ADD COLUMN is_whole INTEGER NOT NULL DEFAULT 0',
  // The server's word on when, and on which device, a row's fields were edited.
  `CREATE TABLE row_edits (${BY_ROW}, edits TEXT NOT NULL, ${KEYED}`,
  // Edits of fields that the server cannot store yet.
  `CREATE TABLE held_back (${BY_ROW}, changed TEXT NOT NULL, ${KEYED}`,

  `CREATE TABLE engagement_versions (${VERSION}, engagement_id TEXT NOT NULL,
    notes TEXT NOT NULL)`,
  'CREATE INDEX engagement_versions_by_engagement ON engagement_versions (engagement_id)',
  `CREATE TABLE profile_versions (${VERSION}, profile_id TEXT NOT NULL, bio TEXT NOT NULL)`,

  // Version 2 kept the status from before archiving on the device alone.
  'DROP TRIGGER remember_status',
  'ALTER TABLE sermons ADD COLUMN status_before_archive TEXT',
  `UPDATE sermons SET status_before_archive = value ->> '$' FROM local_values
   WHERE status = 'archived' AND name = 'status_before_archive.' || id`,
  `INSERT INTO held_back
   SELECT 'sermons', id, json_object('status_before_archive', updated_at) FROM sermons
   WHERE status = 'archived' AND status_before_archive IS NOT NULL`,
  "DELETE FROM local_values WHERE name GLOB 'status_before_archive.*'",
];
