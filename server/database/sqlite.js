import Database from 'better-sqlite3';
import {Kysely, sql, SqliteAdapter, SqliteDialect} from 'kysely';

const MOST_CACHED_STATEMENTS = 500;
const LONGEST_CACHED_SQL = 4000;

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

/** Kysely prepares each query afresh, which is a third of a small one's cost. */
function withStatementCache(database) {
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(text) {
      // A commit that fails has rolled back already. Kysely's own rollback would
      // then fail too, and hide the cause.
      if (text === 'rollback' && !database.inTransaction) {
        return database.prepare('select 1');
      }
      if (text.length > LONGEST_CACHED_SQL || /^pragma/i.test(text)) {
        return database.prepare(text);
      }
      if (statements.size >= MOST_CACHED_STATEMENTS) {
        statements.clear();
      }
      if (!statements.has(text)) {
        statements.set(text, database.prepare(text));
      }
      return statements.get(text);
    },
  };
}

export function openSqlite(file) {
  const database = new Database(file);
  // A sermon spans fewer pages, which halves the time that SQLite takes to store it.
  database.pragma('page_size = 16384');
  database.pragma('journal_mode = WAL');
  // An acknowledged write must outlast a power cut.
  database.pragma('synchronous = FULL');
  // Deleted text is overwritten, so that it does not linger in free pages.
  database.pragma('secure_delete = ON');
  return new Kysely({
    dialect: new Dialect({database: withStatementCache(database)}),
  });
}

export const isSqlite = (db) =>
  db.getExecutor().adapter instanceof SqliteAdapter;

/** Empties the write-ahead log, which still holds copies of deleted rows. */
export async function forgetDeletedRows(db) {
  if (isSqlite(db)) {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }
}
