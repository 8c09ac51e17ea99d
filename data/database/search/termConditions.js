import {referenceSpan} from '../../../logic/scripture/index.js';
import {textForm} from '../../../logic/search/searchForms.js';
import {RANK} from '../../../logic/search/shortFields.js';
import {wholeBook} from '../../../logic/search/wholeBook.js';
import {sermonOfTextSql} from './longTexts.js';
import {allOf, anyOf, sql} from './sqlPieces.js';

const SERMON_NUMBER = {text: sermonOfTextSql('rowid'), values: []};
const JOHN_LETTERS = ['1', '2', '3', 'i', 'ii', 'iii'];

/** Sermons with a span that overlaps `reference` and meets `condition`. */
export function citing(reference, condition = sql`1`) {
  const span = referenceSpan(reference);
  if (!span) {
    return sql`0`;
  }
  // No span leaves its book, which bounds the part of the index to read.
  const book = referenceSpan(wholeBook(reference.book_code));
  return sql`number IN (SELECT number FROM sermon_spans
    WHERE first_verse BETWEEN ${book.first} AND ${span.last}
      AND last_verse >= ${span.first} AND ${condition})`;
}

/** A term as an FTS5 query. Its words hold no quotation mark, so none is an operator. */
export function textQuery({needle, words, isPrefix, reference}) {
  const phrase = textForm(words.join(' '));
  if (!needle && reference.book_code === 'JHN') {
    const letters = JOHN_LETTERS.map((number) => `"${number} ${phrase}"`);
    return `"${phrase}" NOT (${letters.join(' OR ')})`;
  }
  return `"${phrase}"${isPrefix ? '*' : ''}`;
}

const inHeading = ({needle, reference}) =>
  anyOf([
    needle && sql`instr(words, ${needle}) BETWEEN 1 AND heading_length`,
    reference && citing(reference, sql`rank = ${RANK.heading}`),
  ]);

const inFields = ({needle, reference}) =>
  anyOf([
    needle && sql`instr(words, ${needle})`,
    reference && citing(reference),
  ]);

// The plus keeps SQLite walking the list in order, so that it can stop early.
const inText = (term) =>
  term.words.length > 0 &&
  sql`+number IN (SELECT ${SERMON_NUMBER} FROM sermon_text
    WHERE sermon_text MATCH ${textQuery(term)})`;

const lengthOf = ({words}) => words.join(' ').length;

/**
 * Conditions on `sermon_list`: every term is in the heading, every term is in
 * some short field, or the text is needed as well.
 */
export function termConditions(typedTerms) {
  // Long terms are the rarest, and spare most rows the other tests.
  const terms = [...typedTerms].sort((a, b) => lengthOf(b) - lengthOf(a));
  const byFields = allOf(terms.map(inFields));
  const anywhere = (term) =>
    anyOf([terms.length > 1 && inFields(term), inText(term)]);
  return {
    byHeading: allOf(terms.map(inHeading)),
    byFields,
    byText: sql`${allOf(terms.map(anywhere))} AND ${byFields} IS NOT TRUE`,
  };
}
