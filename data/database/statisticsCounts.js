import {
  mergeOccasions,
  MINOR_UNITS_SPLIT,
} from '../../logic/statistics/figures.js';
import {goneSermonsOf, idsExcept, LIVE_SERMON_IDS} from './liveSermons.js';
import {hasBegun, isUpcoming} from './preached.js';
import {raw, sql} from './sql.js';

// Each count walks an index in its own order, with no sort and few look-ups.

const MOST_RANKED = 10;

// The indexes by year hold this expression, and serve only a query that repeats it.
const yearAt = (time, offset) =>
  sql`CAST(CASE WHEN substr(${time}, 6, 5) IN ('12-31', '01-01')
  THEN datetime(${time}, ${offset} || ' minutes') ELSE ${time} END AS INTEGER)`;
const LOCAL_YEAR = yearAt(sql`starts_at`, sql`utc_offset_minutes`);

const offsetAtNewYear = (db) =>
  -new Date(new Date(db.now()).getFullYear(), 0, 1).getTimezoneOffset();

const preachings = (db) =>
  sql`FROM engagements
   WHERE deleted_at IS NULL AND ${hasBegun(db)} AND sermon_id IS NOT NULL`;

/** Each sermon that was never preached, with the year of its making. */
const unpreached = (db) =>
  sql`SELECT s.id, ${yearAt(sql`created_at`, offsetAtNewYear(db))} AS year
  FROM (${idsExcept(LIVE_SERMON_IDS, sql`SELECT sermon_id ${preachings(db)}`)}) unpreached
  CROSS JOIN sermons s INDEXED BY sermons_in_brief ON s.id = unpreached.id`;

/** `[{year, preached, unpreached}]`, the latest first. */
export const countSermonsByYear = (db) =>
  db.all(
    sql`SELECT year, sum(preached) AS preached, sum(unpreached) AS unpreached FROM (
       SELECT ${LOCAL_YEAR} AS year, count(DISTINCT sermon_id) AS preached, 0 AS unpreached
       ${preachings(db)} AND sermon_id NOT IN (${goneSermonsOf('engagements')})
       GROUP BY year
       UNION ALL SELECT year, 0, count(*) FROM (${unpreached(db)}) GROUP BY year)
     GROUP BY year ORDER BY year DESC`,
  );

/**
 * Engagements by year, currency and paid flag, the latest first. Money is
 * summed in two parts, so that no total can overflow or lose a digit.
 */
export const addUpEngagements = (db) =>
  db.all(
    sql`SELECT * FROM (
       SELECT ${LOCAL_YEAR} AS year, currency, paid, count(*) AS total,
         sum(${isUpcoming(db)}) AS upcoming,
         sum(honorarium_minor / ${raw(MINOR_UNITS_SPLIT)}) AS high,
         sum(honorarium_minor % ${raw(MINOR_UNITS_SPLIT)}) AS low
       FROM engagements WHERE deleted_at IS NULL
       GROUP BY year, currency, paid)
     ORDER BY year DESC, currency`,
  );

// What each ranking reads: `preachings (sermon_id, times)`, the `sermons` to count by
// occasion, the condition `ofYear` on engagements, and the theme `links`.
const allYears = (db) => ({
  tables: sql`preachings AS (SELECT sermon_id, count(*) AS times
    ${preachings(db)} GROUP BY sermon_id)`,
  sermons: sql`sermons`,
  ofYear: sql`TRUE`,
  links: sql`sermon_themes link
    WHERE sermon_id NOT IN (${goneSermonsOf('sermon_themes')})`,
});

const oneYear = (db, year) => ({
  tables: sql`preachings AS MATERIALIZED (SELECT sermon_id, count(*) AS times
      ${preachings(db)} AND ${LOCAL_YEAR} = ${year} GROUP BY sermon_id),
    counted AS MATERIALIZED (SELECT id, occasion, deleted_at
      FROM (SELECT sermon_id FROM preachings
        UNION ALL SELECT id FROM (${unpreached(db)}) WHERE year = ${year})
      CROSS JOIN sermons INDEXED BY sermons_in_brief ON id = sermon_id AND deleted_at IS NULL)`,
  sermons: sql`counted`,
  ofYear: sql`${LOCAL_YEAR} = ${year}`,
  links: sql`counted CROSS JOIN sermon_themes link WHERE sermon_id = counted.id`,
});

/** The top `themes`, the `mostPreached` sermons and the `occasions`, in one year or all. */
export async function rankSermons(db, year) {
  const {tables, sermons, ofYear, links} =
    year === null ? allYears(db) : oneYear(db, year);
  const rows = await db.all(
    sql`WITH ${tables}
     SELECT * FROM (
       SELECT 'theme' AS kind, id, name, total FROM
         (SELECT theme_id, count(*) AS total FROM ${links} AND link.deleted_at IS NULL
          GROUP BY theme_id)
       CROSS JOIN themes ON id = theme_id AND deleted_at IS NULL
       ORDER BY total DESC, name COLLATE NOCASE LIMIT ${MOST_RANKED})
     UNION ALL SELECT * FROM (
       SELECT 'sermon', id, title, times FROM preachings
       CROSS JOIN sermons ON id = sermon_id AND deleted_at IS NULL
       ORDER BY times DESC, title COLLATE NOCASE, id LIMIT ${MOST_RANKED})
     UNION ALL SELECT 'sermons', NULL, occasion, count(*) FROM ${sermons}
       WHERE deleted_at IS NULL GROUP BY occasion
     UNION ALL SELECT 'engagements', NULL, occasion, count(*) FROM engagements
       WHERE ${ofYear} AND deleted_at IS NULL GROUP BY occasion`,
  );
  const ofKind = (wanted) =>
    rows
      .filter(({kind}) => kind === wanted)
      .map(({id, name, total}) => ({id, name, total}));
  return {
    themes: ofKind('theme'),
    mostPreached: ofKind('sermon'),
    occasions: mergeOccasions(ofKind('sermons'), ofKind('engagements')),
  };
}
