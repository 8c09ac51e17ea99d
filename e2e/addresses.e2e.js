import {
  control,
  createSermon,
  field,
  fill,
  openTab,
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

const ID = '[\\da-f-]{36}';
const isAt = (page, path) =>
  page.waitForURL(({pathname, search}) =>
    new RegExp(`^${path}$`).test(pathname + search),
  );
// The app may undo the step, so this waits only until it was made.
const step = (page, count) =>
  page.evaluate(
    (delta) =>
      new Promise((resolve) => {
        window.addEventListener('popstate', () => resolve(), {once: true});
        window.history.go(delta);
      }),
    count,
  );

async function openLibrary() {
  const page = await world.openDevice();
  const account = await signUp(page);
  await createSermon(page, 'Grace Enough', '2 Cor 12:9');
  await isAt(page, '/');
  return {page, account};
}

test('Back, Forward and reload keep to the screens, also offline, and no address holds words', async () => {
  const {page} = await openLibrary();
  const detail = `/app/library/sermon-detail\\?sermonId=${ID}`;
  await readyForOffline(page);
  await page.context().setOffline(true);
  await fill(page, 'Search', 'grace');
  await press(page, /^Grace Enough/);
  await isAt(page, detail);
  await press(page, '2 Corinthians 12:9, main passage');
  await isAt(page, '/app/library/sermon-list');

  await page.reload();
  await control(page, '2 Corinthians 12:9', 'heading').waitFor();
  await step(page, -1);
  await press(page, 'Preach');
  await isAt(page, `/app/pulpit\\?sermonId=${ID}`);
  await press(page, 'Leave the pulpit');
  await isAt(page, detail);
  await step(page, 1);
  await page.getByTestId('pulpit').waitFor();
  await step(page, -2);
  await control(page, 'New sermon').waitFor();
  await isAt(page, '/');

  await openTab(page, 'Statistics');
  await isAt(page, '/app/statistics');
  await page.reload();
  await page.getByRole('tab', {name: 'Statistics', selected: true}).waitFor();
  await step(page, -1);
  await see(page, 'Grace Enough');
  await isAt(page, '/');
});

test('Back asks before it loses typing, and closes a popup first', async () => {
  const {page} = await openLibrary();
  await press(page, /^Grace Enough/);
  await press(page, 'Add engagement');
  const form = `/app/engagement-form\\?sermonId=${ID}`;
  await isAt(page, form);
  await page.reload();
  await fill(page, 'Church', 'St Anne');
  await step(page, -2);
  await page.getByRole('dialog').waitFor();
  await isAt(page, form);

  await step(page, -1);
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await isAt(page, form);
  expect(await field(page, 'Church').inputValue()).toBe('St Anne');

  await step(page, -1);
  await press(page, /^Discard/);
  await control(page, 'Preach').waitFor();
  await isAt(page, '/app/library/sermon-detail.*');
});

test('an address opens its screen after sign-in, or else the nearest tab', async () => {
  const {page, account} = await openLibrary();
  await syncNow(page);
  await press(page, /^Grace Enough/);
  await isAt(page, '/app/library/sermon-detail.*');

  const laptop = await world.openDevice();
  await laptop.goto(page.url());
  await signIn(laptop, account);
  await control(laptop, 'Preach').waitFor();
  await press(laptop, 'Back');
  await isAt(laptop, '/');

  await laptop.goto(
    `${world.server.url}/app/scripture/scripture-book?bookCode=XYZ`,
  );
  await isAt(laptop, '/app/scripture');
  await signOut(laptop);
  await isAt(laptop, '/');
  await signIn(laptop, account);
  await control(laptop, 'New sermon').waitFor();

  for (const path of ['/sync/nothing', '/p/nobody', '/assets/gone.js']) {
    expect((await fetch(world.server.url + path)).status).toBe(404);
  }
});
