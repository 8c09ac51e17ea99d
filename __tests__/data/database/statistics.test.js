import {deleteRows, saveRows} from '../../../data/database/edits.js';
import {deleteEngagement} from '../../../data/database/engagements.js';
import {sql} from '../../../data/database/sql.js';
import {watchPassingDates} from '../../../data/database/preached.js';
import {readStatistics} from '../../../data/database/statistics.js';
import {putEngagement, putSermon} from '../../../jest/ministry.js';
import {openTestLibrary} from '../../../jest/sqlite.js';

let db;
let now;
beforeEach(async () => {
  now = '2026-06-15T10:00Z';
  db = await openTestLibrary({now: () => Date.parse(now)});
});
afterEach(() => db.close());

const pay = (when, honorarium_minor, currency, fields) =>
  putEngagement(db, when, {honorarium_minor, currency, ...fields});
const namesAndTotals = (rows) => rows.map(({name, total}) => [name, total]);

test('a sermon counts once in each year that it was preached, or else apart', async () => {
  const created_at = '2020-05-01T10:00:00.000Z';
  const sermon_id = await putSermon(db, {title: 'Often', created_at});
  const booked = await putSermon(db, {title: 'Booked', created_at});
  await putSermon(db, {title: 'Archived', status: 'archived'});
  for (const day of ['2024-03-03', '2024-04-07', '2026-01-04']) {
    await putEngagement(db, day, {sermon_id});
  }
  await putEngagement(db, '2027-02-07', {sermon_id: booked});
  expect(await readStatistics(db)).toMatchObject({
    years: [2027, 2026, 2024, 2020],
    sermonsByYear: [
      {year: 2026, preached: 1, unpreached: 1},
      {year: 2024, preached: 1, unpreached: 0},
      {year: 2020, preached: 0, unpreached: 1},
    ],
    sermonCount: 3,
    engagementCount: 4,
    upcomingCount: 1,
    mostPreached: [{name: 'Often', total: 3}],
  });
  expect(await readStatistics(db, 2024)).toMatchObject({
    sermonCount: 1,
    engagementCount: 2,
    upcomingCount: 0,
    mostPreached: [{name: 'Often', total: 2}],
  });
});

test('an engagement counts in the year where it took place', async () => {
  const sermon_id = await putSermon(db, {title: 'Watch Night'});
  const chicago = {sermon_id, utc_offset_minutes: -360, paid: true};
  await pay('2026-01-01T05:00Z', 100, 'USD', chicago);
  await pay('2023-12-31T21:00Z', 200, 'NZD', {utc_offset_minutes: 780});
  const figures = await readStatistics(db);
  expect(figures.sermonsByYear).toMatchObject([{year: 2025, preached: 1}]);
  expect(figures.honoraria).toEqual([
    {year: 2025, totals: [{currency: 'USD', total: '100', unpaid: '0'}]},
    {year: 2024, totals: [{currency: 'NZD', total: '200', unpaid: '200'}]},
  ]);
});

test('honoraria add up exactly by currency, with the unpaid part', async () => {
  await pay('2026-01-04', 10010, 'USD', {paid: true});
  await pay('2026-02-01', 2020, 'USD');
  await pay('2026-02-08', 0, 'GBP');
  await pay('2026-02-15', null, 'EUR');
  await deleteEngagement(db, await pay('2026-03-01', 999, 'USD'));
  for (const day of ['01', '08', '15']) {
    await pay(`2026-03-${day}`, Number.MAX_SAFE_INTEGER, 'JPY', {paid: true});
  }
  expect((await readStatistics(db, 2026)).honoraria[0].totals).toEqual([
    {currency: 'GBP', total: '0', unpaid: '0'},
    {currency: 'JPY', total: '27021597764222973', unpaid: '0'},
    {currency: 'USD', total: '12030', unpaid: '2020'},
  ]);
});

