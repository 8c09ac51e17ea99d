import {act, screen, waitFor} from '@testing-library/react-native';
import {addEngagement} from '../../data/database/engagements.js';
import {
  createSermon,
  fill,
  launchApp,
  launchNewPhone,
  library,
  openTab,
  press,
  signIn,
  signUp,
  submitAccount,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {directFetch} from '../../jest/phone.js';

const server = withRealServer();

async function visit(slug) {
  const answer = await directFetch(`${server().url}/p/${slug}`, {
    headers: {accept: 'application/json'},
  });
  return answer.ok ? answer.json() : null;
}

/** A tablet and a phone that both hold what `prepare` makes. The tablet is left open. */
async function twoDevices(prepare) {
  const {phone: tablet, account} = await signUp({phoneName: 'Study tablet'});
  await prepare();
  await syncNow();
  const phone = await signIn(account);
  await launchApp(tablet);
  return {tablet, phone};
}

/** Sends what the open device did, and opens `phone` without a signal. */
async function fallBehindOn(phone) {
  await syncNow();
  phone.setOnline(false);
  await launchApp(phone);
}

async function reconnect(phone) {
  await act(async () => phone.setOnline(true));
  await syncNow();
}

async function reopen(phone) {
  await launchApp(phone);
  await syncNow();
}

const expectValue = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));

async function editSermon(edit) {
  await press(/Grace Enough/);
  await press('Edit');
  await edit();
  await press('Save');
  await screen.findByRole('button', {name: 'Preach'});
}

async function openProfile() {
  await openTab('Settings');
  await press('Public profile');
}

async function saveProfile(fields) {
  for (const [label, text] of Object.entries(fields)) {
    await fill(label, text);
  }
  await press('Save');
  await screen.findByText('Saved.');
}

async function switchProfileOn() {
  await press('Show my profile', 'switch');
  await screen.findByRole('switch', {name: 'Show my profile', checked: true});
}

async function publishSermon() {
  await press('Choose sermons');
  await press(/Grace Enough/, 'checkbox');
  await press('Done');
  await screen.findByRole('button', {name: 'Remove Grace Enough'});
}

const bookChapel = () =>
  act(() =>
    addEngagement(library().db, {
      church: 'Hill Chapel',
      starts_at: '2020-05-03T10:00:00.000Z',
      honorarium_minor: 10000,
      currency: 'USD',
    }),
  );

async function openEngagement() {
  await openTab('Engagements');
  await press(/3 May 2020/);
  await screen.findByLabelText('Notes');
}

async function saveEngagement() {
  await press('Save');
  await waitFor(() =>
    expect(screen.queryByTestId('engagementForm')).not.toBeOnTheScreen(),
  );
}

test('a finished manuscript stands when a device that is behind marks it ready and publishes it', async () => {
  const {tablet, phone} = await twoDevices(async () => {
    await createSermon('Grace Enough');
    await openProfile();
    await fill('Link name', 'finished');
    await switchProfileOn();
  });
  await editSermon(async () => {
    await press('Write the manuscript');
    await fill('Manuscript', 'The whole sermon.');
    await press('Back');
  });
  await fallBehindOn(phone);
  await press(/Grace Enough/);
  await press('Mark ready');
  await screen.findByText('Ready');
  await launchApp(phone);
  await openProfile();
  await publishSermon();
  await reconnect(phone);

  expect((await visit('finished')).sermons).toHaveLength(1);
  for (const device of [phone, tablet]) {
    await reopen(device);
    await press(/Grace Enough/);
    await screen.findByText('Ready');
    expect(screen.queryByText(/two devices/)).not.toBeOnTheScreen();
    await press('Preach');
    expect(await screen.findByText('The whole sermon.')).toBeOnTheScreen();
  }
});

test.each(['behind', 'online, in a form left open'])(
  'Paid and a corrected amount stand beside a note from a device that is %s',
  async (how) => {
    const {tablet, phone} = await twoDevices(bookChapel);
    await openEngagement();
    await fill('Honorarium', '150');
    await press('Paid', 'checkbox');
    await saveEngagement();
    await fallBehindOn(phone);
    await openEngagement();
    await fill('Notes', 'Park behind the hall');
    if (how !== 'behind') {
      await reconnect(phone);
    }
    await saveEngagement();
    await reconnect(phone);

    for (const device of [phone, tablet]) {
      await reopen(device);
      await openEngagement();
      await expectValue('Notes', 'Park behind the hall');
      await expectValue('Honorarium', '150.00');
      expect(screen.getByRole('checkbox', {name: 'Paid'})).toBeChecked();
    }
  },
);

