import {useNavigation} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {groupByMonth} from '../../logic/engagements/groupByMonth.js';
import {listEngagements} from '../../data/database/engagements.js';
import {readLocale} from '../../data/device/locale.js';
import {useLibraryPages} from '../../data/store/libraryQueries.js';

/** The props of an EngagementList: every engagement, or those that listEngagements' `filter` keeps. */
export function useEngagementList(filter) {
  const navigation = useNavigation();
  const query = useLibraryPages({
    key: ['engagements', filter],
    read: (db, after) => listEngagements(db, {...filter, after}),
    placeholderData: keepPreviousData,
  });
  return {
    query,
    months: useMemo(() => groupByMonth(query.data ?? []), [query.data]),
    uses24HourClock: useMemo(() => readLocale().uses24HourClock, []),
    onOpen: useCallback(
      ({id}) => navigation.navigate('EngagementForm', {engagementId: id}),
      [navigation],
    ),
  };
}
