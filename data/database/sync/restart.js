import {TABLES} from '../../../logic/contract/tables.js';

/** After a restore of the server, marks all that the device holds as unsent. */
export async function markAllUnsent(tx, oldEpoch) {
  await tx.run('UPDATE outbox SET base_epoch = ? WHERE base_epoch IS NULL', [
    oldEpoch,
  ]);
  const mark = (tableName, source) =>
    tx.run(
      `INSERT OR IGNORE INTO outbox (table_name, row_id, base_updated_at, base_epoch)
       SELECT ${tableName}, id, updated_at, ? FROM ${source}`,
      [oldEpoch],
    );
  for (const table of Object.keys(TABLES)) {
    await mark(`'${table}'`, table);
  }
  await mark('table_name', 'purged_rows');
}
