import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDrafts} from '../../data/drafts/useDrafts.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useOpenSermon} from '../shared/useOpenSermon.js';
import {useSermonSearch} from '../../data/store/useSermonSearch.js';
import {useSyncStatus} from '../../data/store/useSyncStatus.js';
import {useFilters} from './useFilters.js';

const ARCHIVED = {status: 'archived'};

export function useLibraryTab() {
  const navigation = useNavigation();
  const {sync} = useLibrary();
  const syncStatus = useSyncStatus();
  const [query, setQuery] = useState('');
  const [isPulling, setPulling] = useState(false);
  const drafts = useDrafts();
  const filters = useFilters();
  const search = useSermonSearch({query, filters: filters.values});
  const isEmpty = search.data?.length === 0 && !search.isSearch;
  const archived = useSermonSearch({filters: ARCHIVED, enabled: isEmpty});

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, filters.values]);

  const pullToSync = useCallback(async () => {
    setPulling(true);
    await sync.syncNow();
    setPulling(false);
  }, [sync]);

  return {
    query,
    setQuery,
    filters,
    search,
    listRef,
    drafts: search.isSearch ? [] : drafts,
    isEmpty,
    hasArchived: archived.data?.length > 0,
    syncStatus,
    isPulling,
    pullToSync,
    openSermon: useOpenSermon(),
    showArchived: () => filters.change(ARCHIVED),
    openDraft: (sermonId) => navigation.navigate('SermonEditor', {sermonId}),
    writeSermon: useCallback(
      () => navigation.navigate('SermonEditor', {}),
      [navigation],
    ),
    importSermons: useCallback(
      () => navigation.navigate('Import'),
      [navigation],
    ),
  };
}
