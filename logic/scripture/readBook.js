import {bookMeanings, DOUBTFUL, NAME} from './bookNames.js';
import {correctSpelling} from './misspellings.js';
import {
  ahead,
  behind,
  isCapital,
  isLetter,
  lookBack,
  matchAt,
  skip,
  wordSet,
} from './patterns.js';

const BOOK_NUMBER =
  '(?:[1-4](?:st|nd|rd|d)?|i{1,3}|first|second|third|one|two|three)';
const SAINT = '(?:(?:st|s|saint)\\b\\.? )';
const KIND_OF_BOOK = `(?:(?:general )?(?:book|epistle|letter|gospel|prophecy)(?: general)? (?:of ${SAINT}?paul )?(?:of|to|according to) (?:the (?:prophet |apostle )?)?)`;
const BOOK_NUMBERS = {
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

const NUMBER_BEHIND = behind(
  `(${BOOK_NUMBER})(\\.?[-_]? )${KIND_OF_BOOK}?${SAINT}?`,
);
const LEAD_IN = ahead(
  `(?:the\\s )?(?:${SAINT}?paul['’]s )?(?:${BOOK_NUMBER}(?:\\.?[-_]?\\s |[-_.]|(?<=\\d)))?${KIND_OF_BOOK}?(?:prophet )?${SAINT}?`,
);
// These numbers count something else: "Part 1 John 3:16", "4/2 John 3:16".
const COUNTER_BEHIND = behind(
  '(?:(?:part|point|week|day|lesson|session|reading|number|no|page|verses?|vv?|chapter|step|sermon|advent|lent|easter|epiphany|pentecost|proper|jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?[^\\S\\n]|#|\\d{1,4}[/:.-])',
);

// Names of several words, found from their first word or their last.
const LONG_NAMES = [
  [
    'canticles',
    '(?:songs?|canticles?)[-_]? of[-_]? (?:songs?|sol(?:[oa]m[oa]n)?|canticles)',
    'song songs canticle canticles sol solomon soloman',
  ],
  ['canticles', "sol(?:omon['’]s|\\.) song", 'sol solomon song'],
  ['acts', 'acts of the apostles', 'acts apostles'],
  [
    'revelation',
    `(?:revelation|apocalypse) (?:of|to) ${SAINT}?john`,
    'revelation apocalypse',
  ],
  ['lamentations', 'lamentations of jeremiah', 'lamentations jeremiah'],
  [
    null,
    "(matthew|mark|luke|john)['’]s gospel",
    'matthew mark luke john gospel',
  ],
].map(([name, source, words]) => ({
  name,
  words: wordSet(words),
  forwards: ahead(`${source}(?![a-z])`),
  backwards: behind(source),
}));
const LONG_NAME_ENDS = wordSet(
  'song songs canticles sol solomon soloman apostles gospel jeremiah',
);
const GLUED_NUMBER = /^(i{1,3}|first|second|third)(.{2,})/;
const LONGEST_WORD = 20;

/**
 * A book's name in the text: `book` is null when the number before it is
 * missing or wrong, as in "Corinthians" or "3 Peter".
 */
const mention = (meaning, book, start, end, wordStart, text) => ({
  meaning,
  book,
  start,
  end,
  wordStart,
  isCapitalised: isCapital(text.charCodeAt(wordStart)),
});

const numberValue = (word) =>
  BOOK_NUMBERS[word.toLowerCase()] ?? parseInt(word, 10);

function withNumber(text, meaning, start, end, floor) {
  const match = lookBack(NUMBER_BEHIND, text, start, floor, 60);
  if (match) {
    const [, whole, number, gap] = match;
    const numberStart = start - whole.length;
    // Only John can stand alone, so only there can the number be a list's.
    const isOtherNumber =
      meaning.book &&
      (/^\.\s/.test(gap) ||
        /^(?:one|two|three)$/.test(number) ||
        lookBack(COUNTER_BEHIND, text, numberStart, floor, 14));
    if (!isOtherNumber) {
      const book = meaning.numbered[numberValue(number) - 1] ?? null;
      return mention(meaning, book, numberStart, end, start, text);
    }
  }
  return mention(meaning, meaning.book, start, end, start, text);
}

function fromWord(text, word, start, end, floor, allowsMisspelling) {
  const meanings = bookMeanings();
  let meaning = meanings.get(word);
  if (!meaning) {
    const glued = GLUED_NUMBER.exec(word);
    const family = glued && meanings.get(glued[2]);
    const book = family?.numbered[numberValue(glued[1]) - 1];
    if (book && family.kind !== DOUBTFUL) {
      return mention(family, book, start, end, start, text);
    }
    meaning = allowsMisspelling && correctSpelling(word);
  }
  if (!meaning) {
    return null;
  }
  return meaning.numbered.length
    ? withNumber(text, meaning, start, end, floor)
    : mention(meaning, meaning.book, start, end, start, text);
}

function fromLongName(text, name, start, end) {
  const meaning = bookMeanings().get(name.toLowerCase());
  return mention(
    {...meaning, kind: NAME, isEveryday: false, isPerson: false},
    meaning.book,
    start,
    end,
    start,
    text,
  );
}

/** The book whose name ends at `end` and starts at `floor` or later, or null. */
export function readBookBefore(text, end, floor, allowsMisspelling) {
  let start = end;
  const limit = Math.max(floor, end - LONGEST_WORD);
  while (start > limit && isLetter(text.charCodeAt(start - 1))) {
    start -= 1;
  }
  if (end - start < 2 || isLetter(text.charCodeAt(start - 1))) {
    return null;
  }
  const word = text.slice(start, end).toLowerCase();
  if (LONG_NAME_ENDS.has(word)) {
    for (const {name, words, backwards} of LONG_NAMES) {
      const match =
        words.has(word) && lookBack(backwards, text, end, floor, 40);
      if (match) {
        return fromLongName(text, name ?? match[2], end - match[1].length, end);
      }
    }
  }
  return fromWord(text, word, start, end, floor, allowsMisspelling);
}

const WORD = /[a-z\u00c0-\u024f]{2,20}(?![a-z\u00c0-\u024f])/iy;

/** The book whose name starts at `at`, after any "the Gospel of St.", or null. */
export function readBookAt(text, at, allowsMisspelling) {
  const start = Math.max(at, skip(LEAD_IN, text, at));
  const word = matchAt(WORD, text, start)?.[0].toLowerCase();
  if (!word) {
    return null;
  }
  for (const {name, words, forwards} of LONG_NAMES) {
    const match = words.has(word) && matchAt(forwards, text, start);
    if (match) {
      return fromLongName(
        text,
        name ?? match[1],
        start,
        start + match[0].length,
      );
    }
  }
  return fromWord(
    text,
    word,
    start,
    start + word.length,
    at,
    allowsMisspelling,
  );
}
