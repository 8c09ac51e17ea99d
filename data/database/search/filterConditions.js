import {isDate, startFromClock} from '../../../logic/engagements/localTime.js';
import {referenceSpan} from '../../../logic/scripture/index.js';
import {churchFacet, facet} from '../../../logic/search/facets.js';
import {wholeBook} from '../../../logic/search/wholeBook.js';
import {allOf, sql} from '../sql.js';
import {citing} from './termConditions.js';

const FACETS = ['theme', 'occasion', 'location', 'series', 'status'];

const onThisDevice = (date, time) => startFromClock({date, time}).starts_at;

// An engagement counts on its own local date. A sermon that was never preached
// counts on the day that it was created.
function withinDates({from, to}) {
  if ([from, to].some((date) => date && !isDate(date))) {
    return sql`0`;
  }
  const localDate = sql`date(starts_at, utc_offset_minutes || ' minutes')`;
  const booked = allOf([
    from &&
      sql`starts_at >= date(${from}, '-1 day') AND ${localDate} >= ${from}`,
    to && sql`starts_at < date(${to}, '+2 days') AND ${localDate} <= ${to}`,
  ]);
  const created = allOf([
    from && sql`listed_at >= ${onThisDevice(from, '00:00')}`,
    to && sql`listed_at <= ${onThisDevice(to, '23:59:59.999')}`,
  ]);
  return sql`(times_preached = 0 AND ${created} OR number IN
    (SELECT s.number FROM engagements e CROSS JOIN sermons s ON s.id = e.sermon_id
     WHERE e.deleted_at IS NULL AND ${booked}))`;
}

function citingExactly(reference) {
  const {first = null, last = null} = referenceSpan(reference) ?? {};
  return sql`number IN (SELECT number FROM sermon_spans
    WHERE first_verse = ${first} AND last_verse = ${last} AND is_linked)`;
}

/** One condition on `sermon_list` for each filter that is set. */
export function filterConditions(filters) {
  const {from, to, book, reference, exactReference, notPreachedAt, ids} =
    filters;
  return [
    ...FACETS.map(
      (kind) =>
        filters[kind] && sql`instr(facets, ${facet(kind, filters[kind])}) > 0`,
    ),
    notPreachedAt && sql`instr(facets, ${churchFacet(notPreachedAt)}) = 0`,
    book && citing(wholeBook(book), sql`is_linked`),
    reference && citing(reference, sql`is_linked`),
    exactReference && citingExactly(exactReference),
    ids &&
      sql`number IN (SELECT number FROM sermons
        WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)})))`,
    (from || to) && withinDates({from, to}),
  ].filter(Boolean);
}
