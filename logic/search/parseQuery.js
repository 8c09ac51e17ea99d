import {countCharacters} from '../contract/limits.js';
import {splitQuery} from '../scripture/index.js';
import {
  fieldForm,
  hasUnspacedScript,
  hasWordCharacter,
  splitWords,
} from './searchForms.js';
import {wholeBook} from './wholeBook.js';

const QUOTATION_MARKS = /["“”„«»「」]/;
const EDGE_SYMBOLS = /^[^\p{L}\p{N}\p{M}]+|[^\p{L}\p{N}\p{M}]+$/gu;

const isLongEnough = (text) =>
  countCharacters(text) >= (hasUnspacedScript(text) ? 2 : 3);

function wordTerm(typed, {isWhole = false} = {}) {
  const form = fieldForm(typed);
  const needle = hasWordCharacter(form) ? form.replace(EDGE_SYMBOLS, '') : form;
  const words = splitWords(needle);
  const last = words[words.length - 1] ?? '';
  return {
    needle,
    words,
    isPrefix: !isWhole && isLongEnough(last) && !hasUnspacedScript(last),
    reference: null,
  };
}

// Not a substring of short fields, where "John 3:1" would find "1 John 3:16".
const referenceTerm = (reference) => ({
  ...wordTerm(reference.label, {isWhole: true}),
  needle: null,
  reference,
});

function unquotedTerms(text) {
  const {references, books, rest} = splitQuery(text);
  const bookTerms = books.map(({book_code, word}) => ({
    ...wordTerm(word),
    reference: wholeBook(book_code),
  }));
  return [
    ...references.map(referenceTerm),
    ...bookTerms,
    ...rest.split(/[\s,;，、]+/).map((word) => wordTerm(word)),
  ];
}

/**
 * The terms of a query, all of which must match. A term matches by any of:
 * `needle`, anywhere in a short field; `reference`, by overlap; and `words`, in
 * a row in long text, the last as a word's start if `isPrefix`.
 */
export function parseQuery(query) {
  const all = query
    .split(QUOTATION_MARKS)
    .flatMap((piece, index, pieces) =>
      index % 2
        ? [wordTerm(piece, {isWhole: index < pieces.length - 1})]
        : unquotedTerms(piece),
    )
    .filter(({needle}) => needle !== '');
  // A symbol is looked for only when there is no word to go by.
  const worded = all.filter(({words}) => words.length);
  const terms = worded.length ? worded : all;
  const [first] = terms;
  if (terms.length === 1 && first.needle && !isLongEnough(first.needle)) {
    return [{...first, words: []}];
  }
  return [
    ...new Map(terms.map((term) => [JSON.stringify(term), term])).values(),
  ];
}
