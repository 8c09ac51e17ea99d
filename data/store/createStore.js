import AsyncStorage from '@react-native-async-storage/async-storage';
import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {sessionSlice} from './sessionSlice.js';
import {syncSlice} from './syncSlice.js';

// With a timeout, slow storage would look like a device that nobody has signed in on.
const persisted = (slice, whitelist) =>
  persistReducer(
    {key: slice.name, storage: AsyncStorage, timeout: 0, whitelist},
    slice.reducer,
  );

export function createStore() {
  const store = configureStore({
    reducer: {
      session: persisted(sessionSlice, [
        'account',
        'lastEmail',
        'serverUrl',
        'deviceId',
        'accountToErase',
      ]),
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
