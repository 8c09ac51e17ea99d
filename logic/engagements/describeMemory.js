import {t} from '../wording/index.js';
import {placeName} from './churches.js';
import {formatEngagementDate} from './localTime.js';

const MOST_PASSAGE_WARNINGS = 3;

const sentence = (key, engagement, values) =>
  t(`engagements.memory.${key}`, {
    place: placeName(engagement),
    date: formatEngagementDate(engagement),
    title: engagement.sermon_title,
    passage: engagement.passage,
    ...values,
  });

export const describeNextBooking = (booking) =>
  t('library.nextBooking', {
    date: formatEngagementDate(booking),
    church: booking.church,
  });

/** A church's `last` visit and, if that had no sermon, its `lastSermon` too. */
export function describeLastVisit({last, lastSermon}) {
  if (last?.sermon_title) {
    return sentence('lastSermon', last);
  }
  return [
    last && sentence('lastVisit', last),
    lastSermon && sentence('sermonBefore', lastSermon),
  ]
    .filter(Boolean)
    .join(' ');
}

const lastHeard = (engagements) => engagements.find(({is_past}) => is_past);
const nextBooked = (engagements) =>
  engagements.filter(({is_past}) => !is_past).pop();

/** For the sermon picker, from one sermon's engagements at a church, latest first. */
export function describeHeardHere(engagements) {
  const [heard, booked] = [lastHeard(engagements), nextBooked(engagements)];
  return [
    heard && sentence('heardHere', heard),
    booked && sentence('bookedHere', booked),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Sentences on how a sermon would repeat what a church has heard or is to hear. */
export function describeRepeats({sameSermon, samePassage}) {
  const heard = sameSermon.filter(({is_past}) => is_past);
  const booked = nextBooked(sameSermon);
  const unlisted = samePassage.length - MOST_PASSAGE_WARNINGS;
  return [
    heard.length > 0 && sentence('heard', heard[0], {count: heard.length}),
    booked && sentence('booked', booked),
    ...samePassage
      .slice(0, MOST_PASSAGE_WARNINGS)
      .map((row) =>
        sentence(row.is_past ? 'heardPassage' : 'bookedPassage', row),
      ),
    unlisted > 0 && t('engagements.memory.morePassages', {count: unlisted}),
  ].filter(Boolean);
}
