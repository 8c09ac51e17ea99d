import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../App.js';
import {createRuntime} from '../data/createRuntime.js';
import {createPhone, currentPhone, switchPhone} from './phone.js';
import {newAccount, startServerProcess} from './server.js';

let running = null;
let server;

/** Gives a test file one real server, and closes the app after each test. */
export function withRealServer(env) {
  beforeAll(async () => {
    server = await startServerProcess(env);
  });
  afterEach(quitApp);
  afterAll(() => server.close());
  return () => server;
}

export async function quitApp() {
  if (running) {
    const {view, runtime} = running;
    running = null;
    view.unmount();
    await runtime.accounts.shutDown();
  }
}

/** Starts the app afresh on `phone`, quitting it wherever it was running. */
export async function launchApp(phone = currentPhone()) {
  await quitApp();
  switchPhone(phone);
  const runtime = createRuntime();
  running = {runtime, view: render(<App runtime={runtime} />)};
  await waitFor(() =>
    expect(screen.queryByTestId('launch')).not.toBeOnTheScreen(),
  );
}

/** The running app's `{db, api, sync}`, for filling a library or checking what is stored. */
export const library = () => running.runtime.accounts.library();

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, {name, disabled: false});
  await act(async () => fireEvent.press(control));
}

export const openTab = (name) => press(name, 'tab');

export async function fill(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export const syncNow = () => act(() => library().sync.syncNow());

export async function launchNewPhone(name) {
  const phone = createPhone({serverUrl: server.url, name});
  await launchApp(phone);
  return phone;
}

export async function submitAccount({email, password}, button) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press(button);
  await screen.findByRole('tab', {name: 'Library'});
  await syncNow();
}

/** A new account on a new phone, open at the Library. */
export async function signUp({phoneName} = {}) {
  const account = newAccount();
  const phone = await launchNewPhone(phoneName);
  await press('Sign up');
  await fill('Display name', account.display_name);
  await submitAccount(account, 'Create account');
  return {phone, account};
}

/** The same account on another new phone, synced and open at the Library. */
export async function signIn(account, {phoneName} = {}) {
  const phone = await launchNewPhone(phoneName);
  await submitAccount(account, 'Sign in');
  return phone;
}

export async function createSermon(title, scripture) {
  await press('New sermon');
  await fill('Title', title);
  if (scripture) {
    await fill('Scripture', scripture);
  }
  await press('Save');
  await screen.findByRole('tab', {name: 'Library'});
}
