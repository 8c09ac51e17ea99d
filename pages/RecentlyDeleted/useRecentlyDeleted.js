import moment from 'moment';
import {listRecentlyDeleted} from '../../data/database/recentlyDeleted.js';
import {useLibraryPages} from '../../data/store/libraryQueries.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {useRestoreSermon} from '../common/useRestoreSermon.js';

export function useRecentlyDeleted() {
  const sermons = useLibraryPages({
    key: ['recentlyDeleted'],
    read: listRecentlyDeleted,
  });
  return {
    sermons,
    daysLeft: ({deleted_at}) =>
      Math.max(0, LIMITS.daysBeforePurge - moment().diff(deleted_at, 'days')),
    restore: useRestoreSermon(),
  };
}
