import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {act, screen} from '@testing-library/react-native';
import {addSermons} from '../../data/database/addSermons.js';
import {
  comeOnline,
  createSermon,
  fill,
  launchApp,
  library,
  openTab,
  press,
  quitApp,
  signIn,
  signOutElsewhere,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {httpClient} from '../../jest/httpClient.js';
import {pdfBytes} from '../../jest/sampleFiles.js';

const server = withRealServer();
const LOST = /The server no longer knows your account/;

/** Puts a copy of `folder`, or nothing, in place of the server's data. */
async function replaceData(folder) {
  await quitApp();
  await server().halt();
  rmSync(server().dataDir, {recursive: true});
  if (folder) {
    cpSync(folder, server().dataDir, {recursive: true});
  }
  await server().start();
}

async function copyData() {
  const folder = mkdtempSync(join(tmpdir(), 'sermon-copy-'));
  await server().halt();
  cpSync(server().dataDir, folder, {recursive: true});
  await server().start();
  return folder;
}

async function enterAgain({password}, button) {
  await press('Create the account again');
  if (button === 'Sign in') {
    await press('I have an account');
  }
  await fill('Password', password);
  await press(button);
  await screen.findByText('Synced');
  await act(() => library().uploader.idle());
  expect(screen.queryByText(LOST)).not.toBeOnTheScreen();
}

const addSermon = (title, themes) =>
  act(() => library().db.write((tx) => addSermons(tx, [{title, themes}])));

const listThemes = () =>
  library().db.all(
    `SELECT name, count(*) AS sermons FROM themes
     JOIN sermon_themes ON theme_id = themes.id GROUP BY themes.id`,
  );

test('the library stays open, and two devices fill the new account, files and unsent work included', async () => {
  const {phone, account} = await signUp();
  await press('New sermon');
  await fill('Title', 'Easter Morning');
  phone.willPickDocuments({name: 'easter.pdf', content: pdfBytes()});
  await press('Attach');
  await press(/^Document,/);
  await screen.findByText('Uploaded');
  await press('Save');
  await addSermon('Grace Enough', ['Grace']);
  await openTab('Settings');
  await press('Public profile');
  await fill('Link name', 'open-door');
  await fill('Bio', 'Village preacher');
  await press('Show my profile', 'switch');
  await screen.findByText('Your profile is visible.');
  await syncNow();
  const tablet = await signIn(account);
  act(() => tablet.setOnline(false));
  await addSermon('Written on the train', ['Grace']);

  await replaceData();
  await launchApp(phone);
  await screen.findByText(LOST);
  phone.setOnline(false);
  await launchApp(phone);
  await screen.findByText('Grace Enough');
  await press('Export my library');
  await press('Export JSON');
  await openTab('Settings');
  await press('Sign out');
  await screen.findByText(/Your whole library, which the server no longer/);
  await press('Stay signed in');
  await comeOnline(phone);
  expect(phone.shared[0].files[0].text).toContain('Grace Enough');
  await enterAgain(account, 'Create account');
  await addSermon('After the fire', ['grace']);
  await syncNow();

  await comeOnline(tablet);
  await enterAgain(account, 'Sign in');
  await screen.findByText('After the fire');

  await signIn(account);
  await screen.findByText('Written on the train');
  expect(await listThemes()).toEqual([{name: 'Grace', sermons: 3}]);
  expect(await library().db.all('SELECT id FROM sermon_versions')).toEqual([]);
  const {storage_key} = await library().db.get('SELECT * FROM attachments');
  const file = await library().api.authorized((headers) =>
    httpClient(server().url).call(
      'GET',
      `/files/${storage_key}`,
      undefined,
      headers,
    ),
  );
  expect(file.bytes).toEqual(pdfBytes());
  const page = await httpClient(server().url).call('GET', '/p/open-door');
  expect(page.text).toContain('Village preacher');
  await openTab('Settings');
  await press('Public profile');
  expect(await screen.findByLabelText('Bio')).toHaveDisplayValue(
    'Village preacher',
  );
});

test('everything is sent after a plain copy of an older folder, which keeps its epoch', async () => {
  const older = await copyData();
  const {phone, account} = await signUp();
  await createSermon('Grace Enough');
  await syncNow();
  await replaceData(older);
  rmSync(older, {recursive: true});

  await launchApp(phone);
  await enterAgain(account, 'Create account');
  await signIn(account);
  expect(await screen.findByText('Grace Enough')).toBeOnTheScreen();
});

test('when the server gets its data back, the device carries on by itself', async () => {
  const {phone} = await signUp();
  await quitApp();
  const whole = await copyData();
  await replaceData();
  await launchApp(phone);
  await screen.findByText(LOST);
  await createSermon('Meanwhile');

  await replaceData(whole);
  rmSync(whole, {recursive: true});
  await comeOnline(phone);
  await screen.findByText('Synced');
  expect(screen.queryByText(LOST)).not.toBeOnTheScreen();
});

test('a device that was signed out before the loss can still open its library', async () => {
  const {phone, account} = await signUp();
  await createSermon('Grace Enough');
  await signOutElsewhere();
  await launchApp(phone);
  await screen.findByText(/This device was signed out/);
  expect(screen.queryByText('Open that library')).not.toBeOnTheScreen();

  await replaceData();
  await launchApp(phone);
  await press('Open that library');
  await enterAgain(account, 'Create account');
  await signIn(account);
  expect(await screen.findByText('Grace Enough')).toBeOnTheScreen();
});
