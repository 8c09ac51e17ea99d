import {TABLES} from '../../logic/contract/tables.js';
import {raw, sql} from './sql.js';

export function toSqlValue(value) {
  // Some SQLite drivers would cut the text short at a NUL.
  if (typeof value === 'string' && value.includes('\0')) {
    return value.split('\0').join('\uFFFD');
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Gives a row read from `table` its booleans back. */
export function fromSqlRow(table, row) {
  for (const [name, {type}] of Object.entries(TABLES[table])) {
    if (type === 'boolean' && name in row) {
      row[name] = Boolean(row[name]);
    }
  }
  return row;
}

/** Whole rows of a synced table. `rest` is the SQL after FROM, such as a WHERE. */
export async function selectRows(db, table, rest = sql``) {
  const rows = await db.all(
    sql`SELECT ${raw(Object.keys(TABLES[table]))} FROM ${raw(table)} ${rest}`,
  );
  return rows.map((row) => fromSqlRow(table, row));
}
