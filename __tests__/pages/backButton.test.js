import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import * as importing from '../../data/import/importBatch.js';
import {
  fill,
  launchNewPhone,
  library,
  openTab,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {openSermon} from '../../jest/sermons.js';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android.js'),
);

withRealServer();

let exitApp;
beforeEach(() => {
  exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

const pressBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

const see = (text) => screen.findByText(text);
const seeButton = (name) => screen.findByRole('button', {name});
const seeNo = (text) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

/** Back asks, and Back again keeps what was typed. */
async function expectQuestionKeeps(label, text) {
  await pressBack();
  await seeButton('Discard changes');
  await pressBack();
  await seeNo('Discard changes');
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
}

async function discard() {
  await pressBack();
  await press('Discard changes');
}

async function reviewTwoFiles() {
  const {phone} = await signUp();
  await press('Import');
  phone.willPickDocuments(
    {name: 'one.txt', content: 'First\nDate: 2019-05-19\n\nPsalm 1'},
    {name: 'two.txt', content: 'Second\n\nPsalm 2'},
  );
  await press('Choose files');
  await seeButton('Import 2 sermons');
}

test('on Welcome it returns to signing in, and only then leaves the app', async () => {
  await launchNewPhone();
  await press('Sign up');
  await fill('E-mail', 'ruth@example.org');
  await pressBack();
  await see('Welcome');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'ruth@example.org',
  );
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('it closes a popup, then a screen, then a tab, and leaves the app from the Library', async () => {
  await signUp();
  await openSermon({title: 'Grace'});
  await press('Delete');
  await pressBack();
  await seeNo('Delete this sermon?');
  await seeButton('Preach');
  await pressBack();
  await press('Filters');
  await pressBack();
  await seeNo('Show sermons');

  await openTab('Settings');
  await press('Export');
  await pressBack();
  await seeButton('Sync now');
  await pressBack();
  await screen.findByRole('tab', {name: 'Library', selected: true});
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('it goes from the manuscript to the form, and from the form keeps a draft', async () => {
  await signUp();
  await press('New sermon');
  await press('Write the manuscript');
  await fill('Manuscript', 'In the beginning');
  await pressBack();
  await seeButton('Continue writing');
  await pressBack();
  await press(/^Continue your draft/);
  expect(await see('In the beginning')).toBeOnTheScreen();
});

test('it asks before losing an engagement or a profile', async () => {
  await signUp();
  await openTab('Engagements');
  await press('Add engagement');
  await fill('Church', 'Hill Chapel');
  await expectQuestionKeeps('Church', 'Hill Chapel');
  await discard();
  await see('No engagements yet');

  await openTab('Settings');
  await press('Public profile');
  await fill('Bio', 'A preacher');
  await expectQuestionKeeps('Bio', 'A preacher');
  await discard();
  expect(await seeButton('Sync now')).toBeOnTheScreen();
});

test('it leaves the pulpit with the clock kept, and lets the screen sleep', async () => {
  const {phone} = await signUp();
  await openSermon({title: 'Grace', manuscript: 'Three times'});
  await press('Preach');
  await press(/Pause the clock/);
  await press('Go to');
  await pressBack();
  await seeNo('The end');
  expect(phone.isKeptAwake).toBe(true);
  await pressBack();
  await waitFor(() => expect(phone.isKeptAwake).toBe(false));
  await press('Preach');
  expect(await seeButton(/Start the clock/)).toBeOnTheScreen();
});

test('it asks before losing a corrected proposal, and again before the pasted text', async () => {
  await signUp();
  await press('Import');
  await fill('Sermon text', 'The Shepherd\n\nPsalm 23');
  await press('Continue');
  await seeButton('Confirm');
  await pressBack();
  await press('Continue');
  await fill('Title', 'The Good Shepherd');
  await expectQuestionKeeps('Title', 'The Good Shepherd');
  await discard();
  await expectQuestionKeeps('Sermon text', 'The Shepherd\n\nPsalm 23');
  await discard();
  expect(await see('No sermons yet')).toBeOnTheScreen();
});

test('it asks before losing what was typed into a review, whose list then waits', async () => {
  await reviewTwoFiles();
  await press('Correct First');
  await fill('Title', 'The First');
  await expectQuestionKeeps('Title', 'The First');
  await discard();

  await press('Record as past engagements', 'checkbox');
  await fill('Church', 'Hill Chapel');
  await press('Back');
  await press('Import');
  expect(await screen.findByDisplayValue('Hill Chapel')).toBeOnTheScreen();
});

test('it stops a running import, and stays with what is left', async () => {
  await reviewTwoFiles();
  const {importBatch} = importing;
  let carryOn;
  const held = new Promise((resolve) => (carryOn = resolve));
  jest
    .spyOn(importing, 'importBatch')
    .mockImplementation((...given) => held.then(() => importBatch(...given)));
  await press('Import 2 sermons');
  await see('Adding to your library');
  await pressBack();
  carryOn();
  await seeButton('Import 2 sermons');
  expect(await library().db.all('SELECT id FROM sermons')).toEqual([]);
});
