import {referenceSpan} from '../../../logic/scripture/index.js';
import {textForm} from '../../../logic/search/searchForms.js';
import {RANK} from '../../../logic/search/shortFields.js';
import {wholeBook} from '../../../logic/search/wholeBook.js';
import {sermonOfTextSql} from './longTexts.js';
import {allOf, anyOf, sql} from './sqlPieces.js';

const SERMON_NUMBER = {text: sermonOfTextSql('rowid'), values: []};
const JOHN_LETTERS = ['1', '2', '3', 'i', 'ii', 'iii'];

/** Sermons with a span that overlaps `reference` and meets `condition`. */
export function citing(reference, condition) {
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

const inFields = ({needle, reference}, rank) =>
  anyOf([
    needle && sql`instr(heading_words, ${needle}) > 0`,
    needle && rank > RANK.heading && sql`instr(field_words, ${needle}) > 0`,
    reference && citing(reference, sql`rank <= ${rank}`),
  ]);

// The plus keeps SQLite walking the list in order, so that it can stop early.
const inText = (term) =>
  term.words.length > 0 &&
  sql`+number IN (SELECT ${SERMON_NUMBER} FROM sermon_text
    WHERE sermon_text MATCH ${textQuery(term)})`;

const lengthOf = ({words}) => words.join(' ').length;

/** For each rank, the condition on sermons whose weakest term matches at that rank. */
export function rankConditions(typedTerms) {
  // Long terms are the rarest, and spare most rows the other tests.
  const terms = [...typedTerms].sort((a, b) => lengthOf(b) - lengthOf(a));
  const allWithin = (rank) => allOf(terms.map((term) => inFields(term, rank)));
  const anywhere = (term) =>
    terms.length === 1
      ? anyOf([inText(term)])
      : anyOf([inText(term), inFields(term, RANK.field)]);
  return [
    allWithin(RANK.heading),
    sql`${allWithin(RANK.field)} AND ${allWithin(RANK.heading)} IS NOT TRUE`,
    sql`${allOf(terms.map(anywhere))} AND ${allWithin(RANK.field)} IS NOT TRUE`,
  ];
}
