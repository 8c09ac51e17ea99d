import {makeZip} from '../../../jest/importFiles.js';
import {
  chooseFile,
  control,
  fill,
  openTab,
  press,
  see,
  signUp,
} from '../actions.js';
import {allowStorageFaults, makeStorage} from '../storageFaults.js';
import {LONG_TITLE} from './crowdedAccount.js';

export async function emptyLibrary({page, stop}) {
  await see(page, 'Welcome');
  await stop('sign in');
  await press(page, 'Forgot password?');
  await stop('password reset');
  await press(page, 'I have an account');
  await press(page, 'Sign up');
  await press(page, 'Create account');
  await see(page, 'E-mail is required');
  await stop('sign up, with errors');
  await press(page, 'I have an account');

  await signUp(page);
  for (const [tab, text] of [
    ['Library', 'No sermons yet'],
    ['Engagements', 'No engagements yet'],
    ['Scripture', 'Genesis'],
    ['Statistics', /^Statistics appear/],
  ]) {
    await openTab(page, tab);
    await see(page, text);
    await stop(`${tab}, empty`);
  }

  await openTab(page, 'Settings');
  await allowStorageFaults(page);
  await makeStorage(page, 'slow');
  await press(page, 'Recently deleted');
  await control(page, 'Loading', 'progressbar').waitFor();
  await stop('a screen loading');
  await makeStorage(page, 'broken');
  await see(page, 'This screen could not be shown');
  await stop('a screen that failed');
  await makeStorage(page, 'sound');
  await press(page, 'Try again');
  await see(page, 'Nothing deleted lately');
  await stop('Recently deleted, empty');
  await makeStorage(page, 'broken');
  await page.reload();
  await see(page, 'Your library could not be opened');
  await stop('a launch that failed');
  await press(page, 'Download a fresh copy');
  await see(page, 'Set aside and download');
  await stop('asking for a fresh copy');
}

export async function lostAccount({page, stop}) {
  await signUp(page);
  await page.route('**/auth/refresh', (route) =>
    route.fulfill({
      status: 401,
      json: {
        code: 'account_unknown',
        message: 'The server no longer knows this account.',
      },
    }),
  );
  await page.reload();
  await see(page, /^The server no longer knows your account/);
  await stop('Library, with its account lost');
  await press(page, 'Create the account again');
  await see(page, 'I have an account');
  await stop('creating the account again');
}

const SERMON_TEXT = `${LONG_TITLE}\nDate: 03/04/2019\nSeries: Signs\nText: Isaiah 8:1-4\n\nSee also Psalm 23.`;

export async function importing({page, stop}) {
  await signUp(page);
  await press(page, 'Import');
  await fill(page, 'Sermon text', SERMON_TEXT);
  await stop('Import');
  await press(page, 'Continue');
  await control(page, 'Confirm').waitFor();
  await stop('one sermon proposed');
  await press(page, 'Back');
  await fill(page, 'Sermon text', '');

  const zip = makeZip({
    'Sermons/2019/signs-and-wonders-final-revised.txt': SERMON_TEXT,
    'Elijah/2019-04-21 ravens.txt':
      'Ravens\nDate: 6 April 2014\nChurch: Bethel\nThemes: rest',
    'Joseph/jose.txt': Buffer.from('La fe de José\n\nGenesis 50:20', 'latin1'),
    'advent.doc': 'x',
  });
  await chooseFile(page, 'Choose files', 'sermons.zip', Buffer.from(zip));
  await control(page, 'Choose encoding').waitFor();
  await stop('a batch to review');
  await press(page, 'See why');
  await see(page, /^advent/);
  await stop('files that could not be read');
  await press(page, 'Close');
  await press(page, 'Choose encoding');
  await see(page, 'Choose the encoding');
  await stop('encoding');
  await press(page, 'Use this encoding');
  await control(page, 'Import 3 sermons').waitFor();
  await press(page, 'Use folder names as series', 'checkbox');
  await press(page, 'Choose folders');
  await stop('folders as series');
  await press(page, 'Close');
  await press(page, 'Correct La fe de José');
  await fill(page, 'Title', 'La fe');
  await stop('correction');
  await press(page, 'Close');
  await stop('correction, unsaved');
  await press(page, 'Discard changes');
  await press(page, 'Discard this list');
  await stop('discarding a batch');
  await press(page, 'Cancel');

  await press(page, 'Leave undated', 'radio');
  await allowStorageFaults(page);
  await makeStorage(page, 'slow');
  await press(page, 'Import 3 sermons');
  await see(page, 'Adding to your library');
  await stop('import under way');
  await makeStorage(page, 'sound');
  await see(page, '3 sermons imported');
  await stop('import finished');
  await press(page, 'Import more');
  await press(page, /^Undo the import/);
  await see(page, 'Undo this import?');
  await stop('undoing an import');
  await press(page, 'Cancel');

  const log =
    'My log\nDate,Sermon,Fee,Miles\n03/04/2019,Rest,40,12\nsoon,Hope,,';
  await chooseFile(page, 'Choose files', 'log.csv', Buffer.from(log));
  await see(page, '2 rows found');
  await stop('a log to review');
  await press(page, 'Change columns');
  await stop("a log's columns");
  await press(page, 'Done');
  await press(page, 'See which');
  await stop('lines left out of a log');
  await press(page, 'Close');
  await press(page, 'Discard this list');
  await press(page, 'Discard list');
  await control(page, 'Choose files').waitFor();
  await stop('earlier imports');
}
