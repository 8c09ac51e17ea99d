import {createContext, useContext} from 'react';
import {useSelector} from 'react-redux';
import {findKept} from '../account/storedLibraries.js';

export const RuntimeContext = createContext(null);
export const LibraryContext = createContext(null);

/** Signing in and out: see `createAccounts`. */
export const useAccounts = () => useContext(RuntimeContext).accounts;

/** Whether the server no longer knows the account that is signed in. */
export const useIsAccountLost = () =>
  useSelector(({session}) =>
    Boolean(findKept(session.libraries, session.account)?.isLost),
  );

/** The open library: `{db, api, sync, syncByHand, uploader, account, device}`. */
export const useLibrary = () => useContext(LibraryContext);
