import {AppError} from '../../logic/contract/AppError.js';
import {newId} from '../../logic/contract/ids.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import {addRows, deleteRows} from './edits.js';
import {IS_WAITING, endHold} from './localFiles.js';
import {sql} from './sql.js';

/** Oldest first. `upload_state` is 'elsewhere' when this device has no copy. */
export const listAttachments = (db, sermonId) =>
  db.all(
    sql`SELECT a.id, a.kind, a.file_name, a.mime, a.size_bytes, a.storage_key, f.problem,
       coalesce(f.upload_state, 'elsewhere') AS upload_state
     FROM attachments a LEFT JOIN local_files f USING (storage_key)
     WHERE a.sermon_id = ${sermonId} AND a.deleted_at IS NULL ORDER BY a.created_at, a.rowid`,
  );

/** The limit applies here only: two devices may together pass it, and sync drops nothing. */
export const addAttachment = (db, sermonId, file) =>
  db.write(async (tx) => {
    const limit = LIMITS.attachmentsPerSermon;
    if ((await listAttachments(tx, sermonId)).length >= limit) {
      throw new AppError(
        'too_many_attachments',
        t('attachments.tooMany', {name: file.file_name, limit}),
      );
    }
    await addRows(tx, 'attachments', [
      {...file, id: newId(), sermon_id: sermonId},
    ]);
    await endHold(tx, file.storage_key);
  });

export const removeAttachment = (db, id) =>
  db.write((tx) => deleteRows(tx, 'attachments', [id]));

/** Drops what was attached to a new sermon that was never saved. */
export const discardAttachments = (db, sermonId) =>
  db.write(async (tx) => {
    if (!(await tx.get(sql`SELECT 1 FROM sermons WHERE id = ${sermonId}`))) {
      const attachments = await listAttachments(tx, sermonId);
      await deleteRows(
        tx,
        'attachments',
        attachments.map(({id}) => id),
      );
    }
  });

export async function countWaitingUploads(db) {
  const {count} = await db.get(
    `SELECT count(*) AS count FROM local_files WHERE ${IS_WAITING}`,
  );
  return count;
}

/** The files that could not be uploaded. A draft's file has no `title`, and the profile's photo no `file_name`. */
export const listFailedUploads = (db) =>
  db.all(
    `SELECT storage_key, file_name, problem, title
     FROM (SELECT storage_key, problem FROM local_files WHERE upload_state = 'failed' AND ${IS_WAITING})
     LEFT JOIN attachments USING (storage_key) LEFT JOIN sermons ON sermons.id = sermon_id
     WHERE attachments.deleted_at IS NULL ORDER BY title, file_name`,
  );
