import {describeSermon} from '../../../logic/search/describeSermon.js';
import {indexedText} from '../../../logic/search/searchForms.js';
import {hasBegun, isUpcoming, nowText} from '../preached.js';
import {listed, raw, sql} from '../sql.js';
import {readBriefs, readTexts} from './readRows.js';

// Small enough that a search or a save never waits long behind one.
const BACKGROUND_STEP = {sermons: 200, bytes: 600_000};
const MOST_TEXTS = 500;

// Either way, since a clock can be put back.
const movedByTime = (db) =>
  sql`SELECT number FROM sermon_list WHERE next_booking_at <= ${nowText(db)}
    UNION ALL SELECT number FROM sermon_list WHERE recency > julianday(${nowText(db)}) AND times_preached > 0`;

/** Puts every stale sermon in its place. All in SQL, so thousands take a moment. */
async function orderSermons(tx) {
  const booked = sql`FROM engagements WHERE sermon_id = s.id AND deleted_at IS NULL`;
  await tx.run(sql`INSERT OR IGNORE INTO stale_sermons ${movedByTime(tx)}`);
  await tx.run(
    sql`UPDATE sermon_list SET (stale_since, listed_at, times_preached, next_booking_at) =
      (SELECT updated_at,
        coalesce((SELECT max(starts_at) ${booked} AND ${hasBegun(tx)}), created_at),
        (SELECT count(*) ${booked} AND ${hasBegun(tx)}),
        (SELECT min(starts_at) ${booked} AND ${isUpcoming(tx)})
       FROM sermons s WHERE s.number = sermon_list.number)
     WHERE number IN stale_sermons`,
  );
  await tx.run('DELETE FROM stale_sermons');
}

/** Indexes the short fields of up to `most` sermons, the last edited first. */
async function indexShortFields(tx, most) {
  const stale = await tx.all(
    sql`SELECT number FROM sermon_list WHERE stale_since IS NOT NULL
     ORDER BY stale_since DESC LIMIT ${most}`,
  );
  const numbers = stale.map(({number}) => number);
  const entries = (await readBriefs(tx, numbers)).map((sermon) => ({
    number: sermon.number,
    ...describeSermon(sermon, nowText(tx)),
  }));
  const names = Object.keys(entries[0]?.columns ?? {});
  await tx.runForRows(
    (tuples) =>
      sql`UPDATE sermon_list SET stale_since = NULL,
         ${raw(names.map((name, index) => `${name} = column${index + 2}`))}
       FROM (VALUES ${tuples}) WHERE number = column1`,
    entries.map(({number, columns}) => [number, ...Object.values(columns)]),
  );
  await tx.run(
    sql`INSERT OR REPLACE INTO sermon_fields (rowid, words)
     SELECT number, words FROM sermon_list WHERE number IN ${listed(numbers)} ORDER BY number`,
  );
  await tx.run(
    sql`DELETE FROM sermon_spans WHERE number IN ${listed(numbers)}`,
  );
  await tx.runForRows(
    (tuples) => sql`INSERT OR IGNORE INTO sermon_spans VALUES ${tuples}`,
    entries.flatMap(({number, spans}) =>
      spans.map(({book, first, last, isHeading, isLinked}) => [
        book,
        first,
        last,
        number,
        Number(isHeading),
        Number(isLinked),
      ]),
    ),
  );
}

/** Indexes about `mostBytes` of long text, the last edited first. */
async function indexTexts(tx, mostBytes) {
  const stale = await tx.all(
    sql`SELECT number FROM (SELECT number,
        sum(size) OVER (ORDER BY updated_at DESC, number DESC) - size AS bytes_before
      FROM (SELECT number, stale.updated_at,
          octet_length(outline) + octet_length(notes) + octet_length(manuscript) AS size
        FROM stale_texts stale CROSS JOIN sermons USING (number)
        ORDER BY stale.updated_at DESC, number DESC LIMIT ${MOST_TEXTS}))
     WHERE bytes_before < ${mostBytes}`,
  );
  const numbers = stale.map(({number}) => number);
  await tx.run(sql`DELETE FROM sermon_text WHERE rowid IN ${listed(numbers)}`);
  await tx.runForRows(
    (tuples) =>
      sql`INSERT INTO sermon_text (rowid, manuscript, outline, notes) VALUES ${tuples}`,
    (await readTexts(tx, numbers)).map(
      ({number, manuscript, outline, notes}) => [
        number,
        ...[manuscript, outline, notes].map(indexedText),
      ],
    ),
  );
  await tx.run(sql`DELETE FROM stale_texts WHERE number IN ${listed(numbers)}`);
}

/** Which stages of a step have something to do. */
const readBacklog = (db, {sermons, bytes}) =>
  db.get(
    sql`SELECT EXISTS (SELECT 1 FROM stale_sermons) OR EXISTS (${movedByTime(db)}) AS hasOrder,
       ${sermons} AND EXISTS (SELECT 1 FROM sermon_list WHERE stale_since IS NOT NULL) AS hasFields,
       ${bytes} AND EXISTS (SELECT 1 FROM stale_texts) AS hasText`,
  );

const isBehind = (backlog) => Object.values(backlog).some(Boolean);

/**
 * Puts the whole list in order, then indexes the short fields of at most `step.sermons`
 * and about `step.bytes` of text. Resolves to whether such a step has more to do.
 */
export async function catchUp(db, step = BACKGROUND_STEP) {
  if (!isBehind(await readBacklog(db, step))) {
    return false;
  }
  return db.write(async (tx) => {
    // Read again: another write may have come in between.
    const {hasOrder, hasFields, hasText} = await readBacklog(tx, step);
    if (hasOrder) {
      await orderSermons(tx);
    }
    if (step.sermons && (hasOrder || hasFields)) {
      await indexShortFields(tx, step.sermons);
    }
    if (hasText) {
      await indexTexts(tx, step.bytes);
    }
    return isBehind(await readBacklog(tx, step));
  });
}

/** Takes such steps until there is nothing left for them. */
export async function indexPending(db, step) {
  let hasMore = true;
  while (hasMore) {
    hasMore = await catchUp(db, step);
  }
}
