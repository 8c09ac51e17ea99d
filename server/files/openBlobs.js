import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {badSetting} from '../settings.js';
import {createDiskBlobs} from './diskBlobs.js';
import {createS3Blobs} from './s3Blobs.js';

export const blobFolder = (dataDir) => join(dataDir, 'files');

/**
 * Where the bytes of files live, each under a random id: `put(id, chunks, size)`,
 * `get(id)` for a stream or null, and `remove(id)`.
 */
export async function openBlobs({s3, dataDir}) {
  if (!s3) {
    return createDiskBlobs(blobFolder(dataDir));
  }
  const blobs = createS3Blobs(s3);
  // A wrong key or bucket shows now, and not at someone's first upload.
  const id = randomUUID();
  try {
    await blobs.put(id, Readable.from([Buffer.from('1')]), 1);
    await blobs.remove(id);
  } catch (error) {
    throw badSetting('S3_URL', `cannot be used: ${error.message.slice(0, -1)}`);
  }
  return blobs;
}
