import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {groupByMonth} from '../../logic/engagements/groupByMonth.js';
import {ENGAGEMENT_TABLES, listEngagements} from '../database/engagements.js';
import {readLocale} from '../device/locale.js';
import {useLibraryPages} from './libraryQueries.js';

/** The props of an EngagementList: every engagement, or those at one `place`. */
export function useEngagementList(place) {
  const navigation = useNavigation();
  const query = useLibraryPages({
    key: ['engagements', place],
    tables: ENGAGEMENT_TABLES,
    read: (db, after) => listEngagements(db, {place, after}),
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
