import {createContext, useContext} from 'react';

export const RuntimeContext = createContext(null);
export const LibraryContext = createContext(null);

/** Signing in and out: `{enter, requestReset, signOut, deleteAccount, resume}`. */
export const useAccounts = () => useContext(RuntimeContext).accounts;

/** The open library: `{db, api, sync, uploader, account, device}`. */
export const useLibrary = () => useContext(LibraryContext);
