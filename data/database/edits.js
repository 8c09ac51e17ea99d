import {AppError} from '../../logic/contract/AppError.js';
import {TABLES} from '../../logic/contract/tables.js';
import {textProblem} from '../../logic/contract/textRules.js';
import {isoTime, timeAfter} from '../../logic/contract/times.js';
import {toSqlValue} from './rows.js';
import {assignments, listed, raw, sql} from './sql.js';
import {serverNow} from './sync/syncState.js';

// Every local edit goes through this file, which marks the row unsent in the
// edit's own transaction.

function refuseBadText(table, row, names) {
  for (const field of names) {
    const problem = textProblem(table, field, row[field]);
    if (problem) {
      throw new AppError('invalid_field', problem, {field});
    }
  }
}

// A row that is unsent already keeps the base that its first edit started from.
function markUnsent(tx, entries) {
  tx.hasEdits = true;
  return tx.runForRows(
    (tuples) =>
      sql`INSERT INTO outbox (table_name, row_id, base_updated_at) VALUES ${tuples}
       ON CONFLICT DO UPDATE SET rejection = NULL`,
    entries,
  );
}

/** Adds rows that are known to be new. Missing fields take their defaults. */
export async function addRows(tx, table, rows) {
  if (!rows.length) {
    return;
  }
  const fields = TABLES[table];
  const names = Object.keys(fields);
  const updatedAt = isoTime(await serverNow(tx));
  const valueOf = (row, name) =>
    name === 'updated_at'
      ? updatedAt
      : toSqlValue(row[name] ?? fields[name].default);
  rows.forEach((row) => refuseBadText(table, row, names));
  await tx.runForRows(
    (tuples) => sql`INSERT INTO ${raw(table)} (${raw(names)}) VALUES ${tuples}`,
    rows.map((row) => names.map((name) => valueOf(row, name))),
  );
  await markUnsent(
    tx,
    rows.map((row) => [table, row.id, null]),
  );
}

/** Saves each `{id, ...fields}`: only the given fields of an existing row, or a new row. */
export async function saveRows(tx, table, changes) {
  if (!changes.length) {
    return;
  }
  const stored = await tx.all(
    sql`SELECT id, updated_at FROM ${raw(table)} WHERE id IN ${listed(changes.map(({id}) => id))}`,
  );
  const lastUpdate = new Map(stored.map((row) => [row.id, row.updated_at]));
  const now = await serverNow(tx);
  for (const change of changes.filter(({id}) => lastUpdate.has(id))) {
    const row = {
      ...change,
      updated_at: timeAfter(lastUpdate.get(change.id), now),
    };
    const names = Object.keys(TABLES[table]).filter(
      (name) => name !== 'id' && row[name] !== undefined,
    );
    refuseBadText(table, row, names);
    await tx.run(
      sql`UPDATE ${raw(table)} SET ${assignments(names, (name) => toSqlValue(row[name]))} WHERE id = ${row.id}`,
    );
  }
  await markUnsent(
    tx,
    stored.map((row) => [table, row.id, row.updated_at]),
  );
  await addRows(
    tx,
    table,
    changes.filter(({id}) => !lastUpdate.has(id)),
  );
}

/** Deletes are soft: the row stays, with `deleted_at`, until the purge. */
export async function deleteRows(tx, table, ids) {
  if (!ids.length) {
    return;
  }
  const deleted_at = isoTime(await serverNow(tx));
  const stored = await tx.all(
    sql`SELECT id FROM ${raw(table)} WHERE id IN ${listed(ids)}`,
  );
  await saveRows(
    tx,
    table,
    stored.map(({id}) => ({id, deleted_at})),
  );
}
