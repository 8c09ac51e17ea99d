import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {httpClient} from '../jest/httpClient.js';
import {
  control,
  createSermon,
  fill,
  press,
  readyForOffline,
  see,
  signIn,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';
import {launchProfile} from './support/chromium.js';

const world = withBrowser();
let folder;
let profile;
let page;

// Only a browser that stores on disk has real quotas and file locks.
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'sermon-browser-'));
  profile = await launchProfile(folder);
  page = await profile.newPage();
});

async function openWithSermon() {
  await page.goto(world.server.url);
  await signUp(page);
  await createSermon(page, 'Grace Enough', '2 Cor 12:9');
  await see(page, 'Synced');
}

afterEach(async () => {
  await profile.close();
  rmSync(folder, {recursive: true, force: true});
});

test('with no room left, a save says so, and reading and searching go on, also after a reload', async () => {
  await openWithSermon();
  await readyForOffline(page);
  await createSermon(page, 'Jars of Clay', '2 Cor 4:7');
  await fill(page, 'Search', 'clay');
  await page.getByText('Grace Enough').waitFor({state: 'detached'});
  await see(page, 'Jars of Clay');
  const tools = await profile.newCDPSession(page);
  const setQuota = (quotaSize) =>
    tools.send('Storage.overrideQuotaForOrigin', {
      origin: world.server.url,
      quotaSize,
    });
  await setQuota(1);

  await page.reload();
  await see(page, 'Jars of Clay');
  await fill(page, 'Search', 'grace');
  await page.getByText('Jars of Clay').waitFor({state: 'detached'});
  await see(page, 'Grace Enough');

  await press(page, 'New sermon');
  await fill(page, 'Title', 'No Room at the Inn');
  await fill(page, 'Notes', 'And she laid him in a manger. '.repeat(3000));
  await press(page, 'Save');
  await see(page, /no storage left/);
  await page
    .getByRole('button', {name: 'Save', exact: true, disabled: false})
    .waitFor();
  expect(await page.getByText(/SQLITE/).count()).toBe(0);

  await setQuota(undefined);
  await press(page, 'Save');
  await control(page, 'Library', 'tab').waitFor();
});

/** Runs in the page: `window.runStatement(sql)` sends SQL past the app to its open database. */
function exposeDatabase() {
  const send = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    window.runStatement = (sql) =>
      send.call(this, {action: 'execute', name: message.name, sql});
    send.call(this, message);
  };
}

test('a reload during a long statement opens the library, with its unsent work', async () => {
  await page.addInitScript(exposeDatabase);
  await openWithSermon();
  await page.route('**/sync/**', (route) => route.abort());
  await createSermon(page, 'Never Synced');
  await see(page, 'Never Synced');
  await page.evaluate(() =>
    window.runStatement(
      'WITH RECURSIVE endless AS (SELECT 1 UNION ALL SELECT 1 FROM endless) SELECT count(*) FROM endless',
    ),
  );
  await page.reload();
  await see(page, 'Never Synced');
});

/** Runs in a page of the same origin: locks one of SQLite's files, as a worker that lingers does. */
async function lockOneFile() {
  const source = `(async () => {
    let folder = await navigator.storage.getDirectory();
    for (const name of ['.opsqlite-opfs-sahpool', '.opaque']) {
      folder = await folder.getDirectoryHandle(name);
    }
    const {value: file} = await folder.values().next();
    while (!self.lock) {
      self.lock = await file.createSyncAccessHandle().catch(() => null);
    }
    postMessage('locked');
  })()`;
  window.locker = new Worker(URL.createObjectURL(new Blob([source])));
  await new Promise((resolve) => (window.locker.onmessage = resolve));
}

test('files that stay locked are never deleted, and Try again opens them once they are free', async () => {
  await openWithSermon();
  await page.route('**/sync/**', (route) => route.abort());
  await page.goto(`${world.server.url}/health`);
  const other = await profile.newPage();
  await other.goto(`${world.server.url}/health`);
  await other.evaluate(lockOneFile);

  await page.goto(world.server.url);
  await see(page, 'Your library could not be opened');
  await other.close();
  await press(page, 'Try again');
  await see(page, 'Grace Enough');
});

/** Runs in the page: until it is reloaded, it stores as the first release did, in a shared file with a mark. */
function storeInMarkedFile() {
  if (sessionStorage.hasLoaded) {
    return;
  }
  sessionStorage.hasLoaded = true;
  const send = Worker.prototype.postMessage;
  let marking = '';
  Worker.prototype.postMessage = function (message) {
    const sql = marking + message.sql;
    marking = message.mark ? `PRAGMA application_id = ${message.mark};` : '';
    send.call(this, {...message, name: 'library-2', sql});
  };
}

test('a library that the first release stored is found again', async () => {
  await page.addInitScript(storeInMarkedFile);
  await openWithSermon();
  await page.route('**/sync/**', (route) => route.abort());
  await page.reload();
  await see(page, 'Grace Enough');
});

test('libraries left by signed-out accounts block no new one, and keep their work', async () => {
  await page.goto(world.server.url);
  await page.route('**/sync/**', (route) => route.abort());
  const accounts = [];
  for (let turn = 0; turn < 7; turn += 1) {
    accounts.push(await signUp(page));
    if (turn === 0) {
      await createSermon(page, 'Never Synced');
    }
    await httpClient(world.server.url).call('POST', '/auth/signout', {
      refresh_token: await page.evaluate(
        () => localStorage['secret:refresh-token'],
      ),
    });
    await page.reload();
    await see(page, /This device was signed out/);
  }
  await signIn(page, accounts[0]);
  await see(page, 'Never Synced');
});
