import {formatMoment} from './engagements/localTime.js';
import {formatCount, t} from './wording/index.js';

const MOST_FILES_NAMED = 5;

const counted = (key, count) =>
  count > 0 && t(key, {count, number: formatCount(count)});

const reasonOf = ({isOnline, problem}) =>
  isOnline ? problem?.message : t('settings.sync.offline');

/**
 * Puts the sync state into words: `{state, title, detail, progress, lastSynced,
 * rejected, isStalled}`, where `state` is 'syncing', 'synced' or 'unsynced'.
 */
export function describeSync(sync, uses24HourClock) {
  const {
    phase,
    done,
    total,
    count,
    rejected,
    heldBack,
    waitingUploads,
    lastSyncedAt,
  } = sync;
  const lastSynced = lastSyncedAt
    ? t('settings.sync.last', {
        time: formatMoment(lastSyncedAt, uses24HourClock),
      })
    : t('settings.sync.never');
  const status = (state, detail, progress = null) => ({
    state,
    title: t(`settings.sync.${state}`),
    detail,
    progress,
    lastSynced,
    rejected,
    isStalled: sync.problem?.code === 'timed_out',
  });

  // After a failure, another try is no news until the server answers it.
  if (phase === 'syncing' && !sync.problem) {
    return total > 0
      ? status(
          'syncing',
          t('settings.sync.progress', {
            done: formatCount(done),
            total: formatCount(total),
          }),
          Math.min(1, done / total),
        )
      : status('syncing', '');
  }
  const shortfalls = [
    counted('settings.sync.changesWaiting', count - rejected - heldBack),
    counted('settings.sync.changesHeldBack', heldBack),
    counted('settings.sync.changesRefused', rejected),
    counted('settings.sync.filesWaiting', waitingUploads),
    reasonOf(sync),
  ].filter(Boolean);
  return shortfalls.length || !lastSyncedAt
    ? status('unsynced', shortfalls.join(' '))
    : status('synced', '');
}

/** A line for each of the first files that could not be uploaded, with its sermon and the cause. */
export const describeFailedUploads = (files) =>
  [
    ...files.slice(0, MOST_FILES_NAMED).map(({file_name, title, problem}) => {
      const kind = title ? 'ofSermon' : file_name ? 'ofDraft' : 'photo';
      return t(`settings.sync.failedUpload.${kind}`, {
        name: file_name,
        title,
        cause: problem,
      });
    }),
    counted('settings.sync.moreFailed', files.length - MOST_FILES_NAMED),
  ]
    .filter(Boolean)
    .join('\n');
