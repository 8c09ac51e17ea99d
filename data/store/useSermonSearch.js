import {keepPreviousData, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {findSermons, SEARCHED_TABLES} from '../database/search/findSermons.js';
import {useLibraryPages} from './libraryQueries.js';

const KEY = 'sermonSearch';
const RECHECK_WHILE_INDEXING_MS = 1000;

// Not `refetchInterval`, which would not start again when a hidden screen is shown.
function useRecheck(isIndexing) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isIndexing) {
      return undefined;
    }
    const unfinished = {
      queryKey: [KEY],
      predicate: ({state}) => Boolean(state.data?.pages[0].isIndexing),
    };
    const timer = setInterval(
      () => queryClient.invalidateQueries(unfinished, {cancelRefetch: false}),
      RECHECK_WHILE_INDEXING_MS,
    );
    return () => clearInterval(timer);
  }, [isIndexing, queryClient]);
}

/**
 * The sermons for a query and filters, a page at a time: `{data, error, refetch,
 * loadMore, isSearch, isIndexing, problem}`. The last answer stays until the next is in.
 */
export function useSermonSearch({query = '', filters = {}, enabled} = {}) {
  const {pages, ...results} = useLibraryPages({
    key: [KEY, query, filters],
    tables: SEARCHED_TABLES,
    read: (db, after) => findSermons(db, {query, filters, after}),
    enabled,
    placeholderData: keepPreviousData,
  });
  const {isSearch, isIndexing, problem} = pages?.[0] ?? {};
  useRecheck(isIndexing);
  return {...results, isSearch, isIndexing, problem};
}
