import {newId} from '../../logic/contract/ids.js';
import {t} from '../../logic/wording/index.js';
import {sendJson} from '../api/sendJson.js';
import {reportError} from '../device/crashReports.js';
import {sessionChanged} from '../store/sessionSlice.js';
import {syncForgotten} from '../store/syncSlice.js';
import {scheduleSync} from './scheduleSync.js';
import {startLibrary} from './startLibrary.js';
import {
  eraseStored,
  findKept,
  withChange,
  withLibraryFor,
} from './storedLibraries.js';
import {
  askAfterAccount,
  readTokenAccountId,
  refreshToken,
  retireRefreshToken,
  revokeRetiredTokens,
} from './tokens.js';

/** `way` is 'signin' or 'signup'. */
const authenticate = ({way, serverUrl, fields}) =>
  sendJson(`${serverUrl}/auth/${way}`, {method: 'POST', body: fields});

/** Who is signed in on this device, and their open library. */
export function createAccounts({store, restored, flush, queryClient}) {
  let library = null;
  let signedOutChecks = null;
  let isShutDown = false;
  let lastStep = restored;
  const session = () => store.getState().session;
  const changed = (account, change) =>
    withChange(session().libraries, account, change);

  // Opening, closing and erasing must never overlap.
  function inTurn(step) {
    const result = lastStep.then(() => (isShutDown ? null : step()));
    lastStep = result.catch(() => {});
    return result;
  }

  function remember(change) {
    store.dispatch(sessionChanged(change));
    return flush();
  }

  async function stopWork() {
    const closing = library;
    library = null;
    signedOutChecks?.stop();
    signedOutChecks = null;
    await closing?.close().catch((error) => reportError(error, 'closing'));
    store.dispatch(syncForgotten());
  }

  // A library that cannot be erased is tried again later, and keeps nobody out.
  async function finishErasing() {
    for (const stored of session().libraries) {
      if (stored.state === 'erasing') {
        try {
          await eraseStored(stored, session().libraries);
          await remember({
            libraries: session().libraries.filter(({id}) => id !== stored.id),
          });
        } catch (error) {
          reportError(error, 'erasing');
          await remember({notice: t('welcome.notCleared')});
        }
      }
    }
  }

  /** A token that nobody is signed in with goes, but its library must not be forgotten. */
  async function retireLeftToken() {
    const {libraries, lastEmail: email, serverUrl} = session();
    const id = await readTokenAccountId();
    if (id && !libraries.some(({account}) => account.id === id)) {
      await remember({
        libraries: withLibraryFor(libraries, {id, email}, serverUrl),
      });
    }
    await retireRefreshToken(serverUrl);
  }

  async function openOwnLibrary(accessToken) {
    const {account, serverUrl} = session();
    await stopWork();
    const libraries = withLibraryFor(session().libraries, account, serverUrl);
    await remember({libraries});
    library = await startLibrary({
      store,
      queryClient,
      stored: findKept(libraries, account),
      accessToken,
      onRenewed: updateAccount,
      onRefused: (error) => takeRefusal(account, error),
    });
  }

  /** Brings what is stored, open and shown into line with the session. */
  async function settle(accessToken) {
    try {
      if (!session().account) {
        await retireLeftToken();
      }
      await finishErasing();
      revokeRetiredTokens().catch(() => {});
      if (!session().account) {
        signedOutChecks ??= scheduleLeftChecks();
      } else if (!library) {
        await openOwnLibrary(accessToken);
        checkLeftLibraries();
      }
      await remember({phase: library ? 'open' : 'signedOut', failure: null});
    } catch (error) {
      reportError(error, 'opening the library');
      const {code, message} = error;
      await remember({phase: 'failed', failure: {code, message}});
    }
  }

  const leave = (account, {erase, notice = null}) =>
    inTurn(async () => {
      const libraries = changed(account, erase && {state: 'erasing'});
      if (session().account && session().account.id !== account.id) {
        await remember({libraries});
      } else {
        await remember({
          libraries,
          phase: session().account ? 'opening' : session().phase,
          notice,
          account: null,
          lastEmail: erase ? '' : account.email,
        });
        await stopWork();
      }
      await settle();
    });

  const leaveDeleted = (account) =>
    leave(account, {erase: true, notice: t('welcome.accountDeleted')});

  // Only a deletion erases: unsent work waits for a sign-in, and a lost account's library stays open.
  async function takeRefusal(account, {code}) {
    if (code === 'account_deleted') {
      return leaveDeleted(account);
    }
    const isLost = code === 'account_unknown';
    const remembering = remember({libraries: changed(account, {isLost})});
    return !isLost && session().account?.id === account.id
      ? leave(account, {erase: false, notice: t('welcome.signInAgain')})
      : remembering;
  }

  const listLeft = () =>
    session().libraries.filter(
      ({account, state}) =>
        state === 'kept' && account.id !== session().account?.id,
    );

  /** Asks after the accounts that this device was signed out of, which may since have been deleted or lost. */
  async function checkLeftLibraries() {
    for (const stored of listLeft()) {
      const refusal = await askAfterAccount(stored);
      if (refusal && listLeft().some(({id}) => id === stored.id)) {
        await takeRefusal(stored.account, refusal);
      }
    }
  }

  const scheduleLeftChecks = () =>
    listLeft().length > 0
      ? scheduleSync({
          serverUrl: session().serverUrl,
          syncNow: checkLeftLibraries,
        })
      : null;

  function updateAccount(change) {
    const account = {...session().account, ...change};
    return session().account?.id === account.id
      ? remember({
          account,
          libraries: changed(account, {account, isLost: false}),
        })
      : null;
  }

  const signedInAs = (account, serverUrl, libraries) => ({
    account,
    serverUrl,
    libraries: withChange(libraries, account, {serverUrl, isLost: false}),
    deviceId: session().deviceId ?? newId(),
    notice: null,
  });

  return {
    library: () => library,
    /** Opens the library of whoever was signed in. It needs no network. */
    resume: () => inTurn(settle),
    async enter(request) {
      const {user, refresh_token, access_token} = await authenticate(request);
      await inTurn(async () => {
        await refreshToken.save(refresh_token);
        await remember(
          signedInAs(user, request.serverUrl, session().libraries),
        );
        await settle(access_token);
      });
    },
    /** As `enter`, but the open library, whose account is lost, moves to the account that is entered. */
    async enterWithLibrary(request) {
      const {account: lost, serverUrl} = session();
      const {user, refresh_token, access_token} = await authenticate(request);
      await inTurn(async () => {
        await remember({phase: 'opening'});
        await stopWork();
        try {
          // In this order, no crash leaves one account's token with another's library.
          await retireRefreshToken(serverUrl);
          const others = changed(
            user,
            user.id !== lost.id && {state: 'setAside'},
          );
          const moved = withChange(others, lost, {account: user});
          await remember(signedInAs(user, request.serverUrl, moved));
          await refreshToken.save(refresh_token);
        } finally {
          await settle(session().account.id === user.id ? access_token : null);
        }
      });
    },
    /** Opens a library that nobody can sign in to, because its account is lost. */
    openLost: ({account, serverUrl}) =>
      inTurn(async () => {
        await remember({account, serverUrl, notice: null});
        await settle();
      }),
    /** Sets a library that cannot be opened aside, and starts an empty one that sync fills. */
    downloadAfresh: () =>
      inTurn(async () => {
        await settle();
        const {account, libraries} = session();
        if (!library) {
          await remember({libraries: changed(account, {state: 'setAside'})});
          await settle();
        }
        // If that fails too, the fault is not in the file, which stays in use.
        if (!library) {
          const unused = findKept(session().libraries, account);
          await remember({
            libraries: [...libraries, {...unused, state: 'erasing'}],
          });
        }
      }),
    requestReset: ({serverUrl, email}) =>
      sendJson(`${serverUrl}/auth/reset`, {method: 'POST', body: {email}}),
    changeName: async (body) =>
      updateAccount(
        await library.api.request('/account', {method: 'PATCH', body}),
      ),
    changePassword: (body) =>
      library.api.request('/account/password', {method: 'POST', body}),
    signOut: () => session().account && leave(session().account, {erase: true}),
    async deleteAccount() {
      const {account} = session();
      await library.api.request('/account', {method: 'DELETE'});
      await leaveDeleted(account);
    },
    /** Stops all work and keeps everything stored, as the end of the process would. */
    shutDown: () =>
      inTurn(() => {
        isShutDown = true;
        return stopWork();
      }),
  };
}
