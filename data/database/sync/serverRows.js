import {SERMON_PARTS, TABLES} from '../../../logic/contract/tables.js';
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

function storeRows(tx, table, changes) {
  const fields = TABLES[table];
  const names = Object.keys(fields);
  const updates = names
    .filter((name) => name !== 'id')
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
  const entries = await tx.run(
    sql`INSERT INTO outbox (table_name, row_id, base_updated_at)
     SELECT ${table}, part.id, part.updated_at FROM ${raw(table)} AS part
     WHERE part.id IN ${listed(idsOf(markers))} AND part.sermon_id IN (SELECT id FROM sermons)
     ON CONFLICT DO NOTHING RETURNING row_id`,
  );
  return entries.length > 0;
}

/**
 * Stores rows and markers from the server, leaving unsent rows alone. Resolves
 * to the tables that now have rows to send again.
 */
export async function storeChanges(tx, changes) {
  const resent = [];
  await forEachTable(changes, async (table, all) => {
    const orphaned = all.filter(({purged}) => purged === 'with_sermon');
    if (
      orphaned.length &&
      SERMON_PARTS.includes(table) &&
      (await resendParts(tx, table, orphaned))
    ) {
      resent.push(table);
    }
    const unsent = await findUnsent(
      tx,
      table,
      all.map(({row}) => row.id),
    );
    const free = all.filter(({row}) => !unsent.has(row.id));
    const markers = free.filter(({purged}) => purged);
    await storeRows(
      tx,
      table,
      free.filter(({purged}) => !purged),
    );
    if (markers.length) {
      await removeRows(tx, table, markers);
    }
  });
  return resent;
}
