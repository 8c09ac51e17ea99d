import {isDate, startFromClock} from '../../../logic/engagements/localTime.js';
import {BOOKS} from '../../../logic/scripture/index.js';
import {facet, spanInBook} from '../../../logic/search/describeSermon.js';
import {textQuery} from '../../../logic/search/searchForms.js';
import {atChurch} from '../churches.js';
import {hasBegun} from '../preached.js';
import {allOf, anyOf, raw, sql} from '../sql.js';

// Every condition here is on a row of `sermon_list`.

const FACETS = ['theme', 'occasion', 'location', 'series', 'status'];

// Smallest first. Among equals the most recent comes first.
const SORT_KEYS = {
  lastPreached: sql`times_preached = 0`,
  longestUnpreached: sql`recency`,
  created: sql`-julianday(created_at)`,
  title: sql`coalesce(title_order, words)`,
  bible: sql`coalesce(instr(${BOOKS.map(({code}) => code).join()}, main_book) * 1e6 + main_verse, 1e9)`,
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

// GLOB is quicker than instr, and fieldForm leaves none of its wildcards in a needle.
const holding = (column, needles) =>
  needles.map((needle) => sql`${raw(column)} GLOB '*' || ${needle} || '*'`);

const inHeading = (term) =>
  anyOf([...holding('heading', term.needles), citing(term, true)]);

const inFields = (term) =>
  anyOf([
    ...holding('words', term.needles),
    citing(term),
    term.dates && withinDates(term.dates),
  ]);

const textHits = ({phrases}) => sql`sermon_text(${textQuery(phrases)})`;

const anywhere = (term) =>
  term.isMain
    ? inHeading(term)
    : anyOf([
        inFields(term),
        term.phrases.length > 0 &&
          sql`number IN (SELECT rowid FROM ${textHits(term)})`,
      ]);

/** The rows that have a term, and whether `in_fields`. Following its hits beats testing every row against them. */
function rowsHaving(term) {
  if (!term?.phrases.length) {
    return sql`SELECT *, 1 AS in_fields FROM sermon_list WHERE ${term ? anywhere(term) : 1}`;
  }
  return sql`SELECT *, 1 AS in_fields FROM sermon_list WHERE ${inFields(term)}
    UNION ALL SELECT sermon_list.*, 0 FROM ${textHits(term)} hit
    CROSS JOIN sermon_list ON number = hit.rowid WHERE ${inFields(term)} IS NOT TRUE`;
}

// A saint's church, then headings, other short fields and long text. The weakest term decides.
const rankOf = ({terms, saints}) =>
  sql`CASE WHEN ${anyOf(holding('places', saints))} THEN 0
    WHEN in_fields AND ${allOf(terms.slice(1).map(inFields))}
    THEN iif(${allOf(terms.map(inHeading))}, 1, 2) ELSE 3 END`;

const unheardAt = async (db, place) =>
  sql`number NOT IN (SELECT s.number FROM engagements e JOIN sermons s ON s.id = e.sermon_id
    WHERE e.deleted_at IS NULL AND ${hasBegun(db)} AND ${await atChurch(db, place)})`;

async function passing(db, {filters, isSearch}) {
  const {from, to, notPreachedAt} = filters;
  return allOf([
    !isSearch && sql`NOT is_archived`,
    ...FACETS.map(
      (kind) =>
        filters[kind] && sql`instr(facets, ${facet(kind, filters[kind])})`,
    ),
    notPreachedAt && (await unheardAt(db, notPreachedAt)),
    (from || to) && withinDates({from, to}),
  ]);
}

/**
 * `{numbers, count}`: a stretch of the sermons that match a search, in its order, and how
 * many match in all. The plain Library is not counted, so its first page reads no more.
 */
export async function rankSermons(db, search, {start = 0, limit = -1} = {}) {
  const [rarest, ...others] = search.terms;
  const key = SORT_KEYS[search.sort] ?? (rarest && rankOf(search));
  const rows = await db.all(
    sql`WITH matches AS ${raw(search.isSearch ? 'MATERIALIZED' : '')}
      (SELECT number, recency, ${key ?? 0} AS sort_key
       FROM (${rowsHaving(rarest)})
       WHERE ${await passing(db, search)} AND ${allOf(others.map(anywhere))})
     SELECT number, ${search.isSearch ? sql`(SELECT count(*) FROM matches)` : null} AS count
     FROM matches ORDER BY ${raw(key ? 'sort_key,' : '')} recency DESC, number DESC
     LIMIT ${limit} OFFSET ${start}`,
  );
  return {
    numbers: rows.map(({number}) => number),
    count: rows.length ? rows[0].count : 0,
  };
}
