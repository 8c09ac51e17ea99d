import {LIMITS} from '../../logic/contract/limits.js';
import {traitsOf} from '../../logic/contract/tables.js';
import {inBatches} from '../database/inSteps.js';
import {updatePublished} from './publishedSermons.js';
import {describeEdits} from './lineage.js';
import {costOf} from './quota.js';

const DAYS_KEPT_MS = LIMITS.daysBeforePurge * 24 * 60 * 60 * 1000;
const KEY = ['owner_id', 'row_id', 'table_name'];
const CONTENT = [
  'stamp',
  'bytes',
  'purged',
  'purge_at',
  'sermon_id',
  'file_key',
  'lineage',
  'change_json',
];

export const recordsOf = (db, ownerId) =>
  db.selectFrom('records').where('owner_id', '=', ownerId);

export const keyOf = (table, id) => `${table}/${id}`;

/** `{row, lineage, purged}` with the JSON that a pull sends for it. The ledger adds the stamp. */
export function entryOf(table, {row, lineage, purged}) {
  const edits = purged ? undefined : describeEdits(table, {row, lineage});
  const change_json = JSON.stringify({table, row, edits, purged});
  const bytes = Buffer.byteLength(change_json);
  const lineage_json = JSON.stringify(lineage);
  return {table, row, edits, lineage, purged, change_json, lineage_json, bytes};
}

const fromRecord = ({table_name, bytes, lineage, change_json}) => ({
  ...JSON.parse(change_json),
  table: table_name,
  bytes,
  lineage: JSON.parse(lineage),
  lineage_json: lineage,
});

/**
 * One owner's records during one transaction, which must hold the owner's lock.
 * Entries are read once, changed in memory and stamped in order by `save`.
 */
export async function openLedger(trx, ownerId, now) {
  const totals = (await trx
    .selectFrom('record_totals')
    .select(['last_stamp', 'bytes'])
    .where('owner_id', '=', ownerId)
    .executeTakeFirst()) ?? {last_stamp: 0, bytes: 0};
  const entries = new Map();
  const changed = new Map();
  const writes = new Map();
  const reprieved = new Set();
  const purgeAt = now + DAYS_KEPT_MS;

  const toRecord = (
    {table, row, purged, lineage_json, bytes, change_json},
    stamp,
  ) => ({
    owner_id: ownerId,
    row_id: row.id,
    table_name: table,
    stamp,
    bytes,
    purged: purged ?? null,
    purge_at: row.deleted_at && !purged ? purgeAt : null,
    // Whatever a part belongs to, which is nearly always a sermon.
    sermon_id: row[traitsOf(table).partOf?.[1] ?? 'sermon_id'] ?? null,
    file_key: row.storage_key ?? row.photo_key ?? null,
    lineage: lineage_json,
    change_json,
  });

  async function load(ids) {
    for (const batch of inBatches(ids)) {
      const records = await recordsOf(trx, ownerId)
        .select(['table_name', 'bytes', 'lineage', 'change_json'])
        .where('row_id', 'in', batch)
        .execute();
      for (const entry of records.map(fromRecord)) {
        const key = keyOf(entry.table, entry.row.id);
        entries.set(key, entries.get(key) ?? entry);
      }
    }
  }

  return {
    load,
    bytesUsed: () => totals.bytes,
    /** An entry that `load` or `put` has brought in. */
    get: (table, id) => entries.get(keyOf(table, id)),
    put(entry) {
      const key = keyOf(entry.table, entry.row.id);
      totals.bytes += costOf(entry) - costOf(entries.get(key));
      const {before} = writes.get(key) ?? {before: entries.get(key)?.row};
      writes.set(key, {table: entry.table, before, after: entry.row});
      entries.set(key, entry);
      changed.delete(key);
      changed.set(key, entry);
    },
    /** Starts the 30 days again for a sermon that is deleted or purged. */
    reprieve: (sermonId) => reprieved.add(sermonId),
    /** Writes the changes. Their stamps lie after `after`, up to `through`. */
    async save() {
      const after = totals.last_stamp;
      const first = Math.max(now, after + 1);
      const records = [...changed.values()].map((entry, index) =>
        toRecord(entry, first + index),
      );
      for (const batch of inBatches(records)) {
        await trx
          .insertInto('records')
          .values(batch)
          .onConflict((conflict) =>
            conflict
              .columns(KEY)
              .doUpdateSet((eb) =>
                Object.fromEntries(
                  CONTENT.map((name) => [name, eb.ref(`excluded.${name}`)]),
                ),
              ),
          )
          .execute();
      }
      for (const batch of inBatches([...reprieved])) {
        await trx
          .updateTable('records')
          .set({purge_at: purgeAt})
          .where('owner_id', '=', ownerId)
          .where('row_id', 'in', batch)
          .where('table_name', '=', 'sermons')
          .where((eb) =>
            eb.or([
              eb('purge_at', 'is not', null),
              eb('purged', 'is not', null),
            ]),
          )
          .execute();
      }
      await updatePublished(trx, ownerId, writes.values());
      if (records.length) {
        totals.last_stamp = records.at(-1).stamp;
        await trx
          .insertInto('record_totals')
          .values({owner_id: ownerId, ...totals})
          .onConflict((conflict) =>
            conflict.column('owner_id').doUpdateSet(totals),
          )
          .execute();
      }
      return {after, through: totals.last_stamp};
    },
  };
}
