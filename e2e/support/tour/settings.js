import {readFileSync} from 'node:fs';
import {
  chooseFile,
  control,
  fill,
  openTab,
  press,
  see,
  signIn,
  signOut,
  signUp,
} from '../actions.js';
import {crowdedAccount, LONG_TITLE} from './crowdedAccount.js';

export async function settings({page, server, stop}) {
  const account = await crowdedAccount(server.url);
  const slug = account.email.split('@')[0];
  await signIn(page, account);
  await see(page, LONG_TITLE);
  await openTab(page, 'Settings');
  await see(page, 'Synced');
  await stop('Settings');
  for (const [row, text] of [
    ['Export', 'Export CSV'],
    ['Recently deleted', 'Restore'],
    ['Name and password', 'Change password'],
    ['Delete account', 'Delete everything'],
  ]) {
    await press(page, row);
    await see(page, text);
    await stop(row);
    await press(page, 'Back');
  }

  await press(page, 'Public profile');
  await fill(page, 'Link name', slug);
  await fill(page, 'Ministry role', 'Itinerant preacher');
  await fill(page, 'Bio', 'I have preached in village chapels for years.');
  await chooseFile(
    page,
    'Add photo',
    'me.png',
    readFileSync('web/public/icon-192.png'),
  );
  await control(page, 'Remove photo').waitFor();
  await press(page, 'Show my profile', 'switch');
  await see(page, 'Your profile is visible.');
  await control(page, 'QR code for your link', 'img').locator('svg').waitFor();
  await stop('Public profile');
  await press(page, 'Choose sermons');
  await see(page, 'Grace Enough');
  await stop('choosing its sermons');
  await press(page, 'Done');
  await press(page, 'Preview');
  await page.frameLocator('iframe').getByText(LONG_TITLE).waitFor();
  await stop('preview');
  await signOut(page);

  // Another account asks for the same link name, which the server refuses.
  await signUp(page);
  await openTab(page, 'Settings');
  await press(page, 'Public profile');
  await page.context().setOffline(true);
  await fill(page, 'Link name', slug);
  await press(page, 'Show my profile', 'switch');
  await see(page, /^The page will appear/);
  await page.context().setOffline(false);
  await press(page, 'Back');
  await press(page, 'Sync now');
  await press(page, 'See what was refused');
  await see(page, 'That link name is in use.');
  await stop('refused changes');
  await press(page, 'Back');
  await press(page, 'Sign out');
  await see(page, 'Some work is not synced');
  await stop('signing out');
  await press(page, 'Stay signed in');

  await page.request.post(`${server.url}/auth/reset`, {
    data: {email: account.email},
  });
  const [resetLink] = await server.waitForOutput(
    /http\S+new-password[^\s"\\]+/,
  );
  for (const [name, url] of [
    ['the public page', `${server.url}/p/${slug}`],
    ['the public page, missing', `${server.url}/p/nobody`],
    ['choosing a new password', resetLink],
  ]) {
    await page.goto(url);
    await stop(name);
  }
}
