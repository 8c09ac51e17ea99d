import {newId} from '../../logic/contract/ids.js';
import {isoTime} from '../../logic/contract/times.js';
import {churchKey} from '../../logic/engagements/churchKey.js';
import {localDateAndTime} from '../../logic/engagements/localTime.js';
import {addRows, deleteRows, saveRows} from './edits.js';
import {fromSqlRow, selectRows} from './rows.js';

/** The tables behind a listed engagement. */
export const ENGAGEMENT_TABLES = ['engagements', 'sermons'];

const PAGE_SIZE = 30;
const MOST_BOOKINGS = 3;

export const nowText = (db) => isoTime(db.now());

/** Live engagements as a list shows them. `rest` continues the WHERE. */
export async function selectEngagements(db, rest, values) {
  const rows = await db.all(
    `SELECT e.id, e.starts_at, e.utc_offset_minutes, e.church, e.location,
       e.occasion, e.honorarium_minor, e.currency, e.paid, s.id AS sermon_id,
       s.title AS sermon_title
     FROM engagements e
     LEFT JOIN sermons s INDEXED BY sermons_in_brief
       ON s.id = e.sermon_id AND s.deleted_at IS NULL
     WHERE e.deleted_at IS NULL AND ${rest}`,
    values,
  );
  const now = nowText(db);
  return rows.map((row) => ({
    ...fromSqlRow('engagements', row),
    is_past: row.starts_at <= now,
  }));
}

/** A sermon's engagements, latest first. */
export const listSermonEngagements = (db, sermonId) =>
  selectEngagements(db, 'e.sermon_id = ? ORDER BY e.starts_at DESC', [
    sermonId,
  ]);

/** Use with `spellingsOf`'s value to keep the engagements `e` at one church. */
export const AT_CHURCH = `(e.church, e.location) IN
  (SELECT value ->> 0, value ->> 1 FROM json_each(?))`;

const listSpellings = (db) =>
  db.all(
    `SELECT church, location FROM engagements WHERE deleted_at IS NULL
     GROUP BY church, location ORDER BY MAX(starts_at) DESC`,
  );

/** Every way that these churches were typed, as the value for `AT_CHURCH`. */
export async function spellingsOf(db, ...places) {
  const keys = new Set(places.map(churchKey));
  return JSON.stringify(
    (await listSpellings(db))
      .filter((spelling) => keys.has(churchKey(spelling)))
      .map(({church, location}) => [church, location]),
  );
}

/** Each church once, as it was last typed, the latest first. */
export async function listChurches(db) {
  const churches = new Map();
  for (const spelling of await listSpellings(db)) {
    const key = churchKey(spelling);
    if (!churches.has(key)) {
      churches.set(key, spelling);
    }
  }
  return [...churches.values()];
}

/** The occasions on any sermon or engagement, the most used first. */
export async function listOccasions(db) {
  const rows = await db.all(
    `SELECT occasion FROM (
       SELECT occasion, COUNT(*) AS uses FROM sermons WHERE deleted_at IS NULL GROUP BY occasion
       UNION ALL
       SELECT occasion, COUNT(*) FROM engagements INDEXED BY engagements_by_occasion
       WHERE deleted_at IS NULL GROUP BY occasion)
     WHERE occasion <> '' GROUP BY occasion ORDER BY SUM(uses) DESC, occasion`,
  );
  return rows.map(({occasion}) => occasion);
}

const UNPAID = 'NOT e.paid AND e.honorarium_minor > 0';

/** The unpaid honoraria of past engagements: `[{currency, total}]`, each total in digits. */
export const sumOwed = (db) =>
  db.all(
    `SELECT currency, CAST(SUM(honorarium_minor) AS TEXT) AS total
     FROM engagements e NOT INDEXED
     WHERE deleted_at IS NULL AND ${UNPAID} AND starts_at <= ?
     GROUP BY currency ORDER BY currency`,
    [nowText(db)],
  );

function selectPeriod(db, {isPast, spellings, isOwed, after, limit}) {
  const [side, onward, order] = isPast
    ? ['<=', '<', 'DESC']
    : ['>', '>', 'ASC'];
  const conditions = [
    after
      ? [`(e.starts_at, e.id) ${onward} (?, ?)`, after.starts_at, after.id]
      : [`e.starts_at ${side} ?`, nowText(db)],
    // The plus keeps SQLite on the date index, so that a page needs no sort.
    ...(spellings ? [[`+(${AT_CHURCH})`, spellings]] : []),
    ...(isOwed ? [[UNPAID]] : []),
  ];
  return selectEngagements(
    db,
    `${conditions.map(([sql]) => sql).join(' AND ')}
     ORDER BY e.starts_at ${order}, e.id ${order} LIMIT ?`,
    [...conditions.flatMap(([, ...values]) => values), limit],
  );
}

/**
 * One page `{rows, next}` of the upcoming engagements, soonest first, followed by
 * the past ones, latest first. `place` keeps one church's, and `isOwed` the past
 * and unpaid. `after` is a page's `next`.
 */
export const listEngagements = (
  db,
  {place, isOwed, after, limit = PAGE_SIZE} = {},
) =>
  db.read(async (reader) => {
    const spellings = place && (await spellingsOf(reader, place));
    const select = (isPast, from, count) =>
      selectPeriod(reader, {
        isPast,
        spellings,
        isOwed,
        after: from,
        limit: count,
      });
    const startsInPast = isOwed || after?.is_past;
    const found = await select(startsInPast, after, limit + 1);
    if (!startsInPast && found.length <= limit) {
      found.push(...(await select(true, null, limit + 1 - found.length)));
    }
    const rows = found.slice(0, limit);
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

/** The currency of the latest honorarium at a church, if any. */
export async function readChurchCurrency(db, place) {
  const row = await db.get(
    `SELECT currency, MAX(starts_at) FROM engagements e
     WHERE deleted_at IS NULL AND currency IS NOT NULL AND ${AT_CHURCH}`,
    [await spellingsOf(db, place)],
  );
  return row.currency;
}

/** The engagements on the same local date as `engagement`, with its sermon or none. */
export function listSameDay(db, engagement) {
  const {date} = localDateAndTime(engagement);
  return selectEngagements(
    db,
    `e.starts_at BETWEEN date(?, '-1 day') AND date(?, '+2 days')
     AND date(e.starts_at, e.utc_offset_minutes || ' minutes') = ?
     AND (s.id IS NULL OR s.id = ?) ORDER BY e.starts_at LIMIT ?`,
    [date, date, date, engagement.sermon_id, MOST_BOOKINGS],
  );
}

export async function readEngagement(db, id) {
  const rest = 'WHERE id = ? AND deleted_at IS NULL';
  return (await selectRows(db, 'engagements', rest, [id]))[0] ?? null;
}

/** When the next engagement starts, and so when "preached" may next change. */
export async function nextEngagementStart(db) {
  const {start} = await db.get(
    `SELECT MIN(starts_at) AS start FROM engagements
     WHERE deleted_at IS NULL AND starts_at > ?`,
    [nowText(db)],
  );
  return start;
}

export async function addEngagement(db, fields) {
  const id = newId();
  await db.write((tx) => addRows(tx, 'engagements', [{...fields, id}]));
  return id;
}

/** Saves only `changes`. An edit outlives a delete that arrived while it was typed. */
export const updateEngagement = (db, id, changes) =>
  db.write((tx) =>
    saveRows(tx, 'engagements', [{...changes, id, deleted_at: null}]),
  );

export const deleteEngagement = (db, id) =>
  db.write((tx) => deleteRows(tx, 'engagements', [id]));
