import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {sumOwed} from '../../data/database/engagements.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {useHasPulled} from '../../data/store/useSyncStatus.js';
import {useEngagementList} from '../common/useEngagementList.js';

export function useEngagements() {
  const navigation = useNavigation();
  const {syncByHand} = useLibrary();
  const syncing = useMutation({mutationFn: syncByHand});
  const hasPulled = useHasPulled();
  const [isOwed, setIsOwed] = useState(false);
  // Null until a search is typed. After that the bar stays, whatever is found.
  const [query, setQuery] = useState(null);
  const list = useEngagementList({isOwed, query: query?.trim()});
  const {data: totals = []} = useLibraryQuery({
    key: ['owed'],
    read: sumOwed,
  });
  // Once the last one is paid, the whole list comes back.
  if (isOwed && !totals.length) {
    setIsOwed(false);
  }
  return {
    list,
    query,
    setQuery,
    openChurches: () => navigation.push('Churches'),
    hasPulled,
    owed: {totals, isListed: isOwed, setIsListed: setIsOwed},
    isRefreshing: syncing.isPending,
    refresh: syncing.mutate,
    add: () => navigation.navigate('EngagementForm', {}),
    importLog: () => navigation.navigate('Import'),
    openChurch: useCallback(
      ({church, location}) =>
        navigation.push('ChurchHistory', {church, location}),
      [navigation],
    ),
  };
}
