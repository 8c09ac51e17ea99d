import {keepPreviousData} from '@tanstack/react-query';
import {findSermons} from '../database/search/findSermons.js';
import {useLibraryPages} from './libraryQueries.js';

/**
 * The sermons for a query, filters and sort, a page at a time: `{data, error, refetch,
 * loadMore, count, isSearch, isIndexing, problem}`. The last answer stays until the next is in.
 */
export function useSermonSearch({
  query = '',
  filters = {},
  sort,
  enabled,
} = {}) {
  const {pages, ...results} = useLibraryPages({
    key: ['sermonSearch', query, filters, sort],
    read: (db, after) => findSermons(db, {query, filters, sort, after}),
    enabled,
    placeholderData: keepPreviousData,
  });
  const {count, isSearch, isIndexing, problem} = pages?.[0] ?? {};
  return {...results, count, isSearch, isIndexing, problem};
}
