import {BOOKS, bookByCode} from './canon.js';
import {anyWordFor, ENGLISH, LANGUAGES, wordsFor} from './languages/index.js';
import {OUTSIDE_BOOKS} from './outsideCanon.js';

/** A full name: "Romans". */
export const NAME = 'name';
/** A usual abbreviation: "Rom". */
export const ABBREVIATION = 'abbreviation';
/** A spelling that more often means something else: "is", "Mar", "Roman". */
export const DOUBTFUL = 'doubtful';
/** Nearly a full name: "Galations". */
export const MISSPELLING = 'misspelling';

const ALL_BOOKS = [...BOOKS, ...OUTSIDE_BOOKS];
const SHORTEST_STEM = 3;
const ACCENTED = /[^a-z]/;
const NAME_END = new RegExp(`${anyWordFor('nameEnds')}$`);

const withoutAccents = (word) =>
  word.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
const withoutNumber = ({name}) => name.replace(/^\d /, '');
const isNumbered = ({name}) => /^\d/.test(name);

/** The `book` that a word names alone, and those that it names after a number. "John" has both. */
function familyOf(code) {
  if (code === 'MOSES') {
    return {book: null, numbered: BOOKS.slice(0, 5)};
  }
  const stem = withoutNumber(ALL_BOOKS.find((book) => book.code === code));
  const family = ALL_BOOKS.filter((book) => withoutNumber(book) === stem);
  return {
    book: family.find((book) => !isNumbered(book)) ?? null,
    numbered: family.filter(isNumbered),
  };
}

const splitEntry = (entry) =>
  entry.split('|').map((words) => words.match(/\S+/g) ?? []);

const [doubtful, everyday, people] = ['doubtful', 'everyday', 'people'].map(
  (kind) => new Set(wordsFor(kind)),
);

function listMeanings(language) {
  return Object.entries(language.books).flatMap(([code, entry]) => {
    const [names, abbreviations = []] = splitEntry(entry);
    const family = familyOf(code);
    const toMeaning = (word, kind) => [
      word,
      {
        ...family,
        kind: doubtful.has(word) ? DOUBTFUL : kind,
        isEveryday: everyday.has(word),
        isPerson: people.has(word),
        isEnglish: language === ENGLISH,
        dotsOrdinals: Boolean(language.dotsOrdinals),
        otherwise: null,
      },
    ];
    return [
      ...names.map((word) => toMeaning(word, NAME)),
      ...abbreviations.map((word) => toMeaning(word, ABBREVIATION)),
    ];
  });
}

// A later language only fills gaps: "Re" is Revelation, but "1 Re" is 1 Kings.
function combine(first, later) {
  const isRival = first.book && later.book && first.book !== later.book;
  return {
    ...first,
    book: first.book ?? later.book,
    numbered: first.numbered.length ? first.numbered : later.numbered,
    dotsOrdinals: first.dotsOrdinals || later.dotsOrdinals,
    otherwise: first.otherwise ?? (isRival ? later.book : null),
  };
}

function buildMeanings() {
  const meanings = new Map();
  const add = (word, meaning) =>
    meanings.set(
      word,
      meanings.has(word) ? combine(meanings.get(word), meaning) : meaning,
    );
  for (const [word, meaning] of LANGUAGES.flatMap(listMeanings)) {
    add(word, meaning);
    if (ACCENTED.test(word)) {
      add(withoutAccents(word), meaning);
    }
  }
  for (const [name, meaning] of fullNames(meanings)) {
    for (
      let size = meaning.isEnglish ? SHORTEST_STEM : SHORTEST_STEM + 1;
      size < name.length;
      size += 1
    ) {
      if (!meanings.has(name.slice(0, size))) {
        add(name.slice(0, size), {
          ...meaning,
          kind: DOUBTFUL,
          isPerson: false,
          isEveryday: false,
        });
      }
    }
  }
  return meanings;
}

let built;
const allMeanings = () => (built ??= buildMeanings());

/** `[name, meaning]` for the names of the 66 books, the English ones first. */
export const fullNames = (meanings = allMeanings()) =>
  [...meanings].filter(
    ([, {kind, book, numbered}]) =>
      kind === NAME && !(numbered[0] ?? book).isOutside,
  );

/**
 * What a lower-case word can name, or undefined. Accents matter only where they
 * tell two books apart, as in "Jó" and "Jo".
 */
export function meaningOf(word) {
  const meanings = allMeanings();
  return (
    meanings.get(word) ??
    (ACCENTED.test(word) || NAME_END.test(word)
      ? (meanings.get(word.normalize()) ??
        meanings.get(withoutAccents(word).replace(NAME_END, '')))
      : undefined)
  );
}

const NUMBER_SPELLINGS = {
  1: ['1 ', '1', 'i '],
  2: ['2 ', '2', 'ii '],
  3: ['3 ', '3', 'iii '],
};

/** The ways in which a book is usually written in English before a chapter, in lower case. */
export function usualSpellings(code) {
  const book = bookByCode(code);
  const [, number, stem] = /^(?:(\d) )?(.*)/.exec(book.name.toLowerCase());
  const first = BOOKS.find((one) => withoutNumber(one) === withoutNumber(book));
  const abbreviations = splitEntry(ENGLISH.books[first.code])[1].filter(
    (word) => meaningOf(word).kind !== DOUBTFUL,
  );
  return number
    ? NUMBER_SPELLINGS[number].flatMap((prefix) =>
        [stem, ...abbreviations].map((word) => prefix + word),
      )
    : [...new Set([stem, book.singular.toLowerCase(), ...abbreviations])];
}
