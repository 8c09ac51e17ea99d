import {
  churchKey,
  groupChurches,
  isSameChurch,
} from '../../logic/engagements/sameChurch.js';
import {hasBegun, isUpcoming} from './preached.js';
import {listed, sql} from './sql.js';

// A church is not stored. It is the engagements whose spellings of it agree.

const LATEST_TO_GO_BY = 30;
const SHARE_AT_HOME = 0.8;

export const listSpellings = (db) =>
  db.all(
    `SELECT church, location FROM engagements WHERE deleted_at IS NULL
     GROUP BY church, location ORDER BY MAX(starts_at) DESC`,
  );

/** The condition that engagement `e` has one of these `{church, location}` exactly. */
export const spelledAs = (spellings) =>
  sql`(e.church, e.location) IN (SELECT value ->> 0, value ->> 1
    FROM ${listed(spellings.map(({church, location}) => [church, location]))})`;

/** The condition that engagement `e` is, or may be, at this church. */
export const atChurch = async (db, place) =>
  spelledAs(
    (await listSpellings(db)).filter((one) => isSameChurch(one, place)),
  );

/** Each church once, as it was last typed, the latest first. */
export const listChurches = async (db) =>
  groupChurches(await listSpellings(db)).map(({church, location}) => ({
    church,
    location,
  }));

/** The one church that has this spelling, with all its `spellings`, if any. */
export async function findChurch(db, place) {
  const namesakes = (await listSpellings(db)).filter(({church}) =>
    isSameChurch({church}, place),
  );
  return groupChurches(namesakes).find(({spellings}) =>
    spellings.some((spelling) => churchKey(spelling) === churchKey(place)),
  );
}

/**
 * `{place, engagementIds}` for a church as it is now called. Once nothing is at
 * `place`, it is wherever the engagements that it had have gone.
 */
export async function followChurch(db, {place, engagementIds = []}) {
  const moved = await db.get(
    sql`SELECT church, location FROM engagements
     WHERE id IN ${listed(engagementIds)} AND deleted_at IS NULL`,
  );
  const found =
    (await findChurch(db, place)) ?? (moved && (await findChurch(db, moved)));
  if (!found) {
    return {place, engagementIds};
  }
  const {spellings, ...named} = found;
  const rows = await db.all(
    sql`SELECT id FROM engagements e WHERE deleted_at IS NULL AND ${spelledAs(spellings)}
     ORDER BY starts_at DESC LIMIT ${LATEST_TO_GO_BY}`,
  );
  return {place: named, engagementIds: rows.map(({id}) => id)};
}

/**
 * Each church as `{church, location, spellings, count, visits, last, next}`, the latest
 * visited first. `count` is all its engagements, and `visits` those that are past.
 */
export async function listChurchVisits(db) {
  // With one min or max, SQLite takes the other columns from its row.
  const bySpelling = (nearest, period) =>
    db.all(
      sql`SELECT church, location, count(*) AS count, ${nearest}(starts_at) AS starts_at, utc_offset_minutes
       FROM engagements WHERE deleted_at IS NULL AND ${period}
       GROUP BY church, location ORDER BY starts_at`,
    );
  const past = (await bySpelling(sql`max`, hasBegun(db))).reverse();
  const booked = await bySpelling(sql`min`, isUpcoming(db));
  const isPast = new Set(past);
  const sum = (rows) => rows.reduce((total, {count}) => total + count, 0);
  return groupChurches([...past, ...booked]).map((church) => {
    const visits = church.spellings.filter((row) => isPast.has(row));
    return {
      ...church,
      count: sum(church.spellings),
      visits: sum(visits),
      last: visits[0] ?? null,
      next: church.spellings[visits.length] ?? null,
    };
  });
}

/** Gives a function that marks an engagement `is_at_home` at a church where nearly all the latest ones are. */
export async function readHomeMarker(db) {
  const latest = await db.all(
    sql`SELECT church, location FROM engagements WHERE deleted_at IS NULL
     ORDER BY starts_at DESC LIMIT ${LATEST_TO_GO_BY}`,
  );
  const home = groupChurches(latest).find(
    ({spellings}) => spellings.length >= SHARE_AT_HOME * latest.length,
  );
  return (engagement) => ({
    ...engagement,
    is_at_home: Boolean(home) && isSameChurch(home, engagement),
  });
}
