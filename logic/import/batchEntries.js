import {LIMITS} from '../contract/limits.js';
import {isoTime} from '../contract/times.js';
import {townOf} from '../engagements/churches.js';
import {addReferences, parseReferences} from '../scripture/index.js';
import {formatCount, t} from '../wording/index.js';
import {fingerprint} from './fingerprint.js';
import {counted, sentences} from './phrases.js';
import {withPrimary} from './clues/chooseReferences.js';
import {noonOn, sermonFields, settledDate} from './sermonFields.js';

/** What the user should check in a proposed sermon, or null. */
export const noteOn = ({unlinkedCount, isTextUnnamed, unreadText}) =>
  sentences(
    unreadText
      ? t('importing.textUnread', unreadText)
      : isTextUnnamed && t('importing.textUnnamed'),
    counted('unlinked', unlinkedCount, {
      limit: formatCount(LIMITS.referencesPerSermon),
    }),
  );

/** The review list's entry for a sermon that was read. */
export const entryFor = (proposal) => ({
  is_ticked: true,
  note: noteOn(proposal),
  fingerprint: fingerprint(proposal),
  title: proposal.title,
  date: proposal.date,
  unclear_date: proposal.unclearDate,
  passage: proposal.references[0]?.label,
  details: {
    summary: proposal.summary,
    notes: proposal.notes,
    themes: proposal.themes,
    series: proposal.series,
    occasion: proposal.occasion,
    location: proposal.location,
    references: proposal.references,
  },
  text: proposal.manuscript,
});

/** Why `text` cannot be a main passage, or null if it can. */
export const passageProblem = (text) =>
  parseReferences(text).find(({problem}) => problem)?.problem ?? null;

/**
 * An entry's changes for what was typed in its form. A new passage goes ahead of
 * the others; a cleared one is unlinked, and the next takes its place.
 */
export function correctedEntry(
  entry,
  {title, date, passage, church, location},
) {
  const others = entry.details.references.slice(passage.trim() ? 0 : 1);
  const all = addReferences([], [...parseReferences(passage), ...others]);
  const references = withPrimary(all.slice(0, LIMITS.referencesPerSermon));
  return {
    ...(references[0]?.label !== entry.passage && {note: null}),
    title: title.trim(),
    date: date || null,
    unclear_date: date ? null : entry.unclear_date,
    passage: references[0]?.label ?? null,
    church: church.trim() || null,
    location: location.trim(),
    details: {...entry.details, references},
  };
}

/**
 * The sermon that an entry becomes, and its engagement if it has a past date and a
 * church. One of the known `churches` needs no town.
 */
export function recordsFor(entry, batch, {now, churches}) {
  const date = settledDate(entry.date, entry.unclear_date, batch.dateOrder);
  const {church, location} = entry.church ? entry : batch;
  const start = date && church?.trim() && noonOn(date);
  return {
    sermon: {
      // A millisecond apart, undated sermons keep their files' order on every device.
      created_at: isoTime(now + entry.number),
      ...sermonFields({
        ...entry.details,
        title: entry.title,
        manuscript: entry.text,
        date,
      }),
    },
    engagement:
      start && Date.parse(start.starts_at) <= now
        ? {
            ...start,
            church: church.trim(),
            location: location?.trim() || townOf(churches, church, ''),
            occasion: entry.details.occasion,
          }
        : null,
  };
}
