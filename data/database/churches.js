import {
  groupChurches,
  isSameChurch,
} from '../../logic/engagements/sameChurch.js';
import {listed, sql} from './sql.js';

// A church is not stored. It is the engagements whose spellings of it agree.

const listSpellings = (db) =>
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
