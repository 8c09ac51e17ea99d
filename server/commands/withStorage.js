import {openDatabase} from '../database/openDatabase.js';
import {openBlobs} from '../files/openBlobs.js';

/** Runs `work({db, blobs})` on the storage that the settings name, then closes it. */
export async function withStorage(settings, work, options) {
  const blobs = await openBlobs(settings);
  const db = await openDatabase(settings, options);
  try {
    return await work({db, blobs});
  } finally {
    await db.destroy();
  }
}
