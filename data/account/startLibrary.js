import {createApi} from '../api/createApi.js';
import {createUploader} from '../attachments/createUploader.js';
import {countWaitingUploads} from '../database/attachments.js';
import {changeOwner} from '../database/changeOwner.js';
import {openLibrary} from '../database/openLibrary.js';
import {watchPassingDates} from '../database/preached.js';
import {keepIndexFresh} from '../database/search/keepIndexFresh.js';
import {summariseOutbox} from '../database/sync/outbox.js';
import {finishPulledMerges} from '../database/tidy/merges.js';
import {createLabelUpgrade} from '../database/upgradeLabels.js';
import {reportError} from '../device/crashReports.js';
import {readDeviceName} from '../device/deviceName.js';
import {transport} from '../device/transport.js';
import {isScreenReading, rereadAfterChanges} from '../store/queryClient.js';
import {syncChanged} from '../store/syncSlice.js';
import {createSync} from '../sync/createSync.js';
import {scheduleSync} from './scheduleSync.js';
import {connectTo} from './storedLibraries.js';
import {refreshToken} from './tokens.js';

/** Opens the signed-in account's library, and starts all that keeps it synced, indexed and shown. */
export async function startLibrary({
  store,
  queryClient,
  stored,
  accessToken,
  onRenewed,
  onRefused,
}) {
  const {account, serverUrl, deviceId} = store.getState().session;
  const db = await openLibrary({
    connection: await connectTo(stored),
    ownerId: account.id,
    libraryId: stored.id,
  });
  const device = {id: deviceId, name: await readDeviceName()};
  const api = createApi({
    serverUrl,
    accessToken,
    refreshToken: {
      ...refreshToken,
      // Without a token, the id alone still learns what has become of the account.
      read: async () => (await refreshToken.read()) ?? account.id,
    },
    onRenewed(user) {
      onRenewed(user);
      uploader.resume();
    },
    onRefused,
    transport,
  });
  let isClosed = false;
  const tellStatus = (change) =>
    !isClosed && store.dispatch(syncChanged(change));

  async function recount() {
    const [outbox, waitingUploads] = await Promise.all([
      summariseOutbox(db),
      countWaitingUploads(db),
    ]);
    tellStatus({...outbox, waitingUploads});
  }
  try {
    await changeOwner(db, stored.id);
    await recount();
  } catch (error) {
    await db.close();
    throw error;
  }

  const uploader = createUploader({
    db,
    api,
    onError: (error) => reportError(error, 'upload'),
  });
  const upgradeLabels = createLabelUpgrade(db);
  const sync = createSync({
    db,
    api,
    device,
    onStatus(status) {
      tellStatus(status);
      if (status.phase === 'idle') {
        upgradeLabels().catch(
          (error) => !isClosed && reportError(error, 'labels'),
        );
        finishPulledMerges(db).catch(
          (error) => !isClosed && reportError(error, 'merges'),
        );
      }
    },
    onError: (error) => reportError(error, 'sync'),
    onEpochChange: uploader.requeueAll,
  });
  // The system suspends the app when this ends, so it waits for uploads too.
  const syncInBackground = () => sync.syncNow().then(uploader.idle);
  const schedule = scheduleSync({
    serverUrl,
    syncNow: sync.syncNow,
    syncInBackground,
    onConnection(isOnline) {
      tellStatus({isOnline});
      uploader.setOnline(isOnline);
    },
  });
  rereadAfterChanges(db, queryClient);
  db.onChange(({hasEdits, hasTyping}) => {
    if (hasEdits && !isClosed) {
      schedule.soon();
    } else if (hasTyping) {
      schedule.afterTyping();
    }
    recount().catch((error) => !isClosed && reportError(error, 'sync status'));
  });
  const stopDates = watchPassingDates(db);
  const stopIndexing = keepIndexFresh(db, {
    isPaused: () =>
      store.getState().sync.phase === 'syncing' || isScreenReading(queryClient),
    onError: (error) => reportError(error, 'indexing'),
  });
  uploader.start();

  async function close() {
    isClosed = true;
    api.close();
    [schedule.stop, sync.stop, uploader.stop, stopDates, stopIndexing].forEach(
      (stop) => stop(),
    );
    await db.close();
    queryClient.clear();
  }

  /** When the user asks: failed uploads go again, and a request that hangs is given up. */
  function syncByHand() {
    uploader.start();
    sync.giveUpIfStalled();
    return sync.syncNow();
  }

  return {
    db,
    api,
    sync,
    uploader,
    device,
    openedAt: Date.now(),
    syncByHand,
    syncInBackground,
    close,
    get account() {
      return store.getState().session.account ?? account;
    },
  };
}
