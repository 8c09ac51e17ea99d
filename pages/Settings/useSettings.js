import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {countWaitingUploads} from '../../data/database/attachments.js';
import {countDrafts} from '../../data/database/drafts.js';
import {summariseOutbox} from '../../data/database/sync/outbox.js';
import {useAccounts, useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryMutation} from '../../data/store/libraryQueries.js';
import {useSyncStatus} from '../../data/store/useSyncStatus.js';

async function countUnsentWork(db) {
  return {
    changes: (await summariseOutbox(db)).count,
    files: await countWaitingUploads(db),
    drafts: await countDrafts(db),
  };
}

export default function useSettings() {
  const navigation = useNavigation();
  const {signOut} = useAccounts();
  const {account, api, sync} = useLibrary();
  const syncing = useMutation({mutationFn: () => sync.syncNow()});
  // Counted when asked, so that the warning never rests on an old figure.
  const leaving = useLibraryMutation(countUnsentWork, {
    onSuccess: (unsent) => {
      if (!Object.values(unsent).some(Boolean)) {
        signOut();
      }
    },
  });

  return {
    account,
    serverUrl: api.serverUrl,
    status: useSyncStatus(),
    syncNow: syncing.mutate,
    isSyncingNow: syncing.isPending,
    open: (page) => navigation.push(page),
    askToSignOut: leaving.mutate,
    unsentWork: Object.entries(leaving.data ?? {}).filter(
      ([, count]) => count > 0,
    ),
    signOutError: leaving.error?.message,
    stay: leaving.reset,
    signOut,
  };
}
