import {
  mergeOccasions,
  MINOR_UNITS_SPLIT,
} from '../../logic/statistics/figures.js';
import {goneSermonsOf, idsExcept, LIVE_SERMON_IDS} from './liveSermons.js';
import {LOCAL_YEAR, yearAt} from './migrations/002/counting.js';

// Each count walks an index in its own order, with no sort and few look-ups.
// `clock` is `{now, offset}`: an ISO time, and the device's UTC offset at New Year.

const MOST_RANKED = 10;

const pastEngagementsBy = (index) =>
  `FROM engagements INDEXED BY engagements_by_${index}
   WHERE deleted_at IS NULL AND starts_at <= ? AND sermon_id IS NOT NULL`;

// Each sermon that was never preached, with the year of its making. Binds offset, now.
const UNPREACHED = `SELECT s.id, ${yearAt('created_at', '?')} AS year
  FROM (${idsExcept(LIVE_SERMON_IDS, `SELECT sermon_id ${pastEngagementsBy('sermon')}`)}) unpreached
  CROSS JOIN sermons s INDEXED BY sermons_in_brief ON s.id = unpreached.id`;

/** `[{year, preached, unpreached}]`, the latest first. */
export const countSermonsByYear = (db, {now, offset}) =>
  db.all(
    `SELECT year, sum(preached) AS preached, sum(unpreached) AS unpreached FROM (
       SELECT ${LOCAL_YEAR} AS year, count(DISTINCT sermon_id) AS preached, 0 AS unpreached
       ${pastEngagementsBy('year')} AND sermon_id NOT IN (${goneSermonsOf('engagements')})
       GROUP BY year
       UNION ALL SELECT year, 0, count(*) FROM (${UNPREACHED}) GROUP BY year)
     GROUP BY year ORDER BY year DESC`,
    [now, offset, now],
  );

/**
 * Engagements by year, currency and paid flag, the latest first. Money is
 * summed in two parts, so that no total can overflow or lose a digit.
 */
export const addUpEngagements = (db, {now}) =>
  db.all(
    `SELECT * FROM (
       SELECT ${LOCAL_YEAR} AS year, currency, paid, count(*) AS total,
         sum(starts_at > ?) AS upcoming,
         sum(honorarium_minor / ${MINOR_UNITS_SPLIT}) AS high,
         sum(honorarium_minor % ${MINOR_UNITS_SPLIT}) AS low
       FROM engagements INDEXED BY engagements_to_add_up WHERE deleted_at IS NULL
       GROUP BY year, currency, paid)
     ORDER BY year DESC, currency`,
    [now],
  );

// What each ranking reads: `preachings (sermon_id, times)`, the `sermons` and
// `engagements` to count by occasion, and the theme `links`.
const allYears = ({now}) => ({
  tables: `preachings AS (SELECT sermon_id, count(*) AS times
    ${pastEngagementsBy('sermon')} GROUP BY sermon_id)`,
  values: [now],
  sermons: 'sermons INDEXED BY sermons_by_occasion',
  engagements: 'engagements INDEXED BY engagements_by_occasion WHERE TRUE',
  links: `sermon_themes link INDEXED BY sermon_themes_by_theme
    WHERE sermon_id NOT IN (${goneSermonsOf('sermon_themes')})`,
});

const oneYear = ({now, offset}, year) => ({
  tables: `preachings AS MATERIALIZED (SELECT sermon_id, count(*) AS times
      ${pastEngagementsBy('year')} AND ${LOCAL_YEAR} = ? GROUP BY sermon_id),
    counted AS MATERIALIZED (SELECT id, occasion, deleted_at
      FROM (SELECT sermon_id FROM preachings
        UNION ALL SELECT id FROM (${UNPREACHED}) WHERE year = ?)
      CROSS JOIN sermons INDEXED BY sermons_in_brief ON id = sermon_id AND deleted_at IS NULL)`,
  values: [now, year, offset, now, year, year],
  sermons: 'counted',
  engagements: `engagements INDEXED BY engagements_by_year WHERE ${LOCAL_YEAR} = ?`,
  links: 'counted CROSS JOIN sermon_themes link WHERE sermon_id = counted.id',
});

/** The top `themes`, the `mostPreached` sermons and the `occasions`, in one year or all. */
export async function rankSermons(db, clock, year) {
  const {tables, values, sermons, engagements, links} =
    year === null ? allYears(clock) : oneYear(clock, year);
  const rows = await db.all(
    `WITH ${tables}
     SELECT * FROM (
       SELECT 'theme' AS kind, id, name, total FROM
         (SELECT theme_id, count(*) AS total FROM ${links} AND link.deleted_at IS NULL
          GROUP BY theme_id)
       CROSS JOIN themes ON id = theme_id AND deleted_at IS NULL
       ORDER BY total DESC, name COLLATE NOCASE LIMIT ${MOST_RANKED})
     UNION ALL SELECT * FROM (
       SELECT 'sermon', id, title, times FROM preachings
       CROSS JOIN sermons INDEXED BY sermons_in_brief ON id = sermon_id AND deleted_at IS NULL
       ORDER BY times DESC, title COLLATE NOCASE, id LIMIT ${MOST_RANKED})
     UNION ALL SELECT 'sermons', NULL, occasion, count(*) FROM ${sermons}
       WHERE deleted_at IS NULL GROUP BY occasion
     UNION ALL SELECT 'engagements', NULL, occasion, count(*) FROM ${engagements}
       AND deleted_at IS NULL GROUP BY occasion`,
    values,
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
