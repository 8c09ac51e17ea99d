import {createApi} from '../api/createApi.js';
import {createUploader} from '../attachments/createUploader.js';
import {countWaitingUploads} from '../database/attachments.js';
import {openLibrary} from '../database/openLibrary.js';
import {watchPassingDates} from '../database/preached.js';
import {keepIndexFresh} from '../database/search/keepIndexFresh.js';
import {storageError} from '../database/storageError.js';
import {summariseOutbox} from '../database/sync/outbox.js';
import {createLabelUpgrade} from '../database/upgradeLabels.js';
import {reportError} from '../device/crashReports.js';
import {readDeviceName} from '../device/deviceName.js';
import {openConnection} from '../device/sqlite.js';
import {transport} from '../device/transport.js';
import {isScreenReading, rereadAfterChanges} from '../store/queryClient.js';
import {syncChanged} from '../store/syncSlice.js';
import {createSync} from '../sync/createSync.js';
import {scheduleSync} from './scheduleSync.js';
import {refreshToken} from './tokens.js';

export const connectTo = (accountId) =>
  openConnection(`library-${accountId}.sqlite`).catch((error) => {
    throw storageError(error);
  });

/** Opens the signed-in account's library, and starts all that keeps it synced, indexed and shown. */
export async function startLibrary({
  store,
  queryClient,
  accessToken,
  onRefused,
}) {
  const {account, serverUrl, deviceId} = store.getState().session;
  const db = await openLibrary({
    connection: await connectTo(account.id),
    ownerId: account.id,
  });
  const device = {id: deviceId, name: await readDeviceName()};
  const api = createApi({
    serverUrl,
    accessToken,
    refreshToken,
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
  await recount();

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
  db.onChange(({hasEdits}) => {
    if (hasEdits && !isClosed) {
      schedule.soon();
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

  return {db, api, sync, uploader, account, device, syncInBackground, close};
}
