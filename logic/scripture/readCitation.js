import {DOUBTFUL, NAME} from './bookNames.js';
import {bookByCode, hasOneChapter} from './canon.js';
import {CARDINAL, DIGITS, ORDINAL, ROMAN, valueOfWords} from './numbers.js';
import {ahead, behind, lookBack, matchAt, skip, WORD_END} from './patterns.js';
import {isCitation, isMeasure} from './proseClues.js';
import {readBookAt} from './readBook.js';
import {afterName, readPassages} from './readPassages.js';
import {
  bookStartedBy,
  isOutlineNumber,
  readPoint,
  readWordedVerse,
} from './readPoint.js';

const NUMBER = `(?:\\d{1,3}|${CARDINAL})`;
const VERSE_OF = `(?:the\\s )?(${ORDINAL})\\s verse|verses?\\s (${NUMBER})(?:(?:[-–]|\\s(?:to|through|and)\\s)(${NUMBER}))?`;
const VERSE_BEHIND = behind(`(?:${VERSE_OF})\\s (?:of|in)\\s `);
const OF_AHEAD = /(?:of|in)\s$/;
const ORDINAL_BEHIND = behind(`(?:the\\s )?(${ORDINAL})\\s `);
const OF_BOOK = ahead(`,?\\s (?:of|in)\\s `);
const CHAPTER_FIRST = ahead(`chapters?\\s (?=${NUMBER})`);
const PSALM_ALONE = ahead(
  `psalm${WORD_END}(?!\\s(?:of\\s(?:the|a)|we|i|that|which|in)\\s|\\s\\d)`,
);
const PSALM_WORD = ahead(`psalm${WORD_END}(?!\\s\\d)`);

const startCiting = (text, name, isTyped) => ({
  text,
  name,
  isTyped,
  style: DIGITS,
  isRoman: false,
  isWorded: false,
});

// "verse 16 of John 3": the verses come before a whole chapter.
function withVersesBefore(text, passages, floor) {
  const [passage] = passages;
  const isOneChapter =
    passages.length === 1 &&
    passage.verse === null &&
    passage.chapter === passage.lastChapter;
  const match =
    isOneChapter &&
    OF_AHEAD.test(text.slice(Math.max(0, passage.start - 3), passage.start)) &&
    lookBack(VERSE_BEHIND, text, passage.start, floor, 70);
  if (match) {
    const [, whole, nth, first, last] = match;
    const [verse, lastVerse] = [nth ?? first, nth ?? last ?? first].map(
      valueOfWords,
    );
    const isUnbroken = !/\sand\s/.test(whole) || lastVerse <= verse + 1;
    if (
      isUnbroken &&
      verse >= 1 &&
      verse <= lastVerse &&
      lastVerse <= passage.book.verses[passage.chapter - 1]
    ) {
      Object.assign(passage, {
        verse,
        lastVerse,
        start: passage.start - whole.length,
      });
    }
  }
  return passages;
}

function finish(citing, first, start, floor) {
  const passages = readPassages(citing, first);
  if (!passages.length) {
    return null;
  }
  passages[0].start = start;
  return withVersesBefore(citing.text, passages, floor);
}

/**
 * The passages cited by the book `name` and the numbers after it, or null.
 * Unless `isTyped`, the words around them must also read as a citation.
 */
export function readCitation(text, name, floor, isTyped) {
  const at = afterName(text, name);
  const citing = startCiting(text, name, isTyped);
  const isShort = hasOneChapter(name.book);
  const first = readPoint(citing, at, isShort ? 1 : 0, isShort);
  if (!first || (first.isBare && isOutlineNumber(text, name.end, at))) {
    return null;
  }
  // In "Mark 2 Corinthians 5" the 2 belongs to the next book.
  if (
    first.isBare &&
    bookStartedBy(text, first.number)?.meaning.book === null
  ) {
    return null;
  }
  const isBelieved = isTyped
    ? !(first.isBare && isMeasure(text, first.end)) &&
      !(first.style === ROMAN && at === name.end)
    : isCitation(text, name, first);
  return isBelieved ? finish(citing, first, name.start, floor) : null;
}

function citeChapter(text, name, chapter, start, floor, isTyped) {
  const verse = readWordedVerse(text, name.end);
  const first = {
    chapter,
    verse: verse?.value ?? null,
    part: '',
    start,
    end: verse?.end ?? name.end,
    style: DIGITS,
    isMarked: true,
  };
  return finish(startCiting(text, name, isTyped), first, start, floor);
}

function readBookAfterOf(text, at) {
  const start = skip(OF_BOOK, text, at);
  const name = start && readBookAt(text, start, false);
  const isName =
    name?.book &&
    name.meaning.kind !== DOUBTFUL &&
    (name.isCapitalised || !name.meaning.isEveryday);
  // "the last chapter of John's life"
  return isName && !/^['’]s/.test(text.slice(name.end, name.end + 2))
    ? name
    : null;
}

/** Where "the fifth " starts before `at`, with its value; or null. */
export function ordinalBefore(text, at, floor) {
  const match =
    /(?:st|nd|d|th)\s{1,16}$/i.test(text.slice(Math.max(floor, at - 18), at)) &&
    lookBack(ORDINAL_BEHIND, text, at, floor, 50);
  return match
    ? {start: at - match[1].length, value: valueOfWords(match[2])}
    : null;
}

/**
 * "the fifth chapter of Matthew", "chapter 5 of Matthew" or "the 23rd Psalm",
 * where the word "chapter" or "Psalm" runs from `at` to `end`.
 */
export function readNumberFirst(text, at, end, floor, isTyped) {
  const nth = ordinalBefore(text, at, floor);
  if (nth && skip(text[at] === 'P' ? PSALM_WORD : PSALM_ALONE, text, at)) {
    const name = {book: bookByCode('PSA'), meaning: {kind: NAME}, end};
    return citeChapter(text, name, nth.value, nth.start, floor, isTyped);
  }
  if (!/^chap/i.test(text.slice(at, end))) {
    return null;
  }
  const named = nth && readBookAfterOf(text, end);
  if (named) {
    return citeChapter(text, named, nth.value, nth.start, floor, isTyped);
  }
  if (!matchAt(CHAPTER_FIRST, text, at)) {
    return null;
  }
  // The numbers are read once to find the book, and again to check them against it.
  const readAs = (book, typed) => {
    const citing = startCiting(text, {book, end: at}, typed);
    const first = readPoint(citing, at, 0, false);
    return first ? readPassages(citing, first) : [];
  };
  const draft = readAs(bookByCode('PSA'), true);
  const name =
    draft.length > 0 && readBookAfterOf(text, draft[draft.length - 1].end);
  const passages = name
    ? readAs(name.book, true).filter(({exists}) => exists || isTyped)
    : [];
  if (!passages.length) {
    return null;
  }
  passages[passages.length - 1].end = name.end;
  return withVersesBefore(text, passages, floor);
}
