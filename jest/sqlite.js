import Database from 'better-sqlite3';
import {openLibrary} from '../data/database/openLibrary.js';

const MOST_CACHED_STATEMENTS = 1000;

/** Real SQLite with the part of op-sqlite's interface that the app uses. */
export function openNodeConnection(file = ':memory:') {
  const database = new Database(file);
  const statements = new Map();

  function prepare(sql) {
    if (statements.size >= MOST_CACHED_STATEMENTS) {
      statements.clear();
    }
    // A PRAGMA can take effect while it is being prepared.
    if (!statements.has(sql) || sql.startsWith('PRAGMA')) {
      statements.set(sql, database.prepare(sql));
    }
    return statements.get(sql);
  }

  return {
    async execute(sql, values = []) {
      const statement = prepare(sql);
      if (statement.reader) {
        return {rows: statement.all(values)};
      }
      statement.run(values);
      return {rows: []};
    },
    async close() {
      database.close();
    },
  };
}

export const openTestLibrary = ({file, ownerId = 'owner', ...options} = {}) =>
  openLibrary({connection: openNodeConnection(file), ownerId, ...options});
