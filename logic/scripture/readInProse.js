import {isCapital, LETTER, matchAt, skip} from './patterns.js';
import {readBookEndingWith} from './readBook.js';
import {readCitation} from './readCitation.js';
import {readNthBehind, readNumberFirst} from './readNumberFirst.js';

const WORD_BEHIND = new RegExp(
  `(?<=(${LETTER}{1,23})([^A-Za-z\\d\\u00c0-\\u024f\\u0300-\\u036f]{0,20}))`,
  'y',
);
const CHAPTER_AND_VERSE = /\d{1,3}:\d/y;
const CHAPTER_WORD = /ch?ap|kap|psalm/iy;

function readNameFirst(text, at, floor) {
  const match = matchAt(WORD_BEHIND, text, at);
  if (!match) {
    return null;
  }
  const start = at - match[2].length - match[1].length;
  const allowsMisspelling =
    isCapital(text.charCodeAt(start)) || skip(CHAPTER_AND_VERSE, text, at) > 0;
  const name =
    start >= floor &&
    readBookEndingWith(text, match[1], start, floor, allowsMisspelling);
  if (!name || !name.book) {
    return null;
  }
  const passages = readCitation(text, name, floor, false);
  if (passages || !name.meaning.book || name.book === name.meaning.book) {
    return passages;
  }
  // 2 John has no 3:16, so the 2 of "2 John 3:16" numbers something else.
  return readCitation(
    text,
    {...name, book: name.meaning.book, start},
    floor,
    false,
  );
}

function readFromChapterWord(text, at, floor) {
  const passages = readNumberFirst(text, at, floor, false);
  // "Romans, the eighth chapter"
  const nth = !passages && readNthBehind(text, at, floor);
  return nth ? readNameFirst(text, nth.start, floor) : passages;
}

/** The passages of the citation around the landmark at `at`, or null. It starts at `floor` or later. */
export const readInProse = (text, at, floor) =>
  readNameFirst(text, at, floor) ??
  (skip(CHAPTER_WORD, text, at) ? readFromChapterWord(text, at, floor) : null);
