import {randomUUID} from 'node:crypto';
import {AppError} from '../../logic/contract/AppError.js';
import {writeAsOwner} from '../database/writeAsOwner.js';
import {checkedChunks} from './checkedChunks.js';
import {findFile} from './fileRows.js';
import {discardBlob, listAsLoose, unlistAsLoose} from './looseBlobs.js';

// Longer than any request may take.
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

const notAnnounced = () =>
  new AppError(
    'not_found',
    'Ask for an upload target with POST /files first.',
    {
      status: 404,
    },
  );

/** False if another upload came first, or the announcement changed meanwhile. */
const attachBlob = (db, {owner_id, storage_key, mime, size_bytes}, blobId) =>
  writeAsOwner(db, owner_id, async (trx) => {
    const {numUpdatedRows} = await trx
      .updateTable('files')
      .set({blob_id: blobId})
      .where((eb) => eb.and({owner_id, storage_key, mime, size_bytes}))
      .where('blob_id', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows) {
      await unlistAsLoose(trx, blobId);
    }
    return Boolean(numUpdatedRows);
  });

/**
 * Streams an announced file into the store. Its row points at the bytes only
 * once they are all safe, and a stored file never changes.
 */
export async function receiveFile(app, key, chunks) {
  const {db, blobs, now} = app;
  const file = await findFile(db, key);
  if (!file) {
    throw notAnnounced();
  }
  if (file.blob_id) {
    return;
  }
  const blobId = randomUUID();
  let isAttached = false;
  await listAsLoose(db, blobId, now() + ABANDONED_AFTER_MS);
  try {
    await blobs.put(blobId, checkedChunks(chunks, file), file.size_bytes);
    isAttached = await attachBlob(db, file, blobId);
  } finally {
    if (!isAttached) {
      await discardBlob(app, blobId).catch((err) =>
        app.log.warn({err}, 'a failed upload is left for housekeeping'),
      );
    }
  }
  if (!isAttached && !(await findFile(db, key))?.blob_id) {
    throw notAnnounced();
  }
}
