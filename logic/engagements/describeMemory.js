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

export const describeLastVisit = (last) =>
  last && sentence(last.sermon_title ? 'lastSermon' : 'lastVisit', last);

/** Sentences on how a sermon would repeat what a church has heard or is to hear. */
export function describeRepeats({sameSermon, samePassage}) {
  const heard = sameSermon.filter(({is_past}) => is_past);
  const booked = sameSermon.filter(({is_past}) => !is_past).pop();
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
