import {pdfBytes} from '../../../jest/sampleFiles.js';
import {chooseFile, control, fill, press, see, signIn} from '../actions.js';
import {allowStorageFaults, makeStorage} from '../storageFaults.js';
import {crowdedAccount, LONG_TITLE} from './crowdedAccount.js';

const LONG_ROW = new RegExp(`^${LONG_TITLE}`);
const FILE_NAME = 'Bicentenary_thanksgiving_manuscript_final.pdf';

export async function reading({page, server, stop}) {
  await signIn(page, await crowdedAccount(server.url));
  await see(page, LONG_TITLE);
  await stop('Library');
  await fill(page, 'Search', 'scroll');
  await see(page, /^Manuscript:/);
  await stop('search');
  await press(page, LONG_ROW);
  await see(page, 'Match 1 of 12');
  await stop('a sermon, at a match');
  await press(page, 'Back');
  await press(page, 'Sort by: Best match');
  await stop('sorts');
  await press(page, 'Close');
  await fill(page, 'Search', 'providance');
  await see(page, /^Did you mean/);
  await stop('search, empty');
  await fill(page, 'Search', '');
  await press(page, 'Filters');
  await control(page, 'Series', 'combobox').selectOption({index: 1});
  await stop('filters');
  await press(page, 'Show sermons');
  await see(page, /^Series: /);
  await stop('Library, filtered');

  await press(page, LONG_ROW);
  await control(page, 'Preach').waitFor();
  await stop('a sermon');
  await press(page, 'Study help');
  await see(page, /^Cites /);
  await stop('study help');
  await press(page, 'Close');
  await press(page, 'Print');
  await stop('printing');
  await press(page, 'Close');
  await press(page, 'Share');
  await stop('sharing');
  await press(page, 'Close');
  await press(page, 'Delete');
  await stop('deleting a sermon');
  await press(page, 'Cancel');

  await press(page, 'Review earlier versions');
  await see(page, /Study tablet/);
  await stop('earlier versions');
  await press(page, /Study tablet/);
  await control(page, 'Restore this version').waitFor();
  await stop('one earlier version');
  await press(page, 'Close');
  await press(page, 'Back');

  await press(page, 'Preach');
  await control(page, 'Dark page').waitFor();
  await stop('pulpit');
  await press(page, 'Target time');
  await stop('target time');
  await press(page, '25 min', 'radio');
  await press(page, 'Dark page');
  await stop('pulpit, dark');
  await press(page, 'Go to');
  await stop('go to');
}

export async function writing({page, server, stop}) {
  await signIn(page, await crowdedAccount(server.url));
  await see(page, LONG_TITLE);
  await press(page, 'New sermon');
  await press(page, 'Save');
  await see(page, 'Title is required');
  await stop('a new sermon, with errors');
  await press(page, 'Back');

  await press(page, LONG_ROW);
  await press(page, 'Edit');
  await press(page, 'Attach');
  await stop('attaching');
  await chooseFile(page, /^Document,/, FILE_NAME, pdfBytes());
  await press(page, `Remove ${FILE_NAME}`);
  await stop('removing a file');
  await press(page, 'Cancel');
  await fill(page, 'Summary', 'A sign for the weary.');
  await control(page, 'Discard draft').waitFor();
  await stop('editor');
  await press(page, 'Discard draft');
  await stop('discarding a draft');
  await press(page, 'Keep writing');
  await press(page, 'Continue writing');
  await stop('manuscript');
  await press(page, 'Show the outline');
  await stop('outline');
  await press(page, 'Back to the manuscript');
  await press(page, 'Find in the manuscript');
  await fill(page, 'Words to find', 'scroll');
  await stop('finding in the manuscript');
  await press(page, 'Back');

  await allowStorageFaults(page);
  await makeStorage(page, 'broken');
  await fill(page, 'Summary', 'A sign.');
  await see(page, /only on this screen/);
  await stop('a draft that cannot be kept');
  await press(page, 'Back');
  await see(page, 'Leave and lose it?');
  await stop('leaving it');
  await makeStorage(page, 'sound');
  await press(page, 'Leave anyway');
  await press(page, 'Preach');
  await control(page, 'Open the draft').waitFor();
  await stop('pulpit, with a newer draft');
  await press(page, 'Leave the pulpit');
  await press(page, 'Back');
  await see(page, 'Continue your unsaved changes');
  await stop('Library, with a draft');
}
