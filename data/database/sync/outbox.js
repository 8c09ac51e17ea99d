import {TABLES} from '../../../logic/contract/tables.js';
import {selectRows} from '../rows.js';
import {listed, raw, sql} from '../sql.js';
import {readSyncState} from './syncState.js';

const MOST_ROWS_PER_PUSH = 2000;
// Field names and punctuation, for a rough size of a row as JSON.
const JSON_BYTES_PER_FIELD = 20;

export const countUnsent = (db) =>
  db.all(
    `SELECT table_name, count(*) AS count, count(rejection) AS rejected
     FROM outbox GROUP BY table_name`,
  );

/** `count` includes the `rejected` rows. */
export const summariseOutbox = (db) =>
  db.read(async (reader) => {
    const tables = await countUnsent(reader);
    const {lastSyncedAt} = await readSyncState(reader);
    const total = (name) => tables.reduce((sum, table) => sum + table[name], 0);
    return {
      count: total('count'),
      rejected: total('rejected'),
      lastSyncedAt,
    };
  });

export async function listRejected(db) {
  const entries = await db.all(
    'SELECT table_name, row_id, rejection FROM outbox WHERE rejection IS NOT NULL',
  );
  return entries.map(({table_name, row_id, rejection}) => ({
    table: table_name,
    id: row_id,
    ...JSON.parse(rejection),
  }));
}

export async function findUnsent(db, table, ids) {
  const entries = await db.all(
    sql`SELECT row_id FROM outbox WHERE table_name = ${table} AND row_id IN ${listed(ids)}`,
  );
  return new Set(entries.map(({row_id}) => row_id));
}

function sizeSql(table) {
  const names = Object.keys(TABLES[table]);
  const lengths = names.map(
    (name) => `ifnull(octet_length(stored.${name}), 0)`,
  );
  return `${lengths.join(' + ')} + ${names.length * JSON_BYTES_PER_FIELD}`;
}

async function withRows(db, table, entries) {
  const ids = entries.map(({row_id}) => row_id);
  const markers = entries.some(({is_purged}) => is_purged)
    ? await db.all(
        sql`SELECT id, updated_at, deleted_at FROM purged_rows
         WHERE table_name = ${table} AND id IN ${listed(ids)}`,
      )
    : [];
  const rows = await selectRows(db, table, sql`WHERE id IN ${listed(ids)}`);
  const byId = new Map([...markers, ...rows].map((row) => [row.id, row]));
  return entries.map(({row_id, base_updated_at, base_epoch}) => ({
    table,
    base_updated_at,
    ...(base_epoch && {base_epoch}),
    row: byId.get(row_id),
  }));
}

/**
 * The next unsent rows of `tables`, as changes to push: those after the id
 * `after` in the first table, then the others, up to about `maxBytes`.
 */
export async function readUnsent(db, {tables, after, maxBytes}) {
  const changes = [];
  let bytes = 0;
  for (const table of tables) {
    const room = MOST_ROWS_PER_PUSH - changes.length;
    const entries = await db.all(
      sql`SELECT row_id, base_updated_at, base_epoch, stored.id IS NULL AS is_purged,
         ${raw(sizeSql(table))} AS bytes
       FROM outbox LEFT JOIN ${raw(table)} AS stored ON stored.id = row_id
       WHERE table_name = ${table} AND row_id > ${table === tables[0] ? after : ''} ORDER BY row_id LIMIT ${room + 1}`,
    );
    const taken = [];
    for (const entry of entries.slice(0, room)) {
      if (bytes > 0 && bytes + entry.bytes > maxBytes) {
        break;
      }
      bytes += entry.bytes;
      taken.push(entry);
    }
    if (taken.length) {
      changes.push(...(await withRows(db, table, taken)));
    }
    if (taken.length < entries.length) {
      return {changes, bytes, hasMore: true};
    }
  }
  return {changes, bytes, hasMore: false};
}
