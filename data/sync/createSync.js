import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {copyDrafts} from '../database/drafts.js';
import {noteFilesChecked} from '../database/sync/answers.js';
import {readSyncState} from '../database/sync/syncState.js';
import {createLink} from './link.js';
import {pullAll} from './pullAll.js';
import {pushAll} from './pushAll.js';

// A server whose epoch never settles must not keep the device busy for ever.
const MOST_ROUNDS = 5;
const IS_EXPECTED =
  /^(unreachable|timed_out|signed_out|library_closed|account_unknown|storage_full)$/;

// Engines that share a database take turns.
const lastSyncOf = new WeakMap();

const describe = (error) =>
  error instanceof AppError
    ? {code: error.code, message: error.message}
    : {code: 'sync_failed', message: t('sync.failed')};

/**
 * Sync for one library. `onStatus` gets `{phase, done, total, lastSyncedAt,
 * problem}`, and `onError` any failure but a lack of signal. `onEpochChange` is
 * called when the server may have lost files: after a restore, or when a purged
 * sermon comes back. It is called again at the next sync unless it resolves.
 */
export function createSync({
  db,
  api,
  device,
  onStatus,
  onError,
  onEpochChange,
}) {
  let status = {
    phase: 'idle',
    done: 0,
    total: 0,
    lastSyncedAt: null,
    problem: null,
  };
  let waiting = null;
  let controller = null;
  let isStopped = false;

  async function request(path, options) {
    controller = new AbortController();
    const answer = isStopped
      ? null
      : await api.request(path, {...options, controller});
    if (isStopped) {
      throw new AppError('signed_out', t('common.signedOut'));
    }
    return answer;
  }
  const link = createLink({request}, db.now);

  function publish(changes) {
    status = {...status, ...changes};
    if (!isStopped) {
      onStatus?.(status);
    }
  }
  const progress = {
    expect: (rows) => rows && publish({total: status.done + rows}),
    advance(rows) {
      const done = status.done + rows;
      publish({done, total: Math.max(done, status.total), problem: null});
    },
  };

  async function exchange() {
    const run = {db, link, device, progress};
    await copyDrafts(db, device);
    for (let round = 0; round < MOST_ROUNDS; round += 1) {
      const mustPushAgain = (await pushAll(run)) || (await pullAll(run));
      if (!mustPushAgain) {
        return;
      }
    }
    throw new AppError('bad_answer', t('sync.badAnswer'));
  }

  async function syncOnce() {
    try {
      const before = await readSyncState(db);
      publish({
        phase: 'syncing',
        done: 0,
        total: 0,
        lastSyncedAt: before.lastSyncedAt,
      });
      await exchange();
      link.noteSuccess();
      const {lastSyncedAt, mustCheckFiles} = await readSyncState(db);
      if (mustCheckFiles) {
        await onEpochChange?.();
        await noteFilesChecked(db);
      }
      publish({phase: 'idle', lastSyncedAt, problem: null});
    } catch (error) {
      publish({phase: 'idle', problem: describe(error)});
      if (!isStopped && !IS_EXPECTED.test(error.code)) {
        onError?.(error);
      }
    }
  }

  return {
    /** Resolves after a sync that began after this call. Calls made meanwhile share one. */
    syncNow() {
      if (!waiting) {
        waiting = Promise.resolve(lastSyncOf.get(db))
          .then(() => {
            waiting = null;
            return isStopped ? null : syncOnce();
          })
          .catch(() => {});
        lastSyncOf.set(db, waiting);
      }
      return waiting;
    },
    /** After a time-out the next request may wait for many minutes. This ends it. */
    giveUpIfStalled() {
      if (status.problem?.code === 'timed_out') {
        controller?.abort();
      }
    },
    /** Sends nothing more, and drops any answer that is on its way. */
    stop() {
      isStopped = true;
      controller?.abort();
    },
  };
}
