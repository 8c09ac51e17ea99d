import {screen, waitFor} from '@testing-library/react-native';
import {
  comeOnline,
  createSermon,
  fill,
  launchApp,
  openTab,
  press,
  signIn,
  signUp,
  submitAccount,
  withRealServer,
} from '../../jest/app.js';
import {storedBytes} from '../../jest/phone.js';

withRealServer();
const NEW_PASSWORD = 'a different phrase';

async function openAccount() {
  await openTab('Settings');
  await press('Name and password');
}

async function changePassword(current) {
  await fill('Current password', current);
  await fill('New password', NEW_PASSWORD);
  await press('Change password');
}

/** Leaves `tablet` signed out by a new password, and the app open on the phone that set it. */
async function signOutTablet() {
  const {phone: tablet, account} = await signUp();
  await createSermon('Naphtali');
  const phone = await signIn(account);
  await openAccount();
  await changePassword('not my password');
  await screen.findByText('That is not your current password.');
  await changePassword(account.password);
  await screen.findByText('Your password has been changed.');
  await launchApp(tablet);
  await screen.findByText(/This device was signed out/);
  await comeOnline(phone);
  await screen.findByText('Synced');
  return {tablet, account};
}

test('a new display name shows at once, and reaches the other devices', async () => {
  const {phone: tablet, account} = await signUp();
  await signIn(account);
  await openAccount();
  await fill('Display name', ' ');
  await press('Change name');
  await screen.findByText('Display name is required');
  await fill('Display name', 'Travelling Preacher');
  await press('Change name');
  await screen.findByText('Your name has been changed.');
  await press('Back');
  await screen.findByText('Travelling Preacher');

  await comeOnline(tablet);
  await openTab('Settings');
  expect(await screen.findByText('Travelling Preacher')).toBeOnTheScreen();
});

test('a new password keeps this device signed in, and the others need it', async () => {
  const {tablet, account} = await signOutTablet();
  await launchApp(tablet);
  await submitAccount({...account, password: NEW_PASSWORD}, 'Sign in');
  expect(await screen.findByText('Naphtali')).toBeOnTheScreen();
});

test('a device that was signed out clears a deleted account when it next connects', async () => {
  const {tablet, account} = await signOutTablet();
  await openTab('Settings');
  await press('Delete account');
  await fill('Type DELETE to confirm', 'delete');
  await press('Delete everything');
  await screen.findByText(/The account was deleted/);

  tablet.setOnline(false);
  await launchApp(tablet);
  expect(storedBytes(tablet)).toContain('Naphtali');
  tablet.setOnline(true);
  await screen.findByText(/The account was deleted/);
  await waitFor(() => expect(storedBytes(tablet)).not.toContain(account.email));
  expect(storedBytes(tablet)).not.toContain('Naphtali');
});
