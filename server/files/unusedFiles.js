import {LIMITS} from '../../logic/contract/limits.js';
import {dropFiles} from './looseBlobs.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const isUsed = (eb) =>
  eb.exists(
    eb
      .selectFrom('records')
      .select('row_id')
      .whereRef('records.owner_id', '=', 'files.owner_id')
      .whereRef('file_key', '=', 'storage_key'),
  );

/**
 * Frees the quota held by files that were announced but not sent within a day,
 * and by files that no row has named for 30 days, such as a replaced photo.
 */
export async function dropUnusedFiles(db, now) {
  await db
    .updateTable('files')
    .set({unused_since: null})
    .where('unused_since', 'is not', null)
    .where(isUsed)
    .execute();
  await db
    .updateTable('files')
    .set({unused_since: now})
    .where('unused_since', 'is', null)
    .where((eb) => eb.not(isUsed(eb)))
    .execute();
  await db
    .transaction()
    .execute((trx) =>
      dropFiles(trx, (eb) =>
        eb.or([
          eb('blob_id', 'is', null).and('announced_at', '<=', now - DAY_MS),
          eb('unused_since', '<=', now - LIMITS.daysBeforePurge * DAY_MS),
        ]),
      ),
    );
}
