import {t} from '../wording/index.js';
import {dayOf, formatUtcOffset, isDate, noonOn} from './localTime.js';

const WHOLE_HOURS = Array.from({length: 26}, (_, index) => index - 11);
const PART_HOURS = [
  -9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75,
];
const OFFSETS = [...WHOLE_HOURS, ...PART_HOURS].map((hours) => hours * 60);

/** "UTC+09:00 · 15 h ahead" */
function describeZone(offset, ownOffset) {
  const zone = formatUtcOffset(offset);
  const gap = Math.abs(offset - ownOffset);
  const hours = t(
    `engagements.form.${gap % 60 ? 'hoursAndMinutes' : 'hours'}`,
    {
      hours: Math.floor(gap / 60),
      minutes: gap % 60,
    },
  );
  const key = offset > ownOffset ? 'zoneAhead' : 'zoneBehind';
  return gap ? t(`engagements.form.${key}`, {zone, hours}) : zone;
}

/** Picker options for every offset in use and the `chosen` one, each against this device's on `date`. */
export function timeZoneChoices(date, chosen) {
  const own = noonOn(
    isDate(date) ? date : dayOf(Date.now()),
  ).utc_offset_minutes;
  return [...new Set([...OFFSETS, chosen ?? own])]
    .sort((one, other) => one - other)
    .map((offset) => ({
      label: describeZone(offset, own),
      value: String(offset),
    }));
}
