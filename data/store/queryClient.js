import {QueryClient} from '@tanstack/react-query';

const REST_BETWEEN_REFRESHES_MS = 100;

// Queries read the local database, so they run offline and stay fresh until a write.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

/** Call after each navigation: a screen that has come into sight rereads what it missed. */
export const catchUpShownQueries = (queryClient) =>
  queryClient.refetchQueries(
    {predicate: ({state}) => state.isInvalidated || state.status === 'error'},
    {cancelRefetch: false},
  );

export const isScreenReading = (queryClient) =>
  queryClient.isFetching({predicate: ({meta}) => Boolean(meta?.tables)}) > 0;

const rest = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Makes `refresh(tables)`, which rereads the queries over those tables. Rereads
 * never overlap, so that a burst of commits cannot starve a screen.
 */
export function createRefresher(queryClient) {
  let changed = new Set();
  let isRefreshing = false;

  async function drain() {
    isRefreshing = true;
    // A form closes on saving, and its own queries must not hold up the screen behind it.
    await rest(0);
    while (changed.size) {
      const tables = changed;
      changed = new Set();
      const predicate = ({meta}) =>
        meta?.tables?.some((table) => tables.has(table));
      // A read under way may have begun before the commit.
      await Promise.allSettled(
        queryClient
          .getQueryCache()
          .findAll({predicate, fetchStatus: 'fetching'})
          .map((query) => query.promise),
      );
      await queryClient.invalidateQueries({predicate});
      if (changed.size) {
        await rest(REST_BETWEEN_REFRESHES_MS);
      }
    }
    isRefreshing = false;
  }

  return function refresh(tables) {
    tables.forEach((table) => changed.add(table));
    if (!isRefreshing) {
      drain();
    }
  };
}
