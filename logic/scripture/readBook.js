import {bookMeanings, DOUBTFUL} from './bookNames.js';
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

const NUMBER_WORDS = {
  i: 1,
  ii: 2,
  iii: 3,
  first: 1,
  second: 2,
  third: 3,
  one: 1,
  two: 2,
  three: 3,
};
export const BOOK_NUMBER = `(?:[1-4](?:st|nd|rd|d)?|${Object.keys(NUMBER_WORDS).join('|')})`;
const SAINT = '(?:\\b(?:st|s|saint)\\b\\.? )';
const TITLE = `(?:(?:general )?(?:book|epistle|letter|gospel|prophecy)(?: general)? (?:of ${SAINT}?paul )?(?:of|to|according to) (?:the (?:prophet |apostle )?)?)`;

const NUMBER_BEHIND = behind(`(${BOOK_NUMBER})(\\.?[-_]? )${TITLE}?${SAINT}?`);
const LEAD_IN = ahead(
  `(?:(?:the|his|${SAINT}?paul['’]s)\\s )?(${BOOK_NUMBER}(?:\\.?[-_]?\\s |[-_.]|(?<=\\d)))?${TITLE}?(?:prophet )?${SAINT}?`,
);
// These numbers count something else: "Part 1 John 3:16", "4/2 John 3:16".
const COUNTER =
  anyOf(`part point week day lesson session step sermon number no\\.
  page chapter verses? vv?\\.? advent lent easter epiphany pentecost proper ${MONTH}`);
const COUNTER_BEHIND = behind(`${COUNTER}[^\\S\\n]|#|\\d{1,4}[/:.-]`);

// Names of several words: the one-word name, the pattern, and its first and last words.
const LONG_NAMES = [
  [
    'canticles',
    '(?:songs?|canticles?)[-_]? of[-_]? (?:songs?|sol(?:[oa]m[oae]n)?|canticles)',
    'song songs canticle canticles',
    'song songs canticles sol solomon soloman songofsongs songofsolomon',
  ],
  ['canticles', "sol(?:omon['’]s|\\.) song", 'sol solomon', 'song'],
  ['acts', 'acts of the apostles', 'acts', 'apostles'],
  [
    'revelation',
    `(?:revelation|apocalypse) (?:of|to) (?:${SAINT}?john|jesus christ)`,
    'revelation apocalypse',
    'john christ',
  ],
  ['lamentations', 'lamentations of jeremiah', 'lamentations', 'jeremiah'],
  [
    null,
    "(matthew|mark|luke|john)['’]s gospel",
    'matthew mark luke john',
    'gospel',
  ],
].map(([name, source, firstWords, lastWords]) => ({
  name,
  firstWords: wordSet(firstWords),
  lastWords: wordSet(lastWords),
  forwards: ahead(source + WORD_END),
  backwards: behind(source),
}));
const LAST_WORDS = new Set(LONG_NAMES.flatMap(({lastWords}) => [...lastWords]));
const GLUED_NUMBER = /^(i{1,3}|first|second|third)(.{2,})/;
const WORD = new RegExp(`${LETTER}{2,20}(?!${LETTER})`, 'y');

// A name in the text is {meaning, book, start, wordStart, end}. `book` is null
// when its number is missing or wrong, as in "Corinthians" or "3 Peter".

const numberValue = (word) =>
  word < 'A' ? parseInt(word, 10) : NUMBER_WORDS[word.toLowerCase()];

// Only John can stand alone, so only there can the number belong to a list or a date.
const countsSomethingElse = (text, start, gap, floor) =>
  /^\.\s/.test(gap) || Boolean(lookBack(COUNTER_BEHIND, text, start, floor));

function withNumber(text, name, floor) {
  const match = lookBack(NUMBER_BEHIND, text, name.start, floor);
  if (match) {
    const start = name.start - match[1].length;
    if (!name.book || !countsSomethingElse(text, start, match[3], floor)) {
      name.start = start;
      name.book = name.meaning.numbered[numberValue(match[2]) - 1] ?? null;
    }
  }
  return name;
}

// "IISam", "FirstJohn"
function fromGluedWord(word, start, end) {
  const glued = GLUED_NUMBER.exec(word);
  const meaning = glued && bookMeanings().get(glued[2]);
  const book = meaning?.numbered[numberValue(glued[1]) - 1];
  return book && meaning.kind !== DOUBTFUL
    ? {meaning, book, start, wordStart: start, end}
    : null;
}

function fromWord(text, word, start, floor, allowsMisspelling) {
  const end = start + word.length;
  let meaning = bookMeanings().get(word);
  if (!meaning) {
    const glued = fromGluedWord(word, start, end);
    meaning = !glued && allowsMisspelling && correctSpelling(word);
    if (!meaning) {
      return glued;
    }
  } else if (word === 'jud' && text.startsWith('JUD', start)) {
    // "Jud" is Judges, but in capitals it is Jude's USFM code.
    meaning = bookMeanings().get('jude');
  }
  const name = {meaning, book: meaning.book, start, wordStart: start, end};
  return meaning.numbered.length ? withNumber(text, name, floor) : name;
}

function fromLongName(word, start, end) {
  const meaning = {
    ...bookMeanings().get(word.toLowerCase()),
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
