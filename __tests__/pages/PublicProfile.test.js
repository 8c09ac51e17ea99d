import {act, screen} from '@testing-library/react-native';
import {addSermons} from '../../data/database/addSermons.js';
import {addEngagement} from '../../data/database/engagements.js';
import {readProfile} from '../../data/database/profile.js';
import {deleteSermon, updateSermon} from '../../data/database/sermons.js';
import {
  fill,
  library,
  openTab,
  press,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {directFetch} from '../../jest/phone.js';
import {parseReferences} from '../../logic/scripture/index.js';

const server = withRealServer();

async function visit(slug) {
  const answer = await directFetch(`${server().url}/p/${slug}`, {
    headers: {accept: 'text/html'},
  });
  return {status: answer.status, text: await answer.text()};
}

async function switchOn(slug) {
  await openTab('Settings');
  await press('Public profile');
  await fill('Link name', slug);
  await press('Show my profile', 'switch');
}

test('acceptance check 9: public profile privacy', async () => {
  const {phone} = await signUp();
  await act(async () => {
    const [sermon_id] = await library().db.write((tx) =>
      addSermons(tx, [
        {
          title: 'Grace Enough',
          summary: 'Strength in weakness.',
          notes: 'Keep this quiet',
          manuscript: 'Keep this quiet too',
          references: parseReferences('2 Cor 12:9'),
        },
        {title: 'Unpublished'},
      ]),
    );
    await addEngagement(library().db, {
      sermon_id,
      church: 'Hill Chapel',
      starts_at: '2020-05-03T10:00:00.000Z',
      honorarium_minor: 765400,
      currency: 'USD',
    });
  });
  await switchOn(' Open-Door ');
  await press('Choose sermons');
  await press('Grace Enough', 'checkbox');
  await press('Done');
  await screen.findByRole('button', {name: 'Remove Grace Enough'});
  await syncNow();

  const {status, text} = await visit('open-door');
  expect(status).toBe(200);
  for (const shown of [
    'Grace Enough',
    'Strength in weakness.',
    '2 Corinthians 12:9',
  ]) {
    expect(text).toContain(shown);
  }
  expect(text).not.toMatch(
    /Keep this quiet|Unpublished|Hill Chapel|7,?654|example\.org/,
  );
  await press('Copy link');
  expect(phone.clipboard).toBe(`${server().url}/p/open-door`);
});

test('acceptance check 10: profile off, and it says so while the page is still visible', async () => {
  const {phone} = await signUp();
  await switchOn('closing-door');
  await fill('Bio', 'Typed while saving');
  await screen.findByText('Your profile is visible.');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Typed while saving');

  act(() => phone.setOnline(false));
  await fill('Link name', '!');
  await press('Show my profile', 'switch');
  expect(
    await screen.findByText(/the page is still visible/),
  ).toBeOnTheScreen();
  expect((await visit('closing-door')).status).toBe(200);

  act(() => phone.setOnline(true));
  await screen.findByText('Your profile is off.');
  const {status, text} = await visit('closing-door');
  expect(status).toBe(404);
  expect(text).toContain('This profile is not available');
});

test('a taken link name is refused at once with signal, and at the next sync without', async () => {
  await signUp();
  await switchOn('one-door');
  await screen.findByText('Your profile is visible.');

  const {phone} = await signUp();
  await switchOn('one-door');
  expect(
    await screen.findByText('That link name is in use.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Your profile is off.')).toBeOnTheScreen();

  act(() => phone.setOnline(false));
  await press('Show my profile', 'switch');
  await screen.findByText(/will appear once this device has synced/);
  act(() => phone.setOnline(true));
  await syncNow();
  await press('Back');
  await press('See what was refused');
  await press('Public profile, That link name is in use.');
  await fill('Link name', 'other-door');
  await press('Save');
  await screen.findByText('Your profile is visible.');
  expect((await visit('other-door')).status).toBe(200);
});

const addToLibrary = (sermons) =>
  act(() => library().db.write((tx) => addSermons(tx, sermons)));

test('a page that is off is never said to be visible', async () => {
  const {phone} = await signUp();
  await switchOn('shut-door');
  await screen.findByText('Your profile is visible.');
  await press('Show my profile', 'switch');
  await screen.findByText('Your profile is off.');

  act(() => phone.setOnline(false));
  await press('Show my profile', 'switch');
  await screen.findByText(/will appear once this device has synced/);
  await press('Show my profile', 'switch');
  await screen.findByText('Your profile is off.');
  expect((await visit('shut-door')).status).toBe(404);
});

test('the screen says when the page is behind, and only then', async () => {
  const {phone} = await signUp();
  await switchOn('slow-door');
  await screen.findByText('Your profile is visible.');
  const {db} = library();
  async function afterOffline(change) {
    await syncNow();
    act(() => phone.setOnline(false));
    await act(change);
    const {visibility} = await readProfile(db);
    act(() => phone.setOnline(true));
    return visibility;
  }

  act(() => phone.setOnline(false));
  const [id] = await addToLibrary([{title: 'Grace Enough', is_public: true}]);
  await screen.findByText(/Your latest changes have not synced/);
  act(() => phone.setOnline(true));
  await screen.findByText('Your profile is visible.');
  const preached = {
    sermon_id: id,
    church: 'Hill Chapel',
    starts_at: '2020-05-03T10:00:00.000Z',
  };
  expect([
    await afterOffline(() => updateSermon(db, id, {notes: 'Private'})),
    await afterOffline(() => addEngagement(db, preached)),
    await afterOffline(() => updateSermon(db, id, {is_public: false})),
    await afterOffline(() => updateSermon(db, id, {title: 'Now private'})),
  ]).toEqual(['visible', 'behind', 'behind', 'visible']);
});

test('with 300 published the list stays short, and an archived one can be withdrawn', async () => {
  await signUp();
  await addToLibrary([
    ...Array.from({length: 299}, (_, index) => ({
      title: `Sermon ${index}`,
      is_public: true,
    })),
    {title: 'Yesterday', status: 'archived', is_public: true},
  ]);
  await switchOn('wide-door');
  await screen.findByText('Show more (292 not shown)');
  await screen.findByText('Copy link');
  const buttons = screen.getAllByRole('button');
  expect(
    buttons.indexOf(screen.getByRole('button', {name: 'Copy link'})),
  ).toBeLessThan(
    buttons.indexOf(screen.getByRole('button', {name: 'Remove Sermon 0'})),
  );

  await press('Choose sermons');
  await press('Yesterday (archived)', 'checkbox');
  await screen.findByRole('checkbox', {
    name: 'Yesterday (archived)',
    checked: false,
  });
  await press('Done');
  await screen.findByText('Show more (291 not shown)');
});

test('restoring a deleted public sermon says that it is public again', async () => {
  await signUp();
  const [id] = await addToLibrary([{title: 'The Lost Coin', is_public: true}]);
  await switchOn('back-door');
  await screen.findByText('Your profile is visible.');
  await act(() => deleteSermon(library().db, id));
  await syncNow();
  await press('Back');
  await press('Recently deleted');
  await press('Restore The Lost Coin');
  await screen.findByText('“The Lost Coin” is back, and is public again.');
  await syncNow();
  expect((await visit('back-door')).text).toContain('The Lost Coin');
});
