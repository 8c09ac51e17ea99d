import {createAccounts} from './account/createAccounts.js';
import {createStore} from './store/createStore.js';
import {createQueryClient} from './store/queryClient.js';

/** All that outlives a screen. One process has one, shared with background sync. */
export function createRuntime() {
  const {store, restored, flush} = createStore();
  const queryClient = createQueryClient();
  const accounts = createAccounts({store, restored, flush, queryClient});
  return {
    store,
    queryClient,
    accounts,
    async syncWithoutScreen() {
      await accounts.resume();
      await accounts.library()?.syncInBackground();
    },
  };
}
