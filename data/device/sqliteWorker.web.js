/* eslint-env worker */
// SQLite in a browser. op-sqlite's own worker cannot delete a file or hold more
// than six, and lets sqlite-wasm remove every database when it fails to start.
import startSqlite from '@sqlite.org/sqlite-wasm';

const SQLITE_CORRUPT = 11;
const SQLITE_NOTADB = 26;
// A database, its log, and the journal that sets the log up.
const FILE_ENDINGS = ['', '-wal', '-journal'];
// The first release kept each library in one of these, and told them apart by a mark.
const MARKED_FILES = [1, 2, 3, 4].map((number) => `/library-${number}`);

// sqlite-wasm starts by making a file, only to see that closing one is synchronous.
// A full browser refuses that file, which would lock the library out of reach.
const PROBE = '.opfs-sahpool-sync-check-';
const folders = self.FileSystemDirectoryHandle.prototype;
const {getFileHandle, removeEntry} = folders;
const refusedProbes = new Set();
folders.getFileHandle = function (name, options) {
  return getFileHandle.call(this, name, options).catch((error) => {
    if (!name.startsWith(PROBE) || error.name !== 'QuotaExceededError') {
      throw error;
    }
    refusedProbes.add(name);
    return {createSyncAccessHandle: () => ({close() {}})};
  });
};
folders.removeEntry = async function (name, options) {
  return refusedProbes.has(name) || removeEntry.call(this, name, options);
};

// SQLite reports a full browser as a disk error, and only logs the cause.
// Without a profile on disk, Chromium fails the write and gives no cause.
const NO_ROOM = /QuotaExceededError|Unknown write\(\) failure/;
let isFull = false;
self.sqlite3ApiConfig = {
  error: (...causes) => (isFull ||= NO_ROOM.test(causes.join())),
};

const starting = startSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({
    // The name is also the folder's, so it can never change.
    name: 'opsqlite-opfs-sahpool',
    preserveOnInitFailure: true,
  }),
);
// Each request is answered with the failure.
starting.catch(() => {});
const databases = new Map();

function connect(pool, path) {
  const database = new pool.OpfsSAHPoolDb(path);
  // Without shared memory, the write-ahead log needs this before the first read.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

function readMark(pool, path) {
  let database;
  try {
    database = connect(pool, path);
    return database.selectValue('PRAGMA application_id');
  } catch (error) {
    // One damaged file must not keep the other accounts out.
    if ([SQLITE_CORRUPT, SQLITE_NOTADB].includes(error.resultCode)) {
      return null;
    }
    throw error;
  } finally {
    database?.close();
  }
}

function findPath(pool, {name, mark}) {
  const stored = pool.getFileNames();
  const isMarked = (path) =>
    stored.includes(path) && !isOpen(path) && readMark(pool, path) === mark;
  const ownPath = `/${name}`;
  return stored.includes(ownPath)
    ? ownPath
    : (MARKED_FILES.find(isMarked) ?? ownPath);
}

const isOpen = (path) =>
  [...databases.values()].some(({filename}) => filename === path);

function close({name}) {
  databases.get(name)?.close();
  databases.delete(name);
}

const ACTIONS = {
  async open(request, pool) {
    close(request);
    // A full browser refuses more files, and those that it has may be enough.
    await pool
      .reserveMinimumCapacity(pool.getFileCount() + FILE_ENDINGS.length)
      .catch(() => {});
    const database = connect(pool, findPath(pool, request));
    databases.set(request.name, database);
    // A browser charges for each write far more than for its size.
    database.exec('PRAGMA page_size = 32768');
  },
  execute: ({name, sql, values}) =>
    databases
      .get(name)
      .exec({sql, bind: values, rowMode: 'object', returnValue: 'resultRows'}),
  close,
  remove(request, pool) {
    close(request);
    const path = findPath(pool, request);
    FILE_ENDINGS.forEach((ending) => pool.unlink(path + ending));
  },
};

self.onmessage = async ({data: request}) => {
  const {id, action} = request;
  let pool;
  try {
    pool = await starting;
    isFull = false;
    self.postMessage({id, rows: await ACTIONS[action](request, pool)});
  } catch ({name, message}) {
    self.postMessage({
      id,
      error: {name: isFull ? 'QuotaExceededError' : name, message},
      hasFailedToStart: !pool,
    });
  }
};
