import {AppState} from 'react-native';
import {scheduleBackgroundSync} from '../device/backgroundSync.js';
import {watchConnection} from '../device/network.js';

const AFTER_SAVE_MS = 500;
const WHILE_OPEN_MS = 30_000;

/**
 * Decides when to sync: at once, on foreground, on reconnect, in the background,
 * and now and then while open. Returns `{soon, stop}`; `soon` follows a save.
 */
export function scheduleSync({
  serverUrl,
  syncNow,
  syncInBackground,
  onConnection,
}) {
  let saveTimer;
  let isOnline = true;
  const openTimer = setInterval(() => {
    if (isOnline && AppState.currentState === 'active') {
      syncNow();
    }
  }, WHILE_OPEN_MS);
  // Leaving the app is the last chance to send a save that was made just before.
  const appState = AppState.addEventListener(
    'change',
    (state) => state !== 'inactive' && syncNow(),
  );
  const stopWatching = watchConnection(serverUrl, (isNowOnline) => {
    onConnection?.(isNowOnline);
    if (isNowOnline && !isOnline) {
      syncNow();
    }
    isOnline = isNowOnline;
  });
  const stopBackground = scheduleBackgroundSync(syncInBackground ?? syncNow);
  syncNow();

  return {
    soon() {
      clearTimeout(saveTimer);
      saveTimer = setTimeout(syncNow, AFTER_SAVE_MS);
    },
    stop() {
      clearTimeout(saveTimer);
      clearInterval(openTimer);
      appState.remove();
      stopWatching();
      stopBackground();
    },
  };
}
