import {createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** 'opening', 'signedOut', 'open' or 'failed'. */
    phase: 'opening',
    /** Why the user is back on Welcome, or why the library did not open. */
    notice: null,
    account: null,
    lastEmail: '',
    serverUrl: null,
    deviceId: null,
    /** Set while a sign-out clears the device, so that a crash cannot leave it half done. */
    accountToErase: null,
  },
  reducers: {
    sessionChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {sessionChanged} = sessionSlice.actions;
