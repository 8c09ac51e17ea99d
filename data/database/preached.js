import {isoTime} from '../../logic/contract/times.js';
import {sql} from './sql.js';

// A sermon is preached once an engagement of it has begun. logic/sermons/status.js
// has the same rule for JavaScript.

const CHECK_EVERY_MS = 5000;

export const nowText = (db) => isoTime(db.now());

// Conditions on a row of `engagements`. `NOT hasBegun` could not use an index.
export const hasBegun = (db) => sql`starts_at <= ${nowText(db)}`;
export const isUpcoming = (db) => sql`starts_at > ${nowText(db)}`;

/**
 * Announces a change when the clock passes an engagement's start, either way,
 * since that changes what screens show without any write. Returns a stop.
 */
export function watchPassingDates(db) {
  let around = null;

  async function lookAround() {
    const live = sql`FROM engagements WHERE deleted_at IS NULL`;
    around = await db
      .get(
        sql`SELECT (SELECT max(starts_at) ${live} AND ${hasBegun(db)}) AS last,
          (SELECT min(starts_at) ${live} AND ${isUpcoming(db)}) AS next`,
      )
      // A library that cannot be read says so on its screens.
      .catch(() => null);
  }

  // A timer set for the very time would be late after the phone has slept.
  const timer = setInterval(() => {
    const now = nowText(db);
    if (around?.next <= now || around?.last > now) {
      db.announceChange();
    }
  }, CHECK_EVERY_MS);
  const stopListening = db.onChange(lookAround);
  lookAround();

  return () => {
    clearInterval(timer);
    stopListening();
  };
}
