// Drafts stay on the device. A draft's id is the id of its sermon, saved or not.
export default [
  `CREATE TABLE drafts (id TEXT PRIMARY KEY, origin TEXT NOT NULL,
    title TEXT NOT NULL, written_at TEXT NOT NULL) WITHOUT ROWID`,
  // One row a value, so that a keystroke in the title does not rewrite the manuscript.
  `CREATE TABLE draft_values (draft_id TEXT NOT NULL, side TEXT NOT NULL,
    field TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (draft_id, side, field))`,
];
