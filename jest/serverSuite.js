// Set-up shared by the tests under __tests__/server/. All that it opens is closed
// after each test.
import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {AwsClient} from 'aws4fetch';
import {openDatabase} from '../server/database/openDatabase.js';
import {openBlobs} from '../server/files/openBlobs.js';
import {readSettings} from '../server/settings.js';
import {httpClient} from './httpClient.js';
import {startServerProcess} from './server.js';
import {startTestServer} from './testServer.js';
import {createPostgresDatabase, POSTGRES_URL} from './testStorage.js';

const {TEST_S3_URL, TEST_S3_KEY, TEST_S3_SECRET} = process.env;

export const DATABASES = POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];
export const STORES = TEST_S3_URL ? ['disk', 's3', 'versioned s3'] : ['disk'];
export const [MINUTE, HOUR, DAY] = [1, 60, 1440].map((count) => count * 60_000);

const closers = [];
export const closeAfterTest = (close) => closers.unshift(close);
afterEach(async () => {
  for (const close of closers.splice(0)) {
    await close();
  }
});

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'sermon-test-'));
  closeAfterTest(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** The contents of every file under `folder`. */
export const readFolder = (folder) =>
  (existsSync(folder)
    ? readdirSync(folder, {recursive: true, withFileTypes: true})
    : []
  )
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));

const s3 = (url, options) =>
  new AwsClient({
    accessKeyId: TEST_S3_KEY,
    secretAccessKey: TEST_S3_SECRET,
    service: 's3',
  }).fetch(url, options);

/** Settings for empty storage. By default it is the largest kind at hand. */
export async function emptyStorage({
  database = DATABASES.at(-1),
  store = STORES.at(-1),
} = {}) {
  const env = {DATA_DIR: scratchFolder()};
  if (database === 'postgres') {
    const {url, drop} = await createPostgresDatabase();
    closeAfterTest(drop);
    env.DATABASE_URL = url;
  }
  if (store !== 'disk') {
    env.S3_URL = `${TEST_S3_URL}/${randomUUID()}`;
    env.S3_ACCESS_KEY_ID = TEST_S3_KEY;
    env.S3_SECRET_ACCESS_KEY = TEST_S3_SECRET;
    await s3(env.S3_URL, {method: 'PUT'});
    closeAfterTest(() => s3(env.S3_URL, {method: 'DELETE'}));
  }
  if (store === 'versioned s3') {
    const body =
      '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>';
    const {status} = await s3(`${env.S3_URL}?versioning`, {
      method: 'PUT',
      body,
    });
    expect(status).toBe(200);
  }
  return env;
}

/** Counts blobs by asking the store itself. An old version or a delete marker counts too. */
export async function countBlobs({S3_URL, DATA_DIR}) {
  if (!S3_URL) {
    return readFolder(join(DATA_DIR, 'files')).length;
  }
  const listing = await (await s3(`${S3_URL}?versions`)).text();
  return listing.split('<Key>').length - 1;
}

/** Every row of every table, as text to search. */
export async function dumpRows(db) {
  const dump = {};
  for (const {name} of await db.introspection.getTables()) {
    dump[name] = await db.selectFrom(name).selectAll().execute();
  }
  return JSON.stringify(dump);
}

const openConfigured = async (settings) => {
  const db = await openDatabase(settings);
  return {db, blobs: await openBlobs(settings), close: () => db.destroy()};
};

/**
 * A listening server in this process, with a `guest` client, a clock that `wait`
 * moves, and its `logs`. `storage` is the result of `emptyStorage`.
 */
export async function serve({storage, env, ...parts} = {}) {
  let waited = 0;
  const logs = [];
  const server = await startTestServer({
    listen: true,
    env: {LOG_LEVEL: 'debug', ...env},
    now: () => Date.now() + waited,
    logStream: {write: (line) => logs.push(line)},
    ...(storage && {openStorage: () => openConfigured(readSettings(storage))}),
    ...parts,
  });
  closeAfterTest(server.close);
  const guest = httpClient(server.url);
  return {...server, guest, logs, wait: (ms) => (waited += ms)};
}

/** The same for the server as its own process. */
export async function serveAsProcess(env, command) {
  const server = await startServerProcess(env, command);
  closeAfterTest(server.close);
  async function findPid() {
    const logged = () => server.output.match(/"pid":(\d+)/);
    await until(logged);
    return Number(logged()[1]);
  }
  return Object.assign(server, {guest: httpClient(server.url), findPid});
}

export const runCli = (args, env) =>
  spawnSync(process.execPath, ['server/cli.js', ...args], {
    env: {DATA_DIR: scratchFolder(), ...env},
    encoding: 'utf8',
    timeout: 60_000,
  });

export async function until(isDone) {
  for (let tries = 0; !(await isDone()); tries += 1) {
    if (tries === 1500) {
      throw new Error(`Gave up waiting for ${isDone}`);
    }
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

export const refusal = (status, code, message = expect.any(String)) => ({
  status,
  body: {code, message},
});
