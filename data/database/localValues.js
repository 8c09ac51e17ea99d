import {sql} from './sql.js';

export async function readLocalValue(db, name, fallback = null) {
  const row = await db.get(
    sql`SELECT value FROM local_values WHERE name = ${name}`,
  );
  return row ? JSON.parse(row.value) : fallback;
}

export const writeLocalValue = (tx, name, value) =>
  tx.run(
    sql`INSERT OR REPLACE INTO local_values (name, value) VALUES (${name}, ${JSON.stringify(value)})`,
  );
