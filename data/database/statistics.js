import memoize from 'lodash.memoize';
import {addUpHonoraria} from '../../logic/statistics/figures.js';
import {
  addUpEngagements,
  countSermonsByYear,
  rankSermons,
} from './statisticsCounts.js';

/** What does not depend on the chosen year. */
async function countByYear(db) {
  const [sermons, engagements] = await Promise.all([
    countSermonsByYear(db),
    addUpEngagements(db),
  ]);
  return {sermons, engagements};
}

const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

async function workOut(db, byYear, year) {
  const ranked = await rankSermons(db, year);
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

/** A library's cached figures, dropped at any change. */
const cacheOf = memoize((db) => {
  const byYear = memoize(countByYear, () => 'all');
  const figures = memoize(
    async (reader, year) => workOut(reader, await byYear(reader), year),
    (_reader, year) => year,
  );
  const clear = () => [byYear, figures].forEach(({cache}) => cache.clear());
  db.onChange(clear);
  return {figures, clear};
});
// Weak, so that signing out lets go of the library and its figures.
cacheOf.cache = new WeakMap();

/** The figures for one year, or for all of them when `year` is null. */
export const readStatistics = (db, year = null) =>
  db.read(async (reader) => {
    const {figures, clear} = cacheOf(db);
    try {
      return await figures(reader, year);
    } catch (error) {
      clear();
      throw error;
    }
  });
