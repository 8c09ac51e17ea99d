import {sql} from '../sql.js';
import {indexShortFields, orderSermons, turnedSermons} from './indexList.js';
import {indexTexts} from './indexText.js';

const LARGE_STEP = {sermons: 1000, bytes: 8_000_000};

/** What the index has yet to do. */
export function readBacklog(db) {
  return db.get(
    sql`SELECT EXISTS (SELECT 1 FROM stale_sermons) OR EXISTS (${turnedSermons(db)}) AS hasOrder,
       EXISTS (SELECT 1 FROM sermon_list WHERE stale_since IS NOT NULL) AS hasFields,
       EXISTS (SELECT 1 FROM stale_texts) AS hasText`,
  );
}

/** Whether a step of this kind has anything to do. */
export const hasWork = ({hasOrder, hasFields, hasText}, {sermons, bytes}) =>
  Boolean(hasOrder || (sermons && hasFields) || (bytes && hasText));

/**
 * Puts the whole list in order, then indexes the short fields of at most
 * `step.sermons` and about `step.bytes` of text. Resolves to the backlog left.
 */
export async function catchUp(db, step) {
  const backlog = await readBacklog(db);
  if (!hasWork(backlog, step)) {
    return backlog;
  }
  return db.write(async (tx) => {
    // Read again: another write may have come in between.
    const {hasOrder, hasFields, hasText} = await readBacklog(tx);
    if (hasOrder) {
      await orderSermons(tx);
    }
    if (step.sermons && (hasOrder || hasFields)) {
      await indexShortFields(tx, step.sermons);
    }
    if (step.bytes && hasText) {
      await indexTexts(tx, step.bytes);
    }
    return readBacklog(tx);
  });
}

/** Brings the whole index up to date. */
export async function indexPending(db) {
  let backlog;
  do {
    backlog = await catchUp(db, LARGE_STEP);
  } while (hasWork(backlog, LARGE_STEP));
}
