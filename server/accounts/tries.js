// Counts live in the database, so that every server process shares them.
import {sql} from 'kysely';
import {digest} from './secrets.js';

export const WINDOW_MS = 15 * 60 * 1000;

const hashOf = (subject) => digest(JSON.stringify(subject));

/** Counts one more try at `subject`, and gives `{count, expires_at}`. */
export function addTry(db, subject, now, windowMs = WINDOW_MS) {
  const fresh = {count: 1, expires_at: now + windowMs};
  const unlessExpired = (column, value) =>
    sql`case when tries.expires_at > ${now} then ${value} else ${sql.ref(`excluded.${column}`)} end`;
  return db
    .insertInto('tries')
    .values({hash: hashOf(subject), ...fresh})
    .onConflict((conflict) =>
      conflict.column('hash').doUpdateSet({
        count: unlessExpired('count', sql`tries.count + 1`),
        expires_at: unlessExpired('expires_at', sql`tries.expires_at`),
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirst();
}

export const readTries = (db, subject, now) =>
  db
    .selectFrom('tries')
    .select(['count', 'expires_at'])
    .where('hash', '=', hashOf(subject))
    .where('expires_at', '>', now)
    .executeTakeFirst();
