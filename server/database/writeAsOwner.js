import {AppError} from '../../logic/contract/AppError.js';

export const accountDeleted = () =>
  new AppError('account_deleted', 'This account has been deleted.', {
    status: 401,
  });

/**
 * Runs `work(trx)` in a transaction that holds the owner's lock, so that one
 * owner's writes commit in order across processes. It opens with a write: that
 * takes the row lock on PostgreSQL and the write lock on SQLite.
 */
export const writeAsOwner = (db, ownerId, work) =>
  db.transaction().execute(async (trx) => {
    const {numUpdatedRows} = await trx
      .updateTable('users')
      .set((eb) => ({created_at: eb.ref('created_at')}))
      .where('id', '=', ownerId)
      .where('is_closed', 'is', null)
      .executeTakeFirst();
    if (!numUpdatedRows) {
      throw accountDeleted();
    }
    return work(trx);
  });
