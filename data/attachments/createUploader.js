import {
  listPendingUploads,
  requeueFiles,
  setUploadState,
} from '../database/localFiles.js';
import {removeUnusedCopies} from './localCopies.js';
import {uploadFile} from './transfers.js';

const RETRY_DELAYS_MS = [1000, 4000, 16_000];

const isSignedOut = ({code, status}) => status === 401 || code === 'signed_out';

// Too large, the wrong type or no room left: asking again would get the same answer.
const isFinal = ({code, status}) =>
  code === 'copy_lost' || status === 413 || status === 415;

/**
 * Sends this device's files, one at a time, and deletes the copies that no row
 * names any more. It follows the database, so nothing else needs to wake it.
 */
export function createUploader({db, api, onError = () => {}}) {
  /** For each file between tries: `{failures, timer}`, with no timer once it is due. */
  const retries = new Map();
  let isOnline = true;
  let isRefused = false;
  let stopWatching = null;
  let lastRound = Promise.resolve();
  let isRoundWaiting = false;

  const canSend = () => stopWatching && isOnline && !isRefused;

  function forgetRetries() {
    retries.forEach(({timer}) => clearTimeout(timer));
    retries.clear();
  }

  function stateAfterFailure(key, error) {
    isRefused ||= isSignedOut(error);
    if (!canSend()) {
      return 'pending';
    }
    const failures = (retries.get(key)?.failures ?? 0) + 1;
    if (isFinal(error) || failures > RETRY_DELAYS_MS.length) {
      return 'failed';
    }
    const timer = setTimeout(
      () => {
        retries.set(key, {failures});
        wake();
      },
      RETRY_DELAYS_MS[failures - 1],
    );
    retries.set(key, {failures, timer});
    return 'pending';
  }

  async function send(file) {
    const key = file.storage_key;
    await setUploadState(db, key, 'uploading');
    const error = await uploadFile({db, api}, file).catch((failure) => failure);
    const state = error ? stateAfterFailure(key, error) : 'uploaded';
    if (state !== 'pending') {
      retries.delete(key);
    }
    await setUploadState(
      db,
      key,
      state,
      state === 'failed' ? error.message : null,
    );
  }

  async function runRound() {
    isRoundWaiting = false;
    if (stopWatching) {
      await removeUnusedCopies(db);
    }
    while (canSend()) {
      const files = await listPendingUploads(db);
      const file = files.find(
        ({storage_key}) => !retries.get(storage_key)?.timer,
      );
      if (!file || !canSend()) {
        return;
      }
      await send(file);
    }
  }

  function report(error) {
    if (stopWatching && error.code !== 'library_closed') {
      onError(error);
    }
  }

  // Rounds never overlap, and at most one waits behind the one that runs.
  function wake() {
    if (!isRoundWaiting) {
      isRoundWaiting = true;
      lastRound = lastRound.then(runRound).catch(report);
    }
    return lastRound;
  }

  return {
    /** Call at launch, and whenever else failed uploads get another chance. */
    start() {
      stopWatching ??= db.onChange(wake);
      isRefused = false;
      forgetRetries();
      return requeueFiles(db, ['failed']).then(wake, report);
    },
    /** The server accepts this device again. */
    resume() {
      isRefused = false;
      return wake();
    },
    /** Resolves when nothing more can be sent for now. */
    idle: wake,
    /** Offline, uploads wait and use up no retry. */
    setOnline(nowOnline) {
      if (nowOnline !== isOnline) {
        isOnline = nowOnline;
        forgetRetries();
      }
      return wake();
    },
    /** After a server restore: offers every copy again, and sends those that it lacks. */
    requeueAll: () => requeueFiles(db, ['uploaded', 'failed']),
    stop() {
      stopWatching?.();
      stopWatching = null;
      forgetRetries();
    },
  };
}
