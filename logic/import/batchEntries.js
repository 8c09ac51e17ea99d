// An entry is one row of the review list: a proposal, flattened for storing, with
// the preacher's corrections. A batch is `{id, ...answers}`; see `noAnswers`.
import {LIMITS} from '../contract/limits.js';
import {isoTime} from '../contract/times.js';
import {townOf} from '../engagements/churches.js';
import {noonOn} from '../engagements/localTime.js';
import {
  addReferences,
  isOutsideCanon,
  parseReadings,
} from '../scripture/index.js';
import {mainPassage} from '../sermons/mainPassage.js';
import {formatCount, t} from '../wording/index.js';
import {withPrimary} from './clues/chooseReferences.js';
import {fingerprint, preachingKey} from './fingerprint.js';
import {counted, sentences} from './phrases.js';
import {sermonFields, settledDate} from './sermonFields.js';

/** `dateOrders` has an order for each pattern of date. `isRecorded` is null until it is chosen. */
export const noAnswers = () => ({
  dateOrders: {},
  isRecorded: null,
  church: '',
  location: '',
  seriesFolders: [],
});

/** What the user should check in a proposed sermon, or null. */
export const noteOn = (proposal) =>
  sentences(
    proposal.isTitleGuessed && t('importing.titleGuessed'),
    proposal.unreadText
      ? t('importing.textUnread', proposal.unreadText)
      : proposal.isTextUnnamed && t('importing.textUnnamed'),
    counted('unlinked', proposal.unlinkedCount, {
      limit: formatCount(LIMITS.referencesPerSermon),
    }),
    ...proposal.leftOutNotes,
  );

const unlessEmpty = (values) =>
  Object.values(values).some(Boolean) ? values : null;

/** The review list's entry for a sermon that was read. */
export function entryFor(proposal) {
  const {summary, notes, location, references, isAside} = proposal;
  const note = isAside ? t('importing.entry.aside') : noteOn(proposal);
  const alternatives = unlessEmpty(proposal.alternatives);
  return {
    is_ticked: !isAside,
    is_aside: isAside,
    note,
    alternatives,
    needs_look: Boolean(note ?? alternatives),
    fingerprint: fingerprint(proposal),
    preaching: preachingKey(proposal),
    title: proposal.title,
    date: proposal.date,
    unclear_date: proposal.unclearDate,
    passage: mainPassage(references)?.label,
    church: proposal.church,
    location: proposal.town,
    themes: proposal.themes,
    series: proposal.series,
    occasion: proposal.occasion,
    folder: proposal.folderSeries,
    details: {summary, notes, location, references},
    text: proposal.manuscript,
  };
}

/** Why `text` cannot be a main passage, or null if it can. */
export const passageProblem = (text) =>
  parseReadings(text).find((one) => one.problem && !isOutsideCanon(one))
    ?.problem ?? null;

/** `references` with the typed passage as the main one. A cleared one is unlinked, and the next takes its place. */
export function withMainPassage(references, typed) {
  const {label} = mainPassage(references) ?? {};
  const others = references.filter(
    (one) => typed.trim() || one.label !== label,
  );
  const all = addReferences([], [...parseReadings(typed), ...others]);
  return withPrimary(all.slice(0, LIMITS.referencesPerSermon), all[0]);
}

/**
 * An entry's changes for any of `{title, date, passage, series, church, location}`.
 * Choosing a value settles the doubt about it.
 */
export function correctedEntry(entry, typed) {
  const changes = {};
  for (const name of ['title', 'date', 'series', 'church', 'location']) {
    if (name in typed) {
      changes[name] = typed[name].trim() || null;
    }
  }
  if (changes.date) {
    changes.unclear_date = null;
  }
  if ('passage' in typed && typed.passage !== (entry.passage ?? '')) {
    const references = withMainPassage(entry.details.references, typed.passage);
    changes.passage = references[0]?.label ?? null;
    changes.details = {...entry.details, references};
  }
  const isChanged = (name) => name in changes && changes[name] !== entry[name];
  const doubts = Object.entries(entry.alternatives ?? {}).filter(
    ([name]) => !(name in typed),
  );
  return {
    ...changes,
    ...((isChanged('passage') || isChanged('title')) && {note: null}),
    alternatives: unlessEmpty(Object.fromEntries(doubts)),
  };
}

/**
 * What will be stored for an entry, given the batch's answers: `{date, series,
 * place}`. `place` is the `{church, location}` of its engagement, or null for none.
 */
export function settleEntry(entry, batch, now) {
  const date = settledDate(entry.date, entry.unclear_date, batch.dateOrders);
  const church = (entry.church ?? batch.church)?.trim();
  const town = entry.church ? entry.location : batch.location || entry.location;
  const isPreached = date && Date.parse(noonOn(date).starts_at) <= now;
  const isInSeries = batch.seriesFolders?.includes(entry.folder);
  return {
    date,
    series: entry.series ?? (isInSeries ? entry.folder : null),
    place:
      isPreached && church && batch.isRecorded !== false
        ? {church, location: town?.trim() ?? ''}
        : null,
  };
}

/** The sermon that an entry becomes, and its engagement or null. One of the known `churches` needs no town. */
export function recordsFor(entry, batch, {now, churches}) {
  const {date, series, place} = settleEntry(entry, batch, now);
  const {title, themes, occasion, details, text: manuscript} = entry;
  return {
    sermon: {
      // A millisecond apart, undated sermons keep their files' order on every device.
      created_at: isoTime(now + entry.number),
      ...sermonFields({
        ...details,
        title,
        manuscript,
        themes,
        series,
        occasion,
        date,
      }),
    },
    engagement: place && {
      ...noonOn(date),
      church: place.church,
      location: place.location || townOf(churches, place.church, ''),
      occasion,
    },
  };
}

/** A repeat makes no sermon, so its engagement keeps what its file says besides the text. */
export const repeatNotes = ({title, details}, sermon) =>
  [title !== sermon.title && title, details.summary, details.notes]
    .filter(Boolean)
    .join('\n\n')
    .slice(0, LIMITS.notes);
