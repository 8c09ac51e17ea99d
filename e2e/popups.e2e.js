import {
  control,
  createSermon,
  field,
  fill,
  openTab,
  press,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

const focusedName = (page) =>
  page.evaluate(() => document.activeElement.ariaLabel);

test('a popup keeps the Tab key from the page, and Escape gives the focus back', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await createSermon(page, 'Grace');
  await control(page, 'Filters').press('Enter');
  await control(page, 'Filters', 'dialog').waitFor();
  expect(await focusedName(page)).toBe('Close');

  const reached = [];
  for (let turn = 0; turn < 30; turn += 1) {
    await page.keyboard.press('Tab');
    reached.push(await focusedName(page));
  }
  expect(reached).toContain('Close');
  for (const behind of ['Search', 'New sermon', 'Settings']) {
    expect(reached).not.toContain(behind);
  }

  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({state: 'detached'});
  expect(await focusedName(page)).toBe('Filters');
});

test('typing into the middle of a popup’s field keeps the caret there', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await openTab(page, 'Engagements');
  await press(page, 'Add engagement');
  await press(page, /^Choose a sermon/);
  const search = page.getByRole('dialog').locator('input');
  await search.fill('good herd');
  for (const key of [...Array(4).fill('ArrowLeft'), ...'shep']) {
    await search.press(key);
  }
  expect(await search.inputValue()).toBe('good shepherd');
});

test('an occasion is found from a few letters', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await press(page, 'New sermon');
  await fill(page, 'Occasion', 'pente');
  await press(page, 'Use Pentecost');
  expect(await field(page, 'Occasion').inputValue()).toBe('Pentecost');
});
