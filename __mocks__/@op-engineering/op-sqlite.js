import {join} from 'node:path';
import {currentPhone} from '../../jest/phone.js';
import {openNodeConnection} from '../../jest/sqlite.js';

export async function openAsync({name, location}) {
  const phone = currentPhone();
  const connection = openNodeConnection(join(location, name));
  const database = {
    async execute(sql, values) {
      if (phone.isDiskFull && sql === 'COMMIT') {
        throw new Error(
          '[op-sqlite] statement execution error: database or disk is full',
        );
      }
      return connection.execute(sql, values);
    },
    async closeAsync() {
      phone.databases.delete(database);
      await connection.close();
    },
  };
  phone.databases.add(database);
  return database;
}
