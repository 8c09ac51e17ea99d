import {useQueries} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useLibrary} from '../store/LibraryContext.js';
import {useRestWhileHidden} from '../store/libraryQueries.js';
import {ensureCopy} from './transfers.js';

// A row can arrive while the other device is still sending its file.
const askAgainAfter = (failures) => Math.min(30_000, 500 * 2 ** failures);

/** As a query, so that two screens that want one file share one download. */
export const copyQuery = (library, file) => ({
  queryKey: ['keptFile', library.db.libraryId, file.storage_key],
  queryFn: () => ensureCopy(library, file),
});

/** The address of each file's copy, or undefined until it has been fetched. */
export function useKeptFiles(files) {
  const library = useLibrary();
  const enabled = useRestWhileHidden();
  const isOnline = useSelector((state) => state.sync.isOnline);
  return useQueries({
    queries: files.map((file) => ({
      ...copyQuery(library, file),
      enabled,
      refetchInterval: ({state}) =>
        isOnline && !state.data && askAgainAfter(state.errorUpdateCount),
    })),
  }).map(({data}) => data);
}
