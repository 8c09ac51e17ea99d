// TEST_NODE_DIR names the folder of another `node` and `npm` to install and run with.
import {execFileSync, spawnSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {fillLibrary, httpClient} from '../../jest/httpClient.js';
import {
  emptyStorage,
  scratchFolder,
  serveAsProcess,
} from '../../jest/serverSuite.js';

const LONGEST_TEST_MS = 1_200_000;
const DRIVER = 'node_modules/better-sqlite3';
// WEB_DIR would send the browser build somewhere else.
const {WEB_DIR, TEST_NODE_DIR, ...inherited} = process.env;
const PATH = [TEST_NODE_DIR, inherited.PATH].filter(Boolean).join(delimiter);

const versionOf = (folder) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')).version;

/** Offers the checkout's compiled SQLite driver to npm, which saves minutes of compiling. */
function prebuiltDriver() {
  const folder = scratchFolder();
  const {versions, platform, arch} = process;
  const name = `better-sqlite3-v${versionOf(DRIVER)}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  execFileSync('tar', [
    'czf',
    join(folder, name),
    '-C',
    DRIVER,
    'build/Release/better_sqlite3.node',
  ]);
  return {npm_config_better_sqlite3_local_prebuilds: folder};
}

const npm = (args, cwd) =>
  execFileSync(
    'npm',
    [...args, '--no-audit', '--no-fund', '--prefer-offline'],
    {
      cwd,
      stdio: 'pipe',
      env: {...inherited, PATH, ...prebuiltDriver()},
    },
  );

// Each installs in `folder`, and gives the command.
function installPacked(folder) {
  npm(['pack', '--pack-destination', folder]);
  const packed = join(folder, readdirSync(folder)[0]);
  npm(['install', '--global', '--prefix', folder, packed], folder);
  return join(folder, 'bin/sermon-library');
}

function installFromGit(folder) {
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', `git+${pathToFileURL(process.cwd())}`], folder);
  return join(folder, 'node_modules/.bin/sermon-library');
}

const listAll = (folder) => readdirSync(folder, {recursive: true}).sort();

test.each([
  ['npm pack', installPacked],
  ['a git URL', installFromGit],
])(
  'installed from %s, the command serves the app, backs up and restores',
  async (_, install) => {
    const folder = scratchFolder();
    const command = install(folder);
    const installed = listAll(folder);
    const home = scratchFolder();
    const env = {PATH, HOME: home, DATA_DIR: '', WEB_DIR: ''};
    const run = (args, settings) =>
      spawnSync(command, args, {
        cwd: home,
        encoding: 'utf8',
        env: {...env, ...settings},
      });

    expect(
      installed.filter((path) => /node_modules\/@?react-native/.test(path)),
    ).toEqual([]);
    expect(run(['--version']).stdout).toBe(`${versionOf('.')}\n`);
    expect(run(['--help']).stdout).toContain('DATA_DIR');
    expect(run([], {PORT: 'eighty'})).toMatchObject({
      status: 1,
      stderr: 'sermon-library: PORT must be a whole number from 0 to 65535.\n',
    });

    const {guest} = await serveAsProcess(env, [command]);
    const [script] = (await guest.call('GET', '/')).text.match(
      /\/assets\/[^"]+\.js/,
    );
    expect((await guest.call('GET', script)).status).toBe(200);
    const ruth = await guest.signUp();
    const {flyer} = await fillLibrary(ruth, 'ruth');
    expect((await guest.call('GET', '/p/ruth')).text).toContain('Title ruth');
    expect(existsSync(join(home, '.sermon-library/library.sqlite'))).toBe(true);

    const grown = await emptyStorage();
    expect(run(['backup', 'monday']).stdout).toContain('accounts: 1, files: 2');
    expect(run(['restore', 'monday'], grown).status).toBe(0);
    expect(run(['restore', 'monday'], grown).stderr).toContain('--force');
    const {url} = await serveAsProcess({...env, ...grown}, [command]);
    const moved = httpClient(url, ruth.access_token);
    expect((await moved.pull()).rows).toEqual((await ruth.pull()).rows);
    expect((await moved.call('GET', '/files/flyer.png')).bytes).toEqual(flyer);
    expect(listAll(folder)).toEqual(installed);
  },
  LONGEST_TEST_MS,
);
