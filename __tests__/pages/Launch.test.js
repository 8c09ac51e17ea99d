import {readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import * as sqlite from '@op-engineering/op-sqlite';
import {screen, waitFor} from '@testing-library/react-native';
import {
  createSermon,
  library,
  openTab,
  press,
  quitApp,
  signUp,
  startApp,
  submitAccount,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {httpClient} from '../../jest/httpClient.js';
import {storedBytes} from '../../jest/phone.js';

const server = withRealServer();
afterEach(() => jest.restoreAllMocks());
const DAMAGE = 'What is left of the library. '.repeat(200);
const LOCKED = new Error('[op-sqlite] Failed. Original error: file is locked');

async function damageLibrary() {
  const {phone, account} = await signUp();
  await createSermon('Grace Enough');
  await syncNow();
  await quitApp();
  const folder = join(phone.folder, 'documents/databases');
  writeFileSync(join(folder, readdirSync(folder)[0]), DAMAGE);
  await startApp(phone);
  await screen.findByText('Your library could not be opened');
  return {phone, account};
}

/** Rewrites the phone's saved session as the first release left it. */
function asFirstRelease(phone, fields) {
  const key = 'persist:session';
  const {libraries, ...saved} = JSON.parse(phone.asyncStorage.get(key));
  for (const [name, value] of Object.entries(fields)) {
    saved[name] = JSON.stringify(value);
  }
  phone.asyncStorage.set(key, JSON.stringify(saved));
}

test('a library that cannot be opened gives the cause, and can be tried again', async () => {
  await signUp();
  await createSermon('Grace Enough');
  await quitApp();
  jest.spyOn(sqlite, 'openAsync').mockRejectedValueOnce(LOCKED);

  await startApp();
  expect(
    await screen.findByText(/could not be read or written \(file is locked\)/),
  ).toBeOnTheScreen();
  await press('Try again');
  expect(await screen.findByText('Grace Enough')).toBeOnTheScreen();
});

test('a fresh download sets the damaged file aside, until sign-out clears it too', async () => {
  const {phone} = await damageLibrary();
  await press('Download a fresh copy');
  await press('Set aside and download');
  await screen.findByText('Grace Enough');
  await startApp(phone);
  await screen.findByText('Grace Enough');
  expect(storedBytes(phone)).toContain(DAMAGE);

  await openTab('Settings');
  await press('Sign out');
  await screen.findByText(/the library that was set aside/);
  await press('Sign out and lose it');
  await screen.findByText('Welcome back');
  expect(storedBytes(phone)).not.toMatch(/What is left|Grace Enough/);
});

test('a sound library is not set aside when no file at all can be opened', async () => {
  const {phone} = await signUp();
  phone.setOnline(false);
  await createSermon('Never synced');
  await quitApp();
  const opening = jest.spyOn(sqlite, 'openAsync').mockRejectedValue(LOCKED);
  await startApp();
  await press('Download a fresh copy');
  await press('Set aside and download');
  await waitFor(() => expect(opening).toHaveBeenCalledTimes(3));

  opening.mockRestore();
  await press('Try again');
  expect(await screen.findByText('Never synced')).toBeOnTheScreen();
});

test('a damaged library can be signed out of, and in to again', async () => {
  const {phone, account} = await damageLibrary();
  await press('Sign out');
  await screen.findByText(/this library, which cannot be read/);
  await press('Sign out and lose it');
  await screen.findByText('Welcome back');
  expect(storedBytes(phone)).not.toContain(DAMAGE);
  await submitAccount(account, 'Sign in');
  expect(await screen.findByText('Grace Enough')).toBeOnTheScreen();
});

describe('a session that the first release saved', () => {
  async function writeAndQuit() {
    const {phone, account} = await signUp();
    phone.setOnline(false);
    await createSermon('Naphtali');
    const {id} = library().account;
    await quitApp();
    return {phone, account, id};
  }

  test('opens with its unsent work', async () => {
    const {phone} = await writeAndQuit();
    asFirstRelease(phone, {accountToErase: null});
    await startApp(phone);
    expect(await screen.findByText('Naphtali')).toBeOnTheScreen();
  });

  test('finishes a sign-out that was cut short', async () => {
    const {phone, id} = await writeAndQuit();
    asFirstRelease(phone, {account: null, accountToErase: id});
    await startApp(phone);
    await screen.findByText('Welcome back');
    expect(storedBytes(phone)).not.toContain('Naphtali');
  });

  test('clears an account that was deleted after it had been signed out', async () => {
    const {phone, account} = await writeAndQuit();
    asFirstRelease(phone, {account: null, lastEmail: account.email});
    phone.setOnline(true);
    const {body} = await httpClient(server().url).call(
      'POST',
      '/auth/signin',
      account,
    );
    await httpClient(server().url, body.access_token).call(
      'DELETE',
      '/account',
    );
    await startApp(phone);
    await screen.findByText(/The account was deleted/);
    await waitFor(() => expect(storedBytes(phone)).not.toContain('Naphtali'));
  });
});
