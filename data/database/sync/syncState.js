import {PAGING} from '../../../logic/contract/paging.js';
import {START_OF_TIME} from '../../../logic/contract/times.js';
import {readLocalValue, writeLocalValue} from '../localValues.js';

const CLOCK_DRIFT_MS = 5000;

const NEVER_SYNCED = {
  epoch: null,
  cursor: null,
  // The ranges of stamps, past the cursor, that this device's own pushes made.
  // It holds those rows already, so a pull skips them.
  written: [],
  clockOffsetMs: 0,
  serverTime: START_OF_TIME,
  serverFields: null,
  device: null,
  // The fields that this app had when the cursor set out, and whether it is
  // still on its way from the start because of new ones.
  ownFields: null,
  isCatchingUp: false,
  lastSyncedAt: null,
  mustCheckFiles: false,
};

export const readSyncState = async (db) => ({
  ...NEVER_SYNCED,
  ...(await readLocalValue(db, 'sync')),
});

export const saveSyncState = (tx, state) => writeLocalValue(tx, 'sync', state);

/** This device's clock, corrected by the server's. */
export async function serverNow(tx) {
  const {clockOffsetMs, serverTime} = await readSyncState(tx);
  const corrected = tx.now() + clockOffsetMs;
  const lastHeard = Date.parse(serverTime);
  // A time before the last answer shows that the clock has been set since, and needs no correction.
  const wasSetBack = corrected < lastHeard - CLOCK_DRIFT_MS;
  return wasSetBack ? Math.max(tx.now(), lastHeard) : corrected;
}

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
