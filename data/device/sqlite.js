import {openAsync} from '@op-engineering/op-sqlite';
import {makeFolder, privatePath, removePath} from './folders.js';
import {tuneConnection} from './tuneConnection.js';

export async function openConnection(name) {
  const location = await makeFolder(privatePath('databases'));
  return tuneConnection(await openAsync({name, location}));
}

/** Deletes a closed database with its logs, whatever state it is in. */
export async function removeDatabase(name) {
  for (const ending of ['', '-wal', '-shm', '-journal']) {
    await removePath(privatePath(`databases/${name}${ending}`));
  }
}
