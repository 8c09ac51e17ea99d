import {deleteRows} from '../edits.js';
import {listed, raw, sql} from '../sql.js';
import {fingerprintLibrary} from './copies.js';
import {FILLS, listUnchangedFills, undoFills} from './fills.js';

const ROWS_AT_A_TIME = 100;
const MOST_LISTED = 5;

const live = (table) =>
  `FROM ${table} WHERE sermon_id = s.id AND deleted_at IS NULL`;

// What a row holds. Its `updated_at` will not do: the server corrects a fast clock's.
const SERMON_STATE =
  raw(`json_array(s.status, s.is_public, s.created_at, s.title, s.series,
  s.occasion, s.default_location, s.summary, s.outline, s.notes, octet_length(s.manuscript),
  (SELECT group_concat(label || is_primary ORDER BY position, id) ${live('scripture_refs')}),
  (SELECT group_concat(name ORDER BY name) FROM themes WHERE id IN (SELECT theme_id ${live('sermon_themes')})),
  (SELECT group_concat(id ORDER BY id) ${live('attachments')}))`);
const ENGAGEMENT_STATE =
  raw(`json_array(e.sermon_id, e.starts_at, e.church, e.location,
  e.occasion, e.honorarium_minor, e.currency, e.paid, e.notes)`);
const FINGERPRINT = raw(`(SELECT fingerprint FROM sermon_fingerprints f
  WHERE f.sermon_id = s.id AND f.updated_at = s.updated_at)`);

const SERMONS = raw(
  'imported_rows i JOIN sermons s ON s.id = i.row_id AND s.deleted_at IS NULL',
);
const ENGAGEMENTS = raw(
  'imported_rows i JOIN engagements e ON e.id = i.row_id AND e.deleted_at IS NULL',
);

/** Notes which import added these sermons and engagements, and how it left them. */
export async function recordImported(tx, importId, {sermonIds, engagementIds}) {
  await tx.run(
    sql`INSERT OR IGNORE INTO imports (id, imported_at)
     VALUES (${importId}, ${new Date(tx.now()).toISOString()})`,
  );
  await tx.run(
    sql`INSERT OR REPLACE INTO imported_rows (row_id, import_id, state, updated_at, fingerprint)
     SELECT s.id, ${importId}, ${SERMON_STATE}, s.updated_at, ${FINGERPRINT}
     FROM sermons s WHERE s.id IN ${listed(sermonIds)}`,
  );
  await tx.run(
    sql`INSERT OR REPLACE INTO imported_rows (row_id, import_id, state)
     SELECT e.id, ${importId}, ${ENGAGEMENT_STATE}
     FROM engagements e WHERE e.id IN ${listed(engagementIds)}`,
  );
}

/** The latest imports that can be undone: `[{id, imported_at, sermons, engagements, filled}]`. */
export const listImports = (db) =>
  db.all(
    sql`SELECT * FROM (
       SELECT id, imported_at,
         (SELECT COUNT(*) FROM ${SERMONS} WHERE import_id = imports.id) AS sermons,
         (SELECT COUNT(*) FROM ${ENGAGEMENTS} WHERE import_id = imports.id) AS engagements,
         (SELECT COUNT(*) FROM ${FILLS} AND import_id = imports.id) AS filled
       FROM imports ORDER BY number DESC)
     WHERE sermons + engagements + filled > 0 LIMIT ${MOST_LISTED}`,
  );

/**
 * What undoing would remove, as `{sermonIds, engagementIds, kept}`. A sermon is kept,
 * with its engagements, if it has a draft or anything about it has changed. `only`
 * limits the plan to those rows, and to the engagements of those sermons.
 */