test('themes are the top ten of the year’s live sermons', async () => {
  await putSermon(db, {title: 'Many', themes: [...'abcdefghijkl', 'Grace']});
  await putSermon(db, {title: 'One', themes: ['grace']});
  const created_at = '2020-05-01T10:00:00.000Z';
  await putSermon(db, {title: 'Old', themes: ['Grace'], created_at});
  const gone = await putSermon(db, {title: 'Gone', themes: ['Grace']});
  await db.write((tx) => deleteRows(tx, 'sermons', [gone]));
  expect(namesAndTotals((await readStatistics(db)).themes)).toEqual([
    ['Grace', 3],
    ...[...'abcdefghi'].map((name) => [name, 1]),
  ]);
  expect(namesAndTotals((await readStatistics(db, 2020)).themes)).toEqual([
    ['Grace', 1],
  ]);
});

test('occasions count sermons and engagements, whatever their case', async () => {
  for (const occasion of ['Easter', 'Easter', 'easter', '', null]) {
    await putSermon(db, {title: 'A sermon', occasion});
  }
  await putEngagement(db, '2026-04-05', {occasion: 'EASTER'});
  await putEngagement(db, '2025-04-06', {occasion: 'Funeral'});
  expect((await readStatistics(db, 2026)).occasions).toEqual([
    {name: 'Easter', sermons: 3, engagements: 1},
    {name: null, sermons: 2, engagements: 0},
  ]);
});

test('a deleted sermon, or one that has not arrived, counts nowhere', async () => {
  const ids = [];
  for (const title of ['Kept', 'Deleted', 'On its way']) {
    const sermon_id = await putSermon(db, {
      title,
      themes: ['Hope'],
      occasion: 'Lent',
    });
    await putEngagement(db, '2025-03-09', {sermon_id});
    ids.push(sermon_id);
  }
  await putEngagement(db, '2025-03-16');
  await db.write(async (tx) => {
    await deleteRows(tx, 'sermons', [ids[1]]);
    await tx.run(sql`DELETE FROM sermons WHERE id = ${ids[2]}`);
  });
  for (const year of [null, 2025]) {
    expect(await readStatistics(db, year)).toMatchObject({
      sermonsByYear: [{year: 2025, preached: 1, unpreached: 0}],
      sermonCount: 1,
      engagementCount: 4,
      themes: [{name: 'Hope', total: 1}],
      mostPreached: [{name: 'Kept', total: 1}],
    });
  }
});

describe('cached figures', () => {
  let sermon_id;
  let figures;
  beforeEach(async () => {
    sermon_id = await putSermon(db, {title: 'Rest', themes: ['Peace']});
    await putEngagement(db, '2026-06-21', {sermon_id});
    figures = await readStatistics(db);
  });

  test('are reused while nothing has changed', async () => {
    now = '2026-06-21T09:59Z';
    await readStatistics(db, 2026);
    expect(await readStatistics(db)).toBe(figures);
  });

  test('follow a date passing, and a clock that is set back', async () => {
    jest.useFakeTimers();
    const stop = watchPassingDates(db);
    async function mostPreachedAt(time) {
      now = time;
      await jest.advanceTimersByTimeAsync(5000);
      return (await readStatistics(db)).mostPreached;
    }
    expect(await mostPreachedAt('2026-06-21T10:00Z')).toHaveLength(1);
    expect(await mostPreachedAt('2026-06-20T10:00Z')).toHaveLength(0);
    stop();
    jest.useRealTimers();
  });

  test('follow an edit, even when asked for as it commits', async () => {
    const reread = new Promise((resolve) =>
      db.onChange(() => resolve(readStatistics(db))),
    );
    const [{id}] = figures.themes;
    await db.write((tx) => saveRows(tx, 'themes', [{id, name: 'PEACE'}]));
    expect((await reread).themes).toMatchObject([{name: 'PEACE'}]);
  });

  test('are never shared between two libraries', async () => {
    const other = await openTestLibrary({ownerId: 'other', now: db.now});
    expect((await readStatistics(other)).sermonCount).toBe(0);
    await other.close();
  });
});
