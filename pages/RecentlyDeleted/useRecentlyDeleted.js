import moment from 'moment';
import {
  listRecentlyDeleted,
  restoreSermon,
} from '../../data/database/recentlyDeleted.js';
import {
  useLibraryMutation,
  useLibraryPages,
} from '../../data/store/libraryQueries.js';
import {LIMITS} from '../../logic/contract/limits.js';

export default function useRecentlyDeleted() {
  const sermons = useLibraryPages({
    key: ['recentlyDeleted'],
    read: listRecentlyDeleted,
  });
  const restoring = useLibraryMutation(restoreSermon);
  return {
    sermons,
    daysLeft: ({deleted_at}) =>
      Math.max(0, LIMITS.daysBeforePurge - moment().diff(deleted_at, 'days')),
    restore: ({id}) => restoring.mutate(id),
    error: restoring.error?.message,
  };
}
