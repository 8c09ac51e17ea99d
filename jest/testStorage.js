import {randomBytes} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {sql} from 'kysely';
import {migrate} from '../server/database/migrate.js';
import {openPostgres} from '../server/database/postgres.js';
import {openSqlite} from '../server/database/sqlite.js';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const db = openPostgres(POSTGRES_URL);
  await statement.execute(db).finally(() => db.destroy());
}

/** An empty database on the PostgreSQL server at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(sql`create database ${sql.id(name)}`);
  return {
    url: new URL(name, POSTGRES_URL).href,
    drop: () => administer(sql`drop database ${sql.id(name)} with (force)`),
  };
}

/** The blob store's interface on a Map, which `map` exposes. */
function createMemoryBlobs() {
  const map = new Map();
  return {
    map,
    async put(id, chunks) {
      map.set(id, await buffer(Readable.from(chunks)));
    },
    get: async (id) => (map.has(id) ? Readable.from(map.get(id)) : null),
    remove: async (id) => map.delete(id),
  };
}

async function migrated(db, drop) {
  await migrate(db);
  return {db, blobs: createMemoryBlobs(), close: () => db.destroy().then(drop)};
}

export const openMemoryStorage = () => migrated(openSqlite(':memory:'));

/** Bytes in memory, and rows there too unless TEST_DATABASE_URL is set. */
export async function openTestStorage() {
  if (!POSTGRES_URL) {
    return openMemoryStorage();
  }
  const {url, drop} = await createPostgresDatabase();
  return migrated(openPostgres(url), drop);
}
