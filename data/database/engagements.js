import {newId} from '../../logic/contract/ids.js';
import {nearestFirst} from '../../logic/engagements/bookings.js';
import {findChurch, readHomeMarker, spelledAs} from './churches.js';
import {addRows, deleteRows, saveRows} from './edits.js';
import {matchingQuery} from './engagementSearch.js';
import {hasBegun, isUpcoming, nowText} from './preached.js';
import {fromSqlRow, selectRows} from './rows.js';
import {allOf, sql} from './sql.js';
import {keepReplacedText} from './versions.js';

const PAGE_SIZE = 30;

/** Live engagements as a list shows them. `rest` continues the WHERE. */
export async function selectEngagements(db, rest) {
  const rows = await db.all(
    sql`SELECT e.id, e.starts_at, e.utc_offset_minutes, e.is_time_unknown,
       e.church, e.location, e.occasion, e.honorarium_minor, e.currency, e.paid, s.id AS sermon_id,
       s.title AS sermon_title, ${hasBegun(db)} AS is_past
     FROM engagements e
     LEFT JOIN sermons s
       ON s.id = e.sermon_id AND s.deleted_at IS NULL
     WHERE e.deleted_at IS NULL AND ${rest}`,
  );
  return rows.map((row) => ({
    ...fromSqlRow('engagements', row),
    is_past: Boolean(row.is_past),
  }));
}

/** A sermon's engagements, latest first. */
export async function listSermonEngagements(db, sermonId) {
  const [engagements, markHome] = await Promise.all([
    selectEngagements(
      db,
      sql`e.sermon_id = ${sermonId} ORDER BY e.starts_at DESC`,
    ),
    readHomeMarker(db),
  ]);
  return engagements.map(markHome);
}

/** The occasions on any sermon or engagement, the most used first. */
export async function listOccasions(db) {
  const rows = await db.all(
    `SELECT occasion FROM (
       SELECT occasion, COUNT(*) AS uses FROM sermons WHERE deleted_at IS NULL GROUP BY occasion
       UNION ALL
       SELECT occasion, COUNT(*) FROM engagements
       WHERE deleted_at IS NULL GROUP BY occasion)
     WHERE occasion <> '' GROUP BY occasion ORDER BY SUM(uses) DESC, occasion`,
  );
  return rows.map(({occasion}) => occasion);
}

const UNPAID = sql`NOT e.paid AND e.honorarium_minor > 0`;

/** The unpaid honoraria of past engagements: `[{currency, total}]`, each total in digits. */
export const sumOwed = (db) =>
  db.all(
    sql`SELECT currency, CAST(SUM(honorarium_minor) AS TEXT) AS total
     FROM engagements e NOT INDEXED
     WHERE deleted_at IS NULL AND ${UNPAID} AND ${hasBegun(db)}
     GROUP BY currency ORDER BY currency`,
  );

function selectPeriod(db, {isPast, filter, after, limit}) {
  const [inPeriod, onward, order] = isPast
    ? [hasBegun(db), sql`<`, sql`DESC`]
    : [isUpcoming(db), sql`>`, sql`ASC`];
  const where = allOf([
    after
      ? sql`(e.starts_at, e.id) ${onward} (${after.starts_at}, ${after.id})`
      : inPeriod,
    // The plus keeps SQLite on the date index, so that a page needs no sort.
    sql`+(${filter})`,
  ]);
  return selectEngagements(
    db,
    sql`${where} ORDER BY e.starts_at ${order}, e.id ${order} LIMIT ${limit}`,
  );
}

/**
 * One page `{rows, next}` of the upcoming engagements, soonest first, followed by
 * the past ones, latest first. `place` keeps one church's, `query` those that
 * hold its words, and `isOwed` the past and unpaid. `after` is a page's `next`.
 */
export const listEngagements = (
  db,
  {place, query, isOwed, after, limit = PAGE_SIZE} = {},
) =>
  db.read(async (reader) => {
    const filter = allOf([
      place && spelledAs((await findChurch(reader, place))?.spellings ?? []),
      query && (await matchingQuery(reader, query)),
      isOwed && UNPAID,
    ]);
    const select = (isPast, from, count) =>
      selectPeriod(reader, {isPast, filter, after: from, limit: count});
    const startsInPast = isOwed || after?.is_past;
    const [found, markHome] = await Promise.all([
      select(startsInPast, after, limit + 1),
      readHomeMarker(reader),
    ]);
    if (!startsInPast && found.length <= limit) {
      found.push(...(await select(true, null, limit + 1 - found.length)));
    }
    const rows = found.slice(0, limit).map(markHome);
    return {rows, next: found.length > limit ? rows[limit - 1] : null};
  });

/** The currency of the honorarium that was last entered, if any. */
export async function readLastCurrency(db) {
  const row = await db.get(
    `SELECT currency, MAX(updated_at) FROM engagements NOT INDEXED
     WHERE deleted_at IS NULL AND currency IS NOT NULL`,
  );
  return row.currency;
}

/** The engagements that a preaching now could be, whatever their sermon. */
export async function listBookingsNearNow(db) {
  const now = nowText(db);
  const nearby = await selectEngagements(
    db,
    sql`e.starts_at BETWEEN date(${now}, '-2 days') AND date(${now}, '+3 days')`,
  );
  return nearestFirst(nearby, db.now());
}

export async function readEngagement(db, id) {
  const rest = sql`WHERE id = ${id} AND deleted_at IS NULL`;
  return (await selectRows(db, 'engagements', rest))[0] ?? null;
}

export async function addEngagement(db, fields) {
  const id = newId();
  await db.write((tx) => addRows(tx, 'engagements', [{...fields, id}]));
  return id;
}

/** Saves only `changes`. An edit outlives a delete that arrived while it was typed. */
export const updateEngagement = (db, id, changes, opened) =>
  db.write(async (tx) => {
    const row = {...changes, id, deleted_at: null};
    await keepReplacedText(tx, 'engagements', row, opened);
    await saveRows(tx, 'engagements', [row]);
  });

export const deleteEngagement = (db, id) =>
  db.write((tx) => deleteRows(tx, 'engagements', [id]));
