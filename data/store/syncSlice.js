import {createSlice} from '@reduxjs/toolkit';

// Counts and times only, never text. SQLite holds the truth, and refills this at launch.
const initialState = {
  phase: 'idle',
  done: 0,
  total: 0,
  problem: null,
  isOnline: true,
  count: 0,
  rejected: 0,
  heldBack: 0,
  waitingUploads: 0,
  lastSyncedAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (state, {payload}) => ({...state, ...payload}),
    syncForgotten: () => initialState,
  },
});

export const {syncChanged, syncForgotten} = syncSlice.actions;
