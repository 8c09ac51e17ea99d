import {sendJson} from '../data/api/sendJson.js';
import {addSearchable} from '../jest/searchLibrary.js';
import {newAccount} from '../jest/server.js';
import {openDevice} from '../jest/syncDevice.js';
import {
  control,
  fill,
  openTab,
  press,
  see,
  signIn,
  syncNow,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

/** `count` browsers, signed in to one account that holds these sermons. */
async function devicesWith(sermons, count = 1) {
  const details = newAccount();
  const {url} = world.server;
  const account = await sendJson(`${url}/auth/signup`, {
    method: 'POST',
    body: details,
  });
  const filler = await openDevice({server: {url}, account});
  await addSearchable(filler.db, sermons);
  expect(await filler.sync()).toBeNull();
  await filler.close();
  const pages = [];
  while (pages.length < count) {
    const page = await world.openDevice();
    await signIn(page, details);
    await syncNow(page);
    pages.push(page);
  }
  return pages;
}

const seeRow = (page, name) => control(page, name).waitFor();

/** Keeps a finger on a control until `until()` resolves. */
async function hold(page, name, until) {
  await control(page, name).click({trial: true});
  const {x, y} = await control(page, name).boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await touch('touchStart', {x: x + 100, y: y + 20});
  await until();
  await touch('touchEnd');
}

test('every match of a search is changed at once, and Undo takes it back', async () => {
  const [page] = await devicesWith(
    Array.from({length: 130}, (_, index) => ({
      title: `${index < 120 ? 'Advent' : 'Lent'} ${index}`,
    })),
  );
  await fill(page, 'Search', 'advent');
  await see(page, '120 sermons');
  await press(page, 'Select');
  await press(page, 'Select all');
  await see(page, '120 selected');
  await press(page, /^Advent 119/, 'checkbox');
  await press(page, 'Change');
  await press(page, 'Set the series');
  await press(page, 'Set');
  await see(page, 'Name is required');
  await fill(page, 'Series', 'Waiting');
  await press(page, 'Set');
  await see(page, '119 sermons put in “Waiting”.');
  await press(page, 'Undo');
  await see(page, 'Undone.');
  await fill(page, 'Search', 'waiting');
  await see(page, 'No sermons match');

  await fill(page, 'Search', '');
  await see(page, 'Lent 128');
  await hold(page, /^Lent 129/, () => see(page, '1 selected'));
  await press(page, /^Lent 128/, 'checkbox');
  await press(page, 'Delete');
  await press(page, 'Delete 2 sermons');
  await see(page, '2 sermons deleted.');
  await control(page, /^Lent 129/).waitFor({state: 'detached'});
  await press(page, 'Undo');
  await seeRow(page, /^Lent 129/);
});

test('a sermon tagged offline follows the merge that another device made', async () => {
  const [phone, tablet] = await devicesWith(
    [
      {title: 'One', themes: ['Forgiveness']},
      {title: 'Two', themes: ['Forgivness']},
      {title: 'Three'},
    ],
    2,
  );
  await tablet.context().setOffline(true);
  await press(tablet, 'Select');
  await press(tablet, /^Three/, 'checkbox');
  await press(tablet, 'Change');
  await press(tablet, 'Add a theme');
  await press(tablet, 'Use Forgivness');
  await press(tablet, 'Add');
  await see(tablet, '“Forgivness” was added to 1 sermon.');

  await press(phone, 'Tidy up');
  await press(phone, 'Likely twins, 1 pair');
  await press(phone, 'Keep “Forgiveness” (1 sermon)');
  await see(phone, 'No more names look alike.');
  await press(phone, 'Close');
  await press(phone, 'Back');
  await syncNow(phone);

  await tablet.context().setOffline(false);
  await syncNow(tablet);
  await press(tablet, 'Tidy up');
  await seeRow(tablet, 'Forgiveness, 3 sermons');
});

test('churches are merged, and deleting one says what goes and can be undone', async () => {
  const visit = (church, paid) => ({
    church,
    location: 'Leeds',
    starts_at: '2020-03-01T10:00:00.000Z',
    honorarium_minor: 5000,
    currency: 'GBP',
    paid,
  });
  const engagements = [visit('Bethel', true), visit('Bethel Baptist', false)];
  const [page] = await devicesWith([{title: 'One', engagements}]);
  await openTab(page, 'Engagements');
  await press(page, 'Churches');
  await press(page, 'Rename, merge or delete Bethel, Leeds');
  await press(page, 'Merge into another');
  await press(page, 'Bethel Baptist, Leeds, 1 engagement');
  await seeRow(page, /^Bethel Baptist, Leeds, .*2 visits/);

  await press(page, 'Rename, merge or delete Bethel Baptist, Leeds');
  await press(page, 'Delete');
  await see(page, /Honoraria of GBP 100.00 go too, of which GBP 50.00 is/);
  await press(page, 'Delete 2 engagements');
  await control(page, /^Bethel Baptist/).waitFor({state: 'detached'});
  await press(page, 'Undo');
  await seeRow(page, /^Bethel Baptist, Leeds, .*2 visits/);
});
