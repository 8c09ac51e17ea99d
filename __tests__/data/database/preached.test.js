import {addEngagement} from '../../../data/database/engagements.js';
import {watchPassingDates} from '../../../data/database/preached.js';
import {openTestLibrary} from '../../../jest/sqlite.js';

afterEach(() => jest.useRealTimers());

test('tells once for each engagement whose time goes by', async () => {
  jest.useFakeTimers({now: Date.parse('2027-03-07T09:58:00Z')});
  const db = await openTestLibrary();
  const onPassed = jest.fn();
  const stop = watchPassingDates(db);
  await addEngagement(db, {
    church: 'Hill Chapel',
    starts_at: '2027-03-07T10:00:00.000Z',
  });
  await addEngagement(db, {
    church: 'Hill Chapel',
    starts_at: '2027-03-07T10:05:00.000Z',
  });

  db.onChange(onPassed);
  for (const [minutes, calls] of [
    [1, 0],
    [2, 1],
    [2, 1],
    [10, 2],
  ]) {
    await jest.advanceTimersByTimeAsync(minutes * 60_000);
    expect(onPassed).toHaveBeenCalledTimes(calls);
  }
  stop();
});
