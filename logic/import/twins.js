import {localDateAndTime} from '../engagements/localTime.js';
import {isSameChurch} from '../engagements/sameChurch.js';
import {foldText} from '../search/foldText.js';

/** Equal for titles that differ only in case, accents or punctuation. */
export const titleKey = (title) =>
  foldText(title).replace(/[^\p{L}\p{M}\p{N}]+/gu, '') || title;

const dayKey = ({starts_at, utc_offset_minutes}) =>
  Math.floor((Date.parse(starts_at) / 60_000 + utc_offset_minutes) / (24 * 60));

const agree = (one, other) => !one || !other || one === other;

/**
 * Makes `claim(engagement)`, which gives the one of `stored` that is the same service, or
 * undefined. Each is given once, since one sermon can be preached twice in a day.
 */
export function engagementTwins(stored) {
  const byDay = new Map();
  for (const one of stored) {
    byDay.set(dayKey(one), [...(byDay.get(dayKey(one)) ?? []), one]);
  }
  return function claim(engagement) {
    const sameDay = byDay.get(dayKey(engagement)) ?? [];
    const index = sameDay.findIndex(
      (one) =>
        isSameChurch(one, engagement) &&
        agree(one.sermon_id, engagement.sermon_id) &&
        agree(localDateAndTime(one).time, localDateAndTime(engagement).time),
    );
    return index < 0 ? undefined : sameDay.splice(index, 1)[0];
  };
}

// Each group is taken whole when the stored engagement lacks its first field.
const FILLED_TOGETHER = [
  ['sermon_id'],
  ['location'],
  ['occasion'],
  ['honorarium_minor', 'currency', 'paid'],
];

/** The fields that `incoming` can add to its `stored` twin without replacing anything, or null. */
export function gapsIn(stored, incoming) {
  const names = FILLED_TOGETHER.filter(
    ([name]) => (stored[name] ?? '') === '' && (incoming[name] ?? '') !== '',
  ).flat();
  const gaps = Object.fromEntries(names.map((name) => [name, incoming[name]]));
  if (stored.is_time_unknown && !incoming.is_time_unknown) {
    const {starts_at, utc_offset_minutes = 0} = incoming;
    Object.assign(gaps, {
      starts_at,
      utc_offset_minutes,
      is_time_unknown: false,
    });
  }
  if (!stored.notes.includes(incoming.notes ?? '')) {
    gaps.notes = `${stored.notes}\n${incoming.notes}`.trim();
  }
  return Object.keys(gaps).length ? gaps : null;
}
