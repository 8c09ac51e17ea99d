import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {saveRows} from '../../data/database/edits.js';
import {readEngagement} from '../../data/database/engagements.js';
import {
  createSermon,
  fill,
  library,
  openTab,
  pickDate,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {putEngagement, putSermon} from '../../jest/ministry.js';

withRealServer();

const formIsClosed = () =>
  waitFor(() =>
    expect(screen.queryByTestId('engagementForm')).not.toBeOnTheScreen(),
  );

async function openNewForm() {
  await openTab('Engagements');
  await press('Add engagement');
  await screen.findByLabelText('Church');
}

const storedEngagements = () => library().db.all('SELECT * FROM engagements');

test('acceptance check 4: Engagement moves status', async () => {
  await signUp();
  await createSermon('Grace Enough');
  await press(/Grace Enough/);
  expect(await screen.findByText('Draft')).toBeTruthy();

  await press('Add engagement');
  await pickDate(new Date(2024, 2, 3, 12));
  await fill('Church', 'St Mary’s');
  await press('Save');
  await formIsClosed();

  expect(await screen.findByText('Preached once')).toBeTruthy();

  expect(screen.getByText(/Sun 3 Mar 2024/)).toBeTruthy();
  expect(screen.queryByText('Draft')).toBeNull();
});

test('a sermon’s form opens filled in, and its status turns when the date passes', async () => {
  await signUp();
  const {db} = library();
  const sermon = {title: 'Rest', occasion: 'Lent', default_location: 'York'};
  const sermon_id = await putSermon(db, sermon);
  await press(/Rest/);
  await press('Log it');
  await fill('Church', 'Minster');
  await press('Save');
  await formIsClosed();
  const [stored] = await storedEngagements();
  expect(stored).toMatchObject({
    sermon_id,
    occasion: 'Lent',
    location: 'York',
    honorarium_minor: null,
    currency: null,
  });
  expect(Date.now() - Date.parse(stored.starts_at)).toBeLessThan(120_000);

  const moveTo = (instant) =>
    db.write((tx) =>
      saveRows(tx, 'engagements', [
        {id: stored.id, starts_at: new Date(instant).toISOString()},
      ]),
    );
  await moveTo(Date.now() + 3_600_000);
  await screen.findByText('Draft');
  await moveTo(Date.now() + 500);
  expect(await screen.findByText('Preached once')).toBeTruthy();
});

test('bad input and a full disk are explained, and nothing typed is lost', async () => {
  const {phone} = await signUp();
  await openNewForm();
  await fill('Honorarium', '-5');
  await press('Save');
  expect(await screen.findByText('Church is required')).toBeTruthy();
  expect(screen.getByText('The amount cannot be negative.')).toBeTruthy();

  await fill('Church', 'Bethel');
  await fill('Honorarium', '1,250');
  await screen.findByText('Read as USD 1,250.00');
  await press('Back');
  await press('Keep editing');
  phone.isDiskFull = true;
  await press('Save');
  await screen.findByText(/no storage left/);
  expect(await storedEngagements()).toEqual([]);

  phone.isDiskFull = false;
  const save = screen.getByRole('button', {name: 'Save'});
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await formIsClosed();
  expect(await storedEngagements()).toMatchObject([
    {church: 'Bethel', honorarium_minor: 125000, currency: 'USD'},
  ]);
  expect(await screen.findByText('USD 1,250.00 · Unpaid')).toBeTruthy();
});

test('a known church brings its town and its memory, and a repeat does not block', async () => {
  await signUp();
  const {db} = library();
  const sermon_id = await putSermon(db, {
    title: 'Born Again',
    scripture: 'John 3',
  });
  await putSermon(db, {title: 'So Loved', scripture: 'John 3:16'});
  await putEngagement(db, '2025-01-05T11:00Z', {sermon_id});
  await openNewForm();
  await fill('Church', 'st marys');
  await press('St Mary’s, Leeds');
  expect(screen.getByLabelText('Location').props.value).toBe('Leeds');
  await screen.findByText(
    'Last preached at St Mary’s, Leeds: “Born Again” on 5 Jan 2025.',
  );

  await press('Choose a sermon');
  await fill('Search sermons', 'loved');
  await press(/So Loved/);
  await screen.findByText(
    /heard “Born Again” on an overlapping passage \(John 3\) on 5 Jan 2025/,
  );
  await press('Save');
  await formIsClosed();

  await putEngagement(db, '2025-02-02', {location: 'York'});
  await screen.findByText('February 2025');
  fireEvent.press(screen.getAllByLabelText('History of St Mary’s, Leeds')[0]);
  const history = within(await screen.findByTestId('churchHistory'));
  expect(await history.findAllByTestId('churchHistory.list.row')).toHaveLength(
    2,
  );
  expect(history.getByText('So Loved')).toBeTruthy();
});

test('an edit keeps the engagement’s clock and what another device changed; delete asks', async () => {
  await signUp();
  const {db} = library();
  const start = {
    starts_at: '2026-01-01T05:00:00.000Z',
    utc_offset_minutes: -360,
  };
  const id = await putEngagement(db, start.starts_at, start);
  await openTab('Engagements');
  await screen.findByText('December 2025');
  await press(/Wed 31 Dec 2025/);
  await fill('Notes', 'Snow');
  await db.write((tx) =>
    saveRows(tx, 'engagements', [{id, location: 'Chicago'}]),
  );
  await press('Save');
  await formIsClosed();
  expect(await readEngagement(db, id)).toMatchObject({
    ...start,
    notes: 'Snow',
    location: 'Chicago',
  });

  await press(/Wed 31 Dec 2025/);
  await fill('Notes', 'Thaw');
  await press('Delete engagement');
  await press('Delete');
  expect(await screen.findByText('No engagements yet')).toBeTruthy();
});

test('with no engagements yet, a preaching log can be imported', async () => {
  await signUp();
  await openTab('Engagements');
  await press('Import a preaching log');
  expect(await screen.findByText('Choose files')).toBeOnTheScreen();
});

test('a church typed out in full brings its town and currency, and replaces nothing typed', async () => {
  await signUp();
  const {db} = library();
  const fee = (currency) => ({honorarium_minor: 5000, currency});
  await putEngagement(db, '2025-01-05', {church: 'Bethel', ...fee('GBP')});
  await putEngagement(db, '2025-02-02', {
    church: 'Zion',
    location: 'Salem',
    ...fee('CAD'),
  });
  await putSermon(db, {title: 'Rest', default_location: 'York'});
  await press(/Rest/);
  await press('Add engagement');
  await screen.findByRole('button', {name: 'Zion, Salem'});
  const town = () => screen.getByLabelText('Location').props.value;

  await fill('Church', 'Zion');
  expect(town()).toBe('Salem');
  await fill('Church', 'Zion Baptist');
  expect(town()).toBe('York');
  await fill('Church', 'bethel');
  await screen.findByText(/You were last at Bethel, Leeds/);
  await fill('Honorarium', '60');
  await screen.findByText('Read as GBP 60.00');

  await fill('Location', 'Hull');
  await fill('Church', 'Zion');
  expect(town()).toBe('Hull');
  await fill('Location', 'Salem');
  await screen.findByText(/You were last at Zion, Salem/);
  expect(screen.getByText('Read as GBP 60.00')).toBeOnTheScreen();
});

test('what is owed is totalled by currency, and listed until it is paid', async () => {
  await signUp();
  const {db} = library();
  const put = (date, honorarium_minor, currency, paid = false) =>
    putEngagement(db, date, {honorarium_minor, currency, paid});
  const ids = [
    await put('2019-03-03', 5000, 'GBP'),
    await put('2024-03-03', 2550, 'GBP'),
    await put('2025-03-02', 10000, 'USD'),
  ];
  await put('2025-04-06', 7000, 'GBP', true);
  await put('2025-05-04', 0, 'EUR');
  await put('2999-01-06', 9000, 'USD');
  await openTab('Engagements');
  await screen.findByText('GBP 75.50 · USD 100.00');
  await press('Only what I am owed', 'switch');
  await waitFor(() =>
    expect(screen.queryByText('Upcoming')).not.toBeOnTheScreen(),
  );
  expect(screen.getAllByTestId('engagements.list.row')[0]).toHaveTextContent(
    /2 Mar 2025.*USD 100\.00/,
  );

  await db.write((tx) =>
    saveRows(
      tx,
      'engagements',
      ids.map((id) => ({id, paid: true})),
    ),
  );
  await screen.findByText('Upcoming');
  expect(screen.queryByTestId('engagements.owed')).not.toBeOnTheScreen();
});