test.each(['behind', 'online, in a form left open'])(
  'notes that a device replaces while %s can be put back',
  async (how) => {
    const {tablet, phone} = await twoDevices(bookChapel);
    await openEngagement();
    await fill('Notes', 'Ask for Ruth');
    await saveEngagement();
    await fallBehindOn(phone);
    await openEngagement();
    await fill('Notes', 'Bring robes');
    if (how !== 'behind') {
      await reconnect(phone);
    }
    await saveEngagement();
    await reconnect(phone);

    await reopen(tablet);
    await openEngagement();
    await screen.findByText(/replaced these notes, written on Study tablet/);
    await press('Put it back');
    await expectValue('Notes', 'Bring robes\n\nAsk for Ruth');
    await saveEngagement();
    await openEngagement();
    await fill('Notes', '');
    expect(screen.queryByText('Ask for Ruth')).not.toBeOnTheScreen();
  },
);

test('the page stays on, with its sermon, when a device that is behind fixes the bio and a note', async () => {
  const {tablet, phone} = await twoDevices(async () => {
    await createSermon('Grace Enough');
    await openProfile();
    await saveProfile({'Link name': 'stays-on', Bio: 'Curat'});
  });
  await openProfile();
  await switchProfileOn();
  await publishSermon();
  await fallBehindOn(phone);
  await editSermon(() => fill('Notes', 'Slow down'));
  await launchApp(phone);
  await openProfile();
  await saveProfile({Bio: 'Curate'});
  await reconnect(phone);

  expect(await visit('stays-on')).toMatchObject({
    bio: 'Curate',
    sermons: [{title: 'Grace Enough'}],
  });
  await reopen(tablet);
  await press(/Grace Enough/);
  expect(await screen.findByText('Slow down')).toBeOnTheScreen();
});

test.each(['behind', 'online, in a form left open'])(
  'a bio that a device replaces while %s is shown until it is dismissed',
  async (how) => {
    const {phone} = await twoDevices(async () => {
      await openProfile();
      await saveProfile({'Link name': `bio-${how.length}`, Bio: 'Deacon'});
    });
    await openProfile();
    await saveProfile({Bio: 'Curate'});
    await fallBehindOn(phone);
    await openProfile();
    await fill('Bio', 'Vicar');
    if (how !== 'behind') {
      await reconnect(phone);
    }
    await saveProfile({});
    await reconnect(phone);

    await screen.findByText(/replaced this bio, written on Study tablet/);
    expect(screen.getByText('Curate')).toBeOnTheScreen();
    await press('Dismiss');
    await waitFor(() => expect(screen.queryByText('Curate')).toBeNull());
    await expectValue('Bio', 'Vicar');
  },
);

test('a live profile is whole after a new device switches it on before its first pull', async () => {
  const {account} = await signUp();
  await openProfile();
  await saveProfile({
    'Link name': 'live',
    'Ministry role': 'Vicar',
    Bio: 'Since 1990.',
  });
  await switchProfileOn();
  await syncNow();

  const phone = await launchNewPhone();
  const phoneFetch = fetch;
  const failingSync = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      url.includes('/sync/')
        ? Promise.reject(new TypeError('Network request failed'))
        : phoneFetch(url, options),
    );
  await submitAccount(account, 'Sign in');
  await openProfile();
  await switchProfileOn();
  failingSync.mockRestore();
  await reconnect(phone);

  expect(await visit('live')).toMatchObject({
    role: 'Vicar',
    bio: 'Since 1990.',
  });
  await expectValue('Link name', 'live');
});

test('of two replacements of the main passage, the later is main, in public too', async () => {
  const replaceWith = (reference) =>
    editSermon(async () => {
      await press('Remove Psalm 23');
      await fill('Scripture', reference);
    });
  const {tablet, phone} = await twoDevices(async () => {
    await createSermon('Grace Enough', 'Psalm 23');
    await openProfile();
    await fill('Link name', 'passage');
    await switchProfileOn();
    await publishSermon();
  });
  await replaceWith('John 10:11');
  await fallBehindOn(phone);
  await replaceWith('Luke 15:4');
  await reconnect(phone);

  expect((await visit('passage')).sermons[0].passage).toBe('Luke 15:4');
  await reopen(tablet);
  await screen.findByText('Luke 15:4');
  expect(screen.queryByText('John 10:11')).not.toBeOnTheScreen();
  await press(/Grace Enough/);
  expect(await screen.findByText('John 10:11')).toBeOnTheScreen();
});

test('a sermon that is ready is ready again when another device unarchives it', async () => {
  const {phone: tablet, account} = await signUp();
  await createSermon('Grace Enough');
  await press(/Grace Enough/);
  await press('Mark ready');
  await screen.findByText('Ready');
  await press('Archive');
  await screen.findByRole('button', {name: 'Unarchive'});
  await syncNow();

  await signIn(account);
  await fill('Search', 'grace');
  await press(/Grace Enough/);
  await press('Unarchive');
  await screen.findByText('Ready');
  await syncNow();
  await reopen(tablet);
  await press(/Grace Enough/);
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});
