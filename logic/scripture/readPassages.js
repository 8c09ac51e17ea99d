import {hasOneChapter} from './canon.js';
import {anyWordFor, OTHER_LANGUAGES} from './languages/index.js';
import {DIGITS, ROMAN} from './numbers.js';
import {ahead, matchAt, skip, SPACE} from './patterns.js';
import {
  isAppointment,
  isMeasure,
  isOutlineNumber,
  looksLikeClock,
  mayCount,
  pausesAt,
} from './proseClues.js';
import {bookStartedBy} from './readBook.js';
import {readPoint} from './readPoint.js';
import {readNthVerse, readRangeEnd} from './readRange.js';
import {outrunsChapters} from './readUnsignedVerse.js';
import {toPassage} from './reference.js';

const AND = `(?:and|${anyWordFor('and', OTHER_LANGUAGES)}(?=\\s\\d))`;
const JOINING_WORD = `(?:${AND}|or|also|then|with|see|cf\\.?|vs\\.?(?=\\s\\d{1,3}:)|versus)`;
// The groups are the punctuation, the joining words, and a lectionary's bracket.
const LIST_SIGN = ahead(
  `\\.?${SPACE}(?:([;,；，&+]) |(?= and\\s) )?((?:(?:${JOINING_WORD}|&)\\s ){0,2})([(\\[])?`,
);
const PLAIN_JOIN = new RegExp(`^(?:${anyWordFor('and')}|&)\\s*$`, 'i');
const JOIN_AHEAD = ahead(`${SPACE}(?:${AND}|or)\\s`, '');
// "Lk 15,1-3.11-32", "Ps 34,2-3. 6-7"
const LISTING_STOP = /\.(?:(?=\d)|\x20(?=\d{1,3}[a-e]{0,3}(?:[-–]\d|\))))/y;
// The last of "Apg 6, 8-15 und 7, 54"
const COMMA_VERSE = /\d{1,3}, ?\d/y;

// Prose goes on with other numbers: "Matthew 25, 5 of them", "Luke 17, 10 lepers".
function believesBareItem(text, last, point, [, punctuation, words, bracket]) {
  const previous = point.verse === null ? last.lastChapter : last.lastVerse;
  const {value} = point.number;
  const isLater = value > previous;
  if (
    point.isClosed ||
    pausesAt(text, point.end) ||
    skip(JOIN_AHEAD, text, point.end)
  ) {
    return text[point.end] !== '/' && (isLater || !(words || bracket));
  }
  return (
    isLater &&
    punctuation !== ';' &&
    (!words || PLAIN_JOIN.test(words)) &&
    !mayCount(text, point.end) &&
    (point.verse !== null ||
      punctuation !== ',' ||
      words !== '' ||
      value === previous + 1)
  );
}

function continuesList({text, isTyped, style}, last, point, sign) {
  const {number, isClosed} = point;
  if (!isClosed && bookStartedBy(text, number)) {
    return false;
  }
  if (!point.isBare) {
    return isClosed || !isAppointment(text, point);
  }
  // After a Roman chapter, a verse that ends a sentence can start a line.
  const isWrapped = style === ROMAN && number.value > last.lastVerse;
  return (
    (number.style === DIGITS || number.style === style) &&
    (isWrapped || !isOutlineNumber(text, last.end, point.start)) &&
    (isClosed || !isMeasure(text, point.end)) &&
    (isTyped || believesBareItem(text, last, point, sign))
  );
}

// With only a space between, as in "Ps 2:7 110:1", an item needs its chapter.
function readUnjoinedItem(citing, last, at) {
  const {text, isTyped} = citing;
  const point = at > last.end && readPoint(citing, at, last.lastChapter, true);
  const isSure =
    point &&
    point.hasSign &&
    (isTyped ||
      (text[last.end] !== '.' &&
        !looksLikeClock(point) &&
        point.number.style === DIGITS));
  return isSure &&
    !isAppointment(text, point) &&
    !bookStartedBy(text, point.number)
    ? point
    : null;
}

function readListItem(citing, last) {
  const {text, name, isBracketed} = citing;
  const leavesBracket = isBracketed && /[)\]]/.test(text[last.end]);
  const from = leavesBracket ? last.end + 1 : last.end;
  const afterStop =
    citing.hasVerseComma &&
    last.verse !== null &&
    skip(LISTING_STOP, text, from);
  if (afterStop) {
    return readPoint(citing, afterStop, last.lastChapter, true);
  }
  const sign = matchAt(LIST_SIGN, text, from);
  const at = from + sign[0].length;
  if (!(sign[1] || sign[2] || sign[3] || leavesBracket)) {
    return readUnjoinedItem(citing, last, at);
  }
  const hasVerses = last.verse !== null;
  const startsChapter =
    sign[1] === ';' ||
    (sign[2] && citing.hasVerseComma && skip(COMMA_VERSE, text, at));
  const inVerses = hasVerses && (!startsChapter || hasOneChapter(name.book));
  const point = readPoint(citing, at, last.lastChapter, inVerses);
  if (!point) {
    return inVerses && citing.isWorded
      ? readNthVerse(text, at, {chapter: last.lastChapter, part: ''})
      : null;
  }
  // Only verses are bracketed as optional: "Luke 2:1-14 (15-20)".
  if (
    (sign[3] && !(inVerses && point.isBare)) ||
    !continuesList(citing, last, point, sign)
  ) {
    return null;
  }
  citing.isBracketed = Boolean(sign[3]) || (isBracketed && !leavesBracket);
  // "Romans 8:28; 31" and "1 Cor 15:3; 12-20" can only mean verses.
  return hasVerses && point.isBare && outrunsChapters(citing, point.number)
    ? readPoint(citing, at, last.lastChapter, true)
    : point;
}

function touches(last, passage) {
  if (last.verse === null || passage.verse === null) {
    return (
      last.verse === passage.verse && passage.chapter === last.lastChapter + 1
    );
  }
  return (
    passage.chapter === last.lastChapter &&
    passage.verse === last.lastVerse + 1 &&
    !last.lastPart &&
    !passage.part
  );
}

/** Appends `passage`, or extends the last one if they touch. Returns the last one. */
function addPassage(passages, passage) {
  const last = passages.length > 0 && passages[passages.length - 1];
  if (!(last && last.exists && passage.exists && touches(last, passage))) {
    passages.push(passage);
    return passage;
  }
  last.lastChapter = passage.lastChapter;
  last.lastVerse = passage.lastVerse;
  last.lastPart = passage.lastPart;
  last.end = passage.end;
  return last;
}

/**
 * The passages of the list that begins with the point `first`, one for each
 * unbroken span. Typed lists keep passages that do not exist; prose ends there.
 */
export function readPassages(citing, first) {
  const passages = [];
  citing.style = first.number.style;
  citing.isWorded = first.isMarked;
  for (let from = first; from;) {
    const to = (!from.isClosed && readRangeEnd(citing, from)) || from;
    const passage = toPassage(citing.name.book, from, to);
    if (!passage.exists && !citing.isTyped) {
      break;
    }
    const last = addPassage(passages, passage);
    from = (!to.isClosed || citing.isBracketed) && readListItem(citing, last);
  }
  return passages;
}
