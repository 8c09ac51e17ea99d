// Everything here is derived. Writers only write rows: triggers note what is
// stale, and data/database/search/ catches up.

const TEXT_INDEX_OPTIONS = `content='', contentless_delete=1, prefix='3',
  tokenize="unicode61 remove_diacritics 2 categories 'L* N* M*'"`;

// Each is indexed alone, so that an edit to the notes leaves the manuscript be.
// Its text_id is the sermon's number * 3 + its place here.
const LONG_FIELDS = ['manuscript', 'outline', 'notes'];

const markSermons = (where) =>
  `INSERT INTO stale_sermons SELECT number FROM sermons WHERE ${where}
   ON CONFLICT DO NOTHING;`;

const markText = (row, place, when) =>
  `INSERT INTO stale_texts
   SELECT ${row}.number * 3 + ${place}, ${row}.updated_at,
     octet_length(${row}.${LONG_FIELDS[place]})
   WHERE ${when}
   ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at, size = excluded.size;`;

const markFilledTexts = (row) =>
  LONG_FIELDS.map((name, place) =>
    markText(row, place, `${row}.${name} <> ''`),
  ).join('\n');

const markNumber = (row) =>
  `INSERT INTO stale_sermons VALUES (${row}.number) ON CONFLICT DO NOTHING;`;

/** `sermonsOf('new')` is a condition on the sermons that such a row belongs to. */
const watch = (table, sermonsOf) =>
  [
    ['INSERT', ['new']],
    ['UPDATE', ['old', 'new']],
    ['DELETE', ['old']],
  ].map(
    ([event, rows]) =>
      `CREATE TRIGGER search_${table}_${event.toLowerCase()} AFTER ${event} ON ${table}
       BEGIN ${rows.map((row) => markSermons(sermonsOf(row))).join('\n')} END`,
  );

const ownSermon = (row) => `id = ${row}.sermon_id`;

export default [
  'CREATE TABLE stale_sermons (number INTEGER PRIMARY KEY)',
  `CREATE TABLE stale_texts (text_id INTEGER PRIMARY KEY,
    updated_at TEXT NOT NULL, size INTEGER NOT NULL)`,
  'CREATE INDEX stale_texts_by_edit ON stale_texts (updated_at)',

  // One row a live sermon, stored in the Library's order. turns_at is its next
  // booking; stale_since is set until the last three columns are up to date.
  `CREATE TABLE sermon_list (listed_at TEXT NOT NULL, number INTEGER NOT NULL UNIQUE,
    is_archived INTEGER NOT NULL, times_preached INTEGER NOT NULL, turns_at TEXT,
    stale_since TEXT, heading_length INTEGER, words TEXT, facets TEXT,
    PRIMARY KEY (listed_at, number)) WITHOUT ROWID`,
  'CREATE INDEX sermon_list_by_turn ON sermon_list (turns_at) WHERE turns_at IS NOT NULL',
  'CREATE INDEX sermon_list_stale ON sermon_list (stale_since) WHERE stale_since IS NOT NULL',

  `CREATE TABLE sermon_spans (number INTEGER NOT NULL, first_verse INTEGER NOT NULL,
    last_verse INTEGER NOT NULL, rank INTEGER NOT NULL, is_linked INTEGER NOT NULL,
    PRIMARY KEY (number, first_verse, last_verse, rank, is_linked)) WITHOUT ROWID`,
  'CREATE INDEX sermon_spans_by_verse ON sermon_spans (first_verse)',
  `CREATE TRIGGER search_list_delete AFTER DELETE ON sermon_list
   BEGIN DELETE FROM sermon_spans WHERE number = old.number; END`,

  `CREATE VIRTUAL TABLE sermon_text USING fts5(body, ${TEXT_INDEX_OPTIONS})`,

  `CREATE TRIGGER search_sermons_insert AFTER INSERT ON sermons
   BEGIN ${markNumber('new')} ${markFilledTexts('new')} END`,
  `CREATE TRIGGER search_sermons_delete AFTER DELETE ON sermons
   BEGIN ${markNumber('old')} ${markFilledTexts('old')} END`,
  `CREATE TRIGGER search_sermons_update AFTER UPDATE OF deleted_at, status,
     created_at, title, summary, series, occasion, default_location ON sermons
   BEGIN ${markNumber('new')} END`,
  ...LONG_FIELDS.map(
    (name, place) =>
      `CREATE TRIGGER search_${name}_update AFTER UPDATE OF ${name} ON sermons
       BEGIN ${markText('new', place, `new.${name} <> old.${name}`)} END`,
  ),
  ...watch('scripture_refs', ownSermon),
  ...watch('sermon_themes', ownSermon),
  ...watch('engagements', ownSermon),
  ...watch(
    'themes',
    (row) =>
      `id IN (SELECT sermon_id FROM sermon_themes WHERE theme_id = ${row}.id)`,
  ),

  // Which runs of three characters each row of sermon_list has in its words.
  `CREATE VIRTUAL TABLE sermon_trigrams USING fts5(words, content='',
    contentless_delete=1, detail=none, tokenize='trigram case_sensitive 1')`,
  `CREATE TRIGGER search_trigrams_delete AFTER DELETE ON sermon_list
   BEGIN DELETE FROM sermon_trigrams WHERE rowid = old.number; END`,
];
