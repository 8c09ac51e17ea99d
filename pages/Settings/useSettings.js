import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {countSetAside} from '../../data/account/storedLibraries.js';
import {
  countWaitingUploads,
  listFailedUploads,
} from '../../data/database/attachments.js';
import {countUnsentDrafts} from '../../data/database/drafts.js';
import {summariseOutbox} from '../../data/database/sync/outbox.js';
import {
  useAccounts,
  useIsAccountLost,
  useLibrary,
} from '../../data/store/LibraryContext.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {useSyncStatus} from '../../data/store/useSyncStatus.js';

async function countUnsentWork(db) {
  try {
    const drafts = await countUnsentDrafts(db);
    return {
      changes: (await summariseOutbox(db)).count - drafts,
      files: await countWaitingUploads(db),
      drafts,
    };
  } catch {
    return {unreadable: 1};
  }
}

export function useSettings() {
  const navigation = useNavigation();
  const {signOut} = useAccounts();
  const {account, api, syncByHand} = useLibrary();
  const {libraries} = useSelector(({session}) => session);
  const isLost = useIsAccountLost();
  const status = useSyncStatus();
  const syncing = useMutation({mutationFn: syncByHand});
  const failed = useLibraryQuery({
    key: ['failedUploads'],
    read: listFailedUploads,
  });
  // Counted when asked, so that the warning never rests on an old figure.
  const leaving = useLibraryMutation(countUnsentWork);

  return {
    account,
    serverUrl: api.serverUrl,
    isLost,
    status,
    failedUploads: failed.data ?? [],
    syncNow: syncing.mutate,
    isSyncingNow: syncing.isPending && !status.isStalled,
    open: (page) => navigation.push(page),
    askToSignOut: leaving.mutate,
    signingOut: {
      visible: leaving.isSuccess,
      unsent: {
        lost: Number(isLost),
        ...leaving.data,
        setAside: countSetAside(libraries, account),
      },
      onConfirm: signOut,
      onClose: leaving.reset,
    },
  };
}
