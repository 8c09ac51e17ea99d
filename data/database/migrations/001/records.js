const SYNCED = `id TEXT NOT NULL UNIQUE, updated_at TEXT NOT NULL, deleted_at TEXT`;

// Long text comes last, so that reading the other columns never walks past it.
const SERMON_TEXT = `title TEXT NOT NULL, summary TEXT NOT NULL, series TEXT,
  occasion TEXT, default_location TEXT, outline TEXT NOT NULL,
  notes TEXT NOT NULL, manuscript TEXT NOT NULL`;

// No foreign keys: a pull may bring a row before the sermon that it belongs to.
export default [
  `CREATE TABLE sermons (number INTEGER PRIMARY KEY, ${SYNCED},
    status TEXT NOT NULL, is_public INTEGER NOT NULL, created_at TEXT NOT NULL,
    ${SERMON_TEXT})`,
  `CREATE INDEX sermons_in_brief ON sermons
    (id, deleted_at, status, created_at, is_public, title, series, occasion, default_location)`,
  'CREATE INDEX sermons_deleted ON sermons (deleted_at) WHERE deleted_at IS NOT NULL',
  `CREATE INDEX sermons_by_series ON sermons (series, created_at)
    WHERE series IS NOT NULL AND deleted_at IS NULL`,

  `CREATE TABLE themes (${SYNCED}, name TEXT NOT NULL)`,

  `CREATE TABLE sermon_themes (${SYNCED}, sermon_id TEXT NOT NULL, theme_id TEXT NOT NULL)`,
  'CREATE INDEX sermon_themes_by_sermon ON sermon_themes (sermon_id)',
  'CREATE INDEX sermon_themes_by_theme ON sermon_themes (theme_id, deleted_at, sermon_id)',

  `CREATE TABLE scripture_refs (${SYNCED}, sermon_id TEXT NOT NULL, book_code TEXT,
    chapter INTEGER, verse_start INTEGER, verse_end INTEGER, chapter_end INTEGER,
    label TEXT NOT NULL, is_primary INTEGER NOT NULL, position INTEGER NOT NULL)`,
  'CREATE INDEX scripture_refs_by_sermon ON scripture_refs (sermon_id)',

  `CREATE TABLE attachments (${SYNCED}, sermon_id TEXT NOT NULL, kind TEXT NOT NULL,
    file_name TEXT NOT NULL, mime TEXT NOT NULL, size_bytes INTEGER NOT NULL,
    storage_key TEXT NOT NULL, created_at TEXT NOT NULL)`,
  'CREATE INDEX attachments_by_sermon ON attachments (sermon_id)',

  `CREATE TABLE engagements (${SYNCED}, sermon_id TEXT, starts_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL, church TEXT NOT NULL, location TEXT NOT NULL,
    occasion TEXT, honorarium_minor INTEGER, currency TEXT, paid INTEGER NOT NULL,
    notes TEXT NOT NULL)`,
  'CREATE INDEX engagements_by_sermon ON engagements (sermon_id, deleted_at, starts_at)',
  'CREATE INDEX engagements_by_date ON engagements (starts_at) WHERE deleted_at IS NULL',
  `CREATE INDEX engagements_by_church ON engagements (church, location, starts_at)
    WHERE deleted_at IS NULL`,

  `CREATE TABLE public_profiles (${SYNCED}, slug TEXT NOT NULL, enabled INTEGER NOT NULL,
    display_name TEXT NOT NULL, bio TEXT NOT NULL, role TEXT, photo_key TEXT)`,

  `CREATE TABLE sermon_versions (${SYNCED}, sermon_id TEXT NOT NULL,
    written_at TEXT NOT NULL, device_name TEXT NOT NULL, is_reviewed INTEGER NOT NULL,
    ${SERMON_TEXT})`,
  'CREATE INDEX sermon_versions_by_sermon ON sermon_versions (sermon_id)',
];
