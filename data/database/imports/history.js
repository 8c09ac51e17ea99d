import {deleteRows} from '../edits.js';
import {listed, raw, sql} from '../sql.js';

const SERMONS_AT_A_TIME = 100;
const MOST_LISTED = 5;

// Changes whenever sermon `s`, or anything that belongs to it, is added to or edited.
const STATE = [
  's.updated_at',
  ...['scripture_refs', 'sermon_themes', 'attachments', 'engagements'].map(
    (table) =>
      `(SELECT COUNT(*) || COALESCE(MAX(updated_at), '') FROM ${table} WHERE sermon_id = s.id)`,
  ),
].join(" || ' ' || ");

const STILL_HERE = `imported_sermons i
  JOIN sermons s ON s.id = i.sermon_id AND s.deleted_at IS NULL`;

/** Notes which import added these sermons, and how it left them. */
export const recordImported = (tx, importId, sermonIds) =>
  tx.run(
    sql`INSERT INTO imported_sermons
     SELECT s.id, ${importId}, ${new Date(tx.now()).toISOString()}, ${raw(STATE)} FROM sermons s WHERE s.id IN ${listed(sermonIds)}`,
  );

/** The latest imports that can be undone: `[{id, imported_at, count}]`. */
export const listImports = (db) =>
  db.all(
    sql`SELECT import_id AS id, MIN(imported_at) AS imported_at, COUNT(*) AS count
     FROM ${raw(STILL_HERE)} GROUP BY import_id ORDER BY 2 DESC LIMIT ${MOST_LISTED}`,
  );

/** What undoing would do: `{removed, kept}`, where `kept` were changed since. */
export const previewUndo = (db, importId) =>
  db.get(
    sql`SELECT COUNT(*) FILTER (WHERE is_unchanged) AS removed,
       COUNT(*) FILTER (WHERE NOT is_unchanged) AS kept
     FROM (SELECT i.state = ${raw(STATE)} AS is_unchanged FROM ${raw(STILL_HERE)} WHERE import_id = ${importId})`,
  );

async function removeSome(tx, importId) {
  const idsOf = (rows) => rows.map(({id}) => id);
  const sermonIds = idsOf(
    await tx.all(
      sql`SELECT s.id FROM ${raw(STILL_HERE)} WHERE import_id = ${importId} AND i.state = ${raw(STATE)} LIMIT ${SERMONS_AT_A_TIME}`,
    ),
  );
  // An unchanged sermon has no engagement but the one that the import recorded.
  const engagements = await tx.all(
    sql`SELECT id FROM engagements WHERE sermon_id IN ${listed(sermonIds)}`,
  );
  await deleteRows(tx, 'engagements', idsOf(engagements));
  await deleteRows(tx, 'sermons', sermonIds);
  return sermonIds.length;
}

/**
 * Deletes an import's sermons and engagements, apart from any sermon changed
 * since. They can be restored like other deleted sermons. Resolves to `{removed, kept}`.
 */
export async function undoImport(db, importId) {
  let removed = 0;
  let count;
  do {
    count = await db.write((tx) => removeSome(tx, importId));
    removed += count;
  } while (count === SERMONS_AT_A_TIME);
  const {kept} = await previewUndo(db, importId);
  await db.write((tx) =>
    tx.run(sql`DELETE FROM imported_sermons WHERE import_id = ${importId}`),
  );
  return {removed, kept};
}
