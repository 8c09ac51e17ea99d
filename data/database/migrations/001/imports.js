// None of these tables syncs.
export default [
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
];
