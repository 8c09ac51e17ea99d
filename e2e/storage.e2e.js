import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  control,
  createSermon,
  fill,
  press,
  readyForOffline,
  see,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';
import {launchProfile} from './support/chromium.js';

const world = withBrowser();
let folder;
let profile;

// Only a browser that stores on disk has real quotas and file locks.
async function openWithSermon() {
  folder = mkdtempSync(join(tmpdir(), 'sermon-browser-'));
  profile = await launchProfile(folder);
  const page = await profile.newPage();
  await page.goto(world.server.url);
  const account = await signUp(page);
  await createSermon(page, 'Grace Enough', '2 Cor 12:9');
  await see(page, 'Synced');
  return {page, account};
}

afterEach(async () => {
  await profile.close();
  rmSync(folder, {recursive: true, force: true});
});

test('with no room left, a save says so, and reading and searching go on, also after a reload', async () => {
  const {page} = await openWithSermon();
  await readyForOffline(page);
  await createSermon(page, 'Jars of Clay', '2 Cor 4:7');
  const tools = await profile.newCDPSession(page);
  const setQuota = (quotaSize) =>
    tools.send('Storage.overrideQuotaForOrigin', {
      origin: world.server.url,
      quotaSize,
    });
  await setQuota(1);

  await page.reload();
  await see(page, 'Jars of Clay');
  await fill(page, 'Search', 'grace');
  await page.getByText('Jars of Clay').waitFor({state: 'detached'});
  await see(page, 'Grace Enough');

  await press(page, 'New sermon');
  await fill(page, 'Title', 'No Room at the Inn');
  await fill(page, 'Notes', 'And she laid him in a manger. '.repeat(3000));
  await press(page, 'Save');
  await see(page, /no storage left/);
  expect(await page.getByText(/SQLITE/).count()).toBe(0);

  await setQuota(undefined);
  await press(page, 'Save');
  await control(page, 'Library', 'tab').waitFor();
});
