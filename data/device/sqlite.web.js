import {openAsync} from '@op-engineering/op-sqlite';
import {AppError} from '../../logic/contract/AppError.js';
import {derivedId} from '../../logic/contract/ids.js';
import {t} from '../../logic/wording/index.js';
import {tuneConnection} from './tuneConnection.js';

// In a browser op-sqlite has room for six files, logs included, and cannot
// delete one. So databases share a few files: each is marked with the name that
// it serves, and is free again once its tables are dropped.
const FILES = ['library-1', 'library-2', 'library-3', 'library-4'];

const markFor = (name) =>
  Math.floor(parseInt(derivedId('database', name).slice(0, 8), 16) / 2);

async function openFile(name) {
  const database = await openAsync({name});
  // Without shared memory, the write-ahead log needs this before the first read.
  await database.execute('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

async function openMarkedFile(mark) {
  let freeFile;
  for (const file of FILES) {
    const database = await openFile(file);
    const {rows} = await database.execute(
      `SELECT application_id, (SELECT count(*) FROM sqlite_schema WHERE name NOT LIKE 'sqlite%') AS size
       FROM pragma_application_id`,
    );
    if (rows[0].application_id === mark) {
      return database;
    }
    await database.closeAsync();
    freeFile ??= rows[0].size === 0 ? file : undefined;
  }
  if (!freeFile) {
    throw new AppError(
      'too_many_libraries',
      t('device.tooManyLibraries', {limit: FILES.length}),
    );
  }
  const database = await openFile(freeFile);
  // A browser charges for each write far more than for its size.
  await database.execute('PRAGMA page_size = 32768');
  await database.execute(`PRAGMA application_id = ${mark}`);
  return database;
}

export async function openConnection(name) {
  // Asks the browser not to evict unsent work when the disk runs low.
  navigator.storage.persist?.().catch(() => {});
  return tuneConnection(await openMarkedFile(markFor(name)));
}
