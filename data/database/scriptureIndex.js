import {BOOKS} from '../../logic/scripture/index.js';
import {goneSermonsOf, isLiveSermon} from './liveSermons.js';
import {joinPieces, raw, sql} from './sql.js';

const OF_LIVE_SERMON = isLiveSermon('sermon_id');

/**
 * Selects `columns` of each reference `r` that touches the chapters of a row of
 * `wanted (book, first_chapter, last_chapter)`. References within one chapter
 * and across chapters are two ranges of the index.
 */
export const touchingWanted = (columns) =>
  joinPieces(
    [
      sql`r.chapter_end IS NULL AND r.chapter BETWEEN first_chapter AND last_chapter`,
      sql`r.chapter_end >= first_chapter AND r.chapter <= last_chapter`,
    ].map(
      (
        touches,
      ) => sql`SELECT ${raw(columns)} FROM wanted CROSS JOIN scripture_refs r
        WHERE r.book_code = book AND r.deleted_at IS NULL AND ${touches}`,
    ),
    ' UNION ALL ',
  );

const countsBy = (key, rows) =>
  Object.fromEntries(rows.map((row) => [row[key], row.sermons]));

/** The number of sermons that cite each book, by its code. */
export async function countSermonsByBook(db) {
  const rows = await db.all(
    sql`WITH gone AS MATERIALIZED (${goneSermonsOf('scripture_refs')})
     SELECT value AS book_code, (SELECT count(DISTINCT sermon_id) FROM scripture_refs
       WHERE book_code = value AND deleted_at IS NULL AND sermon_id NOT IN gone) AS sermons
     FROM json_each(${JSON.stringify(BOOKS.map(({code}) => code))})`,
  );
  return countsBy(
    'book_code',
    rows.filter(({sermons}) => sermons > 0),
  );
}

/** `{sermons, chapters}`: the sermons that cite a book, and each chapter of it. */
export async function countSermonsByChapter(db, bookCode) {
  const rows = await db.all(
    sql`WITH RECURSIVE
       cited AS MATERIALIZED (SELECT number, chapter, chapter_end
         FROM scripture_refs r
         CROSS JOIN sermons s ON s.id = sermon_id
         WHERE book_code = ${bookCode} AND r.deleted_at IS NULL AND s.deleted_at IS NULL),
       later (number, chapter, chapter_end) AS (
         SELECT number, chapter + 1, chapter_end FROM cited WHERE chapter < chapter_end UNION ALL
         SELECT number, chapter + 1, chapter_end FROM later WHERE chapter < chapter_end)
     SELECT 0 AS chapter, count(DISTINCT number) AS sermons FROM cited UNION ALL
     SELECT chapter, count(DISTINCT number)
     FROM (SELECT number, chapter FROM cited UNION ALL SELECT number, chapter FROM later)
     GROUP BY chapter`,
  );
  const {0: sermons, ...chapters} = countsBy('chapter', rows);
  return {sermons, chapters};
}

/** Each reference that touches a chapter, with the ids of the sermons that cite it. */
export async function listChapterCitations(db, bookCode, chapter) {
  const rows = await db.all(
    sql`WITH wanted (book, first_chapter, last_chapter) AS (VALUES (${bookCode}, ${chapter}, ${chapter}))
     SELECT book_code, chapter, verse_start, verse_end, chapter_end,
       json_group_array(sermon_id) AS ids
     FROM (${touchingWanted('book_code, chapter, verse_start, verse_end, chapter_end, sermon_id')})
     WHERE ${OF_LIVE_SERMON}
     GROUP BY chapter, verse_start, verse_end, chapter_end`,
  );
  return rows.map(({ids, ...reference}) => ({
    reference,
    sermonIds: JSON.parse(ids),
  }));
}
