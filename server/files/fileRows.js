import {sql} from 'kysely';
import {AppError} from '../../logic/contract/AppError.js';
import {formatCount} from '../../logic/wording/index.js';
import {megabytes} from '../../logic/contract/limits.js';
import {writeAsOwner} from '../database/writeAsOwner.js';

// Beyond its bytes, a file takes the rest of its last block on disk, and a row.
const FILE_OVERHEAD_BYTES = 4096 + 512;

/** `key` is `{owner_id, storage_key}`. A file has a `blob_id` once it is uploaded. */
export const findFile = (db, key) =>
  db
    .selectFrom('files')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();

async function refuseOverQuota(trx, ownerId, quotaBytes) {
  const charge = sql`size_bytes + ${sql.lit(FILE_OVERHEAD_BYTES)}`;
  const {used} = await trx
    .selectFrom('files')
    .select(trx.fn.sum(charge).as('used'))
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  if (used > quotaBytes) {
    throw new AppError(
      'quota_exceeded',
      `This account's ${formatCount(megabytes(quotaBytes))} MB for files is used up.`,
      {status: 413},
    );
  }
}

/** Reserves room for a file that is about to be sent. True if it is already here. */
export const announceFile = ({db, now, settings}, key, {mime, size_bytes}) =>
  writeAsOwner(db, key.owner_id, async (trx) => {
    if ((await findFile(trx, key))?.blob_id) {
      return true;
    }
    const details = {mime, size_bytes, announced_at: now()};
    await trx
      .insertInto('files')
      .values({...key, ...details})
      .onConflict((conflict) =>
        conflict.columns(Object.keys(key)).doUpdateSet(details),
      )
      .execute();
    await refuseOverQuota(trx, key.owner_id, settings.quotaBytes);
    return false;
  });
