// A clock is `{date, time, offset}`, as startFromClock takes it.
import moment from 'moment';
import {clockOf, dayOf, isDate, startAt, startFromClock} from './localTime.js';

const SUNDAY = 0;
const MORNING = '10:00';
const NEAR_MS = 12 * 3_600_000;

const instantOf = (clock) => Date.parse(startFromClock(clock).starts_at);
const weekdayOf = ({date}) => new Date(date).getUTCDay();
const countOf = (value, values) => values.filter((one) => one === value).length;

/** The earliest of those that come most often. */
const commonest = (values) =>
  values.reduce(
    (best, value) =>
      countOf(value, values) > countOf(best, values) ? value : best,
    undefined,
  );

// One that was logged as it ended has an odd minute, which is no service's time.
function usualTime(clocks) {
  const times = clocks.map(({time}) => time).filter(Boolean);
  return commonest(
    times.filter(
      (time) => /:(00|15|30|45)$/.test(time) || countOf(time, times) > 1,
    ),
  );
}

/**
 * The clock for a new booking at a church with these `starts`, latest first: its next
 * usual day and time, or next Sunday morning. With a `date`, its usual time on such a day.
 */
export function usualClock(starts, now, date) {
  const clocks = starts.map(clockOf);
  const weekday = isDate(date)
    ? weekdayOf({date})
    : (commonest(clocks.map(weekdayOf)) ?? SUNDAY);
  const time =
    usualTime(clocks.filter((clock) => weekdayOf(clock) === weekday)) ??
    usualTime(clocks) ??
    MORNING;
  const offset = clocks[0]?.offset ?? null;
  const inWeeks = (weeks) => ({
    date: dayOf(moment(now).day(weekday + 7 * weeks)),
    time,
    offset,
  });
  return isDate(date)
    ? {date, time, offset}
    : [0, 1, 2].map(inWeeks).find((clock) => instantOf(clock) > now);
}

/**
 * A booking's clock as it is stored or, if that is nearer to now, on this device: one
 * made at home for 19:00 abroad may have been stored in the home time zone.
 */
function nearestReading(booking, now) {
  const stored = clockOf(booking);
  return [stored, {...stored, offset: null}]
    .map((clock) => ({clock, distance: Math.abs(instantOf(clock) - now)}))
    .reduce((best, other) => (other.distance < best.distance ? other : best));
}

/** The engagements of today or within 12 hours of now. */
export const nearestFirst = (engagements, now) =>
  engagements
    .map((engagement) => ({engagement, ...nearestReading(engagement, now)}))
    .filter(
      ({clock, distance}) => distance <= NEAR_MS || clock.date === dayOf(now),
    )
    .sort((one, other) => one.distance - other.distance)
    .map(({engagement}) => engagement);

/** A booking's clock once it is logged as preached: its own if that has come, or else now. */
export function clockWhenLogged(booking, now) {
  const {clock} = nearestReading(booking, now);
  return instantOf(clock) <= now ? clock : clockOf(startAt(now));
}

/** The engagement, brought forward to now if it has not begun. */
export const begunBy = (now, engagement) =>
  Date.parse(engagement.starts_at) <= now
    ? engagement
    : {
        ...engagement,
        ...startAt(now),
        is_time_unknown: engagement.is_time_unknown,
      };

/** When an engagement of an earlier day began, or null for any other. */
export const startIfOld = (clock, now) =>
  isDate(clock.date) && clock.date < dayOf(now)
    ? startFromClock(clock).starts_at
    : null;
