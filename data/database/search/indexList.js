import {describeSermon} from '../../../logic/search/describeSermon.js';
import {hasBegun, isUpcoming, nowText} from '../preached.js';
import {listed, sql} from '../sql.js';
import {readBriefs} from './readBriefs.js';

/** Listed sermons whose booking has passed, or has ceased to be past. */
export const turnedSermons = (db) =>
  sql`SELECT number FROM sermon_list WHERE turns_at <= ${nowText(db)}
  UNION ALL SELECT number FROM sermon_list WHERE listed_at > ${nowText(db)} AND times_preached > 0`;

const BOOKINGS = sql`FROM engagements WHERE sermon_id = s.id AND deleted_at IS NULL`;

/** Puts every stale sermon in its place. All in SQL, so thousands take a moment. */
export async function orderSermons(tx) {
  await tx.run(sql`INSERT OR IGNORE INTO stale_sermons ${turnedSermons(tx)}`);
  await tx.run(
    `DELETE FROM sermon_list WHERE number IN stale_sermons AND NOT EXISTS
      (SELECT 1 FROM sermons s WHERE s.number = sermon_list.number AND deleted_at IS NULL)`,
  );
  await tx.run(
    sql`INSERT INTO sermon_list (number, is_archived, stale_since, listed_at, times_preached, turns_at)
     SELECT number, status = 'archived', updated_at,
       coalesce((SELECT max(starts_at) ${BOOKINGS} AND ${hasBegun(tx)}), created_at),
       (SELECT count(*) ${BOOKINGS} AND ${hasBegun(tx)}),
       (SELECT min(starts_at) ${BOOKINGS} AND ${isUpcoming(tx)})
     FROM sermons s WHERE number IN stale_sermons AND +deleted_at IS NULL
     ON CONFLICT (number) DO UPDATE SET is_archived = excluded.is_archived,
       stale_since = excluded.stale_since, listed_at = excluded.listed_at,
       times_preached = excluded.times_preached, turns_at = excluded.turns_at`,
  );
  await tx.run('DELETE FROM stale_sermons');
}

/** Indexes the short fields of up to `most` sermons, the last edited first. */
export async function indexShortFields(tx, most) {
  const stale = await tx.all(
    sql`SELECT number FROM sermon_list WHERE stale_since IS NOT NULL
     ORDER BY stale_since DESC LIMIT ${most}`,
  );
  if (!stale.length) {
    return;
  }
  const numbers = stale.map(({number}) => number);
  const entries = [...(await readBriefs(tx, numbers))].map(
    ([number, sermon]) => ({number, ...describeSermon(sermon, nowText(tx))}),
  );
  await tx.runForRows(
    (tuples) =>
      sql`UPDATE sermon_list SET stale_since = NULL, heading_length = column2,
         words = column3, facets = column4
       FROM (VALUES ${tuples}) WHERE number = column1`,
    entries.map(({number, headingLength, words, facets}) => [
      number,
      headingLength,
      words,
      facets,
    ]),
  );
  await tx.run(
    sql`INSERT OR REPLACE INTO sermon_trigrams (rowid, words)
     SELECT number, words FROM sermon_list WHERE number IN ${listed(numbers)} ORDER BY number`,
  );
  await tx.run(
    sql`DELETE FROM sermon_spans WHERE number IN ${listed(numbers)}`,
  );
  await tx.runForRows(
    (tuples) => sql`INSERT OR IGNORE INTO sermon_spans VALUES ${tuples}`,
    entries.flatMap(({number, spans}) =>
      spans.map(({first, last, rank, isLinked}) => [
        number,
        first,
        last,
        rank,
        Number(isLinked),
      ]),
    ),
  );
}
