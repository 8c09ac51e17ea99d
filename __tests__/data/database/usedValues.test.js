import {listFilterChoices} from '../../../data/database/search/filterChoices.js';
import {listUsedValues} from '../../../data/database/sermons.js';
import {openTestLibrary} from '../../../jest/sqlite.js';

// A sermon's row lies among its manuscript's pages, so reading every row takes seconds.
test.each([
  ['series', (db) => listUsedValues(db, 'series')],
  ['locations', (db) => listUsedValues(db, 'default_location')],
  ['filters', listFilterChoices],
])('the %s in use are listed without reading every sermon', async (_, list) => {
  const db = await openTestLibrary();
  const plan = [];
  const explaining = {
    read: (work) => work(explaining),
    async all(sql) {
      plan.push(...(await db.all(`EXPLAIN QUERY PLAN ${sql}`)));
      return [];
    },
  };
  await list(explaining);
  const scans = plan.filter(({detail}) => detail.startsWith('SCAN sermons'));
  expect(scans).not.toEqual([]);
  expect(scans.filter(({detail}) => !detail.includes('COVERING'))).toEqual([]);
  await db.close();
});
