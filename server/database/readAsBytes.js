import {isSqlite} from './sqlite.js';

/**
 * A text column of each row of `query`, in UTF-8. SQLite hands over the stored
 * bytes, which saves decoding them. PostgreSQL would send bytes as hexadecimal.
 */
export async function readAsBytes(db, query, column) {
  if (isSqlite(db)) {
    const rows = await query
      .select((eb) => eb.cast(column, 'blob').as(column))
      .execute();
    return rows.map((row) => row[column]);
  }
  const rows = await query.select(column).execute();
  return rows.map((row) => Buffer.from(row[column]));
}
