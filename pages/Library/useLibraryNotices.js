import {useNavigation} from '@react-navigation/native';
import {
  listUnreviewedSermons,
  markAllReviewed,
} from '../../data/database/unreviewedWork.js';
import {useIsAccountLost} from '../../data/store/LibraryContext.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {useRestoreSermon} from '../common/useRestoreSermon.js';

export function useLibraryNotices() {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {data: sermons = []} = useLibraryQuery({
    key: ['unreviewedSermons'],
    read: listUnreviewedSermons,
  });
  const dismissing = useLibraryMutation(markAllReviewed, {
    onError: ({message}) => showSnackbar(message),
  });
  const isLost = useIsAccountLost();
  return {
    isAny: isLost || sermons.length > 0,
    isLost,
    open: (page) => navigation.push(page),
    toReview: sermons.filter(({is_deleted}) => !is_deleted),
    review: ({id}) => navigation.push('SermonVersions', {sermonId: id}),
    hidden: sermons.filter(({is_deleted}) => is_deleted),
    restore: useRestoreSermon(),
    leaveDeleted: ({id}) => dismissing.mutate(id),
  };
}
