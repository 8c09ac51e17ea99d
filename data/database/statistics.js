import memoize from 'lodash.memoize';
import {
  addUpHonoraria,
  mergeOccasions,
  MINOR_UNITS_SPLIT,
} from '../../logic/statistics/figures.js';
import {nowText} from './engagements.js';

export const STATISTICS_TABLES = [
  'sermons',
  'engagements',
  'themes',
  'sermon_themes',
];

const MOST_RANKED = 10;

// The year where it took place. Only the days around New Year need the sum.
const LOCAL_YEAR = `CAST(CASE WHEN substr(e.starts_at, 6, 5) IN ('12-31', '01-01')
  THEN datetime(e.starts_at, e.utc_offset_minutes || ' minutes')
  ELSE e.starts_at END AS INTEGER)`;
const CREATED_YEAR = `CAST(CASE WHEN substr(s.created_at, 6, 5) IN ('12-31', '01-01')
  THEN datetime(s.created_at, ? || ' minutes') ELSE s.created_at END AS INTEGER)`;

// One row for each time that a sermon was preached, or else one for its making.
// Its values are the device's offset at New Year, then the time now.
const SERMON_YEARS = `sermon_years AS (
  SELECT s.id, s.title, s.occasion, coalesce(${LOCAL_YEAR}, ${CREATED_YEAR}) AS year,
    e.starts_at IS NOT NULL AS times
  FROM sermons s INDEXED BY sermons_in_brief
  LEFT JOIN engagements e
    ON e.sermon_id = s.id AND e.deleted_at IS NULL AND e.starts_at <= ?
  WHERE s.deleted_at IS NULL)`;

function sermonYearsValues(db) {
  const newYear = new Date(new Date(db.now()).getFullYear(), 0, 1);
  return [-newYear.getTimezoneOffset(), nowText(db)];
}

/** What does not depend on the chosen year, each by year, the latest first. */
async function countByYear(db) {
  const sermons = await db.all(
    `WITH ${SERMON_YEARS}
     SELECT year, COUNT(DISTINCT id) - SUM(times = 0) AS preached,
       SUM(times = 0) AS unpreached
     FROM sermon_years GROUP BY year ORDER BY year DESC`,
    sermonYearsValues(db),
  );
  // Summed in two parts, so that no total can overflow or lose a digit.
  const engagements = await db.all(
    `SELECT ${LOCAL_YEAR} AS year, currency, paid, COUNT(*) AS total,
       SUM(starts_at > ?) AS upcoming,
       SUM(honorarium_minor / ${MINOR_UNITS_SPLIT}) AS high,
       SUM(honorarium_minor % ${MINOR_UNITS_SPLIT}) AS low
     FROM engagements e NOT INDEXED WHERE deleted_at IS NULL
     GROUP BY year, currency, paid ORDER BY year DESC, currency`,
    [nowText(db)],
  );
  return {sermons, engagements};
}

// One statement, so that the sermons of the year are worked out once.
async function rankWithin(db, year) {
  const rows = await db.all(
    `WITH ${SERMON_YEARS}, counted AS MATERIALIZED (
       SELECT id, title, occasion, SUM(times) AS times FROM sermon_years
       WHERE ? IS NULL OR year = ? GROUP BY id)
     SELECT * FROM (
       SELECT 'theme' AS kind, t.id, t.name, COUNT(*) AS total
       FROM themes t
       JOIN sermon_themes link ON link.theme_id = t.id AND link.deleted_at IS NULL
       WHERE t.deleted_at IS NULL AND +link.sermon_id IN (SELECT id FROM counted)
       GROUP BY t.id ORDER BY total DESC, t.name COLLATE NOCASE LIMIT ${MOST_RANKED})
     UNION ALL SELECT * FROM (
       SELECT 'sermon', id, title, times FROM counted WHERE times > 0
       ORDER BY times DESC, title COLLATE NOCASE, id LIMIT ${MOST_RANKED})
     UNION ALL SELECT 'sermons', NULL, occasion, COUNT(*) FROM counted GROUP BY occasion
     UNION ALL SELECT 'engagements', NULL, occasion, COUNT(*)
       FROM engagements e NOT INDEXED
       WHERE deleted_at IS NULL AND (? IS NULL OR ${LOCAL_YEAR} = ?)
       GROUP BY occasion`,
    [...sermonYearsValues(db), year, year, year, year],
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

const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

async function workOut(db, byYear, year) {
  const ranked = await rankWithin(db, year);
  const engagements = byYear.engagements.filter(
    (row) => year === null || row.year === year,
  );
  const years = [...byYear.sermons, ...byYear.engagements].map(
    (row) => row.year,
  );
  return {
    year,
    years: [...new Set(years)].sort((one, other) => other - one),
    sermonsByYear: byYear.sermons,
    sermonCount: sumOf(ranked.occasions, 'sermons'),
    engagementCount: sumOf(engagements, 'total'),
    upcomingCount: sumOf(engagements, 'upcoming'),
    honoraria: addUpHonoraria(engagements),
    ...ranked,
  };
}

/** A library's cached figures, dropped by any commit that could change them. */
const cacheOf = memoize((db) => {
  const byYear = memoize(countByYear, () => 'all');
  const figures = memoize(
    async (reader, year) => workOut(reader, await byYear(reader), year),
    (_reader, year) => year,
  );
  const cache = {
    figures,
    clear() {
      byYear.cache.clear();
      figures.cache.clear();
    },
  };
  db.onChange((tables) => {
    if (STATISTICS_TABLES.some((table) => tables.has(table))) {
      cache.clear();
    }
  });
  return cache;
});
// Weak, so that signing out lets go of the library and its figures.
cacheOf.cache = new WeakMap();

/** The figures for one year, or for all of them when `year` is null. */
export const readStatistics = (db, year = null) =>
  db.read(async (reader) => {
    const cache = cacheOf(db);
    // Time changes the figures only when an engagement's start goes by.
    const [offset, now] = sermonYearsValues(db);
    const {start} = await reader.get(
      `SELECT MAX(starts_at) AS start FROM engagements
       WHERE deleted_at IS NULL AND starts_at <= ?`,
      [now],
    );
    const clock = `${offset} ${start}`;
    if (clock !== cache.clock) {
      cache.clear();
      cache.clock = clock;
    }
    try {
      return await cache.figures(reader, year);
    } catch (error) {
      cache.clear();
      throw error;
    }
  });
