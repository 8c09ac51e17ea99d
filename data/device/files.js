import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import {newId} from '../../logic/contract/ids.js';
import {
  downloadFailure,
  isOutOfSpace,
  throwWriteFailure,
  unreadableFile,
} from './fileErrors.js';
import {cachePath, removePath} from './folders.js';

// A picked file is `{name, size, path}`: a temporary copy, with no `path` if
// none could be made.

/** All of a picked file's bytes, or up to `length` of them from `offset`. */
export async function readPickedBytes(
  picked,
  {offset = 0, length = picked.size} = {},
) {
  if (!picked.path) {
    throw unreadableFile(picked);
  }
  const available = Math.min(length, picked.size - offset);
  // Asked for nothing, iOS reads to the end, and Android throws at the end.
  if (available <= 0) {
    return new Uint8Array(0);
  }
  try {
    return fromBase64(
      await RNFS.read(picked.path, available, offset, 'base64'),
    );
  } catch {
    throw unreadableFile(picked);
  }
}

/** Makes a picked file of bytes that are in memory, such as those of a file in a ZIP. */
export async function pickedFromBytes({name, bytes}) {
  const picked = {name, size: bytes.length, path: cachePath(`file-${newId()}`)};
  try {
    await RNFS.appendFile(picked.path, toBase64(bytes), 'base64');
  } catch (error) {
    await releasePicked(picked);
    throwWriteFailure(error);
  }
  return picked;
}

/** Deletes the temporary copy. Never rejects: the system clears the cache in time. */
export async function releasePicked({path}) {
  if (path) {
    await removePath(path).catch(() => {});
  }
}

function fetchTo(toFile, {url, headers, timeoutMs}) {
  let timer;
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error('interrupted'));
    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      connectionTimeout: 30_000,
      readTimeout: 30_000,
      // iOS never settles a download that was cut off but could be resumed.
      resumable: giveUp,
    });
    promise.then(resolve, reject);
    timer = setTimeout(() => {
      RNFS.stopDownload(jobId);
      giveUp();
    }, timeoutMs);
  }).finally(() => clearTimeout(timer));
}

/** Streams `{url, headers, timeoutMs}` to disk, and returns it as a picked file. */
export async function downloadFile({name, ...request}) {
  const picked = {name, path: cachePath(`download-${newId()}`)};
  const {statusCode, bytesWritten, error} = await fetchTo(
    picked.path,
    request,
  ).catch((failure) => ({error: failure}));
  if (statusCode === 200) {
    return {...picked, size: Number(bytesWritten)};
  }
  await releasePicked(picked);
  if (error && isOutOfSpace(error)) {
    throwWriteFailure(error);
  }
  throw downloadFailure(statusCode);
}
