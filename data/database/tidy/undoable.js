import {isoTime} from '../../../logic/contract/times.js';
import {addRows, deleteRows, setFields} from '../edits.js';
import {allOf, listed, raw, sql} from '../sql.js';
import {serverNow} from '../sync/syncState.js';

/** Makes edits to many rows, and lists in `steps` what each row held before. */
export function createEditor(tx) {
  const steps = [];

  /** Gives the same `fields` to the rows that meet `where`. Resolves to their ids. */
  async function set(table, where, fields) {
    const before = await tx.all(
      sql`SELECT id, ${raw(Object.keys(fields))} FROM ${raw(table)} AS e WHERE ${where}`,
    );
    const ids = before.map(({id}) => id);
    await setFields(tx, table, ids, fields);
    steps.push({table, fields, ids, before});
    return ids;
  }

  return {
    tx,
    steps,
    set,
    remove: async (table, where) =>
      set(table, sql`deleted_at IS NULL AND ${where}`, {
        deleted_at: isoTime(await serverNow(tx)),
      }),
    /** Makes `rows` exist with these `fields`, whether they are new, deleted or there already. */
    async put(table, rows, fields) {
      const live = {...fields, deleted_at: null};
      const named = sql`id IN ${listed(rows.map(({id}) => id))}`;
      const stored = new Set(await set(table, named, live));
      const added = rows.filter(({id}) => !stored.has(id));
      await addRows(
        tx,
        table,
        fields ? added.map((row) => ({...row, ...fields})) : added,
      );
      steps.push({table, fields: live, ids: added.map(({id}) => id)});
    },
  };
}

// A sermon's theme links are undone together or not at all, or it could end with both themes or neither.
const subjectIn = (table) =>
  raw(table === 'sermon_themes' ? 'sermon_id' : 'id');

function readSubjects(tx, {table, fields, ids}) {
  const isAsLeft = allOf(
    Object.keys(fields).map((name) => sql`${raw(name)} IS ${fields[name]}`),
  );
  return tx.all(
    sql`SELECT id, ${subjectIn(table)} AS subject, ${isAsLeft} AS is_as_left
     FROM ${raw(table)} WHERE id IN ${listed(ids)}`,
  );
}

/** Gives rows their earlier values, in one edit for each that differs from `fields`. */
async function putBack(tx, table, fields, rows) {
  const names = Object.keys(fields);
  const printOf = (values) => JSON.stringify(values, names);
  const idsByValues = new Map();
  for (const row of rows) {
    const print = printOf(row);
    idsByValues.set(print, idsByValues.get(print) ?? []);
    idsByValues.get(print).push(row.id);
  }
  idsByValues.delete(printOf(fields));
  for (const [print, ids] of idsByValues) {
    await setFields(tx, table, ids, JSON.parse(print));
  }
}

/** Takes back `steps`, apart from what has changed since. Resolves to how many things had. */
export async function undoSteps(tx, steps) {
  const subjects = new Map();
  const changed = new Set();
  for (const step of steps) {
    subjects.set(step, await readSubjects(tx, step));
    subjects
      .get(step)
      .forEach(({subject, is_as_left}) => is_as_left || changed.add(subject));
  }
  for (const [{table, fields, before}, rows] of subjects) {
    const ids = new Set(
      rows.filter(({subject}) => !changed.has(subject)).map(({id}) => id),
    );
    if (before) {
      await putBack(
        tx,
        table,
        fields,
        before.filter(({id}) => ids.has(id)),
      );
    } else {
      await deleteRows(tx, table, [...ids]);
    }
  }
  return changed.size;
}
