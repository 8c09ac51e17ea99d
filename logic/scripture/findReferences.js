import {NUMBER_WORD} from './numbers.js';
import {isDigit, isLetter, skip} from './patterns.js';
import {readBookBefore} from './readBook.js';
import {ordinalBefore, readCitation, readNumberFirst} from './readCitation.js';
import {toReference} from './reference.js';

// Numbers are far rarer than words, so the scan stops only where a chapter could
// be given, and looks back from there for a book.
const LANDMARK = new RegExp(
  `\\d+(?:[:.,]\\d+){0,8}|\\b(?:[ivxlc]{2,8}|[ivxlc](?=[.:,]|\\s\\d)|${NUMBER_WORD}|ch(?:ap(?:ter)?s?|pt|s)?|psalm|verses?|vs)(?![a-z])`,
  'gi',
);
const CHAPTER_AND_VERSE = /\d{1,3}(?::\d)?/y;
const LONGEST_GAP = 20;

function readNameFirst(text, at, floor) {
  let end = at;
  const limit = Math.max(floor, at - LONGEST_GAP);
  for (
    let code;
    end > limit && !isLetter((code = text.charCodeAt(end - 1)));
    end -= 1
  ) {
    if (isDigit(code)) {
      return null;
    }
  }
  const name = readBookBefore(
    text,
    end,
    floor,
    skip(CHAPTER_AND_VERSE, text, at) > 0,
  );
  if (!name) {
    return null;
  }
  const passages = name.book && readCitation(text, name, floor, false);
  if (passages || !name.meaning.book || name.book === name.meaning.book) {
    return passages;
  }
  // 2 John has no 3:16, so the 2 of "2 John 3:16" numbers something else.
  const gospel = {...name, book: name.meaning.book, start: name.wordStart};
  return readCitation(text, gospel, floor, false);
}

function readAtLandmark(text, at, end, floor) {
  const passages = readNameFirst(text, at, floor);
  if (passages || end - at < 5 || !/[cp]/i.test(text[at])) {
    return passages;
  }
  const nth = ordinalBefore(text, at, floor);
  return (
    readNumberFirst(text, at, end, floor, false) ??
    (nth && readNameFirst(text, nth.start, floor))
  );
}

/** Every reference in running prose, in order, with its `start` and `end` in `text`. */
export function findReferences(text) {
  const references = [];
  let floor = 0;
  LANDMARK.lastIndex = 0;
  for (let match; (match = LANDMARK.exec(text));) {
    const passages = readAtLandmark(
      text,
      match.index,
      LANDMARK.lastIndex,
      floor,
    );
    if (passages) {
      for (let index = 0; index < passages.length; index += 1) {
        const reference = toReference(passages[index]);
        reference.start = passages[index].start;
        floor = reference.end = passages[index].end;
        references.push(reference);
      }
      LANDMARK.lastIndex = Math.max(floor, LANDMARK.lastIndex);
    }
  }
  return references;
}
