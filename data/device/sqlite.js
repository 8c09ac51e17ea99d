import {openAsync} from '@op-engineering/op-sqlite';
import {makeFolder, privatePath} from './folders.js';
import {tuneConnection} from './tuneConnection.js';

export async function openConnection(name) {
  const location = await makeFolder(privatePath('databases'));
  return tuneConnection(await openAsync({name, location}));
}
