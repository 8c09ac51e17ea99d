import {useNavigation} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {groupByMonth} from '../../logic/engagements/groupByMonth.js';
import {ENGAGEMENT_TABLES, listEngagements} from '../database/engagements.js';
import {readLocale} from '../device/locale.js';
import {useLibraryPages} from './libraryQueries.js';

/** The props of an EngagementList: every engagement, or those that listEngagements' `filter` keeps. */
export function useEngagementList(filter) {
  const navigation = useNavigation();
  const query = useLibraryPages({
    key: ['engagements', filter],
    tables: ENGAGEMENT_TABLES,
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
