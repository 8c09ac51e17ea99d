import RNFS from 'react-native-fs';

export const toUri = (path) => `file://${encodeURI(path)}`;
export const toPath = (uri) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** iOS moves an app's folder at each update, so no absolute path is ever stored. */
export const privatePath = (relativePath) =>
  `${RNFS.DocumentDirectoryPath}/${relativePath}`;

export const cachePath = (relativePath) =>
  `${RNFS.CachesDirectoryPath}/${relativePath}`;

/** Creates a folder that iCloud leaves alone. Android's manifest does the same there. */
export async function makeFolder(path) {
  await RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true});
  return path;
}

/** Removes a file or a folder, if it is there. */
export async function removePath(path) {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}
