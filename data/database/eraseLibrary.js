/** Empties a closed library's file: every table, the search index, and the free pages that held them. */
export async function eraseLibrary(connection) {
  const nextTable = async () =>
    (
      await connection.execute(
        `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'
         ORDER BY sql LIKE 'CREATE VIRTUAL%' DESC LIMIT 1`,
      )
    ).rows[0];
  try {
    await connection.execute('BEGIN IMMEDIATE');
    // One at a time, because a virtual table takes its own tables with it.
    for (let table = await nextTable(); table; table = await nextTable()) {
      await connection.execute(`DROP TABLE "${table.name}"`);
    }
    const views = await connection.execute(
      "SELECT name FROM sqlite_schema WHERE type = 'view'",
    );
    for (const {name} of views.rows) {
      await connection.execute(`DROP VIEW "${name}"`);
    }
    await connection.execute('PRAGMA user_version = 0');
    await connection.execute('COMMIT');
    await connection.execute('VACUUM');
    await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  } finally {
    await connection.close();
  }
}
