import {screen, waitFor, within} from '@testing-library/react-native';
import {createSync} from '../../data/sync/createSync.js';
import {
  choose,
  fill,
  library,
  openTab,
  pickDate,
  press,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {putEngagement, putSermon} from '../../jest/ministry.js';
import {openTestLibrary} from '../../jest/sqlite.js';

withRealServer();

// gifted-charts runs a half-second fade that unmounting does not stop.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 700)));

const card = (name) => within(screen.getByTestId(`statistics.${name}`));

test('acceptance check 5: Honoraria by currency', async () => {
  await signUp();
  await openTab('Statistics');
  await screen.findByText('Statistics appear after your first sermon.');
  await openTab('Engagements');
  for (const [amount, currency] of [
    ['100.00', 'USD'],
    ['50.00', 'GBP'],
  ]) {
    await press('Add engagement');
    await pickDate(new Date());
    await fill('Church', 'Bethel');
    await fill('Honorarium', amount);
    await choose('engagementForm.currency', currency);
    await press('Paid', 'checkbox');
    await press('Save');
    await screen.findByText(`${currency} ${amount} · Paid`);
  }

  await openTab('Statistics');
  await screen.findByTestId('statistics.honoraria');
  expect(
    card('honoraria').getByText(`${new Date().getFullYear()}`),
  ).toBeTruthy();
  expect(
    card('honoraria')
      .getAllByText(/\.\d\d/)
      .map(({props}) => props.children),
  ).toEqual(['GBP 50.00', 'USD 100.00']);
});

test('the figures follow the chosen year and a pull, and can be heard', async () => {
  await signUp();
  const {db, api} = library();
  const sermon_id = await putSermon(db, {title: 'Rest', themes: ['Peace']});
  await putEngagement(db, '2024-03-03', {sermon_id});
  await putEngagement(db, '2025-03-02', {
    sermon_id,
    honorarium_minor: 5000,
    currency: 'JPY',
  });
  await openTab('Statistics');
  await screen.findByText('JPY 5,000 unpaid');
  await screen.findByText('2 times');
  expect(
    screen.getByRole('img', {name: /2024: 1 preached, 0 written/}),
  ).toBeTruthy();
  await card('byYear').findByText('2024', {includeHiddenElements: true});

  await choose('statistics.year', '2024');
  await waitFor(() =>
    expect(screen.queryByText('Most preached')).not.toBeOnTheScreen(),
  );
  expect(screen.queryByText('JPY 5,000')).toBeNull();

  const tablet = await openTestLibrary({ownerId: db.ownerId});
  await putEngagement(tablet, '2024-06-02', {sermon_id});
  await createSync({
    db: tablet,
    api,
    device: {id: 'tablet', name: 'Tablet'},
  }).syncNow();
  await tablet.close();
  await syncNow();
  expect(await screen.findByText('2 times')).toBeTruthy();
});

test('a year with no sermons gives no advice about themes', async () => {
  await signUp();
  const {db} = library();
  await putSermon(db, {title: 'Rest'});
  await putEngagement(db, '2019-03-03');
  await openTab('Statistics');
  await screen.findByText(/Give your sermons themes/);
  await choose('statistics.year', '2019');
  await waitFor(() =>
    expect(screen.queryByText(/Give your sermons/)).not.toBeOnTheScreen(),
  );
});
