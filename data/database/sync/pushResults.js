import {listed, raw, sql} from '../sql.js';
import {forEachTable, storeChanges} from './serverRows.js';

async function findEditedSince(tx, table, results) {
  const rows = await tx.all(
    sql`SELECT id, updated_at FROM ${raw(table)} WHERE id IN ${listed(results.map(({id}) => id))}`,
  );
  const updates = new Map(rows.map(({id, updated_at}) => [id, updated_at]));
  return ({id, sentAt}) => updates.has(id) && updates.get(id) !== sentAt;
}

async function settleTable(tx, table, results) {
  const wasEdited = await findEditedSince(tx, table, results);
  const settled = [];
  for (const result of results) {
    const {id, outcome, row, sentAt, updated_at = sentAt} = result;
    const ofRow = sql`WHERE table_name = ${table} AND row_id = ${id}`;
    if (wasEdited(result)) {
      // The newer edit stays unsent. It now starts from what was sent, if the server holds that.
      if (outcome === 'applied' && !row) {
        await tx.run(
          sql`UPDATE outbox SET base_updated_at = ${updated_at}, base_epoch = NULL ${ofRow}`,
        );
      }
    } else if (outcome === 'rejected') {
      await tx.run(
        sql`UPDATE outbox SET rejection = ${JSON.stringify(result.error)} ${ofRow}`,
      );
    } else {
      settled.push(result);
      if (updated_at !== sentAt) {
        await tx.run(
          sql`UPDATE ${raw(table)} SET updated_at = ${updated_at} WHERE id = ${id}`,
        );
      }
    }
  }
  await tx.run(
    sql`DELETE FROM outbox WHERE table_name = ${table} AND row_id IN ${listed(settled.map(({id}) => id))}`,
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
