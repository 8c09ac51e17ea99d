import moment from 'moment';
import {countCharacters} from '../contract/limits.js';
import {bookByCode, splitQuery, usualSpellings} from '../scripture/index.js';
import {foldText} from './foldText.js';
import {fieldForm, hasUnspacedScript, splitWords} from './searchForms.js';

// A term matches a sermon by any of these, which are all folded:
//   needles      text anywhere in a short field
//   references   by overlap with one that is linked, or named in a short field
//   dates        `{from, to}`, as the date filter does
//   phrases      `{text, isPrefix}`: words in a row in long text
// A filter by passage is a term too, whose reference `isLinked`, and may have to be
// the main passage (`isMain`) or just those verses (`isExact`).

export const SORTS = [
  'best',
  'lastPreached',
  'longestUnpreached',
  'created',
  'title',
  'bible',
];

const QUOTATION_MARKS = /["“”„«»「」]/;
// "grace/law" is two terms, but "9/11", "Q&A" and "self-control" are one each.
const BETWEEN_TERMS = /[\s,;，、—]+|[/+&|](?=\p{L}{3})/u;
const EDGE_SYMBOLS = /^[^\p{L}\p{N}\p{M}]+|[^\p{L}\p{N}\p{M}]+$/gu;
const BOOK_IN_LABEL = /^.\D*/;
// As in "gods" and "dont".
const MISSING_APOSTROPHE = /(?<=[a-z]{2})s\b|(?<=[a-z]n)t\b/g;
const MOST_CONTRACTIONS = 3;
const SAINT = /\b(?:st|saint)\b\.?/i;
const SAINTS_NAME = new RegExp(`${SAINT.source} (\\S+)`);

const YEAR = /^(?:1[5-9]|20)\d\d\b/;
const DATE_FORMATS = {
  day: ['Do MMMM', 'D MMMM', 'MMMM Do', 'MMMM D'],
  month: ['MMMM'],
};
const NUMERIC_DATES = {day: 'YYYY-MM-DD', month: 'YYYY-MM', year: 'YYYY'};

const isLongEnough = (text) =>
  countCharacters(text) >= (hasUnspacedScript(text) ? 2 : 3);

/** The reference that covers a book. */
const wholeBook = (code) => ({
  book_code: code,
  chapter: 1,
  chapter_end: bookByCode(code)?.verses.length,
});

function wordTerm(typed, isWhole = false) {
  const folded = foldText(typed);
  const text = folded.replace(EDGE_SYMBOLS, '');
  const last = splitWords(text).pop() ?? '';
  const isPrefix = !isWhole && isLongEnough(last) && !hasUnspacedScript(last);
  const contractions = [...text.matchAll(MISSING_APOSTROPHE)]
    .slice(0, MOST_CONTRACTIONS)
    .map(({index}) => ({
      text: `${text.slice(0, index)}'${text.slice(index)}`,
      isPrefix: isPrefix && index < text.length - 1,
    }));
  return {
    needles: [fieldForm(text || folded)].filter(Boolean),
    references: [],
    phrases: text ? [{text, isPrefix}, ...contractions] : [],
  };
}

function spellingsOf({book_code, label}) {
  const numbers = label.replace(BOOK_IN_LABEL, '');
  return numbers
    ? usualSpellings(book_code).map((name) => `${name} ${numbers}`)
    : [label];
}

const wholePhrases = (texts) =>
  [...new Set(texts.map(foldText))].map((text) => ({text}));

// It has no needle, with which "John 3:1" would find "1 John 3:16".
const citationTerm = ({written, references}) => ({
  needles: [],
  references,
  phrases: wholePhrases([written, ...references.flatMap(spellingsOf)]),
});

/** The ways to write the "St James" of a query, which may be a church. */
function saintsNames(query) {
  const name = SAINTS_NAME.exec(fieldForm(query))?.[1];
  return name ? [`st ${name}`, `saint ${name}`] : [];
}

/** `{from, to}` if the words are a day, a month or a year. */
function readDates(words) {
  const text = words
    .join(' ')
    .replace(/\./, '')
    .replace(/\bsept\b/i, 'Sep');
  for (const [unit, numeric] of Object.entries(NUMERIC_DATES)) {
    const formats = (DATE_FORMATS[unit] ?? []).flatMap((format) => [
      `${format} YYYY`,
      `${format.replace('MMMM', 'MMM')} YYYY`,
    ]);
    const date = moment.utc(text, [numeric, ...formats], true);
    if (date.isValid()) {
      return {
        from: date.format(NUMERIC_DATES.day),
        to: date.endOf(unit).format(NUMERIC_DATES.day),
      };
    }
  }
  return null;
}

// Each word of "December 2025" matches as a word, or by the whole date.
function wordTerms(text) {
  const words = text.split(BETWEEN_TERMS);
  const terms = words.map((word) => wordTerm(word));
  words.forEach((word, last) => {
    const firsts = YEAR.test(word) ? [last - 2, last - 1, last] : [];
    for (const first of firsts.filter((index) => index >= 0)) {
      const dates = readDates(words.slice(first, last + 1));
      if (dates) {
        terms.slice(first, last + 1).forEach((term) => (term.dates = dates));
        break;
      }
    }
  });
  return terms;
}

function unquotedTerms(text) {
  const {citations, books, rest} = splitQuery(text);
  const saint = saintsNames(text);
  const isSaint = ({word}) => saint.includes(`st ${fieldForm(word)}`);
  const bookTerm = (book) => ({
    ...(isSaint(book)
      ? {needles: saint, phrases: wholePhrases(saint)}
      : wordTerm(book.word)),
    references: [wholeBook(book.book_code)],
  });
  return [
    ...citations.map(citationTerm),
    ...books.map(bookTerm),
    ...wordTerms(books.some(isSaint) ? rest.replace(SAINT, '') : rest),
  ];
}

const lengthOf = ({phrases}) => phrases[0]?.text.length ?? 0;

/** The terms of a query, all of which must match. The longest, and so the rarest, is first. */
function parseQuery(query) {
  const all = query
    .split(QUOTATION_MARKS)
    .flatMap((piece, index, pieces) =>
      index % 2
        ? [wordTerm(piece, index < pieces.length - 1)]
        : unquotedTerms(piece),
    );
  // A symbol is looked for only when there is no word to go by.
  const terms = all.filter(
    all.some(lengthOf) ? lengthOf : ({needles}) => needles.length,
  );
  if (terms.length === 1 && !isLongEnough(terms[0].phrases[0]?.text ?? '')) {
    return [{...terms[0], phrases: []}];
  }
  const distinct = new Map(terms.map((term) => [JSON.stringify(term), term]));
  return [...distinct.values()].sort((a, b) => lengthOf(b) - lengthOf(a));
}

function passageTerms({book, reference, exactReference, mainOnly}) {
  return [book && wholeBook(book), reference, exactReference]
    .filter(Boolean)
    .map((passage) => ({
      needles: [],
      references: [passage],
      phrases: [],
      isLinked: true,
      isMain: mainOnly,
      isExact: passage === exactReference,
    }));
}

/** A search as it is asked for, made ready to run. `isSearch` is false for the plain Library. */
export function parseSearch({query = '', filters = {}, sort = 'best'}) {
  const terms = [...parseQuery(query), ...passageTerms(filters)];
  return {
    terms,
    saints: saintsNames(query),
    filters,
    sort,
    isSearch: terms.length > 0 || Object.values(filters).some(Boolean),
  };
}
