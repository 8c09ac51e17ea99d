import {keepPreviousData} from '@tanstack/react-query';
import {findSermons, SEARCHED_TABLES} from '../database/search/findSermons.js';
import {useLibraryPages} from './libraryQueries.js';

const RECHECK_WHILE_INDEXING_MS = 1000;

/**
 * The sermons for a query and filters, a page at a time: `{data, error, refetch,
 * loadMore, isSearch, isIndexing, problem}`. The last answer stays until the next is in.
 */
export function useSermonSearch({query = '', filters = {}, enabled} = {}) {
  const {pages, ...results} = useLibraryPages({
    key: ['sermonSearch', query, filters],
    tables: SEARCHED_TABLES,
    read: (db, after) => findSermons(db, {query, filters, after}),
    enabled,
    placeholderData: keepPreviousData,
    refetchInterval: ({state}) =>
      state.data?.pages[0].isIndexing ? RECHECK_WHILE_INDEXING_MS : false,
  });
  const {isSearch, isIndexing, problem} = pages?.[0] ?? {};
  return {...results, isSearch, isIndexing, problem};
}
