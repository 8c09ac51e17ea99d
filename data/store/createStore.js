import AsyncStorage from '@react-native-async-storage/async-storage';
import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {sessionSlice} from './sessionSlice.js';
import {syncSlice} from './syncSlice.js';

// The first release noted a sign-out that a crash had cut short in `accountToErase`.
async function upgradeSession(stored) {
  const {accountToErase: id, ...session} = stored ?? {};
  return id
    ? {...session, libraries: [{id, account: {id}, state: 'erasing'}]}
    : stored;
}

const savedSession = {
  key: sessionSlice.name,
  storage: AsyncStorage,
  // With a timeout, slow storage would look like a device that nobody has signed in on.
  timeout: 0,
  whitelist: ['account', 'lastEmail', 'serverUrl', 'deviceId', 'libraries'],
  migrate: upgradeSession,
};

export function createStore() {
  const store = configureStore({
    reducer: {
      session: persistReducer(savedSession, sessionSlice.reducer),
      sync: syncSlice.reducer,
    },
    middleware: () => [],
  });
  let persistor;
  const restored = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return {store, restored, flush: () => persistor.flush()};
}
