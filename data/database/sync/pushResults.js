import {listed, raw, sql} from '../sql.js';
import {holdBack} from './heldBack.js';
import {forEachTable, storeChanges, storeEdits} from './serverRows.js';
import {versionsFor} from '../../../logic/contract/tables.js';

async function findEditedSince(tx, table, results) {
  const rows = await tx.all(
    sql`SELECT id, updated_at FROM ${raw(table)} WHERE id IN ${listed(results.map(({id}) => id))}`,
  );
  const updates = new Map(rows.map(({id, updated_at}) => [id, updated_at]));
  return ({id, sent}) =>
    updates.has(id) && updates.get(id) !== sent.row.updated_at;
}

/** The edits made during the push stay unsent, and now start from what was sent. */
const startFromSent = (tx, {table, id, sent, updated_at}) =>
  tx.run(
    sql`UPDATE outbox SET base_updated_at = ${updated_at ?? sent.row.updated_at}, base_epoch = NULL,
       changed = iif(changed IS NULL, NULL, (SELECT json_group_object(key, value)
         FROM json_each(changed) WHERE value > ${sent.row.updated_at}))
     WHERE table_name = ${table} AND row_id = ${id}`,
  );

/** Resolves to whether any row has to be sent again at once. */
async function storeRejections(tx, rejected) {
  const needsWhole = ({error}) => error?.code === 'whole_row_needed';
  for (const result of rejected) {
    const change = needsWhole(result)
      ? sql`is_whole = 1`
      : sql`rejection = ${JSON.stringify(result.error)}`;
    await tx.run(
      sql`UPDATE outbox SET ${change} WHERE table_name = ${result.table} AND row_id = ${result.id}`,
    );
  }
  return rejected.some(needsWhole);
}

async function settleTable(tx, table, results, serverFields) {
  const wasEdited = await findEditedSince(tx, table, results);
  const isRejected = ({outcome}) => outcome === 'rejected';
  const accepted = results.filter((result) => !isRejected(result));
  const asSent = accepted.filter(({row}) => !row);
  const settled = accepted.filter((result) => !wasEdited(result));

  for (const result of asSent.filter(wasEdited)) {
    await startFromSent(tx, result);
  }
  await tx.runForRows(
    (tuples) =>
      sql`UPDATE ${raw(table)} SET updated_at = column2 FROM (VALUES ${tuples}) WHERE id = column1`,
    settled
      .filter(({updated_at: at, sent}) => at && at !== sent.row.updated_at)
      .map(({id, updated_at}) => [id, updated_at]),
  );
  await storeEdits(
    tx,
    table,
    asSent.map(({sent, edits}) => ({row: sent.row, edits})),
  );
  await holdBack(
    tx,
    table,
    accepted.map(({sent}) => sent),
    serverFields,
  );
  await tx.run(
    sql`DELETE FROM outbox WHERE table_name = ${table} AND row_id IN ${listed(settled.map(({id}) => id))}`,
  );
  return storeRejections(
    tx,
    results.filter((result) => isRejected(result) && !wasEdited(result)),
  );
}

const versionsIn = ({table, version, versions = version ? [version] : []}) =>
  versions.map((row) => ({table: versionsFor(table).table, row}));

/**
 * Takes in a push's results, each with the change that was `sent`. Resolves to
 * the tables that have rows to send again.
 */
export async function storeResults(tx, results, serverFields) {
  const resent = [];
  await forEachTable(results, async (table, ofTable) => {
    // The rows of a table that the server lacks wait in the outbox.
    if (
      serverFields[table] &&
      (await settleTable(tx, table, ofTable, serverFields))
    ) {
      resent.push(table);
    }
  });
  const changes = [
    ...results.filter(({row}) => row),
    ...results.flatMap(versionsIn),
  ];
  return [...resent, ...(await storeChanges(tx, changes, serverFields))];
}
