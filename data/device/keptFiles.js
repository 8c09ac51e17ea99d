import {viewDocument} from '@react-native-documents/viewer';
import RNFS from 'react-native-fs';
import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {throwWriteFailure} from './fileErrors.js';
import {makeFolder, privatePath, removePath, toUri} from './folders.js';

// A kept file is named by `{libraryId, key}`, never by what the user called it.
const folderOf = (libraryId) =>
  privatePath(`attachments/account-${encodeURIComponent(libraryId)}`);
const pathOf = ({libraryId, key}) =>
  `${folderOf(libraryId)}/file-${encodeURIComponent(key)}`;

/** Moves a picked file out of the cache and into the app's own storage. */
export async function keepPicked(picked, file) {
  try {
    await makeFolder(folderOf(file.libraryId));
    // iOS refuses to move onto an existing file.
    await removePath(pathOf(file));
    await RNFS.moveFile(picked.path, pathOf(file));
  } catch (error) {
    throwWriteFailure(error);
  }
}

/** An address that an Image or `openKept` can show, or null if there is no copy. */
export async function findKeptUri(file) {
  return (await RNFS.exists(pathOf(file))) ? toUri(pathOf(file)) : null;
}

/** A request's body, or null. React Native reads a `{uri}` outside JavaScript. */
export async function findKeptBody(file) {
  const uri = await findKeptUri(file);
  return uri && {uri};
}

export async function openKept({uri, name, mime}) {
  try {
    await viewDocument({uri, mimeType: mime, headerTitle: name});
  } catch {
    throw new AppError('no_viewer', t('device.noViewer', {name}));
  }
}

export const removeKept = (file) => removePath(pathOf(file));

export const removeAllKept = (libraryId) => removePath(folderOf(libraryId));
