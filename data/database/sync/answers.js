import {serverFieldsOf} from '../../../logic/contract/fieldsByAge.js';
import {FIELD_NAMES} from '../../../logic/contract/tables.js';
import {isoTime, START_OF_TIME} from '../../../logic/contract/times.js';
import {raw, sql} from '../sql.js';
import {releaseHeldBack} from './heldBack.js';
import {storeResults} from './pushResults.js';
import {storeChanges} from './serverRows.js';
import {
  readSyncState,
  saveSyncState,
  withCursor,
  withWritten,
} from './syncState.js';

const FROM_THE_START = {cursor: START_OF_TIME, written: []};
const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** After a restore of the server, marks all that the device holds as unsent. */
async function markAllUnsent(tx, oldEpoch) {
  await tx.run(
    sql`UPDATE outbox SET base_epoch = ${oldEpoch} WHERE base_epoch IS NULL`,
  );
  const mark = (tableName, source) =>
    tx.run(
      sql`INSERT OR IGNORE INTO outbox (table_name, row_id, base_updated_at, base_epoch, changed)
       SELECT ${tableName}, id, updated_at, ${oldEpoch}, '{}' FROM ${raw(source)}`,
    );
  for (const table of Object.keys(FIELD_NAMES)) {
    await mark(table, table);
  }
  await mark(raw('table_name'), 'purged_rows');
}

/**
 * Takes in one answer in one transaction, with the state that it leads to. An
 * answer from a server that was restored or upgraded is dropped, and sync starts
 * again. Resolves to `{state, mustRestart, mustPush}`.
 */
const takeAnswer = (db, answer, store) =>
  db.write(async (tx) => {
    const before = await readSyncState(tx);
    const {epoch, clockOffsetMs, fields: serverFields = null} = answer;
    const clock = {
      clockOffsetMs,
      serverTime: answer.server_time,
      lastEditMs: 0,
    };
    const known = {...before, ...clock, epoch, serverFields};
    const hasOtherFields = !isSame(before.serverFields, serverFields);
    if (hasOtherFields) {
      await releaseHeldBack(tx);
    }
    const wasRestored = Boolean(before.epoch) && before.epoch !== epoch;
    if (wasRestored) {
      await markAllUnsent(tx, before.epoch);
      Object.assign(known, FROM_THE_START, {mustCheckFiles: true});
    }
    if (wasRestored || (before.epoch && hasOtherFields)) {
      await saveSyncState(tx, known);
      return {state: known, mustRestart: true};
    }
    const {state, resent} = await store(tx, known);
    state.mustCheckFiles ||= resent.includes('attachments');
    await saveSyncState(tx, state);
    return {state, mustPush: resent.length > 0};
  });

export const takePushAnswer = (db, answer) =>
  takeAnswer(db, answer, async (tx, state) => ({
    resent: await storeResults(tx, answer.results, serverFieldsOf(state)),
    state:
      answer.written && !state.isCatchingUp
        ? withWritten(state, answer.written)
        : state,
  }));

export const takePulledPage = (db, page) =>
  takeAnswer(db, page, async (tx, state) => ({
    resent: await storeChanges(tx, page.changes, serverFieldsOf(state)),
    state: {
      ...withCursor(state, page.last_pulled_at),
      ...(!page.has_more && {
        lastSyncedAt: isoTime(tx.now()),
        isCatchingUp: false,
      }),
    },
  }));

const changeSyncState = (db, changes) =>
  db.write(async (tx) => {
    const state = {...(await readSyncState(tx)), ...changes};
    await saveSyncState(tx, state);
    return state;
  });

/** The sync state. An app that has gained fields pulls from the start, for what it skipped. */
export async function readStateForThisApp(db, device) {
  const state = await readSyncState(db);
  const hasSameFields = isSame(state.ownFields, FIELD_NAMES);
  return hasSameFields && isSame(state.device, device)
    ? state
    : changeSyncState(db, {
        device,
        ownFields: FIELD_NAMES,
        ...(state.epoch &&
          !hasSameFields && {...FROM_THE_START, isCatchingUp: true}),
      });
}

export const noteFilesChecked = (db) =>
  changeSyncState(db, {mustCheckFiles: false});

/** Marks a change as refused without an answer, as when a proxy turns it away. */
export const rejectChange = (db, sent, error) =>
  db.write((tx) =>
    storeResults(
      tx,
      [{table: sent.table, id: sent.row.id, sent, outcome: 'rejected', error}],
      FIELD_NAMES,
    ),
  );
