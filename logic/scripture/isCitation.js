import {DOUBTFUL, MISSPELLING, NAME} from './bookNames.js';
import {anyWordFor} from './languages/index.js';
import {DIGITS, ROMAN, SPOKEN} from './numbers.js';
import {anyOf, behind, isCapital, skip} from './patterns.js';
import {
  foreignness,
  isAppointment,
  isMeasure,
  isTimeOfDay,
  looksLikeClock,
  mayCount,
  namesModel,
  pausesAt,
  startsSentence,
  surelyCounts,
} from './proseClues.js';

const wordBehind = (words) => behind(`${anyOf(words)} (?<=\\s)`);

// A passage comes after these words, a person after the next, and a common noun after the last.
const CUE = wordBehind(anyWordFor('cues'));
const PERSONAL = wordBehind(`g[ai]ves? given giving t(?:old|ells?) ask(?:s|ed)?
  sen[dt]s? (?:tele)?phoned? call(?:ed)? rang texted emailed paid pays? owe[ds]?
  len[dt] bought brought handed offered mee?t beat pastor uncle aunt brother
  sister cousin son daughter grandson granddaughter nephew niece friend baby
  little young old king pope mrs?\\.? dr\\.?`);
const ARTICLE = wordBehind('the an? my his her our your their');
const ANY_WORD = /(?<=[a-z]\s)/y;
// "Is 10:30 too late?"
const SENTENCE_OPENER = /(?:is|am|so|he|joe|mar)\s/iy;

const follows = (pattern, text, name) => skip(pattern, text, name.start) > 0;
const isCapitalised = (text, name) =>
  isCapital(text.charCodeAt(name.wordStart));

// A misspelling that is sure enough without a verse: "Isiah 62", "1 Corintians 12".
const isSlip = (text, name) =>
  isCapitalised(text, name) &&
  (name.meaning.isSlip || name.start < name.wordStart);

function believesVerse(text, name, point) {
  const {kind, isEveryday, isPerson} = name.meaning;
  if (!point.isClosed && point.chapter <= 12 && isTimeOfDay(text, point.end)) {
    return false;
  }
  if (!point.hasSign) {
    return kind === DOUBTFUL
      ? isCapitalised(text, name) &&
          text[point.number.end] === ',' &&
          (text[name.start - 1] === '(' || foreignness(text, name.start) > 0)
      : (kind !== MISSPELLING || isSlip(text, name)) &&
          !follows(PERSONAL, text, name);
  }
  if (kind === DOUBTFUL && !isCapitalised(text, name)) {
    return false;
  }
  if (
    point.isClosed ||
    point.number.style === ROMAN ||
    !looksLikeClock(point)
  ) {
    return true;
  }
  if (kind === DOUBTFUL) {
    return (
      !skip(SENTENCE_OPENER, text, name.start) ||
      /[-–,;.]/.test(text[point.end])
    );
  }
  if (isEveryday && !isCapitalised(text, name)) {
    return !follows(ARTICLE, text, name) && !isAppointment(text, point);
  }
  return !(
    isPerson &&
    follows(PERSONAL, text, name) &&
    isAppointment(text, point)
  );
}

// "Psalm xxiii" is one, but not "James II", "Mark I think" or "John C. Smith".
function believesRomanChapter(text, name, {start, end}) {
  const isOneLetter = end - start === 1;
  if (isCapital(text.charCodeAt(start))) {
    return !isOneLetter && (!name.meaning.isPerson || follows(CUE, text, name));
  }
  return !isOneLetter || (text[end] === '.' && !startsSentence(text, end + 1));
}

// "Romans eight" is one, but not "the Romans two things" or "in Job one sees".
function believesSpokenChapter(text, name, {number, end}) {
  const {kind, isEveryday, isPerson} = name.meaning;
  if (kind !== NAME || mayCount(text, end)) {
    return false;
  }
  if (name.book.code === 'PSA' || name.start < name.wordStart) {
    return true;
  }
  return (
    (number.value > 1 || pausesAt(text, end)) &&
    (follows(CUE, text, name) ||
      !(isPerson || isEveryday || follows(ARTICLE, text, name)))
  );
}

