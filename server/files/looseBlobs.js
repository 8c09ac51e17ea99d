// The database and the blob store cannot change in one transaction. So a blob is
// listed as loose before it is written and when its file goes, and a sweep
// removes it. A crash at any step leaves no bytes that nothing knows of.
import {sql} from 'kysely';

const SWEEP_BATCH = 200;

/** Lists the blobs of the files that `filter(eb)` picks, and deletes those files. */
export async function dropFiles(trx, filter) {
  await trx
    .insertInto('loose_blobs')
    .columns(['blob_id', 'expires_at'])
    .expression(
      trx
        .selectFrom('files')
        .select(['blob_id', sql`0`.as('expires_at')])
        .where('blob_id', 'is not', null)
        .where(filter),
    )
    // A restore lists its blobs for a day.
    .onConflict((conflict) =>
      conflict.column('blob_id').doUpdateSet({expires_at: 0}),
    )
    .execute();
  await trx.deleteFrom('files').where(filter).execute();
}

export const listAsLoose = (db, blobId, expiresAt) =>
  db
    .insertInto('loose_blobs')
    .values({blob_id: blobId, expires_at: expiresAt})
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const unlistAsLoose = (db, blobId) =>
  db.deleteFrom('loose_blobs').where('blob_id', '=', blobId).execute();

/** Removes a loose blob, unless a file turns out to use it after all. */
export async function discardBlob({db, blobs}, blobId) {
  const file = await db
    .selectFrom('files')
    .select('blob_id')
    .where('blob_id', '=', blobId)
    .executeTakeFirst();
  if (!file) {
    await blobs.remove(blobId);
  }
  await unlistAsLoose(db, blobId);
}

export async function sweepBlobs({db, blobs}, now) {
  let due;
  do {
    due = await db
      .selectFrom('loose_blobs')
      .select('blob_id')
      .where('expires_at', '<=', now)
      .limit(SWEEP_BATCH)
      .execute();
    for (const {blob_id} of due) {
      await discardBlob({db, blobs}, blob_id);
    }
  } while (due.length === SWEEP_BATCH);
}
