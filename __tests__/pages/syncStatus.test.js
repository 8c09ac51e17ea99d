import {act, screen, waitFor} from '@testing-library/react-native';
import {toggleArchived} from '../../data/database/sermons.js';
import {
  comeOnline,
  createSermon,
  fill,
  intercept,
  launchApp,
  launchNewPhone,
  library,
  openTab,
  press,
  signIn,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {directFetch} from '../../jest/phone.js';
import {pdfBytes} from '../../jest/sampleFiles.js';

withRealServer();
afterEach(() => jest.restoreAllMocks());

const answerWith = (status, body = '<h1>Bad Gateway</h1>') =>
  new Response(body, {status});

async function editOffline(phone, label, text) {
  phone.setOnline(false);
  await launchApp(phone);
  await press(/^Grace/);
  await press('Edit');
  await fill(label, text);
  await press('Save');
  await screen.findByRole('button', {name: 'Preach'});
}

async function twoDevices() {
  const {phone: tablet, account} = await signUp();
  await createSermon('Grace Enough');
  await syncNow();
  return {tablet, phone: await signIn(account)};
}

test('a server that never answers is "Not synced" after one time-out, and Sync now tries afresh', async () => {
  await signUp();
  await openTab('Settings');
  const timers = jest.spyOn(global, 'setTimeout');
  let held = 0;
  const silence = intercept(
    (url, {signal}) =>
      new Promise((resolve, reject) => {
        held += 1;
        signal.addEventListener('abort', reject);
      }),
  );
  await press('Sync now');
  await screen.findByText('Syncing');
  await waitFor(() => expect(held).toBe(1));
  const [timeOut] = timers.mock.calls.findLast(([, ms]) => ms === 30_000);
  // As a save does, this queues the next try, which would wait twice as long.
  library().sync.syncNow();
  await act(async () => timeOut());
  await waitFor(() => expect(held).toBe(2));

  expect(screen.getByText('Not synced')).toBeOnTheScreen();
  expect(
    screen.getByText('The server took too long to answer.'),
  ).toBeOnTheScreen();
  silence.mockRestore();
  await press('Sync now');
  await screen.findByText('Synced');
});

test.each([502, 504])('a %i says that the server is away', async (status) => {
  await signUp();
  await openTab('Settings');
  intercept(() => answerWith(status));
  await press('Sync now');
  expect(await screen.findByText(/^The server is away/)).toBeOnTheScreen();
});

test('what an older server cannot store is said to wait for its update', async () => {
  await signUp();
  await createSermon('Grace Enough');
  // The first release's server names no fields in its answers.
  const older = intercept(
    (url, request) =>
      url.includes('/sync/') &&
      directFetch(url, request).then(async (answer) =>
        answerWith(
          answer.status,
          JSON.stringify({...(await answer.json()), fields: undefined}),
        ),
      ),
  );
  await syncNow();
  const sermon = await library().db.get('SELECT id FROM sermons');
  await act(() => toggleArchived(library().db, sermon));
  await openTab('Settings');
  await screen.findByText(/^1 change needs a newer server/);

  older.mockRestore();
  await press('Sync now');
  await screen.findByText('Synced');
});

test('before the first pull, nothing claims that the account is empty', async () => {
  const {account} = await signUp();
  await launchNewPhone();
  const outage = intercept((url) => url.includes('/sync/') && answerWith(502));
  await fill('E-mail', account.email);
  await fill('Password', account.password);
  await press('Sign in');
  await screen.findByText('Waiting for your library');
  expect(screen.queryByText('No sermons yet')).not.toBeOnTheScreen();
  await openTab('Engagements');
  await screen.findByText('Add engagement');
  expect(screen.queryByText('No engagements yet')).not.toBeOnTheScreen();
  await openTab('Settings');
  await press('Public profile');
  await screen.findByText(/does not know yet whether your profile is on/);

  outage.mockRestore();
  await syncNow();
  await screen.findByText('Your profile is off.');
  await openTab('Library');
  await screen.findByText('No sermons yet');
});

test('Settings names the sermon of a failed upload, and Sync now sends it', async () => {
  const {phone} = await signUp();
  const refusal = JSON.stringify({code: 'quota', message: 'No room is left.'});
  const full = intercept(
    (url) => url.endsWith('/files') && answerWith(413, refusal),
  );
  await press('New sermon');
  await fill('Title', 'Easter Morning');
  phone.willPickDocuments({name: 'easter.pdf', content: pdfBytes()});
  await press('Attach');
  await press(/^Document,/);
  await screen.findByText('easter.pdf');
  await press('Save');
  await openTab('Settings');
  await screen.findByText(
    'easter.pdf, of “Easter Morning”, was not uploaded. No room is left.',
  );

  full.mockRestore();
  await press('Sync now');
  await screen.findByText('Synced');
  await waitFor(() =>
    expect(screen.queryByText(/was not uploaded/)).not.toBeOnTheScreen(),
  );
});

test('the Library says when a sermon has a version to review, until it is read', async () => {
  const {tablet, phone} = await twoDevices();
  await editOffline(tablet, 'Title', 'Grace Abounding');
  await editOffline(phone, 'Title', 'Grace Sufficient');
  await comeOnline(phone);
  await comeOnline(tablet);

  const notice = '“Grace Sufficient” has another version to review.';
  await screen.findByText(notice);
  await press('Compare versions');
  await press(/Grace Abounding/);
  await press('Close');
  await press('Back');
  await waitFor(() => expect(screen.queryByText(notice)).not.toBeOnTheScreen());
});

test.each([
  ['Restore', '“Grace Enough” has another version to review.'],
  ['Leave it deleted', 'No sermons yet'],
])(
  'the Library says when a delete elsewhere hid new work: %s',
  async (choice, result) => {
    const {tablet, phone} = await twoDevices();
    await editOffline(tablet, 'Notes', 'The best thought of the week');
    await launchApp(phone);
    await press(/^Grace/);
    await press('Delete');
    await press('Delete sermon');
    await syncNow();
    await comeOnline(tablet);

    const notice =
      /“Grace Enough” was deleted on one device while it had new work/;
    await screen.findByText(notice);
    await press(choice);
    await screen.findByText(result);
    await waitFor(() =>
      expect(screen.queryByText(notice)).not.toBeOnTheScreen(),
    );
  },
);
