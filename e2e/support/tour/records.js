import {control, fill, openTab, press, see, signIn} from '../actions.js';
import {crowdedAccount, LONG_TITLE} from './crowdedAccount.js';

export async function records({page, server, stop}) {
  await signIn(page, await crowdedAccount(server.url));
  await see(page, LONG_TITLE);
  await openTab(page, 'Engagements');
  await see(page, 'Upcoming');
  await stop('Engagements');
  await press(page, 'Add engagement');
  await fill(page, 'Honorarium', 'lots');
  await press(page, 'In another time zone');
  await press(page, 'Save');
  await see(page, 'Church is required');
  await stop('a new engagement, with errors');
  await press(page, 'Choose a sermon');
  await see(page, 'Grace Enough');
  await stop('choosing its sermon');
  await press(page, 'Close');
  await press(page, 'Back');
  await see(page, 'Leave without saving?');
  await stop('leaving it');
  await press(page, 'Discard changes');

  await press(page, 'Churches');
  await see(page, /^Last visit/);
  await stop('the churches');
  await press(page, 'Back');
  await press(page, /^History of St Bartholomew/);
  await see(page, 'Sermons not yet preached here');
  await see(page, 'Past');
  await stop('a church');
  await press(page, /Unpaid,/);
  await see(page, /already heard this sermon/);
  await stop('an engagement');
  await press(page, 'Delete engagement');
  await stop('deleting it');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, 'Sermons not yet preached here');
  await see(page, 'Grace Enough');
  await stop('a list of sermons');

  await openTab(page, 'Scripture');
  await see(page, 'Revelation');
  await stop('Scripture');
  await press(page, /^Isaiah,/);
  await see(page, 'Chapters');
  await stop('a book');
  await press(page, /^Isaiah 8,/);
  await see(page, 'References');
  await stop('a chapter');

  await openTab(page, 'Statistics');
  await see(page, 'Most preached');
  await control(page, /preached/, 'img')
    .getByText(/^\d{4}$/)
    .first()
    .waitFor();
  await stop('Statistics');
}
