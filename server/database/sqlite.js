import {setTimeout as delay} from 'node:timers/promises';
import {Kysely, sql, SqliteAdapter, SqliteDialect} from 'kysely';
import {connectToSqlite} from './connectToSqlite.js';

const MOST_CACHED_STATEMENTS = 500;
const LONGEST_CACHED_SQL = 4000;
const CHECKPOINT_WAIT_MS = 20;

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

export const openSqlite = (file) =>
  new Kysely({
    dialect: new Dialect({database: withStatementCache(connectToSqlite(file))}),
  });

export const isSqlite = (db) =>
  db.getExecutor().adapter instanceof SqliteAdapter;

/** Empties the write-ahead log, which still holds copies of deleted rows. */
export async function forgetDeletedRows(db) {
  if (!isSqlite(db)) {
    return;
  }
  const {rows} = await sql`pragma wal_checkpoint(truncate)`.execute(db);
  // SQLite waits for readers and writers, but not for another thread's checkpoint.
  if (rows[0].busy && rows[0].log < 0) {
    await delay(CHECKPOINT_WAIT_MS);
    await forgetDeletedRows(db);
  }
}
