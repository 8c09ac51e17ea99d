import {LONG_FIELDS} from '../001/search.js';

export default [
  // Which runs of three characters each row of sermon_list has in its words.
  `CREATE VIRTUAL TABLE sermon_trigrams USING fts5(words, content='',
    contentless_delete=1, detail=none, tokenize='trigram case_sensitive 1')`,
  `CREATE TRIGGER search_trigrams_delete AFTER DELETE ON sermon_list
   BEGIN DELETE FROM sermon_trigrams WHERE rowid = old.number; END`,

  // Apostrophes fold differently from version 1, so everything is indexed again.
  'INSERT OR IGNORE INTO stale_sermons SELECT number FROM sermons',
  ...LONG_FIELDS.map(
    (name, place) =>
      `INSERT OR IGNORE INTO stale_texts
       SELECT number * 3 + ${place}, updated_at, octet_length(${name})
       FROM sermons WHERE octet_length(${name}) > 0`,
  ),
];
