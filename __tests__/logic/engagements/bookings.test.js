import {
  begunBy,
  clockWhenLogged,
  nearestFirst,
  usualClock,
} from '../../../logic/engagements/bookings.js';
import {laterDayProblem} from '../../../logic/engagements/engagementForm.js';
import {startFromClock} from '../../../logic/engagements/localTime.js';

function start(text, offset) {
  const [date, time] = text.split(' ');
  return startFromClock({date, time, offset});
}
const at = (text) => Date.parse(start(text).starts_at);
const shown = ({date, time}) => `${date} ${time}`;

describe('a new booking', () => {
  const tuesday = at('2026-06-16 14:23');
  const usual = (visits, now = tuesday, date) =>
    shown(
      usualClock(
        visits.map((text) => start(text)),
        now,
        date,
      ),
    );
  const midweek = ['2026-06-07 11:00', '2026-06-03 19:30', '2026-05-06 19:30'];

  test('starts next Sunday morning, which is today until it has come', () => {
    expect(usual([])).toBe('2026-06-21 10:00');
    expect(usual([], at('2026-06-21 08:00'))).toBe('2026-06-21 10:00');
    expect(usual([], at('2026-06-21 13:00'))).toBe('2026-06-28 10:00');
  });

  test('takes the church’s usual day and time, or its time on a chosen day', () => {
    expect(usual(midweek)).toBe('2026-06-17 19:30');
    expect(usual(midweek, tuesday, '2026-07-05')).toBe('2026-07-05 11:00');
  });

  test('takes no time from a logged minute or from a day that had none', () => {
    expect(usual(['2026-06-14 11:47', '2026-06-07', '2026-05-03 10:30'])).toBe(
      '2026-06-21 10:30',
    );
    expect(usual(['2026-06-14', '2026-06-07'])).toBe('2026-06-21 10:00');
    expect(usual(['2026-06-14 09:50', '2026-06-07 09:50'])).toBe(
      '2026-06-21 09:50',
    );
  });
});

describe('logging a preaching', () => {
  test('offers what began before midnight and what is later today, the nearest first', () => {
    const [evening, watchNight, yesterday, tomorrow] = [
      '2027-01-01 19:00',
      '2026-12-31 23:00',
      '2026-12-31 10:00',
      '2027-01-02 10:00',
    ].map((text) => start(text));
    expect(
      nearestFirst(
        [evening, watchNight, yesterday, tomorrow],
        at('2027-01-01 00:20'),
      ),
    ).toEqual([watchNight, evening]);
  });

  test('keeps a booked hour that has come, and brings forward one that has not', () => {
    const booking = start('2026-06-21 11:00');
    const logged = (now) => shown(clockWhenLogged(booking, at(now)));
    expect(logged('2026-06-21 11:40')).toBe('2026-06-21 11:00');
    expect(logged('2026-06-21 10:50')).toBe('2026-06-21 10:50');
  });

  test('has always begun, also with no time, and cannot be on a later day', () => {
    const now = at('2026-06-21 09:40');
    expect(begunBy(now, start('2026-06-21'))).toEqual({
      ...start('2026-06-21 09:40'),
      is_time_unknown: true,
    });
    expect(laterDayProblem({date: '2026-06-21'}, now)).toBeNull();
    expect(laterDayProblem({date: '2026-06-22'}, now)).toMatch(/later day/);
  });
});
