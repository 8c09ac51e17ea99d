import {
  OTHER_FIELDS,
  TABLES,
  traitsOf,
} from '../../../logic/contract/tables.js';
import {toSqlValue} from '../rows.js';
import {listed, raw, sql} from '../sql.js';
import {findUnsent} from './outbox.js';

/** Calls `work(table, items)` for each known table among `items`, sermons first. */
export async function forEachTable(items, work) {
  for (const table of Object.keys(TABLES)) {
    const ofTable = items.filter((item) => item.table === table);
    if (ofTable.length) {
      await work(table, ofTable);
    }
  }
}

const idsOf = (changes) => changes.map(({row}) => row.id);

const forget = (tx, source, table, changes) =>
  changes.length &&
  tx.run(
    sql`DELETE FROM ${raw(source)} WHERE table_name = ${table} AND row_id IN ${listed(idsOf(changes))}`,
  );

/** Keeps the `edits` that came with rows, of the fields that this app knows. */
export async function storeEdits(tx, table, changes) {
  const keys = [
    OTHER_FIELDS,
    ...Object.keys(TABLES[table]),
    'at',
    'by',
    'device',
  ];
  await forget(
    tx,
    'row_edits',
    table,
    changes.filter(({edits}) => !edits),
  );
  await tx.runForRows(
    (tuples) => sql`INSERT OR REPLACE INTO row_edits VALUES ${tuples}`,
    changes
      .filter(({edits}) => edits)
      .map(({row, edits}) => [table, row.id, JSON.stringify(edits, keys)]),
  );
}

/** A field that the server lacks keeps its value here. */
function storeRows(tx, table, changes, serverNames = []) {
  const fields = TABLES[table];
  const names = Object.keys(fields);
  const updates = names
    .filter((name) => name === 'updated_at' || serverNames.includes(name))
    .map((name) => `${name} = excluded.${name}`);
  return tx.runForRows(
    (tuples) =>
      sql`INSERT INTO ${raw(table)} (${raw(names)}) VALUES ${tuples}
       ON CONFLICT (id) DO UPDATE SET ${raw(updates)}`,
    changes.map(({row}) =>
      names.map((name) => toSqlValue(row[name] ?? fields[name].default)),
    ),
  );
}

async function removeRows(tx, table, markers) {
  await tx.run(
    sql`DELETE FROM ${raw(table)} WHERE id IN ${listed(idsOf(markers))}`,
  );
  await forget(tx, 'held_back', table, markers);
  await tx.runForRows(
    (tuples) => sql`INSERT OR REPLACE INTO purged_rows VALUES ${tuples}`,
    markers
      .filter(({purged}) => purged === 'deleted')
      .map(({row}) => [table, row.id, row.updated_at, row.deleted_at]),
  );
}

/**
 * A sermon's marker comes before those of its parts. So a sermon that is still
 * here has been brought back, and its parts are sent again to make it whole.
 */
async function resendParts(tx, table, markers) {
  const [parent, field] = traitsOf(table).partOf;
  const entries = await tx.run(
    sql`INSERT INTO outbox (table_name, row_id, base_updated_at, changed, is_whole)
     SELECT ${table}, part.id, part.updated_at, '{}', 1 FROM ${raw(table)} AS part
     WHERE part.id IN ${listed(idsOf(markers))} AND part.${raw(field)} IN (SELECT id FROM ${raw(parent)})
     ON CONFLICT DO NOTHING RETURNING row_id`,
  );
  return entries.length > 0;
}

/**
 * Stores rows and markers from the server, leaving unsent rows alone. Resolves
 * to the tables that now have rows to send again.
 */
export async function storeChanges(tx, changes, serverFields) {
  const resent = [];
  await forEachTable(changes, async (table, all) => {
    const orphaned = all.filter(({purged}) => purged === 'with_sermon');
    if (orphaned.length && (await resendParts(tx, table, orphaned))) {
      resent.push(table);
    }
    const unsent = await findUnsent(
      tx,
      table,
      all.map(({row}) => row.id),
    );
    const free = all.filter(({row}) => !unsent.has(row.id));
    if (unsent.size) {
      // Sent whole, such a row is answered with whatever it lacks.
      await tx.run(
        sql`UPDATE outbox SET is_whole = 1 WHERE table_name = ${table} AND row_id IN ${listed([...unsent])}`,
      );
    }
    await storeEdits(tx, table, free);
    const markers = free.filter(({purged}) => purged);
    await storeRows(
      tx,
      table,
      free.filter(({purged}) => !purged),
      serverFields[table],
    );
    if (markers.length) {
      await removeRows(tx, table, markers);
    }
  });
  return resent;
}
