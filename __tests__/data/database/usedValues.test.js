import {listUsedValues} from '../../../data/database/sermons.js';
import {openTestLibrary} from '../../../jest/sqlite.js';

test.each(['series', 'default_location'])(
  'the Editor’s suggestions for %s come from an index alone',
  async (field) => {
    const db = await openTestLibrary();
    const plan = [];
    async function all(sql) {
      plan.push(...(await db.all(`EXPLAIN QUERY PLAN ${sql}`)));
      return [];
    }
    await listUsedValues({all}, field);
    expect(plan[0].detail).toMatch(/COVERING INDEX/);
    await db.close();
  },
);
