import {isoTime, START_OF_TIME} from '../../../logic/contract/times.js';
import {storeResults} from './pushResults.js';
import {markAllUnsent} from './restart.js';
import {storeChanges} from './serverRows.js';
import {
  readSyncState,
  saveSyncState,
  withCursor,
  withWritten,
} from './syncState.js';

/**
 * Takes in one answer in one transaction, with the state that it leads to.
 * Resolves to `{state, wasRestored, mustPush}`.
 */
const takeAnswer = (db, answer, store) =>
  db.write(async (tx) => {
    const before = await readSyncState(tx);
    const {epoch, clockOffsetMs} = answer;
    const known = {...before, epoch, clockOffsetMs};
    if (before.epoch && before.epoch !== epoch) {
      await markAllUnsent(tx, before.epoch);
      const state = {
        ...known,
        cursor: START_OF_TIME,
        written: [],
        mustCheckFiles: true,
      };
      await saveSyncState(tx, state);
      return {state, wasRestored: true, mustPush: true};
    }
    const {state, resent} = await store(tx, known);
    state.mustCheckFiles ||= resent.includes('attachments');
    await saveSyncState(tx, state);
    return {state, wasRestored: false, mustPush: resent.length > 0};
  });

export const takePushAnswer = (db, answer) =>
  takeAnswer(db, answer, async (tx, state) => ({
    resent: await storeResults(tx, answer.results),
    state: answer.written ? withWritten(state, answer.written) : state,
  }));

export const takePulledPage = (db, page) =>
  takeAnswer(db, page, async (tx, state) => ({
    resent: await storeChanges(tx, page.changes),
    state: {
      ...withCursor(state, page.last_pulled_at),
      ...(!page.has_more && {lastSyncedAt: isoTime(tx.now())}),
    },
  }));

export const noteFilesChecked = (db) =>
  db.write(async (tx) =>
    saveSyncState(tx, {...(await readSyncState(tx)), mustCheckFiles: false}),
  );

/** Marks a change as refused without an answer, as when a proxy turns it away. */
export const rejectChange = (db, {table, row}, error) =>
  db.write((tx) =>
    storeResults(tx, [
      {table, id: row.id, sentAt: row.updated_at, outcome: 'rejected', error},
    ]),
  );
