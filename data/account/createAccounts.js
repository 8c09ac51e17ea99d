import {newId} from '../../logic/contract/ids.js';
import {t} from '../../logic/wording/index.js';
import {sendJson} from '../api/sendJson.js';
import {eraseLibrary} from '../database/eraseLibrary.js';
import {reportError} from '../device/crashReports.js';
import {eraseAccountFiles} from '../attachments/eraseAccountFiles.js';
import {clearStashedDrafts} from '../device/draftRescue.js';
import {sessionChanged} from '../store/sessionSlice.js';
import {syncForgotten} from '../store/syncSlice.js';
import {connectTo, startLibrary} from './startLibrary.js';
import {
  refreshToken,
  retireRefreshToken,
  revokeRetiredTokens,
} from './tokens.js';

/** Who is signed in on this device, and their open library. */
export function createAccounts({store, restored, flush, queryClient}) {
  let library = null;
  let lastStep = restored;
  const session = () => store.getState().session;

  // Opening, closing and erasing must never overlap.
  function inTurn(step) {
    const result = lastStep.then(step);
    lastStep = result.catch(() => {});
    return result;
  }

  function remember(change) {
    store.dispatch(sessionChanged(change));
    return flush();
  }

  async function closeLibrary() {
    const closing = library;
    library = null;
    await closing?.close();
    store.dispatch(syncForgotten());
  }

  async function finishErasing() {
    const {accountToErase, serverUrl} = session();
    if (accountToErase) {
      await retireRefreshToken(serverUrl);
      await eraseLibrary(await connectTo(accountToErase));
      await eraseAccountFiles(accountToErase);
      clearStashedDrafts(accountToErase);
      await remember({accountToErase: null});
    }
    revokeRetiredTokens().catch(() => {});
  }

  async function settle({accessToken} = {}) {
    try {
      await finishErasing();
      if (session().account) {
        library ??= await startLibrary({
          store,
          queryClient,
          accessToken,
          onRefused,
        });
      }
      await remember({phase: library ? 'open' : 'signedOut'});
    } catch (error) {
      reportError(error, 'opening the library');
      await remember({phase: 'failed', notice: error.message});
    }
  }

  const leave = ({erase, notice = null}) =>
    inTurn(async () => {
      const {account} = session();
      if (!account) {
        return;
      }
      await remember({
        phase: 'opening',
        notice,
        account: null,
        lastEmail: erase ? '' : account.email,
        accountToErase: erase ? account.id : null,
      });
      await closeLibrary();
      await settle();
    });

  const leaveDeletedAccount = () =>
    leave({erase: true, notice: t('welcome.accountDeleted')});

  // The library stays, so that unsent work goes out when the same account signs in again.
  function onRefused({code}) {
    return code === 'account_deleted'
      ? leaveDeletedAccount()
      : leave({erase: false, notice: t('welcome.signInAgain')});
  }

  return {
    library: () => library,
    /** Opens the library of whoever was signed in. It needs no network. */
    resume: () => inTurn(settle),
    /** `way` is 'signin' or 'signup'. */
    async enter({way, serverUrl, fields}) {
      const answer = await sendJson(`${serverUrl}/auth/${way}`, {
        method: 'POST',
        body: fields,
      });
      await inTurn(async () => {
        await refreshToken.save(answer.refresh_token);
        await remember({
          account: answer.user,
          serverUrl,
          deviceId: session().deviceId ?? newId(),
          notice: null,
        });
        await settle({accessToken: answer.access_token});
      });
    },
    requestReset: ({serverUrl, email}) =>
      sendJson(`${serverUrl}/auth/reset`, {method: 'POST', body: {email}}),
    signOut: () => leave({erase: true}),
    async deleteAccount() {
      await library.api.request('/account', {method: 'DELETE'});
      await leaveDeletedAccount();
    },
    /** Stops all work and keeps everything stored, as the end of the process would. */
    shutDown: () => inTurn(closeLibrary),
  };
}
