import {BOOKS} from '../../logic/scripture/index.js';

export const INDEXED_TABLES = ['sermons', 'scripture_refs'];

/** A condition that the sermon with this id has arrived and is not deleted. */
export const isLiveSermon = (id) =>
  `EXISTS (SELECT 1 FROM sermons INDEXED BY sermons_in_brief
    WHERE id = ${id} AND deleted_at IS NULL)`;
const OF_LIVE_SERMON = isLiveSermon('sermon_id');

/**
 * Selects `columns` of each reference `r` that touches the chapters of a row of
 * `wanted (book, first_chapter, last_chapter)`. References within one chapter
 * and across chapters are two ranges of the index.
 */
export const touchingWanted = (columns) =>
  [
    'r.chapter_end IS NULL AND r.chapter BETWEEN first_chapter AND last_chapter',
    'r.chapter_end >= first_chapter AND r.chapter <= last_chapter',
  ]
    .map(
      (touches) => `SELECT ${columns} FROM wanted CROSS JOIN scripture_refs r
        INDEXED BY scripture_refs_by_passage
        WHERE r.book_code = book AND r.deleted_at IS NULL AND ${touches}`,
    )
    .join(' UNION ALL ');

const countsBy = (key, rows) =>
  Object.fromEntries(rows.map((row) => [row[key], row.sermons]));

/** The number of sermons that cite each book, by its code. */
export async function countSermonsByBook(db) {
  // Checking each sermon once costs less than checking each of its references.
  // The LIMIT stops SQLite from moving the check back inside.
  const rows = await db.all(
    `WITH gone AS MATERIALIZED (SELECT sermon_id FROM
       (SELECT sermon_id FROM scripture_refs GROUP BY sermon_id LIMIT -1) WHERE NOT ${OF_LIVE_SERMON})
     SELECT value AS book_code, (SELECT count(DISTINCT sermon_id) FROM scripture_refs
       WHERE book_code = value AND deleted_at IS NULL AND sermon_id NOT IN gone) AS sermons
     FROM json_each(?)`,
    [JSON.stringify(BOOKS.map(({code}) => code))],
  );
  return countsBy(
    'book_code',
    rows.filter(({sermons}) => sermons > 0),
  );
}

/** `{sermons, chapters}`: the sermons that cite a book, and each chapter of it. */
export async function countSermonsByChapter(db, bookCode) {
  const rows = await db.all(
    `WITH RECURSIVE
       cited AS MATERIALIZED (SELECT sermon_id, chapter, chapter_end
         FROM scripture_refs INDEXED BY scripture_refs_by_book
         WHERE book_code = ? AND deleted_at IS NULL AND ${OF_LIVE_SERMON}),
       touched AS (SELECT * FROM cited UNION ALL
         SELECT sermon_id, chapter + 1, chapter_end FROM touched WHERE chapter < chapter_end)
     SELECT 0 AS chapter, count(DISTINCT sermon_id) AS sermons FROM cited UNION ALL
     SELECT chapter, count(DISTINCT sermon_id) FROM touched GROUP BY chapter`,
    [bookCode],
  );
  const {0: sermons, ...chapters} = countsBy('chapter', rows);
  return {sermons, chapters};
}

/** Each reference that touches a chapter, with the ids of the sermons that cite it. */
export async function listChapterCitations(db, bookCode, chapter) {
  const rows = await db.all(
    `WITH wanted (book, first_chapter, last_chapter) AS (VALUES (?, ?, ?))
     SELECT book_code, chapter, verse_start, verse_end, chapter_end,
       json_group_array(sermon_id) AS ids
     FROM (${touchingWanted('book_code, chapter, verse_start, verse_end, chapter_end, sermon_id')})
     WHERE ${OF_LIVE_SERMON}
     GROUP BY chapter, verse_start, verse_end, chapter_end`,
    [bookCode, chapter, chapter],
  );
  return rows.map(({ids, ...reference}) => ({
    reference,
    sermonIds: JSON.parse(ids),
  }));
}
