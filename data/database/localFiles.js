import {listed, raw, sql} from './sql.js';

// How long a file may wait for the row that will name it, as a photo does until Save.
const HOLD_MS = 24 * 3_600_000;

const IS_USED = `(
  EXISTS (SELECT 1 FROM attachments a
    WHERE a.storage_key = local_files.storage_key AND a.deleted_at IS NULL)
  OR EXISTS (SELECT 1 FROM public_profiles p
    WHERE p.photo_key = local_files.storage_key AND p.deleted_at IS NULL))`;
export const IS_WAITING = `upload_state <> 'uploaded' AND ${IS_USED}`;

const insert = (db, {storage_key, mime, size_bytes}, state, heldUntil) =>
  db.write((tx) =>
    tx.run(
      sql`INSERT INTO local_files (storage_key, mime, size_bytes, upload_state, held_until)
       VALUES (${storage_key}, ${mime}, ${size_bytes}, ${state}, ${heldUntil}) ON CONFLICT DO UPDATE SET upload_state = excluded.upload_state`,
    ),
  );

export const recordNewFile = (db, file) =>
  insert(db, file, 'pending', db.now() + HOLD_MS);

export const recordDownloadedFile = (db, file) =>
  insert(db, file, 'uploaded', 0);

/** Keeps these files until the time `until`, whether or not a row names them. */
export const holdFiles = (tx, keys, until) =>
  tx.run(
    sql`UPDATE local_files SET held_until = ${until} WHERE storage_key IN ${listed(keys)}`,
  );

/** From now on the file is kept only while a row names it. */
export const endHold = (tx, key) => holdFiles(tx, [key], 0);

export const forgetFile = (db, key) =>
  db.write((tx) =>
    tx.run(sql`DELETE FROM local_files WHERE storage_key = ${key}`),
  );

export const readLocalFile = (db, key) =>
  db.get(
    sql`SELECT upload_state, problem FROM local_files WHERE storage_key = ${key}`,
  );

export async function listUnusedKeys(db) {
  const rows = await db.all(
    sql`SELECT storage_key FROM local_files WHERE held_until <= ${db.now()} AND NOT ${raw(IS_USED)}`,
  );
  return rows.map((row) => row.storage_key);
}

/** Smallest first, so that one large file does not hold up the rest. */
export const listPendingUploads = (db) =>
  db.all(
    `SELECT storage_key, mime, size_bytes FROM local_files
     WHERE ${IS_WAITING} AND upload_state <> 'failed' ORDER BY size_bytes`,
  );

export const setUploadState = (db, key, state, problem = null) =>
  db.write((tx) =>
    tx.run(
      sql`UPDATE local_files SET upload_state = ${state}, problem = ${problem} WHERE storage_key = ${key}`,
    ),
  );

/** Makes the files in any of these upload states pending again. */
export async function requeueFiles(db, states) {
  const where = sql`WHERE upload_state IN ${listed(states)}`;
  if (await db.get(sql`SELECT 1 FROM local_files ${where} LIMIT 1`)) {
    await db.write((tx) =>
      tx.run(
        sql`UPDATE local_files SET upload_state = 'pending', problem = NULL ${where}`,
      ),
    );
  }
}
