import {AppError} from '../../logic/contract/AppError.js';
import {FIELD_NAMES, TABLES, traitsOf} from '../../logic/contract/tables.js';
import {isoTime} from '../../logic/contract/times.js';
import {t} from '../../logic/wording/index.js';
import {inBatches} from '../database/inSteps.js';
import {writeAsOwner} from '../database/writeAsOwner.js';
import {applyChange} from './applyChange.js';
import {readEpoch} from './epoch.js';
import {shelterVersion} from './keepVersions.js';
import {keyOf, openLedger, recordsOf} from './ledger.js';
import {invalidRow, isId, isTable} from './readRow.js';

// Bounds the memory and the answer of a push whose small rows meet large stored ones.
const MOST_LOADED_BYTES = 32 * 1024 * 1024;

const textOrNull = (value) => (typeof value === 'string' ? value : null);

/** A profile's id is its owner's, so it may be left out. */
const withId = (change, ownerId) =>
  change?.table === 'public_profiles' && change.row && !change.row.id
    ? {...change, row: {...change.row, id: ownerId}}
    : change;

function refuseUnaddressed(change, ownerId) {
  if (!isTable(change?.table)) {
    throw invalidRow(`table must be one of ${Object.keys(TABLES).join(', ')}.`);
  }
  if (!isId(change.row?.id)) {
    throw invalidRow('row.id must be 1 to 64 letters, digits or hyphens.');
  }
  if (change.table === 'public_profiles' && change.row.id !== ownerId) {
    throw invalidRow("A profile's id must be its owner's.");
  }
}

/** Loads the rows that the changes replace, and notes which sermons are purged. */
async function survey({trx, ownerId, ledger}, changes) {
  const ids = new Set(changes.map((change) => change?.row?.id));
  const sermonIds = changes.map((change) => change?.row?.sermon_id);
  const wanted = [];
  const deferred = new Set();
  const purged = new Set();
  let bytes = 0;
  const asked = [...new Set([...ids, ...sermonIds])].filter((id) => isId(id));
  for (const batch of inBatches(asked)) {
    const records = await recordsOf(trx, ownerId)
      .select(['row_id', 'table_name', 'bytes', 'purged'])
      .where('row_id', 'in', batch)
      .execute();
    for (const record of records) {
      if (record.purged) {
        purged.add(keyOf(record.table_name, record.row_id));
      }
      if (ids.has(record.row_id)) {
        bytes += record.bytes;
        if (bytes <= MOST_LOADED_BYTES) {
          wanted.push(record.row_id);
        } else {
          deferred.add(record.row_id);
        }
      }
    }
  }
  await ledger.load(wanted);
  return {deferred, purged};
}

/** What the arrival of a part means for a sermon that is deleted or purged. */
async function attendToSermon(push, {table, id}, {isNew, purged}) {
  const {row} = push.ledger.get(table, id);
  if (traitsOf(table).partOf?.[0] !== 'sermons' || !row.sermon_id) {
    return;
  }
  const isPurged = purged.has(keyOf('sermons', row.sermon_id));
  if (table === 'sermon_versions' && isNew && !row.deleted_at) {
    const hasReturned = await shelterVersion(push, row, isPurged);
    push.hasUntoldChanges ||= hasReturned;
  } else if (isPurged) {
    // The part waits 30 days for the sermon's return.
    push.ledger.reprieve(row.sermon_id);
  }
}

async function resultOf(push, change, {deferred, purged}) {
  const address = {
    table: textOrNull(change?.table),
    id: textOrNull(change?.row?.id),
  };
  try {
    refuseUnaddressed(change, push.ownerId);
    if (deferred.has(address.id)) {
      throw new AppError('push_too_large', t('sync.pushTooLarge'));
    }
    const isNew = !push.ledger.get(address.table, address.id);
    const result = await applyChange(push, change);
    await attendToSermon(push, address, {isNew, purged});
    return Object.assign(address, result);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    return {
      ...address,
      outcome: 'rejected',
      error: {code: error.code, message: error.message},
    };
  }
}

/** Applies the body of a push in one transaction, and gives its answer. */
export const pushChanges = (db, ownerId, body, {clock, quotaBytes}) =>
  writeAsOwner(db, ownerId, async (trx) => {
    const now = clock();
    const epoch = await readEpoch(trx);
    const answer = {
      server_time: isoTime(now),
      epoch,
      fields: FIELD_NAMES,
      results: [],
    };
    // The device's bases mean nothing until it has learnt of the restore.
    if (body.epoch && body.epoch !== epoch) {
      return answer;
    }
    const ledger = await openLedger(trx, ownerId, now);
    const device = {id: body.device_id, name: body.device_name};
    const push = {trx, ledger, ownerId, device, now, epoch, quotaBytes};
    const changes = body.changes.map((change) => withId(change, ownerId));
    const findings = await survey(push, changes);
    for (const change of changes) {
      answer.results.push(await resultOf(push, change, findings));
    }
    const {after, through} = await ledger.save();
    // A rejected row can have changed on the server without the answer showing how.
    const isComplete =
      !push.hasUntoldChanges && answer.results.every(({error}) => !error);
    if (isComplete && through > after) {
      answer.written = [isoTime(after), isoTime(through)];
    }
    return answer;
  });
