import {existsSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {badSetting} from '../settings.js';
import {migrate} from './migrate.js';
import {openSqlite} from './sqlite.js';

export const sqliteFile = (dataDir) => join(dataDir, 'library.sqlite');

const noLibrary = () => new Error('it holds no library');

async function connect({databaseUrl, dataDir}, mustExist) {
  if (databaseUrl) {
    const {openPostgres} = await import('./postgres.js');
    return openPostgres(databaseUrl);
  }
  if (mustExist && !existsSync(sqliteFile(dataDir))) {
    throw noLibrary();
  }
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  return openSqlite(sqliteFile(dataDir));
}

const hasTables = async (db) =>
  (await db.introspection.getTables()).some(
    ({name}) => name === 'record_totals',
  );

/**
 * The database that the settings name, with its schema up to date. With
 * `mustExist`, one that holds no library is refused and left as it is.
 */
export async function openDatabase(settings, {mustExist} = {}) {
  let db;
  try {
    db = await connect(settings, mustExist);
    if (mustExist && !(await hasTables(db))) {
      throw noLibrary();
    }
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    // Unlike psql, the driver checks the certificate under sslmode=require.
    const advice = /SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)/.test(error.code)
      ? ". Name your provider's CA file with sslrootcert=FILE in the URL"
      : '';
    throw badSetting(
      settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR',
      `cannot be used: ${(error.message || error.code).replace(/\.$/, '')}${advice}`,
    );
  }
}
