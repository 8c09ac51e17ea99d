import {
  isAddedField,
  serverFieldsOf,
} from '../../../logic/contract/fieldsByAge.js';
import {
  FIELD_NAMES,
  OTHER_FIELDS,
  TABLES,
} from '../../../logic/contract/tables.js';
import {START_OF_TIME} from '../../../logic/contract/times.js';
import {fromSqlRow} from '../rows.js';
import {listed, raw, sql} from '../sql.js';
import {readSyncState} from './syncState.js';

const MOST_ROWS_PER_PUSH = 2000;
// Field names and punctuation, for a rough size of a row as JSON.
const JSON_BYTES_PER_FIELD = 30;
const ALWAYS_SENT = ['id', 'updated_at', 'deleted_at'];

export const countUnsent = (db) =>
  db.all(
    `SELECT table_name, count(*) AS count, count(rejection) AS rejected
     FROM outbox GROUP BY table_name`,
  );

/** `count` includes drafts, the `rejected` rows, and those `heldBack` from an older server. */
export const summariseOutbox = (db) =>
  db.read(async (reader) => {
    const [tables, state, fields, drafts] = await Promise.all([
      countUnsent(reader),
      readSyncState(reader),
      reader.get(`SELECT count(*) AS count FROM held_back
        WHERE (table_name, row_id) NOT IN (SELECT table_name, row_id FROM outbox)`),
      reader.get(`SELECT count(*) AS count FROM drafts WHERE NOT is_copied AND NOT EXISTS
        (SELECT 1 FROM outbox WHERE table_name = 'sermon_drafts' AND row_id = copy_id)`),
    ]);
    const total = (name, rows) => rows.reduce((sum, row) => sum + row[name], 0);
    const stored = serverFieldsOf(state);
    const unknown = tables.filter(({table_name}) => !stored[table_name]);
    return {
      count: total('count', tables) + fields.count + drafts.count,
      rejected: total('rejected', tables),
      heldBack: total('count', unknown) + fields.count,
      lastSyncedAt: state.lastSyncedAt,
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

/** SQL for whether an entry sends its whole row. A server that names no fields takes nothing less. */
const wholeSql = ({serverFields}) =>
  serverFields
    ? '(is_whole OR changed IS NULL OR base_updated_at IS NULL OR base_epoch IS NOT NULL)'
    : 'TRUE';

/** SQL for `value` if the entry sends the field `name`, so that no other manuscript is read. */
const ifSent = (state, name, value) =>
  `iif(${wholeSql(state)} OR instr(changed, '"${name}"'), ${value}, NULL)`;

function sizeSql(table, state) {
  const sizes = FIELD_NAMES[table].map((name) => {
    const size = `ifnull(octet_length(stored.${name}), 0) + ${JSON_BYTES_PER_FIELD}`;
    return `ifnull(${ifSent(state, name, size)}, 0)`;
  });
  return `${sizes.join(' + ')} + ${5 * JSON_BYTES_PER_FIELD}`;
}

/** When each field that a change carries was edited, unless `updated_at` says it all. */
function editsOf(entry, changed) {
  const {base_updated_at: base, updated_at} = entry;
  const own = Object.entries(changed);
  const hasOtherFields = entry.sends_whole && !changed[OTHER_FIELDS];
  if (!hasOtherFields && own.every(([, at]) => at === updated_at)) {
    return undefined;
  }
  const known = JSON.parse(entry.edits) ?? {
    [OTHER_FIELDS]: {at: base ?? START_OF_TIME},
  };
  return {
    ...(hasOtherFields && known),
    ...Object.fromEntries(own.map(([name, at]) => [name, {at}])),
  };
}

function asChange(table, entry) {
  const {base_updated_at, base_epoch, sends_whole} = entry;
  const changed = JSON.parse(entry.changed);
  const edits = changed && editsOf(entry, changed);
  const isChanged = (name) => changed?.[name] ?? changed?.[OTHER_FIELDS];
  // A field that this app has only just learnt of may have a value on the server.
  const isUnset = (name) =>
    isAddedField(table, name) &&
    entry[name] === TABLES[table][name].default &&
    !edits?.[name];
  const row = {};
  for (const name of Object.keys(TABLES[table])) {
    const isNeeded = ALWAYS_SENT.includes(name) || isChanged(name);
    if (isNeeded || (sends_whole && !isUnset(name))) {
      row[name] = entry[name];
    }
  }
  return {
    table,
    base_updated_at,
    base_epoch: base_epoch ?? undefined,
    changed: changed ? FIELD_NAMES[table].filter(isChanged) : undefined,
    edits: edits ?? undefined,
    whole: entry.is_whole ? true : undefined,
    bulk: entry.is_bulk ? true : undefined,
    row,
  };
}

async function readChanges(db, table, taken, state) {
  const ids = taken.map(({row_id}) => row_id);
  const columns = Object.keys(TABLES[table]).map((name) =>
    TABLES[table][name].maxLength
      ? `${ifSent(state, name, `stored.${name}`)} AS ${name}`
      : `stored.${name}`,
  );
  const entries = await db.all(
    sql`SELECT base_updated_at, base_epoch, changed, is_whole, is_bulk, edits,
       ${raw(wholeSql(state))} AS sends_whole, ${raw(columns)}
     FROM outbox JOIN ${raw(table)} AS stored ON stored.id = row_id
     LEFT JOIN row_edits USING (table_name, row_id)
     WHERE table_name = ${table} AND row_id IN ${listed(ids)}`,
  );
  const markers =
    entries.length < ids.length
      ? await db.all(
          sql`SELECT base_updated_at, base_epoch, id, updated_at, deleted_at
           FROM outbox JOIN purged_rows USING (table_name)
           WHERE table_name = ${table} AND id = row_id AND id IN ${listed(ids)}`,
        )
      : [];
  const changes = [
    ...markers.map(({base_updated_at, base_epoch, ...row}) => ({
      table,
      base_updated_at,
      base_epoch,
      row,
    })),
    ...entries.map((entry) => asChange(table, fromSqlRow(table, entry))),
  ];
  const byId = new Map(changes.map((change) => [change.row.id, change]));
  return ids.map((id) => byId.get(id));
}

/**
 * The next unsent rows of `tables`, as changes to push: those after the id
 * `after` in the first table, then the others, up to about `maxBytes`.
 */
export async function readUnsent(db, state, {tables, after, maxBytes}) {
  const changes = [];
  let bytes = 0;
  for (const table of tables) {
    const room = MOST_ROWS_PER_PUSH - changes.length;
    const entries = await db.all(
      sql`SELECT row_id, ${raw(sizeSql(table, state))} AS bytes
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
      changes.push(...(await readChanges(db, table, taken, state)));
    }
    if (taken.length < entries.length) {
      return {changes, bytes, hasMore: true};
    }
  }
  return {changes, bytes, hasMore: false};
}
