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
  choose,
  fill,
  library,
  openTab,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {putEngagement, putSermon} from '../../jest/ministry.js';
import {
  localDateAndTime,
  startAt,
  startFromClock,
} from '../../logic/engagements/localTime.js';

withRealServer();

const HOUR = 3_600_000;
const town = () => screen.getByLabelText('Location').props.value;
const isGone = (testID) =>
  waitFor(() => expect(screen.queryByTestId(testID)).not.toBeOnTheScreen());

async function save() {
  await press('Save');
  await isGone('engagementForm');
}

async function openLibrary() {
  await signUp();
  return library().db;
}

test('logging opens a later booking for another sermon, with what was typed, and counts once', async () => {
  const db = await openLibrary();
  const sermon_id = await putSermon(db, {title: 'Rest'});
  const id = await putEngagement(db, '2020-01-01', {
    ...startAt(Date.now() + 2 * HOUR),
    sermon_id: await putSermon(db, {title: 'Other'}),
    honorarium_minor: 7500,
    currency: 'GBP',
    notes: 'Park behind',
  });
  await putEngagement(db, '2020-01-01', {
    ...startAt(Date.now() - 26 * HOUR),
    church: 'Bethel',
  });
  await press(/Rest/);
  await press('Preach');
  await press('Log this preaching');
  const offer = within(
    await screen.findByTestId('engagementForm.nearBookings'),
  );
  expect(offer.getAllByRole('button')).toHaveLength(1);
  expect(offer.getByText(/· Other$/)).toBeOnTheScreen();
  await fill('Honorarium', '80');
  await fill('Notes', 'Went well');
  await press('Open St Mary’s, Leeds');
  await screen.findByText('Read as GBP 80.00');
  await press('Back');
  await press('Keep editing');
  await save();

  await screen.findByText('Preached once');
  expect(await db.all('SELECT id FROM engagements')).toHaveLength(2);
  expect(await readEngagement(db, id)).toMatchObject({
    sermon_id,
    honorarium_minor: 8000,
    notes: 'Park behind\n\nWent well',
  });
});

test('a booking takes its church’s usual time, and the sermon shows it as next', async () => {
  const db = await openLibrary();
  await putEngagement(
    db,
    '2020-01-01',
    startFromClock({date: '2025-01-08', time: '19:30'}),
  );
  await putSermon(db, {title: 'Rest'});
  await press(/Rest/);
  await press('Add engagement');
  await screen.findByText('10:00 AM');
  await fill('Church', 'Saint Mary’s Church');
  await screen.findByText('7:30 PM');
  await save();
  expect(
    await screen.findByTestId('sermonDetail.nextBooking'),
  ).toHaveTextContent(/^Next: .*, Saint Mary’s Church$/);
  expect(await screen.findByText(/^Wed .*, 7:30 PM$/)).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('a time can be left out and added again', async () => {
  const db = await openLibrary();
  const id = await putEngagement(
    db,
    '2020-01-01',
    startFromClock({date: '2025-01-05', time: '11:00'}),
  );
  await openTab('Engagements');
  await press(/Sun 5 Jan 2025, 11:00 AM/);
  await press('Clear Time');
  await save();
  await screen.findByText('Sun 5 Jan 2025');

  await press(/Sun 5 Jan 2025/);
  await press('Time');
  fireEvent(
    screen.getByTestId('dateTimePicker'),
    'valueChange',
    {},
    new Date(2001, 0, 15, 12),
  );
  await save();
  expect(localDateAndTime(await readEngagement(db, id))).toEqual({
    date: '2025-01-05',
    time: '12:00',
  });
});

test('a town leaves with its church, and a currency chosen by hand stays', async () => {
  const db = await openLibrary();
  const fee = {honorarium_minor: 5000, currency: 'GBP'};
  await putEngagement(db, '2025-01-05', {church: 'Bethel', ...fee});
  await putEngagement(db, '2025-02-02', {
    church: 'Bethel',
    location: 'York',
    ...fee,
  });
  await putEngagement(db, '2025-03-02', {
    church: 'Zion',
    location: 'Hull',
    ...fee,
    currency: 'EUR',
  });
  await openTab('Engagements');
  await press('Add engagement');
  await choose('engagementForm.currency', 'JPY');
  await press('Bethel, York');
  await screen.findByText(/You were last at Bethel, York/);
  await fill('Church', 'Zion');
  await screen.findByText(/You were last at Zion, Hull/);
  await fill('Church', 'Carmel');
  expect(town()).toBe('');
  await fill('Honorarium', '10.000');
  await screen.findByText('Read as JPY 10,000');
});

test('the picker marks what a church has heard or has booked, even one saved with no town', async () => {
  const db = await openLibrary();
  const bethel = async (date, title) =>
    putEngagement(db, date, {
      church: 'Bethel',
      location: '',
      sermon_id: await putSermon(db, {title}),
    });
  await bethel('2025-01-05', 'Rest');
  await bethel('2999-01-06', 'Hope');
  await putSermon(db, {title: 'Joy'});
  await openTab('Engagements');
  await press('Add engagement');
  await fill('Church', 'Bethel Church');
  await fill('Location', 'Hull');
  await press('Choose a sermon');
  await screen.findByText('Heard at this church on 5 Jan 2025');
  await screen.findByText('Booked at this church for 6 Jan 2999');
  expect(
    screen.getAllByTestId('engagementForm.picker.row.warning'),
  ).toHaveLength(2);
  await press(/Rest/);
  await screen.findByText('Bethel already heard this sermon on 5 Jan 2025.');
});

test('churches and engagements are searched, and a history follows its renamed church', async () => {
  const db = await openLibrary();
  const id = await putEngagement(db, '2025-01-05', {church: 'Bethal'});
  await putEngagement(db, '2025-02-02', {church: 'Zion'});
  await openTab('Engagements');
  await fill('Search engagements', 'nowhere');
  await screen.findByText('No engagements found');
  await fill('Search engagements', 'zion');
  expect(await screen.findAllByTestId('engagements.list.row')).toHaveLength(1);

  await press('Churches');
  await fill('Search churches', 'beth');
  expect(await screen.findAllByTestId('churches.row')).toHaveLength(1);
  await press('Bethal, Leeds, Last visit 5 Jan 2025 · 1 visit');
  await press('Add an engagement here');
  await screen.findByText(/You were last at Bethal/);
  await press('Back');
  await isGone('engagementForm');

  await press(/Sun 5 Jan 2025/);
  await fill('Church', 'Bethel');
  expect(town()).toBe('Leeds');
  await save();
  const history = within(screen.getByTestId('churchHistory'));
  await history.findByText('Bethel, Leeds');
  await history.findByText(/Sun 5 Jan 2025/);

  await act(() =>
    db.write((tx) => saveRows(tx, 'engagements', [{id, church: 'Zion'}])),
  );
  await history.findByText('Zion, Leeds');
  await history.findByText(/Sun 2 Feb 2025/);
});
