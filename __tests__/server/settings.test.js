import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {homedir} from 'node:os';
import {join} from 'node:path';
import {
  DATABASES,
  emptyStorage,
  runCli,
  scratchFolder,
  serve,
  serveAsProcess,
  until,
} from '../../jest/serverSuite.js';
import {HELP, readCommandLine} from '../../server/commands/commandLine.js';
import {migrate} from '../../server/database/migrate.js';
import {openDatabase} from '../../server/database/openDatabase.js';
import {openBlobs} from '../../server/files/openBlobs.js';
import {MIGRATIONS} from '../../server/migrations/index.js';
import {readSettings, SETTINGS} from '../../server/settings.js';

test('the defaults are private', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    dataDir: join(homedir(), '.sermon-library'),
    trustProxy: false,
    authRateLimit: 10,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['HOST', 'http://localhost'],
  ['PUBLIC_URL', 'sermons.example.org'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/db'],
  ['S3_URL', 'http://127.0.0.1/bucket'],
  ['S3_SECRET_ACCESS_KEY', 'secret'],
  ['SMTP_URL', 'user:secret@localhost'],
  ['MAIL_FROM', 'office'],
  ['AUTH_RATE_LIMIT', '-1'],
  ['SIGN_UP', 'off'],
  ['PRIVACY_URL', 'privacy.html'],
  ['QUOTA_MB', '1.5'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without its value', (name, value) => {
  expect(() => readSettings({[name]: value})).toThrow(
    new RegExp(`^${name} (?!.*secret)`),
  );
});

test("--help and the operator's page name every setting", () => {
  const page = readFileSync('docs/server.md', 'utf8');
  const isMissing = (name) =>
    !HELP.includes(name) || !page.includes(`\`${name}\``);
  expect(Object.keys(SETTINGS).filter(isMissing)).toEqual([]);
});

test.each([
  ['bakup', 'There is no command "bakup"'],
  ['restore', 'restore takes one folder'],
  ['backup a b', 'backup takes one folder'],
  ['backup --force', 'Only restore takes --force'],
  ['--port', "Unknown option '--port'"],
])('"%s" is refused', (line, message) => {
  expect(() => readCommandLine(line.split(' '))).toThrow(message);
});

test('the command fails with one line that names the setting', async () => {
  const {port} = new URL((await serve()).url);

  expect(runCli([], {PORT: port, LOG_LEVEL: 'silent'})).toMatchObject({
    status: 1,
    stderr: `sermon-library: PORT ${port} is in use.\n`,
  });
});

test.each(DATABASES)(
  'a backup of %s with no library is refused, and makes none',
  async (database) => {
    const env = await emptyStorage({database, store: 'disk'});
    const name = env.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    const refused = {
      status: 1,
      stderr: `sermon-library: ${name} cannot be used: it holds no library.\n`,
    };

    expect(runCli(['backup', scratchFolder()], env)).toMatchObject(refused);
    expect(runCli(['backup', scratchFolder()], env)).toMatchObject(refused);
  },
);

test('storage that cannot be used is refused by name', async () => {
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, '');
  const {url} = await serve();
  const notABucket = {
    S3_URL: url,
    S3_ACCESS_KEY_ID: 'a',
    S3_SECRET_ACCESS_KEY: 'b',
  };

  await expect(openDatabase(readSettings({DATA_DIR: file}))).rejects.toThrow(
    /^DATA_DIR cannot be used/,
  );
  await expect(openBlobs(readSettings(notABucket))).rejects.toThrow(
    /^S3_URL cannot be used/,
  );
});

test('SIGTERM ends the server cleanly, and a sign-in outlasts the restart', async () => {
  const server = await serveAsProcess();
  const ruth = await server.guest.signUp();
  process.kill(await server.findPid(), 'SIGTERM');

  // SQLite removes its log only when it is closed.
  await until(() => readdirSync(server.dataDir).length === 1);
  await server.halt();
  await server.start();
  expect((await ruth.pull()).rows).toEqual([]);
});

describe('migrations', () => {
  const addTable = (db) =>
    db.schema.createTable('later').addColumn('id', 'text').execute();

  test('one that fails changes nothing', async () => {
    const {db} = await serve();
    const up = (trx) =>
      addTable(trx).then(() => Promise.reject(new Error('Halfway')));

    await expect(
      migrate(db, {...MIGRATIONS, '999-later': {up}}),
    ).rejects.toThrow('Halfway');
    expect(
      (await db.introspection.getTables()).map(({name}) => name),
    ).not.toContain('later');
  });

  test('data from a newer version is refused', async () => {
    const {db} = await serve();
    await migrate(db, {...MIGRATIONS, '999-later': {up: addTable}});
    await expect(migrate(db)).rejects.toThrow('newer version');
  });
});