function believesChapterInDigits(text, name, point, gap) {
  const {kind, isEveryday, isPerson} = name.meaning;
  if (name.start < name.wordStart) {
    return true;
  }
  const isCued = follows(CUE, text, name);
  if (!isCapitalised(text, name)) {
    if (follows(ARTICLE, text, name) || (isEveryday && !isCued)) {
      return false;
    }
  } else if (
    name.end - name.start === 2 &&
    isCapital(text.charCodeAt(name.start + 1))
  ) {
    // "PS 2", "GA 30"
    return isCued;
  }
  if (isCued) {
    return true;
  }
  if (kind !== NAME && gap === '') {
    return false;
  }
  // "Ruth (4)" is a child's age.
  if (
    (isPerson && gap.includes('(')) ||
    namesModel(text, name.start, point.end)
  ) {
    return false;
  }
  if (!isPerson && !isEveryday && !follows(ARTICLE, text, name)) {
    return true;
  }
  // At the start of a sentence, a name is not being given anything.
  const counts = follows(ANY_WORD, text, name) ? mayCount : surelyCounts;
  return (
    !follows(PERSONAL, text, name) &&
    (point.isClosed || !counts(text, point.end))
  );
}

function believesChapter(text, name, point) {
  const {kind} = name.meaning;
  const gap = text.slice(name.end, point.start);
  const isApart =
    gap !== ' ' &&
    (/[,:]/.test(gap) ||
      (kind === NAME && /\.\s/.test(gap)) ||
      (gap.includes('\n') && startsSentence(text, point.end)));
  if (isApart || (!point.isClosed && isMeasure(text, point.end))) {
    return false;
  }
  if (kind === DOUBTFUL) {
    return (
      text.startsWith('Is. ', name.start) ||
      (text[name.start - 1] === '(' &&
        point.isClosed &&
        isCapitalised(text, name) &&
        foreignness(text, name.start) > 0)
    );
  }
  if (
    kind === MISSPELLING &&
    !(isSlip(text, name) && point.number.style === DIGITS)
  ) {
    return false;
  }
  switch (point.number.style) {
    case ROMAN:
      return (
        isCapitalised(text, name) && believesRomanChapter(text, name, point)
      );
    case SPOKEN:
      return believesSpokenChapter(text, name, point);
    default:
      return believesChapterInDigits(text, name, point, gap);
  }
}

// Among English words, "Jean 3" and "At 10:30" are no passages, though "Lucas 15:3" is.
function fitsLanguage(text, name, point) {
  const {isEnglish, kind} = name.meaning;
  if (isEnglish) {
    return true;
  }
  if (point.number.style !== DIGITS && point.isBare) {
    return false;
  }
  const lean = foreignness(text, name.start);
  const isSetOff = text[name.start - 1] === '(' || name.start < name.wordStart;
  if (lean > 0 || kind === MISSPELLING) {
    return lean > 0 || (lean === 0 && !point.isBare);
  }
  if (
    kind === DOUBTFUL ||
    point.isBare ||
    (kind !== NAME && !point.hasSign && lean < 0)
  ) {
    return lean === 0 && (isSetOff || kind === NAME);
  }
  return (
    lean === 0 || isSetOff || !(looksLikeClock(point) && name.meaning.isPerson)
  );
}

// "Sirach 2" is one, but "Wisdom", "Sir" and "Judith" need a capital and a verse.
function isSureOutside(text, name, point) {
  const {kind, isEveryday, isPerson} = name.meaning;
  return (
    isCapitalised(text, name) &&
    (!point.isBare || (kind === NAME && !isEveryday && !isPerson))
  );
}

/** Whether, in running prose, the book `name` and the first `point` after it cite scripture. */
export function isCitation(text, name, point) {
  if (
    !fitsLanguage(text, name, point) ||
    (name.book.isOutside && !isSureOutside(text, name, point))
  ) {
    return false;
  }
  if (point.isMarked || (point.isBare && text[name.start - 1] === '[')) {
    return name.meaning.kind === MISSPELLING
      ? isSlip(text, name) || point.hasSign
      : name.meaning.kind !== DOUBTFUL ||
          (isCapitalised(text, name) && text[name.end] !== ' ');
  }
  return point.isBare
    ? believesChapter(text, name, point)
    : believesVerse(text, name, point);
}
