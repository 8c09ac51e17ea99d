import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useEngagementList} from '../../data/store/useEngagementList.js';

export default function useEngagements() {
  const navigation = useNavigation();
  const {sync} = useLibrary();
  const syncing = useMutation({mutationFn: () => sync.syncNow()});
  return {
    list: useEngagementList(),
    isRefreshing: syncing.isPending,
    refresh: syncing.mutate,
    add: () => navigation.navigate('EngagementForm', {}),
    openChurch: useCallback(
      ({church, location}) =>
        navigation.push('ChurchHistory', {church, location}),
      [navigation],
    ),
  };
}
