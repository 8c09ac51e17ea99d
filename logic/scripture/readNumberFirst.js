import {DOUBTFUL} from './bookNames.js';
import {bookByCode} from './canon.js';
import {anyWordFor} from './languages/index.js';
import {ORDINAL, SPOKEN, valueOfWords} from './numbers.js';
import {ahead, behind, isCapital, lookBack, matchAt, skip} from './patterns.js';
import {readBookAt} from './readBook.js';
import {asCitation, startCiting} from './readCitation.js';
import {readPassages} from './readPassages.js';
import {readPoint, readWordedVerse} from './readPoint.js';

const ORDINAL_BEHIND = behind(`(?:the\\s )?(${ORDINAL})\\s `);
const OF = ahead(`,?\\s ${anyWordFor('of')}\\s `);
const UP_TO_OF = ahead(`[^]{1,60}?\\s${anyWordFor('of')}\\s`);
const CHAPTER = ahead(
  `(?:${anyWordFor('chapters')}|${anyWordFor('chapter')})\\b`,
);
// "the first psalm I learned" is not Psalm 1.
const PSALM =
  /(?:Psalm|PSALM|psalm(?!\s(?:of\s(?:the|a)|we|[Ii]|that|which|in)\s))\b(?!\s\d)/y;

/** `{start, value}` of "the fifth " before `at`, or null. */
export function readNthBehind(text, at, floor) {
  const match = lookBack(ORDINAL_BEHIND, text, at, floor);
  return (
    match && {
      start: at - match[1].length,
      value: valueOfWords(match[2]),
      style: SPOKEN,
    }
  );
}

function readBookAfterOf(text, at) {
  const start = skip(OF, text, at);
  const name = start && readBookAt(text, start, false);
  const isBook =
    name &&
    name.book &&
    !name.book.isOutside &&
    name.meaning.kind !== DOUBTFUL &&
    (!name.meaning.isEveryday || isCapital(text.charCodeAt(name.wordStart))) &&
    // "the second chapter of John's life"
    !/^['’]s/.test(text.slice(name.end, name.end + 2));
  return isBook ? name : null;
}

function citeNthChapter(text, name, nth, floor, isTyped) {
  const verse = readWordedVerse(text, name.end);
  const first = {
    chapter: nth.value,
    verse: verse?.value ?? null,
    part: '',
    start: nth.start,
    end: verse?.end ?? name.end,
    number: nth,
    isMarked: true,
  };
  return asCitation(
    text,
    readPassages(startCiting(text, name, isTyped), first),
    nth.start,
    floor,
  );
}

function readChapters(text, at, book) {
  const citing = startCiting(text, {book, end: at}, true);
  const first = readPoint(citing, at, 0, false);
  return first ? readPassages(citing, first) : [];
}

// The numbers are read once to reach the book, and again to check them against it.
function citeNumberedChapter(text, at, floor, isTyped) {
  const near = matchAt(UP_TO_OF, text, at)?.[0];
  const length = near && readChapters(near, 0, bookByCode('PSA')).pop()?.end;
  const name = length && readBookAfterOf(text, at + length);
  const passages = name
    ? readChapters(text, at, name.book).filter(({exists}) => exists || isTyped)
    : [];
  if (passages.length) {
    passages[passages.length - 1].end = name.end;
  }
  return asCitation(text, passages, at, floor);
}

/**
 * The passages of "the fifth chapter of Matthew", "chapter 5 of Matthew" or "the
 * 23rd Psalm", where the word "chapter" or "Psalm" is at `at`; or null.
 */
export function readNumberFirst(text, at, floor, isTyped) {
  const psalmEnd = skip(PSALM, text, at);
  const chapterEnd = skip(CHAPTER, text, at);
  const nth = (psalmEnd || chapterEnd) && readNthBehind(text, at, floor);
  const name =
    nth &&
    (psalmEnd
      ? {book: bookByCode('PSA'), end: psalmEnd}
      : readBookAfterOf(text, chapterEnd));
  if (name) {
    return citeNthChapter(text, name, nth, floor, isTyped);
  }
  return chapterEnd ? citeNumberedChapter(text, at, floor, isTyped) : null;
}
