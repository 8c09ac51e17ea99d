import memoize from 'lodash.memoize';
import {addUpHonoraria} from '../../logic/statistics/figures.js';
import {nowText} from './engagements.js';
import {
  addUpEngagements,
  countSermonsByYear,
  rankSermons,
} from './statisticsCounts.js';

export const STATISTICS_TABLES = [
  'sermons',
  'engagements',
  'themes',
  'sermon_themes',
];

function clockOf(db) {
  const newYear = new Date(new Date(db.now()).getFullYear(), 0, 1);
  return {now: nowText(db), offset: -newYear.getTimezoneOffset()};
}

/** What does not depend on the chosen year. */
async function countByYear(db) {
  const clock = clockOf(db);
  const [sermons, engagements] = await Promise.all([
    countSermonsByYear(db, clock),
    addUpEngagements(db, clock),
  ]);
  return {sermons, engagements};
}

const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

async function workOut(db, byYear, year) {
  const ranked = await rankSermons(db, clockOf(db), year);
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
    const {offset, now} = clockOf(db);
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
