import {startTransition, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {estimateSermonCount} from '../database/librarySize.js';
import {useLibraryQuery} from './libraryQueries.js';

const REST_BETWEEN_TABS_MS = 200;
// In a larger library, counting for a hidden tab would hold up the user's first tap.
const MOST_SERMONS = 5000;

/** How many of the `total` tabs to mount before they are opened. It grows while the app is idle. */
export function usePreloadedTabs(total) {
  const [count, setCount] = useState(1);
  const hasSynced = useSelector(({sync}) => sync.lastSyncedAt !== null);
  // Safari cannot tell when it is idle.
  const isWanted =
    count < total && hasSynced && 'requestIdleCallback' in global;
  const {data: suitsLibrary} = useLibraryQuery({
    key: ['suitsPreloading'],
    tables: ['sermons'],
    enabled: isWanted,
    async read(db) {
      const sermons = await estimateSermonCount(db);
      return sermons > 0 && sermons <= MOST_SERMONS;
    },
  });

  useEffect(() => {
    if (!isWanted || !suitsLibrary) {
      return undefined;
    }
    let idleCall;
    const timer = setTimeout(() => {
      idleCall = requestIdleCallback(() =>
        startTransition(() => setCount(count + 1)),
      );
    }, REST_BETWEEN_TABS_MS);
    return () => {
      clearTimeout(timer);
      if (idleCall) {
        cancelIdleCallback(idleCall);
      }
    };
  }, [count, isWanted, suitsLibrary]);

  return count;
}
