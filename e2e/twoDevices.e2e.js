import {
  control,
  createSermon,
  field,
  fill,
  press,
  readyForOffline,
  see,
  signIn,
  signOut,
  signUp,
  syncNow,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

test('a sermon saved offline survives a reload and a server restart, and is found by verse on a second device', async () => {
  const first = await world.openDevice();
  const account = await signUp(first);
  await readyForOffline(first);
  await first.context().setOffline(true);
  await createSermon(first, 'Grace Enough', '2 Cor 12:9');
  await see(first, /Not synced.*changes are waiting/);
  await first.reload();
  await see(first, 'Grace Enough');

  await first.context().setOffline(false);
  await see(first, 'Synced');
  await world.server.halt();
  await world.server.start();

  const second = await world.openDevice();
  await signIn(second, account);
  await fill(second, 'Search', '2 Cor 12:9');
  await see(second, 'Grace Enough');
  await syncNow(first);
});

async function retitleOffline(page, title) {
  await page.context().setOffline(true);
  await press(page, /^Grace Enough/);
  await press(page, 'Edit');
  await fill(page, 'Title', title);
  await press(page, 'Save');
  await control(page, 'Preach').waitFor();
}

test('acceptance check 12: conflict', async () => {
  const tablet = await world.openDevice();
  const account = await signUp(tablet);
  await createSermon(tablet, 'Grace Enough');
  await syncNow(tablet);
  const phone = await world.openDevice();
  await signIn(phone, account);
  await see(phone, 'Grace Enough');

  await retitleOffline(tablet, 'Grace Abounding');
  await retitleOffline(phone, 'Grace Sufficient');
  for (const page of [phone, tablet]) {
    await page.context().setOffline(false);
    await syncNow(page);
  }
  await syncNow(phone);
  for (const page of [phone, tablet]) {
    await see(page, 'Grace Sufficient');
  }

  await press(tablet, 'Review earlier versions');
  await press(tablet, /Grace Abounding/);
  await press(tablet, 'Restore this version');
  await see(tablet, /^Restored/);
  await press(tablet, 'Close');
  await syncNow(tablet);
  await syncNow(phone);
  await see(phone, 'Grace Abounding');
});

test('a second tab waits harmlessly, and opens the library when the first closes', async () => {
  const first = await world.openDevice();
  await signUp(first);
  const second = await first.context().newPage();
  await second.goto(world.server.url);
  await see(second, 'Your library is open in another tab');
  await createSermon(first, 'One Thing Needful');
  await first.close();
  await see(second, 'One Thing Needful');
});

test('a new password signs other devices out, and their unsent work still arrives', async () => {
  const tablet = await world.openDevice();
  const account = await signUp(tablet);
  await tablet.context().setOffline(true);
  await createSermon(tablet, 'Saturday Night');

  const phone = await world.openDevice();
  await press(phone, 'Forgot password?');
  await fill(phone, 'E-mail', account.email);
  await press(phone, 'Send reset link');
  await see(phone, /If that address has an account/);
  const [link] = await world.server.waitForOutput(/http\S+new-password\S+/);
  await phone.goto(link);
  await fill(phone, 'New password', 'a different phrase');
  await press(phone, 'Show password', 'checkbox');
  expect(await field(phone, 'New password').getAttribute('type')).toBe('text');
  await press(phone, 'Save password');
  await see(phone, /password (is|has been|was) (changed|saved|set)/i);

  const renewed = {...account, password: 'a different phrase'};
  await tablet.context().setOffline(false);
  await see(tablet, /This device was signed out/);
  await signIn(tablet, renewed);
  await syncNow(tablet);
  await phone.goto(world.server.url);
  await signIn(phone, renewed);
  await see(phone, 'Saturday Night');
});

test('after a sign-out the next person finds an empty library', async () => {
  const page = await world.openDevice();
  const account = await signUp(page);
  await createSermon(page, 'Mine Alone');
  await syncNow(page);
  await signOut(page);
  await signUp(page);
  await see(page, 'No sermons yet');
  await signOut(page);
  await signIn(page, account);
  await see(page, 'Mine Alone');
});
