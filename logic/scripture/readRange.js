import {hasOneChapter} from './canon.js';
import {anyWordFor, ENGLISH, OTHER_LANGUAGES} from './languages/index.js';
import {ORDINAL, ROMAN, SPOKEN} from './numbers.js';
import {ahead, DASH, matchAt, skip, SPACE, WORD_END} from './patterns.js';
import {isAppointment, isOutlineNumber, mayCount} from './proseClues.js';
import {bookStartedBy, readBookAt} from './readBook.js';
import {ordinalNumber, readPoint} from './readPoint.js';
import {toPassage} from './reference.js';

// A dash at the start of a line is a bullet, so only spaces may come before it.
const RANGE_SIGN = ahead(
  `\\.?${SPACE}${DASH} |(?=\\s) (?:${anyWordFor('to', [ENGLISH])}|${anyWordFor('to', OTHER_LANGUAGES)}(?=\\s\\d))\\s `,
);
const ONWARDS = ahead(
  `${SPACE}(?:(ff|FF|sqq|ss|and\\sfollowing(?!\\s[a-z])|(?:${DASH}|to\\sthe\\s|to\\s)${SPACE}end(?!\\s[a-z]))|f|sq|(?<=\\d)s)${WORD_END}`,
  '',
);
const NTH_VERSE = ahead(`(?:the\\s )?(${ORDINAL}) verses?${WORD_END}`);
const BOOK_GAP = ahead('[.,:]?[*_]{0,2},?(?:[-_+](?=\\d))? \\(?');

/** Where the numbers start after a book's name. */
export const afterName = (text, name) => skip(BOOK_GAP, text, name.end);

/** "the fifth verse", in the same chapter as `from`. */
export function readNthVerse(text, at, from) {
  const match = matchAt(NTH_VERSE, text, at);
  const number = match && ordinalNumber(match, at);
  return (
    number && {...from, verse: number.value, start: at, end: number.end, number}
  );
}

// "ff" runs to the end, and "f" takes in one more.
function readOnwards({text, name: {book}}, from) {
  const match = matchAt(ONWARDS, text, from.end);
  if (!match) {
    return null;
  }
  const key = from.verse === null ? 'chapter' : 'verse';
  const last =
    from.verse === null ? book.verses.length : book.verses[from.chapter - 1];
  const reach = match[1] ? last : Math.min(from[key] + 1, last);
  return {
    ...from,
    [key]: Math.max(from[key], reach || 0),
    part: '',
    end: from.end + match[0].length,
  };
}

// "119:105-12" ends at verse 112.
function withDroppedDigits(from, to) {
  const [first, last] = [String(from.verse), String(to.verse)];
  const verse = Number(first.slice(0, -last.length) + last);
  return first.length > last.length && verse > from.verse ? {...to, verse} : to;
}

// A spaced dash or a "to" may lead to an aside: "Proverbs 3:5 — 2 verses".
function endsLooseRange({text, name, isTyped}, from, to) {
  const isAside =
    isOutlineNumber(text, from.end, to.start) ||
    (to.isBare ? mayCount(text, to.end) : isAppointment(text, to)) ||
    (to.isBare && to.number.style === SPOKEN && to.number.value === 1);
  return !isAside && (isTyped || toPassage(name.book, from, to).exists);
}

function readAfterSign(citing, from, at) {
  const {text, name, isTyped} = citing;
  const inVerses = from.verse !== null;
  const isTight = at === from.end + 1 && text[from.end] !== '—';
  const to = readPoint(citing, at, from.chapter, inVerses);
  const nextBook = to
    ? !to.isClosed && bookStartedBy(text, to.number)
    : readBookAt(text, at, false);
  if (nextBook) {
    if (nextBook.book === name.book && (isTyped || isTight)) {
      return readPoint(
        citing,
        afterName(text, nextBook),
        1,
        hasOneChapter(name.book),
      );
    }
    // In "Hebrews 12:1-3 John 13" the 3 ends the range.
    return isTight && nextBook.meaning.book ? to : null;
  }
  if (!to) {
    return inVerses ? readNthVerse(text, at, from) : null;
  }
  if (to.isBare && to.number.style === ROMAN && citing.style !== ROMAN) {
    return null;
  }
  // "Apg 7, 54 - 8, 3"
  if (
    citing.hasVerseComma &&
    to.isBare &&
    to.verse === from.chapter + 1 &&
    to.verse < from.verse
  ) {
    return readPoint(citing, at, from.chapter, false);
  }
  if (isTight) {
    return to.isBare && to.verse < from.verse
      ? withDroppedDigits(from, to)
      : to;
  }
  return endsLooseRange(citing, from, to) ? to : null;
}

/** The point where a range that starts at `from` ends, or null if `from` stands alone. */
export function readRangeEnd(citing, from) {
  const at = skip(RANGE_SIGN, citing.text, from.end);
  return (at && readAfterSign(citing, from, at)) || readOnwards(citing, from);
}
