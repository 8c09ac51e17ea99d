import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {badSetting} from '../settings.js';
import {migrate} from './migrate.js';
import {openSqlite} from './sqlite.js';

export const sqliteFile = (dataDir) => join(dataDir, 'library.sqlite');

async function connect({databaseUrl, dataDir}) {
  if (databaseUrl) {
    const {openPostgres} = await import('./postgres.js');
    return openPostgres(databaseUrl);
  }
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  return openSqlite(sqliteFile(dataDir));
}

/** The database that the settings name, with its schema up to date. */
export async function openDatabase(settings) {
  let db;
  try {
    db = await connect(settings);
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw badSetting(
      settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR',
      `cannot be used: ${(error.message || error.code).replace(/\.$/, '')}`,
    );
  }
}
