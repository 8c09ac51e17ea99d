import {fromSqlRow} from '../data/database/rows.js';
import {TABLES} from '../logic/contract/tables.js';
import {openNodeConnection} from './sqlite.js';

/** SQLite that can stop dead, as when the app is killed, and keep only what was committed. */
export function openCrashingConnection() {
  const connection = openNodeConnection();
  let statementsLeft = Infinity;
  return {
    close: connection.close,
    execute: (sql, values) =>
      (statementsLeft -= 1) < 0
        ? Promise.reject(new Error('The app was killed'))
        : connection.execute(sql, values),
    /** Reads a row for the oracle, which no crash may interrupt. */
    peek: async (table, id) =>
      (await connection.execute(`SELECT * FROM ${table} WHERE id = ?`, [id]))
        .rows[0],
    async peekAll() {
      const tables = {};
      for (const table of Object.keys(TABLES)) {
        const {rows} = await connection.execute(`SELECT * FROM ${table}`);
        tables[table] = rows.map((row) => fromSqlRow(table, row));
      }
      return tables;
    },
    crashAfter(statements) {
      statementsLeft = statements;
    },
    /** Empties the library. The connection is kept for its prepared statements. */
    async wipe() {
      const {rows} = await connection.execute('PRAGMA main.table_list');
      const tables = rows.filter(
        ({type, name}) => type === 'table' && !name.startsWith('sqlite_'),
      );
      // The second pass clears what the first one's triggers wrote.
      for (const {name} of [...tables, ...tables]) {
        await connection.execute(`DELETE FROM ${name}`);
      }
    },
    async recover() {
      statementsLeft = Infinity;
      // This fails when no transaction was open.
      await connection.execute('ROLLBACK').catch(() => {});
    },
  };
}
