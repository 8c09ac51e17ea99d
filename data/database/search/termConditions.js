import {referenceSpan} from '../../../logic/scripture/index.js';
import {textForm} from '../../../logic/search/searchForms.js';
import {RANK} from '../../../logic/search/shortFields.js';
import {wholeBook} from '../../../logic/search/wholeBook.js';
import {allOf, anyOf, raw, sql} from '../sql.js';
import {sermonOfTextSql} from './longTexts.js';

const SERMON_NUMBER = raw(sermonOfTextSql('rowid'));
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

/** Selects the sermons whose short fields could have every term, unless no term is long enough to tell. */
function candidatesFor(terms) {
  const trigrams = terms.flatMap(trigramsOf).slice(0, MOST_TRIGRAMS);
  const query = trigrams.map((trigram) => `"${trigram}"`).join(' ');
  return (
    query &&
    sql`SELECT rowid FROM sermon_trigrams WHERE sermon_trigrams MATCH ${query}`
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

const hitsFor = (term) =>
  term.phrases.length > 0 &&
  sql`SELECT ${SERMON_NUMBER} FROM sermon_text WHERE sermon_text MATCH ${textQuery(term)}`;

const lengthOf = ({written}) => written.length;

/**
 * Conditions on `sermon_list`, with the selects of sermon numbers that narrow them:
 * - `byHeading`: every term is in the title or main passage;
 * - `byFields`: every term is in some short field, so the sermon is among `candidates`;
 * - `byText`: every term is somewhere, if the sermon is among a lone term's `hits`;
 * - `byTextAlone`: no term is in a short field, given that not all are.
 */
export function termConditions(typedTerms) {
  // Long terms are the rarest, and spare most rows the other tests.
  const terms = [...typedTerms].sort((a, b) => lengthOf(b) - lengthOf(a));
  const several = terms.length > 1 ? terms : [];
  // The plus keeps SQLite walking the list in order, so that it can stop early.
  const anywhere = (term) => {
    const hits = hitsFor(term);
    return anyOf([inFields(term), hits && sql`+number IN (${hits})`]);
  };
  return {
    byHeading: allOf(terms.map(inHeading)),
    byFields: allOf(terms.map(inFields)),
    candidates: candidatesFor(terms),
    byText: several.length > 0 && allOf(several.map(anywhere)),
    hits: terms.length === 1 && hitsFor(terms[0]),
    byTextAlone: sql`${anyOf(several.map(inFields))} IS NOT TRUE`,
  };
}
