import {mkdir, open, rename, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';

/** Makes a file's bytes, or a folder's entries, outlast a power cut. */
export async function flush(path, {isFolder} = {}) {
  // Windows cannot flush a folder.
  if (isFolder && process.platform === 'win32') {
    return;
  }
  const handle = await open(path, isFolder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}

export function createDiskBlobs(root) {
  const pathOf = (id) => join(root, id.slice(0, 2), id);
  const partOf = (id) => `${pathOf(id)}.part`;

  return {
    async put(id, chunks) {
      const folder = dirname(pathOf(id));
      if (await mkdir(folder, {recursive: true, mode: 0o700})) {
        await flush(root, {isFolder: true});
      }
      // Opened first: a stream could still create the file after a refused upload's removal.
      const part = await open(partOf(id), 'w', 0o600);
      try {
        await part.writeFile(chunks);
        await part.sync();
      } finally {
        await part.close();
      }
      await rename(partOf(id), pathOf(id));
      await flush(folder, {isFolder: true});
    },

    async get(id) {
      try {
        return (await open(pathOf(id))).createReadStream();
      } catch (error) {
        if (error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async remove(id) {
      await rm(partOf(id), {force: true});
      await rm(pathOf(id), {force: true});
    },
  };
}
