import {AppError} from '../../logic/contract/AppError.js';
import {derivedId, newId} from '../../logic/contract/ids.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import {addRows, deleteRows, saveRows} from './edits.js';
import {IS_WAITING, endHold} from './localFiles.js';
import {listed, sql} from './sql.js';

/** A file attached in the Editor waits under this id, and is no part of its sermon until Save. */
const waitingId = (sermonId) => derivedId('draft', sermonId);

/**
 * Oldest first. `upload_state` is 'elsewhere' when this device has no copy. With
 * `draft`, `{removedIds}`, they are the files as the Editor has them.
 */
export const listAttachments = (db, sermonId, draft) =>
  db.all(
    sql`SELECT a.id, a.sermon_id, a.kind, a.file_name, a.mime, a.size_bytes, a.storage_key, f.problem,
       coalesce(f.upload_state, 'elsewhere') AS upload_state
     FROM attachments a LEFT JOIN local_files f USING (storage_key)
     WHERE a.sermon_id IN (${sermonId}, ${draft ? waitingId(sermonId) : null}) AND a.deleted_at IS NULL
       AND a.id NOT IN ${listed(draft?.removedIds ?? [])} ORDER BY a.created_at, a.rowid`,
  );

/** The limit applies here only: two devices may together pass it, and sync drops nothing. */
export const addAttachment = (db, sermonId, file, draft) =>
  db.write(async (tx) => {
    const limit = LIMITS.attachmentsPerSermon;
    if ((await listAttachments(tx, sermonId, draft)).length >= limit) {
      throw new AppError(
        'too_many_attachments',
        t('attachments.tooMany', {name: file.file_name, limit}),
      );
    }
    await addRows(tx, 'attachments', [
      {...file, id: newId(), sermon_id: draft ? waitingId(sermonId) : sermonId},
    ]);
    await endHold(tx, file.storage_key);
  });

const listIds = async (tx, sermonId) =>
  (await listAttachments(tx, sermonId)).map(({id}) => id);

export async function saveDraftFiles(tx, sermonId, removedIds) {
  await deleteRows(tx, 'attachments', removedIds);
  const waiting = await listIds(tx, waitingId(sermonId));
  await saveRows(
    tx,
    'attachments',
    waiting.map((id) => ({id, sermon_id: sermonId})),
  );
}

export async function discardDraftFiles(tx, sermonId) {
  const isSaved = await tx.get(
    sql`SELECT 1 FROM sermons WHERE id = ${sermonId}`,
  );
  // A draft from version 2 has its files under the sermon's own id.
  for (const id of [waitingId(sermonId), ...(isSaved ? [] : [sermonId])]) {
    await deleteRows(tx, 'attachments', await listIds(tx, id));
  }
}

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
