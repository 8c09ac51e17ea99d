import {derivedId} from '../../logic/contract/ids.js';
import {
  addReferences,
  isOutsideCanon,
  parseReadings,
} from '../../logic/scripture/index.js';
import {saveRows} from './edits.js';
import {isLiveSermon} from './liveSermons.js';
import {listed, sql} from './sql.js';

const LABEL_ONLY = sql`FROM scripture_refs WHERE book_code IS NULL AND deleted_at IS NULL
  AND ${isLiveSermon('sermon_id')}`;

/** What a stored label now reads as, if that is all of it and something new; or null. */
function reread(label) {
  // A bare "Pedro" may have been a note, and not the book.
  const references = /\d/.test(label)
    ? addReferences([], parseReadings(label))
    : [];
  const isRead = references.every(
    (one) => one.book_code || isOutsideCanon(one),
  );
  const isNew = references.some((one) => one.book_code || one.label !== label);
  return isRead && isNew ? references : null;
}

// Every device makes the same change to the same rows, and leaves the star, the
// order and deletion alone, so there is nothing for two of them to disagree on.
const changesFor = ({id, sermon_id, position, label}) =>
  reread(label).map(({is_primary, ...parts}, index) =>
    index
      ? {...parts, id: derivedId('part', id, index), sermon_id, position}
      : {...parts, id},
  );

/**
 * Gives the function that turns label-only references which now parse into passages.
 * It runs after each try at syncing, since an older app may send more.
 */
export function createLabelUpgrade(db) {
  const unchanged = new Set();
  return async () => {
    const labels = (await db.all(sql`SELECT DISTINCT label ${LABEL_ONLY}`))
      .map(({label}) => label)
      .filter((label) => !unchanged.has(label));
    labels
      .filter((label) => !reread(label))
      .forEach((label) => unchanged.add(label));
    const readable = labels.filter((label) => !unchanged.has(label));
    if (readable.length) {
      await db.write(async (tx) => {
        const rows = await tx.all(
          sql`SELECT id, sermon_id, position, label ${LABEL_ONLY} AND label IN ${listed(readable)}`,
        );
        await saveRows(tx, 'scripture_refs', rows.flatMap(changesFor));
      });
    }
  };
}
