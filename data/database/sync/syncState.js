import {PAGING} from '../../../logic/contract/paging.js';
import {START_OF_TIME} from '../../../logic/contract/times.js';
import {readLocalValue, writeLocalValue} from '../localValues.js';

// `written` lists the ranges of stamps, past the cursor, that this device's own
// pushes made. It holds those rows already, so a pull skips them.
const NEVER_SYNCED = {
  epoch: null,
  cursor: null,
  written: [],
  clockOffsetMs: 0,
  lastSyncedAt: null,
  mustCheckFiles: false,
};

export const readSyncState = (db) => readLocalValue(db, 'sync', NEVER_SYNCED);

export const saveSyncState = (tx, state) => writeLocalValue(tx, 'sync', state);

/** This device's clock, corrected by the server's. */
export const serverNow = async (tx) =>
  tx.now() + (await readSyncState(tx)).clockOffsetMs;

/** Moves the cursor to `pulledTo`, and on through any of the device's own ranges that touch it. */
export function withCursor(state, pulledTo) {
  let cursor = pulledTo;
  const written = [];
  for (const [after, through] of state.written) {
    if (after > (cursor ?? START_OF_TIME)) {
      written.push([after, through]);
    } else if (through > (cursor ?? START_OF_TIME)) {
      cursor = through;
    }
  }
  return {...state, cursor, written};
}

export function withWritten(state, [after, through]) {
  const last = state.written.at(-1);
  const written =
    last?.[1] === after
      ? [...state.written.slice(0, -1), [last[0], through]]
      : [...state.written, [after, through]];
  return withCursor(
    {...state, written: written.slice(-PAGING.mostSkippedRanges)},
    state.cursor,
  );
}
