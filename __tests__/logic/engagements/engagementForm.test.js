import {execFileSync} from 'node:child_process';
import {
  matchingChurches,
  suggestChurches,
} from '../../../logic/engagements/churches.js';
import {
  changedFields,
  dateProblem,
  newEngagement,
  toEngagement,
  toFormValues,
} from '../../../logic/engagements/engagementForm.js';
import {groupByMonth} from '../../../logic/engagements/groupByMonth.js';
import {
  formatEngagementStart,
  formatUtcOffset,
} from '../../../logic/engagements/localTime.js';
import {occasionChoices} from '../../../logic/engagements/occasions.js';

const chicagoWatchNight = {
  ...newEngagement(0),
  starts_at: '2026-01-01T05:00:30.000Z',
  utc_offset_minutes: -360,
  church: 'Grace Chapel',
  honorarium_minor: 10000,
  currency: 'USD',
};

function edit(typed, engagement = chicagoWatchNight) {
  const options = {decimalSeparator: '.', currency: 'GBP'};
  const opened = toFormValues(engagement, options);
  return changedFields(
    toEngagement(opened, '.'),
    toEngagement({...opened, ...typed}, '.'),
  );
}

test('an engagement shows the clock where it took place', () => {
  expect(formatEngagementStart(chicagoWatchNight, true)).toBe(
    'Wed 31 Dec 2025, 23:00',
  );
  expect(
    formatEngagementStart({...chicagoWatchNight, utc_offset_minutes: 15}),
  ).toBe('Thu 1 Jan 2026, 5:15 AM');
  expect([-210, 0, 345].map(formatUtcOffset)).toEqual([
    'UTC-03:30',
    'UTC+00:00',
    'UTC+05:45',
  ]);
});

test('an engagement takes the device’s offset on its own date, also when it is moved', () => {
  const script = `import * as form from './logic/engagements/engagementForm.js';
    const at = (date, saved = form.newEngagement(0)) =>
      form.toEngagement({...form.toFormValues(saved, {}), date, time: '10:30'});
    const winter = at('2026-01-04');
    console.log(JSON.stringify([winter, at('2026-07-05', winter)]));`;
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '-e', script],
    {env: {...process.env, TZ: 'America/Chicago'}},
  );
  expect(JSON.parse(output)).toMatchObject([
    {starts_at: '2026-01-04T16:30:00.000Z', utc_offset_minutes: -360},
    {starts_at: '2026-07-05T15:30:00.000Z', utc_offset_minutes: -300},
  ]);
});

test('an edit holds only what changed, and keeps the engagement’s offset', () => {
  expect(edit({})).toEqual({});
  expect(edit({church: ' Grace Chapel ', amount: '100'})).toEqual({});
  expect(edit({paid: true})).toEqual({paid: true});
  expect(edit({time: '22:00'})).toEqual({
    starts_at: '2026-01-01T04:00:00.000Z',
    utc_offset_minutes: -360,
    is_time_unknown: false,
  });
  expect(edit({time: ''})).toEqual({
    starts_at: '2025-12-31T18:00:00.000Z',
    utc_offset_minutes: -360,
    is_time_unknown: true,
  });
});

test('an amount and its currency are saved together', () => {
  expect(edit({currency: 'JPY'})).toEqual({
    honorarium_minor: 100,
    currency: 'JPY',
  });
  expect(edit({amount: '0'})).toEqual({honorarium_minor: 0, currency: 'USD'});
  expect(edit({amount: ''})).toEqual({honorarium_minor: null, currency: null});
});

test('a date is required and must be a real one', () => {
  expect(dateProblem('2024-02-29')).toBeNull();
  expect(dateProblem('')).toBe('Date is required');
  for (const date of ['2025-02-29', '0026-01-01', '20260-01-01']) {
    expect(dateProblem(date)).toMatch(/four-digit year/);
  }
});

test('months follow the local clock, even where UTC orders them otherwise', () => {
  const at = (starts_at, is_past) => ({
    starts_at,
    utc_offset_minutes: 0,
    is_past,
  });
  const months = groupByMonth([
    at('2026-03-01T10:00:00.000Z', false),
    at('2026-01-25T10:00:00.000Z', false),
    {...chicagoWatchNight, is_past: true},
    at('2026-01-01T02:00:00.000Z', true),
    at('2025-12-07T10:00:00.000Z', true),
  ]);
  expect(
    months.map(({period, title, data}) => [period, title, data.length]),
  ).toEqual([
    ['upcoming', 'January 2026', 1],
    [null, 'March 2026', 1],
    ['past', 'January 2026', 1],
    [null, 'December 2025', 2],
  ]);
});

describe('known churches', () => {
  const oldMary = {church: 'Old St Mary’s', location: 'Hull'};
  const leeds = {church: 'St. Mary’s', location: 'Leeds'};
  const york = {church: 'St Mary’s', location: 'York'};
  const eglise = {church: 'Église Saint-Paul', location: 'Lyon'};
  const churches = [oldMary, leeds, york, eglise];
  const typed = (church, location = '') => ({church, location});

  test('are suggested regardless of case, accents and punctuation', () => {
    const suggest = (...words) => suggestChurches(churches, typed(...words));
    expect(suggest('st marys')).toEqual([leeds, york, oldMary]);
    expect(suggest('eglise s')).toEqual([eglise]);
    expect(suggest('york')).toEqual([york]);
    expect(suggest('ST MARYS', 'york')).toEqual([york]);
    expect(suggest('St Mary’s', 'York')).toEqual([]);
  });

  test('are told apart by town, once there is one', () => {
    const match = (...words) => matchingChurches(churches, typed(...words));
    expect(match('st marys', 'LEEDS')).toEqual([leeds]);
    expect(match('st marys', 'Bath')).toEqual([]);
    expect(match('st marys')).toEqual([leeds, york]);
  });
});

test('occasions are the usual ones, then the user’s own, each once', () => {
  const choices = occasionChoices(['Retreat', 'easter', 'Camp', 'advent']);
  expect(choices.slice(-2)).toEqual(['Camp', 'Retreat']);
  expect(choices.filter((name) => /^(easter|advent)$/i.test(name))).toEqual([
    'Advent',
    'Easter',
  ]);
  expect(choices).toEqual(
    expect.arrayContaining(['Sunday morning', 'Funeral', 'Wedding', 'Baptism']),
  );
});
