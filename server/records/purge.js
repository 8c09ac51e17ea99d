import {
  OTHER_FIELDS,
  tablesWhere,
  traitsOf,
} from '../../logic/contract/tables.js';
import {inBatches} from '../database/inSteps.js';
import {writeAsOwner} from '../database/writeAsOwner.js';
import {entryOf, openLedger, recordsOf} from './ledger.js';
import {extend, markOf, textPrints} from './lineage.js';

// Each step holds this many sermons and their parts in memory, and the owner's lock.
const ROWS_PER_STEP = 20;
const PARTS = tablesWhere(({partOf}) => partOf);

function markPurged(ledger, entry, parent) {
  const {table, row, lineage} = entry;
  const {id, updated_at} = row;
  const deleted_at = row.deleted_at ?? parent.deleted_at;
  const purged = row.deleted_at ? 'deleted' : 'with_sermon';
  ledger.put(
    entryOf(table, {
      row: {id, updated_at, deleted_at},
      lineage: {
        ...lineage,
        marks: {
          [OTHER_FIELDS]: {...markOf(entry, 'deleted_at'), by: undefined},
        },
        replaced: extend(lineage.replaced, textPrints(table, row)),
      },
      purged,
    }),
  );
}

async function unusedKeys(trx, ownerId, keys) {
  const unused = new Set(keys);
  for (const batch of inBatches(keys)) {
    const users = await recordsOf(trx, ownerId)
      .select('file_key')
      .where('file_key', 'in', batch)
      .execute();
    users.forEach(({file_key}) => unused.delete(file_key));
  }
  return [...unused];
}

async function purgeStep(trx, ownerId, now) {
  const located = recordsOf(trx, ownerId).select([
    'table_name',
    'row_id',
    'sermon_id',
    'file_key',
  ]);
  const due = await located
    .where('purge_at', '<=', now)
    .limit(ROWS_PER_STEP)
    .execute();
  const dueIds = due.map(({row_id}) => row_id);
  const parts = dueIds.length
    ? await located
        .where('sermon_id', 'in', dueIds)
        .where('table_name', 'in', PARTS)
        .execute()
    : [];
  // A sermon's marker is stamped before its parts'. Devices rely on that order.
  const doomed = [...due, ...parts];
  const ledger = await openLedger(trx, ownerId, now);
  await ledger.load(doomed.map(({row_id}) => row_id));
  for (const {table_name, row_id, sermon_id} of doomed) {
    markPurged(
      ledger,
      ledger.get(table_name, row_id),
      ledger.get(traitsOf(table_name).partOf?.[0], sermon_id)?.row,
    );
  }
  await ledger.save();
  return unusedKeys(
    trx,
    ownerId,
    doomed.flatMap(({file_key}) => file_key ?? []),
  );
}

/**
 * Turns rows that were deleted 30 days ago into id-only markers, with the parts
 * of each sermon. `removeFiles(trx, ownerId, keys)` runs in the same transaction.
 */
export async function purgeExpiredRows(db, now, removeFiles) {
  const findDue = () =>
    db
      .selectFrom('records')
      .select('owner_id')
      .where('purge_at', '<=', now)
      .limit(1)
      .executeTakeFirst();
  for (let due = await findDue(); due; due = await findDue()) {
    const {owner_id} = due;
    await writeAsOwner(db, owner_id, async (trx) => {
      const keys = await purgeStep(trx, owner_id, now);
      if (keys.length) {
        await removeFiles(trx, owner_id, keys);
      }
    });
  }
}
