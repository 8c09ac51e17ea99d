// A shortcut through the grammar for the form that most citations take, such as
// "Rom. 3:23-24, 26; 5:8". It declines whatever could be read in another way, and
// a property test holds it to the grammar's answers.
import {ABBREVIATION, DOUBTFUL} from './bookNames.js';
import {hasOneChapter} from './canon.js';
import {LANDMARK_WORD} from './landmarks.js';
import {anyOf, matchAt, skip} from './patterns.js';
import {looksLikeClock} from './proseClues.js';
import {readBookAt} from './readBook.js';
import {addPassage, JOINING_WORD} from './readPassages.js';
import {toPassage} from './reference.js';

const VERSES = '(\\d{1,3})(?:[-–](\\d{1,3}))?';
// A bracket, a quotation or a blank line surely ends a citation.
const CLOSE = '(?=([.,;]?\\)|[.,:]? ["“]|\\.?\\n\\n)|)';
const NAME_BEHIND =
  '(?<=(?:^|[\\s(])((?:[123] |Song of )?[A-Z][a-z]{1,14}\\.?) \\d{1,3})';
// The empty group stands for the name, so that every item has the same groups.
const NEXT_ITEM = new RegExp(
  `(?:, ?|; ?(?=\\d{1,3}:))(?:(\\d{1,3}):)?()${VERSES}${CLOSE}`,
  'y',
);

// The 2 of "2 Peter 3". None of these is a book without its number, as John is.
const BOOK_NUMBER =
  '(?<=[\\s(][12]) (?:Sam(?:uel)?|Kings|Chr(?:on(?:icles)?)?|Cor(?:inthians)?|Thes(?:s(?:alonians)?)?|Tim(?:othy)?|Pet(?:er)?)\\.? \\d';

/** Matches any number but a book's. In a plain citation it also takes the name before and the verses after. */
export const NUMBER_OR_CITATION = `(\\d{1,3})(?!${BOOK_NUMBER})(?:${NAME_BEHIND}(?::${VERSES})?${CLOSE}|)`;
const [CHAPTER, NAME, VERSE, LAST_VERSE, CLOSING] = [1, 2, 3, 4, 5];

const LINKING_WORD = anyOf(
  `${JOINING_WORD} to through thru until at in from beginning starting reading the a`,
);
const MORE_NUMBERS = `(?:${LINKING_WORD}\\s){0,4}(?:[^a-z]|${LANDMARK_WORD}|(?:[a-z]{3,10}(?:st|nd|rd|th)|following|end)\\b)`;
const SUFFIX = "(?:ff?|sqq?|[ap]\\.?m|o['’]clock)\\b";
// A last number of 1, 2 or 3 may start the next book's name.
const SENTENCE_AHEAD = new RegExp(
  `(?<![ ,–-][123])(?:[.,;]? (?!${MORE_NUMBERS}|${SUFFIX})|; [123] (?!and|${LANDMARK_WORD})[a-z]{3})`,
  'iy',
);
const VERB_AHEAD = / (?:says|tells|is|we)\b/y;
// Words before a name can make it another book, a person, or the chapter of a verse.
const CLEAR_BEHIND =
  /(?<=\(|\n\n(?<![\dIi]\W{2,3})|[,;"”] |[a-z]{4}\. |(?:as|is|ys|\W) [iI]n |\n[-*•] |(?:\d\d|[5-9])\n|\b(?:[Ss]ee|[Cc]ompare|[Rr]ead) )/y;
// The next line of a list of readings.
const NAME_BELOW =
  /(?:\n[-*•] |(?<![ ,–-][1-4])\n)((?:[123] )?[A-Z][a-z]{2,14}\.?) \d/y;

const plainNames = new Map();

function learnName(written) {
  const name = readBookAt(written, 0, false);
  const hasStop = written.endsWith('.');
  if (
    !name?.book ||
    name.start > 0 ||
    (name.meaning.kind === DOUBTFUL && !hasStop)
  ) {
    return null;
  }
  const {book, meaning} = name;
  plainNames.set(written, {
    book,
    needsRoom: meaning.book?.code === 'JHN' || book.code === 'JER',
    takesChapter:
      !hasOneChapter(book) && (!hasStop || meaning.kind === ABBREVIATION),
  });
  return plainNames.get(written);
}

const plainName = (written) =>
  written && (plainNames.get(written) ?? learnName(written));

/** Whether what follows surely ends a citation. `isDoubtful` if its last number could count a word. */
const endsPlainly = (text, end, isDoubtful) =>
  text[end] === '\n'
    ? plainName(matchAt(NAME_BELOW, text, end)?.[1])
    : skip(isDoubtful ? VERB_AHEAD : SENTENCE_AHEAD, text, end);

function readChapter(text, {book, takesChapter}, match, start, end) {
  const from = {chapter: +match[CHAPTER], verse: null, part: '', start, end};
  const passage = toPassage(book, from, from);
  const isPlain =
    takesChapter &&
    passage.exists &&
    (match[CLOSING] || endsPlainly(text, end, text[end] === ' '));
  return isPlain ? [passage] : null;
}

function readVerses(text, book, first, citationStart, firstEnd) {
  const passages = [];
  let chapter = 0;
  for (let item = first, start = citationStart, end = firstEnd; ;) {
    const hasChapter = item[CHAPTER] !== undefined;
    chapter = hasChapter ? +item[CHAPTER] : chapter;
    const from = {chapter, verse: +item[VERSE], part: '', start, end};
    const to = item[LAST_VERSE]
      ? {chapter, verse: +item[LAST_VERSE], part: '', start, end}
      : from;
    const passage = toPassage(book, from, to);
    if (!passage.exists) {
      return null;
    }
    const isLater =
      hasChapter || from.verse > passages[passages.length - 1].lastVerse;
    addPassage(passages, passage);
    if (item[CLOSING]) {
      return passages;
    }
    const next = text[end];
    NEXT_ITEM.lastIndex = end;
    item = (next === ',' || next === ';') && NEXT_ITEM.exec(text);
    if (!item) {
      // A word after a bare verse or a clock time may be what the number counts.
      const isDoubtful = next === ' ' && (!hasChapter || looksLikeClock(from));
      return isLater && endsPlainly(text, end, isDoubtful) ? passages : null;
    }
    start = text[end + 1] === ' ' ? end + 2 : end + 1;
    end = NEXT_ITEM.lastIndex;
  }
}

/** The passages of the citation that a match of `NUMBER_OR_CITATION` begins, or null. */
export function readPlainCitation(text, match, floor) {
  const written = match[NAME];
  const name = plainName(written);
  if (!name) {
    return null;
  }
  const start = match.index - 1 - written.length;
  const end = match.index + match[0].length;
  const hasVerse = match[VERSE] !== undefined;
  if (
    start < floor ||
    ((name.needsRoom || !hasVerse) && !skip(CLEAR_BEHIND, text, start))
  ) {
    return null;
  }
  return hasVerse
    ? readVerses(text, name.book, match, start, end)
    : readChapter(text, name, match, start, end);
}
