import {hasOneChapter} from './canon.js';
import {DIGITS, ORDINAL, ROMAN, SPOKEN, valueOfWords} from './numbers.js';
import {ahead, DASH, matchAt, skip, SPACE, WORD_END} from './patterns.js';
import {
  isAppointment,
  isMeasure,
  looksLikeClock,
  mayCount,
  pausesAt,
} from './proseClues.js';
import {readBookAt} from './readBook.js';
import {bookStartedBy, isOutlineNumber, readPoint} from './readPoint.js';
import {passageExists} from './reference.js';

// A dash at the start of a line is a bullet, so only spaces may come before it.
const RANGE_SIGN = ahead(`\\.?${SPACE}${DASH} | (?:to|through|thru|until)\\s `);
const ONWARDS = ahead(
  `${SPACE}(?:(ff|sqq|and\\sfollowing(?!\\s[a-z])|(?:${DASH}|to\\sthe\\s|to\\s)${SPACE}end(?!\\s[a-z]))|f|sq)${WORD_END}`,
  '',
);
const NTH_END = ahead(`(?:the\\s )?(${ORDINAL}) verses?${WORD_END}`);
const LIST_SIGN = ahead(
  `\\.?${SPACE}(?:([;；])|[,，&+]|(?=\\sand\\s)|(?=and\\s)|(?=[(\\[]\\d)) (?:(?:and|also|cf\\.?|see|&)\\s ){0,2}[(\\[]?|[)\\]],? (?=\\d)`,
);
const NO_SIGN = ahead(`\\.?${SPACE}(?=\\d)`);
const BOOK_GAP = ahead(`[.,:]?[*_]{0,2},?(?:[-_+](?=\\d))? \\(?`);
const GOES_ON = /[^\S\n]{0,3}(?:and|or)\s/y;
const MAY_GO_ON =
  /[.)\]]?\s{0,3}(?:[-~,;&+([\d\u2010-\u2015\u2212\u301c\ufe58-\uff5e]|and|t[oh]|until|f|sq)/iy;

/** Where the numbers start after a book's name. */
export const afterName = (text, name) => skip(BOOK_GAP, text, name.end);

const toPassage = (book, from, to) => {
  const hasVerses = from.verse !== null || to.verse !== null;
  return {
    book,
    chapter: from.chapter,
    verse: hasVerses ? (from.verse ?? 1) : null,
    part: from.part,
    lastChapter: to.chapter,
    lastVerse: hasVerses
      ? (to.verse ?? book.verses[to.chapter - 1] ?? 1)
      : null,
    lastPart: to.part,
    start: from.start,
    end: to.end,
  };
};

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

function readRangeEnd(citing, from) {
  const {text, name, isTyped} = citing;
  const at = skip(RANGE_SIGN, text, from.end);
  if (!at) {
    return null;
  }
  const inVerses = from.verse !== null;
  const to = readPoint(citing, at, from.chapter, inVerses);
  const nextBook = to
    ? bookStartedBy(text, to.number)
    : readBookAt(text, at, false);
  const isTight = at === from.end + 1 && text[from.end] !== '—';
  if (nextBook?.book === name.book && (isTyped || isTight)) {
    return readPoint(
      citing,
      afterName(text, nextBook),
      1,
      hasOneChapter(name.book),
    );
  }
  if (!to) {
    return inVerses ? readNthVerse(text, at, from) : null;
  }
  // In "Hebrews 12:1-3 John 13" the 3 ends the range.
  if (nextBook && !(isTight && nextBook.meaning.book)) {
    return null;
  }
  if (to.style === ROMAN && to.isBare && from.style !== ROMAN) {
    return null;
  }
  if (isTight) {
    return inVerses && to.isBare && to.verse < from.verse
      ? withDroppedDigits(from, to)
      : to;
  }
  const isAside =
    isOutlineNumber(text, from.end, at) ||
    (to.isBare ? mayCount(text, to.end) : isAppointment(text, to)) ||
    (to.style === SPOKEN && to.value === 1 && to.isBare);
  return !isAside && (isTyped || passageExists(toPassage(name.book, from, to)))
    ? to
    : null;
}

function readNthVerse(text, at, from) {
  const match = matchAt(NTH_END, text, at);
  return (
    match && {
      ...from,
      verse: valueOfWords(match[1]),
      start: at,
      end: at + match[0].length,
    }
  );
}

function continuesList(citing, last, point, isSemicolon) {
  const {text, isTyped} = citing;
  if (
    bookStartedBy(text, point.number) ||
    (isOutlineNumber(text, last.end, point.start) &&
      point.style === DIGITS &&
      !citing.isRoman &&
      point.value <= (last.lastVerse ?? last.lastChapter))
  ) {
    return false;
  }
  if (!point.isBare) {
    return !isAppointment(text, point);
  }
  if (point.style !== DIGITS && point.style !== citing.style) {
    return false;
  }
  if (isTyped) {
    return !isMeasure(text, point.end);
  }
  const previous = point.verse === null ? last.lastChapter : last.lastVerse;
  if (pausesAt(text, point.end) || skip(GOES_ON, text, point.end)) {
    return !(text[point.end] === '/' || isMeasure(text, point.end));
  }
  const isAfterAnd = /and|&/.test(text.slice(last.end, point.start));
  return (
    !isSemicolon &&
    !mayCount(text, point.end) &&
    point.value > previous &&
    (point.verse !== null || isAfterAnd || point.value === previous + 1)
  );
}

function readListItem(citing, last) {
  const {text, name, isTyped} = citing;
  const sign = matchAt(LIST_SIGN, text, last.end);
  if (!sign) {
    const at = skip(NO_SIGN, text, last.end);
    const point =
      at > last.end && readPoint(citing, at, last.lastChapter, true);
    const isSure =
      point?.hasSign &&
      (isTyped || (text[last.end] !== '.' && !looksLikeClock(point)));
    return isSure && !isAppointment(text, point) ? point : null;
  }
  const at = last.end + sign[0].length;
  const isSemicolon = Boolean(sign[1]);
  const inVerses =
    hasOneChapter(name.book) || (last.verse !== null && !isSemicolon);
  // Only lectionaries bracket optional verses: "Luke 2:1-14 (15-20)".
  if (/[()[\]]/.test(sign[0]) && !(isTyped && inVerses)) {
    return null;
  }
  const point = readPoint(citing, at, last.lastChapter, inVerses);
  if (!point) {
    return inVerses && citing.isWorded
      ? readNthVerse(text, at, {...last, chapter: last.lastChapter})
      : null;
  }
  if (!continuesList(citing, last, point, isSemicolon)) {
    return null;
  }
  // "Romans 8:28; 31" can only mean the verse.
  const isVerseAfterAll =
    point.verse === null &&
    last.verse !== null &&
    point.chapter > name.book.verses.length;
  return isVerseAfterAll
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

/**
 * The passages of the list that begins with the point `first`, one for each
 * unbroken span. Typed lists keep passages that do not exist; prose ends there.
 */
export function readPassages(citing, first) {
  const {text, name, isTyped} = citing;
  citing.style = first.style;
  citing.isRoman = first.style === ROMAN;
  citing.isWorded = first.isMarked;
  const passages = [];
  let last = null;
  for (let from = first; from;) {
    const mayGoOn = skip(MAY_GO_ON, text, from.end);
    const to =
      mayGoOn && (readOnwards(citing, from) ?? readRangeEnd(citing, from));
    const passage = toPassage(name.book, from, to || from);
    passage.exists = passageExists(passage);
    if (!passage.exists && !isTyped) {
      break;
    }
    if (passage.exists && last?.exists && touches(last, passage)) {
      const {lastChapter, lastVerse, lastPart, end} = passage;
      Object.assign(last, {lastChapter, lastVerse, lastPart, end});
    } else {
      last = passage;
      passages.push(passage);
    }
    from = mayGoOn && readListItem(citing, last);
  }
  return passages;
}
