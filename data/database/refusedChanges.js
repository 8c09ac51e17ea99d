import {TABLES} from '../../logic/contract/tables.js';
import {listed, raw, sql} from './sql.js';
import {listRejected} from './sync/outbox.js';

function subjectsSql(table) {
  if (table === 'engagements') {
    return 'SELECT id, church AS subject, NULL AS sermon_id FROM engagements';
  }
  if (table === 'sermons') {
    return 'SELECT id, title AS subject, id AS sermon_id FROM sermons';
  }
  if (table === 'sermon_drafts') {
    return 'SELECT id, title AS subject, sermon_id FROM sermon_drafts';
  }
  return TABLES[table].sermon_id
    ? `SELECT id, (SELECT title FROM sermons WHERE id = sermon_id) AS subject, sermon_id FROM ${table}`
    : `SELECT id, NULL AS subject, NULL AS sermon_id FROM ${table}`;
}

/** Each row that the server refused, with its reason and the sermon or church that it is about. */
export async function listRefusedChanges(db) {
  const rejected = await listRejected(db);
  const changes = [];
  for (const table of new Set(rejected.map((entry) => entry.table))) {
    const byId = new Map(
      rejected
        .filter((entry) => entry.table === table)
        .map((entry) => [entry.id, entry]),
    );
    const rows = await db.all(
      sql`${raw(subjectsSql(table))} WHERE id IN ${listed([...byId.keys()])}`,
    );
    rows.forEach((row) => changes.push({...byId.get(row.id), ...row}));
  }
  return changes;
}
