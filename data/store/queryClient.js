import {QueryClient} from '@tanstack/react-query';

const LEAST_REST_MS = 100;
const MOST_REST_MS = 2000;
const ofLibrary = ({meta}) => Boolean(meta?.readsLibrary);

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

/** Call after each navigation: a screen that has come into sight reads what it missed. */
export const rereadStaleQueries = (queryClient) =>
  queryClient.refetchQueries(
    {predicate: ({state}) => state.isInvalidated || state.status === 'error'},
    {cancelRefetch: false},
  );

export const isScreenReading = (queryClient) =>
  queryClient.isFetching({predicate: ofLibrary}) > 0;

const rest = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * The one rule that keeps screens fresh: after any change to the library, every query
 * on it is stale, and those in sight read again.
 */
export function rereadAfterChanges(db, queryClient) {
  let hasChanged = false;
  let isRereading = false;

  async function reread() {
    isRereading = true;
    // A form closes on saving, and its own queries must not hold up the screen behind it.
    await rest(0);
    while (hasChanged) {
      hasChanged = false;
      const start = Date.now();
      // A read under way may have begun before the change.
      await Promise.allSettled(
        queryClient
          .getQueryCache()
          .findAll({predicate: ofLibrary, fetchStatus: 'fetching'})
          .map((query) => query.promise),
      );
      await queryClient.invalidateQueries({predicate: ofLibrary});
      if (hasChanged) {
        // A burst of commits, such as a first sync, keeps half of the database's time.
        await rest(Math.min(Date.now() - start + LEAST_REST_MS, MOST_REST_MS));
      }
    }
    isRereading = false;
  }

  return db.onChange(() => {
    hasChanged = true;
    if (!isRereading) {
      reread();
    }
  });
}
