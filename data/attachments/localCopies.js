import {
  describeFile,
  readableName,
  refuseBadSize,
} from '../../logic/attachments/describeFile.js';
import {SNIFF_BYTES} from '../../logic/attachments/fileTypes.js';
import {
  forgetFile,
  listUnusedKeys,
  recordNewFile,
} from '../database/localFiles.js';
import {readPickedBytes, releasePicked} from '../device/files.js';
import {keepPicked, removeKept} from '../device/keptFiles.js';

/** How data/device names this library's copy of a file. */
export const keptFile = ({libraryId}, key, mime) => ({libraryId, key, mime});

export const readFirstBytes = (picked) =>
  readPickedBytes(picked, {length: SNIFF_BYTES});

// The record is written before the bytes and removed after them, so that a
// crash never leaves bytes that nothing knows of.
export async function removeCopy(db, key) {
  await removeKept(keptFile(db, key));
  await forgetFile(db, key);
}

/** Checks a picked file and takes it into the app's storage. Returns its fields. */
export async function keepNewFile(db, picked, kind) {
  let file;
  try {
    const named = {name: readableName(picked.name, kind), size: picked.size};
    refuseBadSize(named);
    file = describeFile({...named, kind, bytes: await readFirstBytes(picked)});
    await recordNewFile(db, file);
    await keepPicked(picked, keptFile(db, file.storage_key, file.mime));
    return file;
  } catch (error) {
    if (file) {
      await removeCopy(db, file.storage_key).catch(() => {});
    }
    throw error;
  } finally {
    await releasePicked(picked);
  }
}

/** Deletes the copies of attachments that were removed or purged, here or elsewhere. */
export async function removeUnusedCopies(db) {
  for (const key of await listUnusedKeys(db)) {
    await removeCopy(db, key);
  }
}
