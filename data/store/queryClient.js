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

/**
 * Makes `refresh(tables)`, which rereads the queries over those tables. Rereads
 * never overlap, so that a burst of commits cannot starve a screen.
 */
export function createRefresher(queryClient) {
  let changed = new Set();
  let isRefreshing = false;

  async function drain() {
    isRefreshing = true;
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
        await new Promise((resolve) =>
          setTimeout(resolve, REST_BETWEEN_REFRESHES_MS),
        );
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
