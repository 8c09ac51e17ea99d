import {
  appendFileSync,
  cpSync,
  existsSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {change, fillLibrary, pngBytes} from '../../jest/httpClient.js';
import {
  countBlobs,
  DATABASES,
  dumpRows,
  emptyStorage,
  readFolder,
  runCli,
  scratchFolder,
  serve,
  STORES,
} from '../../jest/serverSuite.js';
import {restoreBackup, writeBackup} from '../../server/backup/backupFolder.js';

const KINDS = DATABASES.map((database, index) => ({
  database,
  store: STORES[index],
}));

async function backedUpLibrary(kind) {
  const storage = await emptyStorage(kind);
  const server = await serve({storage});
  const ruth = await server.guest.signUp();
  const library = await fillLibrary(ruth, 'ruth');
  const folder = scratchFolder();
  await writeBackup(server, folder);
  return {server, storage, ruth, folder, ...library};
}

test.each(KINDS.flatMap((from) => KINDS.map((to) => [from, to])))(
  'the commands carry a serving library from %j to %j',
  async (from, to) => {
    const [source, target] = [await emptyStorage(from), await emptyStorage(to)];
    const ruth = await (await serve({storage: source})).guest.signUp();
    const {flyer} = await fillLibrary(ruth, 'ruth');
    await ruth.push(
      Array.from({length: 600}, (_, index) =>
        change('sermons', {title: `No. ${index}`, notes: '\0'}),
      ),
    );
    const before = await ruth.pull();
    const folder = join(scratchFolder(), 'backup');

    expect(runCli(['backup', folder], source).stdout).toContain(
      'accounts: 1, files: 2',
    );
    expect(runCli(['restore', folder], target)).toMatchObject({
      status: 0,
      stderr: '',
    });

    const {guest} = await serve({storage: target});
    const restored = await guest.signIn(ruth.user.email);
    const after = await restored.pull();
    expect(after.rows).toEqual(before.rows);
    expect(after.epoch).not.toBe(before.epoch);
    expect((await restored.call('GET', '/files/flyer.png')).bytes).toEqual(
      flyer,
    );
    expect((await guest.call('GET', '/p/ruth')).status).toBe(200);
  },
);

test('a backup taken during writes holds whole pushes only', async () => {
  const storage = await emptyStorage();
  const [writer, reader] = [await serve({storage}), await serve({storage})];
  const ruth = await writer.guest.signUp();
  const pushPair = () =>
    ruth.push([change('sermons', {title: 'A'}), change('themes', {name: 'B'})]);
  await pushPair();
  const folder = scratchFolder();
  let isDone = false;
  const backingUp = writeBackup(reader, folder).finally(() => (isDone = true));
  while (!isDone) {
    await pushPair();
  }
  await backingUp;

  const {db} = await serve({storage: {DATA_DIR: folder}});
  const {records, record_totals} = JSON.parse(await dumpRows(db));
  expect(records.length % 2).toBe(0);
  expect(record_totals[0].last_stamp).toBe(
    Math.max(...records.map(({stamp}) => stamp)),
  );
});

test('existing data is replaced only with force, files included', async () => {
  const {server, storage, ruth, folder, flyer} = await backedUpLibrary();
  const before = await ruth.pull();
  await fillLibrary(await server.guest.signUp(), 'later');

  await expect(restoreBackup(server, folder)).rejects.toThrow('--force');
  expect(await countBlobs(storage)).toBe(4);
  await restoreBackup(server, folder, {force: true});
  expect((await ruth.pull()).rows).toEqual(before.rows);
  expect((await ruth.call('GET', '/files/flyer.png')).bytes).toEqual(flyer);
  expect((await server.guest.call('GET', '/p/later')).status).toBe(404);
  expect(await countBlobs(storage)).toBe(2);
});

test.each([
  ['is not a finished backup', (folder) => rmSync(join(folder, 'backup.json'))],
  [
    'newer version',
    (folder) => writeFileSync(join(folder, 'backup.json'), '{"format":2}'),
  ],
  [
    'has changed since',
    (folder) => appendFileSync(join(folder, 'library.sqlite'), 'x'),
  ],
  [
    'is missing or damaged',
    (folder) => rmSync(join(folder, 'files'), {recursive: true}),
  ],
])('a restore refused with "%s" changes nothing', async (message, spoil) => {
  const {server, ruth, folder} = await backedUpLibrary();
  await ruth.push([change('sermons', {title: 'Later'})]);
  const before = await ruth.pull();
  spoil(folder);

  await expect(restoreBackup(server, folder, {force: true})).rejects.toThrow(
    message,
  );
  expect(await ruth.pull()).toEqual(before);
});

test('a backup never writes over another', async () => {
  const {server, folder} = await backedUpLibrary();
  const before = readFolder(folder);

  await expect(writeBackup(server, folder)).rejects.toThrow('is not empty');
  expect(Buffer.concat(readFolder(folder)).equals(Buffer.concat(before))).toBe(
    true,
  );
});

test('an account that is deleted just after a restore leaves no file', async () => {
  const {server, storage, ruth, folder} = await backedUpLibrary();
  await restoreBackup(server, folder, {force: true});
  await ruth.call('DELETE', '/account');

  expect(await countBlobs(storage)).toBe(0);
});

test.each(STORES)(
  'a file that is gone from %s is left out, and can be sent again',
  async (store) => {
    const {server, ruth} = await backedUpLibrary({store});
    for (const {blob_id} of await server.db
      .selectFrom('files')
      .selectAll()
      .execute()) {
      await server.blobs.remove(blob_id);
    }
    const folder = scratchFolder();

    expect(await writeBackup(server, folder)).toEqual({
      accounts: 1,
      files: 0,
      gone: 2,
    });
    await restoreBackup(server, folder, {force: true});
    expect((await ruth.announce('flyer.png', 2000)).body.uploaded).toBe(false);
  },
);

describe.each([
  ['server-backup-1', []],
  [
    'server-backup-1-migration-005',
    [{bio: 'Earlier bio'}, {title: 'Unfinished'}, {is_time_unknown: true}],
  ],
])('the data in %s', (name, addedRows) => {
  const folder = `__tests__/fixtures/${name}`;

  async function expectFixtureLibrary({guest}) {
    const ruth = await guest.signIn('ruth@example.org');
    const {rows} = await ruth.pull();
    for (const row of [
      {manuscript: 'Private manuscript ruth 은혜'},
      ...addedRows,
    ]) {
      expect(rows).toContainEqual(expect.objectContaining(row));
    }
    expect((await ruth.call('GET', '/files/flyer.png')).bytes).toEqual(
      pngBytes(2000, 'ruth'),
    );
    expect((await guest.call('GET', '/p/ruth')).text).toContain('Title ruth');
  }

  test('restores as a backup, which stays untouched', async () => {
    const database = join(folder, 'library.sqlite');
    const before = readFileSync(database);
    const server = await serve({storage: await emptyStorage()});
    await restoreBackup(server, folder);

    await expectFixtureLibrary(server);
    expect(readFileSync(database).equals(before)).toBe(true);
    expect(existsSync(`${database}-wal`)).toBe(false);
  });

  test('opens as a DATA_DIR', async () => {
    const DATA_DIR = scratchFolder();
    cpSync(folder, DATA_DIR, {recursive: true});
    await expectFixtureLibrary(await serve({storage: {DATA_DIR}}));
  });
});
