import {bookByCode} from '../../logic/scripture/index.js';
import {referenceTo} from '../../logic/scripture/reference.js';
import {catchUp} from './search/catchUp.js';
import {sql} from './sql.js';

// These read the verse spans that search keeps, so a count and its list agree.
// A verse there is chapter * 1000 + verse.

// Enough that whatever was just saved counts, however long the backlog.
const STEP = {sermons: 200, bytes: 0};

/** Resolves to whether some sermons are still to be indexed. Full storage leaves them so. */
export const freshenSpans = (db) => catchUp(db, STEP).catch(() => true);

const linked = (mainOnly) =>
  mainOnly ? sql`is_linked AND is_heading` : sql`is_linked`;

/** `{all, main, isIndexing}`: by book code, the sermons that link a book, and those on it. */
export async function countSermonsByBook(db) {
  const isIndexing = await freshenSpans(db);
  const rows = await db.all(
    sql`SELECT book, count(DISTINCT number) AS "all",
       count(DISTINCT number) FILTER (WHERE is_heading) AS main
     FROM sermon_spans WHERE is_linked GROUP BY book`,
  );
  const byBook = (kind) =>
    Object.fromEntries(
      rows.filter((row) => row[kind]).map((row) => [row.book, row[kind]]),
    );
  return {all: byBook('all'), main: byBook('main'), isIndexing};
}

/** `{sermons, chapters}`: the sermons that link a book, and each chapter of it. */
export async function countSermonsByChapter(db, bookCode, mainOnly) {
  await freshenSpans(db);
  const rows = await db.all(
    sql`WITH RECURSIVE cited (number, chapter, last_chapter) AS (
       SELECT number, first_verse / 1000, last_verse / 1000 FROM sermon_spans
       WHERE book = ${bookCode} AND ${linked(mainOnly)}
       UNION ALL SELECT number, chapter + 1, last_chapter FROM cited WHERE chapter < last_chapter)
     SELECT 0 AS chapter, count(DISTINCT number) AS sermons FROM cited UNION ALL
     SELECT chapter, count(DISTINCT number) FROM cited GROUP BY chapter`,
  );
  const {0: sermons, ...chapters} = Object.fromEntries(
    rows.map((row) => [row.chapter, row.sermons]),
  );
  return {sermons, chapters};
}

/** `{sermons, references}`: the sermons that link a chapter, and each `{reference, sermons}` in it. */
export async function listChapterCitations(db, bookCode, chapter, mainOnly) {
  await freshenSpans(db);
  const touching = sql`FROM sermon_spans WHERE book = ${bookCode} AND ${linked(mainOnly)}
    AND first_verse < ${(chapter + 1) * 1000} AND last_verse > ${chapter * 1000}`;
  const rows = await db.all(
    sql`SELECT first_verse, last_verse, count(DISTINCT number) AS sermons,
       (SELECT count(DISTINCT number) ${touching}) AS total
     ${touching} GROUP BY first_verse, last_verse ORDER BY first_verse, last_verse DESC`,
  );
  return {
    sermons: rows[0]?.total ?? 0,
    references: rows.map(({first_verse, last_verse, sermons}) => ({
      reference: referenceTo(bookByCode(bookCode), first_verse, last_verse),
      sermons,
    })),
  };
}
