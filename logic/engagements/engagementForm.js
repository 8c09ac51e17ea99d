import {t} from '../wording/index.js';
import {clockOf, isDate, startAt, startFromClock} from './localTime.js';
import {majorUnits} from './money.js';
import {readAmount} from './readAmount.js';

const FIRST_DATE = '1000-01-01';
const LAST_DATE = '9998-12-31';
// Saved together, so that an edit from another device cannot leave half of each.
const PAIRED_FIELDS = [
  ['starts_at', 'utc_offset_minutes', 'is_time_unknown'],
  ['honorarium_minor', 'currency'],
];

/** An engagement at this instant, with what its sermon says about it. */
export const newEngagement = (now, sermon) => ({
  ...startAt(now),
  sermon_id: sermon?.id ?? null,
  church: '',
  location: sermon?.default_location ?? '',
  occasion: sermon?.occasion ?? null,
  honorarium_minor: null,
  currency: null,
  paid: false,
  notes: '',
});

export const toFormValues = (engagement, {currency, decimalSeparator}) => ({
  ...clockOf(engagement),
  sermon_id: engagement.sermon_id,
  church: engagement.church,
  location: engagement.location,
  occasion: engagement.occasion ?? '',
  amount:
    engagement.honorarium_minor === null
      ? ''
      : majorUnits(
          engagement.honorarium_minor,
          engagement.currency,
          decimalSeparator,
        ),
  currency:
    engagement.currency ??
    (engagement.honorarium_minor === null ? (currency ?? '') : ''),
  paid: engagement.paid,
  notes: engagement.notes,
});

/** The row's fields for valid form values. */
export function toEngagement(values, decimalSeparator) {
  const {minor = null} = readAmount(values.amount, {
    currency: values.currency,
    decimalSeparator,
  });
  return {
    ...startFromClock(values),
    sermon_id: values.sermon_id,
    church: values.church.trim(),
    location: values.location.trim(),
    occasion: values.occasion?.trim() || null,
    honorarium_minor: minor,
    currency: minor === null ? null : values.currency,
    paid: values.paid,
    notes: values.notes,
  };
}

/**
 * A booking's form values, with what the form that offered it held. `typed` is the
 * part of `values` that the user changed. The booking keeps its church and its notes.
 */
export function carryOver(booking, {values, typed}) {
  return {
    ...booking,
    sermon_id: values.sermon_id,
    occasion: booking.occasion || values.occasion,
    ...(typed.amount && !booking.amount && {currency: values.currency}),
    ...typed,
    church: booking.church,
    location: booking.location || (typed.location ?? ''),
    notes: [booking.notes, typed.notes].filter(Boolean).join('\n\n'),
  };
}

/** Only what differs, so that a save keeps what another device changed meanwhile. */
export function changedFields(before, after) {
  const names = Object.keys(after)
    .filter((name) => before[name] !== after[name])
    .flatMap(
      (name) => PAIRED_FIELDS.find((pair) => pair.includes(name)) ?? name,
    );
  return Object.fromEntries(names.map((name) => [name, after[name]]));
}

export function dateProblem(date) {
  if (!date) {
    return t('common.required', {field: t('engagements.form.date')});
  }
  return isDate(date) && date >= FIRST_DATE && date <= LAST_DATE
    ? null
    : t('engagements.form.badDate');
}

/** A preaching that is logged has happened, so its day must have begun. */
export const laterDayProblem = ({date, offset}, now) =>
  Date.parse(startFromClock({date, time: '00:00', offset}).starts_at) > now
    ? t('engagements.form.notYet')
    : null;
