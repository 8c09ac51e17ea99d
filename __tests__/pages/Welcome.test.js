import {screen} from '@testing-library/react-native';
import {
  fill,
  launchApp,
  launchNewPhone,
  press,
  signIn,
  signOut,
  signUp,
  submitAccount,
  withRealServer,
} from '../../jest/app.js';
import {createPhone} from '../../jest/phone.js';

const server = withRealServer();

test('shows no library before sign-in, and names what is missing', async () => {
  await launchNewPhone();
  expect(screen.queryByRole('tab')).toBeNull();
  await press('Sign in');
  expect(await screen.findByText('E-mail is required')).toBeOnTheScreen();
  expect(screen.getByText('Password is required')).toBeOnTheScreen();

  await press('Sign up');
  await fill('E-mail', 'nobody');
  await fill('Password', 'short');
  await press('Create account');
  expect(await screen.findByText('Display name is required')).toBeOnTheScreen();
  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText(/needs 8 to/)).toBeOnTheScreen();
});

test("shows the server's refusal inline, and ignores case and spaces in the e-mail", async () => {
  const {account} = await signUp();
  await launchNewPhone();
  await fill('E-mail', account.email);
  await fill('Password', 'not the password');
  await press('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/password/i);

  await signIn({...account, email: ` ${account.email.toUpperCase()} `});
  expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
});

test('opens with no signal for someone who is signed in', async () => {
  const {phone} = await signUp();
  phone.setOnline(false);
  await launchApp(phone);
  expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
  expect(
    await screen.findByText(/Not synced.*No connection/),
  ).toBeOnTheScreen();
});

test('asks for the server when the build has none, and remembers it', async () => {
  const {account} = await signUp();
  const phone = createPhone();
  await launchApp(phone);
  await fill('Server address', ` ${server().url}/ `);
  await submitAccount(account, 'Sign in');
  await launchApp(phone);
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('answers a reset request the same way for any address', async () => {
  await launchNewPhone();
  await press('Forgot password?');
  await fill('E-mail', 'unknown@example.org');
  await press('Send reset link');
  expect(
    await screen.findByText(/If that address has an account/),
  ).toBeOnTheScreen();
});

test('only a device that has been signed in says "Welcome back"', async () => {
  await launchNewPhone();
  await screen.findByText('Welcome');
  expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen();
  await signUp();
  await signOut();
  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});
