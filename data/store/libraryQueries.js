import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {useLibrary} from './LibraryContext.js';

/**
 * A query's `enabled`: once it has an answer, it rests while its screen is out
 * of sight. `useIsFocused` would redraw both screens at every navigation.
 */
export function useRestWhileHidden() {
  const navigation = useNavigation();
  return (query) => !query.isFetched() || navigation.isFocused();
}

function useQueryOptions({key, once, enabled = true, ...options}) {
  const isAwake = useRestWhileHidden();
  return {
    ...options,
    queryKey: key,
    meta: {readsLibrary: !once},
    enabled: enabled && isAwake,
  };
}

/** Runs `read(db)`, and again after any change to the library, unless it is read only `once`. */
export function useLibraryQuery({read, ...options}) {
  const {db} = useLibrary();
  return useQuery({...useQueryOptions(options), queryFn: () => read(db)});
}

/**
 * The same for a paged list: `read(db, after)` gives `{rows, next}`, where `after`
 * is null at first and `next` is null at the end.
 */
export function useLibraryPages({read, ...options}) {
  const {db} = useLibrary();
  const query = useInfiniteQuery({
    ...useQueryOptions(options),
    queryFn: ({pageParam}) => read(db, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  });
  const {hasNextPage, fetchNextPage} = query;
  const pages = query.data?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.rows), [pages]);
  return {
    data: rows,
    pages,
    error: query.error,
    refetch: query.refetch,
    loadMore: useCallback(
      () => hasNextPage && fetchNextPage({cancelRefetch: false}),
      [hasNextPage, fetchNextPage],
    ),
  };
}

/** A react-query mutation that runs `write(db, value)`. */
export function useLibraryMutation(write, options) {
  const {db} = useLibrary();
  return useMutation({...options, mutationFn: (value) => write(db, value)});
}
