// The libraries on this device, each `{id, account, serverUrl, state, isLost}`.
// `id` names its database and files, and stays when it moves to another account.
// `state` is 'kept', 'setAside' for a damaged one, or 'erasing' until it is gone.
// `isLost` says that its server no longer knows the account.
import {newId} from '../../logic/contract/ids.js';
import {storageError} from '../database/storageError.js';
import {clearStashedDrafts} from '../device/draftRescue.js';
import {clearExportFiles} from '../device/exportFiles.js';
import {removeAllKept} from '../device/keptFiles.js';
import {openConnection, removeDatabase} from '../device/sqlite.js';

const databaseName = ({id}) => `library-${id}.sqlite`;

export const connectTo = (library) =>
  openConnection(databaseName(library)).catch((error) => {
    throw storageError(error);
  });

const belongsTo = (account) => (library) => library.account.id === account?.id;

export const findKept = (libraries, account) =>
  libraries.filter(belongsTo(account)).find(({state}) => state === 'kept');

export const countSetAside = (libraries, account) =>
  libraries.filter(belongsTo(account)).filter(({state}) => state === 'setAside')
    .length;

/** Changes all of an account's libraries but those that are being erased. */
export const withChange = (libraries, account, change) =>
  libraries.map((library) =>
    belongsTo(account)(library) && library.state !== 'erasing'
      ? {...library, ...change}
      : library,
  );

/** Gives the account a library, unless it has one. */
export function withLibraryFor(libraries, account, serverUrl) {
  if (findKept(libraries, account)) {
    return libraries;
  }
  const isTaken = libraries.some(({id}) => id === account.id);
  const id = isTaken ? newId() : account.id;
  return [...libraries, {id, account, serverUrl, state: 'kept'}];
}

export async function eraseStored(library, libraries) {
  await removeDatabase(databaseName(library));
  await removeAllKept(library.id);
  await clearExportFiles();
  // Stashed drafts are the account's, which may still have a library here.
  if (!findKept(libraries, library.account)) {
    clearStashedDrafts(library.account.id);
  }
}
