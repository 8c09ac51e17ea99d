import {referenceSpan} from '../../../logic/scripture/index.js';
import {textForm} from '../../../logic/search/searchForms.js';
import {RANK} from '../../../logic/search/shortFields.js';
import {wholeBook} from '../../../logic/search/wholeBook.js';
import {sermonOfTextSql} from './longTexts.js';
import {allOf, anyOf, sql} from './sqlPieces.js';

const SERMON_NUMBER = {text: sermonOfTextSql('rowid'), values: []};
const TRIGRAM = /.{3}/gu;
const MOST_TRIGRAMS = 12;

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

// Neither words nor needles hold a quotation mark, so nothing in them is an operator.
const textQuery = ({phrases, isPrefix}) =>
  phrases
    .map((words) => `"${textForm(words.join(' '))}"${isPrefix ? '*' : ''}`)
    .join(' OR ');

const trigramsOf = ({needle, references}) =>
  references.length ? [] : (needle.match(TRIGRAM) ?? []);

/** Narrows the list by index to the sermons whose short fields could have every term. */
function couldBeInFields(terms) {
  const trigrams = terms.flatMap(trigramsOf).slice(0, MOST_TRIGRAMS);
  const query = trigrams.map((trigram) => `"${trigram}"`).join(' ');
  return (
    query &&
    sql`number IN (SELECT rowid FROM sermon_trigrams WHERE sermon_trigrams MATCH ${query})`
  );
}

const inHeading = ({needle, references}) =>
  anyOf([
    needle && sql`instr(words, ${needle}) BETWEEN 1 AND heading_length`,
    ...references.map((each) => citing(each, sql`rank = ${RANK.heading}`)),
  ]);

const inFields = ({needle, references}) =>
  anyOf([
    needle && sql`instr(words, ${needle})`,
    ...references.map((each) => citing(each)),
  ]);

// The plus keeps SQLite walking the list in order, so that it can stop early.
const inText = (term) =>
  term.phrases.length > 0 &&
  sql`+number IN (SELECT ${SERMON_NUMBER} FROM sermon_text
    WHERE sermon_text MATCH ${textQuery(term)})`;

const lengthOf = ({written}) => written.length;

/**
 * Conditions on `sermon_list`: every term is in the heading, every term is in
 * some short field, or the text is needed as well; and then, that no term is in a
 * short field.
 */
export function termConditions(typedTerms) {
  // Long terms are the rarest, and spare most rows the other tests.
  const terms = [...typedTerms].sort((a, b) => lengthOf(b) - lengthOf(a));
  const byFields = allOf(terms.map(inFields));
  // A lone term that needs the text is in no short field.
  const alsoInFields = (term) => terms.length > 1 && inFields(term);
  const anywhere = (term) => anyOf([alsoInFields(term), inText(term)]);
  return {
    byHeading: allOf(terms.map(inHeading)),
    byFields: allOf([couldBeInFields(terms), byFields]),
    byText: sql`${allOf(terms.map(anywhere))} AND ${byFields} IS NOT TRUE`,
    byTextAlone: sql`${anyOf(terms.map(alsoInFields))} IS NOT TRUE`,
  };
}
