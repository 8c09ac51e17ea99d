import {TABLES} from '../../../logic/contract/tables.js';
import {raw, sql} from '../sql.js';

/** After a restore of the server, marks all that the device holds as unsent. */
export async function markAllUnsent(tx, oldEpoch) {
  await tx.run(
    sql`UPDATE outbox SET base_epoch = ${oldEpoch} WHERE base_epoch IS NULL`,
  );
  const mark = (tableName, source) =>
    tx.run(
      sql`INSERT OR IGNORE INTO outbox (table_name, row_id, base_updated_at, base_epoch)
       SELECT ${raw(tableName)}, id, updated_at, ${oldEpoch} FROM ${raw(source)}`,
    );
  for (const table of Object.keys(TABLES)) {
    await mark(`'${table}'`, table);
  }
  await mark('table_name', 'purged_rows');
}
