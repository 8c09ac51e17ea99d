// A reading may skip verses: "Luke 15:1-3, 11b-32". A sermon stores a reference
// for each unbroken part, and every part bears the label of the whole.
import {passageLabel} from './reference.js';

const LONGEST_LABEL = 80;

const isRange = ({verse, lastVerse, chapter, lastChapter}) =>
  verse !== lastVerse || chapter !== lastChapter;

// Scattered verses, as in "Rom 3:23-24; 5:8", are separate texts.
const leadsToChapter = (last, next) =>
  next.chapter === last.lastChapter + 1
    ? isRange(last) || isRange(next)
    : next.chapter > last.lastChapter && isRange(last) && isRange(next);

const readsOn = (last, next) =>
  last.exists &&
  next.exists &&
  last.verse !== null &&
  next.verse !== null &&
  (next.chapter === last.lastChapter
    ? next.verse > last.lastVerse
    : leadsToChapter(last, next));

function continuation(last, next) {
  const numbers = passageLabel(next).slice(next.book.singular.length + 1);
  return next.chapter === last.lastChapter
    ? `, ${numbers.replace(/^\d+:/, '')}`
    : `; ${numbers}`;
}

/** The passages of one citation, all with the `label` of the whole if they are one reading. */
export function asReading(passages) {
  const later = passages.slice(1);
  if (
    !later.length ||
    !later.every((next, at) => readsOn(passages[at], next))
  ) {
    return passages;
  }
  const label =
    passageLabel(passages[0]) +
    later.map((next, at) => continuation(passages[at], next)).join('');
  return label.length > LONGEST_LABEL
    ? passages
    : passages.map((passage) => ({...passage, label}));
}

export const isSplitReading = ({book_code, label}) =>
  Boolean(book_code) && /[,;]/.test(label);

/** One reference for each label, to show in a list: the starred part, or else the first. */
export function distinctLabels(references) {
  const shown = new Map();
  for (const reference of references) {
    if (reference.is_primary || !shown.has(reference.label)) {
      shown.set(reference.label, reference);
    }
  }
  return [...shown.values()];
}
