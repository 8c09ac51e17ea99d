// "rom 8 28", "Romans 6. 16-23" and "John 3,16" have no sign that only a verse would
// have: a comma also lists chapters, and a stop also ends a sentence.
import {NAME} from './bookNames.js';
import {highestVerse} from './canon.js';
import {DIGITS, partEnd, readNumber, ROMAN, runsOn, SPOKEN} from './numbers.js';
import {ahead, DASH, matchAt, skip, SPACE} from './patterns.js';
import {
  endsPhrase,
  foreignness,
  isMeasure,
  mayCount,
  startsSentence,
  surelyCounts,
} from './proseClues.js';
import {bookStartedBy} from './readBook.js';

const SIGN = ahead(`[.,;]?${SPACE}`);
const RANGE_END = ahead(`[a-e]?${SPACE}${DASH}${SPACE}(\\d{1,3})(?![\\d:])`);
const THIRD_ITEM = /(?:,? (?:and|or|&)|,) (\d{1,3})(?![\d:])/y;
const PSALMS = /psalms|pss/iy;
const OUTLINE_POINT = /\d(?:\. ["“]?[A-Z]|\) )/y;
const OTHER_POINT = /(?:^|\n|[a-z][.:?!] )(\d)[.)] /g;
const LONGEST_POINT = 1000;

/** Whether `number`, or the range that it starts, goes past the book's last chapter. */
export const outrunsChapters = ({text, name}, number) =>
  Math.max(number.value, matchAt(RANGE_END, text, number.end)?.[1] ?? 0) >
  name.book.verses.length;

const isForeign = ({text, name}, at) =>
  name.meaning?.isEnglish === false || foreignness(text, at) > 0;

// "Luke 17, 10 lepers" and "Romans 6. 16 people came" go on with something else.
function readsAsVerse(citing, verse) {
  const {text, isTyped} = citing;
  const rangeEnd = skip(RANGE_END, text, verse.end);
  if (isTyped || rangeEnd) {
    return isTyped || !surelyCounts(text, rangeEnd);
  }
  const end = partEnd(text, verse.end);
  return (
    verse.style === DIGITS &&
    (endsPhrase(text, end) || text[end] === 'f' || isForeign(citing, end))
  );
}

// "Psalms 23, 4", "Romans 8, 9" and "Genesis 12, 15 and 17"
function listsChapters(citing, chapter, verse, isJoined) {
  const {text, name} = citing;
  if (citing.listsChapters || skip(PSALMS, text, name.start ?? 0)) {
    return true;
  }
  if (citing.hasVerseComma) {
    return false;
  }
  const third = Number(matchAt(THIRD_ITEM, text, verse.end)?.[1] ?? 0);
  citing.listsChapters =
    verse.value === chapter.value + 1
      ? third > 0 || !isForeign(citing, verse.start)
      : !isJoined &&
        name.meaning?.kind === NAME &&
        chapter.value < verse.value &&
        verse.value + 1 < third &&
        third <= name.book.verses.length &&
        !isForeign(citing, verse.start);
  return citing.listsChapters;
}

function isVerseAfterComma(citing, chapter, verse) {
  const isJoined = verse.start === chapter.end + 1;
  return (
    (isJoined || readsAsVerse(citing, verse)) &&
    (outrunsChapters(citing, verse) ||
      !listsChapters(citing, chapter, verse, isJoined))
  );
}

// In "1. We died, as in Romans 6. 2. We are free", the 2 numbers the next point.
function continuesOutline(text, {value, start}) {
  if (!skip(OUTLINE_POINT, text, start)) {
    return false;
  }
  const near = text.slice(
    Math.max(0, start - LONGEST_POINT),
    start + LONGEST_POINT,
  );
  const points = [...near.matchAll(OTHER_POINT)];
  return points.some(([, other]) => Math.abs(other - value) === 1);
}

const isVerseAfterStop = (citing, verse) =>
  readsAsVerse(citing, verse) &&
  (citing.text[citing.name.end] === '.' ||
    citing.text[citing.name.start - 1] === '(' ||
    !continuesOutline(citing.text, verse));

function isVerse(citing, chapter, verse) {
  const {text, isTyped, name} = citing;
  const sign = text[chapter.end];
  const exists = verse.value <= highestVerse(name.book, chapter.value);
  if (sign === ',') {
    return exists && isVerseAfterComma(citing, chapter, verse);
  }
  if (sign === ';') {
    // "Rom 8;28", for want of the Shift key
    return (
      exists &&
      verse.start === chapter.end + 1 &&
      outrunsChapters(citing, verse)
    );
  }
  return (
    isTyped ||
    (exists &&
      (sign === '.'
        ? isVerseAfterStop(citing, verse)
        : !mayCount(text, verse.end) && !startsSentence(text, verse.end)))
  );
}

/** The verse after the number `chapter` and a comma, a stop or a space; or null. */
export function readUnsignedVerse(citing, chapter) {
  const {text, isTyped} = citing;
  const at = skip(SIGN, text, chapter.end);
  const verse = at > chapter.end && readNumber(text, at);
  const isAfterComma = text[chapter.end] === ',';
  const isOtherThing =
    !verse ||
    (verse.style === ROMAN && !(isTyped && chapter.style === ROMAN)) ||
    (verse.style === SPOKEN && chapter.style === ROMAN) ||
    bookStartedBy(text, verse) ||
    runsOn(text, partEnd(text, verse.end), isAfterComma) ||
    isMeasure(text, verse.end);
  if (isOtherThing || !isVerse(citing, chapter, verse)) {
    return null;
  }
  citing.hasVerseComma ||= isAfterComma;
  return verse;
}
