import {isSqlite} from '../database/sqlite.js';

const PARENTS = ['users', 'sessions'];
// These describe one running server, and a used reset link must stay used.
const NOT_COPIED = ['loose_blobs', 'reset_tokens', 'tries'];
const READ_CHUNK = 50;
const BATCH_ROWS = 500;
const BATCH_CHARACTERS = 4_000_000;

/** Parents first. Asks the backup's side, as PostgreSQL may hold others' tables too. */
async function listTables(...databases) {
  const tables = await databases.find(isSqlite).introspection.getTables();
  const names = new Set([...PARENTS, ...tables.map(({name}) => name)]);
  return [...names].filter((name) => !NOT_COPIED.includes(name));
}

const sizeOf = (row) =>
  Object.values(row).reduce((sum, value) => sum + (value?.length ?? 0), 0);

async function* inBatches(rows) {
  let batch = [];
  let size = 0;
  for await (const row of rows) {
    size += sizeOf(row);
    if (batch.push(row) === BATCH_ROWS || size > BATCH_CHARACTERS) {
      yield batch;
      batch = [];
      size = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** Replaces the rows in the transaction `target` with one snapshot of `source`. */
export async function copyRows(source, target) {
  const tables = await listTables(source, target);
  for (const table of tables) {
    await target.deleteFrom(table).execute();
  }
  await source
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      for (const table of tables) {
        const rows = snapshot.selectFrom(table).selectAll().stream(READ_CHUNK);
        for await (const batch of inBatches(rows)) {
          await target.insertInto(table).values(batch).execute();
        }
      }
    });
}
