import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {badSetting} from '../settings.js';
import {createDiskBlobs} from './diskBlobs.js';
import {createS3Blobs} from './s3Blobs.js';

export const blobFolder = (dataDir) => join(dataDir, 'files');

// A wrong key, bucket or permission shows now, and not at someone's first upload.
async function probe(blobs) {
  const id = randomUUID();
  await blobs.put(id, Readable.from([Buffer.from('1')]), 1);
  await (await blobs.get(id))?.toArray();
  // Amazon says that an object is missing only to those who may list the bucket.
  await blobs.get(randomUUID()).catch((error) => {
    throw Object.assign(
      error,
      error.permission && {permission: 's3:ListBucket'},
    );
  });
  await blobs.remove(id);
}

/**
 * Where the bytes of files live, each under a random id: `put(id, chunks, size)`,
 * `get(id)` for a stream or null, and `remove(id)`.
 */
export async function openBlobs({s3, dataDir}) {
  if (!s3) {
    return createDiskBlobs(blobFolder(dataDir));
  }
  const blobs = createS3Blobs(s3);
  try {
    await probe(blobs);
  } catch ({message, permission}) {
    const advice = permission ? `. Allow the key ${permission}` : '';
    throw badSetting(
      'S3_URL',
      `cannot be used: ${message.slice(0, -1)}${advice}`,
    );
  }
  return blobs;
}
