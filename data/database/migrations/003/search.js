// Everything here is derived, so it is dropped, made anew, and filled again by
// data/database/search/. Version 2's stale_sermons stays, with the triggers that
// mark a sermon there when its references, themes or engagements change.

const FULL_TEXT = `content='', contentless_delete=1,
  tokenize="unicode61 remove_diacritics 2 categories 'L* N* M*'"`;

// A sermon is listed by its own write, so it shows even if nothing more can be written.
const listSermon = `
  INSERT INTO stale_sermons VALUES (new.number) ON CONFLICT DO NOTHING;
  DELETE FROM sermon_list WHERE number = new.number AND new.deleted_at IS NOT NULL;
  INSERT INTO sermon_list (number, listed_at, created_at, is_archived, words)
  SELECT new.number, new.created_at, new.created_at, new.status = 'archived', lower(new.title)
  WHERE new.deleted_at IS NULL
  ON CONFLICT (number) DO UPDATE
  SET created_at = excluded.created_at, is_archived = excluded.is_archived;`;

const markText = (where) =>
  `INSERT INTO stale_texts SELECT new.number, new.updated_at
   WHERE new.deleted_at IS NULL AND ${where}
   ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at;`;

export default [
  ...['insert', 'delete', 'update'].map(
    (event) => `DROP TRIGGER search_sermons_${event}`,
  ),
  ...['manuscript', 'outline', 'notes'].map(
    (field) => `DROP TRIGGER search_${field}_update`,
  ),
  'DROP TABLE sermon_list',
  'DROP TABLE sermon_spans',
  'DROP TABLE sermon_text',
  'DROP TABLE sermon_trigrams',
  'DROP TABLE stale_texts',

  // One row a live sermon. It is listed_at its last preaching, or else its creation;
  // recency is the same as a number, which sorts sooner. stale_since is set until the
  // columns from `words` to `main_verse` are up to date.
  `CREATE TABLE sermon_list (number INTEGER PRIMARY KEY,
    recency REAL AS (julianday(listed_at)) STORED,
    words TEXT, heading TEXT, places TEXT, facets TEXT,
    title_order TEXT, main_book TEXT, main_verse INTEGER,
    listed_at TEXT NOT NULL, created_at TEXT NOT NULL, is_archived INTEGER NOT NULL,
    times_preached INTEGER NOT NULL DEFAULT 0, next_booking_at TEXT, stale_since TEXT)`,
  'CREATE INDEX sermon_list_in_order ON sermon_list (recency)',
  `CREATE INDEX sermon_list_by_booking ON sermon_list (next_booking_at)
    WHERE next_booking_at IS NOT NULL`,
  'CREATE INDEX sermon_list_stale ON sermon_list (stale_since) WHERE stale_since IS NOT NULL',

  // A verse is chapter * 1000 + verse.
  `CREATE TABLE sermon_spans (book TEXT NOT NULL, first_verse INTEGER NOT NULL,
    last_verse INTEGER NOT NULL, number INTEGER NOT NULL,
    is_heading INTEGER NOT NULL, is_linked INTEGER NOT NULL,
    PRIMARY KEY (book, first_verse, last_verse, number, is_heading, is_linked)) WITHOUT ROWID`,
  'CREATE INDEX sermon_spans_by_sermon ON sermon_spans (number)',

  `CREATE VIRTUAL TABLE sermon_text USING fts5(manuscript, outline, notes, prefix='3', ${FULL_TEXT})`,
  'CREATE TABLE stale_texts (number INTEGER PRIMARY KEY, updated_at TEXT NOT NULL)',
  'CREATE INDEX stale_texts_by_edit ON stale_texts (updated_at)',

  // These only know which words the library has, to offer one for a misspelling.
  `CREATE VIRTUAL TABLE sermon_fields USING fts5(words, detail=none, ${FULL_TEXT})`,
  'CREATE VIRTUAL TABLE words_in_fields USING fts5vocab(sermon_fields, row)',
  'CREATE VIRTUAL TABLE words_in_text USING fts5vocab(sermon_text, row)',

  `CREATE TRIGGER search_sermons_insert AFTER INSERT ON sermons
   BEGIN ${listSermon} ${markText('1')} END`,
  `CREATE TRIGGER search_sermons_update AFTER UPDATE OF deleted_at, status,
     created_at, title, summary, series, occasion, default_location ON sermons
   BEGIN ${listSermon} ${markText('old.deleted_at IS NOT NULL')} END`,
  `CREATE TRIGGER search_text_update AFTER UPDATE OF manuscript, outline, notes ON sermons
   BEGIN ${markText('(new.notes, new.outline, new.manuscript) <> (old.notes, old.outline, old.manuscript)')} END`,
  `CREATE TRIGGER search_sermons_delete AFTER DELETE ON sermons
   BEGIN DELETE FROM sermon_list WHERE number = old.number; END`,
  `CREATE TRIGGER search_list_delete AFTER DELETE ON sermon_list BEGIN
     DELETE FROM sermon_spans WHERE number = old.number;
     DELETE FROM sermon_fields WHERE rowid = old.number;
     DELETE FROM sermon_text WHERE rowid = old.number;
     DELETE FROM stale_texts WHERE number = old.number;
   END`,

  `INSERT INTO sermon_list (number, listed_at, created_at, is_archived, words)
   SELECT number, created_at, created_at, status = 'archived', lower(title)
   FROM sermons WHERE deleted_at IS NULL`,
  'INSERT OR IGNORE INTO stale_sermons SELECT number FROM sermon_list',
  'INSERT INTO stale_texts SELECT number, updated_at FROM sermons WHERE deleted_at IS NULL',
];
