import memoize from 'lodash.memoize';
import {derivedId, themeKey} from '../../contract/ids.js';
import {textProblem} from '../../contract/textRules.js';
import {startFromClock} from '../../engagements/localTime.js';
import {formatMoney} from '../../engagements/money.js';
import {churchNameKey} from '../../engagements/sameChurch.js';
import {addReferences, referencesProblem} from '../../scripture/index.js';
import {mainPassage} from '../../sermons/mainPassage.js';
import {hasBegunBy} from '../../sermons/status.js';
import {withThemes} from '../../sermons/themeList.js';
import {t} from '../../wording/index.js';
import {withMainPassage} from '../batchEntries.js';
import {engagementTwins, gapsIn, titleKey} from '../twins.js';

/** What the user says of a log in its review. `ticks` and `corrections` go by a row's `key`. */
export const noLogAnswers = (currency) => ({
  dateOrders: {},
  currency,
  isRecorded: true,
  church: '',
  location: '',
  ticks: {},
  corrections: {},
});

const NO_SERMON = {themes: [], references: []};

function corrected(row, typed) {
  if (!typed) {
    return row;
  }
  const {passage, ...texts} = typed;
  return {
    ...row,
    ...Object.fromEntries(
      Object.entries(texts).map(([name, text]) => [name, text.trim() || null]),
    ),
    references: withMainPassage(row.references, passage),
    unread: row.unread.filter((field) => !typed[field]),
  };
}

const labelled = (values) =>
  Object.entries(values)
    .filter(([, value]) => value)
    .map(([field, value]) => `${t(`importLog.fields.${field}`)}: ${value}`);

const lines = (...texts) => texts.flat().filter(Boolean).join('\n');

const labelsOf = (references) => references.map(({label}) => label);

/** What a row says of its sermon that the sermon will not hold. */
function besides(row, sermon) {
  const held = labelsOf(sermon.references);
  const passages = labelsOf(row.references).filter(
    (label) => !held.includes(label),
  );
  const themes = row.themes.filter(
    (name) =>
      !sermon.themes.some(
        (own) => own === name || themeKey(own) === themeKey(name),
      ),
  );
  return labelled({
    passage: [...new Set(passages)].join('; '),
    series: row.series !== sermon.series && row.series,
    themes: themes.join(', '),
  });
}

function engagementOf(row, answers, now) {
  const church = row.church ?? answers.church.trim();
  if (!row.date || !church || !answers.isRecorded) {
    return null;
  }
  const start = startFromClock({
    date: row.date,
    time: row.time,
    offset: row.utc_offset_minutes,
  });
  return Object.assign(start, {
    church,
    location: row.location ?? (row.church ? '' : answers.location.trim()),
    occasion: row.occasion,
    honorarium_minor: row.honorarium_minor,
    currency: row.currency,
    // An old fee is owed only if the log says so.
    paid: row.paid ?? (row.honorarium_minor !== null && hasBegunBy(now, start)),
    notes: row.notes,
  });
}

function problemOf(row, title, engagement) {
  const checks = [
    ...(title ? [['sermons', 'title', title]] : []),
    ['sermons', 'series', row.series],
    ['sermons', 'occasion', row.occasion],
    ['sermons', 'notes', row.notes],
    ['engagements', 'location', row.location],
    ...(engagement ? [['engagements', 'church', engagement.church]] : []),
    ...row.themes.map((name) => ['themes', 'name', name]),
  ];
  return title || engagement
    ? (checks.map((check) => textProblem(...check)).find(Boolean) ??
        referencesProblem(row.references))
    : t('importLog.row.nothingToAdd');
}

/**
 * What each row of a log would add to the `library` (see readKnown): `{key, row, title,
 * sermon, engagement, gaps, copy, problem}`. A `copy` is 'library' or 'log', and
 * `gaps` are what the row can add to the engagement that the library has for it.
 *
 * Ids come from what a row says, so any device knows it again, however it was edited since.
 */
