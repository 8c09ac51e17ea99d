// A storage is `{db, blobs}`. Backup and restore copy one to another.
import {Readable} from 'node:stream';
import {AppError} from '../../logic/contract/AppError.js';
import {dropFiles, listAsLoose, sweepBlobs} from '../files/looseBlobs.js';
import {beginNewEpoch} from '../records/epoch.js';
import {copyRows} from './copyRows.js';

const LONGEST_RESTORE_MS = 24 * 60 * 60 * 1000;

const listStoredFiles = (db) =>
  db
    .selectFrom('files')
    .select(['blob_id', 'size_bytes'])
    .where('blob_id', 'is not', null)
    .execute();

const damaged = (blobId) =>
  new AppError('damaged_file', `The file ${blobId} is missing or damaged.`);

async function readBlob({blobs}, blobId) {
  const stream = await blobs.get(blobId);
  return stream && Buffer.concat(await stream.toArray());
}

/** False if `source` lacks the blob. */
async function copyBlob(source, target, {blob_id, size_bytes}) {
  const bytes = await readBlob(source, blob_id);
  if (!bytes) {
    return false;
  }
  if (bytes.length !== size_bytes) {
    throw damaged(blob_id);
  }
  // A versioned bucket would keep both copies.
  if (!(await readBlob(target, blob_id))?.equals(bytes)) {
    await target.blobs.put(blob_id, Readable.from(bytes), size_bytes);
  }
  return true;
}

export async function countAccounts(db) {
  const {count} = await db
    .selectFrom('users')
    .select(db.fn.countAll().as('count'))
    .executeTakeFirst();
  return count;
}

/** Blobs never change, so they can be copied after the snapshot of the rows. */
export async function copyOut(live, backup) {
  await backup.db.transaction().execute((trx) => copyRows(live.db, trx));
  const counts = {accounts: await countAccounts(backup.db), files: 0, gone: 0};
  for (const file of await listStoredFiles(backup.db)) {
    if (await copyBlob(live, backup, file)) {
      counts.files += 1;
    } else {
      counts.gone += 1;
      await backup.db
        .deleteFrom('files')
        .where('blob_id', '=', file.blob_id)
        .execute();
    }
  }
  return counts;
}

/** The rows change last and at once, so a failed restore changes nothing. */
export async function copyBack(backup, live, now) {
  for (const file of await listStoredFiles(backup.db)) {
    await listAsLoose(live.db, file.blob_id, now + LONGEST_RESTORE_MS);
    if (!(await copyBlob(backup, live, file))) {
      throw damaged(file.blob_id);
    }
  }
  await live.db.transaction().execute(async (trx) => {
    await dropFiles(trx, (eb) => eb.and([]));
    await copyRows(backup.db, trx);
    await beginNewEpoch(trx);
  });
  await sweepBlobs(live, now);
}
