const dropIfCopied = 'DELETE FROM drafts WHERE copy_id = old.id AND is_copied;';

export default [
  // The long fields come last, so that listing drafts does not read through them.
  `CREATE TABLE sermon_drafts (id TEXT NOT NULL UNIQUE, updated_at TEXT NOT NULL, deleted_at TEXT,
    sermon_id TEXT NOT NULL, origin TEXT NOT NULL, title TEXT NOT NULL, written_at TEXT NOT NULL,
    device_id TEXT NOT NULL, device_name TEXT NOT NULL, patch TEXT NOT NULL, snapshot TEXT NOT NULL)`,
  'CREATE INDEX sermon_drafts_waiting ON sermon_drafts (sermon_id) WHERE deleted_at IS NULL',

  // A draft's row in sermon_drafts, and whether that has all of its typing.
  'ALTER TABLE drafts ADD COLUMN copy_id TEXT',
  'ALTER TABLE drafts ADD COLUMN is_copied INTEGER NOT NULL DEFAULT 0',
  `CREATE TRIGGER drafts_delete AFTER DELETE ON drafts
   BEGIN DELETE FROM draft_values WHERE draft_id = old.id; END`,
  // Another device has continued, saved or discarded the draft.
  `CREATE TRIGGER sermon_drafts_end AFTER UPDATE OF deleted_at ON sermon_drafts
   WHEN new.deleted_at IS NOT NULL BEGIN ${dropIfCopied} END`,
  `CREATE TRIGGER sermon_drafts_purge AFTER DELETE ON sermon_drafts BEGIN ${dropIfCopied} END`,

  // Every draft, by its sermon's id. One that is being written here has no copy_id.
  `CREATE VIEW waiting_drafts AS
   SELECT id, NULL AS copy_id, origin, title, written_at, NULL AS device_name FROM drafts
   UNION ALL
   SELECT sermon_id, id, origin, title, written_at, device_name FROM sermon_drafts
   WHERE deleted_at IS NULL AND NOT EXISTS (SELECT 1 FROM drafts WHERE copy_id = sermon_drafts.id)`,

  'ALTER TABLE sermon_versions ADD COLUMN is_from_save INTEGER NOT NULL DEFAULT 0',
];
