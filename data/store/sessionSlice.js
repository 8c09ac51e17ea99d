import {createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** 'opening', 'signedOut', 'open' or 'failed'. */
    phase: 'opening',
    /** Why the user is back on Welcome. */
    notice: null,
    /** Why the library did not open: `{code, message}`. */
    failure: null,
    account: null,
    lastEmail: '',
    serverUrl: null,
    deviceId: null,
    /** See data/account/storedLibraries.js. */
    libraries: [],
  },
  reducers: {
    sessionChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {sessionChanged} = sessionSlice.actions;
