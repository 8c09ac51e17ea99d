import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import App from '../App.js';
import {refreshToken} from '../data/account/tokens.js';
import {createRuntime} from '../data/createRuntime.js';
import {httpClient} from './httpClient.js';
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
export async function startApp(phone = currentPhone()) {
  await quitApp();
  switchPhone(phone);
  const runtime = createRuntime();
  running = {runtime, view: render(<App runtime={runtime} />)};
}

/** The same, and waits for the first screen. */
export async function launchApp(phone) {
  await startApp(phone);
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

/** Picks a value in the PickerField with this testID. */
export async function choose(field, value) {
  const picker = within(await screen.findByTestId(field));
  fireEvent.press(picker.getByTestId('ios_touchable_wrapper'));
  const wheel = screen.getByTestId('ios_picker');
  const newIndex = wheel.props.items.findIndex((item) => item.value === value);
  fireEvent(wheel, 'change', {nativeEvent: {newValue: value, newIndex}});
  fireEvent.press(screen.getByTestId('done_button'));
}

/** Turns the wheels of the engagement form's date. */
export async function pickDate(date) {
  await press('Date');
  fireEvent(screen.getByTestId('dateTimePicker'), 'valueChange', {}, date);
  await press('Done');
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

/** Starts the app on `phone` with signal, and waits for its sync. */
export async function comeOnline(phone) {
  phone.setOnline(true);
  await launchApp(phone);
  await syncNow();
}

/** Signs out of a library that has nothing unsent. */
export async function signOut() {
  await openTab('Settings');
  await press('Sign out');
  await press('Sign out and clear');
  await screen.findByText('Welcome back');
}

/** Quits the app, and has the server sign its phone out. */
export async function signOutElsewhere() {
  await quitApp();
  await httpClient(server.url).call('POST', '/auth/signout', {
    refresh_token: await refreshToken.read(),
  });
}

/** Lets `answer(url, request)` reply in the server's place, unless it gives nothing. */
export function intercept(answer) {
  const send = global.fetch;
  return jest
    .spyOn(global, 'fetch')
    .mockImplementation(
      async (url, request) => answer(url, request) || send(url, request),
    );
}
