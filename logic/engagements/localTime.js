import moment from 'moment';

const DAY = 'D MMM YYYY';
const DATE_FIELD = 'YYYY-MM-DD';
const TIME_FIELD = 'HH:mm';

// Shifted by hand, because moment's utcOffset() takes a small number for hours.
const wallClock = ({starts_at, utc_offset_minutes = 0}) =>
  moment.utc(Date.parse(starts_at) + utc_offset_minutes * 60_000);

/** Any instant, as its date on this device: "6 Jan 2027". */
export const formatDate = (iso) => moment(iso).format(DAY);

export const clockFormat = (uses24HourClock) =>
  uses24HourClock ? TIME_FIELD : 'h:mm A';

/** Any instant, on this device's clock: "6 Jan 2027, 9:45 AM". */
export const formatMoment = (iso, uses24HourClock) =>
  moment(iso).format(`${DAY}, ${clockFormat(uses24HourClock)}`);

/** The date where the engagement took place, wherever this device is. */
export const formatEngagementDate = (engagement) =>
  wallClock(engagement).format(DAY);

export const formatEngagementMonth = (engagement) =>
  wallClock(engagement).format('MMMM YYYY');

/** "Sun 3 Jan 2027, 10:30 AM", on the clock where it took place, or only the day. */
export const formatEngagementStart = (engagement, uses24HourClock) =>
  wallClock(engagement).format(
    engagement.is_time_unknown
      ? `ddd ${DAY}`
      : `ddd ${DAY}, ${clockFormat(uses24HourClock)}`,
  );

/** "UTC-06:00" */
export function formatUtcOffset(minutes) {
  const size = moment.utc(Math.abs(minutes) * 60_000).format(TIME_FIELD);
  return `UTC${minutes < 0 ? '-' : '+'}${size}`;
}

/** `{date: 'YYYY-MM-DD', time: 'HH:mm'}` where the engagement took place. An unknown time is ''. */
export function localDateAndTime(engagement) {
  const clock = wallClock(engagement);
  return {
    date: clock.format(DATE_FIELD),
    time: engagement.is_time_unknown ? '' : clock.format(TIME_FIELD),
  };
}

/** Sorts engagements by the clock where each took place, earliest first. */
export const byLocalStart = (one, other) =>
  Date.parse(one.starts_at) -
  Date.parse(other.starts_at) +
  (one.utc_offset_minutes - other.utc_offset_minutes) * 60_000;

const offsetAt = (instant) =>
  0 - Math.round(new Date(instant).getTimezoneOffset());

/** An engagement's start for an instant on this device's clock. */
export const startAt = (instant) => ({
  starts_at: new Date(instant).toISOString(),
  utc_offset_minutes: offsetAt(instant),
  is_time_unknown: false,
});

export const isDate = (date) => moment.utc(date, DATE_FIELD, true).isValid();

/**
 * The start at which a clock `offset` minutes ahead of UTC shows this date and
 * time. With no offset, it is this device's on that date. With no time it is
 * noon, which keeps it on that day in most time zones.
 */
export function startFromClock({date, time, offset}) {
  const text = `${date}T${time || '12:00'}`;
  const minutes = offset ?? offsetAt(text);
  return {
    starts_at: new Date(
      Date.parse(`${text}Z`) - minutes * 60_000,
    ).toISOString(),
    utc_offset_minutes: minutes,
    is_time_unknown: !time,
  };
}

/** Whether this device's clock differs from the one where it took place. */
const isInOtherTimeZone = ({starts_at, utc_offset_minutes}) =>
  startAt(starts_at).utc_offset_minutes !== utc_offset_minutes;

/** What startFromClock takes for this start. `offset` is null where it is this device's. */
export const clockOf = (start) => ({
  ...localDateAndTime(start),
  offset: isInOtherTimeZone(start) ? start.utc_offset_minutes : null,
});

/** Any instant, as 'YYYY-MM-DD' on this device. */
export const dayOf = (instant) => moment(instant).format(DATE_FIELD);

export const noonOn = (date) => startFromClock({date});