export function planLog(rows, library, answers, now) {
  const {liveIds, goneIds} = library;
  const claimTwin = engagementTwins(library.engagements);
  const sermons = new Map(
    library.sermons.map((sermon) => [titleKey(sermon.title), sermon]),
  );
  const taken = new Set(goneIds);
  function freeId(...parts) {
    let id = derivedId('log', ...parts);
    while (taken.has(id)) {
      id = derivedId(id);
    }
    taken.add(id);
    return id;
  }
  function sermonFor(title) {
    const key = keyOfTitle(title);
    if (!sermons.has(key)) {
      const id = freeId(key);
      const renamed = library.sermonsById.get(id);
      sermons.set(key, renamed ?? {id, isNew: true});
    }
    return sermons.get(key);
  }
  const keyOfTitle = memoize(titleKey);
  const seen = new Set();

  return rows.map((read) => {
    const key = `${read.sheet} ${read.line}`;
    const row = corrected(read, answers.corrections[key]);
    const title = row.title ?? mainPassage(row.references)?.label ?? null;
    const engagement = engagementOf(row, answers, now);
    const problem = problemOf(row, title, engagement);
    if (problem) {
      return {key, row, title, problem};
    }
    const sermon = title && sermonFor(title);
    const item = {key, row, title, sermon, engagement, gaps: null, copy: null};
    if (engagement) {
      const service = `${row.date} ${row.time} ${churchNameKey(engagement.church)} ${keyOfTitle(title ?? '')}`;
      const whole = `${service} ${row.location} ${row.occasion} ${row.honorarium_minor} ${row.notes}`;
      engagement.id = freeId(service);
      engagement.sermon_id = sermon?.id ?? null;
      const twin = claimTwin(engagement);
      const isImported = liveIds.has(engagement.id);
      const gaps = twin && !isImported && gapsIn(twin, engagement);
      item.gaps = gaps ? {...gaps, id: twin.id} : null;
      if (!gaps && (twin || isImported)) {
        item.copy = 'library';
      } else if (seen.has(whole)) {
        item.copy = 'log';
      }
      seen.add(whole);
    } else if (!sermon.isNew) {
      item.copy = 'library';
    }
    return item;
  });
}

export const isTicked = ({key, copy, problem}, ticks) =>
  !problem && (ticks[key] ?? !copy);

/** With no engagement to hold them, a row's facts stay with its sermon. */
const factsOf = ({
  date,
  church,
  location,
  honorarium_minor: minor,
  currency,
  notes,
}) =>
  lines(
    church || minor !== null
      ? labelled({
          date,
          church,
          location,
          amount: minor !== null && formatMoney(minor, currency),
        })
      : [],
    notes,
  );

function addRowTo(sermon, {row, engagement}, now) {
  const day = engagement ?? (row.date && startFromClock(row));
  if (day && day.starts_at < (sermon.created_at ?? now)) {
    sermon.created_at = day.starts_at;
  }
  sermon.series ??= row.series;
  sermon.themes = withThemes(sermon.themes, row.themes);
  sermon.references = sermon.references.length
    ? addReferences(sermon.references, row.references)
    : row.references;
  if (!engagement) {
    sermon.occasion ??= row.occasion;
    sermon.notes = lines(sermon.notes, factsOf(row));
  }
}

/** Items as the `sermons` and `engagements` to add, and the `gaps` to fill. `labels` are readLabels' for the sermons that they link to. */
export function recordsOfLog(items, labels, now) {
  const made = new Map();
  const engagements = [];
  const gaps = [];
  for (const item of items) {
    const {row, title, engagement} = item;
    let {sermon} = item;
    if (sermon?.isNew) {
      const {id} = sermon;
      sermon = made.get(id) ?? {id, title, ...NO_SERMON};
      made.set(id, sermon);
      addRowTo(sermon, item, now);
    }
    if (item.gaps) {
      gaps.push(item.gaps);
    } else if (engagement) {
      // A copy that the user ticked is wanted beside the first.
      const id = item.copy ? derivedId(engagement.id, now) : engagement.id;
      const notes = lines(
        row.notes,
        besides(row, {...NO_SERMON, ...sermon, ...labels.get(sermon?.id)}),
      );
      engagements.push(Object.assign({}, engagement, {id, notes}));
    }
  }
  return {sermons: [...made.values()], engagements, gaps};
}
