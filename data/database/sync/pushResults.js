import {LISTED} from '../rows.js';
import {forEachTable, storeChanges} from './serverRows.js';

const OF_ROW = 'WHERE table_name = ? AND row_id = ?';

async function findEditedSince(tx, table, results) {
  const rows = await tx.all(
    `SELECT id, updated_at FROM ${table} WHERE id IN ${LISTED}`,
    [JSON.stringify(results.map(({id}) => id))],
  );
  const updates = new Map(rows.map(({id, updated_at}) => [id, updated_at]));
  return ({id, sentAt}) => updates.has(id) && updates.get(id) !== sentAt;
}

async function settleTable(tx, table, results) {
  const wasEdited = await findEditedSince(tx, table, results);
  const settled = [];
  for (const result of results) {
    const {id, outcome, row, sentAt, updated_at = sentAt} = result;
    if (wasEdited(result)) {
      // The newer edit stays unsent. It now starts from what was sent, if the server holds that.
      if (outcome === 'applied' && !row) {
        await tx.run(
          `UPDATE outbox SET base_updated_at = ?, base_epoch = NULL ${OF_ROW}`,
          [updated_at, table, id],
        );
      }
    } else if (outcome === 'rejected') {
      await tx.run(`UPDATE outbox SET rejection = ? ${OF_ROW}`, [
        JSON.stringify(result.error),
        table,
        id,
      ]);
    } else {
      settled.push(result);
      if (updated_at !== sentAt) {
        await tx.run(`UPDATE ${table} SET updated_at = ? WHERE id = ?`, [
          updated_at,
          id,
        ]);
      }
    }
  }
  await tx.run(
    `DELETE FROM outbox WHERE table_name = ? AND row_id IN ${LISTED}`,
    [table, JSON.stringify(settled.map(({id}) => id))],
  );
}

/** Takes in a push's results. Each has `sentAt`, the `updated_at` of the row that was sent. */
export async function storeResults(tx, results) {
  await forEachTable(results, (table, ofTable) =>
    settleTable(tx, table, ofTable),
  );
  return storeChanges(tx, [
    ...results.filter(({row}) => row),
    ...results
      .filter(({version}) => version)
      .map(({version}) => ({table: 'sermon_versions', row: version})),
  ]);
}
