import {hasOneChapter} from './canon.js';
import {isCitation} from './isCitation.js';
import {
  CARDINAL,
  DIGITS,
  ORDINAL,
  readNumber,
  ROMAN,
  valueOfWords,
} from './numbers.js';
import {behind, lookBack} from './patterns.js';
import {isMeasure, isOutlineNumber} from './proseClues.js';
import {bookStartedBy} from './readBook.js';
import {readPassages} from './readPassages.js';
import {readPoint} from './readPoint.js';
import {afterName} from './readRange.js';
import {toPassage} from './reference.js';

const NUMBER = `(?:\\d{1,3}|${CARDINAL})`;
const VERSES_BEHIND = behind(
  `(?:(?:the\\s )?(${ORDINAL})\\s verse|verses?\\s (${NUMBER})(?:([-–]|\\s(?:to|through|and)\\s)(${NUMBER}))?)\\s (?:of|in)\\s `,
);

/** The state of one citation while it is read. `style` is that of its first number. */
export const startCiting = (text, name, isTyped) => ({
  text,
  name,
  isTyped,
  style: DIGITS,
  isWorded: false,
  isBracketed: false,
  hasVerseComma: false,
  listsChapters: false,
});

// "verse 16 of John 3"
function withVersesBefore(text, passage, floor) {
  const match = lookBack(VERSES_BEHIND, text, passage.start, floor);
  if (!match) {
    return passage;
  }
  const [, words, nth, first, join = '', last] = match;
  const {book, chapter, start, end} = passage;
  const [from, to] = [nth ?? first, nth ?? last ?? first].map((verse) => ({
    chapter,
    verse: valueOfWords(verse),
    part: '',
    start: start - words.length,
    end,
  }));
  const narrowed = toPassage(book, from, to);
  const isUnbroken = !join.includes('and') || to.verse === from.verse + 1;
  return narrowed.exists && isUnbroken ? narrowed : passage;
}

/** `passages` as a citation that begins at `start`, or null if there are none. */
export function asCitation(text, passages, start, floor) {
  const first = passages[0];
  if (!first) {
    return null;
  }
  first.start = start;
  if (first.verse === null && first.chapter === first.lastChapter) {
    passages[0] = withVersesBefore(text, first, floor);
  }
  return passages;
}

// "Jonah" above "1. He ran", or "Mark" before "2 Corinthians 5"
const startsSomethingElse = (text, name, point) =>
  isOutlineNumber(text, name.end, point.start) ||
  bookStartedBy(text, point.number)?.meaning.book === null;

const isTypedCitation = (text, name, {isBare, start, end, number}) =>
  !(isBare && isMeasure(text, end)) &&
  !(number.style === ROMAN && start === name.end);

function readAsBook(text, name, floor, isTyped) {
  const citing = startCiting(text, name, isTyped);
  const isShort = hasOneChapter(name.book);
  const first = readPoint(
    citing,
    afterName(text, name),
    isShort ? 1 : 0,
    isShort,
  );
  const isCited =
    first &&
    !(first.isBare && startsSomethingElse(text, name, first)) &&
    (isTyped ? isTypedCitation : isCitation)(text, name, first);
  return isCited
    ? asCitation(text, readPassages(citing, first), name.start, floor)
    : null;
}

/**
 * The passages cited by the book `name` and the numbers after it, or null.
 * Unless `isTyped`, the words around them must also read as a citation.
 */
export function readCitation(text, name, floor, isTyped) {
  const {otherwise, book} = name.meaning;
  // Habakkuk has no chapter 11, so "Hb 11,1" is another language's Hebrews.
  const chapter =
    otherwise &&
    name.book === book &&
    readNumber(text, afterName(text, name))?.value;
  const isOther =
    chapter > book?.highest.length &&
    chapter <= otherwise?.highest.length &&
    !hasOneChapter(book);
  return readAsBook(
    text,
    isOther ? {...name, book: otherwise} : name,
    floor,
    isTyped,
  );
}
