import Database from 'better-sqlite3';
import {Kysely, sql, SqliteAdapter, SqliteDialect} from 'kysely';

// Kysely assumes otherwise, and would leave a failed migration half applied.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new TransactionalAdapter();
  }
}

export function openSqlite(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // An acknowledged write must outlast a power cut.
  database.pragma('synchronous = FULL');
  // Deleted text is overwritten, so that it does not linger in free pages.
  database.pragma('secure_delete = ON');
  return new Kysely({dialect: new Dialect({database})});
}

export const isSqlite = (db) =>
  db.getExecutor().adapter instanceof SqliteAdapter;

/** Empties the write-ahead log, which still holds copies of deleted rows. */
export async function forgetDeletedRows(db) {
  if (isSqlite(db)) {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }
}
