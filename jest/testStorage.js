import {randomBytes} from 'node:crypto';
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

/** A migrated database: SQLite in memory, unless TEST_DATABASE_URL is set. */
export async function openTestDatabase() {
  const postgres = POSTGRES_URL && (await createPostgresDatabase());
  const db = postgres ? openPostgres(postgres.url) : openSqlite(':memory:');
  await migrate(db);
  return {
    db,
    async close() {
      await db.destroy();
      await (postgres ? postgres.drop() : null);
    },
  };
}
