import {countCharacters} from '../contract/limits.js';
import {splitQuery, usualSpellings} from '../scripture/index.js';
import {foldText} from './foldText.js';
import {
  fieldForm,
  hasUnspacedScript,
  hasWordCharacter,
  splitWords,
} from './searchForms.js';
import {wholeBook} from './wholeBook.js';

const QUOTATION_MARKS = /["“”„«»「」]/;
// "grace/law" is two terms, but "9/11", "Q&A" and "self-control" are one each.
const BETWEEN_TERMS = /[\s,;，、—]+|[/+&|](?=\p{L}{3})/u;
const EDGE_SYMBOLS = /^[^\p{L}\p{N}\p{M}]+|[^\p{L}\p{N}\p{M}]+$/gu;
const BOOK_IN_LABEL = /^.\D*/;

const isLongEnough = (text) =>
  countCharacters(text) >= (hasUnspacedScript(text) ? 2 : 3);

const withoutEdgeSymbols = (text) =>
  hasWordCharacter(text) ? text.replace(EDGE_SYMBOLS, '') : text;

function wordTerm(typed, {isWhole = false} = {}) {
  const written = withoutEdgeSymbols(foldText(typed));
  const words = splitWords(written);
  const last = words[words.length - 1] ?? '';
  return {
    needle: fieldForm(written),
    references: [],
    phrases: words.length ? [words] : [],
    isPrefix: !isWhole && isLongEnough(last) && !hasUnspacedScript(last),
    written,
  };
}

function spellingsOf({book_code, label}) {
  const numbers = label.replace(BOOK_IN_LABEL, '');
  return numbers
    ? usualSpellings(book_code).map((name) => `${name} ${numbers}`)
    : [label];
}

// It has no needle, with which "John 3:1" would find "1 John 3:16".
function citationTerm({written, references}) {
  const spellings = [written, ...references.flatMap(spellingsOf)].map((text) =>
    splitWords(foldText(text)).join(' '),
  );
  return {
    needle: null,
    references,
    phrases: [...new Set(spellings)].map((phrase) => phrase.split(' ')),
    isPrefix: false,
    written: foldText(references[0].label),
  };
}

function unquotedTerms(text) {
  const {citations, books, rest} = splitQuery(text);
  const bookTerms = books.map(({book_code, word}) => ({
    ...wordTerm(word),
    references: [wholeBook(book_code)],
  }));
  return [
    ...citations.map(citationTerm),
    ...bookTerms,
    ...rest.split(BETWEEN_TERMS).map((word) => wordTerm(word)),
  ];
}

const withoutRepeats = (terms) => [
  ...new Map(terms.map((term) => [JSON.stringify(term), term])).values(),
];

/** Whether a term is a chapter or verses, and not a word or a bare book name. */
export const isCitation = ({needle}) => needle === null;

/**
 * The terms of a query, all of which must match. A term matches by any of:
 * `needle`, anywhere in a short field; one of its `references`, by overlap; and one
 * of its `phrases`, words in a row in long text, the last as a word's start if
 * `isPrefix`. `written` is how it most likely appears there, folded.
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
  const worded = all.filter(({phrases}) => phrases.length);
  const terms = worded.length ? worded : all;
  if (terms.length === 1 && !isLongEnough(terms[0].written)) {
    return [{...terms[0], phrases: []}];
  }
  return terms.length > 1 ? withoutRepeats(terms) : terms;
}
