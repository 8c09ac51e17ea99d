import {DOUBTFUL, meaningOf, NAME} from './bookNames.js';
import {anyWordFor, LANGUAGES} from './languages/index.js';
import {correctSpelling} from './misspellings.js';
import {
  ahead,
  anyOf,
  behind,
  LETTER,
  lookBack,
  matchAt,
  skip,
  WORD_END,
  wordSet,
} from './patterns.js';
import {MONTH} from './proseClues.js';

const NUMBER_WORDS = Object.fromEntries(
  LANGUAGES.flatMap(({ordinals}) =>
    ordinals.flatMap((words, index) =>
      words.split(' ').map((word) => [word, index + 1]),
    ),
  ),
);
export const BOOK_NUMBER = `(?:[1-5](?:\\.?[ªº]|${anyWordFor('ordinalEnds')})?|${Object.keys(NUMBER_WORDS).join('|')})`;
const SAINT = `(?:\\b${anyWordFor('saint')}\\b\\.? (?=${LETTER}))`;
const TITLE = `(?:${LANGUAGES.map(({title}) => title).join('|')})`;

const NUMBER_BEHIND = behind(`(${BOOK_NUMBER})(\\.?[-_]? )${TITLE}?${SAINT}?`);
const LEAD_IN = ahead(
  `(?:(?:the|his|${SAINT}?paul['’]s)\\s )?(${BOOK_NUMBER}(?:\\.?[-_]?\\s |[-_.]|(?<=\\d))(?=${LETTER}))?${TITLE}?(?:prophet )?${SAINT}?`,
);
// These numbers count something else: "Part 1 John 3:16", "4/2 John 3:16".
const COUNTER =
  anyOf(`part point week day lesson session step sermon number no\\.
  page chapter verses? vv?\\.? advent lent easter epiphany pentecost proper ${MONTH}`);
const COUNTER_BEHIND = behind(`${COUNTER}[^\\S\\n]|#|\\d{1,4}[/:.-]`);

const LONG_NAMES = LANGUAGES.flatMap(({longNames}) => longNames).map(
  ([name, source, firstWords, lastWords]) => ({
    name,
    firstWords: wordSet(firstWords),
    lastWords: wordSet(lastWords),
    forwards: ahead(source + WORD_END),
    backwards: behind(source),
  }),
);
const LAST_WORDS = new Set(LONG_NAMES.flatMap(({lastWords}) => [...lastWords]));
const GLUED_NUMBER = /^(i{1,3}|first|second|third)(.{2,})/;
const WORD = new RegExp(`${LETTER}{1,22}(?!${LETTER})`, 'y');
const WORD_AHEAD = /\.?[ªº]?\s?(?:[A-Za-z]{2}|[A-Z])/y;

// A name in the text is {meaning, book, start, wordStart, end}. `book` is null
// when its number is missing or wrong, as in "Corinthians" or "3 Peter".

const numberValue = (word) =>
  word < 'A' ? parseInt(word, 10) : NUMBER_WORDS[word.toLowerCase()];

// Only John can stand alone, so only there can the number belong to a list or a date.
const countsSomethingElse = (text, {meaning}, start, gap, floor) =>
  (!meaning.dotsOrdinals && /^\.\s/.test(gap)) ||
  Boolean(lookBack(COUNTER_BEHIND, text, start, floor));

function withNumber(text, name, floor) {
  const match = lookBack(NUMBER_BEHIND, text, name.start, floor);
  // Only the books of Moses go up to 5.
  if (match && !(name.book && match[2][0] === '5')) {
    const start = name.start - match[1].length;
    if (
      !name.book ||
      !countsSomethingElse(text, name, start, match[3], floor)
    ) {
      name.start = start;
      name.book = name.meaning.numbered[numberValue(match[2]) - 1] ?? null;
    }
  }
  return name;
}

// "IISam", "FirstJohn"
function fromGluedWord(word, start, end) {
  const glued = GLUED_NUMBER.exec(word);
  const meaning = glued && meaningOf(glued[2]);
  const book = meaning?.numbered[numberValue(glued[1]) - 1];
  return book && meaning.isEnglish && meaning.kind !== DOUBTFUL
    ? {meaning, book, start, wordStart: start, end}
    : null;
}

function fromWord(text, word, start, floor, allowsMisspelling) {
  const end = start + word.length;
  let meaning = meaningOf(word);
  if (!meaning) {
    const glued = fromGluedWord(word, start, end);
    meaning = !glued && allowsMisspelling && correctSpelling(word);
    if (!meaning) {
      return glued;
    }
  } else if (word === 'jud' && text.startsWith('JUD', start)) {
    // "Jud" is Judges, but in capitals it is Jude's USFM code.
    meaning = meaningOf('jude');
  }
  const name = {meaning, book: meaning.book, start, wordStart: start, end};
  if (meaning.numbered.length) {
    withNumber(text, name, floor);
  }
  // One letter is a name only after its number: "1 R 19,4".
  return word.length > 1 || name.book ? name : null;
}

function fromLongName(word, start, end) {
  const meaning = {
    ...meaningOf(word.toLowerCase()),
    kind: NAME,
    isEveryday: false,
    isPerson: false,
  };
  return {meaning, book: meaning.book, start, wordStart: start, end};
}

/** The book whose name ends with `written` at `start`, and begins at `floor` or later. */
export function readBookEndingWith(
  text,
  written,
  start,
  floor,
  allowsMisspelling,
) {
  const word = written.toLowerCase();
  if (LAST_WORDS.has(word)) {
    const end = start + word.length;
    for (const {name, lastWords, backwards} of LONG_NAMES) {
      const match =
        lastWords.has(word) && lookBack(backwards, text, end, floor);
      if (match) {
        return fromLongName(name ?? match[2], end - match[1].length, end);
      }
    }
  }
  return fromWord(text, word, start, floor, allowsMisspelling);
}

/** The book whose name starts at `at`, after any "the Gospel of St.", or null. */
export function readBookAt(text, at, allowsMisspelling) {
  const [leadIn, number] = matchAt(LEAD_IN, text, at);
  const start = at + leadIn.length;
  const end = skip(WORD, text, start);
  if (!end) {
    return null;
  }
  const word = text.slice(start, end).toLowerCase();
  const long =
    !number &&
    LONG_NAMES.find(
      ({firstWords, forwards}) =>
        firstWords.has(word) && skip(forwards, text, start),
    );
  if (long) {
    const match = matchAt(long.forwards, text, start);
    return fromLongName(long.name ?? match[1], start, start + match[0].length);
  }
  const name = readBookEndingWith(text, word, start, at, allowsMisspelling);
  // The number of "the third Psalm" or "1. Luke" is no part of the name.
  return number && name?.start === start ? null : name;
}

/** The numbered book, such as "1 John", that starts with `number`, if any. */
export function bookStartedBy(text, number) {
  if (number.value > 5 || !skip(WORD_AHEAD, text, number.end)) {
    return null;
  }
  const name = readBookAt(text, number.start, false);
  return name?.book && name.start === number.start ? name : null;
}
