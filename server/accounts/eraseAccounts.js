// A large account would hold up every other for seconds if it went in one transaction.
// So it is closed at once and erased in steps, which housekeeping finishes after a crash.
import {inSteps} from '../database/inSteps.js';
import {writeAsOwner} from '../database/writeAsOwner.js';
import {dropFiles} from '../files/looseBlobs.js';
import {digest} from './secrets.js';

const ROWS_PER_STEP = 500;
const BYTES_PER_STEP = 1024 * 1024;

/**
 * Ends every way into the account, and frees its e-mail and link name. A hash of the id
 * stays, because a device must tell a deleted account from one that a restored backup lacks.
 */
export const closeAccount = (db, ownerId) =>
  writeAsOwner(db, ownerId, async (trx) => {
    await dropFiles(trx, (eb) => eb('owner_id', '=', ownerId));
    for (const table of ['sessions', 'reset_tokens', 'profile_slugs']) {
      await trx.deleteFrom(table).where('owner_id', '=', ownerId).execute();
    }
    await trx
      .updateTable('users')
      .set({is_closed: 1, email: ownerId, display_name: ''})
      .where('id', '=', ownerId)
      .execute();
    await trx
      .insertInto('deleted_accounts')
      .values({hash: digest(ownerId)})
      .execute();
  });

async function eraseSomeRows(db, ownerId) {
  const owned = (query) => query.where('owner_id', '=', ownerId);
  const oldest = await owned(db.selectFrom('records'))
    .select(['stamp', 'bytes'])
    .orderBy('stamp')
    .limit(ROWS_PER_STEP)
    .execute();
  let bytes = 0;
  const last =
    oldest.find((record) => (bytes += record.bytes) > BYTES_PER_STEP) ??
    oldest.at(-1);
  if (last) {
    await owned(db.deleteFrom('records'))
      .where('stamp', '<=', last.stamp)
      .execute();
    return true;
  }
  const {numDeletedRows} = await owned(db.deleteFrom('published_sermons'))
    .where(
      'sermon_id',
      'in',
      owned(db.selectFrom('published_sermons'))
        .select('sermon_id')
        .limit(ROWS_PER_STEP),
    )
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function eraseAccount(db, ownerId) {
  await inSteps(() => eraseSomeRows(db, ownerId));
  await db.deleteFrom('users').where('id', '=', ownerId).execute();
}

export async function eraseClosedAccounts(db) {
  const closed = await db
    .selectFrom('users')
    .select('id')
    .where('is_closed', '=', 1)
    .execute();
  for (const {id} of closed) {
    await eraseAccount(db, id);
  }
}
