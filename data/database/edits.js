import {AppError} from '../../logic/contract/AppError.js';
import {
  FIELD_NAMES,
  OTHER_FIELDS,
  TABLES,
} from '../../logic/contract/tables.js';
import {textProblem} from '../../logic/contract/textRules.js';
import {isoTime, timeAfter} from '../../logic/contract/times.js';
import {toSqlValue} from './rows.js';
import {assignments, joinPieces, listed, raw, sql} from './sql.js';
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

const changedAt = (names, time) =>
  JSON.stringify(Object.fromEntries(names.map((name) => [name, time])));

// Such a row keeps the base that its first edit started from.
const IF_UNSENT_ALREADY = sql`ON CONFLICT DO UPDATE SET rejection = NULL,
  changed = json_patch(changed, excluded.changed), is_bulk = is_bulk AND excluded.is_bulk`;

function markUnsent(tx, entries) {
  tx.hasEdits = true;
  return tx.runForRows(
    (tuples) =>
      sql`INSERT INTO outbox (table_name, row_id, base_updated_at, changed) VALUES ${tuples}
       ${IF_UNSENT_ALREADY}`,
    entries,
  );
}

/**
 * Adds rows that are known to be new here. Missing fields take their defaults, and `created_at` the corrected time. If
 * another device may have made the same row, name the `chosen` fields: the others
 * then give way to its values.
 */
export async function addRows(tx, table, rows, chosen = [OTHER_FIELDS]) {
  if (!rows.length) {
    return;
  }
  const fields = TABLES[table];
  const names = Object.keys(fields);
  const updatedAt = isoTime(await serverNow(tx));
  const valueOf = (row, name) =>
    name === 'updated_at' || (name === 'created_at' && !row[name])
      ? updatedAt
      : toSqlValue(row[name] ?? fields[name].default);
  rows.forEach((row) => refuseBadText(table, row, names));
  await tx.runForRows(
    (tuples) => sql`INSERT INTO ${raw(table)} (${raw(names)}) VALUES ${tuples}`,
    rows.map((row) => names.map((name) => valueOf(row, name))),
  );
  const changed = changedAt(chosen, updatedAt);
  await markUnsent(
    tx,
    rows.map((row) => [table, row.id, null, changed]),
  );
}

/** Changes the same fields, `names`, of rows that exist. */
async function updateRows(tx, table, names, edits) {
  edits.forEach(({row}) => refuseBadText(table, row, names));
  const columns = ['updated_at', ...names].map(
    (name, index) => `${name} = column${index + 2}`,
  );
  await tx.runForRows(
    (tuples) =>
      sql`UPDATE ${raw(table)} SET ${raw(columns)} FROM (VALUES ${tuples}) WHERE id = column1`,
    edits.map(({row, at}) => [
      row.id,
      at,
      ...names.map((name) => toSqlValue(row[name])),
    ]),
  );
  await markUnsent(
    tx,
    edits.map(({row, base, at}) => [table, row.id, base, changedAt(names, at)]),
  );
}

/**
 * Saves each `{id, ...fields}`: a new row, or the given fields of one that exists.
 * Give only what the user touched, as each field given overrides other devices' earlier edits.
 */
export async function saveRows(tx, table, changes) {
  if (!changes.length) {
    return;
  }
  const rows = new Map();
  changes.forEach((row) => rows.set(row.id, {...rows.get(row.id), ...row}));
  const stored = await tx.all(
    sql`SELECT id, updated_at FROM ${raw(table)} WHERE id IN ${listed([...rows.keys()])}`,
  );
  const now = await serverNow(tx);
  const groups = new Map();
  for (const {id, updated_at: base} of stored) {
    const row = rows.get(id);
    const names = FIELD_NAMES[table].filter((name) => row[name] !== undefined);
    const group = groups.get(`${names}`) ?? {names, edits: []};
    group.edits.push({row, base, at: timeAfter(base, now)});
    groups.set(`${names}`, group);
    rows.delete(id);
  }
  for (const {names, edits} of groups.values()) {
    await updateRows(tx, table, names, edits);
  }
  await addRows(tx, table, [...rows.values()]);
}

/** Gives many rows that exist the same `fields`, as a bulk edit: sync keeps no version of one that loses. */
export async function setFields(tx, table, ids, fields) {
  if (!ids.length) {
    return;
  }
  const names = Object.keys(fields);
  refuseBadText(table, fields, names);
  const chosen = sql`id IN ${listed(ids)}`;
  // As timeAfter gives it.
  const now = isoTime(await serverNow(tx));
  const at = sql`iif(updated_at < ${now}, ${now},
    strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'))`;
  const changed = joinPieces(names.map((name) => sql`${name}, ${at}`));
  tx.hasEdits = true;
  await tx.run(
    sql`INSERT INTO outbox (table_name, row_id, base_updated_at, changed, is_bulk)
     SELECT ${table}, id, updated_at, json_object(${changed}), 1 FROM ${raw(table)} WHERE ${chosen}
     ${IF_UNSENT_ALREADY}`,
  );
  await tx.run(
    sql`UPDATE ${raw(table)} SET updated_at = ${at},
       ${assignments(names, (name) => toSqlValue(fields[name]))} WHERE ${chosen}`,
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
