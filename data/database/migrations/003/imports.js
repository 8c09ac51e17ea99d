const STAMP = [
  's.updated_at',
  ...['scripture_refs', 'sermon_themes', 'attachments', 'engagements'].map(
    (table) =>
      `(SELECT COUNT(*) || COALESCE(MAX(updated_at), '') FROM ${table} WHERE sermon_id = s.id)`,
  ),
].join(" || ' ' || ");
const live = (table) =>
  `FROM ${table} WHERE sermon_id = s.id AND deleted_at IS NULL`;

export default [
  `CREATE TABLE imported_files (id TEXT NOT NULL UNIQUE, updated_at TEXT NOT NULL, deleted_at TEXT,
    sermon_id TEXT NOT NULL, fingerprint TEXT NOT NULL, preaching TEXT NOT NULL)`,
  'CREATE INDEX imported_files_by_sermon ON imported_files (sermon_id)',
  'CREATE INDEX imported_files_by_fingerprint ON imported_files (fingerprint)',
  'CREATE INDEX sermon_fingerprints_by_fingerprint ON sermon_fingerprints (fingerprint)',
  // A fingerprint now leaves out Markdown's marks.
  "UPDATE sermon_fingerprints SET updated_at = ''",

  // A batch under review keeps what its rows show apart from what is long.
  ...[
    'themes TEXT',
    'series TEXT',
    'occasion TEXT',
    'folder TEXT',
    'alternatives TEXT',
    'needs_look INTEGER NOT NULL DEFAULT 0',
    'is_aside INTEGER NOT NULL DEFAULT 0',
    'is_repeat INTEGER NOT NULL DEFAULT 0',
    "preaching TEXT NOT NULL DEFAULT ''",
    'original TEXT',
  ].map((column) => `ALTER TABLE import_entries ADD COLUMN ${column}`),
  `UPDATE import_entries SET ${['themes', 'series', 'occasion'].map((name) => `${name} = details ->> '${name}'`)},
    unclear_date = json_set(unclear_date, '$.pattern', 'any')`,
  'ALTER TABLE import_texts ADD COLUMN details TEXT',
  'UPDATE import_texts SET details = (SELECT details FROM import_entries e WHERE e.number = import_texts.number)',
  'ALTER TABLE import_entries DROP COLUMN details',

  // Undo goes by what a row holds and by the order of imports, where it went by the clock.
  'CREATE TABLE imports (number INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, imported_at TEXT NOT NULL)',
  `INSERT INTO imports (id, imported_at)
    SELECT import_id, MIN(imported_at) FROM imported_sermons GROUP BY 1 ORDER BY 2`,
  `CREATE TABLE imported_rows (row_id TEXT PRIMARY KEY, import_id TEXT NOT NULL, state TEXT NOT NULL,
    updated_at TEXT, fingerprint TEXT) WITHOUT ROWID`,
  'CREATE INDEX imported_rows_by_import ON imported_rows (import_id)',
  `INSERT INTO imported_rows (row_id, import_id, updated_at, state)
    SELECT s.id, import_id, s.updated_at, iif(i.state = ${STAMP},
      json_array(s.status, s.is_public, s.created_at, s.title, s.series, s.occasion,
        s.default_location, s.summary, s.outline, s.notes, octet_length(s.manuscript),
        (SELECT group_concat(label || is_primary ORDER BY position, id) ${live('scripture_refs')}),
        (SELECT group_concat(name ORDER BY name) FROM themes WHERE id IN (SELECT theme_id ${live('sermon_themes')})),
        (SELECT group_concat(id ORDER BY id) ${live('attachments')})), '')
    FROM imported_sermons i JOIN sermons s ON s.id = i.sermon_id`,
  `INSERT INTO imported_rows (row_id, import_id, state)
    SELECT e.id, import_id, json_array(e.sermon_id, e.starts_at, e.church, e.location,
      e.occasion, e.honorarium_minor, e.currency, e.paid, e.notes)
    FROM engagements e JOIN imported_rows ON row_id = e.sermon_id AND state <> ''`,
  'DROP TABLE imported_sermons',
];
