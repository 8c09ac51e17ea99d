import {describeSermon} from '../../../logic/search/describeSermon.js';
import {LISTED} from '../rows.js';
import {readBriefs} from './readBriefs.js';

/** Listed sermons whose booking has passed, or has ceased to be past. Binds the time twice. */
export const TURNED_SERMONS = `SELECT number FROM sermon_list WHERE turns_at <= ?
  UNION ALL SELECT number FROM sermon_list WHERE listed_at > ? AND times_preached > 0`;

const BOOKINGS =
  'FROM engagements WHERE sermon_id = s.id AND deleted_at IS NULL';

/** Puts every stale sermon in its place. All in SQL, so thousands take a moment. */
export async function orderSermons(tx, now) {
  await tx.run(`INSERT OR IGNORE INTO stale_sermons ${TURNED_SERMONS}`, [
    now,
    now,
  ]);
  await tx.run(
    `DELETE FROM sermon_list WHERE number IN stale_sermons AND NOT EXISTS
      (SELECT 1 FROM sermons s WHERE s.number = sermon_list.number AND deleted_at IS NULL)`,
  );
  await tx.run(
    `INSERT INTO sermon_list (number, is_archived, stale_since, listed_at, times_preached, turns_at)
     SELECT number, status = 'archived', updated_at,
       coalesce((SELECT max(starts_at) ${BOOKINGS} AND starts_at <= ?), created_at),
       (SELECT count(*) ${BOOKINGS} AND starts_at <= ?),
       (SELECT min(starts_at) ${BOOKINGS} AND starts_at > ?)
     FROM sermons s WHERE number IN stale_sermons AND +deleted_at IS NULL
     ON CONFLICT (number) DO UPDATE SET is_archived = excluded.is_archived,
       stale_since = excluded.stale_since, listed_at = excluded.listed_at,
       times_preached = excluded.times_preached, turns_at = excluded.turns_at`,
    [now, now, now],
  );
  await tx.run('DELETE FROM stale_sermons');
}

/** Indexes the short fields of up to `most` sermons, the last edited first. */
export async function indexShortFields(tx, now, most) {
  const stale = await tx.all(
    `SELECT number FROM sermon_list WHERE stale_since IS NOT NULL
     ORDER BY stale_since DESC LIMIT ?`,
    [most],
  );
  if (!stale.length) {
    return;
  }
  const numbers = stale.map(({number}) => number);
  const entries = [...(await readBriefs(tx, numbers))].map(
    ([number, sermon]) => ({number, ...describeSermon(sermon, now)}),
  );
  await tx.runForRows(
    (tuples) =>
      `UPDATE sermon_list SET stale_since = NULL, heading_length = column2,
         words = column3, facets = column4
       FROM (VALUES ${tuples}) WHERE number = column1`,
    entries.map(({number, headingLength, words, facets}) => [
      number,
      headingLength,
      words,
      facets,
    ]),
  );
  const listed = [JSON.stringify(numbers)];
  await tx.run(
    `INSERT OR REPLACE INTO sermon_trigrams (rowid, words)
     SELECT number, words FROM sermon_list WHERE number IN ${LISTED} ORDER BY number`,
    listed,
  );
  await tx.run(`DELETE FROM sermon_spans WHERE number IN ${LISTED}`, listed);
  await tx.runForRows(
    (tuples) => `INSERT OR IGNORE INTO sermon_spans VALUES ${tuples}`,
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
