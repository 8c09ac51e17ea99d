import {
  listEngagements,
  listOccasions,
} from '../../../data/database/engagements.js';
import {
  eachExportPage,
  measureLongColumns,
} from '../../../data/database/export.js';
import {readKnown} from '../../../data/database/imports/known.js';
import {openLibrary} from '../../../data/database/openLibrary.js';
import {readProfile} from '../../../data/database/profile.js';
import {indexPending} from '../../../data/database/search/catchUp.js';
import {listFilterChoices} from '../../../data/database/search/filterChoices.js';
import {listMatchingIds} from '../../../data/database/search/findSermons.js';
import {listUsedValues} from '../../../data/database/sermons.js';
import {readStatistics} from '../../../data/database/statistics.js';
import {findRelatedSermons} from '../../../data/database/studyHelp.js';
import {putEngagement, putSermon} from '../../../jest/ministry.js';
import {openNodeConnection} from '../../../jest/sqlite.js';
import {parseReferences} from '../../../logic/scripture/index.js';

// Every INDEXED BY in data/database is there because a test here fails without it.

/** The steps that SQLite plans for all that `read(db)` asks of it. */
async function planOf(read) {
  const {execute, close} = openNodeConnection();
  const steps = [];
  let isReading = false;
  const connection = {
    close,
    async execute(text, values) {
      if (isReading) {
        const {rows} = await execute(`EXPLAIN QUERY PLAN ${text}`, values);
        steps.push(...rows.map(({detail}) => detail));
      }
      return execute(text, values);
    },
  };
  const db = await openLibrary({connection, ownerId: 'owner'});
  const sermon_id = await putSermon(db, {title: 'Rest', series: 'Advent'});
  await putEngagement(db, '2020-06-21', {sermon_id});
  await indexPending(db);
  isReading = true;
  await read(db);
  await db.close();
  return steps;
}

// A sermon's row lies among its manuscript's pages, so reading every row takes seconds.
test.each([
  ['every match, for Select all', (db) => listMatchingIds(db, {})],
  ['the series in use', (db) => listUsedValues(db, 'series')],
  ['the locations in use', (db) => listUsedValues(db, 'default_location')],
  ['the occasions in use', listOccasions],
  ['the choices of filter', listFilterChoices],
  ['the published sermons', readProfile],
  ['engagements', listEngagements],
  ["a log's view of the library", readKnown],
  ['exported engagements', (db) => eachExportPage(db, 'engagements', () => {})],
  ['the widths of an export', measureLongColumns],
  ['statistics', readStatistics],
  ["a year's statistics", (db) => readStatistics(db, 2020)],
  [
    'related sermons',
    (db) =>
      findRelatedSermons(db, {
        references: parseReferences('John 3'),
        themes: [],
        limit: 4,
      }),
  ],
])("%s: no sermon's row is read", async (name, read) => {
  const steps = (await planOf(read)).filter((step) =>
    /^(SCAN|SEARCH) (sermons|s)\b/.test(step),
  );
  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => !/COVERING|\(series>/.test(step))).toEqual([]);
});
