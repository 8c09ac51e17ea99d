import {fill, press, see, signIn} from '../actions.js';
import {crowdedAccount, LONG_TITLE} from './crowdedAccount.js';

export async function tidying({page, server, stop}) {
  await signIn(page, await crowdedAccount(server.url));
  await see(page, LONG_TITLE);
  await press(page, 'Select');
  await press(page, 'Select all');
  await see(page, '2 selected');
  await stop('selecting sermons');
  await press(page, 'Change');
  await stop('changing them');
  await press(page, 'Close');
  for (const [action, text] of [
    ['Add a theme', 'Perseverance through discouragement'],
    ['Remove a theme', '2 sermons'],
    ['Set the occasion', 'No occasion'],
    ['Set the status', 'Ready'],
  ]) {
    await press(page, 'Change');
    await press(page, action);
    await page.getByRole('dialog').getByText(text).first().waitFor();
    await stop(action);
    await press(page, 'Close');
  }
  await press(page, 'Delete');
  await stop('deleting them');
  await press(page, 'Cancel');
  await press(page, 'Stop selecting');

  await press(page, 'Tidy up');
  await see(page, 'Likely twins');
  await stop('Tidy up');
  await press(page, /^Likely twins/);
  await stop('likely twins');
  await press(page, 'Close');
  await press(page, /^Perseverance/);
  await stop('a theme');
  await press(page, 'Merge into another');
  await stop('merging it');
  await press(page, 'Close');

  await press(page, 'Churches');
  await press(page, /^Rename, merge or delete St Bartholomew/);
  await press(page, 'Rename');
  await fill(page, 'New name', 'Hill Chapel');
  await fill(page, 'Town', 'Keswick');
  await see(page, /^You already have/);
  await stop('renaming a church');
  await press(page, 'Close');
  await press(page, /^Rename, merge or delete St Bartholomew/);
  await press(page, 'Delete');
  await see(page, /Honoraria of USD/);
  await stop('deleting a church');
}
