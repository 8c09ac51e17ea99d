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
  // The latest corrected time that a fast clock has given since then.
  lastEditMs: 0,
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

/** The time for an edit: this device's clock, corrected by the server's. */
export async function serverNow(tx) {
  const state = await readSyncState(tx);
  const lastHeard = Date.parse(state.serverTime);
  const corrected = tx.now() + state.clockOffsetMs;
  // Time does not run backwards, so the clock has been set, and needs no correction.
  const wasSetBack =
    corrected < Math.max(lastHeard, state.lastEditMs) - CLOCK_DRIFT_MS;
  if (state.clockOffsetMs < -CLOCK_DRIFT_MS) {
    await saveSyncState(tx, {
      ...state,
      ...(wasSetBack
        ? {clockOffsetMs: 0, lastEditMs: 0}
        : {lastEditMs: corrected}),
    });
  }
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
