import {newId} from '../../logic/contract/ids.js';
import {churchKey} from '../../logic/engagements/churchKey.js';
import {addRows, deleteRows, saveRows} from './edits.js';
import {fromSqlRow, selectRows} from './rows.js';

/** The tables behind a listed engagement. */
export const ENGAGEMENT_TABLES = ['engagements', 'sermons'];

const PAGE_SIZE = 40;

export const nowText = (db) => new Date(db.now()).toISOString();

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
       SELECT occasion FROM sermons WHERE deleted_at IS NULL
       UNION ALL SELECT occasion FROM engagements WHERE deleted_at IS NULL)
     WHERE occasion <> '' GROUP BY occasion ORDER BY COUNT(*) DESC, occasion`,
  );
  return rows.map(({occasion}) => occasion);
}

/**
 * One page `{rows, next}` of the upcoming engagements, soonest first, or of the
 * past ones, latest first. `place` keeps one church's; `after` is a page's `next`.
 */
export async function listEngagements(
  db,
  {period, place, after, limit = PAGE_SIZE},
) {
  const [side, onward, order] =
    period === 'upcoming' ? ['>', '>', 'ASC'] : ['<=', '<', 'DESC'];
  const conditions = [
    after
      ? [`(e.starts_at, e.id) ${onward} (?, ?)`, after.starts_at, after.id]
      : [`e.starts_at ${side} ?`, nowText(db)],
    ...(place ? [[AT_CHURCH, await spellingsOf(db, place)]] : []),
  ];
  const found = await selectEngagements(
    db,
    `${conditions.map(([sql]) => sql).join(' AND ')}
     ORDER BY e.starts_at ${order}, e.id ${order} LIMIT ?`,
    [...conditions.flatMap(([, ...values]) => values), limit + 1],
  );
  const rows = found.slice(0, limit);
  const last = rows[limit - 1];
  return {
    rows,
    next:
      found.length > limit ? {starts_at: last.starts_at, id: last.id} : null,
  };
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
