const SYNCED = `id TEXT NOT NULL UNIQUE, updated_at TEXT NOT NULL, deleted_at TEXT`;

// Long text comes last, so that reading the other columns never walks past it.
const SERMON_TEXT = `title TEXT NOT NULL, summary TEXT NOT NULL, series TEXT,
  occasion TEXT, default_location TEXT, outline TEXT NOT NULL,
  notes TEXT NOT NULL, manuscript TEXT NOT NULL`;

const PARSED = 'deleted_at IS NULL AND book_code IS NOT NULL';

/** SQL for the year of `time` at a UTC `offset`. Only the days around New Year need the sum. */
const yearAt = (time, offset) =>
  `CAST(CASE WHEN substr(${time}, 6, 5) IN ('12-31', '01-01')
  THEN datetime(${time}, ${offset} || ' minutes') ELSE ${time} END AS INTEGER)`;

/** The year where an engagement took place. */
const LOCAL_YEAR = yearAt('starts_at', 'utc_offset_minutes');

export default [
  // No foreign keys: a pull may bring a row before the sermon that it belongs to.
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

  // These cover the Scripture tab and Study Help, so that neither reads the table itself.
  `CREATE INDEX scripture_refs_by_book ON scripture_refs
    (book_code, sermon_id, chapter, chapter_end, deleted_at) WHERE ${PARSED}`,
  `CREATE INDEX scripture_refs_by_passage ON scripture_refs
    (book_code, chapter_end, chapter, verse_start, verse_end, sermon_id, deleted_at)
    WHERE ${PARSED}`,

  // These cover Statistics and an export's plan, in the order in which each is read.
  // None is partial: SQLite would scan such an index for any query on live rows, and
  // then look each row up.
  `CREATE INDEX engagements_by_year ON engagements
    (${LOCAL_YEAR}, sermon_id, starts_at, utc_offset_minutes, deleted_at)`,
  `CREATE INDEX engagements_to_add_up ON engagements
    (${LOCAL_YEAR}, currency, paid, honorarium_minor, starts_at, utc_offset_minutes, deleted_at)`,
  `CREATE INDEX engagements_by_occasion ON engagements (occasion, deleted_at)`,
  `CREATE INDEX sermons_by_occasion ON sermons (occasion, deleted_at)`,
  `CREATE INDEX sermons_by_creation ON sermons (created_at, id,
    octet_length(outline), octet_length(notes), octet_length(manuscript), deleted_at)`,
];
