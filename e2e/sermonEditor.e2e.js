import {
  field,
  fill,
  openTab,
  press,
  see,
  signOut,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

async function startSermon() {
  const page = await world.openDevice();
  await signUp(page);
  await press(page, 'New sermon');
  return page;
}

const stashedDrafts = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith('draft.')),
  );

test('acceptance check 2: Empty title', async () => {
  const page = await startSermon();
  await fill(page, 'Title', '  ');
  await fill(page, 'Notes', 'Still here');
  await press(page, 'Save');
  await see(page, 'Title is required');
  await field(page, 'Title').and(page.locator(':focus')).waitFor();
  expect(await field(page, 'Notes').inputValue()).toBe('Still here');

  await press(page, 'Back');
  await see(page, 'No sermons yet');
});

test('a reload an instant after the last keystroke loses nothing', async () => {
  const page = await startSermon();
  await press(page, 'Write the manuscript');
  const long = 'Grace upon grace. '.repeat(10_000);
  await fill(page, 'Manuscript', long);
  await see(page, 'Draft kept');
  // With the worker cut off, SQLite cannot have these words.
  await page.evaluate(() => (Worker.prototype.postMessage = () => {}));
  await page.keyboard.type('Amen');
  await page.reload();

  await press(page, 'Continue writing');
  expect(await field(page, 'Manuscript').inputValue()).toBe(`${long}Amen`);
  expect(await stashedDrafts(page)).toEqual([]);
});

test('signing out erases the drafts that the browser stashed', async () => {
  const page = await world.openDevice();
  const answer = page.waitForResponse('**/auth/signup');
  await signUp(page);
  const {user} = await (await answer).json();
  await see(page, 'No sermons yet');
  await page.evaluate(
    (key) => localStorage.setItem(key, '{"typed":{"title":"Grace"}}'),
    `draft.${user.id}.unwritten`,
  );
  await openTab(page, 'Settings');
  expect(await stashedDrafts(page)).toHaveLength(1);
  await signOut(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).every((value) => !value.includes('Grace')),
  );
});

test('a saved sermon leaves no draft behind after a reload', async () => {
  const page = await startSermon();
  await field(page, 'Title').pressSequentially('Grace Enough');
  await press(page, 'Save');
  await see(page, 'Grace Enough');
  await page.reload();
  await press(page, 'New sermon');
  expect(await field(page, 'Title').inputValue()).toBe('');
});

test('Study help links a passage and adds the scaffold before the sermon is saved', async () => {
  const page = await startSermon();
  await fill(page, 'Title', 'The Good Shepherd');
  await fill(page, 'Outline', 'My own point');
  await press(page, 'Write the manuscript');
  await fill(page, 'Manuscript', 'Turn with me to Psalm 23.');
  await press(page, 'Back');
  await press(page, 'Study help');
  await page.getByRole('button', {name: /^Link.*Psalm 23/}).click();
  await page.getByRole('button', {name: /^Insert/}).click();
  await press(page, 'Close');
  expect(await field(page, 'Outline').inputValue()).toMatch(
    /^My own point\n\n.*Introduction/,
  );
  await press(page, 'Save');
  await see(page, 'Psalm 23');
});
