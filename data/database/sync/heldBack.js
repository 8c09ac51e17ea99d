import {FIELD_NAMES, ofField, TABLES} from '../../../logic/contract/tables.js';
import {raw, sql} from '../sql.js';

/** When each field of a sent change that the server could not store was edited. */
function unstoredFields(change, names) {
  const {table, row, changed, edits, base_updated_at, base_epoch} = change;
  const matters = (name) => {
    const isEdit = changed?.includes(name) ?? true;
    return row[name] === TABLES[table][name].default
      ? isEdit && base_updated_at
      : isEdit || base_epoch;
  };
  return names
    .filter((name) => name in row && matters(name))
    .map((name) => [name, ofField(edits, name)?.at ?? row.updated_at]);
}

/** Keeps the edits in `changes` that an older server left out, until it is upgraded. */
export async function holdBack(tx, table, changes, serverFields) {
  const names = FIELD_NAMES[table].filter(
    (name) => !serverFields[table].includes(name),
  );
  await tx.runForRows(
    (tuples) =>
      sql`INSERT INTO held_back VALUES ${tuples}
       ON CONFLICT DO UPDATE SET changed = (SELECT json_group_object(key, edited_at) FROM (
         SELECT key, max(value) AS edited_at FROM (
           SELECT key, value FROM json_each(held_back.changed)
           UNION ALL SELECT key, value FROM json_each(excluded.changed))
         GROUP BY key))`,
    changes.flatMap((change) => {
      const fields = unstoredFields(change, names);
      return fields.length
        ? [[table, change.row.id, JSON.stringify(Object.fromEntries(fields))]]
        : [];
    }),
  );
}

/** Marks the held-back edits as unsent again. Any that the server still lacks will return here. */
export async function releaseHeldBack(tx) {
  for (const table of Object.keys(TABLES)) {
    await tx.run(
      sql`INSERT INTO outbox (table_name, row_id, base_updated_at, changed)
       SELECT table_name, row_id, updated_at, changed
       FROM held_back JOIN ${raw(table)} ON id = row_id WHERE table_name = ${table}
       ON CONFLICT DO UPDATE SET changed = json_patch(excluded.changed, changed)`,
    );
    // The row took the server's time, which can lie before an edit that the server left out.
    await tx.run(
      sql`UPDATE ${raw(table)} SET updated_at = edited_at
       FROM (SELECT row_id, max(value) AS edited_at FROM held_back, json_each(changed)
         WHERE table_name = ${table} GROUP BY row_id)
       WHERE id = row_id AND edited_at > updated_at`,
    );
  }
  await tx.run('DELETE FROM held_back');
}
