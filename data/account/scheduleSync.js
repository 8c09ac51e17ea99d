import {AppState} from 'react-native';
import {SYNC_PACE} from '../../logic/syncPace.js';
import {scheduleBackgroundSync} from '../device/backgroundSync.js';
import {watchConnection} from '../device/network.js';

/**
 * Decides when to sync: at once, on foreground, on reconnect, in the background,
 * and now and then while open. Returns `{soon, afterTyping, stop}`; `soon` follows a save.
 */
export function scheduleSync({
  serverUrl,
  syncNow: sync,
  syncInBackground,
  onConnection,
}) {
  let saveTimer;
  let typingTimer = null;
  let typingPaidUntil = 0;
  let isOnline = true;

  // Any sync takes the typing along.
  function syncNow() {
    if (typingTimer) {
      clearTimeout(typingTimer);
      typingTimer = null;
      typingPaidUntil =
        Math.max(typingPaidUntil, Date.now()) + SYNC_PACE.whileTypingMs;
    }
    return sync();
  }

  const openTimer = setInterval(() => {
    if (isOnline && AppState.currentState === 'active') {
      syncNow();
    }
  }, SYNC_PACE.whileOpenMs);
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
      saveTimer = setTimeout(syncNow, SYNC_PACE.afterSaveMs);
    },
    afterTyping() {
      const {afterTypingMs, whileTypingMs, quickSyncs} = SYNC_PACE;
      const owed =
        typingPaidUntil - Date.now() - (quickSyncs - 1) * whileTypingMs;
      const rest = Math.min(Math.max(owed, afterTypingMs), whileTypingMs);
      typingTimer ??= setTimeout(syncNow, rest);
    },
    stop() {
      clearTimeout(typingTimer);
      clearTimeout(saveTimer);
      clearInterval(openTimer);
      appState.remove();
      stopWatching();
      stopBackground();
    },
  };
}