async function planUndo(db, importId, only) {
  const isOurs = only
    ? sql`row_id IN (SELECT * FROM ${listed(only)}
        UNION ALL SELECT id FROM engagements WHERE sermon_id IN ${listed(only)})
        AND +import_id = ${importId}`
    : sql`import_id = ${importId}`;
  const engagements = await db.all(
    sql`SELECT e.id, e.sermon_id FROM ${ENGAGEMENTS}
     WHERE ${isOurs} AND i.state = ${ENGAGEMENT_STATE}`,
  );
  const sermons = await db.all(
    sql`SELECT s.id, i.state = ${SERMON_STATE}
       AND (i.updated_at = s.updated_at OR i.fingerprint = ${FINGERPRINT})
       AND s.id NOT IN (SELECT id FROM waiting_drafts)
       AND NOT EXISTS (SELECT 1 ${raw(live('engagements'))}
         AND id NOT IN ${listed(engagements.map(({id}) => id))}) AS is_unchanged
     FROM ${SERMONS} WHERE ${isOurs}`,
  );
  const kept = new Set(
    sermons.filter((one) => !one.is_unchanged).map(({id}) => id),
  );
  return {
    sermonIds: sermons.map(({id}) => id).filter((id) => !kept.has(id)),
    engagementIds: engagements
      .filter(({sermon_id}) => !kept.has(sermon_id))
      .map(({id}) => id),
    kept: kept.size,
  };
}

/** What undoing would do: `{removed, engagements, filled, kept}`, where `kept` were changed since. */
export async function previewUndo(db, importId) {
  await fingerprintLibrary(db);
  const {sermonIds, engagementIds, kept} = await planUndo(db, importId);
  const filled = (await listUnchangedFills(db, importId)).length;
  return {
    removed: sermonIds.length,
    engagements: engagementIds.length,
    filled,
    kept,
  };
}

/** Deletes the themes that no sermon outside this import has had, and that none has now. */
async function removeUnusedThemes(tx, importId) {
  const ours = sql`(SELECT row_id FROM imported_rows WHERE import_id = ${importId})`;
  const unused = await tx.all(
    sql`SELECT theme_id AS id FROM sermon_themes link
     JOIN themes t ON t.id = theme_id AND t.deleted_at IS NULL
     LEFT JOIN sermons s ON s.id = link.sermon_id
     GROUP BY theme_id HAVING MIN(link.sermon_id IN ${ours}
       AND (s.deleted_at IS NOT NULL OR link.deleted_at IS NOT NULL))`,
  );
  await deleteRows(
    tx,
    'themes',
    unused.map(({id}) => id),
  );
}

/**
 * Deletes what an import added, apart from what has changed since. Its sermons can
 * be restored like any others. Resolves to the same counts as previewUndo.
 */
export async function undoImport(db, importId) {
  await fingerprintLibrary(db);
  // First, as a fill may have linked an older engagement to one of its sermons.
  const filled = await db.write((tx) => undoFills(tx, importId));
  const planned = await planUndo(db, importId);
  const outcome = {removed: 0, engagements: 0, filled, kept: planned.kept};
  // Sermons go first, each with its engagements, and then those of other sermons.
  for (const ids of [planned.sermonIds, planned.engagementIds]) {
    for (let at = 0; at < ids.length; at += ROWS_AT_A_TIME) {
      await db.write(async (tx) => {
        // Sync may have brought a change since the plan was made.
        const step = await planUndo(
          tx,
          importId,
          ids.slice(at, at + ROWS_AT_A_TIME),
        );
        await deleteRows(tx, 'sermons', step.sermonIds);
        await deleteRows(tx, 'engagements', step.engagementIds);
        await deleteRows(tx, 'imported_files', step.engagementIds);
        outcome.removed += step.sermonIds.length;
        outcome.engagements += step.engagementIds.length;
        outcome.kept += step.kept;
      });
    }
  }
  await db.write(async (tx) => {
    await removeUnusedThemes(tx, importId);
    await tx.run(sql`DELETE FROM imported_rows WHERE import_id = ${importId}`);
    await tx.run(sql`DELETE FROM imports WHERE id = ${importId}`);
  });
  return outcome;
}
