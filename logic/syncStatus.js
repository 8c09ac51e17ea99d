import {formatMoment} from './engagements/localTime.js';
import {formatCount, t} from './wording/index.js';

const counted = (key, count) =>
  count > 0 && t(key, {count, number: formatCount(count)});

function reasonOf({isOnline, problem}) {
  return isOnline ? problem?.message : t('settings.sync.offline');
}

/**
 * Puts the sync state into words: `{state, title, detail, progress, lastSynced,
 * rejected}`, where `state` is 'syncing', 'synced' or 'unsynced'.
 */
export function describeSync(sync, uses24HourClock) {
  const {phase, done, total, count, rejected, waitingUploads, lastSyncedAt} =
    sync;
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
  });

  if (phase === 'syncing') {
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
    counted('settings.sync.changesWaiting', count - rejected),
    counted('settings.sync.changesRefused', rejected),
    counted('settings.sync.filesWaiting', waitingUploads),
    reasonOf(sync),
  ].filter(Boolean);
  return shortfalls.length || !lastSyncedAt
    ? status('unsynced', shortfalls.join(' '))
    : status('synced', '');
}
