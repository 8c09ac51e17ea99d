import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {suggestQuery} from '../../data/database/search/findSermons.js';
import {useDrafts} from '../../data/drafts/useDrafts.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {useOpenSermon} from '../common/useOpenSermon.js';
import {useSermonSearch} from '../../data/store/useSermonSearch.js';
import {useHasPulled} from '../../data/store/useSyncStatus.js';
import {useFilters} from './useFilters.js';
import {useLibraryNotices} from './useLibraryNotices.js';
import {useSelection} from './useSelection.js';

export {useSyncStatus} from '../../data/store/useSyncStatus.js';

const ARCHIVED = {status: 'archived'};

function useSort() {
  const [value, setValue] = useState('best');
  const [isOpen, setOpen] = useState(false);
  return {
    value,
    isOpen,
    open: () => setOpen(true),
    close: () => setOpen(false),
    choose(sort) {
      setValue(sort);
      setOpen(false);
    },
  };
}

export function useLibraryTab() {
  const navigation = useNavigation();
  const {syncByHand} = useLibrary();
  const [query, setQuery] = useState('');
  const [isPulling, setPulling] = useState(false);
  const drafts = useDrafts();
  const filters = useFilters();
  const sort = useSort();
  const asked = {query, filters: filters.values, sort: sort.value};
  const search = useSermonSearch(asked);
  const hasNoHits = search.count === 0;
  const {data: suggestion} = useLibraryQuery({
    key: ['suggestedQuery', asked],
    read: (db) => suggestQuery(db, asked),
    enabled: hasNoHits,
  });
  // A new sermon is otherwise seen arriving at the top.
  const saysSaved = search.isSearch || sort.value !== 'best';
  const isEmpty = search.data?.length === 0 && !search.isSearch;
  const archived = useSermonSearch({filters: ARCHIVED, enabled: isEmpty});

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, filters.values, sort.value]);

  const pullToSync = useCallback(async () => {
    setPulling(true);
    await syncByHand();
    setPulling(false);
  }, [syncByHand]);

  return {
    query,
    setQuery,
    filters,
    sort,
    search,
    selection: useSelection(asked),
    suggestion: hasNoHits && suggestion,
    listRef,
    drafts: search.isSearch ? [] : drafts,
    isEmpty,
    hasArchived: archived.data?.length > 0,
    hasPulled: useHasPulled(),
    notices: useLibraryNotices(),
    isPulling,
    pullToSync,
    openSermon: useOpenSermon(),
    showArchived: () => filters.change(ARCHIVED),
    openDraft: ({id, copy_id}) =>
      navigation.navigate('SermonEditor', {sermonId: id, copyId: copy_id}),
    writeSermon: useCallback(
      () => navigation.navigate('SermonEditor', {saysSaved}),
      [navigation, saysSaved],
    ),
    tidyUp: useCallback(() => navigation.push('Tidy'), [navigation]),
    importSermons: useCallback(
      () => navigation.navigate('Import'),
      [navigation],
    ),
  };
}
