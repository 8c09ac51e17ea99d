import {isDate, startFromClock} from '../../../logic/engagements/localTime.js';
import {BOOKS} from '../../../logic/scripture/index.js';
import {
  churchFacet,
  facet,
  spanInBook,
} from '../../../logic/search/describeSermon.js';
import {textQuery} from '../../../logic/search/searchForms.js';
import {allOf, anyOf, joinPieces, raw, sql} from '../sql.js';

// Every condition here is on a row of `sermon_list`.

const FACETS = ['theme', 'occasion', 'location', 'series', 'status'];
const RANK = {place: raw(0), heading: raw(1), field: raw(2), text: raw(3)};

const NEWEST = sql`listed_at DESC, number DESC`;
const ORDERS = {
  best: NEWEST,
  lastPreached: sql`times_preached = 0, ${NEWEST}`,
  longestUnpreached: sql`listed_at, number`,
  created: sql`created_at DESC, number DESC`,
  title: sql`title_order NULLS LAST, ${NEWEST}`,
  bible: sql`instr(${BOOKS.map(({code}) => code).join()}, main_book) NULLS LAST,
    main_verse, ${NEWEST}`,
};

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
  return sql`(${created} AND times_preached = 0 OR number IN
    (SELECT s.number FROM engagements e CROSS JOIN sermons s ON s.id = e.sermon_id
     WHERE e.deleted_at IS NULL AND ${booked}))`;
}

function citing({references, isExact, isLinked}, onlyHeading) {
  const verses = references
    .map(spanInBook)
    .filter(Boolean)
    .map(({book, first, last}) =>
      isExact
        ? sql`book = ${book} AND first_verse = ${first} AND last_verse = ${last}`
        : sql`book = ${book} AND first_verse <= ${last} AND last_verse >= ${first}`,
    );
  const spans = allOf([
    anyOf(verses),
    isLinked && sql`is_linked`,
    onlyHeading && sql`is_heading`,
  ]);
  return (
    verses.length > 0 &&
    sql`number IN (SELECT number FROM sermon_spans WHERE ${spans})`
  );
}

const holding = (column, needles) =>
  needles.map((needle) => sql`instr(${raw(column)}, ${needle})`);

const inHeading = (term) =>
  anyOf([...holding('heading', term.needles), citing(term, true)]);

const inFields = (term) =>
  anyOf([
    ...holding('words', term.needles),
    citing(term),
    term.dates && withinDates(term.dates),
  ]);

const inText = ({phrases}) =>
  phrases.length > 0 &&
  sql`number IN (SELECT rowid FROM sermon_text(${textQuery(phrases)}))`;

// With several terms, the weakest decides.
const rankOf = ({terms, saints}) =>
  sql`CASE WHEN ${anyOf(holding('places', saints))} THEN ${RANK.place}
    WHEN ${allOf(terms.map(inFields))}
    THEN iif(${allOf(terms.map(inHeading))}, ${RANK.heading}, ${RANK.field})
    ELSE ${RANK.text} END`;

function conditionsOf({terms, filters, isSearch}) {
  const {from, to, notPreachedAt} = filters;
  return allOf([
    !isSearch && sql`NOT is_archived`,
    ...FACETS.map(
      (kind) =>
        filters[kind] && sql`instr(facets, ${facet(kind, filters[kind])})`,
    ),
    notPreachedAt && sql`NOT instr(facets, ${churchFacet(notPreachedAt)})`,
    (from || to) && withinDates({from, to}),
    ...terms.map((term) =>
      term.isMain ? inHeading(term) : anyOf([inText(term), inFields(term)]),
    ),
  ]);
}

/**
 * The numbers of the sermons that match a search, in its order, up to `most`.
 * The list is stored newest first, so the best matches need no sorting: one pass
 * deals them out by rank.
 */
export async function rankSermons(db, search, most = -1) {
  const isRanked = search.sort === 'best' && search.terms.length > 0;
  const groups = Object.values(RANK).map(
    (rank) => sql`json_group_array(number) FILTER (WHERE rank = ${rank})`,
  );
  const {ranked} = await db.get(
    sql`SELECT json_array(${joinPieces(groups)}) AS ranked FROM
      (SELECT number, ${isRanked ? rankOf(search) : RANK.text} AS rank
       FROM sermon_list WHERE ${conditionsOf(search)}
       ORDER BY ${ORDERS[search.sort]} LIMIT ${most})`,
  );
  return [].concat(...JSON.parse(ranked));
}
