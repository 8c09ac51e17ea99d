import {screen} from '@testing-library/react-native';
import * as syncBanner from '../../components/cards/SyncBanner.js';
import {
  fill,
  launchNewPhone,
  openTab,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import * as fieldFrame from '../../components/inputs/FieldFrame.js';
import * as measure from '../../logic/manuscript/measure.js';
import * as masthead from '../../pages/Welcome/Masthead.js';

withRealServer();
afterEach(() => jest.restoreAllMocks());

const FAILED = 'This screen could not be shown';

/** Makes a function that a screen draws with throw, until it is restored. */
function sabotage(module, name) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return jest.spyOn(module, name).mockImplementation(() => {
    throw new Error('Broken');
  });
}

test('Back leaves an editor that keeps throwing, and the last keystroke is in its draft', async () => {
  await signUp();
  await press('New sermon');
  await fill('Title', 'Grace');
  await press('Write the manuscript');
  const fault = sabotage(measure, 'measureText');
  await fill('Manuscript', 'Last words');
  await screen.findByText(FAILED);
  await press('Try again');
  await screen.findByText(FAILED);

  await press('Back');
  fault.mockRestore();
  await press(/^Continue your draft, Grace/);
  expect(await screen.findByText('Last words')).toBeOnTheScreen();
});

test.each([
  ['Engagements', 'Add engagement', 'Church', 'Notes'],
  ['Settings', /^Public profile/, 'Bio', 'Ministry role'],
])(
  'a form under %s that throws has its typing back when tried again, but not when opened anew',
  async (tab, opener, first, second) => {
    await signUp();
    await openTab(tab);
    await press(opener);
    await fill(first, 'Bethel');
    const fault = sabotage(fieldFrame, 'default');
    await fill(second, 'Last words');
    await screen.findByText(FAILED);
    fault.mockRestore();
    await press('Try again');
    expect(await screen.findByLabelText(first)).toHaveDisplayValue('Bethel');
    expect(await screen.findByLabelText(second)).toHaveDisplayValue(
      'Last words',
    );

    await press('Back');
    await press('Discard changes');
    await press(opener);
    expect(await screen.findByLabelText(first)).toHaveDisplayValue('');
  },
);

test('a tab that throws leaves the other tabs working, and can be tried again', async () => {
  await signUp();
  const fault = sabotage(syncBanner, 'default');
  await fill('Search', 'grace');
  await screen.findByText(FAILED);
  expect(screen.queryByRole('button', {name: 'Back'})).not.toBeOnTheScreen();
  await openTab('Settings');
  await screen.findByRole('button', {name: 'Sync now'});

  fault.mockRestore();
  await openTab('Library');
  await press('Try again');
  expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
});

test('Welcome, which has no navigator, can be tried again too', async () => {
  const fault = sabotage(masthead, 'default');
  await launchNewPhone();
  await screen.findByText(FAILED);
  fault.mockRestore();
  await press('Try again');
  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});
