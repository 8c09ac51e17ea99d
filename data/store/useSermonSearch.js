import {keepPreviousData} from '@tanstack/react-query';
import {findSermons} from '../database/search/findSermons.js';
import {useLibraryPages} from './libraryQueries.js';

/**
 * The sermons for a query and filters, a page at a time: `{data, error, refetch,
 * loadMore, isSearch, isIndexing, problem}`. The last answer stays until the next is in.
 */
export function useSermonSearch({query = '', filters = {}, enabled} = {}) {
  const {pages, ...results} = useLibraryPages({
    key: ['sermonSearch', query, filters],
    read: (db, after) => findSermons(db, {query, filters, after}),
    enabled,
    placeholderData: keepPreviousData,
  });
  const {isSearch, isIndexing, problem} = pages?.[0] ?? {};
  return {...results, isSearch, isIndexing, problem};
}
