import {FIELD_NAMES, ofField, TABLES} from '../../../logic/contract/tables.js';
import {raw, sql} from '../sql.js';

const isEdited = ({changed}, name) => changed?.includes(name) ?? true;
const isDefault = ({table, row}, name) =>
  row[name] === TABLES[table][name].default;

const isNewEdit = (change, name) =>
  isEdited(change, name) &&
  (change.base_updated_at || !isDefault(change, name));
const isResent = (change, name) =>
  change.base_epoch && !isEdited(change, name) && !isDefault(change, name);

const LATEST_OF_BOTH = sql`(SELECT json_group_object(key, edited_at) FROM (
  SELECT key, max(value) AS edited_at FROM (
    SELECT key, value FROM json_each(held_back.changed)
    UNION ALL SELECT key, value FROM json_each(excluded.changed))
  GROUP BY key))`;

/** Keeps the edits in `changes` that an older server left out, until it is upgraded. */
export async function holdBack(tx, table, changes, serverFields) {
  const names = FIELD_NAMES[table].filter(
    (name) => !serverFields[table].includes(name),
  );
  const keep = (matters, merged) =>
    tx.runForRows(
      (tuples) =>
        sql`INSERT INTO held_back VALUES ${tuples} ON CONFLICT DO UPDATE SET changed = ${merged}`,
      changes.flatMap((change) => {
        const {row, edits} = change;
        const times = names
          .filter((name) => name in row && matters(change, name))
          .map((name) => [name, ofField(edits, name)?.at ?? row.updated_at]);
        return times.length
          ? [[table, row.id, JSON.stringify(Object.fromEntries(times))]]
          : [];
      }),
    );
  await keep(isNewEdit, LATEST_OF_BOTH);
  // A server's times say nothing of a field that it lacks, so one noted here is better.
  await keep(isResent, sql`json_patch(excluded.changed, changed)`);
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
