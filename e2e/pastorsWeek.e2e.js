import {
  control,
  createSermon,
  field,
  fill,
  openTab,
  press,
  readyForOffline,
  see,
  shown,
  signIn,
  signUp,
  syncNow,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

test("a pastor's week, offline, then on a second device", async () => {
  const page = await world.openDevice();
  const account = await signUp(page);
  await readyForOffline(page);
  await page.context().setOffline(true);

  // Tuesday: the page reloads in mid-sentence, before the sermon has a title.
  await press(page, 'New sermon');
  await fill(page, 'Scripture', '2 Cor 12:9');
  await press(page, 'Write the manuscript');
  await page.keyboard.type('# The thorn\n\nThree times Paul asked, and thr');
  await page.reload();
  await press(page, 'Back');

  // Friday: it is finished.
  await see(page, 'Continue your draft');
  await shown(page, /^Untitled sermon/).click();
  await fill(page, 'Title', 'Grace Enough');
  await fill(page, 'Themes', 'Grace');
  await fill(page, 'Notes', 'Ask before telling the hospital story.');
  await press(page, 'Continue writing');
  await field(page, 'Manuscript').press('Control+End');
  await page.keyboard.type('ee times he was answered.');
  await press(page, 'Back');
  await press(page, 'Save');
  await shown(page, 'Grace Enough').click();
  await press(page, 'Mark ready');
  await see(page, 'Ready');

  // Sunday: it is preached and logged.
  await press(page, 'Preach');
  const pulpit = page.getByTestId('pulpit');
  await pulpit
    .getByText('Three times Paul asked, and three times he was answered.')
    .waitFor();
  expect(await pulpit.textContent()).not.toContain('hospital');
  await press(page, 'Log this preaching');
  await fill(page, 'Church', 'St Mary’s');
  await fill(page, 'Location', 'Leeds');
  await fill(page, 'Honorarium', '150');
  await press(page, 'Save');
  await see(page, 'Preached once');

  // Monday: the same church asks again.
  await press(page, 'Add engagement');
  await fill(page, 'Date', `${new Date().getFullYear() + 1}-03-07`);
  await fill(page, 'Church', 'st marys');
  await fill(page, 'Location', 'Leeds');
  await see(page, /already heard this sermon on/);
  await press(page, 'Save');
  await see(page, 'Preached once');

  await page.context().setOffline(false);
  await syncNow(page);
  const tablet = await world.openDevice();
  await signIn(tablet, account);
  await shown(tablet, 'Grace Enough').click();
  for (const text of [
    'Preached once',
    '2 Corinthians 12:9',
    'Grace',
    'Ask before telling the hospital story.',
    'Three times Paul asked, and three times he was answered.',
    /USD 150\.00/,
  ]) {
    await see(tablet, text);
  }
  await openTab(tablet, 'Engagements');
  await see(tablet, 'Upcoming');
  expect(await shown(tablet, 'Grace Enough').count()).toBe(2);
});

test('a sermon takes two taps besides its fields, and logging it three', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  const takeTaps = () =>
    page.evaluate(() => [window.taps, (window.taps = 0)][0]);

  await createSermon(page, 'Grace Enough', '2 Cor 12:9');
  await see(page, '2 Corinthians 12:9');
  expect(await takeTaps()).toBe(2);

  await shown(page, 'Grace Enough').click();
  await control(page, 'Log it').click();
  await fill(page, 'Church', 'St Mary’s');
  await press(page, 'Save');
  await see(page, 'Preached once');
  expect(await takeTaps()).toBe(3);
});
