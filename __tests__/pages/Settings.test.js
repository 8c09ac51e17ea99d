import {act, screen, waitFor} from '@testing-library/react-native';
import {refreshToken} from '../../data/account/tokens.js';
import {addSermons} from '../../data/database/addSermons.js';
import {indexPending} from '../../data/database/search/catchUp.js';
import {readSecret} from '../../data/device/secrets.js';
import {
  createSermon,
  fill,
  launchApp,
  library,
  openTab,
  press,
  quitApp,
  signIn,
  signOut,
  signUp,
  submitAccount,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {directFetch, storedBytes} from '../../jest/phone.js';
import {newAccount, startServerProcess} from '../../jest/server.js';

const server = withRealServer();

const post = (path, body) =>
  directFetch(server().url + path, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
const addSermon = (sermon) =>
  act(() => library().db.write((tx) => addSermons(tx, [sermon])));

test('says what is waiting without signal, and syncs by itself on reconnect and after a save', async () => {
  const {phone} = await signUp();
  act(() => phone.setOnline(false));
  await addSermon({title: 'Written in the vestry'});
  await openTab('Settings');
  expect(
    await screen.findByText('1 change is waiting. No connection.'),
  ).toBeOnTheScreen();
  expect([...phone.asyncStorage.values()].join()).not.toContain('vestry');

  act(() => phone.setOnline(true));
  expect(await screen.findByText('Synced')).toBeOnTheScreen();

  await addSermon({title: 'Written at home'});
  await waitFor(async () =>
    expect(await library().db.all('SELECT row_id FROM outbox')).toEqual([]),
  );
});

test('a background turn brings in what another device wrote, and the open screen shows it', async () => {
  const {phone, account} = await signUp();
  const {access_token} = await (await post('/auth/signin', account)).json();
  const time = new Date().toISOString();
  await directFetch(`${server().url}/sync/push`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${access_token}`,
    },
    body: JSON.stringify({
      device_id: 'tablet',
      device_name: 'Tablet',
      changes: [
        {
          table: 'sermons',
          base_updated_at: null,
          row: {
            id: 'one',
            title: 'From the tablet',
            created_at: time,
            updated_at: time,
          },
        },
      ],
    }),
  });
  await act(() => phone.runBackgroundFetch());
  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

test('signing out warns about unsent work, then clears the device and revokes the token', async () => {
  const {phone, account} = await signUp();
  const token = await refreshToken.read();
  expect([...phone.asyncStorage.values()].join()).not.toContain(token);
  act(() => phone.setOnline(false));
  await addSermon({title: 'Zebulun', manuscript: 'The quetzal sings.'});
  await act(() => indexPending(library().db));
  expect(storedBytes(phone)).toContain('quetzal');

  await openTab('Settings');
  await press('Sign out');
  expect(await screen.findByText('1 unsynced change')).toBeOnTheScreen();
  await press('Sign out and lose it');
  await screen.findByText('Welcome back');
  expect(storedBytes(phone)).not.toMatch(/quetzal|zebulun/i);
  expect(storedBytes(phone)).not.toContain(account.email);

  phone.setOnline(true);
  await launchApp(phone);
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  expect((await post('/auth/refresh', {refresh_token: token})).status).toBe(
    401,
  );
});

test('signing out asks first, even with nothing unsent', async () => {
  await signUp();
  await openTab('Settings');
  await press('Sign out');
  await screen.findByText(/^Everything is synced/);
  await press('Stay signed in');
  await openTab('Library');
  expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
});

test('a sign-out reaches its server although an earlier server has gone for good', async () => {
  const {account} = await signUp();
  const leaveServer = async () => {
    await signOut();
    await press('Change server');
  };
  await leaveServer();
  const gone = await startServerProcess();
  try {
    await fill('Server address', gone.url);
    await press('Sign up');
    await fill('Display name', account.display_name);
    await submitAccount(account, 'Create account');
  } finally {
    await gone.close();
  }
  await leaveServer();
  await fill('Server address', server().url);
  await submitAccount(account, 'Sign in');
  const token = await refreshToken.read();

  await leaveServer();
  await waitFor(async () =>
    expect(await readSecret('retired-tokens')).not.toContain(token),
  );
  expect((await post('/auth/refresh', {refresh_token: token})).status).toBe(
    401,
  );
});

test('a refused device returns to Welcome, and its unsent work waits for the same account alone', async () => {
  const {phone, account} = await signUp();
  act(() => phone.setOnline(false));
  await createSermon('Saturday night');
  await quitApp();
  await post('/auth/signout', {refresh_token: await refreshToken.read()});
  phone.setOnline(true);
  await launchApp(phone);
  expect(
    await screen.findByText(/This device was signed out/),
  ).toBeOnTheScreen();

  await press('Sign up');
  await fill('Display name', 'Someone else');
  await submitAccount(newAccount(), 'Create account');
  expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
  await signOut();

  await submitAccount(account, 'Sign in');
  await signIn(account);
  expect(await screen.findByText('Saturday night')).toBeOnTheScreen();
});

test('deleting the account needs the typed word, and sends other devices to Welcome', async () => {
  const {phone: tablet, account} = await signUp();
  await addSermon({title: 'Naphtali'});
  await syncNow();
  await signIn(account);
  await openTab('Settings');
  await press('Delete account');
  await press('Delete everything');
  expect(
    await screen.findByText('Type the word DELETE to go on'),
  ).toBeOnTheScreen();
  await fill('Type DELETE to confirm', 'delete');
  await press('Delete everything');
  expect(await screen.findByText(/The account was deleted/)).toBeOnTheScreen();

  await launchApp(tablet);
  expect(await screen.findByText(/The account was deleted/)).toBeOnTheScreen();
  expect(storedBytes(tablet)).not.toContain('Naphtali');
  expect((await post('/auth/signin', account)).status).toBe(401);
});

test('a deleted sermon comes back from Recently deleted', async () => {
  await signUp();
  await addSermon({title: 'The Lost Coin'});
  await press(/The Lost Coin/);
  await press('Delete');
  await press('Delete sermon');
  await screen.findByText('No sermons yet');
  await openTab('Settings');
  await press('Recently deleted');
  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  await press('Restore The Lost Coin');
  await screen.findByText('Nothing deleted lately');
  await openTab('Library');
  expect(await screen.findByText('The Lost Coin')).toBeOnTheScreen();
});
