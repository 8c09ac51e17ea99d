import {NUMBER_WORD} from './numbers.js';
import {LETTER} from './patterns.js';
import {readBookEndingWith} from './readBook.js';
import {readCitation} from './readCitation.js';
import {ordinalBefore, readNumberFirst} from './readNumberFirst.js';
import {toReference} from './reference.js';

// Numbers are far rarer than words, so the scan stops only where a chapter could
// be given, and looks back from there for a book.
const LANDMARK = new RegExp(
  `\\d[\\d:.,]{0,30}|\\b(?:[ivxlc]{2,8}|[ivxlc](?=[.:,]|\\s\\d)|${NUMBER_WORD}|hundred|ch(?:ap(?:ter)?s?|pt|s)?|psalm|verses?|vs)(?![a-z])`,
  'gi',
);
const WORD_BEHIND = new RegExp(
  `(?<=(${LETTER}{2,21})([^A-Za-z\\d]{0,20}))`,
  'y',
);

function readNameFirst(text, at, floor, hasVerse) {
  WORD_BEHIND.lastIndex = at;
  const match = WORD_BEHIND.exec(text);
  if (!match) {
    return null;
  }
  const start = at - match[2].length - match[1].length;
  const name =
    start >= floor &&
    readBookEndingWith(text, match[1], start, floor, hasVerse);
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
  const nth = !passages && ordinalBefore(text, at, floor);
  return nth ? readNameFirst(text, nth.start, floor, false) : passages;
}

/** Every reference in running prose, in order, with its `start` and `end` in `text`. */
export function findReferences(text) {
  const references = [];
  let floor = 0;
  LANDMARK.lastIndex = 0;
  for (let match; (match = LANDMARK.exec(text));) {
    const {0: landmark, index: at} = match;
    const passages =
      readNameFirst(text, at, floor, landmark.includes(':')) ??
      (/^(?:chap|psalm)/i.test(landmark) &&
        readFromChapterWord(text, at, floor));
    if (passages) {
      for (let index = 0; index < passages.length; index += 1) {
        const reference = toReference(passages[index]);
        reference.start = passages[index].start;
        floor = reference.end = passages[index].end;
        references.push(reference);
      }
      LANDMARK.lastIndex = Math.max(floor, at + 1);
    }
  }
  return references;
}
